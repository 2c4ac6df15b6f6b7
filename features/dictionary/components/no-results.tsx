import type { ComponentProps } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';

import { usePalette } from '@/components/theme/theme';
import { EmptyState } from '@/components/ui/empty-state';
import { formatLevel } from '@/domain/content/level';

import type { DictionaryScreenState } from '../hooks/use-dictionary-screen';

type NoResultsProps = Pick<DictionaryScreenState, 'results' | 'isLoading' | 'changeSearch'>;

export function NoResults(props: NoResultsProps) {
  const palette = usePalette();
  if (props.isLoading) {
    return <ActivityIndicator aria-label="Loading the dictionary" color={palette.primary} style={{ flex: 1 }} />;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <EmptyState character="找" {...describeNoResults(props)} />
    </ScrollView>
  );
}

function describeNoResults({
  results,
  changeSearch,
}: NoResultsProps): Omit<ComponentProps<typeof EmptyState>, 'character'> {
  const { kind, level, query, hasHiddenMatches } = results;
  if (level && hasHiddenMatches) {
    const action = { label: 'Show all levels', onPress: () => changeSearch({ level: undefined }) };
    return query.isBlank
      ? { title: `No ${kind} in ${formatLevel(level)}`, message: `You'll find ${kind} in the other levels.`, action }
      : { title: `No match in ${formatLevel(level)}`, message: 'Another level has what you typed.', action };
  }
  if (kind === 'grammar') {
    return {
      title: 'No grammar found',
      message: 'Try a key word such as 把 or le, or a topic such as "comparing".',
      action: { label: 'Search words instead', onPress: () => changeSearch({ kind: 'words' }) },
    };
  }
  return {
    title: 'No words found',
    message: 'Check the spelling, or try a simpler word. You can type 学习, xuexi or study.',
  };
}
