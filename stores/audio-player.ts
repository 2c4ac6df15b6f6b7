import { AbortError, delay } from 'es-toolkit';

import type { AudioClip } from '@/domain/audio/audio-clip';
import { getPlainText, parseTokens } from '@/domain/content/annotated-text';
import type { Services } from '@/services/services';

export type PlaybackResult = 'finished' | 'stopped' | 'no-voice' | 'unavailable';

const SLOW_RATE_FACTOR = 0.7;
const PAUSE_BETWEEN_LINES_MS = 350;

export type AudioPlayer = ReturnType<typeof createAudioPlayer>;

/** Plays one clip at a time: starting a clip stops the one before it. */
export function createAudioPlayer({ speech, recordings }: Pick<Services, 'speech' | 'recordings'>) {
  let currentController: AbortController | undefined;

  async function speakLines(clip: AudioClip, rateFactor: number, signal: AbortSignal): Promise<void> {
    for (const [index, line] of clip.lines.entries()) {
      if (index > 0) {
        await delay(PAUSE_BETWEEN_LINES_MS);
      }
      if (signal.aborted) {
        return;
      }
      const pinyin = parseTokens(line.text).map((token) => token.pinyin ?? token.text);
      const rate = clip.speechRate * rateFactor;
      await speech.speak({ text: getPlainText(line.text), pinyin, speaker: line.speaker, rate }, signal);
    }
  }

  /** Aborting `controller` stops this playback only. */
  async function play(clip: AudioClip, isSlow: boolean, controller: AbortController): Promise<PlaybackResult> {
    currentController?.abort();
    currentController = controller;
    const rateFactor = isSlow ? SLOW_RATE_FACTOR : 1;
    try {
      if (clip.audioUrl !== undefined) {
        await recordings.play(clip.audioUrl, rateFactor, controller.signal);
      } else if (await speech.hasMandarinVoice()) {
        await speakLines(clip, rateFactor, controller.signal);
      } else {
        return 'no-voice';
      }
    } catch (error) {
      if (controller.signal.aborted || error instanceof AbortError) {
        return 'stopped';
      }
      console.warn(`Playback of ${clip.audioUrl ?? 'synthesized speech'} failed`, error);
      return clip.audioUrl === undefined ? 'no-voice' : 'unavailable';
    }
    return controller.signal.aborted ? 'stopped' : 'finished';
  }

  return { play };
}
