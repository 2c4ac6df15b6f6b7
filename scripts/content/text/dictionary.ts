import { Jieba } from '@node-rs/jieba';
import { dict as jiebaDictionary } from '@node-rs/jieba/dict';
import { memoize, noop, once } from 'es-toolkit';
import hanzi from 'hanzi';
import { pinyin } from 'pinyin-pro';

import { hasToneChange } from '@/domain/content/tone';
import { applyTone, ERHUA_SYLLABLE, removeTone } from './pinyin';

/** An entry of CC-CEDICT. */
export type Definition = { traditional: string; syllables: string[]; meaning: string; isName: boolean };

export const loadHanziLibrary = once(() => {
  // The library has no option to turn off its progress output.
  const { log } = console;
  console.log = noop;
  hanzi.start();
  console.log = log;
  return hanzi;
});

const loadFrequencies = once(() => {
  const frequencies = new Map<string, number>();
  for (const line of Buffer.from(jiebaDictionary).toString().split('\n')) {
    const [word = '', count] = line.split(' ');
    frequencies.set(word, Number(count));
  }
  return frequencies;
});

/** Returns the number of occurrences in jieba's corpus. */
export function getFrequency(word: string): number {
  return loadFrequencies().get(word) ?? 0;
}

const loadJieba = once(() => Jieba.withDict(jiebaDictionary));

export function splitWithJieba(text: string): string[] {
  return loadJieba().cut(text, false);
}

export function lookUpDefinitions(word: string): Definition[] {
  return (loadHanziLibrary().definitionLookup(word, 's') ?? []).map((entry) => ({
    traditional: entry.traditional,
    syllables: entry.pinyin
      .toLowerCase()
      .replaceAll('u:', 'ü')
      .split(' ')
      .map((numbered) => applyTone(numbered.slice(0, -1), Number(numbered.slice(-1)))),
    meaning: entry.definition,
    isName: /^[A-Z]/.test(entry.pinyin),
  }));
}

/** Returns one syllable per character, as pinyin-pro reads `text` without tone changes. */
export function guessSyllables(text: string): string[] {
  return pinyin(text, { type: 'array', toneSandhi: false });
}

const listCharacterReadings = memoize((character: string) => [
  ...pinyin(character, { type: 'array', multiple: true }),
  ...lookUpDefinitions(character).flatMap(({ syllables }) => syllables),
]);

/** Accepts every dictionary reading of `character`, its neutral tone, erhua and the tone changes of 一 and 不. */
export function isPossibleReading(character: string, syllable: string): boolean {
  if (syllable === ERHUA_SYLLABLE) {
    return character === '儿';
  }
  const comparedSyllable = hasToneChange(character) ? removeTone(syllable) : syllable;
  return listCharacterReadings(character).some((reading) => [reading, removeTone(reading)].includes(comparedSyllable));
}
