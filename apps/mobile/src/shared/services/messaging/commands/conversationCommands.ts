import { deriveDirectConversationId } from '../../crypto/conversationIds';
import { conversations } from '../../database/schema';
import type { MessagingContext } from '../context';
import type { Outbox } from '../delivery/Outbox';
import { queueReceipt } from '../delivery/receipts';
import { saveProfile } from '../store/contacts';
import {
  getConversationRow,
  updateConversation,
  updateConversationSilently,
} from '../store/conversations';
import { assertCanSend } from '../store/members';
import { PENDING_POSITION } from '../store/messages';
import { markMessagesRead } from '../store/readState';
import { getDisappearSeconds } from '../store/timer';
import type { ConversationCommands } from '../types';
import { validatePayload } from './messageCommands';

function markRead(context: MessagingContext, conversationId: string): void {
  const conversation = getConversationRow(context, conversationId);
  if (conversation.unreadCount === 0) return;
  const readAt = Date.now();
  context.transactions.run(() => {
    let { readSequence } = conversation;
    for (const { kind, position } of markMessagesRead(
      context,
      conversationId,
      PENDING_POSITION,
      readAt,
    )) {
      if (kind === 'undecryptable') continue;
      queueReceipt(context, conversationId, position, 'read');
      readSequence = Math.max(readSequence, position);
    }
    updateConversationSilently(context, conversationId, { readSequence, readAt });
  });
}

function saveDraft(context: MessagingContext, conversationId: string, draft: string): void {
  const conversation = getConversationRow(context, conversationId);
  if (conversation.draft === draft) return;
  if (!conversation.isListed) {
    return updateConversation(context, conversationId, {
      draft,
      isListed: true,
      lastActivityAt: Date.now(),
    });
  }
  updateConversationSilently(context, conversationId, { draft });
  context.transactions.notify(`conversation:${conversationId}`);
}

export function createConversationCommands(
  context: MessagingContext,
  outbox: Outbox,
): ConversationCommands {
  return {
    openDirectConversation(peer) {
      const id = deriveDirectConversationId(context.crypto, context.userId, peer.id);
      context.transactions.run(() => {
        context.sql
          .insert(conversations)
          .values({ id, type: 'direct', peerId: peer.id })
          .onConflictDoNothing()
          .run();
        saveProfile(context, peer);
      });
      return id;
    },
    markRead: (conversationId) => markRead(context, conversationId),
    saveDraft: (conversationId, text) => saveDraft(context, conversationId, text),
    setMuted: (conversationId, isMuted) => updateConversation(context, conversationId, { isMuted }),
    setPinned: (conversationId, isPinned) =>
      updateConversation(context, conversationId, { isPinned }),
    async setTimer(conversationId, disappearSeconds) {
      const conversation = getConversationRow(context, conversationId);
      assertCanSend(context, conversation);
      if (getDisappearSeconds(context, conversation) === disappearSeconds) return;
      await outbox.enqueue(conversationId, validatePayload({ type: 'timer', disappearSeconds }));
    },
  };
}
