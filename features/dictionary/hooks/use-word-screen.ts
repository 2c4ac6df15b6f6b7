import { useNavigation } from '@react-navigation/native';

import { describeReviewState } from '@/domain/dictionary/review-state';
import { findGrammarLinks } from '@/domain/dictionary/word-links';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

import { useWordHistory } from './use-word-history';

export type WordScreenState = ReturnType<typeof useWordScreen>;

export function useWordScreen() {
  const navigation = useNavigation();
  const { startSession } = useStores().sessionActions;
  const content = useContent();
  const { wordId, goBack, openWord } = useWordHistory();
  const word = content.findWord(wordId);
  return {
    word,
    reviewState: describeReviewState(useScreenLearner().cards.get(wordId), useNow()),
    grammarPoints: word ? findGrammarLinks(word, content) : [],
    goBack,
    openWord,
    openGrammar: (grammarId: string) => navigation.navigate('Grammar', { grammarId }),
    startPractice: () => startSession({ kind: 'word', wordId }),
  };
}
