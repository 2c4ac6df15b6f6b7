import { sortBy, uniqBy } from 'es-toolkit';

import { shuffle, type Random } from '@/domain/random/random';

import { ONE_SYLLABLE_WORDS, TWO_SYLLABLE_WORDS } from './drill-words';
import { createToneQuestion, type PrimerQuestion, type PrimerWord } from './primer-step';
import { formatTones, parseTones } from './tones';

const QUESTION_COUNT_PER_LENGTH = 5;
const DISTRACTOR_COUNT = 3;

const TONE_PAIRS = uniqBy(
  TWO_SYLLABLE_WORDS.map((word) => parseTones(word.pinyin)),
  formatTones,
);

/** Asks single syllables first, then tone pairs. */
export function buildToneDrill(random: Random): PrimerQuestion[] {
  const drawWords = (words: PrimerWord[]) => shuffle(words, random).slice(0, QUESTION_COUNT_PER_LENGTH);
  return [
    ...drawWords(ONE_SYLLABLE_WORDS).map((word) => createToneQuestion(word)),
    ...drawWords(TWO_SYLLABLE_WORDS).map((word) => createPairQuestion(word, random)),
  ];
}

/** Each distractor shares one tone with the word, so both syllables have to be heard. */
function createPairQuestion(word: PrimerWord, random: Random): PrimerQuestion {
  const tones = parseTones(word.pinyin);
  const similarPairs = TONE_PAIRS.filter((pair) => (pair[0] === tones[0]) !== (pair[1] === tones[1]));
  const pairs = [tones, ...shuffle(similarPairs, random).slice(0, DISTRACTOR_COUNT)];
  return createToneQuestion(word, sortBy(pairs, [formatTones]));
}
