import { sumBy } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import type { ExamLevel } from '@/domain/content/level';
import type { Learner } from '@/domain/learner/learner';
import { getTodayTotal } from '@/domain/learner/today-stat';
import { buildPath, type PathStep } from '@/domain/unit-path/build-path';

/** A plan drills the weakest section this often. */
export const DRILL_INTERVAL_DAYS = 2;

const MAX_REVISION_DAY_COUNT = 7;
const MAX_REVISION_SHARE = 0.25;

/** What is left of a level. */
export type Workload = {
  path: PathStep[];
  wordCount: number;
  /** `wordCount` at the start of today, so that the pace does not change in the course of a day. */
  wordCountAtDayStart: number;
  grammarCount: number;
  checkpointCount: number;
};

export function measureWorkload(level: ExamLevel, learner: Learner, content: Content, now: Date): Workload {
  const path = buildPath(learner, content, level);
  const wordCount = sumBy(path, (step) => step.remainingWordIds.length);
  const isStudyingLevel = learner.settings.currentLevel === level && wordCount > 0;
  const todayWordCount = isStudyingLevel ? getTodayTotal(learner, now).newWordCount : 0;
  return {
    path,
    wordCount,
    wordCountAtDayStart: Math.min(wordCount + todayWordCount, content.getWordIds(level).length),
    grammarCount: sumBy(path, (step) => step.remainingGrammarIds.length),
    checkpointCount: path.filter((step) => step.unit.isCheckpoint && step.status !== 'done').length,
  };
}

/** Returns the amount per day that finishes `itemCount` items and keeps the last of `daysLeft` days for revision. */
export function calculateDailyQuota(itemCount: number, daysLeft: number): number {
  const revisionDayCount = Math.min(MAX_REVISION_DAY_COUNT, Math.floor(daysLeft * MAX_REVISION_SHARE));
  return Math.ceil(itemCount / Math.max(1, daysLeft - revisionDayCount));
}

/** Returns the fewest days in which `itemCount` items need at most `dailyQuota` a day. */
export function countRequiredDays(itemCount: number, dailyQuota: number): number {
  let dayCount = 1;
  while (calculateDailyQuota(itemCount, dayCount) > dailyQuota) {
    dayCount += 1;
  }
  return dayCount;
}
