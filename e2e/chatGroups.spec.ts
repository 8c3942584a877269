import type { Page } from '@playwright/test';

import { getField, openSignedInPhone, pressButton } from './support/accounts';
import {
  chooseChatAction,
  chooseSheetAction,
  getMessageState,
  selectPerson,
  sendText,
} from './support/chat';
import {
  expect,
  expectConversation,
  expectSoon,
  expectTexts,
  listMessages,
  test,
  type NodeClient,
} from './support/messaging';

/** Creates the group through the screens, and resolves with its id once `member` has it. */
async function createGroupWith(page: Page, member: NodeClient) {
  await pressButton(page, 'New group');
  await selectPerson(page, member.profile.email);
  await pressButton(page, 'Next');
  await getField(page, 'Group name').fill('Flood response');
  await pressButton(page, 'Create group');
  const listGroupIds = () =>
    member.messaging.queries.listConversationIds({ filter: 'groups', limit: 1 });
  await expectSoon(listGroupIds).toHaveLength(1);
  return listGroupIds()[0]!;
}

test('an added member receives only later messages', async ({ openPhone, clients }) => {
  const { page } = await openSignedInPhone(openPhone, 'Amara Okafor');
  const groupId = await createGroupWith(page, await clients.create('Kenji Sato'));
  const newMember = await clients.create('Priya Nair');
  await sendText(page, 'Before Priya');
  await expect(getMessageState(page, 'Before Priya', 'Delivered')).toBeVisible();

  await chooseChatAction(page, 'Group info');
  await pressButton(page, 'Add members');
  await selectPerson(page, newMember.profile.email);
  await pressButton(page, 'Add to group');
  await expect(page.getByRole('heading', { name: 'Members · 3' })).toBeVisible();
  await pressButton(page, 'Back');
  await sendText(page, 'Welcome');

  await expectTexts(newMember, groupId, ['Welcome']);
});

test('an administrator removes a member', async ({ openPhone, clients }) => {
  const { page } = await openSignedInPhone(openPhone, 'Amara Okafor');
  const member = await clients.create('Kenji Sato');
  const groupId = await createGroupWith(page, member);

  await chooseChatAction(page, 'Group info');
  await page.getByRole('button', { name: 'Kenji Sato' }).click();
  await chooseSheetAction(page, 'Remove from group');
  await pressButton(page, 'Remove');

  await expectConversation(member, groupId, { sendRestriction: 'notMember' });
});

test('a poll counts the votes of every member', async ({ openPhone, clients }) => {
  const { page } = await openSignedInPhone(openPhone, 'Amara Okafor');
  const member = await clients.create('Kenji Sato');
  const groupId = await createGroupWith(page, member);
  await pressButton(page, 'Attach');
  await chooseSheetAction(page, 'Poll');
  await getField(page, 'Question').fill('Where do we stage the pumps?');
  await getField(page, 'Option 1').fill('North depot');
  await getField(page, 'Option 2').fill('Mill Lane');
  await pressButton(page, 'Send poll');
  await expectTexts(member, groupId, ['[poll]']);

  await member.messaging.messages.castVote(listMessages(member, groupId).at(-1)!.id, [1]);
  await page.getByRole('radio', { name: 'Mill Lane' }).click();

  await expect(page.getByRole('radio', { name: 'Mill Lane, 2 votes' })).toBeChecked();
});
