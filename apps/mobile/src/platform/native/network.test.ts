import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it('is online on a network without internet access', async () => {
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await network.isOnline()).toBe(true);
});

it('reports a lost connection', () => {
  const handler = jest.fn();
  network.onChange(handler);

  jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected: false });

  expect(handler).toHaveBeenCalledWith(false);
});
