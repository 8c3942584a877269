import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { localAuthentication } from './localAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  ['NONE', false],
  ['SECRET', true],
] as const)('reports security level %s as available: %s', async (level, isAvailable) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await localAuthentication.isAvailable()).toBe(isAvailable);
});

it('treats a cancelled prompt as a failure', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(
    await localAuthentication.authenticate({ promptMessage: 'Unlock', cancelLabel: 'Cancel' }),
  ).toBe(false);
});
