import { useNavigation } from '@react-navigation/native';

import { GrammarNotes } from '@/components/grammar/grammar-notes';
import { DetailPage } from '@/components/layout/detail-page';
import { useRouteParams } from '@/components/layout/use-route-params';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { WordRow } from '@/components/word/word-row';
import { formatLevel } from '@/domain/content/level';
import { useContent } from '@/stores/hooks/use-content';
import { useStores } from '@/stores/stores';

import { RemovedEntryView } from '../components/removed-entry-view';

export function GrammarScreen() {
  const { grammarId } = useRouteParams<'Grammar'>();
  const navigation = useNavigation();
  const { startSession } = useStores().sessionActions;
  const content = useContent();
  const grammarPoint = content.findGrammarPoint(grammarId);
  if (!grammarPoint) {
    return <RemovedEntryView title="Grammar" onBack={navigation.goBack} />;
  }
  const words = grammarPoint.wordIds.flatMap((wordId) => content.findWord(wordId) ?? []);
  return (
    <DetailPage
      key={grammarId}
      title="Grammar"
      accessory={<Badge label={formatLevel(grammarPoint.level)} />}
      footer={<Button label="Practice this pattern" onPress={() => startSession({ kind: 'grammar', grammarId })} />}
    >
      <GrammarNotes grammarPoint={grammarPoint} />
      {words.length > 0 && (
        <ListCard label="Key words">
          {words.map((word) => (
            <WordRow key={word.id} word={word} onPress={() => navigation.navigate('Word', { wordId: word.id })} />
          ))}
        </ListCard>
      )}
    </DetailPage>
  );
}
