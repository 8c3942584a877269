import { atom, type PrimitiveAtom } from 'jotai';
import { createContext, createRef, useContext, type RefObject } from 'react';

import type { AudioPlayerFactory } from '@/platform/audioPlayer';
import { VoicePlayback } from '@/shared/services/voice/VoicePlayback';

export type ComposerTarget =
  { mode: 'reply'; messageId: string } | { mode: 'edit'; messageId: string; text: string };

export interface MessageOverlay {
  messageId: string;
  /** `null` after closing, so that a sheet keeps its message while it animates out. */
  type: 'actions' | 'emojiPicker' | 'reactions' | 'votes' | null;
}

export interface MessageListHandle {
  /** Without `messageId`, scrolls to the latest message. */
  scrollToMessage(messageId?: string): void;
  /** Renders the list anew at that position, which also works while the screen has no layout. */
  jumpToMessage(messageId?: string): void;
}

/** View state shared by the parts of one Conversation screen. Its identity never changes. */
export interface ConversationView {
  conversationId: string;
  composerTargetAtom: PrimitiveAtom<ComposerTarget | null>;
  overlayAtom: PrimitiveAtom<MessageOverlay | null>;
  listRef: RefObject<MessageListHandle | null>;
  voicePlayback: VoicePlayback;
}

export function createConversationView(
  conversationId: string,
  audioPlayer: AudioPlayerFactory,
): ConversationView {
  return {
    conversationId,
    composerTargetAtom: atom<ComposerTarget | null>(null),
    overlayAtom: atom<MessageOverlay | null>(null),
    listRef: createRef(),
    voicePlayback: new VoicePlayback(audioPlayer),
  };
}

export const ConversationViewContext = createContext<ConversationView | null>(null);

/** Unavailable inside the content of a `Sheet`, which renders in a portal. */
export function useConversationView(): ConversationView {
  const view = useContext(ConversationViewContext);
  if (!view) throw new Error('useConversationView requires a ConversationViewContext provider');
  return view;
}
