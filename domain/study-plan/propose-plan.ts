import { addDays } from 'date-fns';
import { secondsInMinute } from 'date-fns/constants';
import { clamp, mean, range } from 'es-toolkit';

import { toLocalDate, type LocalDate } from '@/domain/calendar/local-date';
import type { Content } from '@/domain/content/content';
import { EPISODE_EXAM_ITEM_COUNT, ESTIMATED_SECONDS } from '@/domain/episode/plan-episode';
import { DRILL_QUESTION_COUNT } from '@/domain/exam/pick-exercises';
import type { Learner } from '@/domain/learner/learner';
import { DEFAULT_SETTINGS, MAX_NEW_WORDS_PER_DAY, type Settings } from '@/domain/learner/settings';

import { forecastReviews } from './forecast-reviews';
import { countDaysLeft, type ExamTarget } from './study-plan';
import {
  calculateDailyQuota,
  countRequiredDays,
  DRILL_INTERVAL_DAYS,
  measureWorkload,
  type Workload,
} from './workload';

const DAILY_EXAM_ITEM_SECONDS =
  (EPISODE_EXAM_ITEM_COUNT + DRILL_QUESTION_COUNT / DRILL_INTERVAL_DAYS) * ESTIMATED_SECONDS.examItem;
const GRAMMAR_POINT_SECONDS = 120;
const CHECKPOINT_SECONDS = 180;
const MIN_FORECAST_DAY_COUNT = 28;
const MAX_COMFORTABLE_MINUTES = 30;
/** The pace behind the date that is suggested in place of an unrealistic one. */
const SUSTAINABLE_WORDS_PER_DAY = 25;

export type PlanProposal = ExamTarget & {
  daysLeft: number;
  workload: Workload;
  newWordsPerDay: number;
  reviewsPerDay: number;
  minutesPerDay: number;
  feasibility:
    | { kind: 'comfortable' | 'demanding'; lastWordDate: LocalDate }
    | { kind: 'unrealistic'; reachableWordCount: number; suggestedDate: LocalDate };
};

/** Works out the pace and its cost. `target.examDate` must be after today. */
export function proposePlan(target: ExamTarget, learner: Learner, content: Content, now: Date): PlanProposal {
  const daysLeft = countDaysLeft(target.examDate, now);
  const workload = measureWorkload(target.level, learner, content, now);
  const wordCount = workload.wordCountAtDayStart;
  const quota = calculateDailyQuota(wordCount, daysLeft);
  const newWordsPerDay = clamp(quota, DEFAULT_SETTINGS.newWordsPerDay, MAX_NEW_WORDS_PER_DAY);
  const learningDayCount = Math.ceil(wordCount / newWordsPerDay);
  const forecastDayCount = clamp(Math.max(learningDayCount, MIN_FORECAST_DAY_COUNT), 1, Math.max(1, daysLeft));
  const newWordCounts = range(forecastDayCount).map((day) =>
    clamp(wordCount - day * newWordsPerDay, 0, newWordsPerDay),
  );
  const cost = estimateCost(workload, newWordCounts, forecastReviews(learner.cards.getAll(), newWordCounts, now));
  const toDate = (dayOffset: number) => toLocalDate(addDays(now, dayOffset));
  return {
    ...target,
    ...cost,
    daysLeft,
    workload,
    newWordsPerDay,
    feasibility:
      learningDayCount > daysLeft
        ? {
            kind: 'unrealistic',
            reachableWordCount: newWordsPerDay * daysLeft,
            suggestedDate: toDate(countRequiredDays(wordCount, SUSTAINABLE_WORDS_PER_DAY)),
          }
        : {
            kind: cost.minutesPerDay > MAX_COMFORTABLE_MINUTES ? 'demanding' : 'comfortable',
            lastWordDate: toDate(Math.max(0, learningDayCount - 1)),
          },
  };
}

/** Episodes take their new words from the current level, so accepting a plan also changes to its level. */
export function getAcceptedSettings(proposal: PlanProposal, now: Date): Partial<Settings> {
  const { examDate, level, newWordsPerDay, workload } = proposal;
  return {
    studyPlan: { examDate, level, acceptedOn: toLocalDate(now), remainingWordCount: workload.wordCount },
    currentLevel: level,
    newWordsPerDay,
  };
}

function estimateCost(workload: Workload, newWordCounts: number[], reviewCounts: number[]) {
  const dayCount = newWordCounts.length;
  const coveredShare =
    workload.wordCount === 0 ? 1 : Math.min(1, (mean(newWordCounts) * dayCount) / workload.wordCount);
  const pathSeconds = workload.grammarCount * GRAMMAR_POINT_SECONDS + workload.checkpointCount * CHECKPOINT_SECONDS;
  const fixedSeconds = DAILY_EXAM_ITEM_SECONDS + (coveredShare * pathSeconds) / dayCount;
  const dailyMinutes = newWordCounts.map(
    (newWordCount, day) =>
      (newWordCount * ESTIMATED_SECONDS.newWord + (reviewCounts[day] ?? 0) * ESTIMATED_SECONDS.review + fixedSeconds) /
      secondsInMinute,
  );
  return {
    reviewsPerDay: Math.round(mean(reviewCounts)),
    minutesPerDay: Math.ceil(mean(dailyMinutes)),
  };
}
