import { getField, openSignedInPhone, pressButton } from '../support/accounts';
import * as chat from '../support/chat';
import {
  expect,
  expectConversation,
  expectMessage,
  listMessages,
  sendText,
  test,
} from '../support/messaging';
import { captureScreen } from '../support/screenshots';
import {
  openConversationWithUser,
  PHOTO_FILE,
  POLL,
  recordVideoFile,
  sendContent,
  sendDocument,
  sendVoiceMessage,
} from './chatData';

test('chats list', async ({ openPhone, clients }) => {
  const { page, user } = await openSignedInPhone(openPhone, 'Amara Okafor');
  await captureScreen(page, 'chats-empty');

  const longNamed = await clients.create('Maximiliane von Hohenzollern-Sigmaringen');
  await sendText(
    longNamed,
    openConversationWithUser(longNamed, user),
    'The gauge report for the upper catchment is ready for review',
  );
  const kenji = await clients.create('Kenji Sato');
  await sendDocument(
    kenji,
    await kenji.messaging.groups.createGroup('Press office', [user.id]),
    'Statement.pdf',
  );
  await sendText(kenji, openConversationWithUser(kenji, user), 'Are you on your way?');
  const elodie = await clients.create('Élodie Marchand');
  await sendContent(
    elodie,
    await elodie.messaging.groups.createGroup('Budget committee', [user.id]),
    POLL,
  );
  await chat.openChat(page, 'Press office');
  await chat.chooseChatAction(page, 'Mute');
  await pressButton(page, 'Back');
  await chat.openChat(page, 'Maximiliane');
  await chat.sendText(page, 'Signed and sent back');
  await pressButton(page, 'Back');
  await chat.openChat(page, 'Kenji Sato');
  await getField(page, 'Message').fill('About the site visit');
  await pressButton(page, 'Back');
  await sendVoiceMessage(elodie, openConversationWithUser(elodie, user));
  await sendText(
    kenji,
    await kenji.messaging.groups.createGroup('Flood response', [user.id]),
    'The north gauge is steady now',
  );
  await page.getByRole('button', { name: 'Flood response' }).click({ delay: 900 });
  await expect(page.getByRole('button', { name: 'Mark as read' })).toBeInViewport();
  await captureScreen(page, 'chats-row-menu');
  await chat.chooseSheetAction(page, 'Pin to top');
  await captureScreen(page, 'chats-list');

  await page.getByRole('searchbox').fill('gauge');
  await expect(page.getByRole('heading', { name: 'Messages' })).toBeVisible();
  await captureScreen(page, 'chats-search');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(page, 'chats-search-empty');
  await pressButton(page, 'Clear search');

  await chat.openChat(page, 'Flood response');
  await chat.openMessageMenu(page, 'north gauge');
  await chat.chooseSheetAction(page, 'Forward');
  await page.getByRole('checkbox', { name: 'Press office' }).click();
  await captureScreen(page, 'chat-forward');
  await pressButton(page, 'Close');

  await chat.chooseChatAction(page, 'Archive');
  await expect(page.getByRole('button', { name: 'Archived chats' })).toBeVisible();
  await captureScreen(page, 'chats-with-archive');
});

test('group conversation', async ({ openPhone, clients }) => {
  const { page } = await openSignedInPhone(openPhone, 'Amara Okafor');
  const tomasz = await clients.create('Tomasz Wójcik');
  const elodie = await clients.create('Élodie Marchand');
  await pressButton(page, 'New group');
  await chat.selectPerson(page, tomasz.profile.email);
  await chat.selectPerson(page, elodie.profile.email);
  await page.getByRole('searchbox').fill('');
  await expect(page.getByRole('checkbox').nth(3)).toBeVisible();
  await captureScreen(page, 'group-new');
  await pressButton(page, 'Next');
  await getField(page, 'Group name').fill('Flood response');
  await captureScreen(page, 'group-name');
  await pressButton(page, 'Create group');
  await page.waitForURL(/conversationId=/);
  const groupId = new URL(page.url()).searchParams.get('conversationId')!;
  for (const client of [tomasz, elodie])
    await expectConversation(client, groupId, { memberCount: 3 });

  await sendDocument(tomasz, groupId, 'Gauge readings.pdf');
  await chat.openMessageMenu(page, 'Gauge readings');
  await chat.chooseSheetAction(page, 'Reply');
  await getField(page, 'Message').fill('Thanks. Let’s brief everyone at ten.');
  await captureScreen(page, 'chat-reply');
  await pressButton(page, 'Send');
  await expectConversation(tomasz, groupId, { lastMessage: { content: { kind: 'text' } } });
  const replyId = listMessages(tomasz, groupId).at(-1)!.id;
  await sendVoiceMessage(elodie, groupId);
  const pollId = await sendContent(elodie, groupId, POLL);
  for (const [optionIndex, client] of [tomasz, elodie].entries()) {
    await expectMessage(client, pollId, { id: pollId });
    client.messaging.conversations.markRead(groupId);
    await client.messaging.messages.setReaction(replyId, '👍');
    await client.messaging.messages.castVote(pollId, [optionIndex]);
  }
  await page.getByRole('radio', { name: 'North depot' }).click();
  await sendText(tomasz, groupId, 'The north gauge is steady now');
  await expect(chat.getMessage(page, 'north gauge')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'chat-group');

  for (const [buttonName, screenName] of [
    ['Reactions:', 'chat-reactions'],
    ['3 of 3 voted', 'chat-votes'],
    ['Attach', 'chat-attach'],
  ] as const) {
    await page.getByRole('button', { name: buttonName }).click();
    await expect(page.getByRole('dialog')).toBeInViewport();
    await captureScreen(page, screenName);
    await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });
  }
  await chat.openMessageMenu(page, 'brief everyone');
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'chat-message-menu');
  await chat.chooseSheetAction(page, 'React with 🙏', 'checkbox');

  await pressButton(page, 'Attach');
  await chat.chooseSheetAction(page, 'Poll');
  await getField(page, 'Question').fill('Which day suits the review?');
  await getField(page, 'Option 1').fill('Tuesday');
  await pressButton(page, 'Add option');
  await pressButton(page, 'Send poll');
  await captureScreen(page, 'chat-new-poll');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await chat.chooseChatAction(page, 'Group info');
  await captureScreen(page, 'group-info');
  await page.getByRole('button', { name: 'Tomasz' }).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'group-member-menu');
  await chat.chooseSheetAction(page, 'Make administrator');
  await pressButton(page, 'Rename group');
  await getField(page, 'Group name').fill('Flood recovery');
  await captureScreen(page, 'group-rename');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add members');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'group-add-members');
  await pressButton(page, 'Back');
  await pressButton(page, 'Leave group');
  await pressButton(page, 'Leave');
  await chat.openChat(page, 'Flood recovery');
  await captureScreen(page, 'chat-left-group');
});

test('attachments and voice', async ({ openPhone, clients }) => {
  const { page } = await openSignedInPhone(openPhone, 'Amara Okafor');
  await chat.startChat(page, (await clients.create('Priya Nair')).profile.email);
  await captureScreen(page, 'chat-empty');

  await chat.pickFiles(page, 'Photo or video', [PHOTO_FILE, await recordVideoFile(page)]);
  await getField(page, 'Caption').fill('The east bank this morning');
  await captureScreen(page, 'chat-send-files');
  await pressButton(page, 'Send');
  await expect(page.getByRole('img', { name: 'Delivered' })).toHaveCount(2);
  await captureScreen(page, 'chat-media');
  for (const [fileName, screenName] of [
    ['East bank.jpg', 'chat-photo-viewer'],
    ['Drone survey.webm', 'chat-video-viewer'],
  ] as const) {
    await pressButton(page, `Open ${fileName}`);
    await expect(page.getByRole('button', { name: 'Share' })).toBeEnabled();
    await captureScreen(page, screenName);
    await pressButton(page, 'Close');
  }

  await page.getByRole('button', { name: 'Record a voice message' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await captureScreen(page, 'chat-voice-held');
  await page.mouse.move(360, 600, { steps: 4 });
  await page.mouse.up();
  await captureScreen(page, 'chat-voice-locked');
  await pressButton(page, 'Stop recording');
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
  await captureScreen(page, 'chat-voice-draft');
  await pressButton(page, 'Send');
  await pressButton(page, 'Emoji');
  await chat.pickEmoji(page, '😀');
  await pressButton(page, 'Send');
  await expect(chat.getMessage(page, '😀')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'chat-emoji');
});

test('long conversation', async ({ openPhone, clients }) => {
  const { page, user } = await openSignedInPhone(openPhone, 'Amara Okafor');
  const tomasz = await clients.create('Tomasz Wójcik');
  const conversationId = openConversationWithUser(tomasz, user);
  await sendText(
    tomasz,
    conversationId,
    'Readings follow. Live chart: https://gauges.agency.example/north',
  );
  await chat.openChat(page, 'Tomasz');
  await pressButton(page, 'Back');
  for (let index = 1; index <= 130; index++)
    await sendText(tomasz, conversationId, `Station ${index} is steady`);
  await chat.openChat(page, 'Station 130');
  await expect(page.getByText('Unread messages')).toBeInViewport();
  await captureScreen(page, 'chat-unread');
  await pressButton(page, 'Go to the latest message');
  await expect(chat.getMessage(page, 'Station 130')).toBeInViewport();

  await chat.chooseChatAction(page, 'Search');
  await captureScreen(page, 'chat-search');
  await page.getByRole('searchbox').fill('station 42');
  await page.getByRole('button', { name: 'Station 42' }).click();
  await expect(chat.getMessage(page, 'Station 42')).toBeInViewport();
  await captureScreen(page, 'chat-search-result');

  await chat.openMessageMenu(page, 'Station 45');
  await chat.chooseSheetAction(page, 'Reply');
  await chat.sendText(page, 'Please check https://gauges.agency.example/45');
  await expect(chat.getMessage(page, 'Please check')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'chat-link');
  await page.getByRole('button', { name: 'Station 45' }).click();
  await expect(chat.getMessage(page, 'Station 46')).toBeInViewport();
});
