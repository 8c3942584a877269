import { index, integer, primaryKey, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

import type { MessageHeader, MessagePayload, Preference } from '../../messaging/payloads';
import { messages } from './chat';
import { bytes, jsonWithBytes } from './columns';

/** Outgoing payloads. A sent one stays for 30 days, to answer retry requests. */
export const outbox = sqliteTable(
  'outbox',
  {
    id: text().primaryKey(),
    conversationId: text().notNull(),
    /** The message that the payload creates or updates. The payload is deleted with it. */
    subjectId: text()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    disappearSeconds: integer(),
    /** Null until the server acknowledges the payload. */
    sequence: integer(),
    acknowledgedAt: integer(),
    /** The conversation's `recipientEpoch` for which `ciphertext` was made. */
    recipientEpoch: integer(),
    /** The account key hash of a direct conversation's peer at encryption. */
    peerKeyHash: text(),
    /** A device id for each resend. */
    resentDeviceIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    payload: text({ mode: 'json' }).$type<MessagePayload>().notNull(),
    ciphertext: bytes(),
  },
  (table) => [
    index('outbox_by_subject').on(table.subjectId),
    index('outbox_by_age').on(table.acknowledgedAt),
  ],
);

export const pendingReceipts = sqliteTable(
  'pending_receipts',
  {
    conversationId: text().notNull(),
    state: text({ enum: ['delivered', 'read'] }).notNull(),
    sequence: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.sequence] })],
);

/** Messages that failed to decrypt, whose senders are asked to resend them. */
export const pendingRetries = sqliteTable('pending_retries', {
  messageId: text().primaryKey(),
  header: text({ mode: 'json' }).$type<MessageHeader>().notNull(),
  sequence: integer().notNull(),
  storedAt: integer().notNull(),
  requestCount: integer().notNull().default(0),
  requestedAt: integer().notNull().default(0),
});

/** Processed envelopes. The server delivers one again when its acknowledgement is lost. */
export const receivedEnvelopes = sqliteTable('received_envelopes', {
  id: text().primaryKey(),
  receivedAt: integer().notNull(),
});

/** The newest value of each preference that this user's devices share. */
export const preferences = sqliteTable(
  'preferences',
  {
    /** A row is inserted again on each change, so this orders the changes that a device lacks. */
    revision: integer().primaryKey({ autoIncrement: true }),
    subjectId: text().notNull(),
    type: text().$type<Preference['type']>().notNull(),
    changedAt: integer().notNull(),
    preference: text({ mode: 'json' }).$type<Preference>().notNull(),
  },
  (table) => [unique('preferences_by_subject').on(table.subjectId, table.type)],
);

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: jsonWithBytes().notNull(),
});

/** The decrypted chunks of a backup, held until the whole archive has been authenticated. */
export const restoredChunks = sqliteTable('restored_chunks', {
  chunkIndex: integer().primaryKey(),
  plaintext: bytes().notNull(),
});
