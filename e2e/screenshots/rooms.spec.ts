import { createManageCommand } from '../../scripts/stack/commands';
import { startProcess } from '../../scripts/stack/processes';
import { createTestUser, getField, pressButton } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  AUDIO_ONLY,
  chooseMoreOption,
  openMemberPhone,
  scheduleMeeting,
  startMeeting,
} from '../support/meetings';
import {
  createPairingCode,
  createRoomDevice,
  pairDevice,
  scanQrCode,
  startSimulator,
  stopSimulators,
} from '../support/roomDevices';
import { captureScreen } from '../support/screenshots';
import { queryServerDatabase, stackConfig } from '../support/stack';

test.afterEach(stopSimulators);

test('room device screens', async ({ openPhone }) => {
  const device = await createRoomDevice('Thames room');
  await startSimulator(device);
  const { page, user } = await openMemberPhone(openPhone, 'Amara Okafor');
  await scheduleMeeting(user);
  await scheduleMeeting(user, { title: 'Ministerial update', e2ee: true });
  await pairDevice(await createTestUser('Kenji Sato'), device);
  await pressButton(page, 'Room devices');
  await expect(page.getByText('No room devices yet')).toBeVisible();
  await captureScreen(page, 'rooms-empty');

  await pressButton(page, 'Pair room device');
  await scanQrCode(page, (await createPairingCode(device, 301)).qr_content);
  await expect(page.getByText('Code expired')).toBeVisible();
  await captureScreen(page, 'rooms-scan');

  await pressButton(page, 'Enter code instead');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'rooms-code');
  await getField(page, 'Pairing code').fill((await createPairingCode(device)).code);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Video bar')).toBeVisible();
  await captureScreen(page, 'rooms-confirm');

  const longName = 'Regional incident coordination centre, second floor';
  await pairDevice(user, await createRoomDevice(longName, { type: 'panel' }));
  await pressButton(page, 'Confirm');
  await page.getByRole('button', { name: 'Thames room' }).click();
  await page.getByRole('button', { name: 'Unpair' }).click({ trial: true });
  await expect(page.getByText('Thames room paired')).toBeHidden();
  await captureScreen(page, 'rooms-menu');

  await pressButton(page, 'Cast a meeting');
  const meetingRow = page.getByRole('dialog').getByRole('button', { name: 'Flood response' });
  await meetingRow.click({ trial: true });
  await captureScreen(page, 'rooms-cast');
  await meetingRow.click();
  await expect(page.getByText('In Flood response')).toBeVisible();
  await expect(page.getByText('Thames room is joining')).toBeHidden();
  await captureScreen(page, 'rooms-list');
});

// This test needs baresip.
test('SIP controls', async ({ openPhone }) => {
  const sipPort = stackConfig.ports.relayUdp + 1;
  const portOptions = [`--port=${sipPort}`, `--control-port=${sipPort + 2}`];
  const command = createManageCommand(stackConfig, 'run_sip_gateway', ...portOptions);
  // The systems' address is an unknown number on the gateway itself, so a call to them fails.
  await queryServerDatabase(
    `INSERT INTO sip_sipsystem (id, name, uri, organisation_id)
     SELECT gen_random_uuid(), system_name, $2, id
     FROM organisations_organisation, unnest($1::text[]) AS system_name`,
    [['Control room', 'Ministry annex'], `sip:room@127.0.0.1:${sipPort}`],
  );
  const { host } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  await chooseMoreOption(host, 'SIP room systems');
  await host.getByRole('button', { name: 'Try again' }).click({ trial: true });

  const gateway = await startProcess(command, stackConfig.outputDirectory);
  try {
    await captureScreen(host, 'sip-unavailable');
    const dialInSwitch = host.getByRole('switch', { name: 'Allow dial-in' });
    await expect(async () => {
      await pressButton(host, 'Try again');
      await expect(dialInSwitch).toBeVisible({ timeout: 5000 });
    }).toPass({ timeout: 60_000 });
    await dialInSwitch.click();
    await pressButton(host, 'Call Control room');
    await expect(host.getByText('No answer')).toBeVisible();
    await captureScreen(host, 'sip-controls');
  } finally {
    await gateway.stop();
  }
});
