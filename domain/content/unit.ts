import { z } from 'zod';

import { levelSchema } from './level';

export const unitSchema = z.object({
  id: z.string(),
  level: levelSchema,
  /** The position on the level's path, checkpoints included. */
  order: z.number().int(),
  /** Counts from 1, separately for units and checkpoints. */
  number: z.number().int(),
  title: z.string(),
  emblem: z.string(),
  /** Both lists are empty in a checkpoint, which tests the units since the previous one. */
  wordIds: z.array(z.string()),
  grammarIds: z.array(z.string()),
  isCheckpoint: z.boolean(),
});
export type Unit = z.infer<typeof unitSchema>;
