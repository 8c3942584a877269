import {
  addDevice,
  createPair,
  expect,
  expectSoon,
  expectTexts,
  listNoticeTypes,
  sendText,
  test,
} from '../support/messaging';
import { runManageCommand } from '../support/stack';

function revokeAsAdministrator(deviceId: string) {
  const script = `
from conclave.devices.revocation import revoke_device_as_administrator
device = Device.objects.get(id="${deviceId}")
revoke_device_as_administrator(device=device, actor=User.objects.filter(role="admin").first())`;
  return runManageCommand('shell', '--command', script);
}

test('removing a device that an administrator revoked replaces the account key', async ({
  clients,
}) => {
  const { sender: lostPhone, recipient: peer, conversationId } = await createPair(clients);
  const remainingPhone = await addDevice(clients, lostPhone);
  await sendText(remainingPhone, conversationId, 'before');
  await expectTexts(peer, conversationId, ['before']);
  await revokeAsAdministrator(lostPhone.services.deviceId);
  const { devices } = remainingPhone.messaging;
  const exposedDevice = (await devices.listDevices()).find(({ isKeyExposed }) => isKeyExposed);

  await devices.revokeDevice(exposedDevice!);

  await expectSoon(() => listNoticeTypes(peer, conversationId)).toEqual(['keyChanged']);
  expect(await devices.listDevices()).toMatchObject([{ isCurrent: true }]);
});
