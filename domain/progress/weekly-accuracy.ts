import { addDays, startOfISOWeek, subWeeks } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { groupBy, range } from 'es-toolkit';

import { toDayNumber, toLocalDate, type LocalDate } from '@/domain/calendar/local-date';
import { calculateAccuracy, sumTallies, type DayTotals } from '@/domain/learner/daily-stat';

const CHART_WEEK_COUNT = 26;

/** `weekIndex` counts calendar weeks, so it skips a value for each week without practice. */
type WeekAccuracy = { weekIndex: number; monday: LocalDate; accuracy: number };

/** Returns the accuracy of each of the last 26 weeks that has items, oldest first. */
export function listWeeklyAccuracies(days: DayTotals, now: Date): WeekAccuracy[] {
  const firstMonday = subWeeks(startOfISOWeek(now), CHART_WEEK_COUNT - 1);
  const firstDate = toLocalDate(firstMonday);
  const firstDayNumber = toDayNumber(firstDate);
  const today = toLocalDate(now);
  const daysByWeek = groupBy(
    [...days.values()].filter(({ date }) => date >= firstDate && date <= today),
    ({ date }) => Math.floor((toDayNumber(date) - firstDayNumber) / daysInWeek),
  );
  return range(CHART_WEEK_COUNT).flatMap((weekIndex) => {
    const accuracy = calculateAccuracy(sumTallies(daysByWeek[weekIndex] ?? []));
    return accuracy === undefined
      ? []
      : { weekIndex, monday: toLocalDate(addDays(firstMonday, weekIndex * daysInWeek)), accuracy };
  });
}
