import { useState } from 'react';

import type { ListeningControls } from '@/components/exercise/exercise-props';
import { useAudioFailure } from '@/components/exercise/use-audio-failure';
import type { Exercise } from '@/domain/content/exercise';
import { requiresGrader } from '@/domain/scoring/record-answer';
import type { ItemResponse } from '@/domain/scoring/response';
import { countAnsweredQuestions, isWritingExercise } from '@/domain/scoring/score-exercise';
import { getOpenExercise, getOpenResponse, recordOpenPlay, saveOpenResponse } from '@/domain/session/open-exercise';
import { findCurrentOutcome, getAttemptMode, type Session } from '@/domain/session/session';
import { findWritingError } from '@/domain/writing/writing-text';
import { useStopwatch } from '@/stores/hooks/use-stopwatch';
import { useStores } from '@/stores/stores';

export function useExerciseItem(session: Session, exercise: Exercise) {
  const { learnerStore, sessionActions } = useStores();
  const getElapsedMs = useStopwatch();
  const getLearner = () => learnerStore.getState().learner;
  const [draftResponse, setDraftResponse] = useState(() => getOpenResponse(getLearner(), session, exercise));
  const [errorMessage, setErrorMessage] = useState<string>();
  const audioFailure = useAudioFailure();
  const outcome = findCurrentOutcome(session);
  const isAnsweredByOneTap = exercise.interaction === 'choice' && exercise.questionCount === 1;
  const answeredCount = countAnsweredQuestions(exercise, draftResponse);

  function submit(response: ItemResponse): void {
    const writingError = isWritingExercise(exercise) ? findWritingError(response.text) : undefined;
    setErrorMessage(writingError);
    if (!writingError) {
      sessionActions.answerItem(session, { response, durationMs: getElapsedMs(), isHintUsed: false });
    }
  }

  function changeResponse(response: ItemResponse): void {
    setDraftResponse(response);
    setErrorMessage(undefined);
    if (isAnsweredByOneTap) {
      submit(response);
    } else {
      learnerStore.edit(saveOpenResponse(getLearner(), exercise.id, response));
    }
  }

  const listening: ListeningControls = {
    ...audioFailure,
    playCounts: getOpenExercise(session, exercise.id).playCounts,
    onPlayed: (clipIndex) => learnerStore.edit(recordOpenPlay(getLearner(), exercise.id, clipIndex)),
    onSkip: () => sessionActions.skipItem(session),
  };

  return {
    outcome,
    listening,
    response: outcome?.response ?? draftResponse,
    errorMessage,
    isAnsweredByOneTap,
    isGradedRemotely: requiresGrader(exercise, getAttemptMode(session.mode), learnerStore.accountId !== null),
    answeredCount,
    canSubmit: isWritingExercise(exercise) || answeredCount === exercise.questionCount,
    changeResponse,
    submit: () => submit(draftResponse),
  };
}
