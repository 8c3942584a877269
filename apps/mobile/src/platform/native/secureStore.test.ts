import * as ExpoSecureStore from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

it('stores secrets for this device only, readable after the first unlock', async () => {
  await secureStore.set('seed', 'value');

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('seed', 'value', {
    keychainAccessible: 1,
  });
});
