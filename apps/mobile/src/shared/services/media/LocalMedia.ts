import {
  createLocalAudioTrack,
  createLocalVideoTrack,
  isVideoTrack,
  Mutex,
  TrackEvent,
  type LocalAudioTrack,
  type LocalParticipant,
  type LocalTrack,
  type LocalVideoTrack,
  type VideoCaptureOptions,
} from 'livekit-client';

import { SIMULCAST_LAYERS, VIDEO_PRESETS } from './encodings';
import type { CaptureStatus, MediaSessionConfig, QualityStep } from './types';

// iOS returns a screen track even if the user dismisses the system's broadcast picker.
const SCREEN_FIRST_FRAME_TIMEOUT_MS = 30_000;

type Device = 'microphone' | 'camera';

interface LocalMediaOptions extends MediaSessionConfig {
  participant: LocalParticipant;
  isEncrypted: boolean;
  canPublish: () => boolean;
  onChange: () => void;
  onRemoteMute: () => void;
  onError: (error: unknown) => void;
}

/** Browsers reject with NotAllowedError; react-native-webrtc with a SecurityError object. */
function isPermissionError(error: unknown): boolean {
  const { name, message } = error as Partial<Error>;
  return /NotAllowedError|SecurityError/.test(`${name} ${message}`);
}

/**
 * react-native-webrtc's `stop()` only disables a track. Its `release()` frees the capturer and ends
 * Android's screen-sharing service, and must not be called while the track is on a sender.
 */
function releaseNativeTrack(track: MediaStreamTrack & { release?: () => void }): void {
  track.release?.();
}

/** This phone's tracks. They outlive a connection, so the mute state survives a rejoin. */
export class LocalMedia {
  private microphone?: LocalAudioTrack;
  private camera?: LocalVideoTrack;
  private screen?: LocalVideoTrack;
  private readonly failures: Partial<Record<Device, CaptureStatus>> = {};
  private readonly publishingTracks = new Set<LocalTrack>();
  private readonly captureMutex = new Mutex();
  private isMicrophoneRequested = false;
  private isStopped = false;
  isFrontCamera = true;

  constructor(private readonly options: LocalMediaOptions) {}

  getStatus(device: Device): CaptureStatus {
    return this.failures[device] ?? (this[device]?.isMuted === false ? 'on' : 'off');
  }

  getCameraTrack(): LocalVideoTrack | undefined {
    return this.getStatus('camera') === 'on' ? this.camera : undefined;
  }

  isSharingScreen(): boolean {
    return this.screen !== undefined;
  }

  setMicrophone(isEnabled: boolean): Promise<void> {
    return this.changeCapture('microphone', async () => {
      this.isMicrophoneRequested = isEnabled;
      if (isEnabled) this.microphone ??= await this.createMicrophoneTrack();
      await (isEnabled ? this.microphone?.unmute() : this.microphone?.mute());
    });
  }

  setCamera(isEnabled: boolean): Promise<void> {
    return this.changeCapture('camera', async () => {
      if (isEnabled) this.camera ??= await this.createCameraTrack();
      await (isEnabled ? this.camera?.unmute() : this.camera?.mute());
    });
  }

  async flipCamera(): Promise<void> {
    if (!this.getCameraTrack()) return;
    await this.changeCapture('camera', async () => {
      this.isFrontCamera = !this.isFrontCamera;
      await this.camera?.restartTrack(this.getCameraOptions());
    });
  }

  async startScreenShare(): Promise<void> {
    if (this.screen) return;
    const tracks = await this.options.participant
      .createScreenTracks({ audio: false, contentHint: 'detail' })
      .catch((error: unknown) => (isPermissionError(error) ? [] : Promise.reject(error)));
    const [track] = tracks;
    if (!isVideoTrack(track)) return;
    this.screen = track;
    if (this.isStopped) return this.stopScreenShare();
    track.once(TrackEvent.Ended, () => this.stopScreenShare().catch(this.options.onError));
    setTimeout(
      () => this.stopScreenWithoutFrames(track).catch(this.options.onError),
      SCREEN_FIRST_FRAME_TIMEOUT_MS,
    );
    try {
      await this.publishTracks();
    } catch (error) {
      await this.stopScreenShare();
      throw error;
    }
  }

  async stopScreenShare(): Promise<void> {
    const track = this.screen;
    if (!track) return;
    this.screen = undefined;
    track.stop();
    this.options.onChange();
    if (this.isPublished(track)) await this.options.participant.unpublishTrack(track);
    releaseNativeTrack(track.mediaStreamTrack);
  }

  async publishTracks(): Promise<void> {
    if (!this.options.canPublish()) return;
    const tracks = [this.microphone, this.getCameraTrack(), this.screen];
    await Promise.all(tracks.map((track) => track && this.publishTrack(track)));
  }

  /**
   * Blanks every track that has no frame cryptor yet. The native cryptor is attached only after
   * a track is published, which a reconnection does again.
   */
  gateEncryptedTracks(): void {
    const { isEncrypted, participant, canPublish } = this.options;
    if (!isEncrypted) return;
    for (const track of [this.microphone, this.camera, this.screen]) {
      if (!track?.sender) continue;
      const isProtected = participant.getTrackPublication(track.source)?.isEncrypted === true;
      track.mediaStreamTrack.enabled = isProtected && canPublish() && !track.isMuted;
    }
  }

  async applyQualityStep(step: QualityStep): Promise<void> {
    const track = this.getCameraTrack();
    if (!track || !this.isPublished(track)) return;
    if (step === 'audio_only') return track.pauseUpstream();
    track.setPublishingQuality(SIMULCAST_LAYERS[step]);
    await track.resumeUpstream();
  }

  stopTracks(): void {
    this.isStopped = true;
    for (const track of [this.microphone, this.camera, this.screen]) track?.stop();
  }

  /** Call after `stopTracks`, once the room has disconnected. */
  releaseTracks(): void {
    for (const track of [this.microphone, this.camera, this.screen]) {
      if (track) releaseNativeTrack(track.mediaStreamTrack);
    }
    this.microphone = this.camera = this.screen = undefined;
  }

  private async changeCapture(device: Device, applyChange: () => Promise<void>): Promise<void> {
    const unlock = await this.captureMutex.lock();
    try {
      if (!this.isStopped) await applyChange();
      delete this.failures[device];
    } catch (error) {
      this.failures[device] = isPermissionError(error) ? 'denied' : 'unavailable';
    } finally {
      // The session can close while a permission prompt is open.
      if (this.isStopped) this.stopTracks();
      unlock();
    }
    this.options.onChange();
    await this.publishTracks();
  }

  private async publishTrack(track: LocalTrack): Promise<void> {
    if (this.isPublished(track) || this.publishingTracks.has(track)) return;
    this.publishingTracks.add(track);
    if (this.options.isEncrypted) track.mediaStreamTrack.enabled = false;
    try {
      await this.options.participant.publishTrack(track);
    } finally {
      this.publishingTracks.delete(track);
      this.options.onChange();
    }
  }

  private isPublished(track: LocalTrack): boolean {
    return this.options.participant.getTrackPublication(track.source)?.track === track;
  }

  private async createMicrophoneTrack(): Promise<LocalAudioTrack> {
    const track = await createLocalAudioTrack();
    track.on(TrackEvent.Muted, () => {
      if (this.isMicrophoneRequested) this.options.onRemoteMute();
      this.isMicrophoneRequested = false;
    });
    // livekit-client obeys an unmute request from the relay. Only the user may unmute.
    track.on(TrackEvent.Unmuted, () => {
      if (!this.isMicrophoneRequested) track.mute().catch(this.options.onError);
    });
    return track;
  }

  private async createCameraTrack(): Promise<LocalVideoTrack> {
    const track = await createLocalVideoTrack(this.getCameraOptions());
    let capturedTrack = track.mediaStreamTrack;
    track.on(TrackEvent.Restarted, () => {
      releaseNativeTrack(capturedTrack);
      capturedTrack = track.mediaStreamTrack;
      this.options.onChange();
    });
    return track;
  }

  private getCameraOptions(): VideoCaptureOptions {
    return {
      facingMode: this.isFrontCamera ? 'user' : 'environment',
      resolution: VIDEO_PRESETS[this.options.maxQualityStep].resolution,
    };
  }

  private async stopScreenWithoutFrames(track: LocalVideoTrack): Promise<void> {
    if (this.screen !== track) return;
    const layers = await track.getSenderStats();
    if (!layers.some((layer) => layer.framesSent > 0)) await this.stopScreenShare();
  }
}
