import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../testing/render';
import { ExposedKeyBanner } from './ExposedKeyBanner';

it('names the revoked device that holds the account key', async () => {
  const listDevices = jest.fn().mockResolvedValue([
    { name: 'Pixel 9', isKeyExposed: false },
    { name: 'iPhone 16', isKeyExposed: true },
  ]);

  await renderScreen(ExposedKeyBanner, { services: { messaging: { devices: { listDevices } } } });

  expect(await screen.findByText(/signed out iPhone 16/)).toBeOnTheScreen();
});
