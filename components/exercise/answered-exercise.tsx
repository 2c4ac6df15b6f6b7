import { noop } from 'es-toolkit';

import { Card } from '@/components/ui/card';
import { WritingResult } from '@/components/writing/writing-result';
import type { Exercise } from '@/domain/content/exercise';
import { getBlueprint } from '@/domain/exam/blueprint';
import type { ItemResponse } from '@/domain/scoring/response';

import { ExerciseExplanation } from './exercise-explanation';
import { UNLIMITED_LISTENING } from './exercise-props';
import { ExerciseView } from './exercise-view';

type AnsweredExerciseProps = {
  exercise: Exercise;
  response: ItemResponse;
  gradedAttemptId?: string;
  firstQuestionNumber?: number;
};

/** A recorded answer with its marks or its grade, and the explanation. */
export function AnsweredExercise({ exercise, response, gradedAttemptId, firstQuestionNumber }: AnsweredExerciseProps) {
  if (gradedAttemptId !== undefined) {
    return <WritingResult attemptId={gradedAttemptId} exercise={exercise} />;
  }
  const { showsPinyin } = getBlueprint(exercise.level);
  return (
    <>
      <ExerciseView
        exercise={exercise}
        response={response}
        onChange={noop}
        isRevealed
        showsPinyin={showsPinyin}
        firstQuestionNumber={firstQuestionNumber}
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
