import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { setAppState } from '../../../testing/device';
import { startForegroundService, stopForegroundService } from './foregroundService';

jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));

const NOTIFICATION = { title: 'Meeting in progress', body: 'Tap to return' };
const PLAYBACK_TYPES = ['mediaPlayback'];
const RECORDING_TYPES = ['mediaPlayback', 'microphone'];

function setMicrophonePermission(isGranted: boolean) {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
}

/** iOS needs no service, so it must start none. */
function expectStartedOnAndroid(...expectedTypes: string[][]) {
  const { calls } = jest.mocked(BackgroundService.start).mock;
  expect(calls.map(([, options]) => options.foregroundServiceType)).toEqual(
    Platform.OS === 'android' ? expectedTypes : [],
  );
}

beforeEach(() => {
  jest.mocked(BackgroundService.start).mockClear();
  setMicrophonePermission(true);
});
afterEach(stopForegroundService);

it('declares the microphone type once, however often the app becomes active', async () => {
  await startForegroundService(NOTIFICATION);

  await setAppState('active');

  expectStartedOnAndroid(RECORDING_TYPES);
});

it('adds the microphone type after the permission is granted', async () => {
  setMicrophonePermission(false);
  await startForegroundService(NOTIFICATION);

  setMicrophonePermission(true);
  await setAppState('active');

  expectStartedOnAndroid(PLAYBACK_TYPES, RECORDING_TYPES);
});

it('adds the microphone type when the app leaves the background', async () => {
  await setAppState('background');
  await startForegroundService(NOTIFICATION);

  await setAppState('active');

  expectStartedOnAndroid(PLAYBACK_TYPES, RECORDING_TYPES);
});

it('does not restart a stopped service', async () => {
  await startForegroundService(NOTIFICATION);
  await stopForegroundService();

  await setAppState('active');

  expectStartedOnAndroid(RECORDING_TYPES);
});
