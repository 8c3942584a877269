import { decodeBase64 } from '@/shared/services/crypto/encoding';
import { catchProtocolError } from '@/shared/services/crypto/primitives';
import { decodeGroupMessage, decryptGroupMessage } from '@/shared/services/crypto/senderKeys';
import { senderKeys } from '@/shared/services/database/schema';
import { encodeMessageContext } from '@/shared/services/messaging/payloads';

import {
  createGroup,
  expect,
  expectConversation,
  expectMessage,
  expectSoon,
  expectTexts,
  getConversation,
  getMessage,
  listNoticeTypes,
  listTexts,
  queueText,
  reinstall,
  sendText,
  test,
  type NodeClient,
} from '../support/messaging';
import { queryServerDatabase } from '../support/stack';

async function fetchStoredMessage(messageId: string) {
  const [row] = await queryServerDatabase(
    `SELECT id, conversation_id AS "conversationId", sender_id AS "senderId",
            sender_device_id AS "senderDeviceId", kind, disappear_seconds AS "disappearSeconds",
            encode(ciphertext, 'base64') AS ciphertext
     FROM messaging_message WHERE id = $1`,
    [messageId],
  );
  return {
    context: encodeMessageContext(row as never),
    message: decodeGroupMessage(decodeBase64(row!.ciphertext)),
  };
}

/** Tries every sender key that the client holds on the ciphertext in the server's database. */
async function canDecrypt(client: NodeClient, messageId: string) {
  const { database, platform } = client.services;
  const { context, message } = await fetchStoredMessage(messageId);
  return database
    .select()
    .from(senderKeys)
    .all()
    .some(({ state }) =>
      catchProtocolError(() => decryptGroupMessage(platform.crypto, state, context, message)),
    );
}

test('every member reads what each of them sends', async ({ clients }) => {
  const { everyone, groupId } = await createGroup(clients);

  for (const client of everyone) await sendText(client, groupId, client.profile.displayName);

  for (const client of everyone)
    await expectTexts(client, groupId, ['Ana Silva', 'Kenji Sato', 'Priya Nair']);
});

test('a removed member cannot decrypt the next message', async ({ clients }) => {
  const { administrator, member, otherMember: removed, groupId } = await createGroup(clients);
  await sendText(member, groupId, 'first');
  await expectTexts(removed, groupId, ['first']);
  removed.setOnline(false);
  expect(await canDecrypt(removed, await sendText(member, groupId, 'before'))).toBe(true);
  // The sender is offline during the removal, so it first encrypts for the old roster.
  member.setOnline(false);
  const messageId = await queueText(member, groupId, 'after');

  await administrator.messaging.groups.removeMember(groupId, removed.profile.id);
  member.setOnline(true);

  await expectTexts(administrator, groupId, ['first', 'before', 'after']);
  removed.setOnline(true);
  await expectConversation(removed, groupId, { sendRestriction: 'notMember' });
  expect(listTexts(removed, groupId)).toEqual(['first', 'before']);
  expect(await canDecrypt(removed, messageId)).toBe(false);
});

test('a newcomer gets the name and timer, and cannot decrypt earlier messages', async ({
  clients,
}) => {
  const [{ administrator, groupId }, newcomer] = await Promise.all([
    createGroup(clients),
    clients.create('Lena Fischer'),
  ]);
  const earlierId = await sendText(administrator, groupId, 'earlier');
  await administrator.messaging.conversations.setTimer(groupId, 86_400);
  await administrator.messaging.groups.renameGroup(groupId, '  Flood   recovery ');

  await administrator.messaging.groups.addMembers(groupId, [newcomer.profile.id]);
  await sendText(administrator, groupId, 'later');

  await expectTexts(newcomer, groupId, ['later']);
  expect(getConversation(newcomer, groupId)).toMatchObject({
    title: 'Flood recovery',
    memberCount: 4,
    disappearSeconds: 86_400,
  });
  expect(listNoticeTypes(newcomer, groupId)).toEqual(['membersAdded']);
  expect(await canDecrypt(newcomer, earlierId)).toBe(false);
});

test('a sender key is replaced after seven days', async ({ clients }) => {
  const { administrator, member, groupId } = await createGroup(clients);
  const messageIds = [
    await sendText(administrator, groupId, 'one'),
    await sendText(administrator, groupId, 'two'),
  ];

  clients.advanceClock(7 * 24 * 60 * 60 * 1000);
  messageIds.push(await sendText(administrator, groupId, 'three'));

  const [first, second, third] = (await Promise.all(messageIds.map(fetchStoredMessage))).map(
    ({ message }) => message.keyId,
  );
  expect(second).toBe(first);
  expect(third).not.toBe(first);
  await expectTexts(member, groupId, ['one', 'two', 'three']);
});

test('concurrent changes by two administrators both apply', async ({ clients }) => {
  const { administrator, member, otherMember, groupId } = await createGroup(clients);
  await expect(member.messaging.groups.renameGroup(groupId, 'Pumps')).rejects.toMatchObject({
    code: 'not_administrator',
  });
  await administrator.messaging.groups.setAdministrator(groupId, member.profile.id, true);

  await Promise.all([
    member.messaging.groups.renameGroup(groupId, 'Pumps'),
    administrator.messaging.groups.removeMember(groupId, otherMember.profile.id),
  ]);

  for (const client of [administrator, member])
    await expectConversation(client, groupId, { title: 'Pumps', memberCount: 2 });
});

test('three vote A and one changes to B, which gives 2:1 on every device', async ({ clients }) => {
  const { administrator, member, everyone, groupId } = await createGroup(clients);
  const poll = {
    kind: 'poll',
    question: 'Where?',
    options: ['A', 'B'],
    isMultipleChoice: false,
  } as const;
  const pollId = await administrator.messaging.messages.sendMessage(groupId, {
    ...poll,
    options: [...poll.options],
  });
  for (const client of everyone) {
    await expectMessage(client, pollId, { content: poll });
    await client.messaging.messages.castVote(pollId, [0]);
  }

  await member.messaging.messages.castVote(pollId, [1]);

  for (const client of everyone) {
    await expectSoon(() =>
      getMessage(client, pollId)!.pollResults!.voterIds.map((ids) => ids.length),
    ).toEqual([2, 1]);
  }
});

test('a member whose key changed reads again only after an administrator approves it', async ({
  clients,
}) => {
  const { administrator, member, groupId } = await createGroup(clients);
  const reinstalled = await reinstall(clients, member);
  await expectConversation(reinstalled, groupId, { sendRestriction: 'awaitingApproval' });
  await sendText(administrator, groupId, 'before approval');
  expect(listNoticeTypes(administrator, groupId)).toEqual(['groupCreated', 'keyChanged']);

  await administrator.messaging.groups.approveMemberKey(groupId, reinstalled.profile.id);
  await sendText(administrator, groupId, 'after approval');
  await expectConversation(reinstalled, groupId, { sendRestriction: null });
  await sendText(reinstalled, groupId, 'back');

  await expectTexts(administrator, groupId, ['before approval', 'after approval', 'back']);
  await expectTexts(reinstalled, groupId, ['[undecryptable]', 'after approval', 'back']);
});

test('the earliest member succeeds an administrator who deleted their account', async ({
  clients,
}) => {
  const { administrator, member, otherMember, groupId } = await createGroup(clients);
  const [expectedId] = [member.profile.id, otherMember.profile.id].sort();

  await administrator.app.session.deleteAccount();

  for (const client of [member, otherMember]) {
    await expectSoon(() => client.messaging.queries.listMembers(groupId)).toMatchObject([
      { id: expectedId, isAdministrator: true },
      { isAdministrator: false },
    ]);
  }
});

test('a member who left and is added again misses only what lay between', async ({ clients }) => {
  const { administrator, member, groupId } = await createGroup(clients);
  await sendText(administrator, groupId, 'first');
  await member.messaging.groups.leaveGroup(groupId);
  await sendText(administrator, groupId, 'between');

  await administrator.messaging.groups.addMembers(groupId, [member.profile.id]);
  await sendText(administrator, groupId, 'again');

  await expectTexts(member, groupId, ['first', 'again']);
});
