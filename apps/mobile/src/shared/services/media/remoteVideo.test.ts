import type { Room } from 'livekit-client';

import { FIRST_FRAME_TIMEOUT_MS, waitForFirstFrame } from './remoteVideo';

beforeEach(() => jest.useFakeTimers());

function createVideoTrack(framesDecoded: number) {
  return { getReceiverStats: () => Promise.resolve({ framesDecoded }) };
}

async function isResolvedAfter(elapsedMs: number, publication: object) {
  const participant = {
    videoTrackPublications: new Map([
      ['track', { isDesired: true, isMuted: false, ...publication }],
    ]),
  };
  const room = { remoteParticipants: new Map([['remote', participant]]) } as unknown as Room;
  const onResolve = jest.fn();
  void waitForFirstFrame(room).then(onResolve);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return onResolve.mock.calls.length > 0;
}

it('resolves before the timeout once a frame is decoded', async () => {
  const publication = { videoTrack: createVideoTrack(1) };

  expect(await isResolvedAfter(FIRST_FRAME_TIMEOUT_MS / 2, publication)).toBe(true);
});

it('waits while no frame is decoded', async () => {
  const publication = { videoTrack: createVideoTrack(0) };

  expect(await isResolvedAfter(FIRST_FRAME_TIMEOUT_MS / 2, publication)).toBe(false);
});

it('resolves at the timeout if the track never arrives', async () => {
  expect(await isResolvedAfter(FIRST_FRAME_TIMEOUT_MS, {})).toBe(true);
});

it.each([{ isMuted: true }, { isDesired: false }])(
  'does not wait for a publication with %j',
  async (publication) => {
    expect(await isResolvedAfter(0, publication)).toBe(true);
  },
);
