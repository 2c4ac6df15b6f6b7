import type { CompositionExercise } from '@/domain/content/exercise';
import type { Edits } from '@/domain/learner/learner';
import { buildSession } from '@/domain/session/build-session';

import { content, createRuleContext } from './fixtures';

/** Returns a bundled one-sentence composition of level 3. */
export function getBundledComposition(): CompositionExercise {
  const exercise = content.getExercises(3).find((candidate) => candidate.interaction === 'composition');
  if (!exercise) {
    throw new Error('Level 3 has no composition');
  }
  return exercise;
}

/** A session that opens at launch on the composition of `getBundledComposition`. */
export function createCompositionSession(): Edits {
  const exerciseIds = [getBundledComposition().id];
  const session = buildSession('session', { kind: 'retry', wordIds: [], exerciseIds }, createRuleContext());
  return { documents: { session } };
}
