import { randomBytes } from 'node:crypto';

import type { Schemas } from '@/shared/services/api';
import { senderKeys, sessions } from '@/shared/services/database/schema';

import { PASSWORD } from '../support/accounts';
import { flipLastBit, rewriteResponses } from '../support/faults';
import {
  addDevice,
  createGroup,
  createPair,
  downloadAttachment,
  expect,
  expectConversation,
  expectMessage,
  expectSoon,
  expectTexts,
  getConversation,
  getMessage,
  listNoticeTypes,
  listTexts,
  openConversation,
  PASSPHRASE,
  queueFile,
  queueText,
  reinstall,
  restoreNewestBackup,
  restoreOnNewDevice,
  sendText,
  test,
  type NodeClient,
} from '../support/messaging';

async function getDigits(client: NodeClient, peer: NodeClient) {
  return (await client.messaging.contacts.getSafetyNumber(peer.profile.id)).digits;
}

test('a restored second phone has the history and chats on while the first is off', async ({
  clients,
}) => {
  const { administrator: firstPhone, member, groupId } = await createGroup(clients);
  const { email } = firstPhone.profile;
  const conversationId = openConversation(member, firstPhone);
  const photo = randomBytes(1000);
  const photoId = await queueFile(member, conversationId, 'gauge.jpg', photo);
  await sendText(firstPhone, groupId, 'history');
  await expectTexts(firstPhone, conversationId, ['[file]']);
  const digits = await getDigits(firstPhone, member);
  await firstPhone.messaging.contacts.verifyContact(member.profile.id, digits);
  await firstPhone.services.backup.enableBackup(PASSPHRASE);
  await firstPhone.stop();

  const secondPhone = await restoreOnNewDevice(clients, email);
  await sendText(secondPhone, groupId, 'from the second phone');
  await sendText(member, groupId, 'reply');
  await sendText(member, conversationId, 'direct');

  for (const client of [secondPhone, member])
    await expectTexts(client, groupId, ['history', 'from the second phone', 'reply']);
  await expectTexts(secondPhone, conversationId, ['[file]', 'direct']);
  expect(await downloadAttachment(secondPhone, photoId)).toEqual(photo);
  expect(await getDigits(member, secondPhone)).toBe(digits);
  expect(getConversation(secondPhone, conversationId)!.peer!.verification).toBe('verified');
});

test('sent messages and read state appear on every device', async ({ clients }) => {
  const { sender: firstPhone, recipient: peer, conversationId } = await createPair(clients);
  const secondPhone = await addDevice(clients, firstPhone);

  const sentId = await sendText(firstPhone, conversationId, 'question');
  await expectTexts(peer, conversationId, ['question']);
  await sendText(peer, conversationId, 'answer');
  for (const client of [firstPhone, secondPhone])
    await expectConversation(client, conversationId, { unreadCount: 1 });
  firstPhone.messaging.conversations.markRead(conversationId);

  await expectConversation(secondPhone, conversationId, { unreadCount: 0 });
  await expectMessage(secondPhone, sentId, {
    isOwn: true,
    state: 'delivered',
    content: { text: 'question' },
  });
});

test('a message sent while the recipient has no device is readable after a restore', async ({
  clients,
}) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  const { email } = recipient.profile;
  await recipient.services.backup.enableBackup(PASSPHRASE);
  await recipient.app.session.signOut();
  const messageId = await sendText(sender, conversationId, 'while away');

  const restored = await restoreOnNewDevice(clients, email);

  await expectTexts(restored, conversationId, ['while away']);
  await expectMessage(sender, messageId, { state: 'delivered' });
});

test('a message sent while the recipient has no device stays undelivered after Start fresh', async ({
  clients,
}) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  recipient.setOnline(false);
  const lostId = await sendText(sender, conversationId, 'to the old key');

  const reinstalled = await reinstall(clients, recipient);
  await expectMessage(sender, await sendText(sender, conversationId, 'to the new key'), {
    state: 'delivered',
  });

  expect(listTexts(reinstalled, conversationId)).toEqual(['to the new key']);
  expect(getMessage(sender, lostId)!.state).toBe('sent');
});

test('lost sessions and sender keys are repaired, and the missed messages resent', async ({
  clients,
}) => {
  const { administrator: sender, member: recipient, groupId } = await createGroup(clients);
  const conversationIds = [groupId, openConversation(sender, recipient)];
  async function exchangeText(expectedTexts: string[]) {
    for (const id of conversationIds) await sendText(sender, id, expectedTexts.at(-1)!);
    for (const id of conversationIds) await expectTexts(recipient, id, expectedTexts);
  }
  await exchangeText(['one']);

  for (const table of [sessions, senderKeys]) recipient.services.database.delete(table).run();

  await exchangeText(['one', 'two']);
  await exchangeText(['one', 'two', 'three']);
  expect(recipient.services.database.select().from(senderKeys).all()).toMatchObject([
    { isUsed: true },
  ]);
});

test('revoking a lost phone replaces the account key on the remaining ones', async ({
  clients,
}) => {
  const { sender: lostPhone, recipient: peer, conversationId } = await createPair(clients);
  const firstPhone = await addDevice(clients, lostPhone);
  const secondPhone = await restoreOnNewDevice(clients, lostPhone.profile.email);
  await sendText(firstPhone, conversationId, 'before');
  await expectTexts(secondPhone, conversationId, ['before']);
  const oldDigits = await getDigits(peer, firstPhone);
  secondPhone.setOnline(false);

  await firstPhone.messaging.devices.revokeDevice({
    id: lostPhone.services.deviceId,
    hasKeys: true,
  });
  await queueText(secondPhone, conversationId, 'after');
  secondPhone.setOnline(true);

  for (const client of [peer, firstPhone])
    await expectTexts(client, conversationId, ['before', 'after']);
  await expectSoon(() => lostPhone.app.session.getSnapshot().status).toBe('signedOut');
  expect(listNoticeTypes(peer, conversationId)).toEqual(['keyChanged']);
  expect(await getDigits(secondPhone, peer)).toBe(await getDigits(peer, firstPhone));
  expect(await getDigits(secondPhone, peer)).not.toBe(oldDigits);
  expect(await firstPhone.services.backup.fetchBackups()).toMatchObject([{ isCurrent: false }]);
});

test('a phone that was signed out remotely resumes with its history and account key', async ({
  clients,
}) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  const { email } = sender.profile;
  await sendText(sender, conversationId, 'before');
  await sender.services.api.keys.revokeDevice(sender.services.deviceId);
  await expectSoon(() => sender.app.session.getSnapshot().status).toBe('signedOut');

  await sender.app.auth.signIn({ email, password: PASSWORD });
  expect(await sender.messaging.keys.fetchKeyStatus()).toMatchObject({ canResume: true });
  await sender.messaging.keys.resume();
  await sender.completeKeySetup();
  await sendText(sender, conversationId, 'after');

  for (const client of [sender, recipient])
    await expectTexts(client, conversationId, ['before', 'after']);
  expect(listNoticeTypes(recipient, conversationId)).toEqual([]);
});

test('after Start fresh the old backup restores history but not the old key', async ({
  clients,
}) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  await sendText(sender, conversationId, 'old');
  await expectTexts(recipient, conversationId, ['old']);
  await sender.services.backup.enableBackup(PASSPHRASE);
  const reinstalled = await reinstall(clients, sender);
  await sendText(recipient, conversationId, 'new');
  await expectTexts(reinstalled, conversationId, ['new']);
  const digits = await getDigits(reinstalled, recipient);

  await restoreNewestBackup(reinstalled);

  expect(listTexts(reinstalled, conversationId)).toEqual(['old', 'new']);
  expect(await getDigits(reinstalled, recipient)).toBe(digits);
});

test('a tampered or truncated backup is refused and changes nothing', async ({ clients }) => {
  const { sender, conversationId } = await createPair(clients);
  // Five of these fill the first chunk, so the archive has two.
  const texts = Array.from({ length: 6 }, () => randomBytes(30_000).toString('hex'));
  for (const text of texts) await sendText(sender, conversationId, text);
  await sender.services.backup.enableBackup(PASSPHRASE);
  const client = await clients.signIn(sender.profile.email);
  let chunkCount = 0;
  const faults = [
    () =>
      rewriteResponses<Schemas['ArchiveChunk']>(client, '/chunks/', (chunk) =>
        ++chunkCount === 2 ? { ciphertext: flipLastBit(chunk.ciphertext) } : chunk,
      ),
    () =>
      rewriteResponses<Schemas['Backup'][]>(client, '/backups', (body) =>
        Array.isArray(body)
          ? [{ ...body[0]!, latest_archive: { ...body[0]!.latest_archive!, chunk_count: 1 } }]
          : body,
      ),
  ];

  for (const injectFault of faults) {
    const removeFault = injectFault();
    await expect(restoreNewestBackup(client)).rejects.toMatchObject({ code: 'backup_corrupted' });
    expect(getConversation(client, conversationId)).toBeNull();
    expect(client.messaging.keys.hasKeys()).toBe(false);
    removeFault();
  }

  await restoreNewestBackup(client);
  expect(listTexts(client, conversationId)).toEqual(texts);
});
