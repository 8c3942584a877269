import type { Page } from '@playwright/test';

import {
  getField,
  openSignedInPhone,
  openSignedOut,
  pressButton,
  type TestUser,
} from '../support/accounts';
import * as chat from '../support/chat';
import { scheduleMeeting } from '../support/meetings';
import { expect, sendText, test } from '../support/messaging';
import { captureLanguages } from '../support/screenshots';
import { openConversationWithUser, sendDocument } from './chatData';

const DAY_MS = 86_400_000;

const SAMPLES = [
  {
    languages: ['ar'],
    senderName: 'ليلى منصور',
    title: 'الاستجابة للفيضانات',
    question: 'هل تقرير منسوب المياه في الحوض الشمالي جاهز للمراجعة؟',
    answer: 'نعم، سأرسله اليوم.',
  },
  {
    languages: ['fr', 'es', 'de'],
    senderName: 'Friederike Brandt',
    title: 'Lagezentrum Hochwasser',
    question: 'Ist der Pegelbericht für das nördliche Einzugsgebiet fertig?',
    answer: 'Ja, ich sende ihn heute.',
  },
];

async function scheduleSampleMeetings(host: TestUser, title: string) {
  await scheduleMeeting(host, { title, e2ee: true });
  const tomorrow = new Date(Date.now() + DAY_MS);
  await scheduleMeeting(host, { recurrence: 'weekly', occurrence_count: 2 }, tomorrow);
}

test('sign-in screen in each language', async ({ openPhone }) => {
  const page = await openPhone();
  await openSignedOut(page);
  await expect(getField(page, 'E-mail')).toBeVisible();
  await captureLanguages(page, 'languages-sign-in', ['fr', 'es', 'de', 'ar']);
});

for (const { languages, senderName, title, question, answer } of SAMPLES) {
  async function captureWithText(page: Page, text: string, name: string) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await captureLanguages(page, `languages-${name}`, languages);
  }

  test(`main screens in ${languages.join(', ')}`, async ({ openPhone, clients }) => {
    const { page, user } = await openSignedInPhone(openPhone, 'Amara Okafor');
    const sender = await clients.create(senderName);
    await sendText(sender, openConversationWithUser(sender, user), 'Are you on your way?');
    const groupId = await sender.messaging.groups.createGroup(title, [user.id]);
    await sendDocument(sender, groupId, 'Statement.pdf');
    await sendText(sender, groupId, question);
    await scheduleSampleMeetings(user, title);
    await captureWithText(page, question, 'chats');

    await chat.openChat(page, title);
    await chat.sendText(page, answer);
    await captureWithText(page, answer, 'conversation');
    await pressButton(page, 'Back');

    await page.getByRole('tab', { name: 'Settings' }).click();
    await captureWithText(page, 'Appearance', 'settings');
    await page.getByRole('tab', { name: 'Meetings' }).click();
    await captureWithText(page, 'Flood response briefing', 'meetings');
    await pressButton(page, 'Schedule');
    await captureWithText(page, 'Time zone', 'schedule');
  });
}
