import { useState } from 'react';

import type { Exercise } from '@/domain/content/exercise';
import type { Level } from '@/domain/content/level';
import type { PlacementResult } from '@/domain/placement/placement-result';
import {
  answerPlacementItem,
  createPlacementResult,
  PLACEMENT_TIME_LIMIT_MS,
  startPlacement,
  stopPlacementListening,
  type PlacementRun,
} from '@/domain/placement/placement-run';
import { createRandom } from '@/domain/random/random';
import { recordExerciseAnswer } from '@/domain/scoring/record-answer';
import type { ItemResponse } from '@/domain/scoring/response';
import { useServices } from '@/services/services';
import { useContent } from '@/stores/hooks/use-content';
import { useStores } from '@/stores/stores';

export type RunningPlacement = { kind: 'running'; run: PlacementRun; exercise: Exercise; deadline: number };
type PlacementPhase = { kind: 'introduction' } | RunningPlacement | { kind: 'finished'; result: PlacementResult };

export type PlacementScreenState = ReturnType<typeof usePlacementScreen>;

export function usePlacementScreen() {
  const { getNow, createId } = useServices();
  const { learnerStore, modalStore } = useStores();
  const content = useContent();
  const [phase, setPhase] = useState<PlacementPhase>({ kind: 'introduction' });

  function createContext() {
    return {
      learner: learnerStore.getState().learner,
      isSignedIn: learnerStore.accountId !== null,
      now: getNow(),
      random: createRandom(createId()),
      content,
      createId,
    };
  }

  function finish(run: PlacementRun): void {
    const result = createPlacementResult(run.answers, createContext());
    learnerStore.edit({ placements: [result] });
    setPhase({ kind: 'finished', result });
  }

  function advance(run: PlacementRun, deadline: number): void {
    if (run.exercise) {
      setPhase({ kind: 'running', run, exercise: run.exercise, deadline });
    } else {
      finish(run);
    }
  }

  function answer({ run, exercise, deadline }: RunningPlacement, response: ItemResponse, durationMs: number): void {
    const context = createContext();
    learnerStore.edit(
      recordExerciseAnswer(context.learner, { exercise, response, durationMs, mode: 'placement' }, context),
    );
    advance(answerPlacementItem(run, response, context), deadline);
  }

  function chooseLevel(currentLevel: Level): void {
    learnerStore.changeSettings({ currentLevel, isOnboarded: true });
    modalStore.close();
  }

  return {
    phase,
    answer,
    finish,
    chooseLevel,
    close: modalStore.close,
    start: (canListen: boolean) =>
      advance(startPlacement(canListen, createContext()), getNow().getTime() + PLACEMENT_TIME_LIMIT_MS),
    stopListening: ({ run, deadline }: RunningPlacement) =>
      advance(stopPlacementListening(run, createContext()), deadline),
  };
}
