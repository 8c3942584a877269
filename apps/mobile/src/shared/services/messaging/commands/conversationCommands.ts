import { deriveDirectConversationId } from '../../crypto/conversationIds';
import type { MessagingContext } from '../context';
import type { Outbox } from '../delivery/Outbox';
import { queueReceipt } from '../delivery/receipts';
import { MessagingError } from '../errors';
import { applyStoredPreferences } from '../preferences/applyPreference';
import { changePlacement, changePreference } from '../preferences/preferenceSync';
import { saveProfile } from '../store/contacts';
import {
  getConversationRow,
  insertConversation,
  updateConversationSilently,
} from '../store/conversations';
import { deleteHistory, listPendingDeletionIds } from '../store/history';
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

function deleteConversation(context: MessagingContext, id: string): void {
  const { cursor, voiceDraft } = getConversationRow(context, id);
  if (listPendingDeletionIds(context, id).length > 0) {
    throw new MessagingError('deletion_pending', `Conversation ${id} has a queued deletion`);
  }
  context.transactions.run(() => {
    // Drafts and queued messages are deleted only on this device.
    if (voiceDraft) context.attachments.delete(voiceDraft.attachment.id);
    updateConversationSilently(context, id, { draft: '', voiceDraft: null });
    deleteHistory(context, id, PENDING_POSITION);
    changePlacement(context, id, 'default');
    changePreference(context, { type: 'deletion', subjectId: id, deletedSequence: cursor });
  });
}

export function createConversationCommands(
  context: MessagingContext,
  outbox: Outbox,
): ConversationCommands {
  return {
    openDirectConversation(peer) {
      const id = deriveDirectConversationId(context.crypto, context.userId, peer.id);
      context.transactions.run(() => {
        if (insertConversation(context, { id, type: 'direct', peerId: peer.id }))
          applyStoredPreferences(context, id);
        saveProfile(context, peer);
      });
      return id;
    },
    markRead: (conversationId) => markRead(context, conversationId),
    setMuted: (subjectId, isMuted) =>
      changePreference(context, { type: 'mute', subjectId, isMuted }),
    setPinned: (id, isPinned) => changePlacement(context, id, isPinned ? 'pinned' : 'default'),
    setArchived: (id, isArchived) =>
      changePlacement(context, id, isArchived ? 'archived' : 'default'),
    async deleteConversation(conversationId) {
      deleteConversation(context, conversationId);
      // Removes the ids of the cancelled messages from the queue.
      outbox.scheduleSending(conversationId);
    },
    async setTimer(conversationId, disappearSeconds) {
      const conversation = getConversationRow(context, conversationId);
      assertCanSend(context, conversation);
      if (getDisappearSeconds(context, conversation) === disappearSeconds) return;
      await outbox.enqueue(conversationId, validatePayload({ type: 'timer', disappearSeconds }));
    },
  };
}
