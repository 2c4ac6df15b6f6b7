import { pick } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import { applyEdits, mergeBatches, type Edits, type Learner, type RuleContext } from '@/domain/learner/learner';
import { celebrateMilestones } from '@/domain/progress/award-milestones';
import { findNewMilestones } from '@/domain/progress/find-new-milestones';
import { recordExerciseAnswer, recordPendingWriting, requiresGrader } from '@/domain/scoring/record-answer';
import { truncateResponse } from '@/domain/scoring/response';
import { scoreExercise } from '@/domain/scoring/score-exercise';

import { getTimeLimitMs } from './blueprint-section';
import type { MockResult } from './mock-result';
import { getRemainingMs, hasAnswer, updateItem, type MockItem, type MockSitting } from './mock-sitting';

export type MockContext = RuleContext & { learner: Learner; content: Content; isSignedIn: boolean };

type RecordedItem = { edits: Edits; outcome: NonNullable<MockItem['outcome']> };

export function saveSitting(sitting: MockSitting | null): Edits {
  return { documents: { mockSitting: sitting } };
}

/** Records the current item ahead of its section, for "Show answers as I go". */
export function checkCurrentItem(sitting: MockSitting, context: MockContext): Edits {
  const item = sitting.items[sitting.itemIndex];
  if (!item) {
    return {};
  }
  const { edits, outcome } = recordItem(item, context);
  return mergeBatches(edits, saveSitting(updateItem(sitting, sitting.itemIndex, () => ({ outcome }))));
}

/** Records the current section, then pauses before the next one or, after the last, stores the result. */
export function submitSection(sitting: MockSitting, context: MockContext): Edits {
  const { level, section } = sitting;
  let { learner } = context;
  let edits: Edits = {};
  const items = sitting.items.map((item) => {
    if (item.section !== section) {
      return item;
    }
    // Each answer adds to today's statistic, so it must see the edits of the answers before it.
    const recordedItem = recordItem(item, { ...context, learner });
    learner = applyEdits(learner, recordedItem.edits, context.now);
    edits = mergeBatches(edits, recordedItem.edits);
    return { ...item, outcome: recordedItem.outcome };
  });
  const durationMs = getTimeLimitMs(level, section) - getRemainingMs(sitting, context.now);
  const submittedSitting = {
    ...sitting,
    items,
    submittedSections: [...sitting.submittedSections, { section, durationMs }],
  };
  const nextItem = items.find((item) => !item.outcome);
  if (!nextItem) {
    return mergeBatches(edits, finishSitting(submittedSitting, { ...context, learner }));
  }
  return mergeBatches(
    edits,
    saveSitting({
      ...submittedSitting,
      section: nextItem.section,
      itemIndex: items.indexOf(nextItem),
      phase: { kind: 'paused', remainingMs: getTimeLimitMs(level, nextItem.section) },
    }),
  );
}

/** A blank item scores 0 in the mock, but records no attempt: submitting an empty paper must not earn XP. */
function recordItem(item: MockItem, context: MockContext): RecordedItem {
  const exercise = context.content.findExercise(item.exerciseId);
  if (item.outcome || item.isSkipped || !exercise) {
    return { edits: {}, outcome: item.outcome ?? { verdicts: [] } };
  }
  const { response, durationMs } = item;
  const answer = { exercise, response, durationMs, mode: 'mock' as const };
  if (hasAnswer(item) && requiresGrader(exercise, answer.mode, context.isSignedIn)) {
    const gradedAttemptId = context.createId();
    return {
      edits: recordPendingWriting(context.learner, gradedAttemptId, answer, context.now),
      outcome: { verdicts: [], gradedAttemptId },
    };
  }
  return {
    edits: hasAnswer(item) ? recordExerciseAnswer(context.learner, answer, context) : {},
    outcome: { verdicts: scoreExercise(exercise, response) },
  };
}

function finishSitting(sitting: MockSitting, { learner, content, now }: MockContext): Edits {
  const result: MockResult = {
    ...pick(sitting, ['id', 'level', 'paperId']),
    finishedAt: now.getTime(),
    sections: sitting.submittedSections,
    answers: sitting.items.map((item) => ({
      ...pick(item, ['exerciseId', 'section', 'type', 'questionCount']),
      response: truncateResponse(item.response),
      verdicts: [],
      ...item.outcome,
    })),
  };
  const newMilestones = sitting.items.some(hasAnswer) ? findNewMilestones(learner, content, now) : [];
  const { milestones, edits } = celebrateMilestones(learner, newMilestones, now);
  return mergeBatches(edits, {
    mockResults: [result],
    ...saveSitting({ ...sitting, phase: { kind: 'finished', milestones } }),
  });
}
