import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Network } from '@/platform/network';

export function createQueryClient(network: Network): QueryClient {
  onlineManager.setEventListener((setOnline) => {
    void network.isOnline().then(setOnline);
    return network.onChange(setOnline);
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
  // networkMode 'always': an offline request fails with a visible error instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: 1 },
      mutations: { networkMode: 'always' },
    },
  });
}
