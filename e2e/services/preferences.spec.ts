import { sessions } from '@/shared/services/database/schema';

import {
  addDevice,
  createPair,
  expect,
  expectConversation,
  expectTexts,
  listTexts,
  PASSPHRASE,
  reinstall,
  restoreOnNewDevice,
  sendText,
  test,
  type Clients,
  type NodeClient,
} from '../support/messaging';

async function createTwoDevices(clients: Clients) {
  const { sender: firstPhone, recipient: peer, conversationId } = await createPair(clients);
  return { firstPhone, secondPhone: await addDevice(clients, firstPhone), peer, conversationId };
}

async function createSharedChat(clients: Clients) {
  const setup = await createTwoDevices(clients);
  await sendText(setup.firstPhone, setup.conversationId, 'first');
  for (const client of [setup.secondPhone, setup.peer])
    await expectTexts(client, setup.conversationId, ['first']);
  return setup;
}

async function verifyPeer({ messaging: { contacts } }: NodeClient, { profile }: NodeClient) {
  await contacts.verifyContact(profile.id, (await contacts.getSafetyNumber(profile.id)).digits);
}

test('changes made offline on two phones both apply on each', async ({ clients }) => {
  const { firstPhone, secondPhone, conversationId } = await createSharedChat(clients);
  const phones = [firstPhone, secondPhone];
  phones.forEach((phone) => phone.setOnline(false));

  firstPhone.messaging.conversations.setMuted(conversationId, true);
  secondPhone.messaging.conversations.setPinned(conversationId, true);
  await firstPhone.restart();
  phones.forEach((phone) => phone.setOnline(true));

  for (const phone of phones)
    await expectConversation(phone, conversationId, { isMuted: true, isPinned: true });
});

test('a restored phone gets a change that its backup lacks', async ({ clients }) => {
  const { sender: firstPhone, conversationId } = await createPair(clients);
  await sendText(firstPhone, conversationId, 'first');
  await firstPhone.services.backup.enableBackup(PASSPHRASE);
  firstPhone.messaging.conversations.setMuted(conversationId, true);

  const secondPhone = await restoreOnNewDevice(clients, firstPhone.profile.email);

  await expectConversation(secondPhone, conversationId, { isMuted: true });
});

test('a change in an undecryptable envelope is sent again', async ({ clients }) => {
  const { firstPhone, secondPhone, conversationId } = await createSharedChat(clients);
  secondPhone.services.database.delete(sessions).run();

  firstPhone.messaging.conversations.setMuted(conversationId, true);

  await expectConversation(secondPhone, conversationId, { isMuted: true });
});

test('a verification reaches a phone that meets the contact later', async ({ clients }) => {
  const { firstPhone, secondPhone, peer, conversationId } = await createTwoDevices(clients);

  await verifyPeer(firstPhone, peer);
  await sendText(firstPhone, conversationId, 'first');

  await expectConversation(secondPhone, conversationId, { peer: { verification: 'verified' } });
});

test('accepting a key change on one phone accepts it on the other', async ({ clients }) => {
  const { firstPhone, secondPhone, peer, conversationId } = await createSharedChat(clients);
  await verifyPeer(firstPhone, peer);
  const reinstalled = await reinstall(clients, peer);
  for (const phone of [firstPhone, secondPhone])
    await expectConversation(phone, conversationId, { peer: { verification: 'changed' } });

  firstPhone.messaging.contacts.acceptKeyChange(reinstalled.profile.id);

  await expectConversation(secondPhone, conversationId, { peer: { verification: 'unverified' } });
});

test('a new message unarchives a chat on both phones', async ({ clients }) => {
  const { firstPhone, secondPhone, peer, conversationId } = await createSharedChat(clients);
  firstPhone.messaging.conversations.setArchived(conversationId, true);
  await expectConversation(secondPhone, conversationId, { isArchived: true });

  await sendText(peer, conversationId, 'second');

  for (const phone of [firstPhone, secondPhone])
    await expectConversation(phone, conversationId, { isArchived: false });
});

test('a phone that was offline keeps only the messages after a deletion', async ({ clients }) => {
  const { firstPhone, secondPhone, peer, conversationId } = await createSharedChat(clients);
  secondPhone.setOnline(false);
  await sendText(peer, conversationId, 'second');
  await expectTexts(firstPhone, conversationId, ['first', 'second']);

  await firstPhone.messaging.conversations.deleteConversation(conversationId);
  await sendText(peer, conversationId, 'third');
  secondPhone.setOnline(true);

  for (const phone of [firstPhone, secondPhone])
    await expectTexts(phone, conversationId, ['third']);
  expect(listTexts(peer, conversationId)).toEqual(['first', 'second', 'third']);
});
