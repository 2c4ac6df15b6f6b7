import { AnsweredExercise } from '@/components/exercise/answered-exercise';
import { EmptyState } from '@/components/ui/empty-state';
import type { MockAnswer } from '@/domain/exam/mock-result';
import { useContent } from '@/stores/hooks/use-content';

type AnswerReviewProps = Pick<MockAnswer, 'exerciseId' | 'response' | 'gradedAttemptId'> & {
  firstQuestionNumber: number | undefined;
};

/** A content update can remove an exercise from a paper that was started before it. */
export function AnswerReview({ exerciseId, response, gradedAttemptId, firstQuestionNumber }: AnswerReviewProps) {
  const exercise = useContent().findExercise(exerciseId);
  if (!exercise) {
    return (
      <EmptyState character="换" title="This item was withdrawn" message="It is no longer in the question bank." />
    );
  }
  return (
    <AnsweredExercise
      exercise={exercise}
      response={response}
      gradedAttemptId={gradedAttemptId}
      firstQuestionNumber={firstQuestionNumber}
    />
  );
}
