import type { RemoteTrackPublication, RemoteVideoTrack, Room } from 'livekit-client';

export const FIRST_FRAME_TIMEOUT_MS = 400;
const POLL_INTERVAL_MS = 40;

export function getRemoteVideoPublications(room: Room): RemoteTrackPublication[] {
  return [...room.remoteParticipants.values()].flatMap((participant) => [
    ...participant.videoTrackPublications.values(),
  ]);
}

async function hasDecodedFrame({ videoTrack }: RemoteTrackPublication): Promise<boolean> {
  const stats = await (videoTrack as RemoteVideoTrack | undefined)?.getReceiverStats();
  return (stats?.framesDecoded ?? 0) > 0;
}

/**
 * Resolves once any requested video has decoded a frame, or after FIRST_FRAME_TIMEOUT_MS. It polls
 * because WebRTC has no event for that.
 */
export async function waitForFirstFrame(room: Room): Promise<void> {
  const publications = getRemoteVideoPublications(room).filter(
    ({ isDesired, isMuted }) => isDesired && !isMuted,
  );
  const deadlineMs = Date.now() + FIRST_FRAME_TIMEOUT_MS;
  while (publications.length > 0 && Date.now() < deadlineMs) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const results = await Promise.all(publications.map(hasDecodedFrame));
    if (results.includes(true)) return;
  }
}
