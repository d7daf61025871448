import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {selectSettings} from '../../entities/settings';
import {AboutScreen} from '../../pages/about';
import {AgendaScreen} from '../../pages/agenda';
import {AlarmDiagnosticsScreen} from '../../pages/alarm-diagnostics';
import {AlarmRingingScreen} from '../../pages/alarm-ringing';
import {AlarmSettingsScreen} from '../../pages/alarm-settings';
import {AutomationScreen} from '../../pages/automation';
import {FillSheetScreen} from '../../pages/fill-sheet';
import {ImportExportScreen} from '../../pages/import-export';
import {ImportPreviewScreen} from '../../pages/import-preview';
import {KeyboardScreen} from '../../pages/keyboard';
import {OnboardingScreen} from '../../pages/onboarding';
import {PaidTierScreen} from '../../pages/paid-tier';
import {PairedDesktopScreen} from '../../pages/paired-desktop';
import {PairingScreen} from '../../pages/pairing';
import {PassesScreen} from '../../pages/passes';
import {PrivacyScreen} from '../../pages/privacy';
import {RecentlyDeletedScreen} from '../../pages/recently-deleted';
import {RunningLateScreen} from '../../pages/running-late';
import {SearchResultScreen} from '../../pages/search-result';
import {ShareTargetScreen} from '../../pages/share-target';
import {StarterTemplatesScreen} from '../../pages/starter-templates';
import {TemplateEditorScreen} from '../../pages/template-editor';
import {ThemeScreen} from '../../pages/theme';
import {isDarkColor} from '../../shared/config';
import {useAppSelector} from '../../shared/lib';
import {useStackScreenOptions, type RootStackParamList} from '../../shared/navigation';
import {useColors} from '../../shared/ui';
import {ScreenOverlays} from './ScreenOverlays';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const {background} = useColors();
  const screenOptions = useStackScreenOptions();
  const isOnboardingComplete = useAppSelector(state => selectSettings(state).isOnboardingComplete);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDarkColor(background),
      colors: {...DefaultTheme.colors, background, card: background},
    }),
    [background],
  );

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={screenOptions}
        screenLayout={({children}) => <ScreenOverlays>{children}</ScreenOverlays>}>
        {isOnboardingComplete ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="FillSheet"
              component={FillSheetScreen}
              options={{presentation: 'transparentModal', animation: 'none'}}
            />
            <Stack.Screen
              name="AlarmRinging"
              component={AlarmRingingScreen}
              options={{presentation: 'fullScreenModal', gestureEnabled: false}}
            />
            <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
            <Stack.Screen name="StarterTemplates" component={StarterTemplatesScreen} />
            <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
            <Stack.Screen name="Keyboard" component={KeyboardScreen} />
            <Stack.Screen name="ShareTarget" component={ShareTargetScreen} />
            <Stack.Screen name="ImportExport" component={ImportExportScreen} />
            <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
            <Stack.Screen name="Automation" component={AutomationScreen} />
            <Stack.Screen name="AlarmSettings" component={AlarmSettingsScreen} />
            <Stack.Screen name="AlarmDiagnostics" component={AlarmDiagnosticsScreen} />
            <Stack.Screen name="RunningLate" component={RunningLateScreen} />
            <Stack.Screen name="Agenda" component={AgendaScreen} />
            <Stack.Screen name="Pairing" component={PairingScreen} />
            <Stack.Screen name="PairedDesktop" component={PairedDesktopScreen} />
            <Stack.Screen name="SearchResult" component={SearchResultScreen} />
            <Stack.Screen name="Passes" component={PassesScreen} />
            <Stack.Screen name="PaidTier" component={PaidTierScreen} />
            <Stack.Screen name="Theme" component={ThemeScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            getId={({params}) => String(params?.stepIndex)}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
