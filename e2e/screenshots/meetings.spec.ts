import type { Page } from '@playwright/test';

import { createHttpClient } from '@/shared/services/api';
import { createMeetingsApi } from '@/shared/services/api/meetings';

import { createTestUser, openSignedOut } from '../support/accounts';
import { connectBareClient, openBareClient } from '../support/bareClient';
import { expect, test } from '../support/fixtures';
import { expectVideo } from '../support/media';
import {
  AUDIO_ONLY,
  chooseMoreOption,
  closeSheet,
  expectConnected,
  getButton,
  getInvitePath,
  getMeetingsApi,
  getTile,
  openGuestPhone,
  openMemberPhone,
  scheduleMeeting,
  startMeeting,
  submitPreJoin,
} from '../support/meetings';
import { captureScreen } from '../support/screenshots';
import { stackConfig } from '../support/stack';

const HOUR_MS = 3_600_000;

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeInViewport();
  await captureScreen(page, `meetings-${name}`);
}

test('meeting list and scheduling', async ({ openPhone }) => {
  const { page, user } = await openMemberPhone(openPhone, 'Amara Okafor');
  await captureWithText(page, 'No meetings yet', 'list-empty');

  const colleague = await createTestUser('Priya Nair');
  const api = getMeetingsApi(user);
  const past = await scheduleMeeting(user, { title: 'Cross-border planning' });
  await api.joinMeeting(past.id, {});
  await api.endMeeting(past.id);
  await api.joinMeeting((await scheduleMeeting(user)).id, {});
  await scheduleMeeting(
    colleague,
    { title: 'Security review', e2ee: true, invitee_ids: [user.id] },
    new Date(Date.now() + 3 * HOUR_MS),
  );
  const weekly = await scheduleMeeting(
    user,
    {
      title: 'Weekly operations',
      recurrence: 'weekly',
      occurrence_count: 4,
      invitee_ids: [colleague.id],
    },
    new Date(Date.now() + 48 * HOUR_MS),
  );
  await captureWithText(page, 'Weekly operations', 'list');

  await getButton(page, 'Meet now').click();
  await captureWithText(page, /No guests/, 'meet-now');
  await closeSheet(page);
  await page.getByText('Weekly operations').click();
  await captureWithText(page, 'Meeting code', 'details');
  await getButton(page, 'Back').click();
  await getButton(page, 'Schedule').click();
  await captureWithText(page, 'Time zone', 'schedule');
  await getButton(page, /^Time zone,/).click();
  await captureWithText(page, 'Africa/Accra', 'time-zone');
  await getButton(page, 'Done').click();
  await getButton(page, /^Invitees,/).click();
  await captureWithText(page, colleague.email, 'invitees');
  await page.goto(weekly.invite_url);
  await captureWithText(page, 'Open in Conclave', 'landing-page');
});

test('joining as a guest', async ({ openPhone }) => {
  const host = await createTestUser('Amara Okafor');
  const page = await openPhone();
  await openSignedOut(page);
  await getButton(page, 'Join a meeting').click();
  await getButton(page, 'Continue').click();
  await captureWithText(page, /10-digit/, 'join');
  await page.goto('/j/mistyped');
  await captureWithText(page, 'Meeting not found', 'not-found');
  await page.goto(getInvitePath(await scheduleMeeting(host, { e2ee: true })));
  await captureWithText(page, 'Guests can’t join this room', 'guest-refused');
  await page.goto('/j/abc?server=https://meet.coastguard.example');
  await captureWithText(page, 'Continue as a guest', 'other-server');

  const guest = await openGuestPhone(openPhone, await scheduleMeeting(host), 'Guest A', {
    permissions: [],
  });
  await captureWithText(guest, /Camera access is off/, 'pre-join-denied');
  await getButton(guest, 'Join meeting').click();
  await captureWithText(guest, /as soon as the meeting starts/, 'waiting');
});

test('meeting room', async ({ openPhone }) => {
  const { host, hostUser, meeting } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  await getMeetingsApi(hostUser).updateSettings(meeting.id, { ai_minutes: true });
  const guest = await openGuestPhone(openPhone, meeting, 'Élodie Marchand');
  await captureWithText(guest, 'Join meeting', 'pre-join');
  await submitPreJoin(guest);
  await expectVideo(host);
  await captureScreen(host, 'meetings-room-two');

  const bareClient = await openBareClient(openPhone);
  const addGuests = async (...names: string[]) => {
    for (const name of names) {
      const { attendance } = await createMeetingsApi(
        createHttpClient(stackConfig.serverUrl),
      ).joinAsGuest(meeting.id, { guest_name: name, invite_token: meeting.invite_url.slice(-32) });
      if (attendance.relay) await connectBareClient(bareClient, attendance.relay.token);
    }
  };
  await addGuests('Tomasz Wójcik', 'Maximiliana Featherstonehaugh-Okonkwo Jr');
  await chooseMoreOption(guest, 'Raise hand');
  await expect(getTile(host, 'Maximiliana')).toBeVisible();
  await captureScreen(host, 'meetings-room-grid');
  await getButton(guest, 'Turn camera off').click();

  await getMeetingsApi(hostUser).updateSettings(meeting.id, { waiting_room: true });
  await addGuests('Kenji Sato');
  await getButton(host, 'View').click();
  await captureWithText(host, 'Tomasz Wójcik', 'host-controls');
  await host.getByRole('switch', { name: 'Waiting room' }).click();
  await closeSheet(host);
  await addGuests('Ana Lima', 'Omar Haddad', 'Ingrid Berg');
  await captureWithText(host, '1 of 2', 'room-paged');

  await getButton(host, 'More options').click();
  await captureWithText(host, 'Connection quality', 'more');
  await getButton(host, 'Connection quality').click();
  await captureWithText(host, 'Packet loss', 'connection');
  await closeSheet(host);
  for (const [page, text] of [
    [guest, 'Can we move both pumps to the north depot?'],
    [host, 'Yes, before noon.'],
  ] as const) {
    await getButton(page, 'Meeting chat').click();
    await page.getByRole('textbox', { name: 'Message everyone' }).fill(text);
    await getButton(page, 'Send').click();
  }
  await captureWithText(host, 'Yes, before noon.', 'chat');
  await getButton(host, 'Back').click();
  await getButton(host, 'Minimise').click();
  await captureWithText(host, 'Meet now', 'minimised');
  await getButton(host, 'Return to meeting').click();
  await getButton(host, 'Leave meeting').click();
  await captureWithText(host, 'End meeting for all', 'leave');
  await getButton(host, 'End meeting for all').click();
  await captureWithText(guest, 'Meeting has ended', 'ended');
});

test('high-security room', async ({ openPhone }) => {
  const { host } = await startMeeting(openPhone, { e2ee: true });
  await expectConnected(host);
  await captureScreen(host, 'meetings-room-encrypted');
  await getButton(host, 'Host controls').click();
  await captureWithText(host, 'End for all', 'host-controls-encrypted');
});
