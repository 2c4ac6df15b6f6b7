import { range, uniq } from 'es-toolkit';
import { pinyin } from 'pinyin-pro';

import { createRandom } from '@/domain/random/random';

import { buildToneDrill } from './build-tone-drill';
import { ONE_SYLLABLE_WORDS, TWO_SYLLABLE_WORDS } from './drill-words';
import { PRIMER_LESSONS } from './primer-lessons';
import type { PrimerWord } from './primer-step';
import { parseTones } from './tones';

const STEPS = PRIMER_LESSONS.flatMap((lesson) => lesson.steps);
const WORDS: PrimerWord[] = [
  ...STEPS.flatMap((step) => (step.kind === 'question' ? [step.word] : step.examples.map(({ word }) => word))),
  ...ONE_SYLLABLE_WORDS,
  ...TWO_SYLLABLE_WORDS,
];

test('reads the tone marks, also on ü', () => {
  expect(parseTones('mā má lǚ lǜ ma')).toEqual([1, 2, 3, 4, 5]);
});

test('has no lone character with several readings', () => {
  const ambiguousWords = WORDS.filter(
    ({ hanzi }) => hanzi.length === 1 && pinyin(hanzi, { multiple: true }).includes(' '),
  );

  expect(ambiguousWords).toEqual([]);
});

test('spells every word without a neutral tone as pinyin-pro reads it', () => {
  const words = WORDS.filter((word) => !parseTones(word.pinyin).includes(5));

  expect(words.filter((word) => pinyin(word.hanzi) !== word.pinyin)).toEqual([]);
});

test('expects no word to be spoken with two 3rd tones', () => {
  expect(WORDS.filter((word) => parseTones(word.spokenPinyin ?? word.pinyin).join() === '3,3')).toEqual([]);
});

test('gives every question distinct options that include the answer', () => {
  const drillQuestions = range(50).flatMap((seed) => buildToneDrill(createRandom(`drill-${seed}`)));
  const questions = [...STEPS.filter((step) => step.kind === 'question'), ...drillQuestions];

  const invalidQuestions = questions.filter(
    ({ options, answerIndex }) =>
      answerIndex === -1 || uniq(options.map(({ label }) => label)).length !== options.length,
  );

  expect(invalidQuestions).toEqual([]);
});

test('drills five syllables, then five tone pairs', () => {
  const syllableCounts = buildToneDrill(createRandom('drill')).map(({ word }) => word.hanzi.length);

  expect(syllableCounts).toEqual([1, 1, 1, 1, 1, 2, 2, 2, 2, 2]);
});
