import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AppsScreen } from '../screens/apps/AppsScreen';
import { BackupsScreen } from '../screens/backups/BackupsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { UpdatesScreen } from '../screens/updates/UpdatesScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Apps" component={AppsScreen} />
      <Tab.Screen name="Updates" getComponent={() => UpdatesScreen} />
      <Tab.Screen name="Backups" getComponent={() => BackupsScreen} />
      <Tab.Screen name="Dashboard" getComponent={() => DashboardScreen} />
    </Tab.Navigator>
  );
}
