import { subDays } from 'date-fns';
import { sumBy } from 'es-toolkit';

import { toLocalDate } from '@/domain/calendar/local-date';
import type { DailyStat, DayTotals } from '@/domain/learner/daily-stat';

export const RECENT_DAY_COUNT = 30;

export function sumXp(days: DayTotals): number {
  return sumBy([...days.values()], (day) => day.xp);
}

/** Returns the recorded days among the last 30, today included. */
export function filterRecentDays(days: DayTotals, now: Date): DailyStat[] {
  const firstDate = toLocalDate(subDays(now, RECENT_DAY_COUNT - 1));
  const today = toLocalDate(now);
  return [...days.values()].filter((day) => day.date >= firstDate && day.date <= today);
}
