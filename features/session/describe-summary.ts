import { toLocalDate } from '@/domain/calendar/local-date';
import type { Unit } from '@/domain/content/unit';
import { isGoalMet, sumStatsByDate } from '@/domain/learner/daily-stat';
import type { Learner } from '@/domain/learner/learner';
import { getTodayTotal } from '@/domain/learner/today-stat';
import type { SessionMode } from '@/domain/session/session';
import { calculateStreak } from '@/domain/streak/calculate-streak';
import { formatCount } from '@/domain/text/format';
import { CHECKPOINT_ITEM_COUNT, CHECKPOINT_PASS_COUNT } from '@/domain/unit-path/checkpoint';

export type Headline = { emblem: string; isSealed: boolean; title: string; message: string };

const SESSION_TITLES: Partial<Record<SessionMode['kind'], string>> = {
  episode: 'Episode complete',
  lesson: 'Lesson complete',
};

export function describeSession(mode: SessionMode, learner: Learner, now: Date): Headline {
  const today = getTodayTotal(learner, now);
  const streak = calculateStreak(sumStatsByDate(learner.dailyStats.getAll()), toLocalDate(now));
  const message = isGoalMet(today)
    ? `Daily goal met. Your streak is ${formatCount(streak.current, 'day')}.`
    : `${today.goalXp - today.xp} more XP to meet today's goal.`;
  return { emblem: '好', isSealed: true, title: SESSION_TITLES[mode.kind] ?? 'Practice complete', message };
}

/** `bonusXp` is 0 for a repeated pass, which unlocks nothing. */
export function describePassedCheckpoint(correctCount: number, bonusXp: number, unlockedUnits: Unit[]): Headline {
  const rewardText = bonusXp > 0 ? ` That earns ${bonusXp} bonus XP and ${describeUnlock(unlockedUnits)}.` : '';
  return { emblem: '过', isSealed: true, title: 'Checkpoint passed', message: formatScore(correctCount) + rewardText };
}

export function describeFailedCheckpoint(correctCount: number): Headline {
  const message = `${formatScore(correctCount)} You need ${CHECKPOINT_PASS_COUNT}. The next try has other questions.`;
  return { emblem: '再', isSealed: false, title: 'Not yet', message };
}

function formatScore(correctCount: number): string {
  return `${correctCount} of ${CHECKPOINT_ITEM_COUNT} correct.`;
}

function describeUnlock([firstUnit, ...otherUnits]: Unit[]): string {
  const lastUnit = otherUnits.at(-1);
  if (!firstUnit) {
    return 'completes this level';
  }
  return lastUnit ? `unlocks units ${firstUnit.number} to ${lastUnit.number}` : `unlocks unit ${firstUnit.number}`;
}
