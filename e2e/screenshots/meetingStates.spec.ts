import type { Page, Route } from '@playwright/test';

import { scheduleMeeting as scheduleWithAdmissionList } from '@/shared/services/meetings';

import { createTestUser, getField, openSignedInPhone, pressButton } from '../support/accounts';
import { chooseChatAction, readSafetyNumber, startChat } from '../support/chat';
import {
  createMeetingPlan,
  getButton,
  getInvitePath,
  getMeetingsApi,
  openGuestPhone,
  scheduleMeeting,
} from '../support/meetings';
import { expect, reinstall, test } from '../support/messaging';
import { captureScreen } from '../support/screenshots';
import { stackConfig } from '../support/stack';
import { captureWithText } from './meetingScreens';

/** Captures the screen that `openScreen` shows while requests to `path` hang, and once they fail. */
async function captureLoadingAndError(
  page: Page,
  path: string,
  name: string,
  openScreen: () => Promise<unknown>,
) {
  const url = `${stackConfig.serverUrl}${path}`;
  const pendingRoutes: Route[] = [];
  await page.route(url, (route) => pendingRoutes.push(route));
  await page.goto('/');
  await openScreen();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await page.route(url, (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await captureWithText(page, 'Try again', `${name}-error`);
  await page.unroute(url);
}

function refuseGuests(page: Page, code: string, status: number) {
  const json = { type: 'client_error', errors: [{ code, detail: code, attr: null }] };
  return page.route('**/guests', (route) => route.fulfill({ status, json }));
}

test('loading, error and offline states', async ({ openPhone }) => {
  const { page, user } = await openSignedInPhone(openPhone, 'Amara Okafor');
  const meeting = await scheduleMeeting(user);
  const openTab = (name: string) => page.getByRole('tab', { name }).click();

  await captureLoadingAndError(page, '/calls?*', 'calls', () => openTab('Calls'));
  await captureLoadingAndError(page, '/meetings?*', 'meetings-list', () => openTab('Meetings'));
  await captureLoadingAndError(page, `/meetings/${meeting.id}`, 'meetings-details', async () => {
    await openTab('Meetings');
    await page.getByText(meeting.title).click();
  });
  await captureLoadingAndError(page, '/room-devices', 'rooms', async () => {
    await openTab('Meetings');
    await pressButton(page, 'Room devices');
  });

  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await captureWithText(page, /Meetings need a connection/, 'meetings-list-offline');
  await openTab('Calls');
  await captureWithText(page, /Calls need a connection/, 'calls-offline');
});

test('refusals to join', async ({ openPhone }) => {
  const host = await createTestUser('Amara Okafor');
  const meeting = await scheduleMeeting(host);
  const page = await openGuestPhone(openPhone, meeting, 'Guest A', { permissions: [] });

  await refuseGuests(page, 'meeting_full', 409);
  await pressButton(page, 'Join meeting');
  await captureWithText(page, 'Meeting is full', 'meetings-full');

  await refuseGuests(page, 'relay_unavailable', 503);
  await pressButton(page, 'Try again');
  await pressButton(page, 'Join meeting');
  await captureWithText(page, 'Meeting service unavailable', 'meetings-relay-down');

  await getMeetingsApi(host).endMeeting(meeting.id);
  await page.goto(getInvitePath(meeting));
  await captureWithText(page, /This link no longer works/, 'meetings-expired-link');

  await page.route('**/meetings/lookup', () => undefined);
  await page.goto(getInvitePath(meeting));
  await expect(getButton(page, /^(Back|Close)$/)).toBeVisible();
  await captureScreen(page, 'meetings-pre-join-loading');
});

test('the changed key of a verified host', async ({ openPhone, clients }) => {
  const [{ page, user }, previousHost] = await Promise.all([
    openSignedInPhone(openPhone, 'Amara Okafor'),
    clients.create('Priya Nair'),
  ]);
  await startChat(page, previousHost.profile.email);
  await chooseChatAction(page, 'Verify contact');
  const safetyNumber = await readSafetyNumber(page);
  await pressButton(page, 'Enter code by hand');
  await getField(page, 'Safety number').fill(safetyNumber);
  await pressButton(page, 'Compare');
  await expect(getButton(page, 'Mark as not verified')).toBeVisible();
  const host = await reinstall(clients, previousHost);
  const plan = createMeetingPlan({ e2ee: true, invitee_ids: [user.id] });
  const { meeting } = await scheduleWithAdmissionList(host.services, plan);

  await page.goto(getInvitePath(meeting));
  await pressButton(page, 'Turn camera off');
  await pressButton(page, 'Join meeting');
  await captureWithText(page, 'Verify the host', 'meetings-host-key-changed');
  await pressButton(page, 'Verify the host');
  await expect(page.getByRole('group', { name: 'Safety number' })).toBeVisible();
});
