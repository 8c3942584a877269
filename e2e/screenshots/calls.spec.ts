import { pressButton } from '../support/accounts';
import { dialUser, expectCall, findCallee, getCallSession, openCallPhone } from '../support/calls';
import { expectVideo } from '../support/media';
import { expect, test } from '../support/messaging';
import { captureScreen } from '../support/screenshots';
import { queryServerDatabase } from '../support/stack';

const INSERT_CALL_SQL = `
  INSERT INTO calls_call (id, caller_id, callee_id, caller_device_id, has_video, is_blocked, state,
    created_at, answered_at, ended_at)
  SELECT gen_random_uuid(), $1, $2, id, $3, false, $4::text, started_at,
    CASE WHEN $4::text = 'completed' THEN started_at END, started_at + interval '12 minutes'
  FROM devices_device, (SELECT now() - $5::interval AS started_at) AS start WHERE user_id = $1`;

test('history and ringing', async ({ openPhone, clients }) => {
  const [{ page, user }, peer, otherPeer] = await Promise.all([
    openCallPhone(openPhone, 'Amara Okafor'),
    clients.create('Élodie Marchand'),
    clients.create('Maximiliane Featherstonehaugh-Wiśniewska'),
  ]);
  await page.getByRole('tab', { name: 'Calls' }).click();
  await expect(page.getByText('No calls yet')).toBeVisible();
  await captureScreen(page, 'calls-empty');

  for (const row of [
    [peer.profile.id, user.id, true, 'completed', '1 hour'],
    [otherPeer.profile.id, user.id, false, 'unanswered', '1 day'],
    [otherPeer.profile.id, user.id, false, 'cancelled', '1 day'],
    [user.id, peer.profile.id, true, 'unanswered', '3 days'],
  ]) {
    await queryServerDatabase(INSERT_CALL_SQL, row);
  }
  await page.evaluate(() => localStorage.setItem('dev.permissions.notifications', 'denied'));
  await page.goto('/');
  await page.getByRole('tab', { name: 'Calls' }).click();
  await expect(page.getByText(/^No answer/)).toBeVisible();
  await captureScreen(page, 'calls-history');

  await dialUser(peer, user, { hasVideo: true });
  await expect(page.getByText('Incoming video call')).toBeVisible();
  await captureScreen(page, 'calls-incoming');
  getCallSession(peer).hangUp();

  await page.getByText(/^No answer/).click();
  await captureScreen(page, 'calls-conversation');
  await page.getByRole('button', { name: 'Not verified' }).click();
  await captureScreen(page, 'calls-profile');
  await pressButton(page, 'Video call');
  await expectCall(peer, { status: 'incoming' });
  await captureScreen(page, 'calls-outgoing');
  getCallSession(peer).hangUp();
  await expect(page.getByRole('button', { name: 'Call again' })).toBeVisible();
  await captureScreen(page, 'calls-declined');
});

test('in a call', async ({ openPhone }) => {
  const [{ page }, callee] = await Promise.all([
    openCallPhone(openPhone, 'Amara Okafor'),
    openCallPhone(openPhone, 'Kenji Sato'),
  ]);
  await findCallee(page, callee.user);
  await captureScreen(page, 'calls-new');
  await pressButton(page, 'Audio call with Kenji Sato');
  await pressButton(callee.page, 'Accept');
  await pressButton(callee.page, 'Mute');
  await expect(page.getByText('Their microphone is off')).toBeVisible();
  await captureScreen(page, 'calls-audio');

  await pressButton(page, 'Minimise');
  await pressButton(page, 'Back');
  await captureScreen(page, 'calls-minimised');

  await pressButton(page, 'Return to call');
  await pressButton(callee.page, 'Turn camera on');
  await expectVideo(page);
  await pressButton(page, 'Turn camera on');
  await expect(page.getByRole('button', { name: 'Flip camera' })).toBeVisible();
  await captureScreen(page, 'calls-video');
});
