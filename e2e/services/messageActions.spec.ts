import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  createPair,
  downloadAttachment,
  expect,
  expectConversation,
  expectMessage,
  expectSoon,
  expectTexts,
  getMessage,
  listMessages,
  listNoticeTypes,
  openConversation,
  queueFile,
  sendText,
  test,
  type NodeClient,
} from '../support/messaging';

const MINUTE_MS = 60 * 1000;

async function readDatabaseFiles({ directory }: NodeClient) {
  const names = (await readdir(directory)).filter((name) => name.includes('.db'));
  return (
    await Promise.all(names.map((name) => readFile(path.join(directory, name), 'latin1')))
  ).join('');
}

test('a reply, a reaction and an edit reach the other side', async ({ clients }) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  const messageId = await sendText(sender, conversationId, 'Brief at nine');
  await expectTexts(recipient, conversationId, ['Brief at nine']);

  await recipient.messaging.messages.setReaction(messageId, '👍');
  const replyId = await recipient.messaging.messages.sendMessage(
    conversationId,
    { kind: 'text', text: 'Noted' },
    { replyToId: messageId },
  );
  await sender.messaging.messages.editMessage(messageId, 'Brief at ten');

  const content = { text: 'Brief at ten' };
  for (const client of [sender, recipient]) {
    await expectMessage(client, messageId, {
      content,
      isEdited: true,
      reactions: [{ emoji: '👍', userIds: [recipient.profile.id] }],
    });
    await expectMessage(client, replyId, { quote: { original: { content } } });
  }
});

test('a forwarded file stays when the original is deleted for everyone', async ({ clients }) => {
  const [{ sender, recipient, conversationId }, colleague] = await Promise.all([
    createPair(clients),
    clients.create('Priya Nair'),
  ]);
  const photo = randomBytes(1000);
  const messageId = await queueFile(sender, conversationId, 'gauge.jpg', photo);
  await expectTexts(recipient, conversationId, ['[file]']);
  const targetId = openConversation(recipient, colleague);

  await recipient.messaging.messages.forwardMessage(messageId, [targetId]);
  await sender.messaging.messages.deleteForEveryone(messageId);

  await expectTexts(recipient, conversationId, ['[deleted]']);
  await expectTexts(colleague, targetId, ['[file]']);
  const [forwarded] = listMessages(colleague, targetId);
  expect(forwarded!.isForwarded).toBe(true);
  expect(await downloadAttachment(colleague, forwarded!.id)).toEqual(photo);
});

test('an expired message leaves no text in quotes, search or the database file', async ({
  clients,
}) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  await sender.messaging.conversations.setTimer(conversationId, 3600);
  const messageId = await sendText(sender, conversationId, 'kingfisher');
  await sender.messaging.conversations.setTimer(conversationId, null);
  await expectSoon(() => listNoticeTypes(recipient, conversationId)).toHaveLength(2);
  recipient.messaging.conversations.markRead(conversationId);
  const replyId = await recipient.messaging.messages.sendMessage(
    conversationId,
    { kind: 'text', text: 'Noted' },
    { replyToId: messageId },
  );
  await expectMessage(sender, messageId, { state: 'read' });
  expect(await readDatabaseFiles(sender)).toContain('kingfisher');

  clients.advanceClock(61 * MINUTE_MS);

  for (const client of [sender, recipient]) {
    await expectTexts(client, conversationId, ['Noted']);
    expect(getMessage(client, replyId)!.quote).toEqual({ messageId, original: null });
    expect(client.messaging.queries.searchMessages({ text: 'king', limit: 10 })).toEqual([]);
    expect((await readDatabaseFiles(client)).includes('kingfisher')).toBe(false);
  }
});

test('a message that arrives after the last-read one expired is unread', async ({ clients }) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  await sender.messaging.conversations.setTimer(conversationId, 3600);
  await sendText(sender, conversationId, 'old');
  await expectTexts(recipient, conversationId, ['old']);
  recipient.messaging.conversations.markRead(conversationId);
  clients.advanceClock(61 * MINUTE_MS);
  await expectTexts(recipient, conversationId, []);

  const messageId = await sendText(sender, conversationId, 'new');

  await expectConversation(recipient, conversationId, {
    unreadCount: 1,
    lastMessage: { id: messageId },
  });
  expect(recipient.messaging.queries.getFirstUnreadMessageId(conversationId)).toBe(messageId);
});

test('an incoming message raises one event, and reading it dismisses that', async ({ clients }) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  const events: unknown[] = [];
  recipient.messaging.onIncomingMessage((message) => events.push(message));
  recipient.messaging.onMessagesDismissed((ids) => events.push(ids));

  const id = await sendText(sender, conversationId, 'Hello');
  await expectTexts(recipient, conversationId, ['Hello']);
  recipient.messaging.conversations.markRead(conversationId);

  expect(events).toMatchObject([
    { id, conversationTitle: 'Ana Silva', isDisappearing: false },
    [id],
  ]);
});

test('a peer shows as online, and as typing until their message arrives', async ({ clients }) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  const { activity } = recipient.messaging;
  await sendText(sender, conversationId, 'one');
  await expectTexts(recipient, conversationId, ['one']);

  activity.watchPresence(sender.profile.id);
  await expectSoon(() => activity.isOnline(sender.profile.id)).toBe(true);
  sender.messaging.activity.reportTyping(conversationId);
  await expectSoon(() => activity.getTypingUserIds(conversationId)).toEqual([sender.profile.id]);
  await sendText(sender, conversationId, 'two');

  await expectTexts(recipient, conversationId, ['one', 'two']);
  expect(activity.getTypingUserIds(conversationId)).toEqual([]);
});
