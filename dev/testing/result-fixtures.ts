import { toLocalDate } from '@/domain/calendar/local-date';
import type { Exercise } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import { updateExerciseResult, type ExerciseResult } from '@/domain/learner/exercise-result';
import type { WritingGrade } from '@/domain/writing/writing-grade';

import { createExerciseResponse } from './exercise-responses';
import { content } from './fixtures';
import { TEST_START_TIME } from './test-services';

export function listExercises(level: ExamLevel, type: string): Exercise[] {
  return content.getExercises(level).filter((exercise) => exercise.type === type);
}

export function getExercise(level: ExamLevel, type: string): Exercise {
  const [exercise] = listExercises(level, type);
  if (!exercise) {
    throw new Error(`Level ${level} has no exercise of type "${type}"`);
  }
  return exercise;
}

export function createResult(
  exercise: Exercise,
  correctCount: number,
  now = TEST_START_TIME,
  previousResult?: ExerciseResult,
): ExerciseResult {
  const response = createExerciseResponse(exercise, correctCount === exercise.questionCount);
  return updateExerciseResult(previousResult, { exercise, response, correctCount }, now);
}

export function createGrade(exercise: Exercise, score: number, now = TEST_START_TIME): WritingGrade {
  return {
    id: `${exercise.id}_${now.getTime()}`,
    exerciseId: exercise.id,
    text: '我很好',
    mode: 'practice',
    durationMs: 60_000,
    submittedAt: now.getTime(),
    submittedOn: toLocalDate(now),
    status: 'graded',
    score,
  };
}
