import { content } from '@/dev/testing/fixtures';
import { createChoiceClip, type AudioClip } from '@/domain/audio/audio-clip';
import type { ExamLevel } from '@/domain/content/level';

import { createAudioPlayer } from './audio-player';

function getListeningClip(level: ExamLevel): AudioClip {
  const exercise = content
    .getExercises(level)
    .find((candidate) => candidate.section === 'listening' && candidate.interaction === 'choice');
  if (exercise?.interaction !== 'choice') {
    throw new Error(`Level ${level} has no listening exercise with interaction "choice"`);
  }
  return createChoiceClip(exercise);
}

/** Returns the rate that the speech or recording service receives, and stops the playback there. */
async function measurePlaybackRate(clip: AudioClip, isSlow: boolean): Promise<number | undefined> {
  const controller = new AbortController();
  let playbackRate: number | undefined;
  async function recordRate(rate: number): Promise<void> {
    playbackRate = rate;
    controller.abort();
  }
  const player = createAudioPlayer({
    speech: { hasMandarinVoice: async () => true, speak: ({ rate }) => recordRate(rate) },
    recordings: { play: (_url, rate) => recordRate(rate), cache: async () => {} },
  });
  await player.play(clip, isSlow, controller);
  return playbackRate;
}

// Rate 1 is 250 hanzi per minute.
test.each<[ExamLevel, number, number]>([
  [1, 146, 0.584],
  [2, 174, 0.696],
  [3, 198, 0.792],
  [4, 220, 0.88],
  [5, 243, 0.972],
  [6, 245, 0.98],
])('speaks a level %i item at %i hanzi per minute', async (level, _hanziPerMinute, expectedRate) => {
  expect(await measurePlaybackRate(getListeningClip(level), false)).toBeCloseTo(expectedRate, 3);
});

test('speaks a slow replay at 70% of the rate of its level', async () => {
  expect(await measurePlaybackRate(getListeningClip(4), true)).toBeCloseTo(0.616, 3);
});

test.each([
  [false, 1],
  [true, 0.7],
])('plays a recording with isSlow %s at rate %d', async (isSlow, expectedRate) => {
  const clip = { ...getListeningClip(1), audioUrl: 'https://audio.example/1.mp3' };

  expect(await measurePlaybackRate(clip, isSlow)).toBe(expectedRate);
});
