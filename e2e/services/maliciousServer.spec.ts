/** The tests act as a hostile operator of the test stack, through its database and responses. */

import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/shared/services/api';
import { encodeBase64 } from '@/shared/services/crypto/encoding';
import { deriveAccountKeyPair, generateIdentitySeed } from '@/shared/services/crypto/identity';
import { conversations, sessions } from '@/shared/services/database/schema';
import { signRosterChange } from '@/shared/services/messaging/groups/roster';

import { flipLastBit, rewriteResponses, SocketProxy } from '../support/faults';
import {
  addDevice,
  createGroup,
  createPair,
  expect,
  expectConversation,
  expectMessage,
  expectTexts,
  getConversation,
  listTexts,
  queueText,
  reinstall,
  sendText,
  test,
  type NodeClient,
  type Clients,
} from '../support/messaging';
import { queryServerDatabase } from '../support/stack';

const UNTRUSTED = { state: 'failed', failureCode: 'untrusted_keys' };

function listSessionUserIds({ services }: NodeClient) {
  return services.database
    .select()
    .from(sessions)
    .all()
    .map(({ userId }) => userId);
}

async function receiveFirstMessage(clients: Clients) {
  const proxy = new SocketProxy();
  const pair = await createPair(clients, { recipient: proxy });
  await sendText(pair.sender, pair.conversationId, 'Approve it');
  await expectTexts(pair.recipient, pair.conversationId, ['Approve it']);
  const message = proxy.receivedFrames.find((frame) => frame.type === 'message.new')!.data;
  return { ...pair, proxy, message };
}

test('a device that the server adds to a signed list is refused', async ({ clients }) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  const extraDevice = {
    id: randomUUID(),
    identity_key: encodeBase64(new Uint8Array(64).fill(9)),
    is_retired: false,
  };
  await queryServerDatabase(
    'UPDATE devices_identity SET devices = devices || $2::jsonb WHERE user_id = $1',
    [recipient.profile.id, extraDevice],
  );

  const messageId = await queueText(sender, conversationId, 'secret');

  await expectMessage(sender, messageId, UNTRUSTED);
  expect(listSessionUserIds(sender)).toEqual([]);
});

test('a swapped prekey is refused, and the message can be retried afterwards', async ({
  clients,
}) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  const removeFault = rewriteResponses<Schemas['PrekeyBundle'][]>(
    sender,
    '/prekeys/claim',
    (bundles) =>
      bundles.map((bundle) => ({
        ...bundle,
        one_time_prekey: {
          ...bundle.one_time_prekey!,
          kem_public_key: bundle.signed_prekey.kem_public_key,
        },
      })),
  );

  const messageId = await queueText(sender, conversationId, 'secret');

  await expectMessage(sender, messageId, UNTRUSTED);
  removeFault();
  await sender.messaging.messages.retryMessage(messageId);
  await expectTexts(recipient, conversationId, ['secret']);
});

test('a rolled-back device list is refused', async ({ clients }) => {
  const { sender, recipient } = await createPair(clients);
  const userIds = [recipient.profile.id];
  const [oldIdentity] = await sender.services.api.keys.lookUpIdentities(userIds);
  await addDevice(clients, recipient);
  expect((await sender.messaging.secrets.fetchKeyHashes(userIds)).size).toBe(1);

  rewriteResponses(sender, '/identities/lookup', () => [{ ...oldIdentity!, revision: 99 }]);

  expect((await sender.messaging.secrets.fetchKeyHashes(userIds)).size).toBe(0);
});

test('a replaced account key cannot be brought back', async ({ clients }) => {
  const { sender, recipient } = await createPair(clients);
  const userIds = [recipient.profile.id];
  const [oldIdentity] = await sender.services.api.keys.lookUpIdentities(userIds);
  await sender.messaging.secrets.fetchKeyHashes(userIds);
  await reinstall(clients, recipient);
  expect((await sender.messaging.secrets.fetchKeyHashes(userIds)).size).toBe(1);

  rewriteResponses(sender, '/identities/lookup', () => [{ ...oldIdentity!, revision: 99 }]);

  expect((await sender.messaging.secrets.fetchKeyHashes(userIds)).size).toBe(0);
});

test('a member that the server adds to a group gets no keys', async ({ clients }) => {
  const [{ administrator, member, groupId }, intruder] = await Promise.all([
    createGroup(clients),
    clients.create('Eve Mallory'),
  ]);
  const userId = intruder.profile.id;
  const { crypto } = intruder.services.platform;
  const keyHash = (await intruder.messaging.secrets.fetchKeyHashes([userId])).get(userId)!;
  const roster = {
    conversationId: groupId,
    hash: member.services.database.select().from(conversations).get()!.rosterHash,
  };
  const forgedSigner = {
    userId: administrator.profile.id,
    account: deriveAccountKeyPair(crypto, generateIdentitySeed(crypto)),
  };
  const entry = signRosterChange(crypto, roster, forgedSigner, {
    action: 'add',
    members: [{ userId, keyHash }],
  });

  // The server can issue the administrator's token, but does not have their account key.
  await administrator.services.api.messaging.appendRosterEntry(groupId, {
    previous_sequence: 1,
    action: 'add',
    user_ids: [userId],
    entry: encodeBase64(entry),
  });
  await sendText(member, groupId, 'secret');

  await expectTexts(administrator, groupId, ['secret']);
  expect(getConversation(member, groupId)!.memberCount).toBe(3);
  expect(listSessionUserIds(member)).not.toContain(userId);
});

test('a replayed message is not shown twice', async ({ clients }) => {
  const { recipient, conversationId, proxy, message } = await receiveFirstMessage(clients);

  proxy.inject({ type: 'message.new', data: { ...message, sequence: 2 } });
  proxy.inject({ type: 'message.new', data: { ...message, sequence: 3, id: randomUUID() } });

  await expectTexts(recipient, conversationId, ['Approve it', '[undecryptable]']);
});

test('plaintext from the server is not shown', async ({ clients }) => {
  const { recipient, conversationId, proxy, message } = await receiveFirstMessage(clients);
  const plaintext = {
    payload: { type: 'content', content: { kind: 'text', text: 'forged' } },
    sentAt: Date.now(),
  };

  proxy.inject({
    type: 'message.new',
    data: {
      ...message,
      sequence: 2,
      id: randomUUID(),
      ciphertext: btoa(JSON.stringify(plaintext)),
    },
  });

  await expectTexts(recipient, conversationId, ['Approve it', '[undecryptable]']);
});

test('a message moved to another conversation is refused there, even when resent', async ({
  clients,
}) => {
  const { sender, recipient, conversationId, proxy } = await receiveFirstMessage(clients);
  const groupId = await sender.messaging.groups.createGroup('Budget', [recipient.profile.id]);
  await expectConversation(recipient, groupId, { memberCount: 2 });
  proxy.transform = (frame) => {
    if (frame.type !== 'message.new') return [frame];
    // The second message is damaged in place. Its repair shows that the resends have arrived.
    const change =
      frame.data.sequence === 2
        ? { conversation_id: groupId }
        : { ciphertext: flipLastBit(frame.data.ciphertext) };
    return [{ ...frame, data: { ...frame.data, ...change } }];
  };
  rewriteResponses<Schemas['ConversationChanges']>(recipient, conversationId, (changes) => ({
    ...changes,
    conversation: { ...changes.conversation, last_sequence: 2 },
    messages: [],
    cursor: 2,
  }));

  await sendText(sender, conversationId, 'moved');
  await sendText(sender, conversationId, 'damaged');

  await expectTexts(recipient, conversationId, ['Approve it', 'damaged']);
  expect(listTexts(recipient, groupId)).toEqual(['[undecryptable]']);
});

test('a message whose timer the server removed is refused', async ({ clients }) => {
  const { sender, recipient, conversationId, proxy } = await receiveFirstMessage(clients);
  proxy.transform = (frame) => [
    frame.type === 'message.new'
      ? { ...frame, data: { ...frame.data, disappear_seconds: null } }
      : frame,
  ];

  await sender.messaging.conversations.setTimer(conversationId, 3600);
  await sendText(sender, conversationId, 'short-lived');

  await expectTexts(recipient, conversationId, ['Approve it', '[undecryptable]']);
});
