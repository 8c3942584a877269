import { z } from 'zod';

import {
  createPair,
  expect,
  expectConversation,
  expectMessage,
  expectTexts,
  getConversation,
  getMessage,
  listNoticeTypes,
  queueText,
  reinstall,
  sendText,
  test,
} from '../support/messaging';
import { queryServerDatabase } from '../support/stack';

const ROOM_KEY = { name: 'roomKey', schema: z.object({ epoch: z.int() }) };

test('a verified contact’s new key shows a notice and holds messages until accepted', async ({
  clients,
}) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  const recipientId = recipient.profile.id;
  await sendText(sender, conversationId, 'old phone');
  const { qrPayload } = await recipient.messaging.contacts.getSafetyNumber(sender.profile.id);
  expect(await sender.messaging.contacts.verifyContact(recipientId, qrPayload)).toBe('match');
  sender.setOnline(false);
  const reinstalled = await reinstall(clients, recipient);

  const messageId = await queueText(sender, conversationId, 'new phone');
  sender.setOnline(true);

  await expectConversation(sender, conversationId, { peer: { verification: 'changed' } });
  await sender.messaging.synchronise();
  expect(listNoticeTypes(sender, conversationId)).toEqual(['keyChanged']);
  expect(getMessage(sender, messageId)!.state).toBe('queued');
  sender.messaging.contacts.acceptKeyChange(recipientId);
  await expectTexts(reinstalled, conversationId, ['new phone']);
});

test('a blocked sender’s message never arrives and stays sent, even after unblocking', async ({
  clients,
}) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  await recipient.messaging.contacts.setBlocked(sender.profile.id, true);

  const blockedId = await sendText(sender, conversationId, 'blocked');
  await recipient.messaging.contacts.setBlocked(sender.profile.id, false);
  const laterId = await sendText(sender, conversationId, 'later');

  await expectTexts(recipient, conversationId, ['later']);
  recipient.messaging.conversations.markRead(conversationId);
  await expectMessage(sender, laterId, { state: 'read' });
  expect(getMessage(sender, blockedId)!.state).toBe('sent');
});

test('a blocked user who adds the blocker to a group causes no group and no notification', async ({
  clients,
}) => {
  const { sender, recipient: blocker } = await createPair(clients);
  const notifications: unknown[] = [];
  blocker.messaging.onIncomingMessage((message) => notifications.push(message));
  await blocker.messaging.contacts.setBlocked(sender.profile.id, true);

  const groupId = await sender.messaging.groups.createGroup('Unwanted', [blocker.profile.id]);
  await sendText(sender, groupId, 'Hello');
  await blocker.messaging.synchronise();

  expect(getConversation(blocker, groupId)).toBeNull();
  expect(notifications).toEqual([]);
  expect(getConversation(sender, groupId)!.memberCount).toBe(2);
});

test('a report holds the last ten messages only with consent', async ({ clients }) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  const texts = Array.from({ length: 12 }, (_, index) => `message ${index}`);
  for (const text of texts) await queueText(sender, conversationId, `${text}\0`);
  await expectConversation(recipient, conversationId, { unreadCount: 12 });
  const report = { userId: sender.profile.id, reason: 'spam', note: '' } as const;

  await recipient.messaging.contacts.reportUser(report);
  await recipient.messaging.contacts.reportUser({
    ...report,
    attachedConversationId: conversationId,
  });

  const rows = await queryServerDatabase(
    'SELECT reporter_supplied_messages AS messages FROM contacts_report WHERE target_user_id = $1 ORDER BY created_at',
    [report.userId],
  );
  expect(rows).toMatchObject([
    { messages: [] },
    { messages: texts.slice(2).map((text) => ({ text })) },
  ]);
});

test('a deleted account’s messages stay, and its conversation closes', async ({ clients }) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  await sendText(sender, conversationId, 'Goodbye');

  await sender.app.session.deleteAccount();

  await expectConversation(recipient, conversationId, {
    sendRestriction: 'peerDeleted',
    peer: { email: '' },
  });
  await expectTexts(recipient, conversationId, ['Goodbye']);
});

test('a secret reaches only the expected account key, with its authenticated sender', async ({
  clients,
}) => {
  const { sender, recipient } = await createPair(clients);
  const [senderId, userId] = [sender.profile.id, recipient.profile.id];
  const keyHashes = await sender.messaging.secrets.fetchKeyHashes([senderId, userId]);

  await sender.messaging.secrets.sendSecret(
    ROOM_KEY,
    [{ userId, keyHash: keyHashes.get(senderId) }],
    { epoch: 1 },
  );
  await sender.messaging.secrets.sendSecret(
    ROOM_KEY,
    [{ userId, keyHash: keyHashes.get(userId) }],
    { epoch: 2 },
  );
  await recipient.messaging.synchronise();

  const received: unknown[] = [];
  recipient.messaging.secrets.onSecret(ROOM_KEY, (secret) => received.push(secret));
  expect(received).toEqual([
    {
      value: { epoch: 2 },
      senderId,
      senderDeviceId: sender.services.deviceId,
      senderKeyHash: keyHashes.get(senderId),
      isSenderBlocked: false,
    },
  ]);
});

test('a signed statement verifies only with its signer, label and fields', async ({ clients }) => {
  const { sender, recipient } = await createPair(clients);
  const { verifyStatement } = recipient.messaging.secrets;

  const signature = sender.messaging.secrets.signStatement('v1/meeting', ['a', 'b']);

  expect(await verifyStatement(sender.profile.id, 'v1/meeting', ['a', 'b'], signature)).toBe(true);
  expect(await verifyStatement(sender.profile.id, 'v1/meeting', ['ab'], signature)).toBe(false);
  expect(await verifyStatement(sender.profile.id, 'v1/call', ['a', 'b'], signature)).toBe(false);
  expect(await verifyStatement(recipient.profile.id, 'v1/meeting', ['a', 'b'], signature)).toBe(
    false,
  );
});
