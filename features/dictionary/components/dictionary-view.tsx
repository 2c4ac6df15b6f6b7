import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { TabPage } from '@/components/layout/tab-page';
import { LevelChips } from '@/components/level-chips';
import { Divider } from '@/components/ui/card';
import { WordRow } from '@/components/word/word-row';
import { PAGE_MARGIN } from '@/constants/theme';
import { LEVELS } from '@/domain/content/level';

import type { DictionaryScreenState } from '../hooks/use-dictionary-screen';
import { EntryKindTabs } from './entry-kind-tabs';
import { GrammarResultRow } from './grammar-result-row';
import { NoResults } from './no-results';
import { SearchField } from './search-field';

export function DictionaryView({ search, results, isLoading, changeSearch, openEntry }: DictionaryScreenState) {
  return (
    <TabPage title="Dictionary" isScrollable={false}>
      <SearchField onChangeText={(text) => changeSearch({ text })} />
      <View className="py-1">
        <LevelChips
          options={[undefined, ...LEVELS]}
          selectedOption={search.level}
          onSelect={(level) => changeSearch({ level })}
        />
      </View>
      <EntryKindTabs kind={search.kind} onChange={(kind) => changeSearch({ kind })} />
      {results.entries.length === 0 ? (
        <NoResults results={results} isLoading={isLoading} changeSearch={changeSearch} />
      ) : (
        <FlashList
          // A new list starts at the top. A reused one throws when a removed row reports its size late.
          key={`${results.kind}/${results.level}/${results.text}`}
          data={results.entries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) =>
            'hanzi' in item ? (
              <WordRow word={item} query={results.query} onPress={() => openEntry(item)} />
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
