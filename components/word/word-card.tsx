import { View } from 'react-native';

import { AudioButton } from '@/components/audio/audio-button';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { PracticeGrid } from '@/components/ui/practice-grid';
import { Text } from '@/components/ui/text';
import { createWordClip } from '@/domain/audio/audio-clip';
import { formatMainGlosses } from '@/domain/content/main-glosses';
import type { Word } from '@/domain/content/word';

import { GlossList } from './gloss-list';

type WordCardProps = { word: Word; shouldAutoPlay?: boolean; showsAllGlosses?: boolean };

/** The headword with its reading, audio, glosses and parts of speech. */
export function WordCard({ word, shouldAutoPlay, showsAllGlosses = true }: WordCardProps) {
  return (
    <Card className="items-center py-6">
      <PracticeGrid text={word.hanzi} />
      <View className="mt-2 flex-row flex-wrap items-center justify-center gap-3">
        <Text variant="large" style={{ fontSize: 24, lineHeight: 32 }}>
          {word.pinyin}
        </Text>
        <AudioButton clip={createWordClip(word)} label={`Play ${word.hanzi}`} shouldAutoPlay={shouldAutoPlay} />
      </View>
      {showsAllGlosses ? (
        <GlossList glosses={word.glosses} className="text-center" />
      ) : (
        <Text variant="heading" className="text-center">
          {formatMainGlosses(word)}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-center gap-1.5">
        {word.partsOfSpeech.map((partOfSpeech) => (
          <Badge key={partOfSpeech} label={partOfSpeech} />
        ))}
        {word.measureWord && <Badge label={`counted with ${word.measureWord}`} tone="neutral" />}
      </View>
    </Card>
  );
}
