import { addDays } from 'date-fns';
import { sortBy } from 'es-toolkit';

import { toLocalDate, type LocalDate } from '@/domain/calendar/local-date';
import type { Unit } from '@/domain/content/unit';
import type { Learner } from '@/domain/learner/learner';

import type { ActivePlanStatus } from './plan-status';
import { scheduleMocks } from './schedule-mocks';
import type { StudyPlan } from './study-plan';

type TimelineEvent =
  /** The counts are what is left to learn in the checkpoint's group. */
  | { kind: 'checkpoint'; unit: Unit; wordCount: number; grammarCount: number }
  | { kind: 'mock'; number: number }
  | { kind: 'exam' };

export type TimelineEntry = TimelineEvent & { date: LocalDate };

/** Dates the checkpoints at the current pace, with the mocks and the exam. What does not fit is left out. */
export function buildTimeline(plan: StudyPlan, status: ActivePlanStatus, learner: Learner, now: Date): TimelineEntry[] {
  const events: (TimelineEvent & { dayOffset: number })[] = [
    ...scheduleCheckpoints(status, learner.settings.newWordsPerDay),
    ...scheduleMocks(plan, learner, now).map(({ number, dayOffset }) => ({ kind: 'mock' as const, number, dayOffset })),
    { kind: 'exam', dayOffset: status.daysLeft },
  ];
  return sortBy(events, ['dayOffset']).map(({ dayOffset, ...event }) => ({
    ...event,
    date: toLocalDate(addDays(now, dayOffset)),
  }));
}

function scheduleCheckpoints({ workload, daysLeft }: ActivePlanStatus, newWordsPerDay: number) {
  const checkpoints = [];
  let cumulativeWordCount = workload.wordCountAtDayStart - workload.wordCount;
  let group = { wordCount: 0, grammarCount: 0 };
  for (const { unit, status, remainingWordIds, remainingGrammarIds } of workload.path) {
    cumulativeWordCount += remainingWordIds.length;
    group.wordCount += remainingWordIds.length;
    group.grammarCount += remainingGrammarIds.length;
    if (unit.isCheckpoint && status !== 'done') {
      const dayOffset = cumulativeWordCount === 0 ? 0 : Math.ceil(cumulativeWordCount / newWordsPerDay) - 1;
      checkpoints.push({ kind: 'checkpoint' as const, unit, dayOffset, ...group });
      group = { wordCount: 0, grammarCount: 0 };
    }
  }
  return checkpoints.filter(({ dayOffset }) => dayOffset < daysLeft);
}
