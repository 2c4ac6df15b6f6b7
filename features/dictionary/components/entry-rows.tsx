import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import type { GrammarPoint } from '@/domain/content/grammar-point';
import { formatLevel, type Level } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';
import { findTextRanges, findWordHighlights } from '@/domain/dictionary/highlight-match';
import type { SearchQuery } from '@/domain/dictionary/search-query';

import { HighlightedText } from './highlighted-text';

type ResultRowProps = { query: SearchQuery; onPress: () => void };

export function WordResultRow({ word, query, onPress }: ResultRowProps & { word: Word }) {
  const glossText = word.glosses.join('; ');
  const highlights = findWordHighlights(word, glossText, query);
  return (
    <ResultRow label={`${word.hanzi}, ${word.pinyin}, ${glossText}`} level={word.level} onPress={onPress}>
      <HighlightedText
        text={word.hanzi}
        ranges={highlights.hanzi}
        variant="headword"
        maxFontSizeMultiplier={1.3}
        className="min-w-20 max-w-[45%]"
      />
      <View className="flex-1">
        <HighlightedText text={word.pinyin} ranges={highlights.pinyin} variant="bodyBold" />
        <HighlightedText
          text={glossText}
          ranges={highlights.glosses}
          variant="caption"
          color="textMuted"
          numberOfLines={2}
        />
      </View>
    </ResultRow>
  );
}

export function GrammarResultRow({ grammarPoint, query, onPress }: ResultRowProps & { grammarPoint: GrammarPoint }) {
  const { title, pattern, level } = grammarPoint;
  return (
    <ResultRow label={`${title}, ${pattern}`} level={level} onPress={onPress}>
      <View className="flex-1 gap-0.5 py-1">
        <HighlightedText text={title} ranges={findTextRanges(title, query)} variant="bodyBold" />
        <HighlightedText
          text={pattern}
          ranges={findTextRanges(pattern, query)}
          variant="caption"
          color="textMuted"
          numberOfLines={2}
        />
      </View>
    </ResultRow>
  );
}

function ResultRow({
  label,
  level,
  onPress,
  children,
}: {
  label: string;
  level: Level;
  onPress: () => void;
  children: ReactNode;
}) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${formatLevel(level)}`}
      onPress={() => onPress()}
      className="min-h-16 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      {children}
      <Badge label={formatLevel(level)} />
    </Pressable>
  );
}
