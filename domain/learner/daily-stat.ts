import { z } from 'zod';

import { localDateSchema, type LocalDate } from '@/domain/calendar/local-date';

import { sectionSchema } from './attempt';

export const tallySchema = z.object({ items: z.number(), correct: z.number() });
export type Tally = z.infer<typeof tallySchema>;

/**
 * One writer's share of a day; the day is the sum of its records. The id is `<date>_<replicaId>`, or a fixed id for
 * XP that must count once on any number of devices.
 */
export const dailyStatSchema = z.object({
  id: z.string(),
  date: localDateSchema,
  xp: z.number(),
  items: z.number(),
  correct: z.number(),
  minutes: z.number(),
  /** The lowest daily goal in force on this date. */
  goalXp: z.number(),
  newWordCount: z.number(),
  episodeCount: z.number(),
  sections: z.partialRecord(sectionSchema, tallySchema),
});
export type DailyStat = z.infer<typeof dailyStatSchema>;

export function createDailyStat(id: string, date: LocalDate, goalXp: number): DailyStat {
  return { id, date, xp: 0, items: 0, correct: 0, minutes: 0, goalXp, newWordCount: 0, episodeCount: 0, sections: {} };
}

/** Adds `addend` to `stat`, keeping the id and date of `stat` and the lower goal. */
export function addDailyStats(stat: DailyStat, addend: Partial<DailyStat>): DailyStat {
  const sections = { ...stat.sections };
  for (const section of sectionSchema.options) {
    const tally = addend.sections?.[section];
    if (tally) {
      sections[section] = sumTallies([sections[section], tally]);
    }
  }
  return {
    id: stat.id,
    date: stat.date,
    xp: stat.xp + (addend.xp ?? 0),
    items: stat.items + (addend.items ?? 0),
    correct: stat.correct + (addend.correct ?? 0),
    minutes: stat.minutes + (addend.minutes ?? 0),
    goalXp: Math.min(stat.goalXp, addend.goalXp ?? stat.goalXp),
    newWordCount: stat.newWordCount + (addend.newWordCount ?? 0),
    episodeCount: stat.episodeCount + (addend.episodeCount ?? 0),
    sections,
  };
}

export function sumTallies(tallies: (Tally | undefined)[]): Tally {
  const total = { items: 0, correct: 0 };
  for (const tally of tallies) {
    total.items += tally?.items ?? 0;
    total.correct += tally?.correct ?? 0;
  }
  return total;
}

/** Returns the share of correct items from 0 to 1, or undefined when there are no items. */
export function calculateAccuracy({ items, correct }: Tally): number | undefined {
  return items === 0 ? undefined : correct / items;
}

export type DayTotals = ReadonlyMap<LocalDate, DailyStat>;

export function sumStatsByDate(stats: readonly DailyStat[]): DayTotals {
  const totals = new Map<LocalDate, DailyStat>();
  for (const stat of stats) {
    const total = totals.get(stat.date);
    totals.set(stat.date, total ? addDailyStats(total, stat) : stat);
  }
  return totals;
}

export function isGoalMet(day: DailyStat | undefined): boolean {
  return day !== undefined && day.xp >= day.goalXp;
}
