import { z } from 'zod';

import { localDateSchema } from '@/domain/calendar/local-date';
import { examLevelSchema } from '@/domain/content/level';

export const studyPlanSchema = z.object({
  examDate: localDateSchema,
  level: examLevelSchema,
  /** The day on which the learner last accepted a pace. */
  acceptedOn: localDateSchema,
  /** The level's words without a card on that day. */
  remainingWordCount: z.number().int(),
});
export type StudyPlan = z.infer<typeof studyPlanSchema>;
