import { act } from '@testing-library/react-native';
import { EventEmitter } from 'eventemitter3';
import { AppState, BackHandler, Linking, type AppStateStatus } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

// Importing this module replaces React Native's inert mocks with ones that deliver events.

export const SAFE_AREA_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

const events = new EventEmitter();

function addEventListener(type: string, listener: (event: never) => unknown) {
  const handler = listener as (event: unknown) => unknown;
  events.on(type, handler);
  return { remove: () => void events.off(type, handler) } as never;
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation(addEventListener);
  jest.spyOn(Linking, 'addEventListener').mockImplementation(addEventListener);
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(addEventListener);
  jest.spyOn(BackHandler, 'exitApp').mockClear().mockReturnValue();
  Object.assign(initialWindowMetrics!.insets, SAFE_AREA_INSETS);
});

export async function setAppState(state: AppStateStatus) {
  await act(async () => {
    AppState.currentState = state;
    events.emit('change', state);
  });
}

/** Moves the app to the background, and returns to it `durationMs` later. */
export async function suspendApp(durationMs = 0) {
  await setAppState('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + durationMs);
  await setAppState('active');
  clock.mockRestore();
}

export async function openLink(url: string) {
  await act(async () => void events.emit('url', { url }));
}

/** Like Android, calls the newest handler first, and exits the app if none handles the press. */
export async function pressHardwareBack() {
  const handlers = events.listeners('hardwareBackPress').reverse() as (() => unknown)[];
  await act(async () => {
    if (!handlers.some((handler) => handler())) BackHandler.exitApp();
  });
}
