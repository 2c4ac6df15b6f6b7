import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { TabPage } from '@/components/layout/tab-page';
import { Divider } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { PAGE_MARGIN } from '@/constants/theme';
import { formatLevel, LEVELS } from '@/domain/content/level';

import type { DictionaryEntry, DictionaryScreenState } from '../hooks/use-dictionary-screen';
import { EntryKindTabs } from './entry-kind-tabs';
import { GrammarResultRow, WordResultRow } from './entry-rows';
import { NoResults } from './no-results';
import { SearchField } from './search-field';

export function DictionaryView({ search, results, isLoading, changeSearch, openEntry }: DictionaryScreenState) {
  const listRef = useRef<FlashListRef<DictionaryEntry>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results.text, results.kind, results.level]);

  return (
    <TabPage title="Dictionary" isScrollable={false}>
      <SearchField onChangeText={(text) => changeSearch({ text })} />
      <View className="py-1">
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <View aria-label="Level filter" className="flex-row gap-1.5 px-5">
            {[undefined, ...LEVELS].map((level) => (
              <Chip
                key={level ?? 'all'}
                label={level ? formatLevel(level) : 'All'}
                accessibilityLabel={level ? formatLevel(level) : 'All levels'}
                isSelected={level === search.level}
                onPress={() => changeSearch({ level })}
              />
            ))}
          </View>
        </ScrollView>
      </View>
      <EntryKindTabs kind={search.kind} onChange={(kind) => changeSearch({ kind })} />
      {results.entries.length === 0 ? (
        <NoResults results={results} isLoading={isLoading} changeSearch={changeSearch} />
      ) : (
        <FlashList
          ref={listRef}
          data={results.entries}
          keyExtractor={(entry) => entry.id}
          getItemType={() => results.kind}
          renderItem={({ item }) =>
            'hanzi' in item ? (
              <WordResultRow word={item} query={results.query} onPress={() => openEntry(item)} />
            ) : (
              <GrammarResultRow grammarPoint={item} query={results.query} onPress={() => openEntry(item)} />
            )
          }
          ItemSeparatorComponent={Divider}
          contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN }}
          // By default the list follows its first visible row, which would scroll a better match out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </TabPage>
  );
}
