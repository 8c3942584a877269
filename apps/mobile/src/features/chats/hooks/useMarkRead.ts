import { useIsFocused } from '@react-navigation/native';
import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { useIsAppVisible, useMessaging } from '@/shared/hooks';

/** The conversation on screen, whose messages raise no notification. */
export const visibleConversationIdAtom = atom<string | null>(null);

/** Marks messages as read while the conversation is focused and the app is in the foreground. */
export function useMarkRead(conversationId: string): void {
  const { conversations, subscribe } = useMessaging();
  const setVisibleConversationId = useSetAtom(visibleConversationIdAtom);
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();

  useEffect(() => {
    if (!isFocused || !isAppVisible) return;
    const markRead = (): void => conversations.markRead(conversationId);
    markRead();
    setVisibleConversationId(conversationId);
    const unsubscribe = subscribe(`messageList:${conversationId}`, markRead);
    return () => {
      unsubscribe();
      setVisibleConversationId(null);
    };
  }, [conversationId, conversations, isAppVisible, isFocused, setVisibleConversationId, subscribe]);
}
