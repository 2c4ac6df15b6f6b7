import { uniq } from 'es-toolkit';

import type { GrammarPoint } from '@/domain/content/grammar-point';

import { listWordForms, removeInfinitive } from './english-forms';
import { toGlossKey } from './english-text';
import type { SearchIndex } from './search-index';
import { parseQuery } from './search-query';
import { searchWords } from './search-words';

/** How many of the best word matches lead to their grammar points: `ba` means 吧, 八 or 把. */
const LINKED_WORD_COUNT = 5;

/** Ranks matches in the title or pattern first, then points that teach a matching word, then matches in the explanation. */
export function searchGrammar(grammarPoints: GrammarPoint[], index: SearchIndex, text: string): GrammarPoint[] {
  const query = parseQuery(text);
  if (query.isBlank) {
    return grammarPoints;
  }
  const englishWords = query.english === '' ? [] : toGlossKey(query.english).split(' ');
  const patterns = [...query.hanziRuns.map((run) => new RegExp(run)), ...englishWords.map(createWordPattern)];
  if (patterns.length === 0) {
    return [];
  }
  const matchesQuery = (field: string) => patterns.every((pattern) => pattern.test(field));
  const words = searchWords(index, text).slice(0, LINKED_WORD_COUNT);
  return uniq([
    ...grammarPoints.filter(({ title, pattern }) => matchesQuery(`${title} ${pattern}`)),
    ...words.flatMap((word) => grammarPoints.filter(({ wordIds }) => wordIds.includes(word.id))),
    ...grammarPoints.filter(({ explanation }) => matchesQuery(explanation)),
  ]);
}

/** A short word must match whole, since the pinyin `le` does not mean "length". */
function createWordPattern(word: string): RegExp {
  const wholeWords = [word, ...listWordForms(word).map(removeInfinitive)].map((form) => `${form}\\b`);
  return new RegExp(`\\b(?:${[...wholeWords, ...(word.length > 3 ? [word] : [])].join('|')})`, 'i');
}
