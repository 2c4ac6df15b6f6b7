import { countPlay } from '@/domain/audio/play-counts';
import type { Exercise } from '@/domain/content/exercise';
import { mergeBatches, type Edits, type Learner } from '@/domain/learner/learner';
import { createTextResponse, type ItemResponse } from '@/domain/scoring/response';
import { hasValidSelections } from '@/domain/scoring/validate-selections';
import { saveDraft } from '@/domain/writing/save-draft';

import { findCurrentOutcome, type OpenExercise, type Session } from './session';

/** Ignores the progress that a skipped exercise left in `session`. */
export function getOpenExercise({ openExercise }: Session, exerciseId: string): OpenExercise {
  return openExercise?.exerciseId === exerciseId ? openExercise : { exerciseId, playCounts: {} };
}

/** Returns the stored selections, unless a content update has outdated them, or else the typed draft. */
export function getOpenResponse({ drafts }: Learner, session: Session, exercise: Exercise): ItemResponse {
  const { response } = getOpenExercise(session, exercise.id);
  return response && hasValidSelections(exercise, response) ? response : createTextResponse(drafts[exercise.id] ?? '');
}

/** Stores selections in the session and typed text as a draft, so that a keystroke does not rewrite the session. */
export function saveOpenResponse(learner: Learner, exerciseId: string, response: ItemResponse): Edits {
  if (response.selections.length > 0) {
    return updateOpenExercise(learner, exerciseId, () => ({ response }));
  }
  const draftEdits = saveDraft(learner, exerciseId, response.text);
  if (!learner.session?.openExercise?.response) {
    return draftEdits;
  }
  const sessionEdits = updateOpenExercise(learner, exerciseId, () => ({ response: undefined }));
  return mergeBatches(draftEdits, sessionEdits);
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
