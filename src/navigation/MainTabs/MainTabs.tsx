import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {Ledger} from '@screens/Ledger';
import {Settings} from '@screens/Settings';
import {Unclaimed} from '@screens/Unclaimed';
import {EVERY_TAB} from './options';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactNode => (
  <TabBar {...props} />
);

export function MainTabs(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={EVERY_TAB} tabBar={renderTabBar}>
      <Tabs.Screen name="Ledger" component={Ledger} />
      <Tabs.Screen name="Unclaimed" component={Unclaimed} />
      <Tabs.Screen name="Settings" component={Settings} />
    </Tabs.Navigator>
  );
}
