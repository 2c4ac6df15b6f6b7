import { createCard } from '@/dev/testing/fixtures';

import { gradeAnswer } from './grade-answer';

const CORRECT_ANSWER = { isCorrect: true, isHintUsed: false, durationMs: 5_000 };

test.each([
  ['a wrong answer', 'review', { isCorrect: false }, 1],
  ['a correct answer', 'review', {}, 4],
  ['an answer after a hint', 'review', { isHintUsed: true, durationMs: 1_000 }, 3],
  ['an answer that took over 15 seconds', 'review', { durationMs: 15_001 }, 3],
  ['a review answered within 3 seconds', 'review', { durationMs: 3_000 }, 5],
  ['a new word answered within 3 seconds', 'new', { durationMs: 1_000 }, 4],
] as const)('grades %s', (_name, state, answer, expectedGrade) => {
  expect(gradeAnswer(createCard({ state }), { ...CORRECT_ANSWER, ...answer })).toBe(expectedGrade);
});
