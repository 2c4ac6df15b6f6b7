import { partition } from 'es-toolkit';

import type { Level } from '@/domain/content/level';

import { toGlossKey } from './english-text';
import {
  findEquivalentGlosses,
  findExactGlosses,
  findGlossesByWordPrefixes,
  findGlossesWithWords,
} from './match-english';
import { matchesBoundaries } from './pinyin-reading';
import { PREFIX_KEY_LENGTH, sortTerms, takeTerms, type PinyinTerm, type SearchIndex, type Term } from './search-index';
import type { SearchQuery } from './search-query';

/** Yields the pinyin and English matches of a query, in groups from the best to the worst. */
export function* matchLatin(index: SearchIndex, query: SearchQuery, level?: Level): Generator<Term[]> {
  const { letters, boundaries } = query.pinyin;
  const { byText, byFirstSyllable, byPrefix, byEnding } = index.pinyin;
  // With a tone the text is pinyin, or a whole gloss such as "café": `shou4` is not the start of "shoulder".
  const key = query.pinyin.tones.length > 0 ? '' : toGlossKey(query.english);
  const findReadings = (terms: PinyinTerm[] | undefined) =>
    takeTerms(
      terms,
      level,
      (term) =>
        term.text.startsWith(letters) && (boundaries.length === 0 || matchesBoundaries(term.reading, query.pinyin)),
    );
  const mergeTerms = (pinyinTerms: Term[], glossTerms: Term[]) => sortTerms(pinyinTerms.concat(glossTerms));

  yield mergeTerms(findReadings(byText.get(letters)), findExactGlosses(index, query.english, level));
  yield findEquivalentGlosses(index, query.english, level);
  yield mergeTerms(findReadings(byFirstSyllable.get(letters)), findGlossesWithWords(index, key, level));
  const [leadingGlosses, otherGlosses] = partition(findGlossesByWordPrefixes(index, key, level), (term) =>
    term.text.startsWith(key),
  );
  yield mergeTerms(findReadings(byPrefix.get(letters.slice(0, PREFIX_KEY_LENGTH))), leadingGlosses);
  // Speakers add erhua to words that the syllabus prints without it: `wanr` is 玩.
  if (letters.endsWith('r') && !index.gloss.byWord.has(letters)) {
    yield takeTerms(byText.get(letters.slice(0, -1)), level, (term) => matchesBoundaries(term.reading, query.pinyin));
  }
  const endingTerms = takeTerms(
    byEnding.get(letters),
    level,
    ({ reading, text }) =>
      boundaries.length === 0 || matchesBoundaries(reading, query.pinyin, text.length - letters.length),
  );
  yield mergeTerms(endingTerms, otherGlosses);
}
