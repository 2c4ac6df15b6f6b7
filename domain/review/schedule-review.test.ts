import { addDays } from 'date-fns';
import * as fc from 'fast-check';

import { createCard } from '@/dev/testing/fixtures';

import { isCardDue, type Card } from './card';
import { createKnownCard, scheduleReview, type Grade } from './schedule-review';

const NOW = new Date('2027-01-11T09:00:00');

function reviewWhenDue(card: Card, grade: Grade): Card {
  return scheduleReview(card, grade, new Date(card.dueAt));
}

test('grows the interval to 1, 6 and then 15 days', () => {
  const first = reviewWhenDue(createCard(), 4);
  const second = reviewWhenDue(first, 4);
  const third = reviewWhenDue(second, 4);

  expect([first, second, third].map((card) => card.intervalDays)).toEqual([1, 6, 15]);
});

test.each([
  [5, 2.6],
  [4, 2.5],
  [3, 2.36],
  [1, 1.96],
] as const)('changes ease 2.5 with grade %d to %d', (grade, expectedEase) => {
  expect(scheduleReview(createCard(), grade, NOW).ease).toBe(expectedEase);
});

test('computes the interval with the ease from before the answer', () => {
  const card = createCard({ state: 'review', reps: 2, intervalDays: 10, ease: 2 });

  expect(scheduleReview(card, 5, NOW).intervalDays).toBe(20);
});

test('brings a lapsed card back in 10 minutes', () => {
  expect(scheduleReview(createCard(), 1, NOW).dueAt).toBe(new Date('2027-01-11T09:10:00').getTime());
});

test('resets reps on a lapse', () => {
  expect(scheduleReview(createCard({ state: 'review', reps: 4 }), 2, NOW).reps).toBe(0);
});

test('leaves a review card unchanged when it is passed before it is due', () => {
  const card = createKnownCard('word', NOW);

  expect(scheduleReview(card, 5, addDays(NOW, 5))).toBe(card);
});

test('lapses a review card that is missed before it is due', () => {
  expect(scheduleReview(createKnownCard('word', NOW), 1, NOW).state).toBe('relearning');
});

test('makes a word learned on Monday at 22:00 due on Tuesday at 07:30', () => {
  const card = scheduleReview(createCard(), 4, new Date('2027-01-11T22:00:00'));

  expect(isCardDue(card, new Date('2027-01-12T07:30:00'))).toBe(true);
});

test('does not make a word learned on Monday due again that Monday', () => {
  const card = scheduleReview(createCard(), 4, new Date('2027-01-11T00:10:00'));

  expect(isCardDue(card, new Date('2027-01-11T23:59:00'))).toBe(false);
});

test('does not make a lapsed card due before its 10 minutes are over', () => {
  expect(isCardDue(scheduleReview(createCard(), 1, NOW), new Date('2027-01-11T09:09:00'))).toBe(false);
});

const gradeHistory = fc.array(fc.constantFrom<Grade>(0, 1, 2, 3, 4, 5), { minLength: 1, maxLength: 40 });

test('never lets ease fall below 1.3', () => {
  fc.assert(
    fc.property(gradeHistory, (grades) => grades.reduce(reviewWhenDue, createCard()).ease >= 1.3),
    { seed: 1 },
  );
});

test('always schedules the next review after the answer', () => {
  fc.assert(
    fc.property(gradeHistory, fc.constantFrom<Grade>(0, 3, 5), (grades, lastGrade) => {
      const card = grades.reduce(reviewWhenDue, createCard());
      return reviewWhenDue(card, lastGrade).dueAt > card.dueAt;
    }),
    { seed: 1 },
  );
});
