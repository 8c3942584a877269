import { and, count, desc, eq, gt, isNotNull, isNull } from 'drizzle-orm';

import { containsAllWords } from '@/shared/utils/containsAllWords';

import { contacts, conversations, members } from '../../database/schema';
import type { MessagingContext } from '../context';
import type { Contact, Conversation, GroupMember, IncomingMessage } from '../models';
import { CONTACT_COLUMNS, findContact, hasAnnouncedKeys } from '../store/contacts';
import { findConversation, getConversationRow } from '../store/conversations';
import {
  findMember,
  getSendRestriction,
  hasUnchangedKey,
  listActiveMembers,
} from '../store/members';
import { findMessage } from '../store/messages';
import { getDisappearSeconds } from '../store/timer';
import type { MessagingQueries } from '../types';
import { toMessageSummary } from './messageDetails';

const IS_LISTED = eq(conversations.isListed, true);
const IS_UNARCHIVED = and(IS_LISTED, isNull(conversations.archivedSequence));
const FILTER_CONDITIONS = {
  all: IS_UNARCHIVED,
  unread: and(IS_UNARCHIVED, gt(conversations.unreadCount, 0)),
  groups: and(IS_UNARCHIVED, eq(conversations.type, 'group')),
  archived: and(IS_LISTED, isNotNull(conversations.archivedSequence)),
  any: IS_LISTED,
  muted: eq(conversations.isMuted, true),
};

export function listConversationIds(
  { sql }: MessagingContext,
  { filter, search = '', limit }: Parameters<MessagingQueries['listConversationIds']>[0],
): string[] {
  const query = sql
    .select({ id: conversations.id, name: conversations.name, peerName: contacts.displayName })
    .from(conversations)
    .leftJoin(contacts, eq(contacts.id, conversations.peerId))
    .where(FILTER_CONDITIONS[filter])
    .orderBy(desc(conversations.isPinned), desc(conversations.lastActivityAt));
  // SQLite folds neither accents nor the case of non-ASCII letters, so titles are matched here.
  return (search ? query : query.limit(limit))
    .all()
    .filter(({ name, peerName }) => containsAllWords(peerName ?? name, search))
    .slice(0, limit)
    .map(({ id }) => id);
}

export function countUnreadConversations({ sql }: MessagingContext): number {
  const isCounted = and(FILTER_CONDITIONS.unread, eq(conversations.isMuted, false));
  return sql.select({ count: count() }).from(conversations).where(isCounted).get()?.count ?? 0;
}

function countMembers({ sql }: MessagingContext, conversationId: string): number {
  const result = sql
    .select({ count: count() })
    .from(members)
    .innerJoin(contacts, eq(contacts.id, members.userId))
    .where(and(eq(members.conversationId, conversationId), eq(contacts.isDeleted, false)))
    .get();
  return result?.count ?? 0;
}

export function getConversation(context: MessagingContext, id: string): Conversation | null {
  const row = findConversation(context, id);
  if (!row) return null;
  const { type, isMuted, isPinned, unreadCount, draft, voiceDraft, lastActivityAt } = row;
  const peer = row.peerId ? findContact(context, row.peerId) : null;
  const lastMessage = row.lastMessageId && findMessage(context, row.lastMessageId);
  const sendRestriction = getSendRestriction(context, row);
  return {
    id,
    type,
    title: peer?.displayName ?? row.name,
    peer,
    isPeerWithoutKeys:
      peer !== null && row.recipientVersion > 0 && !hasAnnouncedKeys(context, peer.id),
    memberCount: peer ? 2 : countMembers(context, id),
    isAdministrator:
      !peer &&
      !sendRestriction &&
      findMember(context, id, context.userId)?.isAdministrator === true,
    sendRestriction,
    disappearSeconds: getDisappearSeconds(context, row),
    isMuted,
    isPinned,
    isArchived: row.archivedSequence !== null,
    unreadCount,
    draft,
    voiceDraft,
    lastMessage: lastMessage ? toMessageSummary(context, lastMessage) : null,
    lastActivityAt,
  };
}

export function listMembers(context: MessagingContext, conversationId: string): GroupMember[] {
  const collator = new Intl.Collator();
  return listActiveMembers(context, conversationId)
    .map((member) => ({
      ...member.contact,
      isAdministrator: member.isAdministrator,
      isAwaitingApproval: !hasUnchangedKey(member),
    }))
    .sort(
      (first, second) =>
        Number(second.isAdministrator) - Number(first.isAdministrator) ||
        collator.compare(first.displayName, second.displayName),
    );
}

export function listRecentContacts({ sql }: MessagingContext, limit: number): Contact[] {
  return sql
    .select(CONTACT_COLUMNS)
    .from(conversations)
    .innerJoin(contacts, eq(contacts.id, conversations.peerId))
    .where(and(IS_LISTED, eq(contacts.isDeleted, false), eq(contacts.isBlocked, false)))
    .orderBy(desc(conversations.lastActivityAt))
    .limit(limit)
    .all();
}

/** Returns null when the message was read or deleted in the batch that delivered it. */
export function getIncomingMessage(
  context: MessagingContext,
  messageId: string,
): IncomingMessage | null {
  const row = findMessage(context, messageId);
  if (!row?.isUnread || row.kind === 'deleted') return null;
  const { type, name, isMuted } = getConversationRow(context, row.conversationId);
  const summary = toMessageSummary(context, row);
  return {
    ...summary,
    conversationType: type,
    conversationTitle: type === 'group' ? name : summary.senderName,
    isMuted,
    isDisappearing: row.disappearSeconds !== null,
  };
}
