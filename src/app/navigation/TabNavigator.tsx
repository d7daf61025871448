import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {AlarmsScreen} from '../../pages/alarms';
import {DesktopScreen} from '../../pages/desktop';
import {SettingsScreen} from '../../pages/settings';
import {TemplatesScreen} from '../../pages/templates';
import type {TabParamList} from '../../shared/navigation';
import {AlarmRouter} from './AlarmRouter';
import {EntryRouter} from './EntryRouter';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

/** The bottom of the stack after onboarding. It stays mounted, so it also hosts the routers. */
export function TabNavigator() {
  return (
    <>
      <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
        <Tabs.Screen name="Templates" component={TemplatesScreen} />
        <Tabs.Screen name="Alarms" component={AlarmsScreen} />
        <Tabs.Screen name="Desktop" component={DesktopScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <AlarmRouter />
      <EntryRouter />
    </>
  );
}
