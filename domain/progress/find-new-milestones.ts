import { subDays } from 'date-fns';
import { once } from 'es-toolkit';

import { toLocalDate } from '@/domain/calendar/local-date';
import type { Content } from '@/domain/content/content';
import { sumStatsByDate, type DailyStat } from '@/domain/learner/daily-stat';
import type { Learner } from '@/domain/learner/learner';
import { isCardMastered, type Card } from '@/domain/review/card';
import { calculateStreak } from '@/domain/streak/calculate-streak';

import { isMasteryReached } from './mastery';
import {
  defineCheckpointMilestone,
  FIRST_SESSION_MILESTONE,
  MASTERY_MILESTONES,
  STREAK_MILESTONES,
  type MilestoneDefinition,
} from './milestone';

const MAX_STREAK_DAY_COUNT = Math.max(...STREAK_MILESTONES.map(({ dayCount }) => dayCount));

/** Returns the milestones that `learner`, who has just finished a session, has reached and does not hold yet. */
export function findNewMilestones(learner: Learner, content: Content, now: Date): MilestoneDefinition[] {
  const isNew = ({ id }: { id: string }) => !learner.milestones.has(id);
  const passedCheckpoints = learner.unitProgress
    .getAll()
    .filter((progress) => progress.status === 'done' && progress.sittingCount > 0 && isNew(progress))
    .flatMap((progress) => content.findUnit(progress.id) ?? []);
  return [
    ...[FIRST_SESSION_MILESTONE].filter(isNew),
    ...findStreakMilestones(learner, learner.dailyStats.getAll(), now),
    ...passedCheckpoints.map(defineCheckpointMilestone),
    ...findMasteryMilestones(learner, learner.cards.getAll(), content),
  ];
}

/**
 * Returns the new milestones that today's XP or the cards of `wordIds` can have reached, without a pass over the
 * history. Those that a sync or a merge reached are left to `findNewMilestones`.
 */
export function findRecentMilestones(
  learner: Learner,
  wordIds: string[],
  content: Content,
  now: Date,
): MilestoneDefinition[] {
  const firstDate = toLocalDate(subDays(now, MAX_STREAK_DAY_COUNT));
  const recentStats = learner.dailyStats.getAll().filter(({ date }) => date >= firstDate);
  const cards = wordIds.flatMap((wordId) => learner.cards.get(wordId) ?? []);
  return [...findStreakMilestones(learner, recentStats, now), ...findMasteryMilestones(learner, cards, content)];
}

export function findStreakMilestones(learner: Learner, stats: readonly DailyStat[], now: Date): MilestoneDefinition[] {
  const getStreak = once(() => calculateStreak(sumStatsByDate(stats), toLocalDate(now)));
  return STREAK_MILESTONES.filter(({ id, dayCount }) => !learner.milestones.has(id) && getStreak().longest >= dayCount);
}

/** Checks only the levels in which one of `cards` is mastered. */
function findMasteryMilestones(learner: Learner, cards: readonly Card[], content: Content): MilestoneDefinition[] {
  const levels = new Set(cards.filter(isCardMastered).map(({ id }) => content.findWordLevel(id)));
  return MASTERY_MILESTONES.filter(
    ({ id, level, percent }) =>
      levels.has(level) && !learner.milestones.has(id) && isMasteryReached(learner, content.getWordIds(level), percent),
  );
}
