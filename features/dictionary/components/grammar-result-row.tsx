import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { HighlightedText } from '@/components/word/highlighted-text';
import type { GrammarPoint } from '@/domain/content/grammar-point';
import { formatLevel } from '@/domain/content/level';
import { findTextRanges } from '@/domain/dictionary/highlight-match';
import type { SearchQuery } from '@/domain/dictionary/search-query';

type GrammarResultRowProps = { grammarPoint: GrammarPoint; query: SearchQuery; onPress: () => void };

export function GrammarResultRow({ grammarPoint: { title, pattern, level }, query, onPress }: GrammarResultRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${pattern}, ${formatLevel(level)}`}
      onPress={() => onPress()}
      className="min-h-16 justify-center gap-0.5 py-3 active:opacity-60"
    >
      <View className="flex-row items-start gap-3">
        <HighlightedText text={title} ranges={findTextRanges(title, query)} variant="bodyBold" className="flex-1" />
        <Badge label={formatLevel(level)} />
      </View>
      <HighlightedText
        text={pattern}
        ranges={findTextRanges(pattern, query)}
        variant="caption"
        color="textMuted"
        numberOfLines={2}
      />
    </Pressable>
  );
}
