import { ConnectionQuality, Track, type Participant, type Room } from 'livekit-client';

import type { MediaParticipant } from './types';

export function describeParticipants(room: Room): MediaParticipant[] {
  return [room.localParticipant, ...room.remoteParticipants.values()]
    .filter((participant) => participant.identity !== '' && !participant.isAgent)
    .map(describeParticipant)
    .sort(
      (first, second) =>
        first.joinedAtMs - second.joinedAtMs || (first.identity < second.identity ? -1 : 1),
    );
}

function describeParticipant(participant: Participant): MediaParticipant {
  const camera = participant.getTrackPublication(Track.Source.Camera);
  return {
    identity: participant.identity,
    sessionId: participant.sid,
    name: participant.name ?? '',
    joinedAtMs: participant.joinedAt?.getTime() ?? 0,
    isLocal: participant.isLocal,
    isSpeaking: participant.isSpeaking,
    isMicrophoneOn: participant.isMicrophoneEnabled,
    isCameraOn: participant.isCameraEnabled,
    isSharingScreen: participant.isScreenShareEnabled,
    isVideoPaused: camera?.track?.streamState === Track.StreamState.Paused,
    hasWeakConnection: [ConnectionQuality.Poor, ConnectionQuality.Lost].includes(
      participant.connectionQuality,
    ),
  };
}
