import type { Word } from '@/domain/content/word';
import type { Random } from '@/domain/random/random';

const DISTRACTOR_COUNT = 3;
const MAX_RANDOM_DRAW_COUNT = 120;

/** Words of the other classes (particles, adverbs, conjunctions) often fit the same sentence and the same gloss. */
const CONTRASTING_PARTS_OF_SPEECH = new Set(['noun', 'verb', 'adjective', 'number', 'phrase']);
const GLOSS_STOP_WORDS = new Set(['a', 'an', 'the', 'to', 'of', 'or', 'and', 'for', 'something', 'someone']);
const STEM_LENGTH = 5;

/** Picks wrong options for a question on `word` that cannot be mistaken for it or for each other. */
export function pickDistractors(word: Word, pool: readonly Word[], random: Random): Word[] {
  const distractors: Word[] = [];
  const addIfDistinct = (candidate: Word | undefined) => {
    if (candidate && [word, ...distractors].every((option) => !areConfusable(option, candidate))) {
      distractors.push(candidate);
    }
  };

  const partOfSpeech = word.partsOfSpeech.find((part) => CONTRASTING_PARTS_OF_SPEECH.has(part)) ?? 'verb';
  for (let draw = 0; draw < MAX_RANDOM_DRAW_COUNT && distractors.length < DISTRACTOR_COUNT; draw += 1) {
    const candidate = pool[Math.floor(random() * pool.length)];
    if (candidate?.partsOfSpeech[0] === partOfSpeech) {
      addIfDistinct(candidate);
    }
  }
  for (let index = 0; index < pool.length && distractors.length < DISTRACTOR_COUNT; index += 1) {
    addIfDistinct(pool[index]);
  }
  return distractors;
}

/** Two words are confusable when they sound alike, share a character or share a word of their glosses. */
export function areConfusable(first: Word, second: Word): boolean {
  if (first.pinyinPlain === second.pinyinPlain) {
    return true;
  }
  if ([...first.hanzi].some((character) => second.hanzi.includes(character))) {
    return true;
  }
  const firstStems = getGlossStems(first);
  return getGlossStems(second).some((stem) => firstStems.includes(stem));
}

function getGlossStems(word: Word): string[] {
  const glossWords =
    word.glosses
      .join(' ')
      .toLowerCase()
      .match(/[a-z]+/g) ?? [];
  return glossWords
    .filter((glossWord) => !GLOSS_STOP_WORDS.has(glossWord))
    .map((glossWord) => glossWord.replace(/s$/, '').slice(0, STEM_LENGTH));
}
