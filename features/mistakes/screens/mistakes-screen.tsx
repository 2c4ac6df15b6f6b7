import { PageOverlay } from '@/components/layout/page-overlay';

import { MistakeReview } from '../components/mistake-review';
import { MistakesView } from '../components/mistakes-view';
import { useMistakesScreen } from '../hooks/use-mistakes-screen';

export function MistakesScreen() {
  const state = useMistakesScreen();
  const review = state.openGroup && (
    <MistakeReview
      group={state.openGroup}
      onRetry={state.retryExercises}
      onClose={() => state.setOpenGroupId(undefined)}
    />
  );
  return (
    <PageOverlay overlay={review}>
      <MistakesView {...state} />
    </PageOverlay>
  );
}
