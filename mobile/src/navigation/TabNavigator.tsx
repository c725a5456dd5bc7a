import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ChatScreen } from '@/screens/chat/ChatScreen';
import { HabitsScreen } from '@/screens/habits/HabitsScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { StatsScreen } from '@/screens/stats/StatsScreen';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Chat" component={ChatScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Habits" component={HabitsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
