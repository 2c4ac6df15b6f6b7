import { useState } from 'react';

import type { ListeningControls } from '@/components/exercise/exercise-props';
import type { Exercise } from '@/domain/content/exercise';
import { requiresGrader } from '@/domain/scoring/record-answer';
import { createTextResponse, type ItemResponse } from '@/domain/scoring/response';
import { countAnsweredQuestions, isWritingExercise } from '@/domain/scoring/score-exercise';
import { getOpenExercise, recordOpenPlay, saveOpenResponse } from '@/domain/session/open-exercise';
import { findCurrentOutcome, getAttemptMode, type Session } from '@/domain/session/session';
import { findWritingError } from '@/domain/writing/writing-text';
import { useStopwatch } from '@/stores/hooks/use-stopwatch';
import { useStores } from '@/stores/stores';

export function useExerciseItem(session: Session, exercise: Exercise) {
  const { learnerStore, sessionActions } = useStores();
  const getElapsedMs = useStopwatch();
  const getLearner = () => learnerStore.getState().learner;
  const openExercise = getOpenExercise(session, exercise.id);
  const [draftResponse, setDraftResponse] = useState(
    () => openExercise.response ?? createTextResponse(getLearner().drafts[exercise.id] ?? ''),
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isAudioFailed, setIsAudioFailed] = useState(false);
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
    playCounts: openExercise.playCounts,
    isFailed: isAudioFailed,
    onFailedChange: setIsAudioFailed,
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
