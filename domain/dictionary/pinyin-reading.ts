import { NEUTRAL_TONE } from '@/domain/content/tone';
import type { Word } from '@/domain/content/word';

import type { PinyinQuery } from './search-query';

const ERHUA_SYLLABLE = 'r5';
export const ERHUA_SUFFIX = ` ${ERHUA_SYLLABLE}`;

/** A word's pinyin has the spoken tone of 一 and 不, and learners also type the dictionary tone. */
const CITATION_TONES: Record<string, number> = { 一: 1, 不: 4 };

/** One way to spell a word's sound. Syllable `i` is the sound of `hanzi[i]`. */
export type Reading = { hanzi: string; syllables: string[] };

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
  return spellings.map((spelling) => ({ hanzi, syllables: spelling.split(' ') }));
}

export function removeTone(syllable: string): string {
  return syllable.slice(0, -1);
}

/** False when the query, aligned at letter `offset` of the reading, divides a syllable: `xi'an` is not `xian`. */
export function matchesBoundaries(reading: Reading, { boundaries }: PinyinQuery, offset = 0): boolean {
  return boundaries.every(
    (boundary) => findSyllableIndex(reading, offset + boundary - 1) !== findSyllableIndex(reading, offset + boundary),
  );
}

/** 0: the typed tones spell the whole reading. 1: they agree with it. 2: one of them differs. */
export function getToneDistance(reading: Reading, { letters, tones }: PinyinQuery): 0 | 1 | 2 {
  const typedIndexes: number[] = [];
  for (const { letterIndex, tone } of tones) {
    const index = findSyllableIndex(reading, letterIndex);
    // In `dianr3` the number belongs to the syllable before the r.
    const syllableIndex = reading.syllables[index] === ERHUA_SYLLABLE && tone !== NEUTRAL_TONE ? index - 1 : index;
    const isCitationTone = CITATION_TONES[reading.hanzi.charAt(syllableIndex)] === tone;
    if (!isCitationTone && getToneNumber(reading.syllables[syllableIndex]) !== tone) {
      return 2;
    }
    typedIndexes.push(syllableIndex);
  }
  const isComplete =
    findSyllableIndex(reading, letters.length) === -1 &&
    reading.syllables.every(
      (syllable, index) => typedIndexes.includes(index) || getToneNumber(syllable) === NEUTRAL_TONE,
    );
  return isComplete ? 0 : 1;
}

function getToneNumber(syllable = ''): number {
  return Number(syllable.slice(-1));
}

/** Returns -1 when `letterIndex` is past the last syllable. */
function findSyllableIndex({ syllables }: Reading, letterIndex: number): number {
  let letterCount = 0;
  for (let index = 0; index < syllables.length; index += 1) {
    letterCount += (syllables[index] ?? '').length - 1;
    if (letterIndex < letterCount) {
      return index;
    }
  }
  return -1;
}
