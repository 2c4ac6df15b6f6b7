import { getUnixTime } from 'date-fns';
import { z } from 'zod';

import { streakSchema } from '@/domain/streak/calculate-streak';

/**
 * `syncedAt` is the time of the request and not of the commit, so a document can appear after one with a later
 * `syncedAt`. Firestore ends a transaction after 270 seconds, which bounds that delay.
 */
const COMMIT_WINDOW_SECONDS = 300;

/** A position in a collection: a `syncedAt` server timestamp and a document id. */
const cursorSchema = z.object({ seconds: z.number(), nanoseconds: z.number(), id: z.string() });
export type Cursor = z.infer<typeof cursorSchema>;

export const syncStateSchema = z.object({
  /** The `progressEpoch` that the local progress belongs to. */
  epoch: z.number(),
  /** By collection name, the position up to which every document has been pulled. */
  cursors: z.record(z.string(), cursorSchema),
  pushedStreak: streakSchema,
});
type SyncState = z.infer<typeof syncStateSchema>;

/** Returns the furthest position up to `cursor` before which no document can still appear after `serverTime`. */
export function clampToSettled(cursor: Cursor, serverTime: Date): Cursor {
  const settledSeconds = getUnixTime(serverTime) - COMMIT_WINDOW_SECONDS;
  return cursor.seconds < settledSeconds ? cursor : { ...cursor, seconds: settledSeconds, nanoseconds: 0 };
}

export function createSyncState(epoch: number): SyncState {
  return { epoch, cursors: {}, pushedStreak: { current: 0, longest: 0, lastActiveDate: null } };
}
