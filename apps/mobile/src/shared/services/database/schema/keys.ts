import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ListedDevice } from '../../crypto/identity';
import type { Session } from '../../crypto/ratchet';
import type { OwnSenderKey, ReceivedSenderKey } from '../../crypto/senderKeys';
import { bytes, jsonWithBytes } from './columns';

/** The pinned account key and newest verified device list of each user. */
export const identities = sqliteTable('identities', {
  userId: text().primaryKey(),
  accountKey: bytes().notNull(),
  keyHash: text().notNull(),
  formerKeyHashes: text({ mode: 'json' }).$type<string[]>().notNull(),
  version: integer().notNull(),
  devices: jsonWithBytes().$type<ListedDevice[]>().notNull(),
  /** The listed devices that the server has not revoked. */
  activeDeviceIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** The server's change counter, which also counts revocations. */
  revision: integer().notNull(),
});

export const prekeys = sqliteTable('prekeys', {
  id: integer().primaryKey({ autoIncrement: true }),
  type: text({ enum: ['signed', 'oneTime'] }).notNull(),
  dhPrivateKey: bytes().notNull(),
  kemPrivateKey: bytes().notNull(),
});

/** Accepted handshakes, kept as long as their signed prekey in order to reject a replay. */
export const handshakes = sqliteTable('handshakes', {
  sessionId: text().primaryKey(),
  signedPrekeyId: integer()
    .notNull()
    .references(() => prekeys.id, { onDelete: 'cascade' }),
});

export const sessions = sqliteTable(
  'sessions',
  {
    /** A session is inserted again on each use, so a device's highest row is its active one. */
    rowId: integer().primaryKey(),
    userId: text().notNull(),
    deviceId: text().notNull(),
    sessionId: text().notNull(),
    state: jsonWithBytes().$type<Session>().notNull(),
  },
  (table) => [index('sessions_by_device').on(table.userId, table.deviceId)],
);

export const ownSenderKeys = sqliteTable('own_sender_keys', {
  conversationId: text().primaryKey(),
  state: jsonWithBytes().$type<OwnSenderKey>().notNull(),
  createdAt: integer().notNull(),
  /** The conversation's `recipientEpoch` when every recipient last had this key. */
  distributedEpoch: integer(),
});

/** Devices that may hold the own sender key. A row is written before the key is sent. */
export const senderKeyRecipients = sqliteTable(
  'sender_key_recipients',
  {
    conversationId: text()
      .notNull()
      .references(() => ownSenderKeys.conversationId, { onDelete: 'cascade' }),
    address: text().notNull(),
    isDelivered: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.address] })],
);

export const senderKeys = sqliteTable(
  'sender_keys',
  {
    conversationId: text().notNull(),
    address: text().notNull(),
    keyId: text().notNull(),
    state: jsonWithBytes().$type<ReceivedSenderKey>().notNull(),
    isUsed: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.address, table.keyId] })],
);
