import { useNavigation } from '@react-navigation/native';

import { useEntryHistory } from '@/components/layout/use-entry-history';
import { describeReviewState } from '@/domain/dictionary/review-state';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

export type WordScreenState = ReturnType<typeof useWordScreen>;

export function useWordScreen() {
  const navigation = useNavigation();
  const { startSession } = useStores().sessionActions;
  const content = useContent();
  const { entryId: wordId, goBack, openEntry: openWord } = useEntryHistory('wordId');
  const word = content.findWord(wordId);
  return {
    word,
    reviewState: describeReviewState(useScreenLearner().cards.get(wordId), useNow()),
    goBack,
    openWord,
    openGrammar: (grammarId: string) => navigation.navigate('Grammar', { grammarId }),
    startPractice: () => startSession({ kind: 'word', wordId }),
  };
}
