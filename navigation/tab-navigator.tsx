import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CleanUpScreen } from '@/components/cleanup/clean-up-screen';
import { InboxScreen } from '@/components/inbox/inbox-screen';
import { PlansScreen } from '@/components/plans/plans-screen';
import { TodosScreen } from '@/components/todos/todos-screen';

import { TabBar } from './tab-bar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Todos" component={TodosScreen} />
      <Tab.Screen name="Plans" component={PlansScreen} />
      <Tab.Screen name="CleanUp" component={CleanUpScreen} />
    </Tab.Navigator>
  );
}
