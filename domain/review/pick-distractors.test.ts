import { range } from 'es-toolkit';

import { content, getWord } from '@/dev/testing/fixtures';
import { LEVELS } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';
import { createRandom } from '@/domain/random/random';

import { pickDistractors } from './pick-distractors';

function collectDistractors(hanzi: string): Word[] {
  const word = getWord(hanzi);
  const random = createRandom(hanzi);
  return range(500).flatMap(() => pickDistractors(word, content.getWords(word.level), random));
}

test.each([
  ['两', '二', 'a gloss word'],
  ['她', '他', 'a sound'],
  ['担心', '怕', 'a group of English synonyms'],
  ['如果', '的话', 'a group of Chinese synonyms'],
])('never offers %s for %s, with which it shares %s', (distractorHanzi, hanzi) => {
  expect(collectDistractors(hanzi).map((word) => word.hanzi)).not.toContain(distractorHanzi);
});

test.each(['吗', '虽然', '从', '比', '否则', '倘若'])('offers function words for %s', (hanzi) => {
  const contentWords = collectDistractors(hanzi).filter(({ partsOfSpeech }) =>
    partsOfSpeech.every((part) => ['noun', 'verb', 'adjective'].includes(part)),
  );

  expect(contentWords).toEqual([]);
});

test.each([
  ['已经', 'adverb'],
  ['谁', 'pronoun'],
  ['朋友', 'noun'],
])('offers for %s only words of the class %s', (hanzi, partOfSpeech) => {
  const otherWords = collectDistractors(hanzi).filter(
    (word) => !word.partsOfSpeech.some((part) => part === partOfSpeech),
  );

  expect(otherWords).toEqual([]);
});

test('finds three distractors for every word', () => {
  const random = createRandom('all');
  const words = LEVELS.flatMap((level) => content.getWords(level));

  const incompleteWords = words.filter(
    (word) => pickDistractors(word, content.getWords(word.level), random).length < 3,
  );

  expect(incompleteWords).toEqual([]);
});
