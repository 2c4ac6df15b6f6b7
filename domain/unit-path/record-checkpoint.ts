import { toLocalDate } from '@/domain/calendar/local-date';
import { createDailyStat } from '@/domain/learner/daily-stat';
import type { Edits, Learner } from '@/domain/learner/learner';
import { CHECKPOINT_BONUS_XP } from '@/domain/scoring/xp';

import { CHECKPOINT_ITEM_COUNT, CHECKPOINT_PASS_COUNT } from './checkpoint';

/** Records a sitting. The bonus has a fixed id, so passing on two devices still earns it once. */
export function recordCheckpoint(learner: Learner, unitId: string, correctCount: number, now: Date): Edits {
  const previousProgress = learner.unitProgress.get(unitId);
  const wasPassed = previousProgress?.status === 'done';
  const isPassed = correctCount >= CHECKPOINT_PASS_COUNT;
  const bonus = createDailyStat(`checkpoint_${unitId}`, toLocalDate(now), learner.settings.dailyGoalXp);
  return {
    unitProgress: [
      {
        id: unitId,
        status: wasPassed || isPassed ? 'done' : 'available',
        bestScore: Math.max(previousProgress?.bestScore ?? 0, (100 * correctCount) / CHECKPOINT_ITEM_COUNT),
        sittingCount: (previousProgress?.sittingCount ?? 0) + 1,
      },
    ],
    dailyStats: isPassed && !wasPassed ? [{ ...bonus, xp: CHECKPOINT_BONUS_XP }] : [],
  };
}

/** An abandoned sitting has no score, but showed answers, so the next one must draw other items. */
export function recordAbandonedCheckpoint({ abandonedSittingCounts: counts }: Learner, unitId: string): Edits {
  return { documents: { abandonedSittingCounts: { ...counts, [unitId]: (counts[unitId] ?? 0) + 1 } } };
}
