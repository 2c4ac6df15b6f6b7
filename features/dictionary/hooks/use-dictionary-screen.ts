import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Content } from '@/domain/content/content';
import type { GrammarPoint } from '@/domain/content/grammar-point';
import { LEVELS, type Level } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';
import { searchGrammar } from '@/domain/dictionary/search-grammar';
import type { SearchIndex } from '@/domain/dictionary/search-index';
import { parseQuery } from '@/domain/dictionary/search-query';
import { searchWords } from '@/domain/dictionary/search-words';
import { useContent } from '@/stores/hooks/use-content';

import { useSearchIndex } from './use-search-index';

export type EntryKind = 'words' | 'grammar';
export type DictionaryScreenState = ReturnType<typeof useDictionaryScreen>;

type DictionaryEntry = Word | GrammarPoint;
type Search = { text: string; kind: EntryKind; level?: Level };

export function useDictionaryScreen() {
  const navigation = useNavigation();
  const content = useContent();
  const { index, isComplete } = useSearchIndex(content);
  const [search, setSearch] = useState<Search>({ text: '', kind: 'words' });
  // The controls answer a tap or a keystroke at once, and the rows follow.
  const shownSearch = useDeferredValue(search);

  const results = useMemo(() => {
    const entries = findEntries(content, index, shownSearch);
    const hasHiddenMatches =
      entries.length === 0 && findEntries(content, index, { ...shownSearch, level: undefined }).length > 0;
    return { ...shownSearch, query: parseQuery(shownSearch.text), entries, hasHiddenMatches };
  }, [content, index, shownSearch]);

  return {
    search,
    results,
    isLoading: !isComplete,
    changeSearch: (changes: Partial<Search>) => setSearch((current) => ({ ...current, ...changes })),
    openEntry: (entry: DictionaryEntry) => {
      Keyboard.dismiss();
      if ('hanzi' in entry) {
        navigation.navigate('Word', { wordId: entry.id });
      } else {
        navigation.navigate('Grammar', { grammarId: entry.id });
      }
    },
  };
}

function findEntries(content: Content, index: SearchIndex, { text, kind, level }: Search): DictionaryEntry[] {
  if (kind === 'words') {
    return searchWords(index, text, level);
  }
  const grammarPoints = (level ? [level] : LEVELS).flatMap((grammarLevel) => content.getGrammar(grammarLevel));
  return searchGrammar(grammarPoints, index, text);
}
