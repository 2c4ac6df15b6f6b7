import { subDays } from 'date-fns';
import { range } from 'es-toolkit';

import { content, createCard, createLearner, createStat } from '@/dev/testing/fixtures';
import { toLocalDate } from '@/domain/calendar/local-date';
import type { ExamLevel } from '@/domain/content/level';
import type { MockResult } from '@/domain/exam/mock-result';
import type { Edits } from '@/domain/learner/learner';
import { EMPTY_RESPONSE } from '@/domain/scoring/response';

import { buildProgressData } from './progress-data';

const NOW = new Date('2027-01-11T09:00:00');

function buildData(edits: Edits, now = NOW) {
  return buildProgressData(createLearner(edits), content, now);
}

function createDay(age: number, replicaId: string, items: number, correct: number, minutes: number) {
  const date = toLocalDate(subDays(NOW, age));
  const xp = 10 * correct + 2 * (items - correct);
  return createStat(date, { id: `${date}_${replicaId}`, items, correct, minutes, xp });
}

function createMockResult(finishedAt: number, level: ExamLevel, verdicts: boolean[]): MockResult {
  return {
    id: `mock-${finishedAt}`,
    level,
    paperId: `${level}-paper-1`,
    finishedAt,
    sections: [{ section: 'reading', durationMs: 0 }],
    answers: [{ exerciseId: 'exercise', section: 'reading', type: 'R1', response: EMPTY_RESPONSE, verdicts }],
  };
}

describe('90 days over New Year, without Fridays or the week of 14 December, some days on two phones', () => {
  const dailyStats = range(90)
    .filter((age) => age % 7 !== 3 && (age < 22 || age > 28))
    .flatMap((age) => [
      createDay(age, 'first', 10 + (age % 5), 5 + (age % 6), 2.5 + (age % 3)),
      ...(age % 10 === 0 ? [createDay(age, 'second', 4, 1, 1)] : []),
    ]);
  const data = buildData({ dailyStats });

  test('plots the accuracy of every practiced week and no other', () => {
    expect(data.weeks.map(({ monday, accuracy }) => [monday, accuracy])).toEqual([
      ['2026-10-12', 32 / 48],
      ['2026-10-19', 43 / 77],
      ['2026-10-26', 49 / 70],
      ['2026-11-02', 50 / 77],
      ['2026-11-09', 44 / 75],
      ['2026-11-16', 44 / 73],
      ['2026-11-23', 43 / 77],
      ['2026-11-30', 44 / 74],
      ['2026-12-07', 50 / 77],
      ['2026-12-21', 44 / 73],
      ['2026-12-28', 43 / 77],
      ['2027-01-04', 43 / 70],
      ['2027-01-11', 6 / 14],
    ]);
  });

  test('leaves the width of the missed week between its neighbors', () => {
    expect(data.weeks.slice(-5).map(({ weekIndex }) => weekIndex)).toEqual([20, 22, 23, 24, 25]);
  });

  test('sums the last 30 days', () => {
    expect(data.activity).toMatchObject({ activeDayCount: 20, minutes: 72, itemCount: 248, accuracy: 146 / 248 });
  });

  test('counts the streaks and the XP of the whole history', () => {
    expect(data).toMatchObject({ streak: { current: 3, longest: 6 }, totalXp: 6044 });
  });
});

test.each([
  ['2027-04-05T02:30:00', '2027-03-07', '2027-04-05'],
  ['2027-04-26T02:30:00', '2027-03-28', '2027-04-26'],
  ['2026-11-01T23:59:00', '2026-10-03', '2026-11-01'],
])('lists 30 dates across a clock change at %s', (now, firstDate, lastDate) => {
  const dates = buildData({}, new Date(now)).activity.days.map(({ date }) => date);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([30, firstDate, lastDate]);
});

test('counts a day on which only the goal changed as neither active nor a point', () => {
  const data = buildData({ dailyStats: [createStat('2027-01-11')] });

  expect(data).toMatchObject({ weeks: [], activity: { activeDayCount: 0, accuracy: undefined } });
});

test('sums each section over the last 30 days only', () => {
  const dailyStats = ['2026-12-12', '2026-12-13', '2027-01-11'].map((date) =>
    createStat(date, { sections: { reading: { items: 4, correct: 3 } } }),
  );

  expect(buildData({ dailyStats }).sections).toContainEqual({ section: 'reading', items: 8, correct: 6 });
});

test('separates mastered words from words in learning', () => {
  const cards = content
    .getWordIds(1)
    .slice(0, 3)
    .map((id, index) => createCard({ id, intervalDays: 19 + index }));

  expect(buildData({ cards }).masteries[0]).toEqual({ level: 1, wordCount: 300, masteredCount: 1, learningCount: 2 });
});

test('plots the scored mocks of the latest level in order', () => {
  const mockResults = [
    createMockResult(4, 2, [true, true, true, false]),
    createMockResult(3, 2, []),
    createMockResult(2, 1, [true]),
    createMockResult(1, 2, [true, false]),
  ];

  expect(buildData({ mockResults }).mockScores.map(({ share }) => share)).toEqual([0.5, 0.75]);
});
