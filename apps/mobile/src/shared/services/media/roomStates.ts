import { ConnectionState, DisconnectReason, RoomEvent } from 'livekit-client';

import type { DisconnectionReason, MediaSnapshot } from './types';

export const CONNECTION_STATES: Record<ConnectionState, MediaSnapshot['connection']> = {
  [ConnectionState.Disconnected]: 'disconnected',
  [ConnectionState.Connecting]: 'connecting',
  [ConnectionState.Connected]: 'connected',
  [ConnectionState.Reconnecting]: 'reconnecting',
  [ConnectionState.SignalReconnecting]: 'reconnecting',
};

export const DISCONNECTION_REASONS: Partial<Record<DisconnectReason, DisconnectionReason>> = {
  [DisconnectReason.PARTICIPANT_REMOVED]: 'removed',
  [DisconnectReason.ROOM_DELETED]: 'room_deleted',
  [DisconnectReason.DUPLICATE_IDENTITY]: 'duplicate_identity',
};

/** The events after which a `MediaSnapshot` can differ. */
export const STATE_EVENTS = [
  RoomEvent.ActiveSpeakersChanged,
  RoomEvent.ConnectionQualityChanged,
  RoomEvent.ConnectionStateChanged,
  RoomEvent.LocalTrackPublished,
  RoomEvent.LocalTrackUnpublished,
  RoomEvent.ParticipantConnected,
  RoomEvent.ParticipantDisconnected,
  RoomEvent.SignalConnected,
  RoomEvent.TrackMuted,
  RoomEvent.TrackPublished,
  RoomEvent.TrackStreamStateChanged,
  RoomEvent.TrackSubscribed,
  RoomEvent.TrackUnmuted,
  RoomEvent.TrackUnpublished,
  RoomEvent.TrackUnsubscribed,
] as const;
