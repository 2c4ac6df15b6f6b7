import { memoize, once } from 'es-toolkit';

import type { Word } from '@/domain/content/word';

import synonymGroups from './synonym-groups.json';

const GLOSS_STOP_WORDS = new Set(['a', 'an', 'the', 'to', 'of', 'or', 'and', 'for', 'something', 'someone']);
const STEM_LENGTH = 5;

/** A group lists English gloss words, or Chinese words whose glosses do not show that they are interchangeable. */
const getGroupsByTerm = once(() => {
  const groupsByTerm = new Map<string, string[]>();
  for (const group of synonymGroups) {
    for (const term of group.split(' ').map(getStem)) {
      groupsByTerm.set(term, [...(groupsByTerm.get(term) ?? []), group]);
    }
  }
  return groupsByTerm;
});

const listMeaningKeys = memoize(({ hanzi, glosses }: Word): string[] => {
  const stems = glosses.flatMap(listGlossWords).map(getStem);
  return [...stems, ...[hanzi, ...stems].flatMap((term) => getGroupsByTerm().get(term) ?? [])];
});

/** Two words are confusable when they sound alike, or share a character, a gloss word or a synonym group. */
export function areConfusable(first: Word, second: Word): boolean {
  if (first.pinyinPlain === second.pinyinPlain) {
    return true;
  }
  if ([...first.hanzi].some((character) => second.hanzi.includes(character))) {
    return true;
  }
  const firstKeys = listMeaningKeys(first);
  return listMeaningKeys(second).some((key) => firstKeys.includes(key));
}

function listGlossWords(gloss: string): string[] {
  const glossWords: string[] = gloss.toLowerCase().match(/[a-z]+/g) ?? [];
  // The first word of "and" or "for (someone)" is the meaning itself.
  const isMeaning = (index: number) => index === 0 && /^[a-z]+(?: \(|$)/.test(gloss);
  return glossWords.filter((glossWord, index) => !GLOSS_STOP_WORDS.has(glossWord) || isMeaning(index));
}

function getStem(term: string): string {
  return term.replace(/s$/, '').replace(/y$/, 'i').slice(0, STEM_LENGTH);
}
