import { CommonActions } from '@react-navigation/native';

import { useAppNavigation, useMessaging } from '@/shared/hooks';
import type { Profile } from '@/shared/services/messaging/models';

interface ConversationNavigation {
  openConversation: (conversationId: string) => void;
  openDirectConversation: (peer: Profile) => void;
}

/** Opens a conversation directly above the tabs, so that Back skips the screens that led to it. */
export function useOpenConversation(): ConversationNavigation {
  const navigation = useAppNavigation();
  const { conversations } = useMessaging();

  const openConversation = (conversationId: string): void =>
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'Conversation', params: { conversationId } }],
      }),
    );

  return {
    openConversation,
    openDirectConversation: (peer) => openConversation(conversations.openDirectConversation(peer)),
  };
}
