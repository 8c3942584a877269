import { randomUUID } from 'node:crypto';

import { createHttpClient } from '@/shared/services/api';
import { createAuthApi } from '@/shared/services/api/auth';
import { createMeetingsApi } from '@/shared/services/api/meetings';

import { createRelayCommand, createServerCommand } from '../scripts/stack/commands';
import { createIsolatedStackConfig } from '../scripts/stack/config';
import { startIsolatedStack, type RunningStack } from '../scripts/stack/isolatedStack';
import { createTestEmail, openSignedOut, PASSWORD } from './support/accounts';
import { expect, test, type OpenPhone } from './support/fixtures';
import { expectAudio, recordPeerConnections } from './support/media';
import {
  AUDIO_ONLY,
  chooseMoreOption,
  expectConnected,
  getButton,
  getInvitePath,
  getTile,
  submitPreJoin,
} from './support/meetings';

// A stack of its own, because the other tests share one that must keep running.
const config = createIsolatedStackConfig('restart', 7);
let stack: RunningStack;

test.beforeAll(async () => {
  stack = await startIsolatedStack(config, [
    createServerCommand(config),
    createRelayCommand(config),
  ]);
});

test.afterAll(() => stack.stop());

async function createLiveMeeting() {
  const { tokens } = await createAuthApi(createHttpClient(config.serverUrl)).register({
    email: createTestEmail('Host'),
    password: PASSWORD,
    display_name: 'Host',
    installation_id: randomUUID(),
    device_name: 'Pixel 9',
  });
  const api = createMeetingsApi(createHttpClient(config.serverUrl, tokens.access_token));
  const { meeting } = await api.createInstantMeeting({ title: 'Briefing', e2ee: false });
  await api.joinMeeting(meeting.id, {});
  return `${getInvitePath(meeting)}?server=${config.serverUrl}`;
}

async function openPreJoin(openPhone: OpenPhone, invitePath: string, name: string) {
  const page = await openPhone();
  await recordPeerConnections(page);
  await openSignedOut(page, invitePath);
  await getButton(page, 'Continue as a guest').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  return page;
}

async function joinAsGuest(openPhone: OpenPhone, invitePath: string, name: string) {
  const page = await openPreJoin(openPhone, invitePath, name);
  await submitPreJoin(page, AUDIO_ONLY);
  return page;
}

test('a meeting survives a server restart and recovers from a relay restart', async ({
  openPhone,
}) => {
  const invitePath = await createLiveMeeting();
  const speaker = await joinAsGuest(openPhone, invitePath, 'Speaker');
  const listener = await joinAsGuest(openPhone, invitePath, 'Listener');
  await expectAudio(listener);

  await Promise.all([stack.restartProcess('server'), expectAudio(listener)]);
  await chooseMoreOption(speaker, 'Raise hand');
  await expect(getTile(listener, 'Speaker · Guest · Hand raised')).toBeVisible();

  await Promise.all([
    stack.restartProcess('relay'),
    expect(listener.getByText('Reconnecting…')).toBeVisible(),
  ]);
  await expectConnected(listener, 90_000);
  await expectAudio(listener);
});

test('a relay that is down has a screen of its own, from which joining succeeds later', async ({
  openPhone,
}) => {
  const guest = await openPreJoin(openPhone, await createLiveMeeting(), 'Guest A');
  await stack.getProcess('relay').stop();

  await getButton(guest, 'Join meeting').click();
  await expect(guest.getByRole('heading', { name: 'Meeting service unavailable' })).toBeVisible();

  await stack.restartProcess('relay');
  await getButton(guest, 'Try again').click();
  await submitPreJoin(guest, AUDIO_ONLY);
  await expectConnected(guest);
});
