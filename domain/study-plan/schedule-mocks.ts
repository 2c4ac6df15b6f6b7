import { clamp, groupBy, range } from 'es-toolkit';

import { toDayNumber, toLocalDate } from '@/domain/calendar/local-date';
import { getBlueprint } from '@/domain/exam/blueprint';
import type { Learner } from '@/domain/learner/learner';

import { countDaysLeft, type StudyPlan } from './study-plan';

export const PLANNED_MOCK_COUNT = 3;

const MAX_SPACING_DAYS = 7;
const MAX_REST_DAYS = 3;
/** A paper that was sat longer before the exam is planned again. */
const MOCK_VALIDITY_DAYS = 60;

type ScheduledMock = {
  number: number;
  /** Days from today. */
  dayOffset: number;
  isOverdue: boolean;
};

/** Spaces the papers that are left before the exam. A missed one moves to today, and a day has at most one. */
export function scheduleMocks(plan: StudyPlan, learner: Learner, now: Date): ScheduledMock[] {
  const daysLeft = countDaysLeft(plan.examDate, now);
  const planDayCount = toDayNumber(plan.examDate) - toDayNumber(plan.acceptedOn);
  const spacingDays = clamp(Math.floor(planDayCount / PLANNED_MOCK_COUNT), 1, MAX_SPACING_DAYS);
  const lastDayOffset = daysLeft - Math.min(MAX_REST_DAYS, spacingDays);
  const finishTimes = listPaperFinishTimes(plan, learner);
  const firstFreeOffset = finishTimes.some((time) => toLocalDate(time) === toLocalDate(now)) ? 1 : 0;
  return range(finishTimes.length + 1, PLANNED_MOCK_COUNT + 1)
    .map((number, index) => {
      const plannedOffset = lastDayOffset - (PLANNED_MOCK_COUNT - number) * spacingDays;
      return {
        number,
        dayOffset: Math.max(plannedOffset, firstFreeOffset + index),
        isOverdue: plannedOffset < 0 && planDayCount >= PLANNED_MOCK_COUNT,
      };
    })
    .filter(({ dayOffset }) => dayOffset < daysLeft);
}

/** Returns when each paper was completed. Its sections may have been sat separately. */
function listPaperFinishTimes({ level, examDate }: StudyPlan, { mockResults }: Learner): number[] {
  const recentResults = mockResults
    .getAll()
    .filter((result) => result.level === level)
    .filter((result) => countDaysLeft(examDate, new Date(result.finishedAt)) <= MOCK_VALIDITY_DAYS);
  return Object.values(groupBy(recentResults, (result) => result.paperId))
    .filter((results) => {
      const sections = new Set(results.flatMap((result) => result.sections.map(({ section }) => section)));
      return sections.size === getBlueprint(level).sections.length;
    })
    .map((results) => Math.max(...results.map((result) => result.finishedAt)));
}
