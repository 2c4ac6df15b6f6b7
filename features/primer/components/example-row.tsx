import { View } from 'react-native';

import { AudioButton } from '@/components/audio/audio-button';
import { Text } from '@/components/ui/text';
import type { PrimerWord } from '@/domain/primer/primer-step';
import { parseTones } from '@/domain/primer/tones';

import { createPrimerClip } from '../create-primer-clip';
import { ToneContours } from './tone-contours';

/** A word with its audio and the contour that it is spoken with. */
export function ExampleRow({ word, note }: { word: PrimerWord; note: string }) {
  const tones = parseTones(word.spokenPinyin ?? word.pinyin);
  return (
    <View className="gap-1 py-3">
      <View className="flex-row items-center gap-3">
        <Text variant="headword" maxFontSizeMultiplier={1.3} accessibilityLanguage="zh-CN">
          {word.hanzi}
        </Text>
        <View className="flex-1">
          <Text variant="heading">{word.pinyin}</Text>
          <Text variant="caption" color="textMuted">
            {word.gloss}
          </Text>
        </View>
        <ToneContours tones={tones} size={tones.length === 1 ? 44 : 28} />
        <AudioButton clip={createPrimerClip(word)} label={`Play ${word.hanzi}`} />
      </View>
      <Text>{note}</Text>
    </View>
  );
}
