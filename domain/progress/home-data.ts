import { eachDayOfInterval, endOfISOWeek, startOfISOWeek } from 'date-fns';

import { toLocalDate } from '@/domain/calendar/local-date';
import type { Content } from '@/domain/content/content';
import { planEpisode } from '@/domain/episode/plan-episode';
import { isGoalMet, sumStatsByDate } from '@/domain/learner/daily-stat';
import type { Learner } from '@/domain/learner/learner';
import { getTodayTotal } from '@/domain/learner/today-stat';
import { calculateStreak } from '@/domain/streak/calculate-streak';
import { buildPath, findCurrentStep } from '@/domain/unit-path/build-path';

import { sumXp } from './day-totals';
import { findWeakestSection } from './weakest-section';

export type HomeData = ReturnType<typeof buildHomeData>;

export function buildHomeData(learner: Learner, content: Content, now: Date) {
  const level = learner.settings.currentLevel;
  const days = sumStatsByDate(learner.dailyStats.getAll());
  const path = buildPath(learner, content, level);
  const todayDate = toLocalDate(now);
  return {
    level,
    today: getTodayTotal(learner, now),
    totalXp: sumXp(days),
    streakDayCount: calculateStreak(days, todayDate).current,
    week: eachDayOfInterval({ start: startOfISOWeek(now), end: endOfISOWeek(now) })
      .map(toLocalDate)
      .map((date) => ({ date, isToday: date === todayDate, isGoalMet: isGoalMet(days.get(date)) })),
    episode: planEpisode(learner, content, path, now),
    currentStep: findCurrentStep(path),
    weakestSection: findWeakestSection(days, level, now),
  };
}
