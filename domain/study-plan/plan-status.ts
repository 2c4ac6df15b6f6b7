import { startOfDay } from 'date-fns';

import type { Content } from '@/domain/content/content';
import type { Learner } from '@/domain/learner/learner';
import { MAX_NEW_WORDS_PER_DAY } from '@/domain/learner/settings';

import { scheduleMocks } from './schedule-mocks';
import { countDaysLeft, type StudyPlan } from './study-plan';
import { calculateDailyQuota, measureWorkload, type Workload } from './workload';

/** One round of reviews, which the day's episode absorbs. */
const MAX_OVERDUE_REVIEW_COUNT = 20;

export type ActivePlanStatus = {
  /** A plan is paused while the episodes teach another level. */
  kind: 'on-track' | 'behind' | 'paused';
  daysLeft: number;
  workload: Workload;
  /** The pace that recovers the lost days, where it is above the current one. */
  catchUpWordsPerDay: number | undefined;
  /** The words that do not fit before the exam even at the highest pace. */
  unreachableWordCount: number;
  hasOverdueMock: boolean;
  hasReviewBacklog: boolean;
};

export type PlanStatus = ActivePlanStatus | { kind: 'exam-day' } | { kind: 'past' };

/** Derived from what is left and never from a stored schedule, so a missed day replans by itself. */
export function getPlanStatus(plan: StudyPlan, learner: Learner, content: Content, now: Date): PlanStatus {
  const daysLeft = countDaysLeft(plan.examDate, now);
  if (daysLeft <= 0) {
    return daysLeft === 0 ? { kind: 'exam-day' } : { kind: 'past' };
  }
  const workload = measureWorkload(plan.level, learner, content, now);
  const wordCount = workload.wordCountAtDayStart;
  const requiredPace = Math.min(calculateDailyQuota(wordCount, daysLeft), MAX_NEW_WORDS_PER_DAY);
  const catchUpWordsPerDay = requiredPace > learner.settings.newWordsPerDay ? requiredPace : undefined;
  const unreachableWordCount = Math.max(0, wordCount - MAX_NEW_WORDS_PER_DAY * daysLeft);
  const hasOverdueMock = scheduleMocks(plan, learner, now).some((mock) => mock.isOverdue);
  const hasReviewBacklog = countOverdueReviews(learner, content, now) > MAX_OVERDUE_REVIEW_COUNT;
  const isBehind = catchUpWordsPerDay !== undefined || unreachableWordCount > 0 || hasOverdueMock || hasReviewBacklog;
  const runningKind = isBehind ? 'behind' : 'on-track';
  return {
    kind: learner.settings.currentLevel === plan.level ? runningKind : 'paused',
    daysLeft,
    workload,
    catchUpWordsPerDay,
    unreachableWordCount,
    hasOverdueMock,
    hasReviewBacklog,
  };
}

function countOverdueReviews({ cards }: Learner, content: Content, now: Date): number {
  const dayStartMs = startOfDay(now).getTime();
  return cards.getAll().filter((card) => card.dueAt < dayStartMs && content.findWordLevel(card.id)).length;
}
