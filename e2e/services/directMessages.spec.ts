import { randomBytes } from 'node:crypto';

import { createTestUser } from '../support/accounts';
import { SocketProxy } from '../support/faults';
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
  listTexts,
  openConversation,
  queueFile,
  queueText,
  sendText,
  test,
} from '../support/messaging';
import { queryServerDatabase } from '../support/stack';

test('a text is delivered, then read, and the server stores only ciphertext', async ({
  clients,
}) => {
  const { sender, recipient, conversationId } = await createPair(clients);

  const messageId = await queueText(sender, conversationId, 'The north gauge is steady');

  await expectMessage(sender, messageId, { state: 'delivered' });
  await expectConversation(recipient, conversationId, { title: 'Ana Silva', unreadCount: 1 });
  expect(listTexts(recipient, conversationId)).toEqual(['The north gauge is steady']);
  const [row] = await queryServerDatabase(
    'SELECT ciphertext FROM messaging_message WHERE id = $1',
    [messageId],
  );
  expect(row.ciphertext.toString('latin1')).not.toContain('north gauge');
  recipient.messaging.conversations.markRead(conversationId);
  await expectMessage(sender, messageId, { state: 'read' });
});

test('three first messages queued offline survive a restart and arrive in order', async ({
  clients,
}) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  sender.setOnline(false);
  for (const text of ['one', 'two', 'three']) await queueText(sender, conversationId, text);

  await sender.restart();
  expect(listMessages(sender, conversationId).map(({ state }) => state)).toEqual([
    'queued',
    'queued',
    'queued',
  ]);
  sender.setOnline(true);

  await expectTexts(recipient, conversationId, ['one', 'two', 'three']);
});

test('a lost acknowledgement causes an identical resend and one message on each side', async ({
  clients,
}) => {
  const proxy = new SocketProxy();
  const { sender, recipient, conversationId } = await createPair(clients, { sender: proxy });
  proxy.transform = (frame) => {
    if (frame.type !== 'message.ack') return [frame];
    proxy.transform = (laterFrame) => [laterFrame];
    proxy.disconnect();
    return [];
  };

  await sendText(sender, conversationId, 'once');
  await sendText(sender, conversationId, 'next');

  const [first, resend] = proxy.sentFrames.filter(({ type }) => type === 'message.send');
  expect(resend!.data).toEqual(first!.data);
  await expectTexts(recipient, conversationId, ['once', 'next']);
  expect(listTexts(sender, conversationId)).toEqual(['once', 'next']);
});

test('setting the clock back a day does not reorder messages', async ({ clients }) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  await sendText(sender, conversationId, 'A');

  clients.advanceClock(-24 * 60 * 60 * 1000);
  await sendText(sender, conversationId, 'B');

  for (const client of [sender, recipient]) {
    await expectTexts(client, conversationId, ['A', 'B']);
    const [first, second] = listMessages(client, conversationId);
    expect(second!.sentAt).toBeGreaterThanOrEqual(first!.sentAt);
  }
});

test('a message to a user without keys stays queued until they have some', async ({ clients }) => {
  const [sender, user] = await Promise.all([
    clients.create('Ana Silva'),
    createTestUser('Kenji Sato'),
  ]);
  const recipient = await clients.signIn(user.email);
  const conversationId = openConversation(sender, recipient);
  const messageId = await queueText(sender, conversationId, 'Welcome');
  await expectSoon(() =>
    queryServerDatabase('SELECT 1 FROM messaging_conversation WHERE id = $1', [conversationId]),
  ).toHaveLength(1);
  expect(getMessage(sender, messageId)?.state).toBe('queued');

  await recipient.startFresh();

  await expectTexts(recipient, conversationId, ['Welcome']);
});

test('simultaneous first messages and their replies all decrypt', async ({ clients }) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  openConversation(recipient, sender);

  for (const round of [1, 2, 3]) {
    await Promise.all([
      sendText(sender, conversationId, `a${round}`),
      sendText(recipient, conversationId, `b${round}`),
    ]);
  }

  await expectSoon(() => listTexts(sender, conversationId).sort()).toEqual([
    'a1',
    'a2',
    'a3',
    'b1',
    'b2',
    'b3',
  ]);
  await expectTexts(recipient, conversationId, listTexts(sender, conversationId));
});

test('a lost socket event is fetched when the next one shows the gap', async ({ clients }) => {
  const proxy = new SocketProxy();
  const { sender, recipient, conversationId } = await createPair(clients, { recipient: proxy });
  await sendText(sender, conversationId, 'one');
  await expectTexts(recipient, conversationId, ['one']);
  proxy.transform = (frame) =>
    frame.type === 'message.new' && frame.data.sequence === 2 ? [] : [frame];

  await sendText(sender, conversationId, 'two');
  await sendText(sender, conversationId, 'three');

  await expectTexts(recipient, conversationId, ['one', 'two', 'three']);
});

test('a recipient catches up on several pages, and the sender on their receipts', async ({
  clients,
}) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  const texts = Array.from({ length: 230 }, (_, index) => `message ${index}`);
  recipient.setOnline(false);
  for (const text of texts.slice(0, -1)) await queueText(sender, conversationId, text);
  const lastId = await sendText(sender, conversationId, texts.at(-1)!);
  sender.setOnline(false);

  recipient.setOnline(true);
  await expectTexts(recipient, conversationId, texts);
  await expectSoon(() =>
    queryServerDatabase('SELECT state FROM messaging_message WHERE id = $1', [lastId]),
  ).toEqual([{ state: 'delivered' }]);
  sender.setOnline(true);

  await expectSoon(() =>
    listMessages(sender, conversationId).filter(({ state }) => state !== 'delivered'),
  ).toEqual([]);
});

test('a text, a photo and a text queued offline arrive in that order', async ({ clients }) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  const photo = randomBytes(200_000);
  sender.setOnline(false);
  await queueText(sender, conversationId, 'before');
  const photoId = await queueFile(sender, conversationId, 'gauge.jpg', photo);
  await queueText(sender, conversationId, 'after');

  sender.setOnline(true);

  await expectTexts(recipient, conversationId, ['before', '[file]', 'after']);
  expect((await downloadAttachment(recipient, photoId)).equals(photo)).toBe(true);
});

test('an upload over 8 MiB does not hold back a later text', async ({ clients }) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  sender.setOnline(false);
  await queueFile(sender, conversationId, 'survey.jpg', new Uint8Array(8 * 1024 * 1024 + 1));
  await queueText(sender, conversationId, 'after');

  sender.setOnline(true);

  for (const client of [recipient, sender])
    await expectTexts(client, conversationId, ['after', '[file]']);
});

test('a text of exactly 64 KiB arrives, and one more byte is refused', async ({ clients }) => {
  const { sender, recipient, conversationId } = await createPair(clients);
  // JSON escapes each control character as six bytes, which gives the largest possible frame.
  const text = '\u0001'.repeat(64 * 1024);

  await sendText(sender, conversationId, text);

  await expectTexts(recipient, conversationId, [text]);
  await expect(queueText(sender, conversationId, `${text}.`)).rejects.toMatchObject({
    code: 'message_too_long',
  });
});
