import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/components/theme/theme';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { TONES } from '@/constants/theme';
import type { Exercise } from '@/domain/content/exercise';
import { createTextResponse } from '@/domain/scoring/response';
import { scoreExercise } from '@/domain/scoring/score-exercise';
import { markPending, type WritingGrade } from '@/domain/writing/writing-grade';
import { useIsOnline } from '@/stores/hooks/use-is-online';
import { useLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

import { RESULT_FIGURE_SIZE, ResultHeading } from './result-heading';
import { useStatusDescription } from './use-status-description';

type UngradedStatusProps = { grade: WritingGrade | undefined; exercise: Exercise | undefined };

/** Why an answer has no grade yet, and what the learner can do about it. */
export function UngradedStatus({ grade, exercise }: UngradedStatusProps) {
  const { learnerStore } = useStores();
  const palette = usePalette();
  const { title, message, icon, tone } = useStatusDescription(grade);
  const { background, foreground } = TONES[tone];
  const figure = (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: RESULT_FIGURE_SIZE, height: RESULT_FIGURE_SIZE, backgroundColor: palette[background] }}
    >
      {icon ? (
        <Icon name={icon} size={34} color={foreground} />
      ) : (
        <ActivityIndicator size="large" color={palette[foreground]} />
      )}
    </View>
  );
  return (
    <>
      {grade && exercise && exercise.interaction !== 'composition' && (
        <KeyComparison exercise={exercise} text={grade.text} />
      )}
      <ResultHeading figure={figure} title={title} message={message} />
      {grade?.status === 'failed' && (
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          onPress={() => learnerStore.edit({ writingGrades: [markPending(grade)] })}
        />
      )}
      {grade?.status === 'pending' && learnerStore.accountId === null && <SignInButton />}
    </>
  );
}

/** Ordering and fill-in have an answer key, so their verdict need not wait for the grader. */
function KeyComparison({ exercise, text }: { exercise: Exercise; text: string }) {
  return scoreExercise(exercise, createTextResponse(text)).every(Boolean) ? (
    <Banner tone="success" icon="checkmark-circle" message="Correct. Your XP comes with the grade." />
  ) : (
    <Banner tone="danger" icon="close-circle" message="This does not match the model answer." />
  );
}

/** Sign-in cannot open above a session, and would hide a mock whose clock is running. */
function SignInButton() {
  const { modalStore, sessionActions } = useStores();
  const isSessionOpen = useLearner((learner) => learner.session !== null);
  const isOnline = useIsOnline();
  const isMockRunning = useLearner((learner) => learner.mockSitting?.phase.kind === 'running');

  function openSignIn(): void {
    modalStore.open({ name: 'sign-in' });
    sessionActions.closeSession();
  }

  if (isMockRunning || !isOnline) {
    return null;
  }
  const label = isSessionOpen ? 'End session and sign in' : 'Sign in to get a grade';
  return <Button label={label} icon="log-in-outline" variant="secondary" onPress={openSignIn} />;
}
