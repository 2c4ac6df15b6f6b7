import { addMinutes } from 'date-fns';
import { sumBy } from 'es-toolkit';

import { createKeyResponse } from '@/dev/testing/exercise-responses';
import { content, createLearner } from '@/dev/testing/fixtures';
import { createSitting, fillSitting, submitSitting } from '@/dev/testing/mock-fixtures';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import { EXAM_SECTIONS, type ExamSection } from '@/domain/content/exercise';
import type { Learner } from '@/domain/learner/learner';

import { skipRemainingListening } from './mock-audio';
import { listMockPapers, recommendPaper } from './mock-papers';
import { formatQuestionRange, numberQuestions } from './mock-questions';
import { getRemainingMs, moveToItem, pauseSitting, resumeSitting } from './mock-sitting';

function findRecommendedPaperId(learner: Learner, sections: ExamSection[]): string | undefined {
  return recommendPaper(listMockPapers({ level: 2, sections }, learner, content))?.id;
}

test.each([
  [1, 40],
  [2, 60],
  [3, 70],
  [4, 70],
  [5, 72],
  [6, 82],
] as const)('a whole level %i paper has %i questions', (level, expectedCount) => {
  expect(sumBy(createSitting(level, [...EXAM_SECTIONS]).items, (item) => item.questionCount)).toBe(expectedCount);
});

test.each([
  [5, 12],
  [60, 0],
  [-60, 17],
])('%i minutes into level 2 listening, %i minutes remain', (elapsedMinutes, expectedMinutes) => {
  const remainingMs = getRemainingMs(createSitting(2, ['listening']), addMinutes(TEST_START_TIME, elapsedMinutes));

  expect(remainingMs).toBe(expectedMinutes * 60_000);
});

test('does not count the time of a pause', () => {
  const pausedSitting = pauseSitting(createSitting(2, ['listening']), addMinutes(TEST_START_TIME, 5));

  const sitting = resumeSitting(pausedSitting, addMinutes(TEST_START_TIME, 600));

  expect(getRemainingMs(sitting, addMinutes(TEST_START_TIME, 602))).toBe(600_000);
});

test('does not move to an item of another section', () => {
  const sitting = createSitting(2, ['listening', 'reading']);

  expect(moveToItem(sitting, sitting.items.length - 1).itemIndex).toBe(0);
});

test('numbers the questions of a set within its section', () => {
  const { items } = createSitting(2, ['listening', 'reading']);
  const itemIndex = items.findIndex((item) => item.type === 'R2');

  expect(formatQuestionRange(numberQuestions(items, 'reading'), itemIndex)).toBe('Questions 6–10 of\u00a025');
});

test('skips only the listening items that have no answer', () => {
  const sitting = fillSitting(createSitting(1, ['listening', 'reading']), (exercise, itemIndex) =>
    itemIndex === 0 ? createKeyResponse(exercise) : undefined,
  );

  const skippedItems = skipRemainingListening(sitting).items.filter((item) => item.isSkipped);

  expect(sumBy(skippedItems, (item) => item.questionCount)).toBe(19);
});

test('recommends a paper whose requested sections are unseen', () => {
  const learner = submitSitting(createSitting(2, ['reading']));

  expect(findRecommendedPaperId(createLearner(), ['reading'])).toBe('2-paper-1');
  expect(findRecommendedPaperId(learner, ['listening'])).toBe('2-paper-1');
  expect(findRecommendedPaperId(learner, ['listening', 'reading'])).toBe('2-paper-2');
});
