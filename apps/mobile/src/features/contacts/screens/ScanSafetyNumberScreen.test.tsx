import { screen } from '@testing-library/react-native';

import type { QrScanner } from '@/platform/qrScanner';
import { Button } from '@/shared/components';

import { createMockMessaging } from '../../../../testing/mockMessaging';
import { renderScreen } from '../../../../testing/render';
import { pressButton } from '../../../../testing/pressButton';
import { ScanSafetyNumberScreen } from './ScanSafetyNumberScreen';

async function renderScanner({ isGranted = true, result = 'match' }) {
  const messaging = createMockMessaging();
  messaging.contacts.verifyContact.mockResolvedValue(result);
  const qrScanner: QrScanner = {
    requestPermission: async () => isGranted,
    CameraView: ({ onScan }) => <Button label="Simulate scan" onPress={() => onScan('payload')} />,
  };
  await renderScreen(ScanSafetyNumberScreen, {
    params: { userId: 'user-kenji' },
    platform: { qrScanner },
    services: { messaging },
  });
  return messaging.contacts.verifyContact;
}

describe('ScanSafetyNumberScreen', () => {
  it.each([
    ['match', /This contact is verified/],
    ['mismatch', /The numbers don’t match/],
    ['malformed', /not a Conclave verification code/],
  ])('reports the result %s', async (result, expectedText) => {
    await renderScanner({ result });

    await pressButton('Simulate scan');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('compares a code that stays in view only once', async () => {
    const verifyContact = await renderScanner({ result: 'mismatch' });

    await pressButton('Simulate scan');
    await screen.findByText(/don’t match/);
    await pressButton('Simulate scan');

    expect(verifyContact).toHaveBeenCalledTimes(1);
  });

  it('offers manual entry when the camera is denied', async () => {
    await renderScanner({ isGranted: false });

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter code by hand' })).toBeOnTheScreen();
  });
});
