import type { MessagingContext } from '../context';
import type { Outbox } from '../delivery/Outbox';
import type { VoiceContent } from '../models';
import {
  getConversationRow,
  updateConversation,
  updateConversationSilently,
  type ConversationRow,
} from '../store/conversations';
import { assertCanSend } from '../store/members';
import type { DraftCommands } from '../types';
import { validatePayload } from './messageCommands';

function updateDraft(
  context: MessagingContext,
  id: string,
  changes: Partial<Pick<ConversationRow, 'draft' | 'voiceDraft'>>,
): void {
  if (!getConversationRow(context, id).isListed)
    return updateConversation(context, id, {
      ...changes,
      isListed: true,
      lastActivityAt: Date.now(),
    });
  updateConversationSilently(context, id, changes);
  context.transactions.notify(`conversation:${id}`);
}

function replaceVoiceDraft(
  context: MessagingContext,
  id: string,
  voiceDraft: VoiceContent | null,
): void {
  const previous = getConversationRow(context, id).voiceDraft;
  if (!previous && !voiceDraft) return;
  context.transactions.run(() => {
    if (previous) context.attachments.delete(previous.attachment.id);
    updateDraft(context, id, { voiceDraft });
  });
}

export function createDraftCommands(context: MessagingContext, outbox: Outbox): DraftCommands {
  return {
    saveText(conversationId, draft) {
      if (getConversationRow(context, conversationId).draft !== draft)
        updateDraft(context, conversationId, { draft });
    },
    async saveRecording(conversationId, { file, ...fields }) {
      // The recording is already on the disk and cannot be picked again, so low storage is no refusal.
      const attachment = await context.attachments.stage(file, { checksFreeSpace: false });
      replaceVoiceDraft(context, conversationId, { ...fields, attachment });
    },
    discardRecording: (conversationId) => replaceVoiceDraft(context, conversationId, null),
    async sendRecording(conversationId, options) {
      const conversation = getConversationRow(context, conversationId);
      const { voiceDraft } = conversation;
      if (!voiceDraft) return;
      assertCanSend(context, conversation);
      const payload = validatePayload({ type: 'content', content: voiceDraft, ...options });
      // Cleared first, so that a second call cannot send the recording again.
      updateDraft(context, conversationId, { voiceDraft: null });
      try {
        await outbox.enqueue(conversationId, payload);
      } catch (error) {
        updateDraft(context, conversationId, { voiceDraft });
        throw error;
      }
    },
  };
}
