import type { ExamLevel } from '@/domain/content/level';
import { useLearner } from '@/stores/hooks/use-learner';

import { FinishedMock } from '../components/finished-mock';
import { MockIntroduction } from '../components/mock-introduction';
import { MockPlayer } from '../components/mock-player';
import { PausedMock } from '../components/paused-mock';

/** A learner has one sitting at a time: `level` applies only when there is none. */
export function MockExamScreen({ level }: { level: ExamLevel }) {
  const sitting = useLearner((learner) => learner.mockSitting);
  if (!sitting) {
    return <MockIntroduction level={level} />;
  }
  switch (sitting.phase.kind) {
    case 'running':
      return <MockPlayer sitting={sitting} deadline={sitting.phase.deadline} />;
    case 'paused':
      return <PausedMock sitting={sitting} remainingMs={sitting.phase.remainingMs} />;
    case 'finished':
      return <FinishedMock resultId={sitting.id} milestones={sitting.phase.milestones} />;
  }
}
