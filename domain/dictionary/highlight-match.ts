import { escapeRegExp } from 'es-toolkit';

import type { Word } from '@/domain/content/word';

import { listWordForms, removeInfinitive } from './english-forms';
import { toGlossKey } from './english-text';
import { listReadings, listSyllableLetters } from './pinyin-reading';
import type { SearchQuery } from './search-query';

/** The part of a text from `start` up to `end`. */
export type TextRange = { start: number; end: number };

type WordHighlights = Record<'hanzi' | 'pinyin' | 'glosses', TextRange[]>;

/** Locates the match in what a row shows: the simplified form, the marked pinyin and `glossText`. */
export function findWordHighlights(word: Word, glossText: string, query: SearchQuery): WordHighlights {
  if (query.hanziRuns.length > 0) {
    const typedHanzi = query.hanziRuns.join('');
    const hanzi = [...word.hanzi].flatMap((character, index) =>
      typedHanzi.includes(character) || typedHanzi.includes(word.traditional[index] ?? character)
        ? [{ start: index, end: index + 1 }]
        : [],
    );
    return { hanzi, pinyin: [], glosses: [] };
  }
  const pinyin = findPinyinRanges(word, query.pinyin.letters);
  return { hanzi: [], pinyin, glosses: pinyin.length > 0 ? [] : findTextRanges(glossText, query) };
}

/** Locates the query's hanzi in `text`, and its English words at the start of a word. */
export function findTextRanges(text: string, { hanziRuns, english }: SearchQuery): TextRange[] {
  const words = english === '' ? [] : toGlossKey(english).split(' ');
  const alternatives = [
    ...hanziRuns,
    ...words.map((word) => `\\b${[...word].map(escapeRegExp).join("'?")}`),
    ...words.flatMap(listWordForms).map((form) => `\\b${removeInfinitive(form)}\\b`),
  ];
  if (alternatives.length === 0) {
    return [];
  }
  return [...text.matchAll(new RegExp(alternatives.join('|'), 'gi'))].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function findPinyinRanges(word: Word, letters: string): TextRange[] {
  if (letters === '') {
    return [];
  }
  // A marked vowel is one character, so the nth letter of a reading is the nth letter of `word.pinyin`.
  const offsets = [...word.pinyin.matchAll(/[^ '-]/g)].map((match) => match.index);
  for (const reading of listReadings(word)) {
    const syllables = listSyllableLetters(reading);
    const text = syllables.join('');
    const isEnding = syllables.some((_, index) => syllables.slice(index).join('') === letters);
    if (text.startsWith(letters) || isEnding) {
      const letterIndex = text.startsWith(letters) ? 0 : text.length - letters.length;
      const lastOffset = offsets[letterIndex + letters.length - 1] ?? word.pinyin.length - 1;
      const isVariant = reading.hanzi !== word.hanzi;
      return [
        isVariant ? { start: 0, end: word.pinyin.length } : { start: offsets[letterIndex] ?? 0, end: lastOffset + 1 },
      ];
    }
  }
  return [];
}
