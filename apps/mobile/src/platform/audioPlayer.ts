export interface AudioPlayerListener {
  onProgress(positionMs: number): void;
  onPlayingChange(isPlaying: boolean): void;
  onEnd(): void;
  onError(): void;
}

export interface AudioPlayer {
  play(): void;
  pause(): void;
  seek(positionMs: number): void;
  setRate(rate: number): void;
  /** Stops playback. The listener is not called afterwards. */
  release(): void;
}

export interface AudioPlayerFactory {
  createPlayer(uri: string, listener: AudioPlayerListener): AudioPlayer;
}
