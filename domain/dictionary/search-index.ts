import type { Level } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';

import { normalizeEnglish, removeSpaces, toGlossKey } from './english-text';
import { ERHUA_SUFFIX, listReadings, removeTone, type Reading } from './pinyin-reading';

export const MAX_RESULT_COUNT = 100;
/** A prefix table is keyed by up to this many letters, and a search filters the terms under one key. */
export const PREFIX_KEY_LENGTH = 3;
/** One letter starts too many English words to be worth matching. */
export const MIN_GLOSS_PREFIX_LENGTH = 2;

const LEVEL_WEIGHT = 1e7;
const PENALTY_WEIGHT = 1e5;

/** A spelling, a reading or a gloss of a word. Among equally good matches, the lowest `sortKey` comes first. */
export type Term = { word: Word; text: string; sortKey: number; reading?: Reading };
export type PinyinTerm = Term & { reading: Reading };
export type GlossTerm = Term & {
  /** The gloss without its note in parentheses; `text` is the key of this phrase. */
  phrase: string;
  /** `text` and the note, with a space before and after every word. */
  paddedText: string;
};

/** Lists terms in the order of `SearchIndex.words`, so a scan can stop at `MAX_RESULT_COUNT`. */
type Table<Value extends Term> = Map<string, Value[]>;

export type SearchIndex = {
  /** By level, then by descending frequency. */
  words: Word[];
  hanzi: Record<'byCharacter', Table<Term>>;
  pinyin: Record<'byText' | 'byPrefix' | 'byFirstSyllable' | 'byEnding', Table<PinyinTerm>>;
  gloss: Record<'byText' | 'byWord' | 'byWordPrefix', Table<GlossTerm>>;
};

export function createEmptyIndex(): SearchIndex {
  return {
    words: [],
    hanzi: { byCharacter: new Map() },
    pinyin: { byText: new Map(), byPrefix: new Map(), byFirstSyllable: new Map(), byEnding: new Map() },
    gloss: { byText: new Map(), byWord: new Map(), byWordPrefix: new Map() },
  };
}

export function sortByRank(words: readonly Word[]): Word[] {
  return [...words].sort((left, right) => left.level - right.level || right.frequency - left.frequency);
}

/** Mutates `index`. `words` must be sorted by `sortByRank` and rank below those that it already holds. */
export function appendWords(index: SearchIndex, words: readonly Word[]): void {
  for (const word of words) {
    const sortKey = word.level * LEVEL_WEIGHT + index.words.length;
    index.words.push(word);
    indexSpellings(index.hanzi, word, sortKey);
    indexReadings(index.pinyin, word, sortKey);
    indexGlosses(index.gloss, word, sortKey);
  }
}

/** Returns the first `MAX_RESULT_COUNT` terms that are in `level` and satisfy `predicate`, one for each word. */
export function takeTerms<Value extends Term>(
  terms: Value[] = [],
  level: Level | undefined,
  predicate?: (term: Value) => boolean,
): Value[] {
  const matches: Value[] = [];
  let lastWord: Word | undefined;
  // Searches spend most of their time here, and an interpreter runs an indexed loop fastest.
  for (let index = 0; index < terms.length && matches.length < MAX_RESULT_COUNT; index += 1) {
    const term = terms[index];
    if (term && (!level || term.word.level === level) && (!predicate || predicate(term)) && term.word !== lastWord) {
      matches.push(term);
      lastWord = term.word;
    }
  }
  return matches;
}

export function findSpellings(index: SearchIndex, hanzi: string, level?: Level): Term[] {
  return takeTerms(index.hanzi.byCharacter.get(hanzi.slice(-1)), level, (term) => term.text === hanzi);
}

export function sortTerms<Value extends Term>(terms: Value[]): Value[] {
  return terms.sort((left, right) => left.sortKey - right.sortKey);
}

function indexSpellings(tables: SearchIndex['hanzi'], word: Word, sortKey: number): void {
  for (const text of listSpellings(word)) {
    const term = { word, text, sortKey };
    for (let position = 0; position < text.length; position += 1) {
      addTerm(tables.byCharacter, text.charAt(position), term);
    }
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

function indexReadings(tables: SearchIndex['pinyin'], word: Word, sortKey: number): void {
  listReadings(word).forEach((reading, readingIndex) => {
    const syllables = reading.syllables.map(removeTone);
    const text = syllables.join('');
    const term = { word, text, sortKey: sortKey + (readingIndex > 0 ? PENALTY_WEIGHT : 0), reading };
    addTerm(tables.byText, text, term);
    addPrefixes(tables.byPrefix, text, 1, term);
    addTerm(tables.byFirstSyllable, syllables[0] ?? '', term);
    for (let start = 1; start < syllables.length; start += 1) {
      addTerm(tables.byEnding, syllables.slice(start).join(''), term);
    }
  });
}

function indexGlosses(tables: SearchIndex['gloss'], word: Word, sortKey: number): void {
  word.glosses.forEach((gloss, glossIndex) => {
    const note = gloss.includes('(') ? gloss.slice(gloss.indexOf('('), gloss.indexOf(')') + 1) : '';
    const phrase = normalizeEnglish(gloss.replace(note, ''));
    const text = toGlossKey(phrase);
    const fullText = note ? `${text} ${normalizeEnglish(note)}`.trim() : text;
    // Each later meaning counts as a level higher: "face" is 脸 before 对. "hello" beats "hello (on the phone)".
    const penalty = glossIndex * (LEVEL_WEIGHT + PENALTY_WEIGHT) + (note ? PENALTY_WEIGHT : 0);
    const term = { word, text, sortKey: sortKey + penalty, phrase, paddedText: ` ${fullText} ` };
    if (text !== '') {
      addTerm(tables.byText, removeSpaces(text), term);
    }
    for (const glossWord of fullText.split(' ')) {
      addTerm(tables.byWord, glossWord, term);
      addPrefixes(tables.byWordPrefix, glossWord, MIN_GLOSS_PREFIX_LENGTH, term);
    }
  });
}

function addPrefixes<Value extends Term>(table: Table<Value>, text: string, minLength: number, term: Value): void {
  for (let length = Math.min(text.length, PREFIX_KEY_LENGTH); length >= minLength; length -= 1) {
    addTerm(table, text.slice(0, length), term);
  }
}

function addTerm<Value extends Term>(table: Table<Value>, key: string, term: Value): void {
  const terms = table.get(key);
  if (terms) {
    terms.push(term);
  } else {
    table.set(key, [term]);
  }
}
