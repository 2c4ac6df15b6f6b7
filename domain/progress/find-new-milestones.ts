import { once } from 'es-toolkit';

import { toLocalDate } from '@/domain/calendar/local-date';
import type { Content } from '@/domain/content/content';
import type { Level } from '@/domain/content/level';
import { sumStatsByDate } from '@/domain/learner/daily-stat';
import type { Learner } from '@/domain/learner/learner';
import { calculateStreak } from '@/domain/streak/calculate-streak';

import { listMasteries } from './mastery';
import {
  defineCheckpointMilestone,
  FIRST_SESSION_MILESTONE,
  MASTERY_MILESTONES,
  STREAK_MILESTONES,
  type MilestoneDefinition,
} from './milestone';

/** Returns the milestones that `learner`, who has just finished a session, has reached and does not hold yet. */
export function findNewMilestones(learner: Learner, content: Content, now: Date): MilestoneDefinition[] {
  const isNew = ({ id }: { id: string }) => !learner.milestones.has(id);
  const getStreak = once(() => calculateStreak(sumStatsByDate(learner.dailyStats.getAll()), toLocalDate(now)));
  const masteries = listMasteries(learner, content);
  const isMasteryReached = ({ level, percent }: { level: Level; percent: number }) =>
    masteries.some((mastery) => mastery.level === level && 100 * mastery.masteredCount >= percent * mastery.wordCount);
  const passedCheckpoints = learner.unitProgress
    .getAll()
    .filter((progress) => progress.status === 'done' && progress.sittingCount > 0 && isNew(progress))
    .flatMap((progress) => content.findUnit(progress.id) ?? []);
  return [
    ...[FIRST_SESSION_MILESTONE].filter(isNew),
    ...STREAK_MILESTONES.filter(isNew).filter(({ dayCount }) => getStreak().longest >= dayCount),
    ...passedCheckpoints.map(defineCheckpointMilestone),
    ...MASTERY_MILESTONES.filter(isNew).filter(isMasteryReached),
  ];
}
