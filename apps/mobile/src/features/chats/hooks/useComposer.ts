import * as Haptics from 'expo-haptics';
import { useAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAppNavigation, useMessaging, useToast } from '@/shared/hooks';
import type { SendOptions } from '@/shared/services/messaging/types';

import { useConversationView, type ComposerTarget } from './useConversationView';

const DRAFT_SAVE_DELAY_MS = 500;

interface Composer {
  text: string;
  target: ComposerTarget | null;
  changeText: (text: string) => void;
  clearTarget: () => void;
  /** Sends the text, or saves the edit. A refused text returns to the input. */
  submitText: () => Promise<void>;
  sendVoiceDraft: () => Promise<void>;
}

export function useComposer(): Composer {
  const navigation = useAppNavigation();
  const { activity, drafts, messages, queries } = useMessaging();
  const { showError } = useToast();
  const { conversationId, composerTargetAtom, listRef } = useConversationView();
  const [target, setTarget] = useAtom(composerTargetAtom);
  const [draft, setDraft] = useState(() => queries.getConversation(conversationId)?.draft ?? '');
  const saveDraft = useDebouncedCallback(
    (text: string) => drafts.saveText(conversationId, text.trim()),
    DRAFT_SAVE_DELAY_MS,
  );

  useEffect(() => navigation.addListener('beforeRemove', saveDraft.flush), [navigation, saveDraft]);

  const changeDraft = (text: string): void => {
    setDraft(text);
    saveDraft(text);
  };

  const sendWithReply = async (send: (options: SendOptions) => Promise<unknown>): Promise<void> => {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    await send({ replyToId: target?.mode === 'reply' ? target.messageId : undefined });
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
        const content = { kind: 'text', text: draft.trim() } as const;
        await sendWithReply((options) => messages.sendMessage(conversationId, content, options));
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
    sendVoiceDraft: () => sendWithReply((options) => drafts.sendRecording(conversationId, options)),
  };
}
