/** The plaintext formats. Everything that a peer sends is validated against these schemas. */

import { z } from 'zod';

import * as limits from '@/shared/utils/messageLimits';

import { attachmentDescriptorSchema } from '../attachments/descriptor';
import { decodeUtf8, encodeTuple, encodeUtf8 } from '../crypto/encoding';
import { processUntrustedInput } from '../crypto/primitives';

const MAX_EMOJI_LENGTH = 32;
export const MAX_RETRY_BATCH_SIZE = 200;
export const MAX_PREFERENCE_BATCH_SIZE = 500;

export function isTextWithinLimit(text: string): boolean {
  return encodeUtf8(text).length <= limits.MAX_TEXT_BYTES;
}

const idSchema = z.uuid();
const captionSchema = z.string().refine(isTextWithinLimit);
const sizeSchema = z.number().nonnegative();

const attachmentSchema = z.object({
  id: z.string(),
  name: z.string().max(1024),
  mimeType: z.string().max(255),
  sizeBytes: z.int().nonnegative(),
});

const contentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: captionSchema.regex(/\S/) }),
  z.object({
    kind: z.literal('file'),
    attachment: attachmentSchema,
    caption: captionSchema,
    media: z
      .object({
        width: sizeSchema,
        height: sizeSchema,
        durationMs: sizeSchema.optional(),
        thumbnail: z.base64().max(limits.MAX_THUMBNAIL_LENGTH).optional(),
      })
      .optional(),
  }),
  z.object({
    kind: z.literal('voice'),
    attachment: attachmentSchema,
    durationMs: sizeSchema.max(limits.MAX_VOICE_DURATION_MS),
    waveform: z.array(z.number().min(0).max(1)).max(limits.MAX_WAVEFORM_LENGTH),
  }),
  z.object({
    kind: z.literal('poll'),
    question: z.string().trim().min(1).max(limits.MAX_POLL_QUESTION_LENGTH),
    options: z
      .array(z.string().trim().min(1).max(limits.MAX_POLL_OPTION_LENGTH))
      .min(limits.MIN_POLL_OPTION_COUNT)
      .max(limits.MAX_POLL_OPTION_COUNT),
    isMultipleChoice: z.boolean(),
  }),
]);

/** The plaintext of a message in a conversation. */
export const messagePayloadSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('content'),
    content: contentSchema,
    /** Added to a file or voice message when its upload completes. */
    descriptor: attachmentDescriptorSchema.optional(),
    replyToId: idSchema.optional(),
    isForwarded: z.boolean().optional(),
  }),
  z.object({
    type: z.literal('timer'),
    disappearSeconds: z.literal(limits.DISAPPEAR_SECONDS_OPTIONS).nullable(),
  }),
  z.object({
    type: z.literal('reaction'),
    messageId: idSchema,
    emoji: z.string().min(1).max(MAX_EMOJI_LENGTH).nullable(),
  }),
  z.object({
    type: z.literal('vote'),
    messageId: idSchema,
    optionIndexes: z.array(z.int().nonnegative()).max(limits.MAX_POLL_OPTION_COUNT),
  }),
  z.object({ type: z.literal('edit'), messageId: idSchema, text: captionSchema }),
  z.object({ type: z.literal('delete'), messageId: idSchema }),
]);

export type MessagePayload = z.infer<typeof messagePayloadSchema>;
export type ContentPayload = Extract<MessagePayload, { type: 'content' }>;
export type UpdatePayload = Extract<MessagePayload, { messageId: string }>;

/** `subjectId` is a user for `verification`, and otherwise a conversation. */
const preferenceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('mute'), subjectId: idSchema, isMuted: z.boolean() }),
  z.object({
    type: z.literal('placement'),
    subjectId: idSchema,
    isPinned: z.boolean(),
    archivedSequence: z.int().nullable(),
  }),
  z.object({ type: z.literal('deletion'), subjectId: idSchema, deletedSequence: z.int() }),
  z.object({
    type: z.literal('verification'),
    subjectId: idSchema,
    keyHash: z.base64(),
    isVerified: z.boolean(),
  }),
]);
const preferenceChangeSchema = z.object({ preference: preferenceSchema, changedAt: z.int() });

export type Preference = z.infer<typeof preferenceSchema>;
export type PreferenceChange = z.infer<typeof preferenceChangeSchema>;

/** The plaintext of an envelope, which goes from one device to another outside a conversation. */
export const envelopePayloadSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('senderKey'), conversationId: idSchema, distribution: z.base64() }),
  z.object({ type: z.literal('retryRequest'), ids: z.array(idSchema).max(MAX_RETRY_BATCH_SIZE) }),
  z.object({
    type: z.literal('resend'),
    messageId: idSchema,
    context: z.base64(),
    sequence: z.int().nullable(),
    payload: messagePayloadSchema,
    sentAt: sizeSchema,
  }),
  z.object({ type: z.literal('secret'), name: z.string(), value: z.unknown() }),
  z.object({ type: z.literal('accountKey'), seed: z.base64() }),
  z.object({ type: z.literal('archiveKey'), backupId: idSchema, key: z.base64() }),
  z.object({
    type: z.literal('preferences'),
    changes: z.array(preferenceChangeSchema).max(MAX_PREFERENCE_BATCH_SIZE),
  }),
]);

export type EnvelopePayload = z.infer<typeof envelopePayloadSchema>;

export const messagePlaintextSchema = z.object({
  payload: messagePayloadSchema,
  sentAt: sizeSchema,
});

export type MessagePlaintext = z.infer<typeof messagePlaintextSchema>;

/** What the server sees of a message. The encryption authenticates every field. */
export interface MessageHeader {
  id: string;
  conversationId: string;
  senderId: string;
  senderDeviceId: string;
  kind: 'text' | 'file' | 'voice' | 'poll' | 'system' | 'update';
  disappearSeconds: number | null;
}

export function getHeaderKind(payload: MessagePayload): MessageHeader['kind'] {
  if (payload.type === 'content') return payload.content.kind;
  return payload.type === 'timer' ? 'system' : 'update';
}

export function encodeMessageContext(header: MessageHeader): Uint8Array {
  const { id, conversationId, senderId, senderDeviceId, kind, disappearSeconds } = header;
  return encodeTuple([
    'v1/message',
    id,
    conversationId,
    senderId,
    senderDeviceId,
    kind,
    disappearSeconds ?? 0,
  ]);
}

export function encodeJson(value: unknown): Uint8Array {
  return encodeUtf8(JSON.stringify(value));
}

export function decodeJson<Value>(schema: z.ZodType<Value>, bytes: Uint8Array): Value {
  return processUntrustedInput('payload', () => schema.parse(JSON.parse(decodeUtf8(bytes))));
}
