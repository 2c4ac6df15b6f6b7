import { View } from 'react-native';

import { AudioButton } from '@/components/audio/audio-button';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { GlossList } from '@/components/word/gloss-list';
import { createWordClip } from '@/domain/audio/audio-clip';
import type { Token } from '@/domain/content/annotated-text';
import { formatLevel } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';
import { createNewCard } from '@/domain/review/card';
import { useServices } from '@/services/services';
import { useContent } from '@/stores/hooks/use-content';
import { useLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

export function LookupSheet({ token, onClose }: { token: Token; onClose: () => void }) {
  const content = useContent();
  const word = content.findWord(token.entryId ?? '');
  const glossaryEntry = word ? undefined : content.findGlossaryEntry(token.entryId ?? '');
  const entry = word ?? glossaryEntry ?? { hanzi: token.text, pinyin: token.pinyin ?? '' };
  const otherWords = content
    .findWordIdsByHanzi(entry.hanzi)
    .filter((wordId) => wordId !== word?.id)
    .flatMap((wordId) => content.findWord(wordId) ?? []);

  return (
    <Sheet title="Look up" onClose={onClose} footer={word && <AddToReviewsButton word={word} />}>
      <Card>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="headword" style={{ fontSize: 40, lineHeight: 54 }}>
              {entry.hanzi}
            </Text>
            <Text variant="large">{entry.pinyin}</Text>
          </View>
          <AudioButton clip={createWordClip(entry)} label={`Play ${entry.hanzi}`} />
        </View>
        <GlossList glosses={word?.glosses ?? [glossaryEntry?.gloss ?? 'No longer in the dictionary']} />
        <View className="flex-row flex-wrap gap-1.5">
          <Badge label={word ? formatLevel(word.level) : 'Not on the HSK lists'} tone={word ? 'primary' : 'neutral'} />
          {word?.partsOfSpeech.map((partOfSpeech) => (
            <Badge key={partOfSpeech} label={partOfSpeech} tone="neutral" />
          ))}
        </View>
      </Card>
      {otherWords.length > 0 && (
        <Card label="Written the same">
          {otherWords.map((otherWord) => (
            <Text key={otherWord.id}>{`${otherWord.pinyin} · ${otherWord.glosses.join('; ')}`}</Text>
          ))}
        </Card>
      )}
    </Sheet>
  );
}

function AddToReviewsButton({ word }: { word: Word }) {
  const { learnerStore } = useStores();
  const { getNow } = useServices();
  const hasCard = useLearner((learner) => learner.cards.has(word.id));
  if (hasCard) {
    return <Banner tone="success" icon="checkmark-circle" message="In your reviews" />;
  }
  return (
    <Button
      label="Add to reviews"
      icon="add"
      onPress={() => learnerStore.edit({ cards: [createNewCard(word.id, getNow())] })}
    />
  );
}
