import { createVideoPlayer } from 'expo-video';

import type { AudioPlayerFactory } from '../audioPlayer';

const PROGRESS_INTERVAL_SECONDS = 0.1;

export const audioPlayer: AudioPlayerFactory = {
  createPlayer(uri, listener) {
    const player = createVideoPlayer(uri);
    player.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
    player.preservesPitch = true;
    const subscriptions = [
      player.addListener('timeUpdate', ({ currentTime }) =>
        listener.onProgress(currentTime * 1000),
      ),
      player.addListener('playingChange', ({ isPlaying }) => listener.onPlayingChange(isPlaying)),
      player.addListener('playToEnd', () => listener.onEnd()),
      player.addListener('statusChange', ({ status }) => {
        if (status === 'error') listener.onError();
      }),
    ];

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seek(positionMs) {
        player.currentTime = positionMs / 1000;
      },
      setRate(rate) {
        player.playbackRate = rate;
      },
      release() {
        subscriptions.forEach((subscription) => subscription.remove());
        player.pause();
        player.release();
      },
    };
  },
};
