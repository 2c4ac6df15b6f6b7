import type { Level } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';

import { normalizeEnglish, removeSpaces, toGlossKey } from './english-text';
import { ERHUA_SUFFIX, listReadings, listSyllableLetters, type Reading } from './pinyin-reading';
import { addPrefixes, addTerm, takeTerms, type PrefixTable, type Table, type Term } from './term-table';

/** One letter starts too many English words to be worth matching. */
const MIN_GLOSS_PREFIX_LENGTH = 2;

const LEVEL_WEIGHT = 1e7;
const PENALTY_WEIGHT = 1e5;

export type PinyinTerm = Term & { reading: Reading };
export type GlossTerm = Term & {
  /** The gloss without its note in parentheses; `text` is the key of this phrase. */
  phrase: string;
  /** `text` and the note, with a space before and after every word. */
  paddedText: string;
};

type WordEntry = Pick<Term, 'word' | 'wordIndex' | 'sortKey'>;

export type SearchIndex = {
  /** By level, then by descending frequency. */
  words: Word[];
  hanzi: Record<'byCharacter', Table<Term>>;
  pinyin: Record<'byText' | 'byFirstSyllable' | 'byEnding', Table<PinyinTerm>> & { byPrefix: PrefixTable<PinyinTerm> };
  gloss: Record<'byText' | 'byWord', Table<GlossTerm>> & { byWordPrefix: PrefixTable<GlossTerm> };
};

export function createEmptyIndex(): SearchIndex {
  return {
    words: [],
    hanzi: { byCharacter: new Map() },
    pinyin: {
      byText: new Map(),
      byFirstSyllable: new Map(),
      byEnding: new Map(),
      byPrefix: { minKeyLength: 1, nodes: new Map() },
    },
    gloss: {
      byText: new Map(),
      byWord: new Map(),
      byWordPrefix: { minKeyLength: MIN_GLOSS_PREFIX_LENGTH, nodes: new Map() },
    },
  };
}

export function sortByRank(words: readonly Word[]): Word[] {
  return [...words].sort((left, right) => left.level - right.level || right.frequency - left.frequency);
}

/** Mutates `index`. `words` must be sorted by `sortByRank` and rank below those that it already holds. */
export function appendWords(index: SearchIndex, words: readonly Word[]): void {
  const entries = words.map((word): WordEntry => {
    const wordIndex = index.words.length;
    index.words.push(word);
    return { word, wordIndex, sortKey: word.level * LEVEL_WEIGHT + wordIndex };
  });
  entries.flatMap(createSpellingTerms).forEach((term) => indexSpelling(index.hanzi, term));
  entries.flatMap(createPinyinTerms).forEach((term) => indexReading(index.pinyin, term));
  entries.flatMap(createGlossTerms).forEach((term) => indexGloss(index.gloss, term));
}

export function findSpellings(index: SearchIndex, hanzi: string, level?: Level): Term[] {
  return takeTerms(index.hanzi.byCharacter.get(hanzi.slice(-1)), level, (term) => term.text === hanzi);
}

function createSpellingTerms({ word, wordIndex, sortKey }: WordEntry): Term[] {
  return listSpellings(word).map((text) => ({ word, wordIndex, text, sortKey }));
}

function indexSpelling(tables: SearchIndex['hanzi'], term: Term): void {
  for (let position = 0; position < term.text.length; position += 1) {
    addTerm(tables.byCharacter, term.text.charAt(position), term);
  }
}

/** Lists the simplified and traditional spellings of a word and its variant, with and without erhua. */
function listSpellings({ hanzi, traditional, variant, pinyinNumbered }: Word): string[] {
  const spellings = traditional === hanzi ? [hanzi] : [hanzi, traditional];
  if (variant) {
    const traditionalVariant = [...variant.hanzi].map((character) => traditional[hanzi.indexOf(character)]).join('');
    spellings.push(variant.hanzi, traditionalVariant);
  }
  return pinyinNumbered.endsWith(ERHUA_SUFFIX)
    ? [...spellings, ...spellings.filter((text) => text.length > 2).map((text) => text.slice(0, -1))]
    : spellings;
}

function createPinyinTerms({ word, wordIndex, sortKey }: WordEntry): PinyinTerm[] {
  return listReadings(word).map((reading, readingIndex) => ({
    word,
    wordIndex,
    text: listSyllableLetters(reading).join(''),
    sortKey: sortKey + (readingIndex > 0 ? PENALTY_WEIGHT : 0),
    reading,
  }));
}

function indexReading(tables: SearchIndex['pinyin'], term: PinyinTerm): void {
  addTerm(tables.byText, term.text, term);
  addPrefixes(tables.byPrefix, term.text, term);
  let offset = 0;
  term.reading.syllables.forEach(({ letters }) => {
    if (offset === 0) {
      addTerm(tables.byFirstSyllable, letters, term);
    } else {
      addTerm(tables.byEnding, term.text.slice(offset), term);
    }
    offset += letters.length;
  });
}

function createGlossTerms({ word, wordIndex, sortKey }: WordEntry): GlossTerm[] {
  return word.glosses.map((gloss, glossIndex) => {
    const note = gloss.includes('(') ? gloss.slice(gloss.indexOf('('), gloss.indexOf(')') + 1) : '';
    const phrase = normalizeEnglish(note ? gloss.replace(note, '') : gloss);
    const text = toGlossKey(phrase);
    const fullText = note ? `${text} ${normalizeEnglish(note)}`.trim() : text;
    // Each later meaning counts as a level higher: "face" is 脸 before 对. "hello" beats "hello (on the phone)".
    const penalty = glossIndex * (LEVEL_WEIGHT + PENALTY_WEIGHT) + (note ? PENALTY_WEIGHT : 0);
    return { word, wordIndex, text, sortKey: sortKey + penalty, phrase, paddedText: ` ${fullText} ` };
  });
}

function indexGloss(tables: SearchIndex['gloss'], term: GlossTerm): void {
  if (term.text !== '') {
    addTerm(tables.byText, removeSpaces(term.text), term);
  }
  const glossWords = term.paddedText.trim().split(' ');
  glossWords.forEach((glossWord) => {
    addTerm(tables.byWord, glossWord, term);
    addPrefixes(tables.byWordPrefix, glossWord, term);
  });
}
