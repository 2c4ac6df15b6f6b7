import { addDays, addMinutes } from 'date-fns';

import { createCard } from '@/dev/testing/fixtures';
import { TEST_START_TIME as NOW } from '@/dev/testing/test-services';

import { describeReviewState } from './review-state';

function createReviewCard(intervalDays: number, dueDate: Date) {
  return createCard({ state: 'review', intervalDays, dueAt: dueDate.getTime() });
}

test.each([
  [undefined, 'unseen', 'Practice it to start its reviews'],
  [createCard(), 'added', 'Waiting for its first review'],
  [createReviewCard(0.007, addMinutes(NOW, 10)), 'learning', 'Next review later today'],
  [createReviewCard(6, addMinutes(NOW, 10)), 'learning', 'Due for review now'],
  [createReviewCard(1, addDays(NOW, 1)), 'learning', 'Next review tomorrow'],
  [createReviewCard(21, addDays(NOW, 12)), 'mastered', 'Next review in 12 days'],
])('describes card %#', (card, stage, description) => {
  expect(describeReviewState(card, NOW)).toEqual({ stage, description });
});
