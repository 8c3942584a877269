import { MAX_VOICE_DURATION_MS } from '@/shared/utils/messageLimits';
import { resampleWaveform, toAmplitude } from '@/shared/utils/waveform';

import type { LocalFile, VoiceRecording } from '../messaging/types';

const SAMPLE_INTERVAL_MS = 100;
const WAVEFORM_LENGTH = 56;

export interface Microphone {
  start(): Promise<void>;
  getStatus(): { durationMillis: number; metering?: number };
  stop(): Promise<LocalFile>;
}

export interface CaptureProgress {
  durationMs: number;
  recentAmplitudes: number[];
}

interface CaptureListener {
  onProgress(progress: CaptureProgress): void;
  /** The listener must call `finish`. */
  onLimitReached(): void;
}

/** One recording, from opening the microphone to a file with its waveform. */
export class VoiceCapture {
  private readonly amplitudes: number[] = [];
  private readonly sampleTimer = setInterval(() => this.sampleLevel(), SAMPLE_INTERVAL_MS);

  private constructor(
    private readonly microphone: Microphone,
    private readonly listener: CaptureListener,
  ) {}

  static async start(microphone: Microphone, listener: CaptureListener): Promise<VoiceCapture> {
    await microphone.start();
    return new VoiceCapture(microphone, listener);
  }

  async finish(): Promise<VoiceRecording> {
    this.dispose();
    const durationMs = Math.min(
      Math.round(this.microphone.getStatus().durationMillis),
      MAX_VOICE_DURATION_MS,
    );
    const file = await this.microphone.stop();
    return {
      kind: 'voice',
      file,
      durationMs,
      waveform: resampleWaveform(this.amplitudes, WAVEFORM_LENGTH),
    };
  }

  /** Stops sampling without using the microphone, which may already have been released. */
  dispose(): void {
    clearInterval(this.sampleTimer);
  }

  private sampleLevel(): void {
    const { durationMillis, metering } = this.microphone.getStatus();
    this.amplitudes.push(toAmplitude(metering));
    this.listener.onProgress({
      durationMs: durationMillis,
      recentAmplitudes: this.amplitudes.slice(-WAVEFORM_LENGTH),
    });
    if (durationMillis >= MAX_VOICE_DURATION_MS) this.listener.onLimitReached();
  }
}
