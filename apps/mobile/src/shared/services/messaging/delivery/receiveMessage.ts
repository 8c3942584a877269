/** Decrypts and stores one message. Every function here runs inside a transaction. */

import { eq } from 'drizzle-orm';

import { decryptDirectMessage } from '../../crypto/directMessage';
import { encodeBase64 } from '../../crypto/encoding';
import type { SignedDevice } from '../../crypto/identity';
import { ProtocolError } from '../../crypto/primitives';
import { pendingRetries } from '../../database/schema';
import type { MessagingContext } from '../context';
import { receiveRosterEntry } from '../groups/receiveRosterEntry';
import { decryptFromGroup, MissingSenderKeyError } from '../keys/groupKeys';
import { findSignedDevice } from '../keys/identities';
import { decryptFromDevice } from '../keys/sessions';
import {
  decodeJson,
  encodeMessageContext,
  getHeaderKind,
  messagePlaintextSchema,
  type ContentPayload,
  type EnvelopePayload,
  type MessageHeader,
  type MessagePlaintext,
} from '../payloads';
import { findContact } from '../store/contacts';
import { getConversationRow, type ConversationRow } from '../store/conversations';
import { findMember } from '../store/members';
import { findMessage, insertMessage, replaceContent, type NewMessage } from '../store/messages';
import { applyTimer } from '../store/timer';
import { applyStoredEdit, applyUpdate } from '../store/updates';
import { getMessageFields } from './messageFields';
import { markEntrySent } from './outboxEntries';
import { queueReceipt } from './receipts';
import { scheduleRetryRequests } from './retryRequests';

interface ServerFields {
  sequence: number;
  storedAt: number;
}

type StoredHeader = MessageHeader & ServerFields;

export interface ReceivedMessage extends Omit<MessageHeader, 'kind'>, ServerFields {
  kind: MessageHeader['kind'] | 'roster';
  ciphertext: Uint8Array;
}

/** Data from the server that may make a message decryptable, or a roster entry valid. */
export type Prerequisite = 'mailbox' | 'members' | `identity:${string}`;

function getIncomingColumns(
  context: MessagingContext,
  conversation: ConversationRow,
  header: StoredHeader,
): Omit<NewMessage, 'content' | 'sentAt'> {
  const { id, conversationId, senderId, sequence, disappearSeconds } = header;
  const columns = { id, conversationId, senderId, sequence, position: sequence };
  if (senderId === context.userId) return { ...columns, state: 'sent' };
  if (header.kind === 'system') return { ...columns, state: 'read' };
  if (sequence > conversation.readSequence)
    return { ...columns, state: 'delivered', isUnread: true };
  return {
    ...columns,
    state: 'read',
    expiresAt: disappearSeconds && conversation.readAt + disappearSeconds * 1000,
  };
}

function registerAttachment(
  { attachments }: MessagingContext,
  payload: ContentPayload,
): ContentPayload {
  if (!('attachment' in payload.content)) return payload;
  if (!payload.descriptor)
    throw new ProtocolError('A message with an attachment must have a descriptor');
  return {
    ...payload,
    content: { ...payload.content, attachment: attachments.register(payload.descriptor) },
  };
}

function storePlaintext(
  context: MessagingContext,
  conversation: ConversationRow,
  header: StoredHeader,
  plaintext: MessagePlaintext,
): void {
  const { payload } = plaintext;
  if (getHeaderKind(payload) !== header.kind)
    throw new ProtocolError(`The payload is not of kind ${header.kind}`);
  const origin = { ...header, position: header.sequence };
  if ('messageId' in payload) return applyUpdate(context, origin, payload);
  if (payload.type === 'timer')
    applyTimer(context, conversation.id, header.sequence, payload.disappearSeconds);

  const fields = getMessageFields(
    payload.type === 'content' ? registerAttachment(context, payload) : payload,
    header.disappearSeconds,
  );
  const columns = getIncomingColumns(context, conversation, header);
  const placeholder = findMessage(context, header.id);
  if (placeholder) {
    const readState = columns.isUnread ? { ...columns, expiresAt: null } : {};
    replaceContent(context, placeholder, fields.content, { ...fields, ...readState });
    applyStoredEdit(context, header.id);
  } else {
    // The sender's clock may be wrong: keep the time between the previous message and the server's.
    const sentAt = Math.min(
      Math.max(Math.round(plaintext.sentAt), conversation.lastActivityAt),
      header.storedAt,
    );
    insertMessage(context, { ...columns, ...fields, sentAt });
  }
  if (payload.type !== 'content' || header.senderId === context.userId) return;
  queueReceipt(context, conversation.id, header.sequence, columns.isUnread ? 'delivered' : 'read');
  if (columns.isUnread)
    context.transactions.runAfterCommit(() => context.events.emit('messageReceived', header.id));
}

function recordUndecryptable(
  context: MessagingContext,
  conversation: ConversationRow,
  storedHeader: StoredHeader,
): void {
  const { sequence, storedAt, ...header } = storedHeader;
  context.sql
    .insert(pendingRetries)
    .values({ messageId: header.id, header, sequence, storedAt })
    .onConflictDoNothing()
    .run();
  scheduleRetryRequests(context);
  if (header.kind === 'update' || header.kind === 'system') return;
  insertMessage(context, {
    ...getIncomingColumns(context, conversation, storedHeader),
    content: { kind: 'undecryptable' },
    disappearSeconds: header.disappearSeconds,
    sentAt: storedAt,
  });
}

/** `rosterKeyHash` is the account key that a group's roster binds for the sender. */
function decryptMessage(
  context: MessagingContext,
  header: MessageHeader,
  ciphertext: Uint8Array,
  rosterKeyHash?: string,
): Uint8Array {
  const device = findSignedDevice(context, header.senderId, header.senderDeviceId);
  if (!device || (rosterKeyHash && rosterKeyHash !== device.keyHash)) {
    throw new ProtocolError(
      `Device ${header.senderDeviceId} is not signed by the sender's account key`,
    );
  }
  const messageContext = encodeMessageContext(header);
  if (rosterKeyHash)
    return decryptFromGroup(context, header.conversationId, device, messageContext, ciphertext);
  return decryptDirectMessage(
    context.crypto,
    context.deviceId,
    messageContext,
    ciphertext,
    (keyContext, encryptedKey) => decryptFromDevice(context, device, keyContext, encryptedKey),
  );
}

/**
 * Returns null once the message is stored, recorded as undecryptable or dropped. Otherwise the
 * caller fetches the returned prerequisite, adds it to `fetched` and calls again.
 */
export function receiveMessage(
  context: MessagingContext,
  message: ReceivedMessage,
  fetched: ReadonlySet<Prerequisite>,
): Prerequisite | null {
  const { ciphertext, kind, ...fields } = message;
  const { id, conversationId, senderId } = fields;
  if (kind === 'roster') return receiveRosterEntry(context, message, fetched);
  if (senderId === context.userId) markEntrySent(context, id, fields.sequence, fields.storedAt);
  if (fields.senderDeviceId === context.deviceId || findMessage(context, id)) return null;

  const conversation = getConversationRow(context, conversationId);
  const member = conversation.peerId ? undefined : findMember(context, conversationId, senderId);
  const isParticipant = conversation.peerId
    ? [conversation.peerId, context.userId].includes(senderId)
    : member !== undefined;
  if (!isParticipant || findContact(context, senderId)?.isBlocked) return null;

  const header = { ...fields, kind };
  try {
    const plaintext = decryptMessage(context, header, ciphertext, member?.keyHash);
    storePlaintext(context, conversation, header, decodeJson(messagePlaintextSchema, plaintext));
  } catch (error) {
    if (!(error instanceof ProtocolError)) throw error;
    const prerequisite: Prerequisite =
      error instanceof MissingSenderKeyError ? 'mailbox' : `identity:${senderId}`;
    if (!fetched.has(prerequisite)) return prerequisite;
    recordUndecryptable(context, conversation, header);
  }
  return null;
}

/** Fills a gap, if the original sender confirms the header and sequence that the server gave it. */
export function receiveResend(
  context: MessagingContext,
  sender: SignedDevice,
  resend: Extract<EnvelopePayload, { type: 'resend' }>,
): void {
  const isRequest = eq(pendingRetries.messageId, resend.messageId);
  const request = context.sql.select().from(pendingRetries).where(isRequest).get();
  if (!request) return;
  const { header, sequence, storedAt } = request;
  const conversation = getConversationRow(context, header.conversationId);
  const isAuthentic =
    header.senderId === sender.userId &&
    resend.sequence === sequence &&
    resend.context === encodeBase64(encodeMessageContext(header)) &&
    (conversation.peerId !== null ||
      findMember(context, conversation.id, sender.userId)?.keyHash === sender.keyHash);
  if (!isAuthentic || findContact(context, sender.userId)?.isBlocked) return;
  storePlaintext(context, conversation, { ...header, sequence, storedAt }, resend);
  context.sql.delete(pendingRetries).where(isRequest).run();
}
