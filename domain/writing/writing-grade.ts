import { z } from 'zod';

import { localDateSchema } from '@/domain/calendar/local-date';
import { attemptModeSchema } from '@/domain/learner/attempt';

const rubricLineSchema = z.object({
  criterion: z.string(),
  points: z.number(),
  maxPoints: z.number(),
  note: z.string(),
});
export type RubricLine = z.infer<typeof rubricLineSchema>;

const assessmentSchema = z.object({
  /** From 0 to 100: the sum of the points of `rubric`. */
  score: z.number(),
  rubric: z.array(rubricLineSchema),
  corrected: z.string(),
});
export type Assessment = z.infer<typeof assessmentSchema>;

const failureReasonSchema = z.enum(['error', 'timeout', 'quota', 'unknown-exercise']);
export type FailureReason = z.infer<typeof failureReasonSchema>;

/** An answer that goes to the grader. The device creates it as `pending`; only the server writes an assessment. */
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
  failureReason: failureReasonSchema.optional(),
  ...assessmentSchema.partial().shape,
});
export type WritingGrade = z.infer<typeof writingGradeSchema>;

/** Returns undefined unless `grade` is graded. */
export function findAssessment({ score, rubric = [], corrected, text }: WritingGrade): Assessment | undefined {
  return score === undefined ? undefined : { score, rubric, corrected: corrected ?? text };
}

/** Puts a failed answer back in the queue. */
export function markPending(grade: WritingGrade): WritingGrade {
  return { ...grade, status: 'pending', failureReason: undefined };
}
