import { minBy } from 'es-toolkit';

import type { Level } from '@/domain/content/level';

import { listPhraseForms, listWordForms, removeInfinitive } from './english-forms';
import { removeSpaces, toGlossKey } from './english-text';
import {
  MIN_GLOSS_PREFIX_LENGTH,
  PREFIX_KEY_LENGTH,
  sortTerms,
  takeTerms,
  type GlossTerm,
  type SearchIndex,
} from './search-index';

/** Finds the glosses that equal `phrase`. A typed "to" or article must be in the gloss too: "to book", "a little". */
export function findExactGlosses(index: SearchIndex, phrase: string, level?: Level): GlossTerm[] {
  const key = toGlossKey(phrase);
  return takeTerms(getGlosses(index, key), level, (term) =>
    key === phrase ? term.text === key : [term.phrase, removeInfinitive(term.phrase)].includes(phrase),
  );
}

/** Finds the glosses that equal `phrase` but for inflection, spelling, spaces, "to" or an article, best first. */
export function findEquivalentGlosses(index: SearchIndex, phrase: string, level?: Level): GlossTerm[] {
  const key = toGlossKey(phrase);
  const forms = listPhraseForms(key);
  const findByKey = (form: string) => takeTerms(getGlosses(index, toGlossKey(form)), level);
  return [
    ...sortTerms(findByKey(key)),
    ...sortTerms(forms.flatMap((form) => findExactGlosses(index, form, level))),
    ...sortTerms(forms.flatMap(findByKey)),
  ];
}

/** Finds the glosses that have every word of `key`, in any order and form. */
export function findGlossesWithWords(index: SearchIndex, key: string, level?: Level): GlossTerm[] {
  const formsByWord = key
    .split(' ')
    .map((word) => [word, ...listWordForms(word).map(removeInfinitive)].filter((form) => index.gloss.byWord.has(form)));
  const [firstForms = [], ...otherForms] = formsByWord;
  const hasOtherWords = ({ paddedText }: GlossTerm) =>
    otherForms.every((forms) => forms.some((form) => paddedText.includes(` ${form} `)));
  return firstForms.flatMap((form) => takeTerms(index.gloss.byWord.get(form), level, hasOtherWords));
}

/** Finds the glosses in which every word of `key` starts a word. "eat" never matches inside "weather". */
export function findGlossesByWordPrefixes(index: SearchIndex, key: string, level?: Level): GlossTerm[] {
  const words = key.split(' ');
  const candidateLists = words
    .filter((word) => word.length >= MIN_GLOSS_PREFIX_LENGTH)
    .map((word) => index.gloss.byWordPrefix.get(word.slice(0, PREFIX_KEY_LENGTH)) ?? []);
  const [firstPrefix = '', ...otherPrefixes] = words.map((word) => ` ${word}`);
  return takeTerms(
    minBy(candidateLists, (terms) => terms.length),
    level,
    ({ paddedText }) =>
      paddedText.includes(firstPrefix) && otherPrefixes.every((prefix) => paddedText.includes(prefix)),
  );
}

function getGlosses(index: SearchIndex, key: string): GlossTerm[] | undefined {
  return index.gloss.byText.get(removeSpaces(key));
}
