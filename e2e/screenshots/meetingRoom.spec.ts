import type { Page } from '@playwright/test';

import { createHttpClient, type Schemas } from '@/shared/services/api';
import { createMeetingsApi } from '@/shared/services/api/meetings';

import { connectBareClient, openBareClient } from '../support/bareClient';
import { expect, test } from '../support/fixtures';
import { expectVideo } from '../support/media';
import {
  AUDIO_ONLY,
  chooseMoreOption,
  closeSheet,
  confirmHostAction,
  getButton,
  getMeetingsApi,
  openGuestPhone,
  startMeeting,
  submitPreJoin,
} from '../support/meetings';
import { captureScreen } from '../support/screenshots';
import { queryServerDatabase, stackConfig } from '../support/stack';
import { captureWithText } from './meetingScreens';

/** Adds a participant without a camera or microphone, who connects from `bareClient` if admitted. */
async function addParticipant(
  bareClient: Page,
  meeting: Schemas['Meeting'],
  name: string,
  kind: Schemas['Participant']['kind'] = 'guest',
) {
  const api = createMeetingsApi(createHttpClient(stackConfig.serverUrl));
  const request = { guest_name: name, invite_token: meeting.invite_url.slice(-32) };
  const { participant, relay } = (await api.joinAsGuest(meeting.id, request)).attendance;
  const sql = 'UPDATE meetings_participant SET kind = $1 WHERE id = $2';
  await queryServerDatabase(sql, [kind, participant.id]);
  if (relay) await connectBareClient(bareClient, relay.token);
}

/** Makes the page's screen capture return a bar chart. */
function installSlide(page: Page) {
  return page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 400 });
    const context = canvas.getContext('2d')!;
    setInterval(() => {
      context.fillStyle = 'white';
      context.fillRect(0, 0, 640, 400);
      Object.assign(context, { fillStyle: 'teal', font: 'bold 36px sans-serif' });
      context.fillText('River level this week', 40, 70);
      [90, 120, 170, 240, 210].forEach((height, index) =>
        context.fillRect(40 + index * 116, 360 - height, 96, height),
      );
    }, 200);
    navigator.mediaDevices.getDisplayMedia = async () => canvas.captureStream();
  });
}

test('a meeting of two', async ({ openPhone }) => {
  const { host, meeting } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  const guest = await openGuestPhone(openPhone, meeting, 'Élodie Marchand');
  await captureWithText(guest, 'Join meeting', 'meetings-pre-join');
  await submitPreJoin(guest);
  await expectVideo(host);
  await captureScreen(host, 'meetings-room-two');
  await getButton(guest, 'Turn camera off').click();

  await installSlide(guest);
  await chooseMoreOption(guest, 'Share screen');
  await captureWithText(guest, 'You are sharing your screen.', 'meetings-sharing');
  await expectVideo(host);
  await captureScreen(host, 'meetings-shared-screen');
  await getButton(guest, 'Stop sharing').click();

  for (const [page, text] of [
    [guest, 'Can we move both pumps to the north depot?'],
    [host, 'Yes, before noon.'],
  ] as const) {
    await getButton(page, 'Meeting chat').click();
    await page.getByRole('textbox', { name: 'Message everyone' }).fill(text);
    await getButton(page, 'Send').click();
  }
  await captureWithText(host, 'Yes, before noon.', 'meetings-chat');
  await getButton(host, 'Back').click();
  await getButton(host, 'Minimise').click();
  await captureWithText(host, 'Meet now', 'meetings-minimised');
  await getButton(host, 'Return to meeting').click();
  await confirmHostAction(host, 'Élodie Marchand', 'Remove from meeting');
  await captureWithText(guest, /You were removed/, 'meetings-removed');
  await getButton(host, 'Leave meeting').click();
  await captureWithText(host, 'End meeting for all', 'meetings-leave');
  await getButton(host, 'End meeting for all').click();
  await captureWithText(host, 'Meeting has ended', 'meetings-ended');
});

test('a large meeting and its sheets', async ({ openPhone }) => {
  const { host, hostUser, meeting } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  const bareClient = await openBareClient(openPhone);
  await addParticipant(bareClient, meeting, 'Maximiliana Featherstonehaugh-Okonkwo Jr');
  await addParticipant(bareClient, meeting, 'annex@ministry.example', 'sip');
  await addParticipant(bareClient, meeting, 'Thames room', 'room_device');
  await captureWithText(host, /^Room$/, 'meetings-room-grid');

  await getMeetingsApi(hostUser).updateSettings(meeting.id, { waiting_room: true });
  for (const name of ['Kenji Sato', 'Ana Lima']) await addParticipant(bareClient, meeting, name);
  await getButton(host, 'View').click();
  await captureWithText(host, 'Admit all', 'meetings-host-controls');
  await getMeetingsApi(hostUser).updateSettings(meeting.id, { waiting_room: false });
  await getButton(host, /^Options for Maximiliana/).click();
  await captureWithText(host, 'Remove from meeting', 'meetings-participant-options');
  await getButton(host, 'Report').click();
  await captureWithText(host, 'Abuse or harassment', 'meetings-report-guest');
  await getButton(host, 'Send report').click();
  await expect(host.getByText('Report sent')).toBeVisible();
  await expect(host.getByText('Report sent')).toBeHidden();

  for (const name of ['Tomasz Wójcik', 'Omar Haddad', 'Ingrid Berg']) {
    await addParticipant(bareClient, meeting, name);
  }
  await captureWithText(host, '1 of 2', 'meetings-room-paged');
  await getButton(host, 'Audio output').click();
  await captureWithText(host, /^Speaker$/, 'meetings-audio-output');
  await closeSheet(host);
  await getButton(host, 'More options').click();
  await captureWithText(host, 'Connection quality', 'meetings-more');
  await getButton(host, 'Connection quality').click();
  await captureWithText(host, 'Packet loss', 'meetings-connection');
  await closeSheet(host);
  await chooseMoreOption(host, 'Invite people');
  await captureWithText(host, 'Copy link', 'meetings-invite');
});

test('high-security room', async ({ openPhone }) => {
  const { host } = await startMeeting(openPhone, { e2ee: true }, AUDIO_ONLY);
  await captureScreen(host, 'meetings-room-encrypted');
  await getButton(host, 'Host controls').click();
  await captureWithText(host, 'End for all', 'meetings-host-controls-encrypted');
});
