import type { AudioPlayerFactory } from '@/platform/audioPlayer';

export const audioPlayer: AudioPlayerFactory = {
  createPlayer(uri, listener) {
    const audio = new Audio(uri);
    const controller = new AbortController();
    const options = { signal: controller.signal };
    audio.addEventListener(
      'timeupdate',
      () => listener.onProgress(audio.currentTime * 1000),
      options,
    );
    audio.addEventListener('playing', () => listener.onPlayingChange(true), options);
    audio.addEventListener('pause', () => listener.onPlayingChange(false), options);
    audio.addEventListener('ended', () => listener.onEnd(), options);
    audio.addEventListener('error', () => listener.onError(), options);

    return {
      play: () => void audio.play().catch(console.warn),
      pause: () => audio.pause(),
      seek(positionMs) {
        audio.currentTime = positionMs / 1000;
      },
      setRate(rate) {
        audio.playbackRate = rate;
      },
      release() {
        controller.abort();
        audio.pause();
      },
    };
  },
};
