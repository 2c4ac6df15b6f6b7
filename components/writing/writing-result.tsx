import { noop } from 'es-toolkit';

import { SubmittedAnswer } from '@/components/exercise/answer-field';
import { ExerciseExplanation } from '@/components/exercise/exercise-explanation';
import { UNLIMITED_LISTENING } from '@/components/exercise/exercise-props';
import { ExerciseView } from '@/components/exercise/exercise-view';
import { Card } from '@/components/ui/card';
import type { Exercise } from '@/domain/content/exercise';
import { createTextResponse } from '@/domain/scoring/response';
import { findAssessment } from '@/domain/writing/writing-grade';
import { useLearner } from '@/stores/hooks/use-learner';

import { AssessmentView } from './assessment-view';
import { UngradedStatus } from './ungraded-status';

/** `exercise` is undefined when an editor has removed it. */
type WritingResultProps = { attemptId: string; exercise: Exercise | undefined };

/** The grade or the state of an answer that went to the grader, then the task and the model answer. */
export function WritingResult({ attemptId, exercise }: WritingResultProps) {
  const grade = useLearner((learner) => learner.writingGrades.get(attemptId));
  const assessment = grade && findAssessment(grade);
  return (
    <>
      {assessment ? (
        <AssessmentView text={grade.text} assessment={assessment} />
      ) : (
        <UngradedStatus grade={grade} exercise={exercise} />
      )}
      {grade && <AnsweredTask exercise={exercise} text={grade.text} />}
      {exercise && (
        <Card>
          <ExerciseExplanation exercise={exercise} showsPinyin={false} />
        </Card>
      )}
    </>
  );
}

function AnsweredTask({ exercise, text }: { exercise: Exercise | undefined; text: string }) {
  if (!exercise) {
    return <SubmittedAnswer text={text} />;
  }
  return (
    <ExerciseView
      exercise={exercise}
      response={createTextResponse(text)}
      onChange={noop}
      isRevealed
      showsPinyin={false}
      listening={UNLIMITED_LISTENING}
    />
  );
}
