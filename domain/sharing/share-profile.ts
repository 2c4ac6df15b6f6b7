import { z } from 'zod';

import type { LocalDate } from '@/domain/calendar/local-date';
import type { Level } from '@/domain/content/level';
import { sumStatsByDate, type DailyStat } from '@/domain/learner/daily-stat';
import { MAX_DISPLAY_NAME_LENGTH, type Settings } from '@/domain/learner/settings';
import { sumXp } from '@/domain/progress/day-totals';
import { calculateStreak } from '@/domain/streak/calculate-streak';

export const DEFAULT_SHARE_NAME = 'A Dengke learner';

/** Everything that the card and the share page may show. */
export type ShareProfile = { displayName: string; level: Level; streak: number; xp: number };

type SharedSettings = Pick<Settings, 'displayName' | 'currentLevel'>;

/** Without `isEnabled`, the call only updates the time zone of an existing link. */
export const profileSharingRequestSchema = z.strictObject({
  isEnabled: z.boolean().optional(),
  timeZone: z.string().max(64).optional(),
});
export type ProfileSharingRequest = z.infer<typeof profileSharingRequestSchema>;

export const profileSharingReplySchema = z.object({ shareSlug: z.string().nullable() });

export function buildShareProfile(
  settings: SharedSettings,
  dailyStats: readonly DailyStat[],
  today: LocalDate,
): ShareProfile {
  const days = sumStatsByDate(dailyStats);
  return createShareProfile(settings, calculateStreak(days, today).current, sumXp(days));
}

export function createShareProfile(
  { displayName, currentLevel }: SharedSettings,
  streak: number,
  xp: number,
): ShareProfile {
  const name = [...normalizeDisplayName(displayName)].slice(0, MAX_DISPLAY_NAME_LENGTH).join('');
  return { displayName: name || DEFAULT_SHARE_NAME, level: currentLevel, streak, xp };
}

/** Collapses white space, and removes the control characters that break a line or reverse the text around the name. */
function normalizeDisplayName(name: string): string {
  return name.replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim();
}
