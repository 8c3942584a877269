import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { LocalAuthentication } from '../localAuthentication';

export const localAuthentication: LocalAuthentication = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (labels) => (await authenticateAsync(labels)).success,
};
