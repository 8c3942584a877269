import * as Haptics from 'expo-haptics';
import { useAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAppNavigation, useMessaging, useToast } from '@/shared/hooks';
import type { OutgoingContent } from '@/shared/services/messaging/types';

import { useConversationView, type ComposerTarget } from './useConversationView';

const DRAFT_SAVE_DELAY_MS = 500;

interface Composer {
  text: string;
  target: ComposerTarget | null;
  changeText: (text: string) => void;
  clearTarget: () => void;
  /** Sends the text, or saves the edit. A refused text returns to the input. */
  submitText: () => Promise<void>;
  /** Sends `content`, as a reply if there is a reply target. */
  sendContent: (content: OutgoingContent) => Promise<void>;
}

export function useComposer(): Composer {
  const navigation = useAppNavigation();
  const { activity, conversations, messages, queries } = useMessaging();
  const { showError } = useToast();
  const { conversationId, composerTargetAtom, listRef } = useConversationView();
  const [target, setTarget] = useAtom(composerTargetAtom);
  const [draft, setDraft] = useState(() => queries.getConversation(conversationId)?.draft ?? '');
  const saveDraft = useDebouncedCallback(
    (text: string) => conversations.saveDraft(conversationId, text.trim()),
    DRAFT_SAVE_DELAY_MS,
  );

  useEffect(() => navigation.addListener('beforeRemove', saveDraft.flush), [navigation, saveDraft]);

  const changeDraft = (text: string): void => {
    setDraft(text);
    saveDraft(text);
  };

  const sendContent = async (content: OutgoingContent): Promise<void> => {
    const replyToId = target?.mode === 'reply' ? target.messageId : undefined;
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    await messages.sendMessage(conversationId, content, { replyToId });
    setTarget(null);
    listRef.current?.scrollToMessage();
  };

  const submitText = async (): Promise<void> => {
    try {
      if (target?.mode === 'edit') {
        await messages.editMessage(target.messageId, target.text.trim());
        setTarget(null);
      } else {
        changeDraft('');
        saveDraft.flush();
        await sendContent({ kind: 'text', text: draft.trim() });
      }
    } catch (error) {
      changeDraft(draft);
      showError(error);
    }
  };

  return {
    text: target?.mode === 'edit' ? target.text : draft,
    target,
    changeText: (text) => {
      if (target?.mode === 'edit') return setTarget({ ...target, text });
      changeDraft(text);
      if (text) activity.reportTyping(conversationId);
    },
    clearTarget: () => setTarget(null),
    submitText,
    sendContent,
  };
}
