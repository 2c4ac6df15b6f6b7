import { z } from 'zod';

import { localDateSchema, toLocalDate } from '@/domain/calendar/local-date';
import { examSectionSchema, type Exercise } from '@/domain/content/exercise';
import { examLevelSchema } from '@/domain/content/level';
import { responseSchema, truncateResponse, type ItemResponse } from '@/domain/scoring/response';

export const exerciseResultSchema = z.object({
  /** The id of the exercise. */
  id: z.string(),
  level: examLevelSchema,
  section: examSectionSchema,
  type: z.string(),
  questionCount: z.number(),
  firstCorrectCount: z.number(),
  firstAnsweredAt: z.number(),
  correctCount: z.number(),
  answeredAt: z.number(),
  /** The latest wrong answer. It is cleared by a fully correct answer on a later day. */
  mistake: z.object({ date: localDateSchema, response: responseSchema }).nullable(),
});
export type ExerciseResult = z.infer<typeof exerciseResultSchema>;

type ScoredExercise = { exercise: Exercise; response: ItemResponse; correctCount: number };

export function updateExerciseResult(
  previousResult: ExerciseResult | undefined,
  { exercise, response, correctCount }: ScoredExercise,
  now: Date,
): ExerciseResult {
  const today = toLocalDate(now);
  const sameDayMistake = previousResult?.mistake?.date === today ? previousResult.mistake : null;
  return {
    id: exercise.id,
    level: exercise.level,
    section: exercise.section,
    type: exercise.type,
    questionCount: exercise.questionCount,
    firstCorrectCount: previousResult?.firstCorrectCount ?? correctCount,
    firstAnsweredAt: previousResult?.firstAnsweredAt ?? now.getTime(),
    correctCount,
    answeredAt: now.getTime(),
    mistake:
      correctCount < exercise.questionCount ? { date: today, response: truncateResponse(response) } : sameDayMistake,
  };
}
