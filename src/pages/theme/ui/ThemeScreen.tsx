import {StyleSheet, View} from 'react-native';
import {selectSettings, updateSettings} from '../../../entities/settings';
import {spacing, THEME_NAMES} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {Screen, Text, useErrorReporting} from '../../../shared/ui';
import {ThemeTile} from './ThemeTile';

export function ThemeScreen({navigation}: ScreenProps<'Theme'>) {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const selectedName = useAppSelector(state => selectSettings(state).themeName);

  return (
    <Screen title={t('settings.theme.title')} onBack={navigation.goBack}>
      <Text variant="metadata" color="textSecondary">
        {t('settings.theme.automaticDescription')}
      </Text>
      <View role="radiogroup" style={styles.grid}>
        {THEME_NAMES.map(themeName => (
          <ThemeTile
            key={themeName}
            themeName={themeName}
            isSelected={themeName === selectedName}
            onPress={() => runOperation(() => dispatch(updateSettings({themeName})))}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingTop: spacing.lg},
});
