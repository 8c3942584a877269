import EventEmitter from 'eventemitter3';
import { createVideoPlayer } from 'expo-video';

import { audioPlayer } from './audioPlayer';

function createPlayer() {
  const events = new EventEmitter();
  const nativePlayer = {
    currentTime: 0,
    pause: jest.fn(),
    release: jest.fn(),
    addListener(eventName: string, handler: () => void) {
      events.on(eventName, handler);
      return { remove: () => events.off(eventName, handler) };
    },
  };
  (createVideoPlayer as jest.Mock).mockReturnValue(nativePlayer);
  const listener = {
    onProgress: jest.fn(),
    onPlayingChange: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  return {
    events,
    nativePlayer,
    listener,
    player: audioPlayer.createPlayer('file:///a.m4a', listener),
  };
}

describe('native audioPlayer', () => {
  it('reports progress in milliseconds', () => {
    const { events, listener } = createPlayer();

    events.emit('timeUpdate', { currentTime: 1.5 });

    expect(listener.onProgress).toHaveBeenCalledWith(1500);
  });

  it('seeks in seconds', () => {
    const { player, nativePlayer } = createPlayer();

    player.seek(2500);

    expect(nativePlayer.currentTime).toBe(2.5);
  });

  it('reports nothing after release', () => {
    const { events, listener, player } = createPlayer();

    player.release();
    events.emit('playToEnd');

    expect(listener.onEnd).not.toHaveBeenCalled();
  });
});
