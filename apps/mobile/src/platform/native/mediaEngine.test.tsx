import { registerGlobals, RNKeyProvider } from '@livekit/react-native';
import { RTCView } from '@livekit/react-native-webrtc';
import { render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'eventemitter3';
import { NativeModules, Platform } from 'react-native';

import { INITIAL_MEDIA_SNAPSHOT } from '@/shared/services/media';
import { LiveKitSession } from '@/shared/services/media/LiveKitSession';

import { mediaEngine } from './mediaEngine';

jest.mock('@/shared/services/media/LiveKitSession', () => ({ LiveKitSession: jest.fn() }));
jest.mock('@livekit/react-native-webrtc', () => ({
  RTCView: 'RTCView',
  ScreenCapturePickerView: 'ScreenCapturePickerView',
}));
jest.mock('@livekit/react-native', () => ({
  registerGlobals: jest.fn(),
  RNE2EEManager: jest.fn(),
  RNKeyProvider: jest.fn(() => ({ setSharedKey: jest.fn() })),
}));

const VIDEO_VIEWS = [
  {
    key: 'local/camera',
    tile: { source: 'camera', isFloating: true, rectangle: { x: 8, y: 8, width: 90, height: 120 } },
    track: { mediaStream: { toURL: () => 'stream-1' } },
    isMirrored: true,
  },
];

jest.mocked(LiveKitSession).mockImplementation(
  () =>
    ({
      events: new EventEmitter(),
      trackEvents: new EventEmitter(),
      getVideoViews: () => VIDEO_VIEWS,
    }) as never,
);

it('leaves the audio session to meetings and the system call screen', () => {
  expect(registerGlobals).toHaveBeenCalledWith({ autoConfigureAudioSession: false });
});

it('draws a floating self-view mirrored and above other video', () => {
  const { Surface } = mediaEngine.createSession({ isEncrypted: false });

  render(<Surface />);

  expect(screen.UNSAFE_getByType(RTCView).props).toMatchObject({
    streamURL: 'stream-1',
    mirror: true,
    zOrder: 1,
  });
});

it('gives the frame key of an encrypted session to the native key provider', async () => {
  const key = new Uint8Array(32);
  mediaEngine.createSession({ isEncrypted: true });

  await jest.mocked(LiveKitSession).mock.lastCall?.[1]?.setKey(key, 0);

  expect(jest.mocked(RNKeyProvider).mock.results[0]?.value.setSharedKey).toHaveBeenCalledWith(
    key,
    0,
  );
});

it('opens the broadcast picker once per screen share, on iOS only', () => {
  const show = jest.fn();
  NativeModules.ScreenCapturePickerViewManager = { show };
  const { session } = mediaEngine.createSession({ isEncrypted: false });
  const snapshot = { ...INITIAL_MEDIA_SNAPSHOT, isSharingScreen: true };

  session.events.emit('snapshot', snapshot);
  session.events.emit('snapshot', snapshot);

  expect(show).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
