import { and, eq, ne, sql as rawSql } from 'drizzle-orm';

import { deriveDirectConversationId } from '../../crypto/conversationIds';
import { members } from '../../database/schema';
import { defineQuery } from '../../database/sqlClient';
import type { MessagingContext } from '../context';
import { findContact, updateContact } from '../store/contacts';
import { findConversation } from '../store/conversations';
import { findMember } from '../store/members';
import { insertNotice } from '../store/messages';

function insertKeyChangeNotice(
  context: MessagingContext,
  conversationId: string,
  userId: string,
): void {
  const conversation = findConversation(context, conversationId);
  if (!conversation) return;
  const message = {
    id: context.crypto.createUuid(),
    conversationId,
    senderId: userId,
    position: conversation.cursor,
    sentAt: Math.max(Date.now(), conversation.lastActivityAt),
  };
  insertNotice(context, message, { type: 'keyChanged' });
}

/** Resets the verification of a contact whose pinned key was replaced, and says so in their chat. */
export function recordContactKeyChange(context: MessagingContext, userId: string): void {
  if (findContact(context, userId)?.verification === 'verified') {
    updateContact(context, userId, { verification: 'changed' });
  }
  insertKeyChangeNotice(
    context,
    deriveDirectConversationId(context.crypto, context.userId, userId),
    userId,
  );
}

const selectMembershipsWithOtherKey = defineQuery((sql) =>
  sql
    .select()
    .from(members)
    .where(
      and(
        eq(members.userId, rawSql.placeholder('userId')),
        ne(members.keyHash, rawSql.placeholder('keyHash')),
      ),
    ),
);

/** Adds a notice to each shared group whose roster binds a key other than `keyHash`. */
export function recordMemberKeyChange(
  context: MessagingContext,
  userId: string,
  keyHash: string,
): void {
  const memberships = selectMembershipsWithOtherKey(context.sql).all({ userId, keyHash });
  for (const { conversationId } of memberships) {
    if (findMember(context, conversationId, context.userId))
      insertKeyChangeNotice(context, conversationId, userId);
  }
}
