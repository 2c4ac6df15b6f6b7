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
import type { PinyinTerm, SearchIndex } from './search-index';
import type { SearchQuery } from './search-query';
import { combinePredicates, sortTerms, takeTerms, toPrefixKey, type Term } from './term-table';

/** Yields the pinyin and English matches of a query, in groups from the best to the worst. */
export function* matchLatin(index: SearchIndex, { pinyin, english }: SearchQuery, level?: Level): Generator<Term[]> {
  const { letters, boundaries, tones } = pinyin;
  const { byText, byFirstSyllable, byPrefix, byEnding } = index.pinyin;
  const matchesTypedBoundaries =
    boundaries.length > 0 ? (term: PinyinTerm) => matchesBoundaries(term.reading, pinyin) : undefined;

  yield mergeTerms(
    takeTerms(byText.get(letters), level, matchesTypedBoundaries),
    findExactGlosses(index, english, level),
  );
  yield findEquivalentGlosses(index, english, level);

  // With a tone the text is pinyin, or a whole gloss such as "café": `shou4` is not the start of "shoulder".
  const glossKey = tones.length > 0 ? '' : toGlossKey(english);
  yield mergeTerms(
    takeTerms(byFirstSyllable.get(letters), level, matchesTypedBoundaries),
    glossKey ? findGlossesWithWords(index, glossKey, level) : [],
  );

  const prefixKey = toPrefixKey(letters);
  const matchesTypedPrefix = prefixKey === letters ? undefined : (term: Term) => term.text.startsWith(letters);
  const [leadingGlosses, otherGlosses] = partition(
    glossKey ? findGlossesByWordPrefixes(index, glossKey, level) : [],
    (term) => term.text.startsWith(glossKey),
  );
  yield mergeTerms(
    takeTerms(
      byPrefix.nodes.get(prefixKey)?.terms,
      level,
      combinePredicates([matchesTypedPrefix, matchesTypedBoundaries]),
    ),
    leadingGlosses,
  );

  // Speakers add erhua to words that the syllabus prints without it: `wanr` is 玩.
  if (letters.endsWith('r') && !index.gloss.byWord.has(letters)) {
    yield takeTerms(byText.get(letters.slice(0, -1)), level, matchesTypedBoundaries);
  }
  const endingTerms = takeTerms(
    byEnding.get(letters),
    level,
    matchesTypedBoundaries && (({ reading, text }) => matchesBoundaries(reading, pinyin, text.length - letters.length)),
  );
  yield mergeTerms(endingTerms, otherGlosses);
}

function mergeTerms(pinyinTerms: Term[], glossTerms: Term[]): Term[] {
  return sortTerms(pinyinTerms.concat(glossTerms));
}
