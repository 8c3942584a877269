import type { Page } from '@playwright/test';

import {
  createTestUser,
  openSettingsRow,
  openSignedInPhone,
  pressButton,
} from '../support/accounts';
import * as chat from '../support/chat';
import { expect, sendText, test } from '../support/messaging';
import { captureScreen } from '../support/screenshots';
import { queryServerDatabase } from '../support/stack';
import { openConversationWithUser, sendDocument, sendVoiceMessage } from './chatData';

/** Captures the screen that `openScreen` opens while requests to `url` wait, and once they fail. */
async function captureLoadingAndError(
  page: Page,
  url: RegExp,
  name: string,
  openScreen: () => Promise<void>,
) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, (route) => failure.then(() => route.abort()));
  await openScreen();
  await captureScreen(page, `${name}-loading`);
  failRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await page.unroute(url);
  await pressButton(page, 'Back');
}

test('loading and error states', async ({ openPhone, clients }) => {
  const { page } = await openSignedInPhone(openPhone, 'Amara Okafor');
  const peer = await clients.create('Maximiliane von Hohenzollern-Sigmaringen');
  await captureLoadingAndError(page, /\/users\b/, 'contacts-new-chat', () =>
    pressButton(page, 'New chat'),
  );
  await chat.startChat(page, peer.profile.email);
  await captureLoadingAndError(page, /\/identities\/lookup$/, 'contacts-verify', () =>
    chat.chooseChatAction(page, 'Verify contact'),
  );

  await chat.pickOversizedFile(page, 'Aerial survey of the north catchment.zip');
  await captureScreen(page, 'chat-file-too-large');

  await page.goto('/');
  await captureLoadingAndError(page, /\/backups$/, 'backup', () =>
    openSettingsRow(page, 'Recovery backup'),
  );
});

test('a colleague without a phone', async ({ openPhone }) => {
  const { page } = await openSignedInPhone(openPhone, 'Amara Okafor');
  await chat.startChat(page, (await createTestUser('Kenji Sato')).email);
  await chat.sendText(page, 'Welcome to the team');
  await expect(page.getByText('Kenji hasn’t set up Conclave')).toBeVisible();
  await captureScreen(page, 'chat-peer-without-keys');
});

test('filters, archive and deletion', async ({ openPhone, clients }) => {
  const { page, user } = await openSignedInPhone(openPhone, 'Amara Okafor');
  const kenji = await clients.create('Kenji Sato');
  await sendText(kenji, openConversationWithUser(kenji, user), 'The pumps are back at the depot');
  await chat.openChat(page, 'Kenji Sato');
  await chat.chooseChatAction(page, 'Archive');
  for (const filter of ['Unread', 'Groups', 'All']) {
    await page.getByRole('radio', { name: filter }).click();
    await captureScreen(page, `chats-filter-${filter.toLowerCase()}-empty`);
  }

  await pressButton(page, 'Archived chats');
  await captureScreen(page, 'chats-archive');
  await page.getByRole('button', { name: 'Kenji Sato' }).click({ delay: 900 });
  await chat.chooseSheetAction(page, 'Delete chat');
  await captureScreen(page, 'chats-delete-confirm');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No archived chats')).toBeVisible();
  await captureScreen(page, 'chats-archive-empty');
});

test('undecryptable message, failed download and deleted account', async ({
  openPhone,
  clients,
}) => {
  const { page, user } = await openSignedInPhone(openPhone, 'Amara Okafor');
  const kenji = await clients.create('Kenji Sato');
  const conversationId = openConversationWithUser(kenji, user);
  await sendDocument(kenji, conversationId, 'Gauge readings.pdf');
  await chat.openChat(page, 'Kenji Sato');
  await page.context().setOffline(true);
  const messageId = await sendText(kenji, conversationId, 'These are from this morning');
  kenji.setOnline(false);
  await queryServerDatabase("UPDATE messaging_message SET ciphertext = '\\x01' WHERE id = $1", [
    messageId,
  ]);
  await page.context().setOffline(false);
  await expect(chat.getMessage(page, 'couldn’t be decrypted')).toBeVisible();
  await page.route('**/parts/1', (route) => route.fulfill({ body: 'truncated' }));
  await pressButton(page, 'Download Gauge readings.pdf');
  await expect(chat.getMessage(page, 'damaged or altered')).toBeVisible();
  await captureScreen(page, 'chat-undecryptable');

  await kenji.app.session.deleteAccount();
  await expect(page.getByText('This account has been deleted.')).toBeVisible();
  await captureScreen(page, 'chat-deleted-account');
});

test('a refused message, reaction and timer change', async ({ openPhone, clients }) => {
  const { page, user } = await openSignedInPhone(openPhone, 'Amara Okafor');
  const layla = await clients.create('ليلى حداد');
  const groupId = await layla.messaging.groups.createGroup('Cross-border planning', [user.id]);
  await layla.messaging.messages.deleteForEveryone(await sendText(layla, groupId, 'Wrong chat'));
  await sendText(layla, groupId, 'مستوى المياه مستقر الآن عند المحطة الشمالية');
  await sendVoiceMessage(layla, groupId);
  await chat.openChat(page, 'Voice message');
  await page.context().setOffline(true);
  await chat.openMessageMenu(page, 'المياه');
  await chat.chooseSheetAction(page, 'React with 👍', 'checkbox');
  await chat.chooseChatAction(page, 'Disappearing messages');
  await chat.chooseSheetAction(page, '1 day', 'radio');
  await chat.sendText(page, 'I will bring the maps');
  await layla.messaging.groups.removeMember(groupId, user.id);
  await page.context().setOffline(false);
  await expect(chat.getMessageState(page, 'the maps', 'Not sent')).toBeVisible();
  await captureScreen(page, 'chat-failed');
});
