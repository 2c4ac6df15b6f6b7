import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { formatLevel } from '@/domain/content/level';
import { formatMainGlosses } from '@/domain/content/main-glosses';
import type { Word } from '@/domain/content/word';
import { findWordHighlights } from '@/domain/dictionary/highlight-match';
import type { SearchQuery } from '@/domain/dictionary/search-query';

import { HighlightedText } from './highlighted-text';

type WordRowProps = {
  word: Word;
  onPress: () => void;
  /** Its matches are highlighted, and a matching gloss is shown even if it is not a main one. */
  query?: SearchQuery;
  /** Replaces the word's level. */
  trailing?: ReactNode;
  /** Spoken for `trailing`, which the row hides from a screen reader. */
  statusText?: string;
};

export function WordRow({ word, onPress, query, trailing, statusText }: WordRowProps) {
  const glossText = formatMainGlosses(
    word,
    query && ((gloss) => findWordHighlights(word, gloss, query).glosses.length > 0),
  );
  const highlights = query && findWordHighlights(word, glossText, query);
  const levelText = trailing ? undefined : formatLevel(word.level);
  return (
    <Pressable
      role="button"
      aria-label={[word.hanzi, word.pinyin, glossText, levelText].filter(Boolean).join(', ')}
      aria-valuetext={statusText}
      onPress={() => onPress()}
      className="min-h-16 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <HighlightedText
        text={word.hanzi}
        ranges={highlights?.hanzi}
        variant="headword"
        maxFontSizeMultiplier={1.3}
        className="min-w-[78px] max-w-[45%]"
      />
      <View className="flex-1">
        {/* The level wraps below a long reading, which would otherwise break inside a syllable. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <HighlightedText
            text={word.pinyin}
            ranges={highlights?.pinyin}
            variant="bodyBold"
            maxFontSizeMultiplier={1.6}
            className="shrink"
          />
          {levelText && <Badge label={levelText} />}
        </View>
        <HighlightedText
          text={glossText}
          ranges={highlights?.glosses}
          variant="caption"
          color="textMuted"
          numberOfLines={2}
        />
      </View>
      {trailing}
    </Pressable>
  );
}
