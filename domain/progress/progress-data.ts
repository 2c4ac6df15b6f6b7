import { maxBy, sortBy, uniqBy } from 'es-toolkit';

import { toLocalDate } from '@/domain/calendar/local-date';
import type { Content } from '@/domain/content/content';
import type { ExamLevel } from '@/domain/content/level';
import { calculateMockTotal } from '@/domain/exam/mock-report';
import { sectionSchema } from '@/domain/learner/attempt';
import { sumStatsByDate, sumTallies } from '@/domain/learner/daily-stat';
import type { Learner } from '@/domain/learner/learner';
import { calculateStreak } from '@/domain/streak/calculate-streak';

import { filterRecentDays, sumXp } from './day-totals';
import { listHabitMilestones, listLevelMilestones, type MilestoneStatus } from './list-milestones';
import { listMasteries } from './mastery';
import { buildRecentActivity } from './recent-activity';
import { listWeeklyAccuracies } from './weekly-accuracy';

const CHART_MOCK_COUNT = 10;
const PREVIEW_MILESTONE_COUNT = 5;

/** `share` is the score over the highest possible one, from 0 to 1. */
type MockScore = { finishedAt: number; level: ExamLevel; share: number };

export type ProgressData = ReturnType<typeof buildProgressData>;

export function buildProgressData(learner: Learner, content: Content, now: Date) {
  const days = sumStatsByDate(learner.dailyStats.getAll());
  const recentDays = filterRecentDays(days, now);
  return {
    currentLevel: learner.settings.currentLevel,
    streak: calculateStreak(days, toLocalDate(now)),
    totalXp: sumXp(days),
    weeks: listWeeklyAccuracies(days, now),
    activity: buildRecentActivity(days, now),
    sections: sectionSchema.options.map((section) => ({
      section,
      ...sumTallies(recentDays.map((day) => day.sections[section])),
    })),
    masteries: listMasteries(learner, content),
    mockScores: listMockScores(learner),
    earnedMilestoneCount: learner.milestones.getAll().length,
    previewMilestones: listPreviewMilestones(learner, content),
  };
}

/** Returns the last scored sittings at the level of the latest one, since scores of two levels do not compare. */
function listMockScores(learner: Learner): MockScore[] {
  const results = learner.mockResults.getAll();
  const latestLevel = maxBy(results, (result) => result.finishedAt)?.level;
  return sortBy(
    results.filter((result) => result.level === latestLevel),
    ['finishedAt'],
  )
    .slice(-CHART_MOCK_COUNT)
    .flatMap((result) => {
      const total = calculateMockTotal(result, learner);
      return total ? { finishedAt: result.finishedAt, level: result.level, share: total.score / total.maxScore } : [];
    });
}

/** Returns milestones of different kinds, the earned ones first. */
function listPreviewMilestones(learner: Learner, content: Content): MilestoneStatus[] {
  const milestones = [
    ...listHabitMilestones(learner),
    ...listLevelMilestones(learner, content, learner.settings.currentLevel),
  ];
  const earnedFirst = sortBy(milestones, [({ achievedAt }) => Number(achievedAt === undefined)]);
  return uniqBy(earnedFirst, ({ emblem }) => emblem).slice(0, PREVIEW_MILESTONE_COUNT);
}
