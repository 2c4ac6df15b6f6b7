import type { ExamSection } from '@/domain/content/exercise';
import { getExamLevel } from '@/domain/content/level';
import { estimateReadiness } from '@/domain/readiness/estimate-readiness';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

export type ReadinessScreenState = ReturnType<typeof useReadinessScreen>;

export function useReadinessScreen() {
  const { learnerStore, modalStore, sessionActions } = useStores();
  const learner = useScreenLearner();
  const level = getExamLevel(learner.settings.currentLevel);
  return {
    ...estimateReadiness(level, learner, useContent(), useNow()),
    level,
    isSignedIn: learnerStore.accountId !== null,
    startDrill: (section: ExamSection, type?: string) =>
      sessionActions.startSession({ kind: 'drill', level, section, type }),
    openMock: () => modalStore.open({ name: 'mock-exam', level }),
    openSignIn: () => modalStore.open({ name: 'sign-in' }),
  };
}
