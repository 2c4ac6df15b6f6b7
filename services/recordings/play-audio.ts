import { AbortError } from 'es-toolkit';
import type { VideoPlayer } from 'expo-video';
import { AppState } from 'react-native';

export type AudioOutput = Pick<
  VideoPlayer,
  'addListener' | 'replaceAsync' | 'play' | 'pause' | 'playbackRate' | 'preservesPitch' | 'audioMixingMode'
>;

const START_TIMEOUT_MS = 10_000;
/** A player reports the pause at the end of a file before or after `playToEnd`, depending on the platform. */
const END_EVENT_TIMEOUT_MS = 500;

/**
 * Resolves when playback ends, `signal` aborts or the app leaves the foreground. Rejects with an `AbortError` when the
 * system interrupts it, as for a call or unplugged headphones.
 */
export function playAudio(player: AudioOutput, uri: string, rate: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    let hasStarted = false;
    let isSettled = false;
    let timer = setTimeout(
      () => settle(new Error(`"${uri}" did not start within ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    const subscriptions = [
      player.addListener('playToEnd', () => hasStarted && settle()),
      player.addListener('playingChange', ({ isPlaying }) => {
        if (isPlaying) {
          hasStarted = true;
          clearTimeout(timer);
        } else if (hasStarted) {
          clearTimeout(timer);
          timer = setTimeout(handleInterruption, END_EVENT_TIMEOUT_MS);
        }
      }),
      player.addListener('statusChange', ({ status, error }) => {
        if (status === 'error') {
          settle(new Error(`"${uri}" cannot be played: ${error?.message}`));
        }
      }),
      // Without a view, the player keeps playing in the background.
      AppState.addEventListener('change', (state) => state !== 'active' && stop()),
    ];
    signal.addEventListener('abort', stop);

    function stop(): void {
      player.pause();
      settle();
    }

    function handleInterruption(): void {
      // Android would otherwise resume once it regains the audio focus.
      player.pause();
      settle(new AbortError(`Playback of "${uri}" was interrupted`));
    }

    function settle(error?: Error): void {
      isSettled = true;
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', stop);
      if (error) {
        reject(error);
      } else {
        resolve();
      }
    }

    function start(): void {
      if (!isSettled) {
        player.audioMixingMode = 'duckOthers';
        player.preservesPitch = true;
        // Setting the rate starts a paused player on iOS, so it must wait for the new source.
        player.playbackRate = rate;
        player.play();
      }
    }

    player.replaceAsync(uri).then(start).catch(settle);
  });
}
