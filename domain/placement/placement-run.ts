import { millisecondsInMinute } from 'date-fns/constants';
import { groupBy, mapValues } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import type { ExamSection, Exercise } from '@/domain/content/exercise';
import type { Learner, RuleContext } from '@/domain/learner/learner';
import type { Random } from '@/domain/random/random';
import type { ItemResponse } from '@/domain/scoring/response';
import { scoreExercise } from '@/domain/scoring/score-exercise';
import { isExercisePlayable } from '@/domain/session/session-items';

import { getNextItemLevel, recommendLevel, type PlacementAnswer } from './placement-level';
import type { PlacementResult } from './placement-result';

export const PLACEMENT_ITEM_COUNT = 15;
export const PLACEMENT_TIME_LIMIT_MS = 3 * millisecondsInMinute;

/** Writing items take longest, so they come least often. */
const SECTION_ROTATION: ExamSection[] = ['reading', 'listening', 'reading', 'listening', 'writing'];

export type PlacementRun = {
  answers: PlacementAnswer[];
  canListen: boolean;
  /** The item to answer, or undefined when none is left. */
  exercise: Exercise | undefined;
};

type PlacementContext = { content: Content; random: Random };

export function startPlacement(canListen: boolean, context: PlacementContext): PlacementRun {
  return drawItem([], canListen, context);
}

export function answerPlacementItem(
  run: PlacementRun,
  response: ItemResponse,
  context: PlacementContext,
): PlacementRun {
  if (!run.exercise) {
    return run;
  }
  const { id, level, section } = run.exercise;
  const answer = { exerciseId: id, level, section, isCorrect: scoreExercise(run.exercise, response).every(Boolean) };
  return drawItem([...run.answers, answer], run.canListen, context);
}

/** Replaces the current item without counting it, and draws no more listening items. */
export function stopPlacementListening(run: PlacementRun, context: PlacementContext): PlacementRun {
  return drawItem(run.answers, false, context);
}

/** A guest has one result, so a guest's retake reuses its id. */
export function createPlacementResult(
  answers: PlacementAnswer[],
  { learner, isSignedIn, now, createId }: RuleContext & { learner: Learner; isSignedIn: boolean },
): PlacementResult {
  const replacedResult = isSignedIn ? undefined : learner.placements.getAll()[0];
  return {
    id: replacedResult?.id ?? createId(),
    recommendedLevel: recommendLevel(answers),
    perSection: mapValues(
      groupBy(answers, (answer) => answer.section),
      (sectionAnswers) => ({
        items: sectionAnswers.length,
        correct: sectionAnswers.filter((answer) => answer.isCorrect).length,
      }),
    ),
    createdAt: now.getTime(),
  };
}

function drawItem(answers: PlacementAnswer[], canListen: boolean, { content, random }: PlacementContext): PlacementRun {
  if (answers.length >= PLACEMENT_ITEM_COUNT) {
    return { answers, canListen, exercise: undefined };
  }
  const unusedExercises = content
    .getExercises(getNextItemLevel(answers))
    .filter((exercise) => exercise.pool === 'placement' && isExercisePlayable(exercise, canListen))
    .filter((exercise) => answers.every((answer) => answer.exerciseId !== exercise.id));
  const section = SECTION_ROTATION[answers.length % SECTION_ROTATION.length];
  const candidates =
    [section, 'reading']
      .map((preferredSection) => unusedExercises.filter((exercise) => exercise.section === preferredSection))
      .find((exercises) => exercises.length > 0) ?? unusedExercises;
  return { answers, canListen, exercise: candidates[Math.floor(random() * candidates.length)] };
}
