import { screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import type { QrCameraViewProps } from '@/platform/qrScanner';
import { ApiError } from '@/shared/services/api';

import { pressButton } from '../../../../testing/pressButton';
import { renderScreen } from '../../../../testing/render';
import { PairRoomDeviceScreen } from './PairRoomDeviceScreen';

const DEVICE = {
  id: '0b9f4a52-6f0e-4c57-9d0a-3c1e8f7b2a64',
  type: 'codec',
  name: 'Boardroom',
  paired_by_id: null,
  paired_by_name: null,
};

function CameraView({ onScan }: QrCameraViewProps) {
  return (
    <Button
      title="Scan"
      aria-label="Scan"
      onPress={() => onScan(`conclave-room:1:${DEVICE.id}:ABCD2345`)}
    />
  );
}

async function renderPairing({ hasPermission = true } = {}) {
  const roomDevices = { lookUpCode: jest.fn().mockResolvedValue(DEVICE), pairDevice: jest.fn() };
  await renderScreen(PairRoomDeviceScreen, {
    platform: { qrScanner: { requestPermission: async () => hasPermission, CameraView } },
    services: { api: { roomDevices } },
  });
  return roomDevices;
}

it('looks up a code once while it stays in view', async () => {
  const { lookUpCode } = await renderPairing();
  lookUpCode.mockRejectedValue(new ApiError({ code: 'pairing_code_expired', status: 410 }));

  await pressButton('Scan');
  await pressButton('Scan');

  expect(await screen.findByText('Code expired, refresh on device')).toBeVisible();
  expect(lookUpCode).toHaveBeenCalledTimes(1);
});

it('retries the scanned code after a network error', async () => {
  const { lookUpCode } = await renderPairing();
  lookUpCode.mockRejectedValueOnce(new ApiError({ code: 'network_error' }));
  await pressButton('Scan');

  await pressButton('Try again');

  expect(await screen.findByText('Room codec')).toBeVisible();
});

it('reports a code that expires before Confirm', async () => {
  const { pairDevice } = await renderPairing();
  pairDevice.mockRejectedValue(new ApiError({ code: 'pairing_code_expired', status: 410 }));
  await pressButton('Scan');

  await pressButton('Confirm');

  expect(await screen.findByText('Code expired, refresh on device')).toBeVisible();
});

it('offers the typed code when camera access is denied', async () => {
  await renderPairing({ hasPermission: false });
  await screen.findByText('Camera access is off');

  await pressButton('Enter code instead');

  expect(screen.getByLabelText('Pairing code')).toBeVisible();
});
