import type { SessionMode } from '@/domain/session/session';

import type { PathStep } from './build-path';

/** Returns the session that continues `step`, and the label of its button. */
export function getStepAction({ unit, remainingWordIds, remainingGrammarIds }: PathStep): {
  label: string;
  mode: SessionMode;
} {
  if (unit.isCheckpoint) {
    return { label: `Take checkpoint ${unit.number}`, mode: { kind: 'checkpoint', unitId: unit.id } };
  }
  const mode: SessionMode = { kind: 'lesson', unitId: unit.id };
  if (remainingWordIds.length > 0) {
    return { label: 'Learn more words', mode };
  }
  return { label: remainingGrammarIds.length > 0 ? `Learn unit ${unit.number} grammar` : 'Review this unit', mode };
}
