import path from 'node:path';

import { groupBy, uniq } from 'es-toolkit';

import { hasToneChange } from '@/domain/content/tone';
import type { Word } from '@/domain/content/word';

type SpokenWord = Pick<Word, 'id' | 'hanzi' | 'pinyinNumbered' | 'variant'>;

type RecordingMatches = {
  /** The file name by the id of its word or exercise. */
  fileNames: Map<string, string>;
  ambiguousFileNames: string[];
  unmatchedFileNames: string[];
};

/** The prefix of the files in the audio-cmn set. */
export const AUDIO_CMN_PREFIX = 'cmn-';

/** Matches each file to the record with its name as id, or else to the words with its name as spelling. */
export function matchRecordings(fileNames: string[], words: SpokenWord[], exerciseIds: string[]): RecordingMatches {
  const recordIds = new Set([...words.map(({ id }) => id), ...exerciseIds]);
  const wordsByHanzi = new Map(Object.entries(groupBy(words, ({ hanzi }) => hanzi)));
  const readingsByCharacter = collectCharacterReadings(words);
  const matches: RecordingMatches = { fileNames: new Map(), ambiguousFileNames: [], unmatchedFileNames: [] };

  for (const fileName of fileNames) {
    const name = path.parse(fileName).name.replace(AUDIO_CMN_PREFIX, '');
    const spelledWords = wordsByHanzi.get(name) ?? [];
    const readings = uniq([...spelledWords.flatMap(listReadings), ...(readingsByCharacter.get(name) ?? [])]);
    if (recordIds.has(name)) {
      matches.fileNames.set(name, fileName);
    } else if (spelledWords.length === 0) {
      matches.unmatchedFileNames.push(fileName);
    } else if (readings.length > 1) {
      matches.ambiguousFileNames.push(fileName);
    } else {
      spelledWords.forEach(({ id }) => matches.fileNames.set(id, matches.fileNames.get(id) ?? fileName));
    }
  }
  return matches;
}

function listReadings({ hanzi, pinyinNumbered, variant }: SpokenWord): string[] {
  return variant?.hanzi === hanzi ? [pinyinNumbered, variant.pinyinNumbered] : [pinyinNumbered];
}

/** A recording of 的 may say dì, as in 目的. A neutral or changed tone inside a longer word is not a reading of its own. */
function collectCharacterReadings(words: SpokenWord[]): Map<string, string[]> {
  const readingsByCharacter = new Map<string, string[]>();
  for (const { hanzi, pinyinNumbered } of words) {
    const syllables = pinyinNumbered.toLowerCase().split(' ');
    [...hanzi].forEach((character, index) => {
      const syllable = syllables[index];
      if (syllable && !syllable.endsWith('5') && !hasToneChange(character)) {
        readingsByCharacter.set(character, [...(readingsByCharacter.get(character) ?? []), syllable]);
      }
    });
  }
  return readingsByCharacter;
}
