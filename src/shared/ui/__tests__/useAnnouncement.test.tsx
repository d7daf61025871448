import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer, useRoute} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {useAnnouncement} from '../feedback/useAnnouncement';

const Tabs = createBottomTabNavigator<{Focused: undefined; Unfocused: undefined}>();

function AnnouncingScreen() {
  useAnnouncement(useRoute().name);
  return null;
}

it('announces only the message of the focused screen', async () => {
  await render(
    <NavigationContainer>
      <Tabs.Navigator screenOptions={{lazy: false, headerShown: false}} tabBar={() => null}>
        <Tabs.Screen name="Focused" component={AnnouncingScreen} />
        <Tabs.Screen name="Unfocused" component={AnnouncingScreen} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['Focused']]);
});
