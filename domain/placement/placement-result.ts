import { z } from 'zod';

import { examSectionSchema } from '@/domain/content/exercise';
import { examLevelSchema } from '@/domain/content/level';
import { tallySchema } from '@/domain/learner/daily-stat';

export const placementResultSchema = z.object({
  id: z.string(),
  recommendedLevel: examLevelSchema,
  perSection: z.partialRecord(examSectionSchema, tallySchema),
  createdAt: z.number(),
});
export type PlacementResult = z.infer<typeof placementResultSchema>;
