import { z } from 'zod';

const unitStatusSchema = z.enum(['locked', 'available', 'done']);
export type UnitStatus = z.infer<typeof unitStatusSchema>;

export const unitProgressSchema = z.object({
  /** The id of the unit. */
  id: z.string(),
  status: unitStatusSchema,
  /** From 0 to 100. Only a checkpoint has a score and sittings. */
  bestScore: z.number(),
  sittingCount: z.number(),
});
export type UnitProgress = z.infer<typeof unitProgressSchema>;
