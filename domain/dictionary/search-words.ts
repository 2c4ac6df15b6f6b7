import type { Level } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';

import { matchHanzi } from './match-hanzi';
import { matchLatin } from './match-latin';
import { getToneDistance } from './pinyin-reading';
import { appendWords, createEmptyIndex, sortByRank, type SearchIndex } from './search-index';
import { parseQuery, type PinyinQuery, type SearchQuery } from './search-query';
import { splitLatin } from './split-sentence';
import { MAX_RESULT_COUNT, takeTerms, type Term } from './term-table';

export function buildSearchIndex(words: readonly Word[]): SearchIndex {
  const index = createEmptyIndex();
  appendWords(index, sortByRank(words));
  return index;
}

/** Returns the best `MAX_RESULT_COUNT` matches of `text`, or every word of `level` when `text` is blank. */
export function searchWords(index: SearchIndex, text: string, level?: Level): Word[] {
  const query = parseQuery(text);
  if (query.isBlank) {
    return index.words.filter((word) => !level || word.level === level);
  }
  const terms =
    query.hanziRuns.length > 0
      ? collectTerms(index, matchHanzi(index, query, level))
      : searchLatin(index, query, level);
  return terms.map((term) => term.word);
}

function searchLatin(index: SearchIndex, query: SearchQuery, level?: Level): Term[] {
  const terms = collectTerms(index, matchLatin(index, query, level));
  if (terms.length > 0) {
    return query.pinyin.tones.length > 0 ? sortByTones(terms, query.pinyin) : terms;
  }
  // A word that only the level filter hides is not a sentence.
  const isHiddenByLevel = level && collectTerms(index, matchLatin(index, query)).length > 0;
  return isHiddenByLevel ? [] : collectTerms(index, [takeTerms(splitLatin(index, query), level)]);
}

/** Keeps the best term of each word, and computes no group once the list is full. */
function collectTerms(index: SearchIndex, groups: Iterable<Term[]>): Term[] {
  const terms: Term[] = [];
  const isCollected = new Uint8Array(index.words.length);
  for (const group of groups) {
    for (const term of group) {
      if (!isCollected[term.wordIndex]) {
        isCollected[term.wordIndex] = 1;
        terms.push(term);
        if (terms.length === MAX_RESULT_COUNT) {
          return terms;
        }
      }
    }
  }
  return terms;
}

/** Tones reorder the results and remove none, since learners often misremember them. */
function sortByTones(terms: Term[], query: PinyinQuery): Term[] {
  const termsByDistance: [Term[], Term[], Term[]] = [[], [], []];
  terms.forEach((term) => {
    const distance = term.reading ? getToneDistance(term.reading, query) : 2;
    // The tones are aligned with the start of the reading, so they say nothing of a match on the last syllables.
    termsByDistance[distance < 2 && term.text.startsWith(query.letters) ? distance : 2].push(term);
  });
  return termsByDistance[0].concat(termsByDistance[1], termsByDistance[2]);
}
