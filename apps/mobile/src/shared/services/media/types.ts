// Everything here is JSON, because a high-security session runs inside a WebView.

export type QualityStep = 'audio_only' | '360p' | '720p' | '1080p';
export type CaptureStatus = 'off' | 'on' | 'denied' | 'unavailable';
export type VideoSource = 'camera' | 'screen';

/** Names this phone's own video in a `VideoTile`, also before it has a relay identity. */
export const LOCAL_IDENTITY = 'local';

export interface Size {
  width: number;
  height: number;
}

/** In points. `x` is measured from the start edge, so layouts mirror in right-to-left languages. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

export interface Zoom {
  scale: number;
  translateX: number;
  translateY: number;
}

export interface VideoTile {
  identity: string;
  source: VideoSource;
  rectangle: Rectangle;
  /** Whether the tile is drawn over another tile. */
  isFloating?: boolean;
  zoom?: Zoom;
}

export interface MediaParticipant {
  identity: string;
  /** Differs for each connection of the same identity. */
  sessionId: string;
  name: string;
  joinedAtMs: number;
  isLocal: boolean;
  isSpeaking: boolean;
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
  isSharingScreen: boolean;
  /** The relay withholds this participant's video because the downlink is congested. */
  isVideoPaused: boolean;
  hasWeakConnection: boolean;
}

export interface QualityReport {
  rttMs: number;
  lossPercent: number;
  /** `null` while the camera is off. */
  sendingStep: QualityStep | null;
  /** `null` while no remote video is subscribed. */
  receivingStep: QualityStep | null;
}

export interface MediaSnapshot {
  /** `connecting` includes a short wait for the first remote video frame. */
  connection: 'disconnected' | 'connecting' | 'connected' | 'reconnecting';
  microphone: CaptureStatus;
  camera: CaptureStatus;
  isSharingScreen: boolean;
  /** In order of arrival, including this phone once connected. */
  participants: MediaParticipant[];
  /** The remote participant who spoke last. */
  activeSpeakerIdentity: string | null;
  quality: QualityReport | null;
}

export const INITIAL_MEDIA_SNAPSHOT: MediaSnapshot = {
  connection: 'disconnected',
  microphone: 'off',
  camera: 'off',
  isSharingScreen: false,
  participants: [],
  activeSpeakerIdentity: null,
  quality: null,
};

export const FRAME_KEY_INDEX_COUNT = 16;

export type MediaCommand =
  /** With `autoSubscribe` the relay sends every track unasked, which saves a round trip. */
  | { type: 'connect'; url: string; token: string; autoSubscribe?: boolean }
  | { type: 'setMicrophone'; isEnabled: boolean }
  | { type: 'setCamera'; isEnabled: boolean }
  | { type: 'flipCamera' }
  | { type: 'setScreenShare'; isEnabled: boolean }
  /** Only the video of these tiles is subscribed and drawn. */
  | { type: 'setTiles'; tiles: VideoTile[] }
  | { type: 'setFrameKey'; keyBytes: number[]; keyIndex: number }
  /** Plays the meeting agent's audio track of this name over lowered speakers. */
  | { type: 'setAgentAudio'; trackName: string | null; loweredIdentities: string[] }
  | { type: 'sendData'; text: string };

export type DisconnectionReason =
  'removed' | 'room_deleted' | 'duplicate_identity' | 'crashed' | 'unsupported' | 'lost';

export interface MediaEvents {
  snapshot: [snapshot: MediaSnapshot];
  data: [message: { senderIdentity: string; text: string }];
  mutedRemotely: [];
  /** The relay client has stopped reconnecting. `connect` may be executed again. */
  disconnected: [reason: DisconnectionReason];
}

export interface MediaSessionConfig {
  maxQualityStep: '720p' | '1080p';
  /** Physical pixels per point. */
  pixelRatio: number;
}
