import type { Page } from '@playwright/test';

import { resources } from '@/i18n/resources';

import {
  getField,
  openSignedInPhone,
  openSignedOut,
  pressButton,
  type TestUser,
} from '../support/accounts';
import { getMessage } from '../support/chat';
import { scheduleMeeting } from '../support/meetings';
import { expect, sendText, test } from '../support/messaging';
import { captureScreen } from '../support/screenshots';
import { openConversationWithUser, sendDocument } from './chatData';

const DAY_MS = 86_400_000;

const SAMPLES = [
  {
    language: 'ar',
    direction: 'rtl',
    senderName: 'ليلى منصور',
    title: 'الاستجابة للفيضانات',
    question: 'هل تقرير منسوب المياه في الحوض الشمالي جاهز للمراجعة؟',
    answer: 'نعم، سأرسله اليوم.',
  },
  {
    language: 'de',
    direction: 'ltr',
    senderName: 'Friederike Brandt',
    title: 'Lagezentrum Hochwasser',
    question: 'Ist der Pegelbericht für das nördliche Einzugsgebiet fertig?',
    answer: 'Ja, ich sende ihn heute.',
  },
] as const;

async function switchLanguage(page: Page, language: string, direction: string) {
  const entries = {
    layoutDirection: direction,
    'preferences.interfaceLanguage': JSON.stringify(language),
  };
  await page.evaluate((newEntries) => void Object.assign(localStorage, newEntries), entries);
  await page.reload();
}

async function scheduleSampleMeetings(host: TestUser, title: string) {
  await scheduleMeeting(host, { title, e2ee: true });
  const tomorrow = new Date(Date.now() + DAY_MS);
  await scheduleMeeting(host, { recurrence: 'weekly', occurrence_count: 2 }, tomorrow);
}

for (const { language, direction, senderName, title, question, answer } of SAMPLES) {
  const { auth, chats, common, meetings, settings } = resources[language];

  async function captureWithText(page: Page, text: string, name: string) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await captureScreen(page, `${language}-${name}`);
  }

  test(`sign-in screen in ${language}`, async ({ openPhone }) => {
    const page = await openPhone();
    await openSignedOut(page);
    await expect(getField(page, 'E-mail')).toBeVisible();
    await switchLanguage(page, language, direction);
    await captureWithText(page, auth.signIn.title, 'sign-in');
  });

  test(`main screens in ${language}`, async ({ openPhone, clients }) => {
    const { page, user } = await openSignedInPhone(openPhone, 'Amara Okafor');
    const sender = await clients.create(senderName);
    await sendText(sender, openConversationWithUser(sender, user), 'Are you on your way?');
    const groupId = await sender.messaging.groups.createGroup(title, [user.id]);
    await sendDocument(sender, groupId, 'Statement.pdf');
    await sendText(sender, groupId, question);
    await scheduleSampleMeetings(user, title);
    await switchLanguage(page, language, direction);
    await captureWithText(page, question, 'chats');

    await page.getByRole('button', { name: title }).click();
    await getField(page, chats.composer.placeholder).fill(answer);
    await pressButton(page, chats.composer.send);
    await expect(getMessage(page, answer)).toBeVisible();
    await captureScreen(page, `${language}-conversation`);
    await pressButton(page, common.actions.back);

    await page.getByRole('tab', { name: common.tabs.Settings }).click();
    await captureWithText(page, settings.appearance.title, 'settings');
    await page.getByRole('tab', { name: common.tabs.Meetings }).click();
    await captureWithText(page, 'Flood response briefing', 'meetings');
    await pressButton(page, meetings.list.schedule);
    await captureWithText(page, meetings.schedule.timeZone, 'schedule');
  });
}
