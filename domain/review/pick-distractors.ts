import type { Word } from '@/domain/content/word';
import type { Random } from '@/domain/random/random';

import { areConfusable } from './confusable-words';

const DISTRACTOR_COUNT = 3;
const MAX_RANDOM_DRAW_COUNT = 120;

type PartOfSpeech = Word['partsOfSpeech'][number];

/** A level has too few words of each of these parts of speech to fill a question, so they form one class. */
const FUNCTION_WORD_CLASS = new Set<PartOfSpeech | undefined>([
  'preposition',
  'conjunction',
  'particle',
  'interjection',
  'onomatopoeia',
  'prefix',
  'suffix',
]);

/** Picks wrong options of the class of `word` that cannot be mistaken for it or for each other. */
export function pickDistractors(word: Word, pool: readonly Word[], random: Random): Word[] {
  const distractors: Word[] = [];
  const addIfDistinct = (candidate: Word) => {
    if ([word, ...distractors].every((option) => !areConfusable(option, candidate))) {
      distractors.push(candidate);
    }
  };
  const wordClass = getWordClass(word);

  for (let draw = 0; draw < MAX_RANDOM_DRAW_COUNT && distractors.length < DISTRACTOR_COUNT; draw += 1) {
    const candidate = pool[Math.floor(random() * pool.length)];
    if (candidate && getWordClass(candidate) === wordClass) {
      addIfDistinct(candidate);
    }
  }
  // Random draws miss a rare class. Adverbs are the nearest substitute where a class has too few words.
  for (const fallbackClass of [wordClass, 'adverb', undefined]) {
    const startIndex = distractors.length < DISTRACTOR_COUNT ? Math.floor(random() * pool.length) : 0;
    for (let offset = 0; offset < pool.length && distractors.length < DISTRACTOR_COUNT; offset += 1) {
      const candidate = pool[(startIndex + offset) % pool.length];
      if (candidate && (!fallbackClass || getWordClass(candidate) === fallbackClass)) {
        addIfDistinct(candidate);
      }
    }
  }
  return distractors;
}

function getWordClass({ partsOfSpeech, glosses }: Word): PartOfSpeech | 'function word' | undefined {
  // The syllabus lists 比 as a verb first, although its first gloss is the preposition "than".
  const hasOtherFirstSense = partsOfSpeech[0] === 'verb' && !glosses[0]?.startsWith('to ');
  const partOfSpeech = (hasOtherFirstSense && partsOfSpeech[1]) || partsOfSpeech[0];
  if (FUNCTION_WORD_CLASS.has(partOfSpeech)) {
    return 'function word';
  }
  return partOfSpeech === 'quantity' ? 'measure word' : partOfSpeech;
}
