import type { Network } from '@/platform/network';

export const network: Network = {
  isOnline: async () => navigator.onLine,
  onChange(handler) {
    const controller = new AbortController();
    window.addEventListener('online', () => handler(true), { signal: controller.signal });
    window.addEventListener('offline', () => handler(false), { signal: controller.signal });
    return () => controller.abort();
  },
};
