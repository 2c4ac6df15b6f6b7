import { eachDayOfInterval, subDays } from 'date-fns';
import { sumBy } from 'es-toolkit';

import { toLocalDate, type LocalDate } from '@/domain/calendar/local-date';
import { calculateAccuracy, sumTallies, type DailyStat, type DayTotals } from '@/domain/learner/daily-stat';

import { RECENT_DAY_COUNT } from './day-totals';

/** `stat` is undefined for a day without practice. */
export type DayActivity = { date: LocalDate; stat: DailyStat | undefined };

export type RecentActivity = ReturnType<typeof buildRecentActivity>;

/** Lists the last 30 days, oldest first, with their totals. */
export function buildRecentActivity(dayTotals: DayTotals, now: Date) {
  const days = eachDayOfInterval({ start: subDays(now, RECENT_DAY_COUNT - 1), end: now })
    .map(toLocalDate)
    .map((date): DayActivity => {
      const stat = dayTotals.get(date);
      // Changing the goal creates a record for a day that has no practice.
      return { date, stat: stat && stat.items + stat.xp > 0 ? stat : undefined };
    });
  const activeStats = days.flatMap(({ stat }) => stat ?? []);
  const tally = sumTallies(activeStats);
  return {
    days,
    activeDayCount: activeStats.length,
    minutes: Math.round(sumBy(activeStats, (stat) => stat.minutes)),
    itemCount: tally.items,
    accuracy: calculateAccuracy(tally),
  };
}
