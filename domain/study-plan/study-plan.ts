import { z } from 'zod';

import { localDateSchema, toDayNumber, toLocalDate, type LocalDate } from '@/domain/calendar/local-date';
import { examLevelSchema } from '@/domain/content/level';

export const studyPlanSchema = z.object({
  examDate: localDateSchema,
  level: examLevelSchema,
  /** The day on which the learner accepted this date and level. */
  acceptedOn: localDateSchema,
  /** The level's words without a card on that day. */
  remainingWordCount: z.number().int(),
});
export type StudyPlan = z.infer<typeof studyPlanSchema>;

export type ExamTarget = Pick<StudyPlan, 'examDate' | 'level'>;

/** Counts the study days before the exam, today included: 0 on exam day and negative after it. */
export function countDaysLeft(examDate: LocalDate, now: Date): number {
  return toDayNumber(examDate) - toDayNumber(toLocalDate(now));
}
