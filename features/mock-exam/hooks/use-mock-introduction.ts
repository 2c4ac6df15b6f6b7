import { useState } from 'react';

import type { ExamSection } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import { getBlueprint } from '@/domain/exam/blueprint';
import { listMockPapers, recommendPaper, startSitting } from '@/domain/exam/mock-papers';
import { saveSitting } from '@/domain/exam/mock-submission';
import { useServices } from '@/services/services';
import { useContent } from '@/stores/hooks/use-content';
import { useHasMandarinVoice } from '@/stores/hooks/use-has-mandarin-voice';
import { useLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

export type MockScope = ExamSection | 'paper';

export function useMockIntroduction(level: ExamLevel) {
  const { getNow, createId } = useServices();
  const { learnerStore, modalStore } = useStores();
  const learner = useLearner((currentLearner) => currentLearner);
  const content = useContent();
  const hasVoice = useHasMandarinVoice();
  const [scope, setScope] = useState<MockScope>('paper');
  const [chosenPaperId, setChosenPaperId] = useState<string>();
  const [showsAnswers, setShowsAnswers] = useState(false);

  const sections = getBlueprint(level)
    .sections.map(({ section }) => section)
    .filter((section) => scope === 'paper' || section === scope);
  const papers = listMockPapers({ level, sections }, learner, content);
  const paper = papers.find(({ id }) => id === chosenPaperId) ?? recommendPaper(papers);
  const requiresVoice = paper?.exercises.some(({ section, audioUrl }) => section === 'listening' && !audioUrl);

  return {
    scope,
    sections,
    papers,
    paper,
    showsAnswers,
    isVoiceMissing: requiresVoice === true && !hasVoice,
    setScope,
    setShowsAnswers,
    choosePaper: setChosenPaperId,
    close: modalStore.close,
    start: () =>
      paper && learnerStore.edit(saveSitting(startSitting(paper, showsAnswers, { now: getNow(), createId }))),
  };
}
