import { createLearner } from '@/dev/testing/fixtures';
import { createTextResponse, EMPTY_RESPONSE } from '@/domain/scoring/response';

import type { MockAnswer } from './mock-result';
import { scoreMockAnswers } from './score-mock';

const BLANK: MockAnswer = {
  exerciseId: '4-a',
  section: 'writing',
  type: 'W1',
  response: EMPTY_RESPONSE,
  verdicts: [false],
};
const CORRECT: MockAnswer = { ...BLANK, response: createTextResponse('好'), verdicts: [true] };
const PENDING: MockAnswer = { ...CORRECT, verdicts: [], gradedAttemptId: 'pending' };

test('gives no score while the only answers given await their grades', () => {
  expect(scoreMockAnswers([PENDING, PENDING, BLANK], createLearner())).toBeUndefined();
});

test('weighs a blank as one of all the questions while grades are pending', () => {
  expect(scoreMockAnswers([CORRECT, PENDING, PENDING, BLANK], createLearner())).toBe(75);
});

test('scores a section that was left blank as 0', () => {
  expect(scoreMockAnswers([BLANK, BLANK], createLearner())).toBe(0);
});
