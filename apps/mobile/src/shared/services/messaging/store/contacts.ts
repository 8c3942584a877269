import { and, eq, lte, sql as rawSql } from 'drizzle-orm';

import { toProfile } from '@/shared/utils/toProfile';

import type { UserProfile } from '../../api';
import { contacts, conversations, members } from '../../database/schema';
import { createPlaceholders, defineQuery } from '../../database/sqlClient';
import type { MessagingContext } from '../context';
import { MessagingError } from '../errors';
import type { Contact, Profile } from '../models';

export type ContactRow = typeof contacts.$inferSelect;

const PROFILE_COLUMNS = {
  displayName: contacts.displayName,
  email: contacts.email,
  organisationName: contacts.organisationName,
  isEmailConfirmed: contacts.isEmailConfirmed,
  isDeleted: contacts.isDeleted,
};

export const CONTACT_COLUMNS = {
  id: contacts.id,
  ...PROFILE_COLUMNS,
  isBlocked: contacts.isBlocked,
  verification: contacts.verification,
};

const selectContact = defineQuery((sql) =>
  sql
    .select(CONTACT_COLUMNS)
    .from(contacts)
    .where(eq(contacts.id, rawSql.placeholder('userId'))),
);

const selectAnnouncedRevision = defineQuery((sql) =>
  sql
    .select({ revision: contacts.announcedRevision })
    .from(contacts)
    .where(eq(contacts.id, rawSql.placeholder('userId'))),
);

export function findContact({ sql }: MessagingContext, userId: string): Contact | null {
  return selectContact(sql).get({ userId }) ?? null;
}

export function hasAnnouncedKeys({ sql }: MessagingContext, userId: string): boolean {
  return Boolean(selectAnnouncedRevision(sql).get({ userId })?.revision);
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

const selectSharedConversations = defineQuery((sql) => {
  const userId = rawSql.placeholder('userId');
  const groups = sql
    .select({ id: members.conversationId })
    .from(members)
    .where(eq(members.userId, userId));
  return sql
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.peerId, userId))
    .unionAll(groups);
});

/** The direct conversation with `userId`, and the groups whose roster names them. */
export function listSharedConversationIds({ sql }: MessagingContext, userId: string): string[] {
  return selectSharedConversations(sql)
    .all({ userId })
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

const upsertProfile = defineQuery((sql) => {
  const fields = createPlaceholders(PROFILE_COLUMNS);
  return sql
    .insert(contacts)
    .values({ id: rawSql.placeholder('id'), ...fields })
    .onConflictDoUpdate({ target: contacts.id, set: fields });
});

export function saveProfile(context: MessagingContext, profile: Profile): void {
  upsertProfile(context.sql).run({ ...profile });
  notifyContactChange(context, profile.id);
}

export function saveUserProfile(context: MessagingContext, user: UserProfile): void {
  saveProfile(context, toProfile(user));
}

const updateAnnouncement = defineQuery((sql) => {
  const { id, announcedRevision, announcedKeyHash } = contacts;
  const fields = createPlaceholders({ announcedRevision, announcedKeyHash });
  return sql
    .update(contacts)
    .set(fields)
    .where(and(eq(id, rawSql.placeholder('id')), lte(announcedRevision, fields.announcedRevision)));
});

export function saveAnnouncedIdentity(
  context: MessagingContext,
  user: UserProfile,
  announcedRevision: number,
  announcedKeyHash: string | null,
): void {
  saveUserProfile(context, user);
  updateAnnouncement(context.sql).run({ id: user.id, announcedRevision, announcedKeyHash });
}
