import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { QrScannerView } from '@/shared/components';

import { FakeNetwork } from '../../dev/node/network';
import { suspendApp } from '../../testing/device';
import { pressButton } from '../../testing/pressButton';
import { renderElement } from '../../testing/render';
import { createAppFixture } from '../../testing/renderApp';
import { createQueryClient } from './queryClient';

// Connects React Query's focus manager to AppState, as the app does.
beforeEach(() => void createQueryClient(new FakeNetwork()));

describe('a denied camera', () => {
  async function renderDeniedScanner() {
    const permission = { isGranted: false };
    const qrScanner = {
      hasPermission: async () => permission.isGranted,
      requestPermission: jest.fn(async () => permission.isGranted),
      CameraView: () => <Text>Viewfinder</Text>,
    };
    await renderElement(<QrScannerView hint="" onScan={jest.fn()} />, { platform: { qrScanner } });
    await screen.findByRole('button', { name: 'Open settings' });
    return { permission, qrScanner };
  }

  it('opens after it is granted in the system settings', async () => {
    const { permission } = await renderDeniedScanner();

    permission.isGranted = true;
    await suspendApp();

    expect(await screen.findByText('Viewfinder')).toBeOnTheScreen();
  });

  it('is not requested again when the app resumes', async () => {
    const { qrScanner } = await renderDeniedScanner();

    await suspendApp();

    expect(qrScanner.requestPermission).toHaveBeenCalledTimes(1);
  });
});

it('removes the warning of Calls after notifications are granted in the system settings', async () => {
  const { launchApp, push } = createAppFixture();
  push.permission = 'denied';
  await launchApp();
  await userEvent.press(screen.getByRole('tab', { name: 'Calls' }));
  await screen.findByRole('button', { name: 'Turn on' });

  push.permission = 'granted';
  await suspendApp();

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull());
});

it('reads the contacts on a retry after they are granted', async () => {
  const contacts = {
    requestPermission: jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true),
    listEmailAddresses: jest.fn(async () => []),
  };
  await createAppFixture({ contacts }).launchApp();
  await pressButton('New chat');
  await pressButton('From your contacts');
  await pressButton('Check my contacts');

  await pressButton('Try again');

  expect(contacts.listEmailAddresses).toHaveBeenCalledTimes(1);
});
