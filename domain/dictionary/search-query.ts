import { normalizeEnglish } from './english-text';
import { foldCharacters } from './fold-characters';

/** Bounds the cost of a paste. A text of this length already holds more words than a search returns. */
const MAX_QUERY_LENGTH = 200;

const HANZI_RUN_PATTERN = /[\u3400-\u9fff]+/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const TONE_NUMBER_PATTERN = /([a-z])[0-5](?!\d)/g;
const UMLAUT_PATTERN = /u([\u0300-\u030c]?)[\u0308:]/g;

/** The breve (U+0306) is a common substitute for the caron of the third tone. */
const TONES_BY_MARK: Record<string, number> = { '\u0304': 1, '\u0301': 2, '\u030c': 3, '\u0306': 3, '\u0300': 4 };
const TONES_BY_DIGIT: Record<string, number> = { 0: 5, 1: 1, 2: 2, 3: 3, 4: 4, 5: 5 };

/** `letterIndex` is the index in `PinyinQuery.letters` of the letter that the tone follows. */
export type TypedTone = { letterIndex: number; tone: number };

export type PinyinQuery = {
  /** Spelled like `Word.pinyinPlain`. */
  letters: string;
  tones: TypedTone[];
  /** The indexes in `letters` at which a space, an apostrophe or a tone number starts a new syllable. */
  boundaries: number[];
};

/** The typed text read as Chinese, as pinyin and as English. */
export type SearchQuery = {
  isBlank: boolean;
  hanziRuns: string[];
  /** The hanzi and the letters in their typed order: `学sheng`. */
  mixedText: string;
  pinyin: PinyinQuery;
  english: string;
};

export function parseQuery(text: string): SearchQuery {
  const decomposedText = foldCharacters(truncateQuery(text.trim()));
  const pinyinText = decomposedText.replace(UMLAUT_PATTERN, 'v$1').replace(/([jqxy])v/g, '$1u');
  return {
    isBlank: decomposedText === '',
    hanziRuns: decomposedText.match(HANZI_RUN_PATTERN) ?? [],
    mixedText: pinyinText.replace(/[^a-z\u3400-\u9fff]/g, ''),
    pinyin: parsePinyin(pinyinText),
    english: normalizeEnglish(decomposedText.replace(COMBINING_MARK_PATTERN, '').replace(TONE_NUMBER_PATTERN, '$1')),
  };
}

/** Drops the last Latin word of a truncated text, since a partial syllable would make all of it invalid as pinyin. */
function truncateQuery(text: string): string {
  return text.length > MAX_QUERY_LENGTH ? text.slice(0, MAX_QUERY_LENGTH).replace(/\s[^\s\u3400-\u9fff]*$/, '') : text;
}

function parsePinyin(text: string): PinyinQuery {
  const query: PinyinQuery = { letters: '', tones: [], boundaries: [] };
  let isSyllableClosed = false;
  for (const character of text) {
    if (character >= 'a' && character <= 'z') {
      if (isSyllableClosed && query.letters !== '') {
        query.boundaries.push(query.letters.length);
      }
      query.letters += character;
      isSyllableClosed = false;
    } else {
      const tone = TONES_BY_MARK[character] ?? TONES_BY_DIGIT[character];
      if (tone && query.letters !== '') {
        query.tones.push({ letterIndex: query.letters.length - 1, tone });
      }
      isSyllableClosed = !(character in TONES_BY_MARK);
    }
  }
  return query;
}
