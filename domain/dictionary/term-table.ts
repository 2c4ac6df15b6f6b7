import type { Level } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';

import type { Reading } from './pinyin-reading';

export const MAX_RESULT_COUNT = 100;
/** A prefix table is keyed by up to this many letters, and a longer query filters the terms under one key. */
const PREFIX_KEY_LENGTH = 4;

/** A spelling, a reading or a gloss of a word. */
export type Term = {
  word: Word;
  /** The index of `word` in `SearchIndex.words`. */
  wordIndex: number;
  text: string;
  /** Among equally good matches, the lowest comes first. */
  sortKey: number;
  reading?: Reading;
};

export type Predicate<Value> = (term: Value) => boolean;

/** Lists terms by `wordIndex`, so a scan can stop at `MAX_RESULT_COUNT`. */
export type Table<Value extends Term> = Map<string, Value[]>;

/** `parent` is the node of the key without its last letter, so one lookup reaches all the prefixes of a text. */
type PrefixNode<Value> = { terms: Value[]; parent: PrefixNode<Value> | undefined };
export type PrefixTable<Value extends Term> = { minKeyLength: number; nodes: Map<string, PrefixNode<Value>> };

export function addTerm<Value extends Term>(table: Table<Value>, key: string, term: Value): void {
  const terms = table.get(key);
  if (terms) {
    terms.push(term);
  } else {
    table.set(key, [term]);
  }
}

export function addPrefixes<Value extends Term>(table: PrefixTable<Value>, text: string, term: Value): void {
  for (let node = getOrCreateNode(table, toPrefixKey(text)); node; node = node.parent) {
    node.terms.push(term);
  }
}

function getOrCreateNode<Value extends Term>(table: PrefixTable<Value>, key: string): PrefixNode<Value> | undefined {
  let node = table.nodes.get(key);
  if (!node && key.length >= table.minKeyLength) {
    node = { terms: [], parent: getOrCreateNode(table, key.slice(0, -1)) };
    table.nodes.set(key, node);
  }
  return node;
}

export function toPrefixKey(text: string): string {
  return text.slice(0, PREFIX_KEY_LENGTH);
}

/** Returns the first `MAX_RESULT_COUNT` terms that are in `level` and satisfy `predicate`, one for each word. */
export function takeTerms<Value extends Term>(
  terms: Value[] = [],
  level: Level | undefined,
  predicate?: Predicate<Value>,
): Value[] {
  const matches: Value[] = [];
  let lastWord: Word | undefined;
  // Searches spend most of their time here, and an interpreter runs an indexed loop fastest.
  for (let index = 0; index < terms.length && matches.length < MAX_RESULT_COUNT; index += 1) {
    const term = terms[index];
    if (term && (!level || term.word.level === level) && (!predicate || predicate(term)) && term.word !== lastWord) {
      matches.push(term);
      lastWord = term.word;
    }
  }
  return matches;
}

/** Returns the conjunction of the defined `predicates`, or `undefined` if there is none, so that a scan makes no call. */
export function combinePredicates<Value>(predicates: (Predicate<Value> | undefined)[]): Predicate<Value> | undefined {
  return predicates.reduce(
    (left, right) => (left && right ? (term) => left(term) && right(term) : (left ?? right)),
    undefined,
  );
}

export function sortTerms<Value extends Term>(terms: Value[]): Value[] {
  return terms.sort((left, right) => left.sortKey - right.sortKey);
}
