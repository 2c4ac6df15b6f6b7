import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import { TARGET_SCORE } from '@/domain/exam/score-mock';

/** A score (0 to 100) below the target differs by its icon as well as its color. */
export function getScoreBadgeStyle(score: number | undefined): { tone: Tone; icon?: IconName } {
  if (score === undefined) {
    return { tone: 'neutral' };
  }
  return score >= TARGET_SCORE ? { tone: 'success' } : { tone: 'danger', icon: 'arrow-down' };
}
