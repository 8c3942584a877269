import { nodeCrypto as crypto } from '../../../../../dev/node/crypto';
import { deriveGroupId } from '../../crypto/conversationIds';
import { deriveAccountKeyPair, generateIdentitySeed, hashAccountKey } from '../../crypto/identity';
import { ProtocolError } from '../../crypto/primitives';
import { applyRosterEntry, signRosterChange, type Roster, type RosterChange } from './roster';

function createUser(index: number) {
  const account = deriveAccountKeyPair(crypto, generateIdentitySeed(crypto));
  const key = {
    userId: `00000000-0000-4000-8000-00000000000${index}`,
    keyHash: hashAccountKey(crypto, account.publicKey),
  };
  return { ...key, key, account };
}

const [creator, earlyMember, lateMember, outsider] = [
  createUser(1),
  createUser(2),
  createUser(3),
  createUser(4),
];
const nonce = crypto.createUuid();
const emptyRoster: Roster = {
  conversationId: deriveGroupId(crypto, creator.keyHash, nonce),
  hash: '',
  name: '',
  members: [],
};
const creation: RosterChange = {
  action: 'create',
  name: 'Pumps',
  nonce,
  members: [lateMember.key, earlyMember.key],
};
const addition: RosterChange = { action: 'add', members: [outsider.key] };

function applyChange(
  roster: Roster,
  signer: typeof creator,
  change: RosterChange,
  signedRoster = roster,
) {
  const entry = {
    signerId: signer.userId,
    sequence: 1,
    bytes: signRosterChange(crypto, signedRoster, signer, change),
  };
  return applyRosterEntry(crypto, roster, entry, () => true).roster;
}

const roster = applyChange(emptyRoster, creator, creation);

it('makes the creator the only administrator', () => {
  expect(roster.members).toMatchObject([
    { ...creator.key, isAdministrator: true },
    { ...earlyMember.key, isAdministrator: false },
    { ...lateMember.key, isAdministrator: false },
  ]);
});

it('refuses a first entry by a key to which the group id does not commit', () => {
  expect(() => applyChange(emptyRoster, { ...outsider, userId: creator.userId }, creation)).toThrow(
    ProtocolError,
  );
});

it('refuses a second first entry', () => {
  expect(() => applyChange(roster, creator, creation)).toThrow(ProtocolError);
});

it.each([
  ['a member', earlyMember],
  ['an outsider', outsider],
  ['another key in the administrator’s name', { ...outsider, userId: creator.userId }],
])('refuses an addition signed by %s', (_name, signer) => {
  expect(() => applyChange(roster, signer, addition)).toThrow(ProtocolError);
});

it('refuses a replayed addition after a removal', () => {
  const afterRemoval = applyChange(applyChange(roster, creator, addition), creator, {
    action: 'remove',
    userId: outsider.userId,
  });

  expect(() => applyChange(afterRemoval, creator, addition, roster)).toThrow(ProtocolError);
});

it('refuses succession while an administrator remains', () => {
  expect(() => applyChange(roster, earlyMember, { action: 'succeed' })).toThrow(ProtocolError);
});

it('lets only the earliest member succeed the last administrator', () => {
  const afterLeaving = applyChange(roster, creator, { action: 'leave' });

  expect(() => applyChange(afterLeaving, lateMember, { action: 'succeed' })).toThrow(ProtocolError);
  expect(applyChange(afterLeaving, earlyMember, { action: 'succeed' }).members[0]).toMatchObject({
    ...earlyMember.key,
    isAdministrator: true,
  });
});
