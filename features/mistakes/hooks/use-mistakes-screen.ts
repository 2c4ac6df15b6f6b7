import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { groupMistakes, pickRetryExerciseIds } from '@/domain/mistakes/group-mistakes';
import { listLapsingCards } from '@/domain/mistakes/lapsing-words';
import { listMistakes } from '@/domain/mistakes/list-mistakes';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

const LISTED_WORD_COUNT = 30;
const RETRY_WORD_COUNT = 10;

export type MistakesScreenState = ReturnType<typeof useMistakesScreen>;

export function useMistakesScreen() {
  const navigation = useNavigation();
  const { startSession } = useStores().sessionActions;
  const learner = useScreenLearner();
  const content = useContent();
  const [listName, setListName] = useState<'items' | 'words'>('items');
  const [openGroupId, setOpenGroupId] = useState<string>();
  const mistakes = listMistakes(learner, content);
  const categories = groupMistakes(mistakes);
  const lapsingCards = listLapsingCards(learner, content);
  const openGroup = categories.flatMap(({ groups }) => groups).find((group) => group.id === openGroupId);
  if (openGroupId !== undefined && !openGroup) {
    // A group that was emptied must not open by itself at the next mistake of its type.
    setOpenGroupId(undefined);
  }
  return {
    listName,
    setListName,
    categories,
    openGroup,
    setOpenGroupId,
    mistakeCount: mistakes.length,
    lapsingCount: lapsingCards.length,
    lapsingWords: lapsingCards.slice(0, LISTED_WORD_COUNT).flatMap(({ id, lapses }) => {
      const word = content.findWord(id);
      return word ? { word, lapseCount: lapses } : [];
    }),
    retryExerciseIds: pickRetryExerciseIds(mistakes),
    retryWordIds: lapsingCards.slice(0, RETRY_WORD_COUNT).map((card) => card.id),
    retryExercises: (exerciseIds: string[]) => startSession({ kind: 'retry', wordIds: [], exerciseIds }),
    retryWords: (wordIds: string[]) => startSession({ kind: 'retry', wordIds, exerciseIds: [] }),
    openWord: (wordId: string) => navigation.navigate('Word', { wordId }),
    goBack: navigation.goBack,
  };
}
