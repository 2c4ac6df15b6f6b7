import { findEquivalentGlosses, findExactGlosses } from './match-english';
import { getToneDistance, matchesBoundaries } from './pinyin-reading';
import { findSpellings, type SearchIndex } from './search-index';
import type { PinyinQuery, SearchQuery } from './search-query';
import { sortTerms, type Term } from './term-table';

/** `maxTermLength` counts characters, letters or English words. */
type SplitOptions = { maxTermLength: number; costPerLevel: number };

const HANZI_OPTIONS: SplitOptions = { maxTermLength: 5, costPerLevel: 0 };
/** Many words sound alike, so level counts: `woshi` in a sentence is 我 是 and not 卧室. */
const PINYIN_OPTIONS: SplitOptions = { maxTermLength: 16, costPerLevel: 1.5 };
const ENGLISH_OPTIONS: SplitOptions = { maxTermLength: 4, costPerLevel: 0 };

/** A split prefers few and frequent words. */
const WORD_COST = 8;
const FREQUENCY_WEIGHT = 0.3;
const UNMATCHED_COST = 25;
const ENGLISH_STOP_WORDS = new Set(['a', 'an', 'the', 'to', 'of', 'do', 'does', 'did']);
/** A syllable ends in a vowel, n, g or r, so any other consonant is followed by a vowel or by the h of zh, ch or sh. */
const NON_PINYIN_PATTERN = /[^aeiouvngr](?![aeiouvh])/;

type Split = { cost: number; terms: Term[]; unmatchedCount: number };

/** Returns the words of the text in order, then the other words that share their spellings. */
export function splitHanzi(index: SearchIndex, runs: string[]): Term[] {
  const terms = runs.flatMap(
    (run) =>
      findBestSplit(run.length, HANZI_OPTIONS, (start, end) => findSpellings(index, run.slice(start, end))[0]).terms,
  );
  return [...terms, ...terms.flatMap((term) => findSpellings(index, term.text))];
}

/** Reads the query as pinyin if words cover all its letters, unless it is all English: "make sure" is not ma ke su re. */
export function splitLatin(index: SearchIndex, { pinyin, english }: SearchQuery): Term[] {
  const words = english.split(' ');
  if (NON_PINYIN_PATTERN.test(pinyin.letters) || words.every((word) => index.gloss.byWord.has(word))) {
    return splitEnglish(index, words);
  }
  const pinyinSplit = findBestSplit(pinyin.letters.length, PINYIN_OPTIONS, (start, end) =>
    findReading(index, pinyin, start, end),
  );
  return pinyinSplit.unmatchedCount === 0 ? pinyinSplit.terms : splitEnglish(index, words);
}

function splitEnglish(index: SearchIndex, words: string[]): Term[] {
  return findBestSplit(words.length, ENGLISH_OPTIONS, (start, end) => findPhrase(index, words.slice(start, end))).terms;
}

function findReading(index: SearchIndex, query: PinyinQuery, start: number, end: number): Term | undefined {
  const letters = query.letters.slice(start, end);
  const candidates = index.pinyin.byText.get(letters);
  if (!candidates) {
    return undefined;
  }
  const part: PinyinQuery = {
    letters,
    boundaries: query.boundaries
      .filter((boundary) => boundary > start && boundary < end)
      .map((boundary) => boundary - start),
    tones: query.tones
      .filter(({ letterIndex }) => letterIndex >= start && letterIndex < end)
      .map(({ letterIndex, tone }) => ({ letterIndex: letterIndex - start, tone })),
  };
  const terms = candidates.filter((term) => matchesBoundaries(term.reading, part));
  return terms.find((term) => getToneDistance(term.reading, part) < 2) ?? terms[0];
}

function findPhrase(index: SearchIndex, words: string[]): Term | undefined {
  if (words.every((word) => ENGLISH_STOP_WORDS.has(word))) {
    return undefined;
  }
  const phrase = words.join(' ');
  return sortTerms(findExactGlosses(index, phrase))[0] ?? findEquivalentGlosses(index, phrase)[0];
}

/** Finds the cheapest way to cover `length` units with terms (Viterbi). */
function findBestSplit(
  length: number,
  { maxTermLength, costPerLevel }: SplitOptions,
  findTerm: (start: number, end: number) => Term | undefined,
): Split {
  let best: Split = { cost: 0, terms: [], unmatchedCount: 0 };
  const splitsByEnd = [best];
  for (let end = 1; end <= length; end += 1) {
    best = { cost: best.cost + UNMATCHED_COST, terms: best.terms, unmatchedCount: best.unmatchedCount + 1 };
    for (let start = Math.max(0, end - maxTermLength); start < end; start += 1) {
      const previous = splitsByEnd[start];
      const term = findTerm(start, end);
      if (previous && term) {
        const { level, frequency } = term.word;
        const cost = previous.cost + WORD_COST + costPerLevel * level - FREQUENCY_WEIGHT * Math.log1p(frequency);
        if (cost < best.cost) {
          best = { cost, terms: [...previous.terms, term], unmatchedCount: previous.unmatchedCount };
        }
      }
    }
    splitsByEnd.push(best);
  }
  return best;
}
