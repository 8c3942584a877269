import type { AudioPlayerListener } from '@/platform/audioPlayer';

import { VoicePlayback } from './VoicePlayback';

function startPlayback() {
  const createPlayer = jest.fn((_uri: string, listener: AudioPlayerListener) => ({
    play: () => listener.onPlayingChange(true),
    pause: () => listener.onPlayingChange(false),
    seek: jest.fn(),
    setRate: jest.fn(),
    release: jest.fn(),
  }));
  const onError = jest.fn();
  const playback = new VoicePlayback({ createPlayer });
  playback.play('first', 'file:///first.m4a', onError);
  return {
    playback,
    onError,
    player: createPlayer.mock.results[0]!.value,
    listener: createPlayer.mock.calls[0]![1],
  };
}

describe('VoicePlayback', () => {
  it('releases the active player when another recording starts', () => {
    const { playback, player } = startPlayback();

    playback.play('second', 'file:///second.m4a', jest.fn());

    expect(player.release).toHaveBeenCalled();
    expect(playback.getState('first').isPlaying).toBe(false);
  });

  it('resumes from the paused position', () => {
    const { playback, listener } = startPlayback();
    listener.onProgress(4000);
    playback.pause();

    playback.play('first', 'file:///first.m4a', jest.fn());

    expect(playback.getState('first')).toMatchObject({ isPlaying: true, positionMs: 4000 });
  });

  it('changes the rate while playing', () => {
    const { playback, player } = startPlayback();

    playback.cycleRate();

    expect(player.setRate).toHaveBeenLastCalledWith(1.5);
  });

  it('returns to the start at the end', () => {
    const { playback, listener } = startPlayback();
    listener.onProgress(4000);

    listener.onEnd();

    expect(playback.getState('first')).toMatchObject({ isPlaying: false, positionMs: 0 });
  });

  it('reports a player error', () => {
    const { listener, onError } = startPlayback();

    listener.onError();

    expect(onError).toHaveBeenCalled();
  });
});
