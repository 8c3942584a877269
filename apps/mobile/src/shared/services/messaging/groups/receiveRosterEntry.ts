import { and, eq, getTableColumns } from 'drizzle-orm';

import { catchProtocolError } from '../../crypto/primitives';
import { contacts, members, ownSenderKeys } from '../../database/schema';
import type { MessagingContext } from '../context';
import type { Prerequisite, ReceivedMessage } from '../delivery/receiveMessage';
import type { SystemNotice } from '../models';
import {
  getConversationRow,
  invalidateRecipients,
  updateConversation,
} from '../store/conversations';
import { insertMember } from '../store/members';
import { insertNotice } from '../store/messages';
import { applyRosterEntry, type Roster, type RosterChange } from './roster';

function describeChange(change: RosterChange, signerId: string): SystemNotice {
  switch (change.action) {
    case 'create':
      return { type: 'groupCreated', name: change.name };
    case 'rename':
      return { type: 'groupRenamed', name: change.name };
    case 'add':
      return { type: 'membersAdded', userIds: change.members.map(({ userId }) => userId) };
    case 'remove':
      return { type: 'membersRemoved', userIds: [change.userId] };
    case 'leave':
      return { type: 'memberLeft' };
    case 'promote':
    case 'demote':
      return {
        type: 'administratorChanged',
        userId: change.userId,
        isAdministrator: change.action === 'promote',
      };
    case 'succeed':
      return { type: 'administratorChanged', userId: signerId, isAdministrator: true };
    case 'approve':
      return { type: 'memberKeyApproved', userId: change.userId };
  }
}

/** `applyRosterEntry` keeps the identity of unchanged members, so only the others are written. */
function saveMembers(context: MessagingContext, previous: Roster, next: Roster): void {
  const { conversationId } = next;
  const [previousMembers, nextMembers] = [new Set(previous.members), new Set(next.members)];
  for (const { userId } of previous.members.filter((member) => !nextMembers.has(member))) {
    context.sql
      .delete(members)
      .where(and(eq(members.conversationId, conversationId), eq(members.userId, userId)))
      .run();
  }
  for (const member of next.members) {
    if (!previousMembers.has(member)) insertMember(context, { ...member, conversationId });
  }
}

/** Every member skips an invalid entry in the same way, so it cannot break the chain. */
export function receiveRosterEntry(
  context: MessagingContext,
  message: ReceivedMessage,
  fetched: ReadonlySet<Prerequisite>,
): Prerequisite | null {
  const { sql, crypto, transactions } = context;
  const { id, conversationId, senderId, sequence, storedAt } = message;
  const { rosterHash, name, type } = getConversationRow(context, conversationId);
  if (type !== 'group') return null;
  const rows = sql
    .select({
      ...getTableColumns(members),
      announcedKeyHash: contacts.announcedKeyHash,
      isDeleted: contacts.isDeleted,
    })
    .from(members)
    .leftJoin(contacts, eq(contacts.id, members.userId))
    .where(eq(members.conversationId, conversationId))
    .orderBy(members.joinIndex)
    .all();
  const validIds = new Set(
    rows
      .filter((row) => !row.isDeleted && row.keyHash === row.announcedKeyHash)
      .map((row) => row.userId),
  );
  const previous = { conversationId, hash: rosterHash, name, members: rows };
  const entry = { signerId: senderId, sequence, bytes: message.ciphertext };
  const result = catchProtocolError(() =>
    applyRosterEntry(crypto, previous, entry, ({ userId }) => validIds.has(userId)),
  );
  // A succession is valid only after a key change or deletion, whose event may have been missed.
  if (!result && !fetched.has('members')) return 'members';
  updateConversation(context, conversationId, {
    rosterSequence: sequence,
    rosterHash: result?.roster.hash,
    name: result?.roster.name,
  });
  if (!result) return null;

  saveMembers(context, previous, result.roster);
  invalidateRecipients(context, [conversationId]);
  transactions.notify(`members:${conversationId}`);
  const [wasMember, isMember] = [previous, result.roster].map((roster) =>
    roster.members.some(({ userId }) => userId === context.userId),
  );
  if (!isMember)
    sql.delete(ownSenderKeys).where(eq(ownSenderKeys.conversationId, conversationId)).run();
  if (wasMember || isMember) {
    const notice = describeChange(result.change, senderId);
    insertNotice(
      context,
      { id, conversationId, senderId, position: sequence, sentAt: storedAt },
      notice,
    );
  }
  return null;
}
