import { View } from 'react-native';

import { AudioButton } from '@/components/audio/audio-button';
import { ExampleSentence } from '@/components/chinese/example-sentence';
import { SectionLabel } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { createWordClip } from '@/domain/audio/audio-clip';
import { formatMainGlosses } from '@/domain/content/main-glosses';
import type { Word } from '@/domain/content/word';

export function WordExplanation({ word, selectedWord }: { word: Word; selectedWord: Word | undefined }) {
  const [example] = word.examples;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Text className="flex-1">
          <Text variant="bodyBold">{`${word.hanzi} ${word.pinyin}`}</Text>
          {` · ${formatMainGlosses(word)}`}
        </Text>
        <AudioButton clip={createWordClip(word)} label={`Play ${word.hanzi}`} />
      </View>
      {selectedWord && selectedWord.id !== word.id && (
        <View className="gap-0.5 rounded-control bg-surface-muted p-3">
          <SectionLabel>You chose</SectionLabel>
          <Text>{`${selectedWord.hanzi} ${selectedWord.pinyin} · ${formatMainGlosses(selectedWord)}`}</Text>
        </View>
      )}
      {example && <ExampleSentence example={example} wordId={word.id} />}
    </>
  );
}
