import { MAX_GROUP_MEMBER_COUNT } from '@/shared/utils/messageLimits';

import { hasErrorCode } from '../../api/ApiError';
import { deriveGroupId } from '../../crypto/conversationIds';
import { encodeBase64 } from '../../crypto/encoding';
import type { MessagingContext } from '../context';
import type { Inbox } from '../delivery/Inbox';
import { MessagingError } from '../errors';
import { ensureIdentities, fetchIdentities, requireIdentity } from '../keys/identities';
import { assertKeyAccepted } from '../store/contacts';
import { getConversationRow, type ConversationRow } from '../store/conversations';
import { assertCanSend, findMember, hasUnchangedKey, listActiveMembers } from '../store/members';
import type { GroupCommands } from '../types';
import {
  findSuccessor,
  groupNameSchema,
  MAX_GROUP_NAME_UNIT_COUNT,
  signRosterChange,
  type MemberKey,
  type RosterChange,
} from './roster';

const MAX_APPEND_ATTEMPT_COUNT = 5;

function parseGroupName(input: string): string {
  const name = input.trim().replace(/\s+/g, ' ');
  if (groupNameSchema.safeParse(name).success) return name;
  throw new MessagingError(
    'invalid_group_name',
    `name must have 1..${MAX_GROUP_NAME_UNIT_COUNT} UTF-16 units, got ${name.length}`,
  );
}

function assertMemberCount(memberCount: number): void {
  if (memberCount <= MAX_GROUP_MEMBER_COUNT) return;
  throw new MessagingError(
    'group_too_large',
    `A group may have ${MAX_GROUP_MEMBER_COUNT} members, got ${memberCount}`,
  );
}

async function fetchMemberKeys(context: MessagingContext, userIds: string[]): Promise<MemberKey[]> {
  const identities = await fetchIdentities(context, userIds);
  // After the fetch, which can itself replace the pinned key of a verified contact.
  for (const userId of userIds) assertKeyAccepted(context, userId);
  return userIds.map((userId) => ({
    userId,
    keyHash: requireIdentity(context, identities, userId).keyHash,
  }));
}

function getAffectedUserIds(change: RosterChange): string[] {
  if ('members' in change) return change.members.map(({ userId }) => userId);
  return 'userId' in change ? [change.userId] : [];
}

function appendEntry(
  { api, crypto, keyStore, userId }: MessagingContext,
  group: Pick<ConversationRow, 'id' | 'rosterHash' | 'rosterSequence'>,
  change: RosterChange,
): Promise<void> {
  const roster = { conversationId: group.id, hash: group.rosterHash };
  const signer = { userId, account: keyStore.getOwnKeys().account };
  return api.messaging.appendRosterEntry(group.id, {
    previous_sequence: group.rosterSequence,
    entry: encodeBase64(signRosterChange(crypto, roster, signer, change)),
    action: change.action,
    name: 'name' in change ? change.name : '',
    user_ids: getAffectedUserIds(change),
  });
}

/** Signs `change` onto the newest roster, and again if another member appends first. */
async function changeRoster(
  context: MessagingContext,
  inbox: Inbox,
  conversationId: string,
  change: RosterChange,
): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    await inbox.catchUp(conversationId);
    const group = getConversationRow(context, conversationId);
    if (change.action !== 'leave' && change.action !== 'succeed') {
      assertCanSend(context, group);
      if (!findMember(context, conversationId, context.userId)?.isAdministrator) {
        throw new MessagingError(
          'not_administrator',
          `Action ${change.action} needs an administrator`,
        );
      }
    }
    try {
      await appendEntry(context, group, change);
      return await inbox.catchUp(conversationId);
    } catch (error) {
      if (!hasErrorCode(error, 'stale_roster') || attemptCount === MAX_APPEND_ATTEMPT_COUNT)
        throw error;
    }
  }
}

export function claimSuccessionIfDue(
  context: MessagingContext,
  inbox: Inbox,
  conversationId: string,
): void {
  const isDue = (): boolean =>
    findSuccessor(listActiveMembers(context, conversationId), hasUnchangedKey)?.userId ===
    context.userId;
  context.jobs.schedule(`succession:${conversationId}`, async () => {
    if (isDue()) await changeRoster(context, inbox, conversationId, { action: 'succeed' });
  });
}

export function createGroupCommands(context: MessagingContext, inbox: Inbox): GroupCommands {
  const applyChange = (conversationId: string, change: RosterChange): Promise<void> =>
    changeRoster(context, inbox, conversationId, change);

  return {
    async createGroup(input, memberIds) {
      const name = parseGroupName(input);
      const otherIds = [...new Set(memberIds)].filter((id) => id !== context.userId);
      assertMemberCount(otherIds.length + 1);
      const members = await fetchMemberKeys(context, otherIds);
      const nonce = context.crypto.createUuid();
      const id = deriveGroupId(
        context.crypto,
        context.keyStore.getOwnKeys().localDevice.keyHash,
        nonce,
      );
      await appendEntry(
        context,
        { id, rosterHash: '', rosterSequence: 0 },
        { action: 'create', name, nonce, members },
      );
      await inbox.catchUp(id);
      return id;
    },
    renameGroup: async (conversationId, name) =>
      applyChange(conversationId, { action: 'rename', name: parseGroupName(name) }),
    async addMembers(conversationId, userIds) {
      const memberIds = new Set(
        listActiveMembers(context, conversationId).map(({ userId }) => userId),
      );
      const newIds = [...new Set(userIds)].filter((id) => !memberIds.has(id));
      if (newIds.length === 0) return;
      assertMemberCount(memberIds.size + newIds.length);
      await applyChange(conversationId, {
        action: 'add',
        members: await fetchMemberKeys(context, newIds),
      });
    },
    removeMember: (conversationId, userId) =>
      applyChange(conversationId, { action: 'remove', userId }),
    setAdministrator: (conversationId, userId, isAdministrator) =>
      applyChange(conversationId, { action: isAdministrator ? 'promote' : 'demote', userId }),
    async approveMemberKey(conversationId, userId) {
      // The pinned key is the one whose safety number the administrator could have compared.
      const { keyHash } = requireIdentity(
        context,
        await ensureIdentities(context, [userId]),
        userId,
      );
      await applyChange(conversationId, { action: 'approve', userId, keyHash });
    },
    leaveGroup: (conversationId) => applyChange(conversationId, { action: 'leave' }),
  };
}
