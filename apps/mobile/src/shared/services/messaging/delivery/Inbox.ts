import type { Schemas } from '../../api';
import { decodeBase64 } from '../../crypto/encoding';
import { SerialQueue } from '../../session/SerialQueue';
import type { MessagingContext } from '../context';
import { fetchIdentities } from '../keys/identities';
import {
  findConversation,
  getConversationRow,
  invalidateRecipients,
  updateConversation,
  updateConversationSilently,
} from '../store/conversations';
import { reconcileHistory } from '../store/history';
import { fetchChangedIdentities, saveConversationDetails } from './conversationChanges';
import { applyMessageStatus } from './receipts';
import { receiveMessage, type Prerequisite, type ReceivedMessage } from './receiveMessage';

const MAX_MESSAGES_PER_TRANSACTION = 50;
/** Events of concurrent senders can arrive out of order, so a gap may close without a fetch. */
const GAP_TIMEOUT_MS = 250;

interface ConversationInbox {
  queue: SerialQueue;
  /** Socket messages by sequence. Null marks a message that this device sent. */
  buffer: Map<number, Schemas['Message'] | null>;
}

function decodeMessage(message: Schemas['Message'], conversationId: string): ReceivedMessage {
  return {
    id: message.id,
    conversationId,
    senderId: message.sender_id,
    senderDeviceId: message.sender_device_id,
    kind: message.kind,
    disappearSeconds: message.disappear_seconds,
    sequence: message.sequence,
    storedAt: Date.parse(message.sent_at),
    ciphertext: decodeBase64(message.ciphertext),
  };
}

/** Processes each conversation's messages exactly once, in the order of their sequences. */
export class Inbox {
  private readonly conversations = new Map<string, ConversationInbox>();

  constructor(
    private readonly context: MessagingContext,
    private readonly drainMailbox: () => Promise<void>,
  ) {}

  handleMessage(message: Schemas['Message']): void {
    this.getInbox(message.conversation_id).buffer.set(message.sequence, message);
    this.scheduleProcessing(message.conversation_id);
  }

  /** Waits for earlier events, because a receipt can concern a message from another own device. */
  handleReceipts({ conversation_id: conversationId, messages }: Schemas['MessageAck']): void {
    const { context } = this;
    context.jobs.schedule(`receipt:${context.crypto.createUuid()}`, () =>
      this.getInbox(conversationId).queue.run(async () => {
        context.transactions.run(() =>
          messages.forEach((status) => applyMessageStatus(context, status)),
        );
      }),
    );
  }

  /** Moves the cursor past a message that the server acknowledged and will not send back. */
  skipOwnMessage(conversationId: string, sequence: number): void {
    const { buffer } = this.getInbox(conversationId);
    if (getConversationRow(this.context, conversationId).cursor + 1 === sequence) {
      updateConversationSilently(this.context, conversationId, { cursor: sequence });
    } else {
      buffer.set(sequence, null);
    }
    if (buffer.size > 0) this.scheduleProcessing(conversationId);
  }

  /** Fetches and processes the conversation's messages, roster entries and member changes. */
  catchUp(conversationId: string): Promise<void> {
    return this.getInbox(conversationId).queue.run(() => this.fetchChanges(conversationId));
  }

  private getInbox(conversationId: string): ConversationInbox {
    const inbox = this.conversations.get(conversationId) ?? {
      queue: new SerialQueue(),
      buffer: new Map(),
    };
    this.conversations.set(conversationId, inbox);
    return inbox;
  }

  private scheduleProcessing(conversationId: string): void {
    const { jobs } = this.context;
    const { queue, buffer } = this.getInbox(conversationId);
    const closeGap = async (): Promise<void> => {
      if (buffer.size === 0) return;
      await this.catchUp(conversationId);
      this.scheduleProcessing(conversationId);
    };
    jobs.schedule(`inbox:${conversationId}`, async () => {
      await queue.run(() => this.processBuffer(conversationId));
      if (buffer.size > 0) jobs.schedule(`gap:${conversationId}`, closeGap, GAP_TIMEOUT_MS);
    });
  }

  private async processBuffer(conversationId: string): Promise<void> {
    const { buffer } = this.getInbox(conversationId);
    while (buffer.size > 0) {
      const conversation = findConversation(this.context, conversationId);
      if (!conversation) {
        await this.fetchChanges(conversationId);
        continue;
      }
      const messages: Schemas['Message'][] = [];
      let { cursor } = conversation;
      while (buffer.has(cursor + 1)) {
        const message = buffer.get(++cursor);
        if (message) messages.push(message);
      }
      if (cursor > conversation.cursor)
        await this.processMessages(conversationId, messages, cursor);
      for (const sequence of buffer.keys()) if (sequence <= cursor) buffer.delete(sequence);
      if (cursor === conversation.cursor) return;
    }
  }

  private async fetchChanges(id: string): Promise<void> {
    const { context } = this;
    const storedVersion = findConversation(context, id)?.recipientVersion ?? 0;
    const changedUserIds: string[] = [];
    let recipientVersion = storedVersion;
    let changes: Schemas['ConversationChanges'];
    do {
      const query = {
        after_sequence: findConversation(context, id)?.cursor ?? 0,
        after_version: recipientVersion,
      };
      changes = await context.jobs.waitUnlessStopped(context.api.messaging.getChanges(id, query));
      saveConversationDetails(context, changes);
      await this.processMessages(id, changes.messages, changes.cursor, new Set(['members']));
      changedUserIds.push(...changes.members.map(({ user }) => user.id));
      recipientVersion = changes.conversation.recipient_version;
    } while (changes.cursor < changes.conversation.last_sequence);
    if (recipientVersion === storedVersion) return;

    // After the messages, which a device that has since been replaced may have sent.
    await fetchChangedIdentities(context, id, changedUserIds);
    context.transactions.run(() => {
      updateConversation(context, id, { recipientVersion });
      invalidateRecipients(context, [id]);
    });
    context.events.emit('recipientsChanged', id);
  }

  private async fetchMembers(id: string, cursor: number): Promise<void> {
    const { context } = this;
    const { recipientVersion } = getConversationRow(context, id);
    const query = { after_sequence: cursor, after_version: recipientVersion };
    const request = context.api.messaging.getChanges(id, query);
    saveConversationDetails(context, await context.jobs.waitUnlessStopped(request));
  }

  /** Each transaction advances the cursor with its messages; the last one to `finalCursor`. */
  private async processMessages(
    conversationId: string,
    messages: Schemas['Message'][],
    finalCursor: number,
    fetched = new Set<Prerequisite>(),
  ): Promise<void> {
    const { context } = this;
    let index = 0;
    do {
      const prerequisite = context.transactions.run(() => {
        const conversation = getConversationRow(context, conversationId);
        let { cursor } = conversation;
        let missing: Prerequisite | null = null;
        for (const message of messages.slice(index, index + MAX_MESSAGES_PER_TRANSACTION)) {
          if (message.sequence > cursor)
            missing = receiveMessage(context, decodeMessage(message, conversationId), fetched);
          if (missing) break;
          cursor = Math.max(cursor, message.sequence);
          index++;
        }
        if (index === messages.length) cursor = Math.max(cursor, finalCursor);
        updateConversationSilently(context, conversationId, { cursor });
        reconcileHistory(context, conversation);
        return missing;
      });
      const nextMessage = messages[index];
      if (prerequisite) fetched.add(prerequisite);
      if (prerequisite === 'mailbox') await this.drainMailbox();
      else if (prerequisite === 'members') await this.fetchMembers(conversationId, finalCursor);
      else if (prerequisite && nextMessage) await fetchIdentities(context, [nextMessage.sender_id]);
      else if (nextMessage) await context.jobs.yieldToEventLoop();
    } while (index < messages.length);
  }
}
