import { and, eq, lte, sql as rawSql } from 'drizzle-orm';

import { toProfile } from '@/shared/utils/toProfile';

import type { UserProfile } from '../../api';
import { contacts, conversations, members } from '../../database/schema';
import { defineQuery } from '../../database/sqlClient';
import type { MessagingContext } from '../context';
import { MessagingError } from '../errors';
import type { Contact, Profile } from '../models';

export type ContactRow = typeof contacts.$inferSelect;

export const CONTACT_COLUMNS = {
  id: contacts.id,
  displayName: contacts.displayName,
  email: contacts.email,
  organisationName: contacts.organisationName,
  isEmailConfirmed: contacts.isEmailConfirmed,
  isDeleted: contacts.isDeleted,
  isBlocked: contacts.isBlocked,
  verification: contacts.verification,
};

const selectContact = defineQuery((sql) =>
  sql
    .select(CONTACT_COLUMNS)
    .from(contacts)
    .where(eq(contacts.id, rawSql.placeholder('userId'))),
);

export function findContact({ sql }: MessagingContext, userId: string): Contact | null {
  return selectContact(sql).get({ userId }) ?? null;
}

export function assertKeyAccepted(context: MessagingContext, userId: string): void {
  if (findContact(context, userId)?.verification === 'changed') {
    throw new MessagingError('key_changed', `The new key of user ${userId} has not been accepted`);
  }
}

export function listBlockedContacts({ sql }: MessagingContext): Contact[] {
  return sql
    .select(CONTACT_COLUMNS)
    .from(contacts)
    .where(eq(contacts.isBlocked, true))
    .orderBy(contacts.displayName)
    .all();
}

/** The direct conversation with `userId`, and the groups whose roster names them. */
export function listSharedConversationIds({ sql }: MessagingContext, userId: string): string[] {
  const groups = sql
    .select({ id: members.conversationId })
    .from(members)
    .where(eq(members.userId, userId));
  return sql
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.peerId, userId))
    .unionAll(groups)
    .all()
    .map(({ id }) => id);
}

function notifyContactChange(context: MessagingContext, userId: string): void {
  const { transactions } = context;
  transactions.notify(`contact:${userId}`, 'blockedContacts', 'conversationList');
  for (const conversationId of listSharedConversationIds(context, userId)) {
    transactions.notify(`conversation:${conversationId}`, `members:${conversationId}`);
  }
}

export function updateContact(
  context: MessagingContext,
  userId: string,
  changes: Partial<ContactRow>,
): void {
  context.sql.update(contacts).set(changes).where(eq(contacts.id, userId)).run();
  notifyContactChange(context, userId);
}

export function saveProfile(context: MessagingContext, profile: Profile): void {
  const { id, displayName, email, organisationName, isEmailConfirmed, isDeleted } = profile;
  const fields = { displayName, email, organisationName, isEmailConfirmed, isDeleted };
  context.sql
    .insert(contacts)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: contacts.id, set: fields })
    .run();
  notifyContactChange(context, id);
}

export function saveUserProfile(context: MessagingContext, user: UserProfile): void {
  saveProfile(context, toProfile(user));
}

export function saveAnnouncedIdentity(
  context: MessagingContext,
  user: UserProfile,
  announcedRevision: number,
  announcedKeyHash: string | null,
): void {
  saveUserProfile(context, user);
  context.sql
    .update(contacts)
    .set({ announcedRevision, announcedKeyHash })
    .where(and(eq(contacts.id, user.id), lte(contacts.announcedRevision, announcedRevision)))
    .run();
}
