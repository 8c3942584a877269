import { expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { createHttpClient, type Schemas } from '@/shared/services/api';
import { createMeetingsApi } from '@/shared/services/api/meetings';

import { createTestUser, openAsUser, openSignedOut, type TestUser } from './accounts';
import type { OpenPhone } from './fixtures';
import { recordPeerConnections } from './media';
import { stackConfig } from './stack';

type Meeting = Schemas['Meeting'];
type Plan = Schemas['ScheduleRequest'];

export const AUDIO_ONLY = { hasCamera: false };

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** A tile's label starts with the participant's name. */
export function getTile(page: Page, label: string) {
  return page.getByRole('img', { name: new RegExp(`^${label}`) });
}

export function getMeetingsApi(user: TestUser) {
  return createMeetingsApi(
    createHttpClient(stackConfig.serverUrl, user.session.tokens.access_token),
  );
}

export function getInvitePath(meeting: Pick<Meeting, 'invite_url'>) {
  return new URL(meeting.invite_url).pathname;
}

export function createMeetingPlan(overrides: Partial<Plan> = {}, start = new Date()): Plan {
  return {
    title: 'Flood response briefing',
    start_date: start.toISOString().slice(0, 10),
    start_time: start.toISOString().slice(11, 16),
    time_zone: 'UTC',
    duration_min: 45,
    e2ee: false,
    waiting_room: false,
    invitee_ids: [],
    recurrence: 'none',
    occurrence_count: 1,
    ...overrides,
  };
}

export async function scheduleMeeting(host: TestUser, plan?: Partial<Plan>, start?: Date) {
  const { meeting } = await getMeetingsApi(host).scheduleMeeting(createMeetingPlan(plan, start));
  return meeting;
}

export async function openMemberPhone(
  openPhone: OpenPhone,
  displayName: string,
  options?: BrowserContextOptions,
) {
  const [page, user] = await Promise.all([openPhone(options), createTestUser(displayName)]);
  await recordPeerConnections(page);
  await openAsUser(page, user);
  await page.getByRole('tab', { name: 'Meetings' }).click();
  return { page, user };
}

/** Opens Pre-join from the invite link, with the name filled in. */
export async function openGuestPhone(
  openPhone: OpenPhone,
  meeting: Meeting,
  name = 'Guest A',
  options?: BrowserContextOptions,
) {
  const page = await openPhone(options);
  await recordPeerConnections(page);
  await openSignedOut(page, getInvitePath(meeting));
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  return page;
}

export async function submitPreJoin(page: Page, { hasCamera = true } = {}) {
  if (!hasCamera) await getButton(page, 'Turn camera off').click();
  await expect(getButton(page, hasCamera ? 'Turn camera off' : 'Turn camera on')).toBeVisible();
  await getButton(page, 'Join meeting').click();
  await expect(getButton(page, 'Leave meeting')).toBeVisible();
}

export async function expectConnected(page: Page, timeout?: number) {
  await expect(page.getByText(/^\d+:\d\d( · \w.*)?$/).filter({ visible: true })).toBeVisible({
    timeout,
  });
}

export async function joinFromList(page: Page, title: string, options?: { hasCamera: boolean }) {
  await getButton(page, `Join ${title}`).click();
  await submitPreJoin(page, options);
}

/** Returns a host who is connected to a new meeting. */
export async function startMeeting(
  openPhone: OpenPhone,
  plan: Partial<Plan> = {},
  options?: { hasCamera: boolean },
) {
  const { page, user } = await openMemberPhone(openPhone, 'Amara Okafor');
  const meeting = await scheduleMeeting(user, plan);
  await joinFromList(page, meeting.title, options);
  await expectConnected(page);
  return { host: page, hostUser: user, meeting };
}

export async function chooseMoreOption(page: Page, label: string) {
  await getButton(page, 'More options').click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

export async function closeSheet(page: Page) {
  await page.mouse.click(180, 10);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Chooses a host's action on a participant, and confirms it. */
export async function confirmHostAction(host: Page, name: string, action: string) {
  await getButton(host, 'Host controls').click();
  await getButton(host, `Options for ${name}`).click();
  await getButton(host, action).click();
  await host.getByRole('alertdialog').getByRole('button', { name: action }).click();
}
