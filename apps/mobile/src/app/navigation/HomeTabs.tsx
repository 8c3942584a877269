import { createBottomTabNavigator, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatsScreen, useUnreadConversationCount } from '@/features/chats';
import { useMessageNotifications } from '@/features/notifications';
import { MeetingsScreen } from '@/features/meetings';
import { SettingsScreen } from '@/features/settings';
import { Screen, TabHeader } from '@/shared/components';

import { TabBar } from './TabBar';
import type { HomeTabParamList } from './types';

const Tabs = createBottomTabNavigator<HomeTabParamList>();

function TitleOnlyTab({ route }: BottomTabScreenProps<HomeTabParamList>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t(`tabs.${route.name}`)} />
    </Screen>
  );
}

export function HomeTabs(): ReactNode {
  const unreadCount = useUnreadConversationCount();
  useMessageNotifications();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Chats" component={ChatsScreen} options={{ tabBarBadge: unreadCount }} />

      <Tabs.Screen name="Meetings" component={MeetingsScreen} />

      <Tabs.Screen name="Calls" component={TitleOnlyTab} />

      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
