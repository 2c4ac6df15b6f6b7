import { listSampleAnswers } from '@/dev/grader/sample-answers';
import type { Content } from '@/domain/content/content';
import type { WritingExercise } from '@/domain/content/exercise';
import { updateItem } from '@/domain/exam/mock-sitting';
import { createTextResponse } from '@/domain/scoring/response';
import { isWritingExercise } from '@/domain/scoring/score-exercise';
import { findCurrentOutcome } from '@/domain/session/session';
import { saveDraft } from '@/domain/writing/save-draft';
import type { Services } from '@/services/services';
import { openActiveLearner } from '@/stores/account/active-account';
import { createContentStore } from '@/stores/content-store';
import { requireSaved } from '@/stores/learner-store';
import { createSessionActions } from '@/stores/session-actions';

export function getDefaultComposition(content: Content): WritingExercise {
  const exercise = content.getExercises(3).find((candidate) => candidate.interaction === 'composition');
  if (!exercise) {
    throw new Error('Level 3 has no composition');
  }
  return exercise;
}

/** Stores the sample with `label` as the draft of the open writing item. Without one, it opens a composition. */
export async function fillSampleAnswer(services: Services, label: string): Promise<void> {
  const { learnerStore } = await openActiveLearner(services);
  const contentStore = createContentStore(services.bundledContent);
  const { content } = contentStore.getState();
  const { learner } = learnerStore.getState();
  const { session, mockSitting } = learner;

  function findWritingExercise(exerciseId = ''): WritingExercise | undefined {
    const exercise = content.findExercise(exerciseId);
    return exercise && isWritingExercise(exercise) ? exercise : undefined;
  }

  function getSampleText(exercise: WritingExercise): string {
    return listSampleAnswers(exercise).find((sample) => sample.label === label)?.text ?? '';
  }

  if (mockSitting?.phase.kind === 'running') {
    const exercise = findWritingExercise(mockSitting.items[mockSitting.itemIndex]?.exerciseId);
    if (!exercise) {
      throw new Error('Go to a writing item of the mock exam first.');
    }
    const response = createTextResponse(getSampleText(exercise));
    learnerStore.edit({
      documents: { mockSitting: updateItem(mockSitting, mockSitting.itemIndex, () => ({ response })) },
    });
  } else {
    const item = session && !findCurrentOutcome(session) ? session.items[session.index] : undefined;
    const openExercise = item?.kind === 'exercise' ? findWritingExercise(item.exerciseId) : undefined;
    const exercise = openExercise ?? getDefaultComposition(content);
    if (!openExercise) {
      const { openSession } = createSessionActions(services, learnerStore, contentStore);
      openSession({ kind: 'retry', wordIds: [], exerciseIds: [exercise.id] });
    }
    learnerStore.edit(saveDraft(learner, exercise.id, getSampleText(exercise)));
  }
  await requireSaved(learnerStore);
}
