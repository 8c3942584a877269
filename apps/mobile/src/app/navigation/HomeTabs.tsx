import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CallsScreen, useCallNotifications, useUnseenMissedCallCount } from '@/features/calls';
import { ChatsScreen, useUnreadConversationCount } from '@/features/chats';
import { useMessageNotifications, usePushSubscription } from '@/features/notifications';
import { MeetingsScreen } from '@/features/meetings';
import { SettingsScreen } from '@/features/settings';
import { useAccountServices, useAppResume } from '@/shared/hooks';

import { TabBar } from './TabBar';
import type { HomeTabParamList } from './types';

const Tabs = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs(): ReactNode {
  const { realtime } = useAccountServices();
  const unreadCount = useUnreadConversationCount();
  const missedCallCount = useUnseenMissedCallCount();
  useMessageNotifications();
  useCallNotifications();
  usePushSubscription();
  // The system can break the socket of a suspended app without closing it.
  useAppResume(() => realtime.checkConnection());

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Chats" component={ChatsScreen} options={{ tabBarBadge: unreadCount }} />
      <Tabs.Screen name="Meetings" component={MeetingsScreen} />
      <Tabs.Screen
        name="Calls"
        component={CallsScreen}
        options={{ tabBarBadge: missedCallCount }}
      />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
