import { subDays } from 'date-fns';

import { content, createLearner } from '@/dev/testing/fixtures';
import { createGrade, createResult, getExercise, listExercises } from '@/dev/testing/result-fixtures';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import type { MockResult } from '@/domain/exam/mock-result';
import type { Edits } from '@/domain/learner/learner';
import { createSelectionResponse } from '@/domain/scoring/response';

import { estimateReadiness } from './estimate-readiness';
import { estimateScore } from './estimate-score';
import { listFirstAttempts } from './first-attempts';

/** One HSK 4 result that holds `questionCount` answers. */
function createAnswers(type: string, correctCount: number, questionCount: number, now = TEST_START_TIME) {
  return createResult({ ...getExercise(4, type), questionCount }, correctCount, now);
}

function estimateReadinessAfter(edits: Edits) {
  return estimateReadiness(4, createLearner(edits), content, TEST_START_TIME);
}

function createMock(selections: (number | null)[]): MockResult {
  return {
    id: 'mock',
    level: 4,
    paperId: '4-paper-1',
    finishedAt: TEST_START_TIME.getTime(),
    sections: [{ section: 'listening', durationMs: 1 }],
    answers: selections.map((selection, index) => ({
      exerciseId: `4-item-${index}`,
      section: 'listening',
      type: 'L1',
      response: createSelectionResponse([selection]),
      verdicts: [selection !== null],
    })),
  };
}

test('gives the Wilson interval of 30 correct answers in 60', () => {
  const scores = Array.from({ length: 60 }, (_, index) => index % 2);

  expect(estimateScore([{ weight: 1, scores }])).toEqual({ score: 50, low: 38, high: 62 });
});

test('asks a new learner for 15 answers and names no question type', () => {
  const { sections, largestLoss } = estimateReadinessAfter({});

  expect(sections[0]).toMatchObject({ section: 'listening', kind: 'unmeasured', missingAnswerCount: 15 });
  expect(largestLoss).toBeUndefined();
});

test('asks for the question type that has no answers', () => {
  const [listening] = estimateReadinessAfter({ exerciseResults: [createAnswers('L1', 40, 40)] }).sections;

  expect(listening).toMatchObject({ kind: 'unmeasured', missingAnswerCount: 3, nextPart: { id: 'L2' } });
});

test('names the type that loses the most points, not the least accurate one', () => {
  const exerciseResults = [createAnswers('R1', 18, 20), createAnswers('R2', 10, 20), createAnswers('R3', 8, 20)];

  expect(estimateReadinessAfter({ exerciseResults }).largestLoss?.part.id).toBe('R2');
});

test('ignores answers that are older than 60 days', () => {
  const exerciseResults = [createAnswers('L1', 20, 20, subDays(TEST_START_TIME, 61))];

  expect(estimateReadinessAfter({ exerciseResults }).sections[0]?.answerCount).toBe(0);
});

test('is not raised by repeating an item', () => {
  const exercise = getExercise(4, 'L1');
  const result = createResult(exercise, 1, TEST_START_TIME, createResult(exercise, 0));

  expect(listFirstAttempts(4, createLearner({ exerciseResults: [result] }), content)[0]?.scores).toEqual([0]);
});

test('scores writing by the first grade of each composition', () => {
  const exercises = [...listExercises(4, 'W1').slice(0, 10), ...listExercises(4, 'W2').slice(0, 2)];
  const writingGrades = exercises.flatMap((exercise) => [
    createGrade(exercise, 70, subDays(TEST_START_TIME, 1)),
    createGrade(exercise, 100),
  ]);

  expect(estimateReadinessAfter({ writingGrades }).sections[2]).toMatchObject({
    answerCount: 12,
    estimate: { score: 70 },
  });
});

test('counts an item left blank in a mock as wrong', () => {
  const attempts = listFirstAttempts(4, createLearner({ mockResults: [createMock([0, 0, null])] }), content);

  expect(attempts).toMatchObject([{ exerciseId: '4-item-2', scores: [0] }]);
});

test('ignores the blanks of an abandoned mock section', () => {
  expect(listFirstAttempts(4, createLearner({ mockResults: [createMock([0, null, null])] }), content)).toEqual([]);
});
