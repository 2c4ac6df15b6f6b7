import { noop } from 'es-toolkit';

import { ExerciseExplanation } from '@/components/exercise/exercise-explanation';
import type { ListeningControls } from '@/components/exercise/exercise-props';
import { ExerciseView } from '@/components/exercise/exercise-view';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { WritingResult } from '@/components/writing/writing-result';
import { getBlueprint } from '@/domain/exam/blueprint';
import type { MockAnswer } from '@/domain/exam/mock-result';
import { useContent } from '@/stores/hooks/use-content';

/** A revealed exercise has no play limit and cannot be skipped. */
const UNLIMITED_LISTENING: ListeningControls = { playCounts: {}, onPlayed: noop, onSkip: noop };

/** A recorded answer with its marks or its grade, and the explanation. */
export function AnswerReview({ answer }: { answer: MockAnswer }) {
  const exercise = useContent().findExercise(answer.exerciseId);
  if (!exercise) {
    return <WithdrawnExercise />;
  }
  if (answer.gradedAttemptId !== undefined) {
    return <WritingResult attemptId={answer.gradedAttemptId} exercise={exercise} />;
  }
  const { showsPinyin } = getBlueprint(exercise.level);
  return (
    <>
      <ExerciseView
        exercise={exercise}
        response={answer.response}
        onChange={noop}
        isRevealed
        showsPinyin={showsPinyin}
        listening={UNLIMITED_LISTENING}
      />
      {(exercise.questionCount === 1 || exercise.translation) && (
        <Card label={exercise.questionCount === 1 ? 'Explanation' : undefined}>
          <ExerciseExplanation exercise={exercise} showsPinyin={showsPinyin} />
        </Card>
      )}
    </>
  );
}

/** A content update can remove an exercise from a paper that was started before it. */
export function WithdrawnExercise() {
  return <EmptyState character="换" title="This item was withdrawn" message="It is no longer in the question bank." />;
}
