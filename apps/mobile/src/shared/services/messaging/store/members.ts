import { and, eq, getTableColumns, sql as rawSql } from 'drizzle-orm';

import { contacts, members } from '../../database/schema';
import { createPlaceholders, defineQuery } from '../../database/sqlClient';
import type { MessagingContext } from '../context';
import { MessagingError } from '../errors';
import type { Contact, SendRestriction } from '../models';
import { CONTACT_COLUMNS, findContact } from './contacts';
import type { ConversationRow } from './conversations';

export type MemberRow = typeof members.$inferSelect;

export interface ActiveMember extends MemberRow {
  contact: Contact;
  announcedKeyHash: string | null;
}

const selectMember = defineQuery((sql) =>
  sql
    .select()
    .from(members)
    .where(
      and(
        eq(members.conversationId, rawSql.placeholder('conversationId')),
        eq(members.userId, rawSql.placeholder('userId')),
      ),
    ),
);

export function findMember(
  { sql }: MessagingContext,
  conversationId: string,
  userId: string,
): MemberRow | undefined {
  return selectMember(sql).get({ conversationId, userId });
}

const insertRow = defineQuery((sql) =>
  sql.insert(members).values(createPlaceholders(getTableColumns(members))),
);

export function insertMember({ sql }: MessagingContext, member: MemberRow): void {
  insertRow(sql).run(member);
}

/** The roster's members whose accounts still exist, in the order in which they joined. */
export function listActiveMembers(
  { sql }: MessagingContext,
  conversationId: string,
): ActiveMember[] {
  return sql
    .select({
      ...getTableColumns(members),
      contact: CONTACT_COLUMNS,
      announcedKeyHash: contacts.announcedKeyHash,
    })
    .from(members)
    .innerJoin(contacts, eq(contacts.id, members.userId))
    .where(and(eq(members.conversationId, conversationId), eq(contacts.isDeleted, false)))
    .orderBy(members.joinIndex)
    .all();
}

export function hasUnchangedKey(member: ActiveMember): boolean {
  return member.keyHash === member.announcedKeyHash;
}

export function getSendRestriction(
  context: MessagingContext,
  conversation: ConversationRow,
): SendRestriction | null {
  if (conversation.peerId) {
    const peer = findContact(context, conversation.peerId);
    if (peer?.isDeleted) return 'peerDeleted';
    return peer?.isBlocked ? 'blocked' : null;
  }
  const member = findMember(context, conversation.id, context.userId);
  if (!member) return 'notMember';
  const { keyHash } = context.keyStore.getOwnKeys().localDevice;
  return member.keyHash === keyHash ? null : 'awaitingApproval';
}

export function assertCanSend(context: MessagingContext, conversation: ConversationRow): void {
  const restriction = getSendRestriction(context, conversation);
  if (restriction) {
    throw new MessagingError(
      'send_restricted',
      `Conversation ${conversation.id} has restriction ${restriction}`,
    );
  }
}
