import { z } from 'zod';

import { localDateSchema, toDayNumber, type LocalDate } from '@/domain/calendar/local-date';
import { isGoalMet, type DayTotals } from '@/domain/learner/daily-stat';

export const streakSchema = z.object({
  current: z.number(),
  longest: z.number(),
  lastActiveDate: localDateSchema.nullable(),
});
export type Streak = z.infer<typeof streakSchema>;

/** Counts consecutive calendar days that met the goal. The current run stays alive through the day after its last. */
export function calculateStreak(days: DayTotals, today: LocalDate): Streak {
  const goalDates = [...days.values()]
    .filter(isGoalMet)
    .map((day) => day.date)
    .sort();
  const yesterdayNumber = toDayNumber(today) - 1;
  const streak: Streak = { current: 0, longest: 0, lastActiveDate: goalDates.at(-1) ?? null };
  let runLength = 0;
  let previousDayNumber = -Infinity;
  for (const dayNumber of goalDates.map(toDayNumber)) {
    runLength = dayNumber === previousDayNumber + 1 ? runLength + 1 : 1;
    streak.longest = Math.max(streak.longest, runLength);
    // A date after today occurs after a flight west or with another device's clock; it counts only within today's run.
    const isRunAlive = dayNumber >= yesterdayNumber && dayNumber - runLength <= yesterdayNumber;
    if (isRunAlive) {
      streak.current = runLength;
    }
    previousDayNumber = dayNumber;
  }
  return streak;
}

/** Returns the length of the current run of `recent`, which saw only the last days, joined to the run of `earlier`. */
export function joinCurrentRuns(recent: Streak, earlier: Streak | undefined): number {
  if (recent.current === 0 || !recent.lastActiveDate || !earlier?.lastActiveDate) {
    return recent.current;
  }
  const laterDayCount = toDayNumber(recent.lastActiveDate) - toDayNumber(earlier.lastActiveDate);
  const isConnected = laterDayCount <= recent.current;
  return isConnected ? Math.max(recent.current, earlier.current + laterDayCount) : recent.current;
}
