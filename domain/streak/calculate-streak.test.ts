import { createStat } from '@/dev/testing/fixtures';
import { sumStatsByDate } from '@/domain/learner/daily-stat';

import { calculateStreak, joinCurrentRuns } from './calculate-streak';

function calculateForGoalDates(dates: string[], today: string) {
  return calculateStreak(sumStatsByDate(dates.map((date) => createStat(date, { xp: 20 }))), today);
}

test('counts three days across the change to daylight saving time', () => {
  expect(calculateForGoalDates(['2027-03-27', '2027-03-28', '2027-03-29'], '2027-03-29').current).toBe(3);
});

test('counts across a year boundary', () => {
  expect(calculateForGoalDates(['2026-12-31', '2027-01-01'], '2027-01-01').current).toBe(2);
});

test('stays alive through today when yesterday met the goal', () => {
  expect(calculateForGoalDates(['2027-01-09', '2027-01-10'], '2027-01-11').current).toBe(2);
});

test('keeps the longest run after a missed day', () => {
  const streak = calculateForGoalDates(['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-05'], '2027-01-05');

  expect(streak).toEqual({ current: 1, longest: 3, lastActiveDate: '2027-01-05' });
});

test('ignores a day below its goal', () => {
  expect(calculateStreak(sumStatsByDate([createStat('2027-01-11', { xp: 18 })]), '2027-01-11').current).toBe(0);
});

test('adds up the XP of two devices on one day', () => {
  const stats = [createStat('2027-01-11', { id: 'a', xp: 10 }), createStat('2027-01-11', { id: 'b', xp: 10 })];

  expect(calculateStreak(sumStatsByDate(stats), '2027-01-11').current).toBe(1);
});

test('ignores a detached day in the future', () => {
  expect(calculateForGoalDates(['2027-01-10', '2027-01-11', '2027-06-01'], '2027-01-11').current).toBe(2);
});

test.each([
  ['ends on the same day', '2027-01-11', 14, 40],
  ['ends 2 days earlier', '2027-01-09', 14, 42],
  ['ends before a missed day', '2027-01-07', 3, 3],
])('joins an earlier run of 40 days that %s', (_title, lastActiveDate, recentLength, expectedLength) => {
  const recent = { current: recentLength, longest: recentLength, lastActiveDate: '2027-01-11' };

  expect(joinCurrentRuns(recent, { current: 40, longest: 40, lastActiveDate })).toBe(expectedLength);
});
