import type { Level } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';

import { listReadings } from './pinyin-reading';
import { findSpellings, type SearchIndex } from './search-index';
import type { SearchQuery } from './search-query';
import { splitHanzi } from './split-sentence';
import { takeTerms, type Term } from './term-table';

const DOUBLED_CHARACTER_PATTERN = /(.)\1/g;
/** A two-character verb with an aspect marker or a count between its parts. */
const SEPARATED_VERB_PATTERN = /^(.)(?:[了过過着著完]一?[个個次]?|一?[个個次])(.)$/;

/** Yields the matches of a query that has hanzi, in groups from the best to the worst. */
export function* matchHanzi(index: SearchIndex, query: SearchQuery, level?: Level): Generator<Term[]> {
  const text = query.hanziRuns.join('');
  const candidates = index.hanzi.byCharacter.get(text.charAt(0));
  if (query.mixedText !== text) {
    const findMixed = (predicate: (spelling: string) => boolean) =>
      takeTerms(candidates, level, ({ word }) => listMixedSpellings(word, text).some(predicate));
    yield findMixed((spelling) => spelling === query.mixedText);
    yield findMixed((spelling) => spelling.startsWith(query.mixedText));
  }
  yield findSpellings(index, text, level);
  yield takeTerms(candidates, level, (term) => term.text.startsWith(text));
  yield takeTerms(candidates, level, (term) => term.text.includes(text));
  yield findSpellings(index, toDictionaryForm(text), level);
  yield takeTerms(splitHanzi(index, query.hanziRuns), level);
}

/** 马马虎虎 gives 马虎, and 见过面 gives 见面. */
function toDictionaryForm(text: string): string {
  return text.replace(DOUBLED_CHARACTER_PATTERN, '$1').replace(SEPARATED_VERB_PATTERN, '$1$2');
}

/** Spells `word` in pinyin except for the characters of `typedHanzi`: `学sheng`. */
function listMixedSpellings(word: Word, typedHanzi: string): string[] {
  return listReadings(word).map(({ hanzi, syllables }) =>
    syllables
      .map(
        (syllable, index) =>
          [hanzi[index], word.traditional[index]].find((character) => character && typedHanzi.includes(character)) ??
          syllable.letters,
      )
      .join(''),
  );
}
