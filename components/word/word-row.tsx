import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { formatLevel } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';

type WordRowProps = {
  word: Word;
  onPress: () => void;
  /** Defaults to the word's level. */
  trailing?: ReactNode;
  /** Spoken for `trailing`, which the row hides from a screen reader. */
  statusText?: string;
};

export function WordRow({ word, onPress, trailing, statusText }: WordRowProps) {
  const glossText = word.glosses.join('; ');
  return (
    <Pressable
      role="button"
      aria-label={`${word.hanzi}, ${word.pinyin}, ${glossText}`}
      aria-valuetext={trailing ? statusText : formatLevel(word.level)}
      onPress={() => onPress()}
      className="min-h-16 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Text variant="headword" maxFontSizeMultiplier={1.3} className="min-w-[72px] max-w-[45%]">
        {word.hanzi}
      </Text>
      <View className="flex-1">
        <Text variant="bodyBold">{word.pinyin}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {glossText}
        </Text>
      </View>
      {trailing ?? <Badge label={formatLevel(word.level)} />}
    </Pressable>
  );
}
