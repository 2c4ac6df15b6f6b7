import { View } from 'react-native';

import { ExampleSentence } from '@/components/chinese/example-sentence';
import { GrammarNotes } from '@/components/grammar/grammar-notes';
import { ModalFooter, Page } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { WordCard } from '@/components/word/word-card';
import type { GrammarPoint } from '@/domain/content/grammar-point';
import type { Word } from '@/domain/content/word';
import { useStores } from '@/stores/stores';

import type { ItemProps } from './item-props';

export function WordIntroduction({ word, session, header }: ItemProps & { word: Word }) {
  const { advanceSession, markWordKnown } = useStores().sessionActions;
  const footer = (
    <ModalFooter>
      <Button label="Got it" onPress={() => advanceSession(session)} />
      <Button label="I already know this word" variant="plain" onPress={() => markWordKnown(session)} />
    </ModalFooter>
  );
  return (
    <Page header={header} footer={footer}>
      <Text role="heading" variant="label" color="accent">
        New word
      </Text>
      <WordCard word={word} shouldAutoPlay={session.canListen} showsAllGlosses={false} />
      {word.examples.length > 0 && (
        <Card label={word.examples.length === 1 ? 'Example' : 'Examples'}>
          <View className="gap-4">
            {word.examples.map((example) => (
              <ExampleSentence key={example.zh} example={example} wordId={word.id} />
            ))}
          </View>
        </Card>
      )}
    </Page>
  );
}

export function GrammarIntroduction({ grammarPoint, session, header }: ItemProps & { grammarPoint: GrammarPoint }) {
  const { advanceSession } = useStores().sessionActions;
  const footer = (
    <ModalFooter>
      <Button label="Got it" onPress={() => advanceSession(session)} />
    </ModalFooter>
  );
  return (
    <Page header={header} footer={footer}>
      <Text role="heading" variant="label" color="accent">
        New grammar
      </Text>
      <GrammarNotes grammarPoint={grammarPoint} />
    </Page>
  );
}
