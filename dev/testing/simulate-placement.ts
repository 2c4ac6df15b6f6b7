import { mean, range } from 'es-toolkit';

import type { Exercise } from '@/domain/content/exercise';
import { EXAM_LEVELS, type ExamLevel } from '@/domain/content/level';
import { recommendLevel } from '@/domain/placement/placement-level';
import { answerPlacementItem, startPlacement } from '@/domain/placement/placement-run';
import { createRandom, type Random } from '@/domain/random/random';
import { EMPTY_RESPONSE, type ItemResponse } from '@/domain/scoring/response';

import { createGuessResponse, createKeyResponse } from './exercise-responses';
import { content } from './fixtures';

const LEARNER_COUNT = 1_000;

type Responder = (exercise: Exercise, random: Random) => ItemResponse;

/** Runs the real test on the real bank for 1,000 learners, and returns their recommended levels. */
export function simulatePlacements(respond: Responder, seed: string, canListen = true): ExamLevel[] {
  const context = { content, random: createRandom(seed) };
  return range(LEARNER_COUNT).map(() => {
    let run = startPlacement(canListen, context);
    while (run.exercise) {
      run = answerPlacementItem(run, respond(run.exercise, context.random), context);
    }
    return recommendLevel(run.answers);
  });
}

/** The share of learners of each level who are placed exactly, and within one level. */
export function measurePlacementAccuracy(canListen: boolean) {
  return EXAM_LEVELS.map((level) => {
    const levels = simulatePlacements(createLevelResponder(level), `level-${level}`, canListen);
    return {
      level,
      exactShare: mean(levels.map((placedLevel) => Number(placedLevel === level))),
      withinOneShare: mean(levels.map((placedLevel) => Number(Math.abs(placedLevel - level) <= 1))),
    };
  });
}

/** Right on 90% of the items below `level` and 55% at it; guesses above it. */
function createLevelResponder(level: ExamLevel): Responder {
  return (exercise, random) => {
    if (exercise.level > level) {
      return createGuessResponse(exercise, random);
    }
    return random() < (exercise.level < level ? 0.9 : 0.55) ? createKeyResponse(exercise) : EMPTY_RESPONSE;
  };
}
