import { EventEmitter } from 'eventemitter3';
import {
  ConnectionState,
  DisconnectReason,
  Room,
  RoomEvent,
  Track,
  type E2EEOptions,
} from 'livekit-client';

import { GRID_PAGE_SIZE } from '@/shared/utils/meetingLimits';

import { createPublishDefaults } from './encodings';
import { LocalMedia } from './LocalMedia';
import type { MediaSession } from './MediaSession';
import { describeParticipants } from './participants';
import { QualityMonitor } from './QualityMonitor';
import { waitForFirstFrame } from './remoteVideo';
import { CONNECTION_STATES, DISCONNECTION_REASONS, STATE_EVENTS } from './roomStates';
import { TRACK_SOURCES, updateSubscriptions, type SubscriptionRules } from './subscriptions';
import {
  INITIAL_MEDIA_SNAPSHOT,
  LOCAL_IDENTITY,
  type MediaCommand,
  type MediaEvents,
  type MediaSessionConfig,
  type MediaSnapshot,
  type QualityReport,
  type VideoTile,
} from './types';

const QUALITY_SAMPLE_INTERVAL_MS = 2000;
const PRELOAD_DURATION_MS = 2000;

export interface FrameCryptor {
  roomOptions: E2EEOptions;
  setKey(key: Uint8Array<ArrayBuffer>, keyIndex: number): Promise<void>;
  dispose(): void;
}

export interface VideoView {
  key: string;
  tile: VideoTile;
  track: Track;
  isMirrored: boolean;
}

function logFailure(error: unknown): void {
  console.warn('A background media operation failed', error);
}

/** Runs unchanged on Hermes over native WebRTC, and in the page of high-security rooms. */
export class LiveKitSession implements MediaSession {
  readonly events = new EventEmitter<MediaEvents>();
  /** For the adapter that draws video and plays audio. */
  readonly trackEvents = new EventEmitter<{ change: [] }>();
  private readonly room: Room;
  private readonly localMedia: LocalMedia;
  private readonly rules: SubscriptionRules;
  private readonly qualityTimer: ReturnType<typeof setInterval>;
  private snapshot = INITIAL_MEDIA_SNAPSHOT;
  private videoViews: VideoView[] = [];
  private quality: QualityReport | null = null;
  private isRefreshScheduled = false;
  private isAwaitingVideo = false;
  private isClosed = false;

  constructor(
    config: MediaSessionConfig,
    private readonly cryptor?: FrameCryptor,
  ) {
    this.room = new Room({
      encryption: cryptor?.roomOptions,
      publishDefaults: createPublishDefaults(config),
      stopLocalTrackOnUnpublish: false,
      // With one peer connection, subscribing waits for the negotiation of this phone's own tracks.
      singlePeerConnection: false,
    });
    this.rules = {
      tiles: [],
      preloadedIdentities: [],
      pixelRatio: config.pixelRatio,
      agentTrackName: null,
      loweredIdentities: [],
      encryption: cryptor ? 'awaiting_key' : 'none',
    };
    this.localMedia = new LocalMedia({
      ...config,
      participant: this.room.localParticipant,
      isEncrypted: cryptor !== undefined,
      canPublish: () => this.isConnected() && this.rules.encryption !== 'awaiting_key',
      onChange: this.scheduleRefresh,
      onRemoteMute: () => this.events.emit('mutedRemotely'),
      onError: logFailure,
    });
    const monitor = new QualityMonitor(this.room, this.localMedia, config.maxQualityStep);
    this.qualityTimer = setInterval(
      () => this.sampleQuality(monitor).catch(logFailure),
      QUALITY_SAMPLE_INTERVAL_MS,
    );
    this.addRoomListeners();
  }

  getSnapshot = (): MediaSnapshot => this.snapshot;

  getVideoViews = (): VideoView[] => this.videoViews;

  getAudioTracks(): Track[] {
    return [...this.room.remoteParticipants.values()]
      .flatMap((participant) => [...participant.audioTrackPublications.values()])
      .flatMap(({ track, isDesired }) => (track && isDesired ? [track] : []));
  }

  async execute(command: MediaCommand): Promise<void> {
    if (this.isClosed) return;
    await this.runCommand(command);
    this.refresh();
  }

  async close(): Promise<void> {
    if (this.isClosed) return;
    this.isClosed = true;
    clearInterval(this.qualityTimer);
    this.events.removeAllListeners();
    this.localMedia.stopTracks();
    await this.room.disconnect();
    this.localMedia.releaseTracks();
    this.cryptor?.dispose();
  }

  private async runCommand(command: MediaCommand): Promise<void> {
    switch (command.type) {
      case 'connect':
        return this.connect(command);
      case 'setMicrophone':
        return this.localMedia.setMicrophone(command.isEnabled);
      case 'setCamera':
        return this.localMedia.setCamera(command.isEnabled);
      case 'flipCamera':
        return this.localMedia.flipCamera();
      case 'setScreenShare':
        return command.isEnabled
          ? this.localMedia.startScreenShare()
          : this.localMedia.stopScreenShare();
      case 'setTiles':
        this.rules.tiles = command.tiles;
        return;
      case 'setAgentAudio':
        this.rules.agentTrackName = command.trackName;
        this.rules.loweredIdentities = command.loweredIdentities;
        return;
      case 'setFrameKey':
        if (!this.cryptor) throw new Error('setFrameKey requires a session with a FrameCryptor');
        await this.cryptor.setKey(Uint8Array.from(command.keyBytes), command.keyIndex);
        this.rules.encryption = 'active';
        this.refresh();
        return this.localMedia.publishTracks();
      case 'sendData':
        return this.room.localParticipant.publishData(new TextEncoder().encode(command.text), {
          reliable: true,
        });
    }
  }

  private async connect(command: Extract<MediaCommand, { type: 'connect' }>): Promise<void> {
    // An encrypted room must check each track before it subscribes.
    const autoSubscribe = command.autoSubscribe === true && !this.cryptor;
    if (this.cryptor) await this.room.setE2EEEnabled(true);
    this.isAwaitingVideo = true;
    try {
      await this.room.connect(command.url, command.token, { autoSubscribe });
      // Publishing competes with the first keyframe for the processor and the network.
      await waitForFirstFrame(this.room);
    } finally {
      this.isAwaitingVideo = false;
      this.refresh();
    }
    await this.localMedia.publishTracks();
  }

  /** Requests the first page of video during the handshake, before its tiles are laid out. */
  private readonly preloadVideo = (): void => {
    this.rules.preloadedIdentities = describeParticipants(this.room)
      .slice(0, GRID_PAGE_SIZE - 1)
      .map(({ identity }) => identity);
    setTimeout(() => (this.rules.preloadedIdentities = []), PRELOAD_DURATION_MS);
  };

  private addRoomListeners(): void {
    for (const event of STATE_EVENTS) this.room.on(event, this.scheduleRefresh);
    this.room.on(RoomEvent.SignalConnected, this.preloadVideo);
    this.room.on(
      RoomEvent.DataReceived,
      (payload, _sender, _kind, _topic, _type, senderIdentity) => {
        const text = new TextDecoder().decode(payload);
        if (senderIdentity) this.events.emit('data', { senderIdentity, text });
      },
    );
    this.room.on(RoomEvent.LocalTrackUnpublished, ({ source }) => {
      // While connected, this means that the host withdrew the permission to share.
      if (source === Track.Source.ScreenShare && this.isConnected()) {
        this.localMedia.stopScreenShare().catch(logFailure);
      }
    });
    this.room.on(RoomEvent.Disconnected, (reason = DisconnectReason.UNKNOWN_REASON) => {
      this.refresh();
      this.events.emit('disconnected', DISCONNECTION_REASONS[reason] ?? 'lost');
    });
  }

  private isConnected(): boolean {
    return this.room.state === ConnectionState.Connected;
  }

  private async sampleQuality(monitor: QualityMonitor): Promise<void> {
    this.quality = this.isConnected() ? await monitor.takeSample() : null;
    this.refresh();
  }

  // The room emits events in the middle of its own updates, so they are read once it has finished.
  private readonly scheduleRefresh = (): void => {
    if (this.isRefreshScheduled) return;
    this.isRefreshScheduled = true;
    queueMicrotask(() => {
      this.isRefreshScheduled = false;
      this.refresh();
    });
  };

  private refresh(): void {
    this.localMedia.gateEncryptedTracks();
    this.room.remoteParticipants.forEach((remote) => updateSubscriptions(remote, this.rules));
    this.videoViews = this.rules.tiles.flatMap((tile) => this.createVideoView(tile) ?? []);
    this.trackEvents.emit('change');

    const speaker = this.room.activeSpeakers.find(({ isLocal, isAgent }) => !isLocal && !isAgent);
    const snapshot: MediaSnapshot = {
      connection: this.isAwaitingVideo ? 'connecting' : CONNECTION_STATES[this.room.state],
      microphone: this.localMedia.getStatus('microphone'),
      camera: this.localMedia.getStatus('camera'),
      isSharingScreen: this.localMedia.isSharingScreen(),
      participants: describeParticipants(this.room),
      activeSpeakerIdentity: speaker?.identity ?? this.snapshot.activeSpeakerIdentity,
      quality: this.quality,
    };
    if (JSON.stringify(snapshot) === JSON.stringify(this.snapshot)) return;
    this.snapshot = snapshot;
    this.events.emit('snapshot', snapshot);
  }

  private createVideoView(tile: VideoTile): VideoView | undefined {
    const key = `${tile.identity}/${tile.source}`;
    if (tile.identity === LOCAL_IDENTITY) {
      const track = this.localMedia.getCameraTrack();
      return track && { key, tile, track, isMirrored: this.localMedia.isFrontCamera };
    }
    const publication = this.room.remoteParticipants
      .get(tile.identity)
      ?.getTrackPublication(TRACK_SOURCES[tile.source]);
    const track = publication?.isMuted ? undefined : publication?.track;
    const isPlaying = track && track.streamState !== Track.StreamState.Paused;
    return isPlaying ? { key, tile, track, isMirrored: false } : undefined;
  }
}
