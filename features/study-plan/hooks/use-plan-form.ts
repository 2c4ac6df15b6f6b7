import { useState } from 'react';

import { getExamLevel } from '@/domain/content/level';
import { getAcceptedSettings, proposePlan } from '@/domain/study-plan/propose-plan';
import { countDaysLeft } from '@/domain/study-plan/study-plan';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

export function usePlanForm(onAccepted: () => void) {
  const { changeSettings } = useStores().learnerStore;
  const learner = useScreenLearner();
  const content = useContent();
  const now = useNow();
  const { studyPlan, currentLevel } = learner.settings;
  const [chosenLevel, setLevel] = useState(studyPlan?.level);
  const [chosenDate, setExamDate] = useState(studyPlan?.examDate);
  const level = chosenLevel ?? getExamLevel(currentLevel);
  const examDate = chosenDate !== undefined && countDaysLeft(chosenDate, now) > 0 ? chosenDate : undefined;
  const proposal = examDate === undefined ? undefined : proposePlan({ examDate, level }, learner, content, now);

  function acceptPlan(): void {
    if (proposal) {
      changeSettings(getAcceptedSettings(proposal, now));
      onAccepted();
    }
  }

  return {
    now,
    level,
    setLevel,
    examDate,
    setExamDate,
    proposal,
    isLevelChanged: level !== currentLevel,
    acceptPlan,
  };
}
