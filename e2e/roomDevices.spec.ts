import {
  createTestUser,
  getField,
  openSettingsRow,
  openSignedInPhone,
  pressButton,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { expectAudioAndVideo } from './support/media';
import {
  getTile,
  joinFromList,
  openMemberPhone,
  scheduleMeeting,
  AUDIO_ONLY,
  confirmHostAction,
} from './support/meetings';
import {
  chooseDeviceAction,
  createPairingCode,
  createRoomDevice,
  pairDevice,
  scanQrCode,
  startSimulator,
  stopSimulators,
} from './support/roomDevices';
import { runManageCommand } from './support/stack';

test.afterEach(stopSimulators);

test(
  'an expired QR code is refused, and a fresh one adds the device to the list',
  { tag: '@acceptance-09' },
  async ({ openPhone }) => {
    const device = await createRoomDevice('Thames room');
    const simulator = await startSimulator(device);
    const { page } = await openSignedInPhone(openPhone, 'Amara Okafor');
    await openSettingsRow(page, 'Room devices');
    await pressButton(page, 'Pair room device');

    await scanQrCode(page, (await createPairingCode(device, 301)).qr_content);
    await expect(page.getByText('Code expired, refresh on device')).toBeVisible();

    await scanQrCode(page, await simulator.waitForOutput(/conclave-room:\S+/));
    await expect(page.getByRole('heading', { name: 'Thames room' })).toBeVisible();
    await expect(page.getByText('Video bar')).toBeVisible();
    await pressButton(page, 'Confirm');
    await expect(page.getByRole('button', { name: 'Thames room' })).toContainText('Online');
  },
);

test('a used code, a foreign device and an unrelated QR code each get their own refusal', async ({
  openPhone,
}) => {
  const [{ page }, colleague] = await Promise.all([
    openSignedInPhone(openPhone, 'Amara Okafor'),
    createTestUser('Kenji Sato'),
    runManageCommand(
      'shell',
      '-c',
      'Organisation.objects.get_or_create(name="Canals", code="CANALS-4Q")',
    ),
  ]);
  const usedCode = await pairDevice(colleague, await createRoomDevice('Thames room'));
  const foreignDevice = await createRoomDevice('Lock room', { organisationCode: 'CANALS-4Q' });
  await openSettingsRow(page, 'Room devices');
  await pressButton(page, 'Pair room device');

  await scanQrCode(page, usedCode.qr_content);
  await expect(page.getByText('This code has already been used.')).toBeVisible();

  await scanQrCode(page, (await createPairingCode(foreignDevice)).qr_content);
  await expect(page.getByText('This device belongs to another organisation.')).toBeVisible();

  await scanQrCode(page, 'https://agency.example/menu');
  await expect(page.getByText('That isn’t a room device’s pairing code.')).toBeVisible();
});

test('a device paired by its typed code starts a meeting, stops and is unpaired', async ({
  openPhone,
}) => {
  const simulator = await startSimulator(await createRoomDevice('Thames room'));
  const { page } = await openSignedInPhone(openPhone, 'Amara Okafor');
  await openSettingsRow(page, 'Room devices');
  await pressButton(page, 'Pair room device');
  await pressButton(page, 'Enter code instead');
  const code = await simulator.waitForOutput(/(?<=Pairing code: )\S+/);
  await getField(page, 'Pairing code').fill(code.toLowerCase());
  await pressButton(page, 'Continue');
  await pressButton(page, 'Confirm');

  await chooseDeviceAction(page, 'Thames room', 'Start a meeting');
  await simulator.waitForOutput(/Joined .*Amara Okafor/);

  await chooseDeviceAction(page, 'Thames room', 'Stop casting');
  await simulator.waitForOutput(/Left .*Amara Okafor/);

  await chooseDeviceAction(page, 'Thames room', 'Unpair');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Unpair' }).click();
  await expect(page.getByText('No room devices yet')).toBeVisible();
});

test('a cast device exchanges media with the host until the host removes it', async ({
  openPhone,
}) => {
  const device = await createRoomDevice('Thames room');
  const simulator = await startSimulator(device);
  const { page, user } = await openMemberPhone(openPhone, 'Amara Okafor');
  const meeting = await scheduleMeeting(user);
  await pairDevice(user, device);

  await pressButton(page, 'Room devices');
  await chooseDeviceAction(page, 'Thames room', 'Cast a meeting');
  await page.getByRole('dialog').getByRole('button', { name: meeting.title }).click();
  await expect(page.getByText(`In ${meeting.title}`)).toBeVisible();
  await pressButton(page, 'Back');
  await joinFromList(page, meeting.title, AUDIO_ONLY);

  await expect(getTile(page, 'Thames room')).toBeVisible();
  await expectAudioAndVideo(page);
  await simulator.waitForOutput(/Receiving Amara Okafor/);

  await confirmHostAction(page, 'Thames room', 'Remove from meeting');
  await simulator.waitForOutput(new RegExp(`Left ${meeting.title}`));
});
