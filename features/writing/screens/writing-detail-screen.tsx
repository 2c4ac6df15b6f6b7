import { DetailPage } from '@/components/layout/detail-page';
import { useRouteParams } from '@/components/layout/use-route-params';
import { Button } from '@/components/ui/button';
import { WritingResult } from '@/components/writing/writing-result';
import { saveDraft } from '@/domain/writing/save-draft';
import type { WritingGrade } from '@/domain/writing/writing-grade';
import { useContent } from '@/stores/hooks/use-content';
import { useLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

export function WritingDetailScreen() {
  const { attemptId } = useRouteParams<'WritingDetail'>();
  const { learnerStore, sessionActions } = useStores();
  const content = useContent();
  const grade = useLearner((learner) => learner.writingGrades.get(attemptId));
  const exercise = grade && content.findExercise(grade.exerciseId);
  const isComposition = exercise?.interaction === 'composition';

  function reviseAnswer({ exerciseId, text }: WritingGrade): void {
    const { learner } = learnerStore.getState();
    // An unsubmitted draft is newer than any submitted text.
    if (isComposition && !learner.drafts[exerciseId]) {
      learnerStore.edit(saveDraft(learner, exerciseId, text));
    }
    sessionActions.startSession({ kind: 'retry', wordIds: [], exerciseIds: [exerciseId] });
  }

  const footer = exercise && (
    <Button label={isComposition ? 'Revise and submit again' : 'Try again'} onPress={() => reviseAnswer(grade)} />
  );
  return (
    <DetailPage key={attemptId} title="Your writing" footer={footer}>
      <WritingResult attemptId={attemptId} exercise={exercise} />
    </DetailPage>
  );
}
