import { eachDayOfInterval, endOfISOWeek, startOfDay, startOfISOWeek } from 'date-fns';

import { toLocalDate } from '@/domain/calendar/local-date';
import type { Content } from '@/domain/content/content';
import { planEpisode } from '@/domain/episode/plan-episode';
import { isGoalMet, sumStatsByDate, type DailyStat } from '@/domain/learner/daily-stat';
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
  const today = getTodayTotal(learner, now);
  return {
    level,
    today,
    totalXp: sumXp(days),
    streak: calculateStreak(days, todayDate),
    week: eachDayOfInterval({ start: startOfISOWeek(now), end: endOfISOWeek(now) })
      .map(toLocalDate)
      .map((date) => ({ date, isToday: date === todayDate, isGoalMet: isGoalMet(days.get(date)) })),
    episode: planEpisode(learner, content, path, now),
    isEpisodeStarted: hasAnsweredCards(learner, today, now),
    currentStep: findCurrentStep(path),
    weakestSection: findWeakestSection(days, level, now),
  };
}

/** An episode is planned from the cards, so an answer that changes one does part of it, in any session or device. */
function hasAnsweredCards(learner: Learner, today: DailyStat, now: Date): boolean {
  const dayStartMs = startOfDay(now).getTime();
  const hasVocabularyAnswers = (today.sections.vocabulary?.items ?? 0) > 0;
  return hasVocabularyAnswers && learner.cards.getAll().some((card) => card.updatedAt >= dayStartMs);
}
