import { toLocalDate } from '@/domain/calendar/local-date';
import type { Content } from '@/domain/content/content';
import { sumStatsByDate } from '@/domain/learner/daily-stat';
import type { Learner } from '@/domain/learner/learner';
import { calculateStreak } from '@/domain/streak/calculate-streak';

import { listMasteries } from './mastery';
import { MASTERY_MILESTONES, STREAK_MILESTONES } from './milestone';

export type MilestoneProgress = { count: number; targetCount: number };

/** Returns, by milestone id, the days of the current streak or the mastered words that count toward it. */
export function measureMilestones(learner: Learner, content: Content, now: Date): Map<string, MilestoneProgress> {
  const progressById = new Map<string, MilestoneProgress>();
  const setProgress = (id: string, count: number, targetCount: number) =>
    progressById.set(id, { count: Math.min(count, targetCount), targetCount });
  const streak = calculateStreak(sumStatsByDate(learner.dailyStats.getAll()), toLocalDate(now));
  for (const { id, dayCount } of STREAK_MILESTONES) {
    setProgress(id, streak.current, dayCount);
  }
  for (const { level, masteredCount, wordCount } of listMasteries(learner, content)) {
    for (const { id, percent } of MASTERY_MILESTONES.filter((milestone) => milestone.level === level)) {
      setProgress(id, masteredCount, Math.ceil((wordCount * percent) / 100));
    }
  }
  return progressById;
}
