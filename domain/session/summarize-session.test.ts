import { createExerciseResponse } from '@/dev/testing/exercise-responses';
import { content } from '@/dev/testing/fixtures';
import { SessionDriver } from '@/dev/testing/session-driver';
import type { WritingExercise } from '@/domain/content/exercise';

import { answerItem } from './answer-item';
import { summarizeSession } from './summarize-session';

/** Answers as a signed-in learner, whose answer waits for the grader. */
function submitAnswer(interaction: WritingExercise['interaction'], isCorrect: boolean): SessionDriver {
  const exercise = content.getExercises(3).find((candidate) => candidate.interaction === interaction);
  if (!exercise) {
    throw new Error(`Level 3 has no exercise with interaction "${interaction}"`);
  }
  const answer = { response: createExerciseResponse(exercise, isCorrect), durationMs: 5_000, isHintUsed: false };
  return new SessionDriver()
    .start({ kind: 'retry', wordIds: [], exerciseIds: [exercise.id] })
    .apply((session, context) => answerItem(session, answer, { ...context, isSignedIn: true }));
}

test.each([
  ['character', true, 1],
  ['character', false, 0],
  ['sentence-order', true, 1],
  ['sentence-order', false, 0],
] as const)('scores a pending %s answer by the key (isCorrect: %s)', (interaction, isCorrect, expectedCount) => {
  const { session, learner } = submitAnswer(interaction, isCorrect);

  expect(summarizeSession(session, learner)).toMatchObject({ items: 1, correct: expectedCount });
});

test('gives no XP for a pending answer', () => {
  const { session, learner } = submitAnswer('character', true);

  expect(summarizeSession(session, learner)).toMatchObject({ xp: 0, ungradedCount: 1 });
});

test('leaves a pending composition out of accuracy', () => {
  const { session, learner } = submitAnswer('composition', true);

  expect(summarizeSession(session, learner).items).toBe(0);
});

test('prefers the grade to the key', () => {
  const { session, learner } = submitAnswer('sentence-order', false).apply((_session, context) => ({
    writingGrades: context.learner.writingGrades.getAll().map((grade) => ({ ...grade, status: 'graded', score: 90 })),
  }));

  expect(summarizeSession(session, learner)).toMatchObject({ correct: 1, xp: 10, ungradedCount: 0 });
});
