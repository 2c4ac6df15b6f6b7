import { countPlay } from '@/domain/audio/play-counts';
import { mergeBatches, type Edits, type Learner } from '@/domain/learner/learner';
import type { ItemResponse } from '@/domain/scoring/response';
import { saveDraft } from '@/domain/writing/save-draft';

import { findCurrentOutcome, type OpenExercise, type Session } from './session';

/** Ignores the progress that a skipped exercise left in `session`. */
export function getOpenExercise({ openExercise }: Session, exerciseId: string): OpenExercise {
  return openExercise?.exerciseId === exerciseId ? openExercise : { exerciseId, playCounts: {} };
}

/** Stores selections in the session and typed text as a draft, so that a keystroke does not rewrite the session. */
export function saveOpenResponse(learner: Learner, exerciseId: string, response: ItemResponse): Edits {
  if (response.selections.length > 0) {
    return updateOpenExercise(learner, exerciseId, () => ({ response }));
  }
  const draftEdits = saveDraft(learner, exerciseId, response.text);
  return learner.session?.openExercise?.response
    ? mergeBatches(
        draftEdits,
        updateOpenExercise(learner, exerciseId, () => ({ response: undefined })),
      )
    : draftEdits;
}

export function recordOpenPlay(learner: Learner, exerciseId: string, clipIndex: number): Edits {
  return updateOpenExercise(learner, exerciseId, ({ playCounts }) => ({
    playCounts: countPlay(playCounts, clipIndex),
  }));
}

/** A playback can end after its exercise was answered or skipped, and then changes nothing. */
function updateOpenExercise(
  { session }: Learner,
  exerciseId: string,
  getChanges: (openExercise: OpenExercise) => Partial<OpenExercise>,
): Edits {
  const item = session?.items[session.index];
  if (!session || item?.kind !== 'exercise' || item.exerciseId !== exerciseId || findCurrentOutcome(session)) {
    return {};
  }
  const openExercise = getOpenExercise(session, exerciseId);
  return { documents: { session: { ...session, openExercise: { ...openExercise, ...getChanges(openExercise) } } } };
}
