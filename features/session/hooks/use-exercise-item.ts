import { useState } from 'react';

import type { Exercise } from '@/domain/content/exercise';
import { requiresGrader } from '@/domain/scoring/record-answer';
import { createTextResponse, type ItemResponse } from '@/domain/scoring/response';
import { countAnsweredQuestions, isWritingExercise } from '@/domain/scoring/score-exercise';
import { findCurrentOutcome, getAttemptMode, type Session } from '@/domain/session/session';
import { saveDraft } from '@/domain/writing/save-draft';
import { findWritingError } from '@/domain/writing/writing-text';
import { useStopwatch } from '@/stores/hooks/use-stopwatch';
import { useStores } from '@/stores/stores';

export function useExerciseItem(session: Session, exercise: Exercise) {
  const { learnerStore, sessionActions } = useStores();
  const getElapsedMs = useStopwatch();
  const getLearner = () => learnerStore.getState().learner;
  const [draftResponse, setDraftResponse] = useState(() => createTextResponse(getLearner().drafts[exercise.id] ?? ''));
  const [errorMessage, setErrorMessage] = useState<string>();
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
    } else if (isWritingExercise(exercise) && response.selections.length === 0) {
      // Tile selections are not saved: a draft reopens as typed text, which needs a Chinese keyboard.
      learnerStore.edit(saveDraft(getLearner(), exercise.id, response.text));
    }
  }

  return {
    outcome,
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
