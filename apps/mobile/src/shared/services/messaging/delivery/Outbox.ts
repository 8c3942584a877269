import { ApiError, hasErrorCode } from '../../api/ApiError';
import { AttachmentError } from '../../attachments/errors';
import { encodeBase64 } from '../../crypto/encoding';
import { ProtocolError } from '../../crypto/primitives';
import type { MessagingContext } from '../context';
import { MessagingError } from '../errors';
import { getCurrentIdentities } from '../keys/identities';
import type { AttachmentInfo } from '../models';
import { getHeaderKind, type MessagePayload } from '../payloads';
import { changePlacement } from '../preferences/preferenceSync';
import { getConversationRow, type ConversationRow } from '../store/conversations';
import { assertCanSend } from '../store/members';
import { PENDING_POSITION, updateMessage, type MessageRow } from '../store/messages';
import { listOwnUpdates, listUnsentUpdateIds } from '../store/updates';
import { encryptEntry, prepareRecipients } from './encryptEntry';
import type { Inbox } from './Inbox';
import {
  createOutboxEntry,
  findOutboxEntry,
  markEntryFailed,
  updateOutboxEntry,
  type OutboxEntry,
} from './outboxEntries';
import { applyMessageStatus } from './receipts';

/** A larger upload lets later messages pass it. */
const MAX_BLOCKING_UPLOAD_BYTES = 8 * 1024 * 1024;
/** These keep a message queued until the conversation's recipients change. */
const HOLDING_ERROR_CODES = ['key_changed', 'user_has_no_keys'];

/** Returns the code of an error that another attempt would repeat. Rethrows any other error. */
function getRefusalCode(error: unknown): string {
  if (error instanceof ProtocolError) return 'untrusted_keys';
  if (error instanceof MessagingError || error instanceof AttachmentError) return error.code;
  if (error instanceof ApiError && !error.isTransient && error.status !== 401) return error.code;
  throw error;
}

function getPendingUpload({ payload }: OutboxEntry): AttachmentInfo | null {
  if (payload.type !== 'content' || payload.descriptor) return null;
  return 'attachment' in payload.content ? payload.content.attachment : null;
}

/** Sends the entries of each conversation one at a time, in order. */
export class Outbox {
  private readonly queuedIds = new Map<string, Set<string>>();

  constructor(
    private readonly context: MessagingContext,
    private readonly inbox: Inbox,
    private readonly drainMailbox: () => Promise<void>,
  ) {
    for (const id of context.offlineQueue.listIds()) {
      const entry = findOutboxEntry(context, id);
      if (entry) this.appendId(entry.conversationId, id);
      else context.jobs.schedule(`dequeue:${id}`, () => context.offlineQueue.remove(id));
    }
  }

  async enqueue(conversationId: string, payload: MessagePayload): Promise<string> {
    const { context } = this;
    const id = context.crypto.createUuid();
    // The id goes first: an id without a row is skipped, but a row without an id would never send.
    await context.offlineQueue.add(id);
    context.transactions.run(() => {
      createOutboxEntry(context, id, conversationId, payload);
      const isArchived = getConversationRow(context, conversationId).archivedSequence !== null;
      if (isArchived && payload.type === 'content')
        changePlacement(context, conversationId, 'default');
    });
    this.appendId(conversationId, id);
    return id;
  }

  /** Queues `message` again if it failed, followed by its unsent updates. */
  async requeue(message: MessageRow): Promise<void> {
    const { context } = this;
    const isFailed = message.state === 'failed';
    const ids = [...(isFailed ? [message.id] : []), ...listUnsentUpdateIds(context, message.id)];
    await Promise.all(ids.map((id) => context.offlineQueue.add(id)));
    context.transactions.run(() =>
      updateMessage(context, message, {
        failureCode: null,
        ...(isFailed && { state: 'queued', position: PENDING_POSITION }),
      }),
    );
    for (const id of ids) this.appendId(message.conversationId, id);
    if (ids.length > 0) return;
    // A backup restores the updates and `failureCode`, but not the outbox.
    for (const update of listOwnUpdates(context, message))
      await this.enqueue(message.conversationId, update);
  }

  scheduleSending(conversationId: string): void {
    const ids = this.queuedIds.get(conversationId);
    if (ids?.size)
      this.context.jobs.schedule(`outbox:${conversationId}`, () => this.sendEntries(ids));
  }

  private appendId(conversationId: string, id: string): void {
    this.queuedIds.set(
      conversationId,
      (this.queuedIds.get(conversationId) ?? new Set<string>()).add(id),
    );
    this.scheduleSending(conversationId);
  }

  private removeId(ids: Set<string>, id: string): Promise<void> {
    ids.delete(id);
    return this.context.offlineQueue.remove(id);
  }

  /** The loop also visits the ids that are appended while it runs. */
  private async sendEntries(ids: Set<string>): Promise<void> {
    const uploadingIds = new Set<string>();
    for (const id of ids) {
      const entry = findOutboxEntry(this.context, id);
      if (entry && uploadingIds.has(entry.subjectId)) continue;
      const attachment = entry && getPendingUpload(entry);
      if (attachment) {
        this.context.jobs.schedule(`upload:${id}`, () => this.uploadAttachment(ids, id));
        if (attachment.sizeBytes <= MAX_BLOCKING_UPLOAD_BYTES) return;
        uploadingIds.add(id);
        continue;
      }
      const refusalCode = await this.sendEntry(id).catch(getRefusalCode);
      if (refusalCode && HOLDING_ERROR_CODES.includes(refusalCode)) return;
      if (refusalCode) markEntryFailed(this.context, id, refusalCode);
      await this.removeId(ids, id);
    }
  }

  private async uploadAttachment(ids: Set<string>, id: string): Promise<void> {
    const { context } = this;
    const entry = findOutboxEntry(context, id);
    const attachment = entry && getPendingUpload(entry);
    if (!attachment || !ids.has(id)) return;
    try {
      const descriptor = await context.jobs.waitUnlessStopped(
        context.attachments.upload(attachment.id),
      );
      const payload = { ...entry.payload, descriptor };
      updateOutboxEntry(context, id, { payload });
    } catch (error) {
      markEntryFailed(context, id, getRefusalCode(error));
      await this.removeId(ids, id);
    }
    this.scheduleSending(entry.conversationId);
  }

  /** Reads the entry and its conversation again after each wait, during which both can change. */
  private async sendEntry(id: string): Promise<void> {
    const { context, inbox } = this;
    for (;;) {
      const entry = findOutboxEntry(context, id);
      if (entry?.sequence !== null) return;
      const conversation = getConversationRow(context, entry.conversationId);
      assertCanSend(context, conversation);
      if (conversation.recipientVersion === 0) {
        if (conversation.peerId)
          await context.api.messaging.openDirectConversation(conversation.peerId);
        await inbox.catchUp(conversation.id);
        continue;
      }
      try {
        const ciphertext = encryptEntry(context, conversation, entry);
        if (ciphertext) return await this.transmit(conversation, entry, ciphertext);
        // After a rotation on another device, the own list verifies only with the key that it sent.
        if (getCurrentIdentities(context, [context.userId]).size === 0) await this.drainMailbox();
        await prepareRecipients(context, conversation);
      } catch (error) {
        if (!hasErrorCode(error, 'stale_recipients')) throw error;
        await inbox.catchUp(conversation.id);
        const { recipientVersion } = getConversationRow(context, conversation.id);
        // Without a status the error is transient, so the next attempt waits for the backoff.
        if (recipientVersion === conversation.recipientVersion)
          throw new ApiError({ code: error.code });
      }
    }
  }

  private async transmit(
    conversation: ConversationRow,
    entry: OutboxEntry,
    ciphertext: Uint8Array,
  ): Promise<void> {
    const { context, inbox } = this;
    const { id, payload } = entry;
    const request = context.realtime.request('message.send', {
      id,
      conversation_id: conversation.id,
      recipient_version: conversation.recipientVersion,
      kind: getHeaderKind(payload),
      ciphertext: encodeBase64(ciphertext),
      disappear_seconds: entry.disappearSeconds,
      attachment_id: payload.type === 'content' ? payload.descriptor?.uploadId : null,
    });
    const reply = await context.jobs.waitUnlessStopped(request);
    const status =
      reply.type === 'message.ack' && reply.data.messages.find((message) => message.id === id);
    if (!status) throw new Error(`The reply to message ${id} is not its message.ack`);
    context.transactions.run(() => {
      applyMessageStatus(context, status);
      inbox.skipOwnMessage(conversation.id, status.sequence);
    });
  }
}
