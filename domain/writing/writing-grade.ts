import { z } from 'zod';

import { localDateSchema } from '@/domain/calendar/local-date';
import { attemptModeSchema } from '@/domain/learner/attempt';

/** An answer that goes to the grader. The device creates it as `pending`; only the server writes a score. */
export const writingGradeSchema = z.object({
  /** The id of the attempt. */
  id: z.string(),
  exerciseId: z.string(),
  text: z.string(),
  mode: attemptModeSchema,
  durationMs: z.number(),
  submittedAt: z.number(),
  submittedOn: localDateSchema,
  status: z.enum(['pending', 'graded', 'failed']),
  score: z.number().optional(),
});
export type WritingGrade = z.infer<typeof writingGradeSchema>;
