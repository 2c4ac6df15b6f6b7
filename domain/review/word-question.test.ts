import { range } from 'es-toolkit';

import { createRuleContext, getWord } from '@/dev/testing/fixtures';
import { getPlainText } from '@/domain/content/annotated-text';

import { buildWordQuestion, findCloze } from './word-question';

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

test('makes no cloze of an example that has the word twice', () => {
  expect(findCloze(getWord('一边'))).toBeUndefined();
});
