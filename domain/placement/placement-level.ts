import { maxBy, sumBy } from 'es-toolkit';

import type { ExamSection } from '@/domain/content/exercise';
import { EXAM_LEVELS, type ExamLevel } from '@/domain/content/level';

export type PlacementAnswer = { exerciseId: string; level: ExamLevel; section: ExamSection; isCorrect: boolean };

const START_LEVEL = 2;
const LEVEL_CHANGE_STREAK_LENGTH = 2;

/** The chance of a correct answer to an item below, at or above the level that the learner should study next. */
const CORRECT_PROBABILITIES = { below: 0.9, at: 0.55, above: 0.28 };

/** Returns the level of the next item: one up after two correct answers in a row, one down after two wrong ones. */
export function getNextItemLevel(answers: PlacementAnswer[]): ExamLevel {
  let level: ExamLevel = START_LEVEL;
  let streak: boolean[] = [];
  for (const { isCorrect } of answers) {
    streak = streak[0] === isCorrect ? [...streak, isCorrect] : [isCorrect];
    if (streak.length === LEVEL_CHANGE_STREAK_LENGTH) {
      const nextLevel: number = level + (isCorrect ? 1 : -1);
      level = EXAM_LEVELS.find((candidate) => candidate === nextLevel) ?? level;
      streak = [];
    }
  }
  return level;
}

/**
 * Returns the level under which `answers` are most likely. A tie goes to the lowest level, and a level that the test
 * never reached is not recommended, since the answers do not show the one below it to be mastered.
 */
export function recommendLevel(answers: PlacementAnswer[]): ExamLevel {
  const highestLevel = Math.max(getNextItemLevel(answers), ...answers.map((answer) => answer.level));
  const reachedLevels = EXAM_LEVELS.filter((level) => level <= highestLevel);
  return maxBy(reachedLevels, (level) => sumBy(answers, (answer) => getLogLikelihood(answer, level))) ?? 1;
}

function getLogLikelihood({ level, isCorrect }: PlacementAnswer, learnerLevel: ExamLevel): number {
  const { below, at, above } = CORRECT_PROBABILITIES;
  const otherLevelProbability = level < learnerLevel ? below : above;
  const correctProbability = level === learnerLevel ? at : otherLevelProbability;
  return Math.log(isCorrect ? correctProbability : 1 - correctProbability);
}
