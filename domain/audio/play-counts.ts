import { z } from 'zod';

/** Used plays by clip index: one clip for a choice exercise, one per question for a matching exercise. */
export const playCountsSchema = z.record(z.string(), z.number());
export type PlayCounts = z.infer<typeof playCountsSchema>;

export function countPlay(playCounts: PlayCounts, clipIndex: number): PlayCounts {
  return { ...playCounts, [clipIndex]: (playCounts[clipIndex] ?? 0) + 1 };
}
