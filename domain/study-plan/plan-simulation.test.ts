import { mean } from 'es-toolkit';

import { content } from '@/dev/testing/fixtures';
import { simulatePlan } from '@/dev/testing/simulate-plan';
import { toLocalDate } from '@/domain/calendar/local-date';
import { buildPath } from '@/domain/unit-path/build-path';

const MISSED_DAY_INDEXES = [4, 11, 12, 26, 40];

describe('a simulated HSK 4 learner with 56 days, 85% accuracy and 5 missed days', () => {
  const { proposal, days, learner } = simulatePlan({
    level: 4,
    dayCount: 56,
    accuracy: 0.85,
    missedDayIndexes: MISSED_DAY_INDEXES,
    seed: 'a',
  });

  test('has met all 1,000 words before the exam', () => {
    expect(content.getWordIds(4).filter((wordId) => learner.cards.has(wordId))).toHaveLength(1000);
  });

  test('has finished every grammar point and checkpoint', () => {
    expect(buildPath(learner, content, 4).filter((step) => step.status !== 'done')).toEqual([]);
  });

  test('has taken the 3 papers a week apart, before the exam on 8 March', () => {
    const sittings = learner.mockResults
      .getAll()
      .map(({ paperId, finishedAt }) => `${paperId} ${toLocalDate(finishedAt)}`);

    expect(sittings.sort()).toEqual(['4-paper-1 2027-02-19', '4-paper-2 2027-02-26', '4-paper-3 2027-03-05']);
  });

  test('has drilled on every second day that was not missed and had no mock', () => {
    const drilledDays = days.filter((day) => day.taskKinds.includes('drill'));

    expect(drilledDays).toHaveLength(23);
  });

  test('has no overdue review two days after a missed day', () => {
    expect(days[12]?.overdueCount).toBeGreaterThan(0);
    expect(MISSED_DAY_INDEXES.map((dayIndex) => days[dayIndex + 2]?.overdueCount)).toEqual([0, 0, 0, 0, 0]);
  });

  test('is behind after two missed days, and on track again a day later', () => {
    expect([days[13]?.statusKind, days[14]?.statusKind]).toEqual(['behind', 'on-track']);
  });

  test('spends within 15% of the promised minutes', () => {
    const minutes = mean(days.map((day) => day.minutes).filter((dayMinutes) => dayMinutes > 0));

    expect(Math.abs(minutes / proposal.minutesPerDay - 1)).toBeLessThan(0.15);
  });
});
