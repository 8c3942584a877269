import { createTestContext } from '../../../../../testing/messagingContext';
import { deriveGroupId } from '../../crypto/conversationIds';
import { encodeBase64 } from '../../crypto/encoding';
import { signRosterChange, type RosterChange } from '../groups/roster';
import { findConversation, getConversationRow } from '../store/conversations';
import { findMember } from '../store/members';
import { Inbox } from './Inbox';

type Signer = Awaited<ReturnType<typeof createSigner>>;

beforeEach(() => jest.useFakeTimers());

async function createSigner() {
  const { account, localDevice } = (await createTestContext()).keyStore.getOwnKeys();
  return { account, userId: localDevice.userId, keyHash: localDevice.keyHash };
}

function createMember({ userId, keyHash }: Signer) {
  const user = {
    id: userId,
    display_name: '',
    email: '',
    is_email_confirmed: true,
    is_deleted: false,
  };
  return { user, identity_revision: 1, identity_key_hash: keyHash };
}

/** Creates a group. The server reports the current `keyHash` of the returned `administrator`. */
async function createGroup() {
  const context = await createTestContext();
  const { crypto } = context;
  const [administrator, successor] = [await createSigner(), await createSigner()];
  const nonce = crypto.createUuid();
  const conversationId = deriveGroupId(crypto, administrator.keyHash, nonce);

  function createEntry(sequence: number, signer: Signer, change: RosterChange) {
    const hash = findConversation(context, conversationId)?.rosterHash ?? '';
    return {
      id: crypto.createUuid(),
      conversation_id: conversationId,
      sender_id: signer.userId,
      kind: 'roster',
      sequence,
      sent_at: new Date().toISOString(),
      ciphertext: encodeBase64(signRosterChange(crypto, { conversationId, hash }, signer, change)),
    };
  }

  const members = [{ userId: successor.userId, keyHash: successor.keyHash }];
  const creation = createEntry(1, administrator, {
    action: 'create',
    name: 'Gates',
    nonce,
    members,
  });
  const getChanges = async () => ({
    conversation: {
      id: conversationId,
      type: 'group',
      disappear_seconds: null,
      recipient_version: 1,
      last_sequence: 1,
      read_sequence: 0,
    },
    members: [administrator, successor].map(createMember),
    messages: [creation],
    cursor: 1,
  });
  context.api.messaging = { getChanges } as never;
  context.realtime.getStatus = () => 'connected';
  const inbox = new Inbox(context, jest.fn());
  await inbox.catchUp(conversationId);

  async function receiveSuccession() {
    inbox.handleMessage(createEntry(2, successor, { action: 'succeed' }) as never);
    await jest.runAllTimersAsync();
    const { isAdministrator } = findMember(context, conversationId, successor.userId)!;
    return { isAdministrator, cursor: getConversationRow(context, conversationId).cursor };
  }
  return { administrator, receiveSuccession };
}

it('accepts a succession after missing the key change of the administrator', async () => {
  const { administrator, receiveSuccession } = await createGroup();
  administrator.keyHash = 'replaced';

  expect(await receiveSuccession()).toEqual({ isAdministrator: true, cursor: 2 });
});

it('skips a succession while the administrator has a valid key', async () => {
  const { receiveSuccession } = await createGroup();

  expect(await receiveSuccession()).toEqual({ isAdministrator: false, cursor: 2 });
});
