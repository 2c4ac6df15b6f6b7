import { z } from 'zod';

import { examSectionSchema } from '@/domain/content/exercise';
import { examLevelSchema } from '@/domain/content/level';
import { responseSchema } from '@/domain/scoring/response';

const mockAnswerSchema = z.object({
  exerciseId: z.string(),
  section: examSectionSchema,
  /** The blueprint part. */
  type: z.string(),
  /** Outlives an exercise that is withdrawn. Absent from results of the first release. */
  questionCount: z.number().optional(),
  response: responseSchema,
  /** One per question. Empty when the exercise was skipped for audio, or went to the grader. */
  verdicts: z.array(z.boolean()),
  gradedAttemptId: z.string().optional(),
});
export type MockAnswer = z.infer<typeof mockAnswerSchema>;

export const mockResultSchema = z.object({
  id: z.string(),
  level: examLevelSchema,
  paperId: z.string(),
  finishedAt: z.number(),
  /** The sections that were sat, with the time used. */
  sections: z.array(z.object({ section: examSectionSchema, durationMs: z.number() })),
  answers: z.array(mockAnswerSchema),
});
export type MockResult = z.infer<typeof mockResultSchema>;
