import { Track, type RemoteParticipant, type RemoteTrackPublication } from 'livekit-client';

import { SIMULCAST_LAYERS } from './encodings';
import { getStepForTile } from './qualitySteps';
import type { VideoSource, VideoTile } from './types';

const LOWERED_VOLUME = 0.2;

export const TRACK_SOURCES: Record<VideoSource, Track.Source> = {
  camera: Track.Source.Camera,
  screen: Track.Source.ScreenShare,
};

export interface SubscriptionRules {
  tiles: VideoTile[];
  /** Participants whose video is received at the lowest step while it has no tile. */
  preloadedIdentities: string[];
  pixelRatio: number;
  agentTrackName: string | null;
  loweredIdentities: string[];
  encryption: 'none' | 'awaiting_key' | 'active';
}

/** Subscribes to all speech, and to video only where it has a tile, at that tile's size. */
export function updateSubscriptions(
  participant: RemoteParticipant,
  rules: SubscriptionRules,
): void {
  const isPreloaded = rules.preloadedIdentities.includes(participant.identity);
  for (const publication of participant.trackPublications.values()) {
    const tile = rules.tiles.find(
      ({ identity, source }) =>
        identity === participant.identity && TRACK_SOURCES[source] === publication.source,
    );
    const isAudioSelected = !participant.isAgent || publication.trackName === rules.agentTrackName;
    const isVideoSelected = isPreloaded || tile !== undefined;
    const isSelected = publication.kind === Track.Kind.Audio ? isAudioSelected : isVideoSelected;
    const shouldSubscribe = isSelected && isPlayable(publication, rules);

    if (publication.isDesired !== shouldSubscribe) publication.setSubscribed(shouldSubscribe);
    if (shouldSubscribe && publication.kind === Track.Kind.Video) {
      const step = tile
        ? getStepForTile(tile.rectangle, rules.pixelRatio * (tile.zoom?.scale ?? 1))
        : '360p';
      publication.setVideoQuality(SIMULCAST_LAYERS[step]);
    }
  }

  const volume = rules.loweredIdentities.includes(participant.identity) ? LOWERED_VOLUME : 1;
  if ((participant.getVolume() ?? 1) !== volume) participant.setVolume(volume);
}

// livekit-client plays a track that the relay declares unencrypted, even in an encrypted room.
function isPlayable(publication: RemoteTrackPublication, rules: SubscriptionRules): boolean {
  return rules.encryption === (publication.isEncrypted ? 'active' : 'none');
}
