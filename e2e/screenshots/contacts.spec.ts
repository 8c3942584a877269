import { getField, openSettingsRow, openSignedInPhone, pressButton } from '../support/accounts';
import * as chat from '../support/chat';
import { expect, reinstall, sendText, test } from '../support/messaging';
import { captureScreen } from '../support/screenshots';
import { openConversationWithUser } from './chatData';

test('finding people and notification settings', async ({ openPhone }) => {
  const { page } = await openSignedInPhone(openPhone, 'Amara Okafor');
  await page.evaluate(() =>
    Object.assign(localStorage, {
      'dev.permissions.contacts': 'denied',
      'dev.permissions.notifications': 'denied',
    }),
  );
  await page.reload();
  await pressButton(page, 'New chat');
  await expect(page.getByRole('heading', { name: 'Colleagues' })).toBeVisible();
  await captureScreen(page, 'contacts-new-chat');
  await page.getByRole('searchbox').fill('Zebedee');
  await expect(page.getByText('Nobody found')).toBeVisible();
  await captureScreen(page, 'contacts-nobody-found');
  await pressButton(page, 'Clear search');

  await pressButton(page, 'From your contacts');
  await captureScreen(page, 'contacts-phone-intro');
  await pressButton(page, 'Check my contacts');
  await captureScreen(page, 'contacts-phone-denied');
  await page.evaluate(() => localStorage.removeItem('dev.permissions.contacts'));
  await pressButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Priya Nair' })).toBeVisible();
  await captureScreen(page, 'contacts-phone-matches');

  await page.goto('/');
  await openSettingsRow(page, 'Notifications');
  await captureScreen(page, 'notifications-denied');
  await pressButton(page, 'Back');
  await openSettingsRow(page, 'Blocked users');
  await captureScreen(page, 'contacts-blocked-empty');
});

test('verification, key change, report and block', async ({ openPhone, clients }) => {
  const { page, user } = await openSignedInPhone(openPhone, 'Amara Okafor');
  const kenji = await clients.create('Kenji Sato');
  const conversationId = openConversationWithUser(kenji, user);
  await sendText(kenji, conversationId, 'I have a new phone from Monday.');
  await chat.openChat(page, 'Kenji Sato');
  await chat.sendText(page, 'Noted, we can verify again then.');
  await expect(chat.getMessageState(page, 'Noted', 'Delivered')).toBeVisible();
  kenji.messaging.conversations.markRead(conversationId);
  await pressButton(page, 'More options');
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'chat-menu');
  await chat.chooseSheetAction(page, 'Disappearing messages');
  await expect(page.getByRole('radio', { name: '30 days' })).toBeInViewport();
  await captureScreen(page, 'chat-timer');
  await chat.chooseSheetAction(page, '7 days', 'radio');

  await chat.chooseChatAction(page, 'Verify contact');
  await pressButton(page, 'Enter code by hand');
  await getField(page, 'Safety number').fill('04817 66290 35102 98473 '.repeat(3));
  await pressButton(page, 'Compare');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'contacts-verify-mismatch');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await page.evaluate(() => localStorage.setItem('dev.permissions.camera', 'denied'));
  await pressButton(page, 'Scan their code');
  await captureScreen(page, 'contacts-scan-denied');
  await page.evaluate(() => localStorage.removeItem('dev.permissions.camera'));
  await pressButton(page, 'Try again');
  await captureScreen(page, 'contacts-scan');
  await getField(page, 'QR code content').fill(
    (await kenji.messaging.contacts.getSafetyNumber(user.id)).qrPayload,
  );
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Mark as not verified' })).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'contacts-verify');
  await pressButton(page, 'Back');

  const reinstalledKenji = await reinstall(clients, kenji);
  await sendText(
    reinstalledKenji,
    openConversationWithUser(reinstalledKenji, user),
    'Are you on your way to the site?',
  );
  await expect(chat.getMessage(page, 'on your way')).toBeVisible();
  await captureScreen(page, 'chat-key-changed');
  await pressButton(page, 'Accept change');
  await page.context().setOffline(true);
  await chat.sendText(page, 'On the train now');
  await chat.pickFiles(page, 'File', {
    name: 'Drone survey.zip',
    mimeType: 'application/zip',
    buffer: Buffer.alloc(3_400_000),
  });
  await pressButton(page, 'Send');
  await expect(chat.getMessage(page, 'waiting for network')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'chat-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Kenji Sato 7 days' }).click();
  await captureScreen(page, 'contacts-profile');
  await pressButton(page, 'Report');
  await page.getByRole('switch').click();
  await captureScreen(page, 'contacts-report');
  await pressButton(page, 'Send report');
  await pressButton(page, 'Block');
  await expect(page.getByText('Report sent')).toBeHidden();
  await captureScreen(page, 'contacts-block-confirm');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await captureScreen(page, 'chat-blocked');
  await pressButton(page, 'Back');
  await openSettingsRow(page, 'Blocked users');
  await captureScreen(page, 'contacts-blocked');
});
