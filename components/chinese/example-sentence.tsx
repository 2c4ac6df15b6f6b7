import { View } from 'react-native';

import { AudioButton } from '@/components/audio/audio-button';
import { Text } from '@/components/ui/text';
import { createTextClip } from '@/domain/audio/audio-clip';
import type { Example } from '@/domain/content/word';

import { ChineseText } from './chinese-text';
import { useExamplePinyin } from './use-pinyin';

export function ExampleSentence({ example, wordId }: { example: Example; wordId?: string }) {
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1 gap-1">
        <ChineseText text={example.tokens} showsPinyin={useExamplePinyin()} canLookUp highlightedEntryId={wordId} />
        <Text color="textMuted">{example.en}</Text>
      </View>
      <AudioButton clip={createTextClip(example.tokens)} label="Play example" />
    </View>
  );
}
