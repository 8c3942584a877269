import { EventEmitter } from 'eventemitter3';
import { createLocalVideoTrack, TrackEvent, type LocalParticipant } from 'livekit-client';

import { LocalMedia } from './LocalMedia';

jest.mock('livekit-client', () => ({
  ...jest.requireActual('livekit-client'),
  createLocalVideoTrack: jest.fn(),
}));

class FakeVideoTrack extends EventEmitter {
  kind = 'video';
  isMuted = false;
  mediaStreamTrack = { release: jest.fn() };
  stop = jest.fn();
  unmute = jest.fn();
  restartTrack = jest.fn(() => {
    this.mediaStreamTrack = { release: jest.fn() };
    this.emit(TrackEvent.Restarted);
  });
}

beforeEach(() => jest.useFakeTimers());

function createLocalMedia() {
  const track = new FakeVideoTrack();
  jest.mocked(createLocalVideoTrack).mockResolvedValue(track as never);
  const participant = {
    createScreenTracks: () => Promise.resolve([track]),
    getTrackPublication: () => ({ track }),
    unpublishTrack: jest.fn(),
  };
  const localMedia = new LocalMedia({
    maxQualityStep: '720p',
    pixelRatio: 3,
    participant: participant as unknown as LocalParticipant,
    isEncrypted: false,
    canPublish: () => true,
    onChange: jest.fn(),
    onRemoteMute: jest.fn(),
    onError: jest.fn(),
  });
  return { localMedia, participant, track };
}

it('flips to the rear camera', async () => {
  const { localMedia, track } = createLocalMedia();
  await localMedia.setCamera(true);

  await localMedia.flipCamera();

  expect(track.restartTrack).toHaveBeenCalledWith(
    expect.objectContaining({ facingMode: 'environment' }),
  );
});

it('releases only the previous native track when the camera restarts', async () => {
  const { localMedia, track } = createLocalMedia();
  await localMedia.setCamera(true);
  const previousTrack = track.mediaStreamTrack;

  await localMedia.flipCamera();

  expect(previousTrack.release).toHaveBeenCalled();
  expect(track.mediaStreamTrack.release).not.toHaveBeenCalled();
});

it('releases the native screen track after unpublishing it', async () => {
  const { localMedia, participant, track } = createLocalMedia();
  const calls: string[] = [];
  participant.unpublishTrack.mockImplementation(() => calls.push('unpublish'));
  track.mediaStreamTrack.release.mockImplementation(() => calls.push('release'));
  await localMedia.startScreenShare();

  await localMedia.stopScreenShare();

  expect(calls).toEqual(['unpublish', 'release']);
});

it('reports a refused camera permission as denied', async () => {
  const { localMedia } = createLocalMedia();
  jest.mocked(createLocalVideoTrack).mockRejectedValue({ name: 'SecurityError' });

  await localMedia.setCamera(true);

  expect(localMedia.getStatus('camera')).toBe('denied');
});
