import { range } from 'es-toolkit';

import { content, createRuleContext, getWord } from '@/dev/testing/fixtures';
import { getPlainText } from '@/domain/content/annotated-text';
import { LEVELS } from '@/domain/content/level';
import { createRandom } from '@/domain/random/random';

import { pickDistractors } from './pick-distractors';
import { buildWordQuestion, findCloze } from './word-question';

function collectDistractors(hanzi: string): string[] {
  const word = getWord(hanzi);
  const random = createRandom(hanzi);
  return range(500).flatMap(() =>
    pickDistractors(word, content.getWords(word.level), random).map((option) => option.hanzi),
  );
}

test('never offers 两 as a wrong "two"', () => {
  expect(collectDistractors('二')).not.toContain('两');
});

test('never offers the homophone 她 for 他', () => {
  expect(collectDistractors('他')).not.toContain('她');
});

test('finds three distractors for every word', () => {
  const random = createRandom('all');
  const words = LEVELS.flatMap((level) => content.getWords(level));

  const incompleteWords = words.filter(
    (word) => pickDistractors(word, content.getWords(word.level), random).length < 3,
  );

  expect(incompleteWords).toEqual([]);
});

test('rotates the question form as a card matures', () => {
  const forms = range(5).map((reps) => buildWordQuestion(getWord('朋友'), reps, createRuleContext()).form);

  expect(forms).toEqual([
    'hanzi-to-meaning',
    'audio-to-word',
    'meaning-to-hanzi',
    'word-in-sentence',
    'hanzi-to-meaning',
  ]);
});

test('asks no audio question of a learner who cannot listen', () => {
  expect(buildWordQuestion(getWord('朋友'), 1, createRuleContext({ canListen: false })).form).toBe('meaning-to-hanzi');
});

test('asks no audio question on a lone character with several readings', () => {
  expect(buildWordQuestion(getWord('长'), 1, createRuleContext()).form).toBe('meaning-to-hanzi');
});

test('hides the word in its example sentence', () => {
  const clozeText = getPlainText(findCloze(getWord('朋友'))?.text ?? '');

  expect(clozeText).toMatch(/^[^朋]*____[^朋]*$/);
});
