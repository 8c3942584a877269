import type { RemoteTrackPublication, RemoteVideoTrack, Room } from 'livekit-client';

export const VIDEO_WAIT_TIMEOUT_MS = 300;
const POLL_INTERVAL_MS = 20;

export function getRemoteVideoPublications(room: Room): RemoteTrackPublication[] {
  return [...room.remoteParticipants.values()].flatMap((participant) => [
    ...participant.videoTrackPublications.values(),
  ]);
}

export async function hasDecodedFrame({ videoTrack }: RemoteTrackPublication): Promise<boolean> {
  const stats = await (videoTrack as RemoteVideoTrack | undefined)?.getReceiverStats();
  return (stats?.framesDecoded ?? 0) > 0;
}

/**
 * Resolves once any requested video satisfies `predicate`, or after VIDEO_WAIT_TIMEOUT_MS. It polls
 * because WebRTC has no event for a decoded frame.
 */
export async function waitForVideo(
  room: Room,
  predicate: (publication: RemoteTrackPublication) => boolean | Promise<boolean>,
): Promise<void> {
  const publications = getRemoteVideoPublications(room).filter(
    ({ isDesired, isMuted }) => isDesired && !isMuted,
  );
  const deadlineMs = Date.now() + VIDEO_WAIT_TIMEOUT_MS;
  while (publications.length > 0 && Date.now() < deadlineMs) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const results = await Promise.all(publications.map(async (entry) => predicate(entry)));
    if (results.includes(true)) return;
  }
}
