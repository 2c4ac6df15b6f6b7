import { EventEmitter } from 'node:events';

import { AbortError } from 'es-toolkit';
import { AppState } from 'react-native';

import { playAudio, type AudioOutput } from './play-audio';

function startPlayback() {
  const events = new EventEmitter();
  const controller = new AbortController();
  const player: AudioOutput = {
    playbackRate: 1,
    preservesPitch: false,
    audioMixingMode: 'auto',
    replaceAsync: async () => {},
    play: jest.fn(() => events.emit('playingChange', { isPlaying: true })),
    pause: jest.fn(),
    addListener: (name, listener) => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  return { events, controller, player, playback: playAudio(player, 'file:///a.mp3', 0.7, controller.signal) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('plays to the end at the given rate and pitch', async () => {
  const { events, player, playback } = startPlayback();
  await jest.advanceTimersByTimeAsync(60_000);

  events.emit('playToEnd');
  await playback;

  expect(player).toMatchObject({ playbackRate: 0.7, preservesPitch: true });
  expect(events.eventNames()).toEqual([]);
});

test('does not start when it is stopped while the file loads', async () => {
  const { controller, player, playback } = startPlayback();

  controller.abort();
  await playback;

  expect(player.play).not.toHaveBeenCalled();
});

test('pauses when the app goes to the background', async () => {
  const { player, playback } = startPlayback();
  await jest.advanceTimersByTimeAsync(0);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');
  await playback;

  expect(player.pause).toHaveBeenCalled();
});

test('counts a pause that precedes the end event as the end', async () => {
  const { events, playback } = startPlayback();
  await jest.advanceTimersByTimeAsync(0);

  events.emit('playingChange', { isPlaying: false });
  events.emit('playToEnd');

  await expect(playback).resolves.toBeUndefined();
});

test('rejects with an AbortError when the system pauses the player', async () => {
  const { events, playback } = startPlayback();
  await jest.advanceTimersByTimeAsync(0);

  events.emit('playingChange', { isPlaying: false });
  jest.advanceTimersByTime(500);

  await expect(playback).rejects.toBeInstanceOf(AbortError);
});

test('rejects a file that the player cannot decode', async () => {
  const { events, playback } = startPlayback();

  events.emit('statusChange', { status: 'error', error: { message: 'Unsupported format' } });

  await expect(playback).rejects.toThrow('"file:///a.mp3" cannot be played: Unsupported format');
});
