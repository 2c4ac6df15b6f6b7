import { z } from 'zod';

import { EXAM_SECTIONS } from '@/domain/content/exercise';

export const sectionSchema = z.enum([...EXAM_SECTIONS, 'vocabulary']);
export type Section = z.infer<typeof sectionSchema>;

export const attemptModeSchema = z.enum(['episode', 'practice', 'mock', 'checkpoint', 'placement']);
export type AttemptMode = z.infer<typeof attemptModeSchema>;

export const attemptSchema = z.object({
  id: z.string(),
  exerciseId: z.string().optional(),
  wordId: z.string().optional(),
  section: sectionSchema,
  correct: z.boolean(),
  score: z.number(),
  durationMs: z.number(),
  mode: attemptModeSchema,
  createdAt: z.number(),
});
export type Attempt = z.infer<typeof attemptSchema>;
