import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useStaleReminders } from '../hooks/useStaleReminders';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { renderRouteBoundary } from '../screens/recovery/errorBoundaries';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParams } from './routes';
import { renderTabBar } from './TabBar';
import { useAutosaveAlert } from './useAutosaveAlert';
import { useLaunchTasks } from './useLaunchTasks';

const Tab = createBottomTabNavigator<TabParams>();

/** It stays mounted under every other screen, so the app-wide effects that navigate live here. */
export function TabNavigator() {
  useLaunchTasks();
  useStaleReminders();
  useAutosaveAlert();
  return (
    <Tab.Navigator
      screenLayout={renderRouteBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="People" component={PeopleScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
