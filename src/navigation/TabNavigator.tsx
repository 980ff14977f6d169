import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useMe } from '../api/account';
import { AccountStack } from './AccountStack';
import { BloodStack } from './BloodStack';
import { CasesStack } from './CasesStack';
import { DonationsStack } from './DonationsStack';
import { ManageStack } from './ManageStack';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="cases" component={CasesStack} />
      <Tab.Screen name="blood" component={BloodStack} />
      <Tab.Screen name="donations" component={DonationsStack} />
      <Tab.Screen name="account" component={AccountStack} />
      {useMe().role !== 'donor' && (
        <Tab.Screen name="manage" component={ManageStack} />
      )}
    </Tab.Navigator>
  );
}
