import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { appWindow } from '../../../../dev/platform/appWindow';
import { setAppState, suspendApp } from '../../../../testing/device';
import { pressButton } from '../../../../testing/forms';
import { renderElement } from '../../../../testing/render';
import { AppLockGate } from './AppLockGate';
import { AppLockRow } from './PreferenceRows';

/** The prompt that enables the lock passes, and later prompts fail. */
async function enableAppLock({ isAvailable = true } = {}) {
  const authenticate = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
  const localAuthentication = { authenticate, isAvailable: async () => isAvailable };
  await renderElement(
    <AppLockGate>
      <AppLockRow />
    </AppLockGate>,
    { platform: { appWindow, localAuthentication } },
  );
  await fireEventAsync.press(screen.getByRole('switch'));
  return authenticate;
}

beforeEach(() => AsyncStorage.clear());

it('stays open after a short absence', async () => {
  await enableAppLock();

  await suspendApp(5_000);

  expect(screen.getByRole('switch')).toBeChecked();
});

it.each([60_000, -3_600_000])('locks when the clock has moved by %i ms', async (durationMs) => {
  await enableAppLock();

  await suspendApp(durationMs);

  expect(screen.getByText('Conclave is locked')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('hides the content in the app switcher', async () => {
  await enableAppLock();

  await setAppState('inactive');

  expect(screen.queryByRole('switch')).toBeNull();
});

it('does not repeat a cancelled prompt', async () => {
  const authenticate = await enableAppLock();
  await suspendApp(60_000);
  authenticate.mockClear();

  await setAppState('inactive');
  await setAppState('active');

  expect(authenticate).not.toHaveBeenCalled();
});

it('unlocks after authentication', async () => {
  const authenticate = await enableAppLock();
  await suspendApp(60_000);
  authenticate.mockResolvedValue(true);

  await pressButton('Unlock');

  expect(screen.getByRole('switch')).toBeOnTheScreen();
});

it('asks for a screen lock when the phone has none', async () => {
  await enableAppLock({ isAvailable: false });

  expect(await screen.findByText('Set a screen lock first')).toBeOnTheScreen();
});
