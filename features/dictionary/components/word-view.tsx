import { View } from 'react-native';

import { ExampleSentence } from '@/components/chinese/example-sentence';
import { DetailPage } from '@/components/layout/detail-page';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { WordCard } from '@/components/word/word-card';
import { formatLevel } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';

import type { WordScreenState } from '../hooks/use-word-screen';
import { GrammarLinks } from './grammar-links';
import { RelatedWords } from './related-words';
import { WordFacts } from './word-facts';

type WordViewProps = WordScreenState & { word: Word };

export function WordView({ word, reviewState, goBack, openWord, openGrammar, startPractice }: WordViewProps) {
  return (
    <DetailPage
      title="Word"
      onBack={goBack}
      accessory={<Badge label={formatLevel(word.level)} />}
      footer={<Button label="Practice this word" onPress={startPractice} />}
    >
      <WordCard word={word} />
      {word.examples.length > 0 && (
        <ListCard label={word.examples.length === 1 ? 'Example' : 'Examples'}>
          {word.examples.map((example) => (
            <View key={example.zh} className="py-3">
              <ExampleSentence example={example} wordId={word.id} />
            </View>
          ))}
        </ListCard>
      )}
      <WordFacts word={word} reviewState={reviewState} />
      <GrammarLinks word={word} onOpenGrammar={openGrammar} />
      {[...new Set(word.hanzi)].map((character) => (
        <RelatedWords key={character} word={word} character={character} onOpenWord={openWord} />
      ))}
    </DetailPage>
  );
}
