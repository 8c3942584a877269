import {
  createTestUser,
  expectHome,
  getField,
  openSettingsRow,
  openSignedInPhone,
  openSignedOut,
  pressButton,
  submitSignIn,
} from './support/accounts';
import {
  chooseChatAction,
  chooseSheetAction,
  getMessage,
  getMessageState,
  openChat,
  openMessageMenu,
  openTwoPhones,
  pickEmoji,
  readMessagesFromTop,
  readSafetyNumber,
  sendText,
  startChat,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { queryServerDatabase } from './support/stack';

test(
  'delivers a text and stores only ciphertext',
  { tag: '@acceptance-02' },
  async ({ openPhone }) => {
    const text = 'The north gauge is steady';
    const { sender, recipient } = await openTwoPhones(openPhone);
    await expect(recipient.page.getByText('No conversations yet')).toBeVisible();

    await sendText(sender.page, text);

    await expect(getMessageState(sender.page, text, 'Delivered')).toBeVisible();
    await expect(recipient.page.getByText(text)).toBeVisible();
    const rows = await queryServerDatabase(
      'SELECT ciphertext, message::text AS all_columns FROM messaging_message message WHERE sender_id = $1',
      [sender.user.id],
    );
    expect(rows).toHaveLength(1);
    expect(rows[0].ciphertext.length).toBeGreaterThan(text.length);
    for (const encoding of ['utf8', 'hex', 'base64'] as const) {
      expect(rows[0].all_columns).not.toContain(Buffer.from(text).toString(encoding));
    }
  },
);

test('sends messages queued offline in order', { tag: '@acceptance-12' }, async ({ openPhone }) => {
  const texts = ['First', 'Second', 'Third'];
  const { sender, recipient } = await openTwoPhones(openPhone);
  await sender.page.context().setOffline(true);
  for (const text of texts) await sendText(sender.page, text);
  await expect(sender.page.getByRole('status')).toContainText('Offline');
  await expect(sender.page.getByRole('img', { name: 'Queued' })).toHaveCount(3);

  await sender.page.context().setOffline(false);

  await expect(sender.page.getByRole('img', { name: 'Delivered' })).toHaveCount(3);
  await openChat(recipient.page, 'Amara Okafor');
  await expect
    .poll(() => readMessagesFromTop(recipient.page))
    .toEqual(texts.map((text) => expect.stringContaining(text)));
});

test(
  'removes an expired message on both sides',
  { tag: '@acceptance-04' },
  async ({ openPhone }) => {
    const text = 'The gate code is 4471';
    const { sender, recipient } = await openTwoPhones(async () => {
      const page = await openPhone();
      await page.clock.install();
      return page;
    });
    await chooseChatAction(sender.page, 'Disappearing messages');
    await chooseSheetAction(sender.page, '1 hour', 'radio');
    await sendText(sender.page, text);
    await openChat(recipient.page, 'Amara Okafor');
    await expect(getMessage(recipient.page, text)).toBeVisible();
    await expect(getMessageState(sender.page, text, 'Read')).toBeVisible();

    await Promise.all([sender, recipient].map(({ page }) => page.clock.fastForward('01:01:00')));

    for (const { page } of [sender, recipient]) {
      await expect(page.getByText(text)).toHaveCount(0);
      await expect(getField(page, 'Message')).toBeVisible();
    }
    // The server keeps the real time, so its sweep has not run yet.
    const serverRows = await queryServerDatabase(
      `SELECT expires_at < now() + interval '61 minutes' AS is_due FROM messaging_message
       WHERE sender_id = $1 AND kind = 'text'`,
      [sender.user.id],
    );
    expect(serverRows).toEqual([{ is_due: true }]);
  },
);

test(
  'resets verification when a contact reinstalls',
  { tag: '@acceptance-05' },
  async ({ openPhone }) => {
    const { sender, recipient } = await openTwoPhones(openPhone);
    await sendText(sender.page, 'Shall we verify?');
    await openChat(recipient.page, 'Amara Okafor');
    await Promise.all(
      [sender, recipient].map(({ page }) => chooseChatAction(page, 'Verify contact')),
    );
    await pressButton(sender.page, 'Enter code by hand');
    await getField(sender.page, 'Safety number').fill(await readSafetyNumber(recipient.page));
    await pressButton(sender.page, 'Compare');
    await expect(sender.page.getByRole('button', { name: 'Mark as not verified' })).toBeVisible();
    await pressButton(sender.page, 'Back');
    await expect(sender.page.getByRole('button', { name: 'Kenji Sato Verified' })).toBeVisible();

    const reinstalledPage = await openPhone();
    await openSignedOut(reinstalledPage);
    await submitSignIn(reinstalledPage, recipient.user);
    await pressButton(reinstalledPage, 'Start fresh');
    await pressButton(reinstalledPage, 'Replace my keys');
    await expectHome(reinstalledPage);

    await expect(
      sender.page.getByRole('button', { name: 'Kenji Sato Not verified' }),
    ).toBeVisible();
    await expect(
      sender.page.getByRole('button', { name: 'Your safety number with Kenji changed.' }),
    ).toBeVisible();
  },
);

test('drops the messages of a blocked user', { tag: '@acceptance-10' }, async ({ openPhone }) => {
  const { sender, recipient } = await openTwoPhones(openPhone);
  await sendText(sender.page, 'Before the block');
  await openChat(recipient.page, 'Amara Okafor');
  await chooseChatAction(recipient.page, 'Block');
  await pressButton(recipient.page, 'Block');
  await expect(recipient.page.getByRole('button', { name: 'Unblock' })).toBeVisible();

  await sendText(sender.page, 'During the block');

  await expect(getMessageState(sender.page, 'During the block', 'Sent')).toBeVisible();
  // Delivery is ordered, so the arrival of a later message proves that this one was dropped.
  await pressButton(recipient.page, 'Back');
  await openSettingsRow(recipient.page, 'Blocked users');
  await pressButton(recipient.page, 'Unblock Amara Okafor');
  await expect(recipient.page.getByText('Nobody is blocked')).toBeVisible();
  await sendText(sender.page, 'After the block');
  await pressButton(recipient.page, 'Back');
  await recipient.page.getByRole('tab', { name: 'Chats' }).click();
  await openChat(recipient.page, 'Amara Okafor');
  await expect(getMessage(recipient.page, 'After the block')).toBeVisible();
  await expect(getMessage(recipient.page, 'During the block')).toHaveCount(0);
});

test('replies with a swipe', async ({ openPhone }) => {
  const { sender, recipient } = await openTwoPhones(openPhone);
  await sendText(sender.page, 'Which depot?');
  await openChat(recipient.page, 'Amara Okafor');
  const question = getMessage(recipient.page, 'Which depot?');

  await question.dragTo(question, {
    sourcePosition: { x: 40, y: 16 },
    targetPosition: { x: 200, y: 16 },
    steps: 10,
  });
  await expect(recipient.page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await sendText(recipient.page, 'The north one');

  await expect(getMessage(sender.page, 'The north one')).toContainText('Which depot?');
});

test('shows an edit to the recipient', async ({ openPhone }) => {
  const { sender, recipient } = await openTwoPhones(openPhone);
  await sendText(sender.page, 'Briefing at nine');
  await openChat(recipient.page, 'Amara Okafor');

  await openMessageMenu(sender.page, 'Briefing at nine');
  await chooseSheetAction(sender.page, 'Edit');
  await getField(sender.page, 'Message').fill('Briefing at ten');
  await pressButton(sender.page, 'Save');

  await expect(getMessage(recipient.page, 'Briefing at ten')).toContainText('Edited');
});

test('inserts consecutive emoji from the emoji keyboard', async ({ openPhone }) => {
  const { page } = await openSignedInPhone(openPhone, 'Amara Okafor');
  await startChat(page, (await createTestUser('Kenji Sato')).email);
  await getField(page, 'Message').pressSequentially('Done ');

  await pressButton(page, 'Emoji');
  await pickEmoji(page, '😀');
  await pickEmoji(page, '😅');

  await expect(getField(page, 'Message')).toHaveValue('Done 😀😅');
});

test('opens the conversation from its notification', async ({ openPhone }) => {
  const { sender, recipient } = await openTwoPhones(openPhone);
  await sendText(sender.page, 'Call me');
  await recipient.page.waitForFunction('fakePush.notifications.length === 1');

  await recipient.page.evaluate('fakePush.tapLatestNotification()');

  await expect(getMessage(recipient.page, 'Call me')).toBeVisible();
});
