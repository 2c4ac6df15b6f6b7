import { SubmittedAnswer } from '@/components/exercise/answer-field';
import { ExerciseExplanation } from '@/components/exercise/exercise-explanation';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import type { Exercise } from '@/domain/content/exercise';
import { useLearner } from '@/stores/hooks/use-learner';

/** The state of an answer that went to the grader, with the model answer. */
export function WritingResult({ attemptId, exercise }: { attemptId: string; exercise: Exercise }) {
  const grade = useLearner((learner) => learner.writingGrades.get(attemptId));
  return (
    <>
      <Banner icon="time-outline" message="Pending. Your answer is saved and will be graded after you sign in." />
      <SubmittedAnswer text={grade?.text ?? ''} />
      <Card>
        <ExerciseExplanation exercise={exercise} showsPinyin={false} />
      </Card>
    </>
  );
}
