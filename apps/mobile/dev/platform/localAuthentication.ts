import type { LocalAuthentication } from '@/platform/localAuthentication';

export const localAuthentication: LocalAuthentication = {
  isAvailable: async () => true,
  authenticate: async ({ promptMessage }) => window.confirm(promptMessage),
};
