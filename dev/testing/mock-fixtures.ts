import type { ExamSection, Exercise } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import { listMockPapers, startSitting } from '@/domain/exam/mock-papers';
import { resumeSitting, updateItem, type MockSitting } from '@/domain/exam/mock-sitting';
import { submitSection } from '@/domain/exam/mock-submission';
import { applyEdits, type Learner } from '@/domain/learner/learner';
import type { ItemResponse } from '@/domain/scoring/response';

import { content, createLearner, createRuleContext } from './fixtures';
import { TEST_START_TIME } from './test-services';

/** A sitting of the level's first paper that starts at `now`. */
export function createSitting(level: ExamLevel, sections: ExamSection[], now = TEST_START_TIME): MockSitting {
  const [paper] = listMockPapers({ level, sections }, createLearner(), content);
  if (!paper) {
    throw new Error(`Level ${level} has no paper with the sections ${sections.join(', ')}`);
  }
  return startSitting(paper, false, createRuleContext({ now }));
}

/** Sets the response of each item for which `getResponse` returns one. */
export function fillSitting(
  sitting: MockSitting,
  getResponse: (exercise: Exercise, itemIndex: number) => ItemResponse | undefined,
): MockSitting {
  const items = sitting.items.map((item, itemIndex) => {
    const exercise = content.findExercise(item.exerciseId);
    return { ...item, response: (exercise && getResponse(exercise, itemIndex)) ?? item.response };
  });
  return { ...sitting, items };
}

/** Points the item at `itemIndex` to an exercise that the bank does not have. */
export function withdrawItem(sitting: MockSitting, itemIndex: number): MockSitting {
  return updateItem(sitting, itemIndex, () => ({ exerciseId: `${sitting.level}-withdrawn` }));
}

/** Submits every section at `now`, and returns the learner with the result. */
export function submitSitting(sitting: MockSitting, now = TEST_START_TIME, isSignedIn = false): Learner {
  let learner = createLearner({ documents: { mockSitting: sitting } });
  while (learner.mockSitting && learner.mockSitting.phase.kind !== 'finished') {
    const context = createRuleContext({ learner, now, isSignedIn });
    learner = applyEdits(learner, submitSection(resumeSitting(learner.mockSitting, now), context), now);
  }
  return learner;
}
