import { minBy } from 'es-toolkit';

import type { Level } from '@/domain/content/level';

import { listPhraseForms, listWordForms, removeInfinitive } from './english-forms';
import { removeSpaces, toGlossKey } from './english-text';
import type { GlossTerm, SearchIndex } from './search-index';
import { combinePredicates, sortTerms, takeTerms, toPrefixKey, type Predicate } from './term-table';

/** Finds the glosses that equal `phrase`. A typed "to" or article must be in the gloss too: "to book", "a little". */
export function findExactGlosses(index: SearchIndex, phrase: string, level?: Level): GlossTerm[] {
  const key = toGlossKey(phrase);
  return takeTerms(getGlosses(index, key), level, (term) =>
    key === phrase ? term.text === key : term.phrase === phrase || removeInfinitive(term.phrase) === phrase,
  );
}

/** Finds the glosses that equal `phrase` but for inflection, spelling, spaces, "to" or an article, best first. */
export function findEquivalentGlosses(index: SearchIndex, phrase: string, level?: Level): GlossTerm[] {
  const key = toGlossKey(phrase);
  const findByKey = (form: string) => takeTerms(getGlosses(index, toGlossKey(form)), level);
  const terms = sortTerms(findByKey(key));
  const forms = listPhraseForms(key).filter((form) => getGlosses(index, toGlossKey(form)));
  if (forms.length === 0) {
    return terms;
  }
  return terms.concat(
    sortTerms(forms.flatMap((form) => findExactGlosses(index, form, level))),
    sortTerms(forms.flatMap(findByKey)),
  );
}

/** Finds the glosses that have every word of `key`, in any order and form. */
export function findGlossesWithWords(index: SearchIndex, key: string, level?: Level): GlossTerm[] {
  const { byWord } = index.gloss;
  const formsByWord = key
    .split(' ')
    .map((word) => [word].concat(listWordForms(word).map(removeInfinitive)).filter((form) => byWord.has(form)));
  if (formsByWord.some((forms) => forms.length === 0)) {
    return [];
  }
  const firstForms = formsByWord[0] ?? [];
  const otherForms = formsByWord.slice(1);
  // Every match is in the list of a word that has a single form, so the shortest of these lists is scanned.
  const requiredForms = otherForms.filter((forms) => forms.length === 1).flat();
  return firstForms.flatMap((firstForm) => {
    const rarestForm = minBy([firstForm].concat(requiredForms), (form) => byWord.get(form)?.length ?? 0) ?? firstForm;
    const predicates = [[firstForm]]
      .concat(otherForms)
      .filter((forms) => !forms.includes(rarestForm))
      .map(createWordPredicate);
    return takeTerms(byWord.get(rarestForm), level, combinePredicates(predicates));
  });
}

/** Finds the glosses in which every word of `key` starts a word. "eat" never matches inside "weather". */
export function findGlossesByWordPrefixes(index: SearchIndex, key: string, level?: Level): GlossTerm[] {
  const { nodes, minKeyLength } = index.gloss.byWordPrefix;
  const words = key.split(' ');
  const prefixKeys = words.filter((word) => word.length >= minKeyLength).map(toPrefixKey);
  const rarestKey = minBy(prefixKeys, (prefixKey) => nodes.get(prefixKey)?.terms.length ?? 0) ?? '';
  const predicates = words.filter((word) => word !== rarestKey).map((word) => createSubstringPredicate(` ${word}`));
  return takeTerms(nodes.get(rarestKey)?.terms, level, combinePredicates(predicates));
}

/** Accepts a gloss that has one of `forms` as a whole word. `forms` must not be empty. */
function createWordPredicate(forms: string[]): Predicate<GlossTerm> {
  return forms
    .map((form) => createSubstringPredicate(` ${form} `))
    .reduce((left, right) => (term) => left(term) || right(term));
}

function createSubstringPredicate(substring: string): Predicate<GlossTerm> {
  return (term) => term.paddedText.includes(substring);
}

function getGlosses(index: SearchIndex, key: string): GlossTerm[] | undefined {
  return index.gloss.byText.get(removeSpaces(key));
}
