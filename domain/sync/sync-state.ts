import { z } from 'zod';

import { streakSchema } from '@/domain/streak/calculate-streak';

/** The last pulled document of a collection: its `syncedAt` server timestamp and its id. */
const cursorSchema = z.object({ seconds: z.number(), nanoseconds: z.number(), id: z.string() });
export type Cursor = z.infer<typeof cursorSchema>;

export const syncStateSchema = z.object({
  /** The `progressEpoch` that the local progress belongs to. */
  epoch: z.number(),
  /** By collection name. */
  cursors: z.record(z.string(), cursorSchema),
  pushedStreak: streakSchema,
});
export type SyncState = z.infer<typeof syncStateSchema>;

export function createSyncState(epoch: number): SyncState {
  return { epoch, cursors: {}, pushedStreak: { current: 0, longest: 0, lastActiveDate: null } };
}
