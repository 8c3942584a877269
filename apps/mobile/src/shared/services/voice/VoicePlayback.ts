import EventEmitter from 'eventemitter3';

import type { AudioPlayer, AudioPlayerFactory } from '@/platform/audioPlayer';

const NEXT_RATE = { 1: 1.5, 1.5: 2, 2: 1 } as const;

export interface VoicePlaybackState {
  isPlaying: boolean;
  positionMs: number;
  rate: keyof typeof NEXT_RATE;
}

/** Plays one recording at a time. A recording is identified by a `key` that the caller chooses. */
export class VoicePlayback {
  private readonly events = new EventEmitter<{ change: [] }>();
  private active: { key: string; player: AudioPlayer } | null = null;
  private state: VoicePlaybackState = { isPlaying: false, positionMs: 0, rate: 1 };

  constructor(private readonly factory: AudioPlayerFactory) {}

  subscribe = (listener: () => void): (() => void) => {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  };

  getState(key: string): VoicePlaybackState {
    return key === this.active?.key
      ? this.state
      : { ...this.state, isPlaying: false, positionMs: 0 };
  }

  /** Resumes the recording if it is the active one, and otherwise starts it from the beginning. */
  play(key: string, uri: string, onError: () => void): void {
    if (this.active?.key !== key) {
      this.stop();
      const player = this.factory.createPlayer(uri, {
        onProgress: (positionMs) => this.updateState({ positionMs }),
        onPlayingChange: (isPlaying) => this.updateState({ isPlaying }),
        onEnd: () => this.stop(),
        onError: () => {
          this.stop();
          onError();
        },
      });
      this.active = { key, player };
    }
    this.active.player.setRate(this.state.rate);
    this.active.player.play();
  }

  pause(): void {
    this.active?.player.pause();
  }

  seek(key: string, positionMs: number): void {
    if (this.active?.key !== key) return;
    this.active.player.seek(positionMs);
    this.updateState({ positionMs });
  }

  cycleRate(): void {
    this.updateState({ rate: NEXT_RATE[this.state.rate] });
    // Setting a rate resumes a paused AVPlayer, so `play` applies it in that case.
    if (this.state.isPlaying) this.active?.player.setRate(this.state.rate);
  }

  stop(): void {
    this.active?.player.release();
    this.active = null;
    this.updateState({ isPlaying: false, positionMs: 0 });
  }

  private updateState(changes: Partial<VoicePlaybackState>): void {
    this.state = { ...this.state, ...changes };
    this.events.emit('change');
  }
}
