import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  MessageContent,
  MessageState,
  VerificationState,
  VoiceContent,
} from '../../messaging/models';

export const contacts = sqliteTable('contacts', {
  id: text().primaryKey(),
  displayName: text().notNull(),
  email: text().notNull(),
  organisationName: text(),
  isEmailConfirmed: integer({ mode: 'boolean' }).notNull(),
  isDeleted: integer({ mode: 'boolean' }).notNull(),
  isBlocked: integer({ mode: 'boolean' }).notNull().default(false),
  verification: text().$type<VerificationState>().notNull().default('unverified'),
  /** The newest identity revision that the server has announced; 0 for a user without keys. */
  announcedRevision: integer().notNull().default(0),
  /** The server's unverified claim. It only decides whether the identity is fetched. */
  announcedKeyHash: text(),
});

export const conversations = sqliteTable(
  'conversations',
  {
    id: text().primaryKey(),
    type: text({ enum: ['direct', 'group'] }).notNull(),
    peerId: text().unique(),
    name: text().notNull().default(''),
    rosterHash: text().notNull().default(''),
    /** The sequence of the last roster entry received, valid or not. */
    rosterSequence: integer().notNull().default(0),
    disappearSeconds: integer(),
    timerSequence: integer().notNull().default(0),
    /** Every message up to this sequence has been processed. */
    cursor: integer().notNull().default(0),
    /** The server's version of members and their devices; 0 until it is first fetched. */
    recipientVersion: integer().notNull().default(0),
    /** Counts local changes to the roster and to the members' device lists. */
    recipientEpoch: integer().notNull().default(0),
    readSequence: integer().notNull().default(0),
    readAt: integer().notNull().default(0),
    unreadCount: integer().notNull().default(0),
    lastMessageId: text(),
    lastActivityAt: integer().notNull().default(0),
    draft: text().notNull().default(''),
    /** An unsent recording, whose file is a staged attachment. */
    voiceDraft: text({ mode: 'json' }).$type<VoiceContent>(),
    isListed: integer({ mode: 'boolean' }).notNull().default(false),
    isMuted: integer({ mode: 'boolean' }).notNull().default(false),
    isPinned: integer({ mode: 'boolean' }).notNull().default(false),
    /** The cursor when the conversation was archived. Null while it is not archived. */
    archivedSequence: integer(),
    /** The cursor when the conversation was last deleted. No message up to it is kept. */
    deletedSequence: integer(),
  },
  (table) => [
    index('conversations_by_activity').on(table.isListed, table.isPinned, table.lastActivityAt),
  ],
);

/** The members of each group according to its signed roster. */
export const members = sqliteTable(
  'members',
  {
    conversationId: text()
      .notNull()
      .references(() => conversations.id),
    userId: text().notNull(),
    keyHash: text().notNull(),
    isAdministrator: integer({ mode: 'boolean' }).notNull(),
    joinIndex: integer().notNull(),
    /** The sequence of the roster entry that bound `keyHash`. */
    keySequence: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index('members_by_user').on(table.userId),
  ],
);

export const messages = sqliteTable(
  'messages',
  {
    rowId: integer().primaryKey(),
    id: text().notNull().unique(),
    conversationId: text()
      .notNull()
      .references(() => conversations.id),
    senderId: text().notNull(),
    /** Assigned by the server. Null for unsent messages and local notices. */
    sequence: integer(),
    /** The sort key, with `rowId` for ties. It never depends on a clock. */
    position: integer().notNull(),
    kind: text().$type<MessageContent['kind']>().notNull(),
    sentAt: integer().notNull(),
    state: text().$type<MessageState>().notNull(),
    failureCode: text(),
    isUnread: integer({ mode: 'boolean' }).notNull().default(false),
    isEdited: integer({ mode: 'boolean' }).notNull().default(false),
    isForwarded: integer({ mode: 'boolean' }).notNull().default(false),
    /** A quote is only a reference, so that it disappears with the quoted message. */
    replyToId: text(),
    disappearSeconds: integer(),
    expiresAt: integer(),
    content: text({ mode: 'json' }).$type<MessageContent>().notNull(),
    /** Indexed by the FTS5 table `message_search`, through triggers. */
    searchText: text().notNull(),
  },
  (table) => [
    index('messages_by_position').on(table.conversationId, table.position),
    index('messages_by_unread').on(table.conversationId, table.isUnread, table.position),
    index('messages_by_state').on(table.senderId, table.state),
    index('messages_by_quote').on(table.replyToId),
    index('messages_by_expiry').on(table.expiresAt),
  ],
);

/** Each user's newest reaction, vote and edit for a message. */
export const messageUpdates = sqliteTable(
  'message_updates',
  {
    messageId: text()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    userId: text().notNull(),
    type: text({ enum: ['reaction', 'vote', 'edit'] }).notNull(),
    updateId: text().notNull(),
    position: integer().notNull(),
    /** The emoji of a reaction or the text of an edit. */
    text: text(),
    optionIndexes: text({ mode: 'json' }).$type<number[]>(),
  },
  (table) => [primaryKey({ columns: [table.messageId, table.userId, table.type] })],
);
