import type { Page } from '@playwright/test';

import { createTestUser, openSignedOut } from './support/accounts';
import { expect, test } from './support/fixtures';
import { expectAudio } from './support/media';
import {
  AUDIO_ONLY,
  expectConnected,
  getButton,
  getInvitePath,
  joinFromList,
  openMemberPhone,
  scheduleMeeting,
  startMeeting,
  submitPreJoin,
} from './support/meetings';
import { stackConfig } from './support/stack';

async function pickStart(page: Page, label: string, value: string) {
  await getButton(page, new RegExp(`^${label},`)).click();
  await page.getByRole('textbox', { name: label }).fill(value);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function submitAddress(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Link or code' }).fill(text);
  await getButton(page, 'Continue').click();
}

test('a weekly meeting in another time zone is scheduled, edited and cancelled', async ({
  openPhone,
}) => {
  const { page } = await openMemberPhone(openPhone, 'Amara Okafor', { timezoneId: 'Asia/Tokyo' });
  await getButton(page, 'Schedule').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Weekly operations');
  await pickStart(page, 'Date', new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10));
  await pickStart(page, 'Starts', '09:00');
  await getButton(page, /^Time zone,/).click();
  await page.getByPlaceholder('Search by city').fill('nairobi');
  await page.getByRole('radio', { name: 'Nairobi' }).click();
  await getButton(page, /^Repeat,/).click();
  await page.getByRole('radio', { name: 'Every week' }).click();
  await getButton(page, 'Schedule meeting').click();
  await expect(page.getByText('15:00 – 15:30 · 09:00 Nairobi time')).toBeVisible();

  await getButton(page, 'Edit').click();
  await pickStart(page, 'Starts', '10:00');
  await getButton(page, 'Save').click();
  await expect(page.getByText('16:00 – 16:30 · 10:00 Nairobi time')).toBeVisible();

  await getButton(page, 'Cancel this and later meetings').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel meeting' }).click();
  await expect(page.getByText('No meetings yet')).toBeVisible();
});

test('invitees of a high-security room agree a key without the host', async ({ openPhone }) => {
  const { page: host } = await openMemberPhone(openPhone, 'Amara Okafor');
  const invitees = [
    await openMemberPhone(openPhone, 'Priya Nair'),
    await openMemberPhone(openPhone, 'Kenji Sato'),
  ];
  await getButton(host, 'Schedule').click();
  await host.getByRole('textbox', { name: 'Title' }).fill('Security review');
  const [date, time] = await host.evaluate(() =>
    new Date().toLocaleString('sv').slice(0, 16).split(' '),
  );
  await pickStart(host, 'Date', date!);
  await pickStart(host, 'Starts', time!);
  await getButton(host, /^Invitees,/).click();
  for (const { user } of invitees) {
    await host.getByRole('dialog').getByPlaceholder(/./).fill(user.email);
    await host.getByText(user.email).click();
  }
  await getButton(host, 'Done').click();
  await host.getByRole('switch', { name: 'High-security room' }).click();
  await getButton(host, 'Schedule meeting').click();
  await expect(getButton(host, 'Start meeting')).toBeVisible();

  for (const { page } of invitees) await joinFromList(page, 'Security review', AUDIO_ONLY);

  for (const { page } of invitees) await expectAudio(page);
});

test('a link to another server is confirmed, and never gets the account token', async ({
  openPhone,
}) => {
  const { meeting } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  const { page } = await openMemberPhone(openPhone, 'Priya Nair');
  // To the app, the test server under its other name is another server.
  const otherHost = `localhost:${stackConfig.ports.server}`;
  const authorizations: string[] = [];
  page.on('request', (request) => {
    if (new URL(request.url()).host === otherHost)
      authorizations.push(request.headers().authorization ?? '');
  });

  await getButton(page, 'Join').click();
  await submitAddress(page, `Join: ${meeting.invite_url.replace('127.0.0.1', 'localhost')}.`);
  await expect(page.getByText(`Join a meeting on ${otherHost}?`)).toBeVisible();
  expect(authorizations).toEqual([]);
  await getButton(page, 'Continue as a guest').click();
  await submitPreJoin(page, AUDIO_ONLY);

  await expectConnected(page);
  expect(authorizations.length).toBeGreaterThan(1);
  for (const authorization of authorizations) expect(authorization).toMatch(/^$|^Bearer guest\./);
});

test('a guest who types the code of an encrypted room is told why they cannot join', async ({
  openPhone,
}) => {
  const { code } = await scheduleMeeting(await createTestUser('Amara Okafor'), { e2ee: true });
  const guest = await openPhone();
  await openSignedOut(guest);

  await getButton(guest, 'Join a meeting').click();
  await submitAddress(guest, ` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(
    guest.getByText(/end-to-end encrypted, so guests and SIP room systems can’t join/),
  ).toBeVisible();
});

test('a mistyped link has a screen of its own', async ({ openPhone }) => {
  const meeting = await scheduleMeeting(await createTestUser('Amara Okafor'));
  const guest = await openPhone();

  await openSignedOut(guest, getInvitePath(meeting).slice(0, -1));

  await expect(guest.getByRole('heading', { name: 'Meeting not found' })).toBeVisible();
});
