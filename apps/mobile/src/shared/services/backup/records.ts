/** The contents of an archive: never device keys, sessions, the outbox or disappearing messages. */

import { and, eq, gt, inArray, isNull, lt, lte, max, ne, notInArray } from 'drizzle-orm';

import type { AttachmentDescriptor } from '../attachments';
import {
  contacts,
  conversations,
  identities,
  members,
  messages,
  messageUpdates,
  pendingRetries,
} from '../database/schema';
import type { MessagingContext } from '../messaging/context';
import {
  getConversationRow,
  insertConversation,
  refreshSummary,
} from '../messaging/store/conversations';
import { insertMember, type MemberRow } from '../messaging/store/members';
import {
  findMessage,
  insertMessage,
  PENDING_POSITION,
  type MessageRow,
  type NewMessage,
} from '../messaging/store/messages';

const MESSAGE_PAGE_SIZE = 200;

interface ConversationRecord {
  type: 'conversation';
  row: typeof conversations.$inferInsert;
  members: MemberRow[];
}

interface MessageRecord {
  type: 'message';
  row: NewMessage;
  updates: (typeof messageUpdates.$inferInsert)[];
  descriptor: AttachmentDescriptor | null;
}

export type ArchiveRecord =
  | { type: 'account'; seed: Uint8Array }
  | {
      type: 'contact';
      row: typeof contacts.$inferInsert;
      identity: typeof identities.$inferInsert | null;
    }
  | { type: 'gap'; row: typeof pendingRetries.$inferInsert }
  | ConversationRecord
  | MessageRecord;

function listContactRecords({ sql, userId }: MessagingContext): ArchiveRecord[] {
  return sql
    .select({ row: contacts, identity: identities })
    .from(contacts)
    .leftJoin(identities, and(eq(identities.userId, contacts.id), ne(identities.userId, userId)))
    .all()
    .map((record) => ({ type: 'contact', ...record }));
}

function listConversationRecords({ sql }: MessagingContext): ConversationRecord[] {
  return sql
    .select()
    .from(conversations)
    .all()
    .map((row) => ({
      type: 'conversation',
      row: {
        ...row,
        draft: '',
        voiceDraft: null,
        recipientVersion: 0,
      },
      members: sql.select().from(members).where(eq(members.conversationId, row.id)).all(),
    }));
}

function listGapRecords({ sql }: MessagingContext): ArchiveRecord[] {
  return sql
    .select()
    .from(pendingRetries)
    .all()
    .filter(({ header }) => header.disappearSeconds === null)
    .map((row) => ({ type: 'gap', row: { ...row, requestCount: 0, requestedAt: 0 } }));
}

function toMessageRecords(
  { sql, attachments }: MessagingContext,
  page: MessageRow[],
): MessageRecord[] {
  const updates = sql
    .select()
    .from(messageUpdates)
    .where(
      and(
        inArray(
          messageUpdates.messageId,
          page.map(({ id }) => id),
        ),
        lt(messageUpdates.position, PENDING_POSITION),
      ),
    )
    .all();
  return page.map((message) => {
    const row = { ...message, rowId: undefined, searchText: undefined };
    return {
      type: 'message',
      row,
      updates: updates.filter(({ messageId }) => messageId === row.id),
      descriptor:
        'attachment' in row.content ? attachments.getDescriptor(row.content.attachment.id) : null,
    };
  });
}

/** Messages are read a page at a time, so memory does not grow with the history. */
export function* readRecords(context: MessagingContext): Generator<ArchiveRecord> {
  const { sql, keyStore } = context;
  // Read before the first yield, so that cursors, rosters and messages belong to one moment.
  const lastRowId =
    sql
      .select({ value: max(messages.rowId) })
      .from(messages)
      .get()?.value ?? 0;
  yield* [
    { type: 'account', seed: keyStore.getOwnKeys().account.privateKey },
    ...listContactRecords(context),
    ...listConversationRecords(context),
    ...listGapRecords(context),
  ];
  const isArchived = and(
    lte(messages.rowId, lastRowId),
    isNull(messages.disappearSeconds),
    notInArray(messages.state, ['queued', 'failed']),
  );
  let page: MessageRow[] = [];
  do {
    const isAfterPage = gt(messages.rowId, page.at(-1)?.rowId ?? 0);
    page = sql
      .select()
      .from(messages)
      .where(and(isArchived, isAfterPage))
      .orderBy(messages.rowId)
      .limit(MESSAGE_PAGE_SIZE)
      .all();
    yield* toMessageRecords(context, page);
  } while (page.length === MESSAGE_PAGE_SIZE);
}

function importConversation(context: MessagingContext, record: ConversationRecord): void {
  const isNew = insertConversation(context, record.row);
  // An existing roster is complete. Merging an older one would bring removed members back.
  if (isNew) for (const member of record.members) insertMember(context, member);
  refreshSummary(context, record.row.id);
}

function importMessage(
  context: MessagingContext,
  { row, updates, descriptor }: MessageRecord,
): void {
  const { sql, attachments } = context;
  const { deletedSequence } = getConversationRow(context, row.conversationId);
  const isDeleted = deletedSequence !== null && row.position <= deletedSequence;
  if (isDeleted || findMessage(context, row.id)) return;
  if (descriptor && 'attachment' in row.content)
    attachments.register(descriptor, row.content.attachment.id);
  insertMessage(context, row);
  for (const update of updates) sql.insert(messageUpdates).values(update).run();
}

/** Never overwrites what this device has, so an interrupted import can simply run again. */
export function importRecord(
  context: MessagingContext,
  record: Exclude<ArchiveRecord, { type: 'account' }>,
): void {
  const { sql } = context;
  switch (record.type) {
    case 'contact':
      sql.insert(contacts).values(record.row).onConflictDoNothing().run();
      if (record.identity)
        sql.insert(identities).values(record.identity).onConflictDoNothing().run();
      return;
    case 'gap':
      sql.insert(pendingRetries).values(record.row).onConflictDoNothing().run();
      return;
    case 'conversation':
      return importConversation(context, record);
    case 'message':
      return importMessage(context, record);
  }
}
