import { bindCounts } from '@/domain/text/bind-counts';
import { formatCount } from '@/domain/text/format';
import type { PathStep } from '@/domain/unit-path/build-path';
import { CHECKPOINT_ITEM_COUNT, CHECKPOINT_PASS_COUNT } from '@/domain/unit-path/checkpoint';

/** Says what a step holds and how far it is. `bestScore` runs from 0 to 100, and is undefined before a first sitting. */
export function describeStep(step: PathStep, bestScore: number | undefined): string {
  return bindCounts(step.unit.isCheckpoint ? describeCheckpoint(step, bestScore) : describeUnit(step));
}

function describeUnit({ unit, status, remainingWordIds }: PathStep): string {
  const learnedCount = unit.wordIds.length - remainingWordIds.length;
  const totalText = formatCount(unit.wordIds.length, 'word');
  const wordText = status === 'available' && learnedCount > 0 ? `${learnedCount} of ${totalText}` : totalText;
  return unit.grammarIds.length > 0 ? `${wordText} · ${formatCount(unit.grammarIds.length, 'pattern')}` : wordText;
}

function describeCheckpoint({ status }: PathStep, bestScore: number | undefined): string {
  if (bestScore === undefined) {
    return `${CHECKPOINT_ITEM_COUNT} questions · pass with ${CHECKPOINT_PASS_COUNT}`;
  }
  const scoreText = `${Math.round((bestScore * CHECKPOINT_ITEM_COUNT) / 100)} of ${CHECKPOINT_ITEM_COUNT}`;
  return status === 'done' ? `Passed with ${scoreText}` : `Best ${scoreText} · pass with ${CHECKPOINT_PASS_COUNT}`;
}

/** Returns undefined for a step that is not locked. */
export function describeLock({ status, prerequisite }: PathStep): string | undefined {
  return status === 'locked' && prerequisite ? `Pass checkpoint ${prerequisite.number} to unlock` : undefined;
}

export function formatStepName({ unit }: PathStep): string {
  return `${unit.isCheckpoint ? 'checkpoint' : 'unit'} ${unit.number}`;
}

export function getStartLabel({ unit, status, remainingWordIds }: PathStep): string {
  if (unit.isCheckpoint) {
    return status === 'done' ? 'Take it again' : `Take checkpoint ${unit.number}`;
  }
  if (status === 'done') {
    return 'Review this unit';
  }
  return remainingWordIds.length === unit.wordIds.length ? 'Start lesson' : 'Continue';
}
