import { toLocalDate } from '@/domain/calendar/local-date';

import { addDailyStats, createDailyStat, type DailyStat } from './daily-stat';
import type { Learner } from './learner';

/** Returns this device's record for today with `addend` added. */
export function addToTodayStat(learner: Learner, addend: Partial<DailyStat>, now: Date): DailyStat {
  const date = toLocalDate(now);
  const id = `${date}_${learner.replicaId}`;
  const goalXp = learner.settings.dailyGoalXp;
  return addDailyStats(learner.dailyStats.get(id) ?? createDailyStat(id, date, goalXp), { goalXp, ...addend });
}

/** Returns today's total over all devices. */
export function getTodayTotal(learner: Learner, now: Date): DailyStat {
  const date = toLocalDate(now);
  return learner.dailyStats
    .getAll()
    .filter((stat) => stat.date === date)
    .reduce(addDailyStats, createDailyStat(date, date, learner.settings.dailyGoalXp));
}
