import { createTestUser, openSignedOut } from '../support/accounts';
import { selectPerson } from '../support/chat';
import { test } from '../support/fixtures';
import {
  closeSheet,
  getButton,
  getInvitePath,
  getMeetingsApi,
  openGuestPhone,
  openMemberPhone,
  scheduleMeeting,
} from '../support/meetings';
import { queryServerDatabase } from '../support/stack';
import { captureWithText } from './meetingScreens';

const HOUR_MS = 3_600_000;

test('meeting list and scheduling', async ({ openPhone }) => {
  const { page, user } = await openMemberPhone(openPhone, 'Amara Okafor');
  await captureWithText(page, 'No meetings yet', 'meetings-list-empty');

  const colleague = await createTestUser('Priya Nair');
  const api = getMeetingsApi(user);
  const past = await scheduleMeeting(user, { title: 'Cross-border planning' });
  await api.joinMeeting(past.id, {});
  await api.endMeeting(past.id);
  await queryServerDatabase(
    `WITH attendance AS (UPDATE meetings_participant SET joined_at = now() WHERE meeting_id = $1)
     UPDATE meetings_meeting SET started_at = ended_at - interval '48 minutes' WHERE id = $1`,
    [past.id],
  );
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
  await captureWithText(page, 'Weekly operations', 'meetings-list');

  await getButton(page, 'Meet now').click();
  await captureWithText(page, /No guests/, 'meetings-meet-now');
  await closeSheet(page);
  await page.getByText('Weekly operations').click();
  await captureWithText(page, 'Meeting code', 'meetings-details');
  await getButton(page, 'Back').click();
  await page.getByText('Cross-border planning').click();
  await captureWithText(page, 'Meeting has ended', 'meetings-details-ended');
  await getButton(page, 'Back').click();
  await getButton(page, 'Schedule').click();
  await captureWithText(page, 'Time zone', 'meetings-schedule');
  await getButton(page, /^Time zone,/).click();
  await captureWithText(page, 'Accra', 'meetings-time-zone');
  await getButton(page, 'Done').click();
  await getButton(page, /^Invitees,/).click();
  await selectPerson(page, colleague.email);
  await captureWithText(page, /share the link/, 'meetings-invitees');
  await page.goto(weekly.invite_url);
  await captureWithText(page, 'Open in Conclave', 'meetings-landing-page');
});

test('joining as a guest', async ({ openPhone }) => {
  const host = await createTestUser('Amara Okafor');
  const page = await openPhone();
  await openSignedOut(page);
  await getButton(page, 'Join a meeting').click();
  await getButton(page, 'Continue').click();
  await captureWithText(page, /10-digit/, 'meetings-join');
  await page.goto('/j/mistyped');
  await captureWithText(page, 'Meeting not found', 'meetings-not-found');
  await page.goto(getInvitePath(await scheduleMeeting(host, { e2ee: true })));
  await captureWithText(page, 'Guests can’t join this room', 'meetings-guest-refused');
  await page.goto('/j/abc?server=https://meet.coastguard.example');
  await captureWithText(page, 'Continue as a guest', 'meetings-other-server');

  const guest = await openGuestPhone(openPhone, await scheduleMeeting(host), 'Guest A', {
    permissions: [],
  });
  await captureWithText(guest, /Camera and microphone access/, 'meetings-pre-join-denied');
  await getButton(guest, 'Join meeting').click();
  await captureWithText(guest, /as soon as the meeting starts/, 'meetings-waiting');
});
