import { getField, openSettingsRow, openSignedInPhone, pressButton } from './support/accounts';
import { openNewPhone, submitRestore } from './support/backup';
import {
  expect,
  expectMessage,
  expectSoon,
  expectTexts,
  listNoticeTypes,
  PASSPHRASE,
  sendText,
  test,
} from './support/messaging';

test('a restored second phone shows the history and chats on while the first is off', async ({
  clients,
  openPhone,
}) => {
  const [{ page: firstPhone, user }, peer] = await Promise.all([
    openSignedInPhone(openPhone, 'Ana Silva'),
    clients.create('Kenji Sato'),
  ]);
  const conversationId = peer.messaging.conversations.openDirectConversation({
    ...peer.profile,
    id: user.id,
  });
  await expectMessage(peer, await sendText(peer, conversationId, 'The gauge is steady'), {
    state: 'delivered',
  });
  await openSettingsRow(firstPhone, 'Recovery backup');
  await pressButton(firstPhone, 'Turn on backup');
  for (const name of ['Recovery passphrase', 'Repeat passphrase'])
    await getField(firstPhone, name).fill(PASSPHRASE);
  await pressButton(firstPhone, 'Save and back up');
  await expect(firstPhone.getByRole('heading', { name: 'Backup is on' })).toBeVisible();
  await firstPhone.close();

  const secondPhone = await openNewPhone(openPhone, user.email);
  await submitRestore(secondPhone, 'not the right passphrase');
  await expect(secondPhone.getByText('Wrong passphrase. 4 tries left.')).toBeVisible();
  await submitRestore(secondPhone, PASSPHRASE);
  await secondPhone.getByText('The gauge is steady').click();
  await getField(secondPhone, 'Message').fill('On my new phone');
  await pressButton(secondPhone, 'Send');

  await expectTexts(peer, conversationId, ['The gauge is steady', 'On my new phone']);
  expect(listNoticeTypes(peer, conversationId)).toEqual([]);
  await sendText(peer, conversationId, 'Welcome back');
  await expect(secondPhone.getByText('Welcome back').filter({ visible: true })).toBeVisible();
});

test('removing a device under Your devices signs it out', async ({ clients, openPhone }) => {
  const lostPhone = await clients.create('Ana Silva');
  await lostPhone.services.backup.enableBackup(PASSPHRASE);
  const page = await openNewPhone(openPhone, lostPhone.profile.email);
  await submitRestore(page, PASSPHRASE);

  await openSettingsRow(page, 'Your devices');
  await pressButton(page, 'Remove Pixel 9');
  await pressButton(page, 'Remove device');
  await pressButton(page, 'Later');

  await expect(page.getByText('Pixel 9')).toBeHidden();
  await expectSoon(() => lostPhone.app.session.getSnapshot().status).toBe('signedOut');
});
