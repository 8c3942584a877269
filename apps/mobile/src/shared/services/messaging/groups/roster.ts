/** A group's membership, as a hash chain of entries signed with account keys. */

import { z } from 'zod';

import type { CryptoProvider } from '@/platform/crypto';
import { MAX_GROUP_MEMBER_COUNT, MAX_GROUP_NAME_LENGTH } from '@/shared/utils/messageLimits';

import { deriveGroupId } from '../../crypto/conversationIds';
import { encodeBase64 } from '../../crypto/encoding';
import {
  hashAccountKey,
  signWithAccountKey,
  verifyAccountSignature,
  type AccountKeyPair,
} from '../../crypto/identity';
import {
  encodeVersioned,
  hashTuple,
  processUntrustedInput,
  ProtocolError,
  readVersioned,
} from '../../crypto/primitives';
import { decodeJson, encodeJson } from '../payloads';

const SIGNATURE_LABEL = 'v1/roster';

// In UTF-16 units, so that phones with different Unicode versions accept the same entries.
export const MAX_GROUP_NAME_UNIT_COUNT = 16 * MAX_GROUP_NAME_LENGTH;
export const groupNameSchema = z.string().min(1).max(MAX_GROUP_NAME_UNIT_COUNT);
const memberKeySchema = z.object({ userId: z.uuid(), keyHash: z.base64().length(64) });
const memberKeysSchema = z.array(memberKeySchema).max(MAX_GROUP_MEMBER_COUNT);

const changeSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('create'),
    name: groupNameSchema,
    nonce: z.uuid(),
    members: memberKeysSchema,
  }),
  z.object({ action: z.literal('rename'), name: groupNameSchema }),
  z.object({ action: z.literal('add'), members: memberKeysSchema }),
  z.object({ action: z.enum(['remove', 'promote', 'demote']), userId: z.uuid() }),
  memberKeySchema.extend({ action: z.literal('approve') }),
  z.object({ action: z.enum(['leave', 'succeed']) }),
]);

export type MemberKey = z.infer<typeof memberKeySchema>;
export type RosterChange = z.infer<typeof changeSchema>;

export interface RosterMember extends MemberKey {
  isAdministrator: boolean;
  joinIndex: number;
  keySequence: number;
}

export interface Roster {
  conversationId: string;
  /** The hash of the last valid entry. Empty before the first. */
  hash: string;
  name: string;
  /** In the order in which they joined. */
  members: RosterMember[];
}

export interface RosterEntry {
  signerId: string;
  sequence: number;
  bytes: Uint8Array;
}

/** Whether the member's account exists and still has the key that the roster binds. */
type KeyCheck = (member: RosterMember) => boolean;

function getSignedFields(
  roster: Pick<Roster, 'conversationId' | 'hash'>,
  signerId: string,
  body: Uint8Array,
): (string | Uint8Array)[] {
  return [SIGNATURE_LABEL, roster.conversationId, roster.hash, signerId, body];
}

export function signRosterChange(
  crypto: CryptoProvider,
  roster: Pick<Roster, 'conversationId' | 'hash'>,
  signer: { userId: string; account: AccountKeyPair },
  change: RosterChange,
): Uint8Array {
  const body = encodeJson(change);
  const signature = signWithAccountKey(
    crypto,
    signer.account,
    getSignedFields(roster, signer.userId, body),
  );
  // The key is included because its owner may have replaced it by the time a newcomer verifies.
  return encodeVersioned([body, signer.account.publicKey, signature]);
}

/** The member who may claim the administrator role, when no administrator has a valid key. */
export function findSuccessor<Member extends RosterMember>(
  members: Member[],
  hasValidKey: (member: Member) => boolean,
): Member | undefined {
  const validMembers = members.filter(hasValidKey);
  return validMembers.some((member) => member.isAdministrator) ? undefined : validMembers[0];
}

function isAuthorised(
  crypto: CryptoProvider,
  roster: Roster,
  signer: MemberKey,
  change: RosterChange,
  hasValidKey: KeyCheck,
): boolean {
  if (change.action === 'create') {
    return (
      roster.hash === '' &&
      roster.conversationId === deriveGroupId(crypto, signer.keyHash, change.nonce)
    );
  }
  const member = roster.members.find(({ userId }) => userId === signer.userId);
  // A member whose key has changed can still leave. A forged departure only removes a recipient.
  if (change.action === 'leave') return member !== undefined;
  if (member?.keyHash !== signer.keyHash) return false;
  return change.action === 'succeed'
    ? findSuccessor(roster.members, (other) => other === member || hasValidKey(other)) === member
    : member.isAdministrator;
}

function addMembers(
  members: RosterMember[],
  keys: MemberKey[],
  keySequence: number,
): RosterMember[] {
  const keyHashes = new Map(keys.map(({ userId, keyHash }) => [userId, keyHash]));
  for (const { userId } of members) keyHashes.delete(userId);
  const firstIndex = (members.at(-1)?.joinIndex ?? -1) + 1;
  // Members who join together are ordered by id, as on the server.
  const newMembers = [...keyHashes]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([userId, keyHash], offset) => ({
      userId,
      keyHash,
      isAdministrator: false,
      joinIndex: firstIndex + offset,
      keySequence,
    }));
  return [...members, ...newMembers];
}

function updateMember(
  members: RosterMember[],
  userId: string,
  changes: Partial<RosterMember>,
): RosterMember[] {
  return members.map((member) => (member.userId === userId ? { ...member, ...changes } : member));
}

function changeMembers(
  members: RosterMember[],
  signer: MemberKey,
  change: RosterChange,
  sequence: number,
): RosterMember[] {
  switch (change.action) {
    case 'create':
      return updateMember(addMembers([], [...change.members, signer], sequence), signer.userId, {
        isAdministrator: true,
      });
    case 'add':
      return addMembers(members, change.members, sequence);
    case 'remove':
      return members.filter(({ userId }) => userId !== change.userId);
    case 'leave':
      return members.filter(({ userId }) => userId !== signer.userId);
    case 'promote':
    case 'demote':
      return updateMember(members, change.userId, { isAdministrator: change.action === 'promote' });
    case 'succeed':
      return updateMember(members, signer.userId, { isAdministrator: true });
    case 'approve':
      return updateMember(members, change.userId, {
        keyHash: change.keyHash,
        keySequence: sequence,
      });
    case 'rename':
      return members;
  }
}

/** Throws `ProtocolError` unless `entry` is an authorised continuation of `roster`. */
export function applyRosterEntry(
  crypto: CryptoProvider,
  roster: Roster,
  entry: RosterEntry,
  hasValidKey: KeyCheck,
): { roster: Roster; change: RosterChange } {
  const { body, accountKey, signature } = processUntrustedInput('roster entry', () => {
    const reader = readVersioned(entry.bytes);
    return {
      body: reader.readBytes(),
      accountKey: reader.readBytes(),
      signature: reader.readBytes(),
    };
  });
  const fields = getSignedFields(roster, entry.signerId, body);
  if (!verifyAccountSignature(crypto, accountKey, fields, signature)) {
    throw new ProtocolError(`The signature of roster entry ${entry.sequence} does not verify`);
  }
  const change = decodeJson(changeSchema, body);
  const signer = { userId: entry.signerId, keyHash: hashAccountKey(crypto, accountKey) };
  if (!isAuthorised(crypto, roster, signer, change, hasValidKey)) {
    throw new ProtocolError(`User ${signer.userId} may not sign the action ${change.action}`);
  }
  const nextRoster = {
    conversationId: roster.conversationId,
    hash: encodeBase64(hashTuple(crypto, fields)),
    name: 'name' in change ? change.name : roster.name,
    members: changeMembers(roster.members, signer, change, entry.sequence),
  };
  return { roster: nextRoster, change };
}
