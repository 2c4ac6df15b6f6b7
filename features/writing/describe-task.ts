import type { Exercise } from '@/domain/content/exercise';
import { describeExerciseType } from '@/domain/exam/exercise-types';

/** `exercise` is undefined when an editor has removed it. */
export function describeTask(exercise: Exercise | undefined): string {
  return exercise ? `HSK ${exercise.level} · ${describeExerciseType(exercise.level, exercise.type).title}` : 'Writing';
}
