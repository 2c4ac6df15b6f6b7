import { memoize } from 'es-toolkit';

import { NEUTRAL_TONE } from '@/domain/content/tone';
import type { Word } from '@/domain/content/word';

import type { PinyinQuery, TypedTone } from './search-query';

const ERHUA_LETTERS = 'r';
export const ERHUA_SUFFIX = ` ${ERHUA_LETTERS}${NEUTRAL_TONE}`;

/** A word's pinyin has the spoken tone of 一 and 不, and learners also type the dictionary tone. */
const CITATION_TONES: Record<string, CitationTone> = { yi: { hanzi: '一', tone: 1 }, bu: { hanzi: '不', tone: 4 } };

type CitationTone = { hanzi: string; tone: number };
type Syllable = { letters: string; tone: number; citation: CitationTone | undefined };

/** One way to spell a word's sound. Syllable `i` is the sound of `hanzi[i]`. */
export type Reading = { hanzi: string; syllables: Syllable[] };

/** Mandarin has about 1,300 syllables, so all readings share one object for each. */
const parseSyllable = memoize((text: string): Syllable => {
  const letters = text.slice(0, -1);
  return { letters, tone: Number(text.slice(-1)), citation: CITATION_TONES[letters] };
});

/** Returns the word's own reading first, then its variant and the spellings that learners use for erhua and ü. */
export function listReadings({ hanzi, pinyinNumbered, variant }: Word): Reading[] {
  const readings = spellReadings(hanzi, pinyinNumbered);
  return variant ? [...readings, ...spellReadings(variant.hanzi, variant.pinyinNumbered)] : readings;
}

function spellReadings(hanzi: string, pinyinNumbered: string): Reading[] {
  const spellings = [pinyinNumbered];
  if (pinyinNumbered.includes(ERHUA_SUFFIX)) {
    spellings.push(pinyinNumbered.replace(ERHUA_SUFFIX, ' er5'), pinyinNumbered.replace(ERHUA_SUFFIX, ''));
  }
  if (pinyinNumbered.includes('v')) {
    spellings.push(...spellings.map((spelling) => spelling.replaceAll('v', 'u')));
  }
  return spellings.map((spelling) => ({ hanzi, syllables: spelling.split(' ').map(parseSyllable) }));
}

export function listSyllableLetters({ syllables }: Reading): string[] {
  return syllables.map((syllable) => syllable.letters);
}

/** False when the query, aligned at letter `offset` of the reading, divides a syllable: `xi'an` is not `xian`. */
export function matchesBoundaries(reading: Reading, { boundaries }: PinyinQuery, offset = 0): boolean {
  return boundaries.every(
    (boundary) => findSyllableIndex(reading, offset + boundary - 1) !== findSyllableIndex(reading, offset + boundary),
  );
}

/** 0: the typed tones spell the whole reading. 1: they agree with it. 2: one of them differs. */
export function getToneDistance(reading: Reading, { letters, tones }: PinyinQuery): 0 | 1 | 2 {
  if (!tones.every((typedTone) => matchesTone(reading, typedTone))) {
    return 2;
  }
  const isComplete =
    findSyllableIndex(reading, letters.length) === -1 &&
    reading.syllables.every(
      ({ tone }, index) =>
        tone === NEUTRAL_TONE || tones.some((typedTone) => findToneSyllableIndex(reading, typedTone) === index),
    );
  return isComplete ? 0 : 1;
}

function matchesTone(reading: Reading, typedTone: TypedTone): boolean {
  const index = findToneSyllableIndex(reading, typedTone);
  const syllable = reading.syllables[index];
  return (
    syllable?.tone === typedTone.tone ||
    (syllable?.citation?.tone === typedTone.tone && syllable.citation.hanzi === reading.hanzi[index])
  );
}

function findToneSyllableIndex(reading: Reading, { letterIndex, tone }: TypedTone): number {
  const index = findSyllableIndex(reading, letterIndex);
  // In `dianr3` the number belongs to the syllable before the r.
  return reading.syllables[index]?.letters === ERHUA_LETTERS && tone !== NEUTRAL_TONE ? index - 1 : index;
}

/** Returns -1 when `letterIndex` is past the last syllable. */
function findSyllableIndex({ syllables }: Reading, letterIndex: number): number {
  let letterCount = 0;
  for (let index = 0; index < syllables.length; index += 1) {
    letterCount += syllables[index]?.letters.length ?? 0;
    if (letterIndex < letterCount) {
      return index;
    }
  }
  return -1;
}
