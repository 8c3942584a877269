import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { createHttpClient, type Schemas } from '@/shared/services/api';
import { createRoomDevicesApi } from '@/shared/services/api/roomDevices';

import { createPythonCommand } from '../../scripts/stack/commands';
import { type RunningProcess, startProcess } from '../../scripts/stack/processes';
import { getField, ORGANISATION_CODE, type TestUser } from './accounts';
import { queryServerDatabase, stackConfig } from './stack';

export type TestRoomDevice = Awaited<ReturnType<typeof createRoomDevice>>;

const simulatorProcesses: RunningProcess[] = [];

/** Stores a device as the console does. */
export async function createRoomDevice(
  name: string,
  { type = 'bar', organisationCode = ORGANISATION_CODE } = {},
) {
  const [id, key] = [randomUUID(), randomUUID()];
  await queryServerDatabase(
    `INSERT INTO room_devices_roomdevice (id, name, type, key_hash, organisation_id)
     SELECT $1, $2, $3, $4, id FROM organisations_organisation WHERE code = $5`,
    [id, name, type, createHash('sha384').update(key).digest('hex'), organisationCode],
  );
  return { id, key };
}

export async function createPairingCode({ key }: TestRoomDevice, ageSeconds = 0) {
  const http = createHttpClient(stackConfig.serverUrl, key);
  const { data } = await http.post<Schemas['PairingCode']>('/device-api/pairing-codes');
  await queryServerDatabase(
    `UPDATE room_devices_pairingcode SET created_at = created_at - make_interval(secs => $2)
     WHERE code = $1`,
    [data.code, ageSeconds],
  );
  return data;
}

export async function scanQrCode(page: Page, content: string) {
  await getField(page, 'QR code content').fill(content);
  await getField(page, 'QR code content').press('Enter');
}

export async function chooseDeviceAction(page: Page, deviceName: string, action: string) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: deviceName }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

export async function startSimulator({ id, key }: TestRoomDevice) {
  const args = ['-m', 'dev.room_device_simulator', `--key=${key}`];
  const command = createPythonCommand(stackConfig, `room-device-${id}`, args);
  simulatorProcesses.push(await startProcess(command, stackConfig.outputDirectory));
  const logPath = path.join(stackConfig.outputDirectory, `${command.name}.log`);
  return {
    /** Returns the first match of `pattern` in the simulator's output. */
    async waitForOutput(pattern: RegExp) {
      await expect.poll(() => readFile(logPath, 'utf8')).toMatch(pattern);
      return pattern.exec(await readFile(logPath, 'utf8'))![0];
    },
  };
}

export async function stopSimulators() {
  await Promise.all(simulatorProcesses.splice(0).map((simulator) => simulator.stop()));
}

export async function pairDevice(user: TestUser, device: TestRoomDevice) {
  const pairingCode = await createPairingCode(device);
  const http = createHttpClient(stackConfig.serverUrl, user.session.tokens.access_token);
  await createRoomDevicesApi(http).pairDevice({ code: pairingCode.code });
  return pairingCode;
}
