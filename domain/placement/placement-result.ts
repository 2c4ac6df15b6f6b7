import { z } from 'zod';

import { examSectionSchema } from '@/domain/content/exercise';
import { examLevelSchema } from '@/domain/content/level';

export const placementResultSchema = z.object({
  id: z.string(),
  recommendedLevel: examLevelSchema,
  perSection: z.partialRecord(examSectionSchema, z.object({ items: z.number(), correct: z.number() })),
  createdAt: z.number(),
});
export type PlacementResult = z.infer<typeof placementResultSchema>;
