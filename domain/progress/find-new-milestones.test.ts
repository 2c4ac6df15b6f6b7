import { subDays } from 'date-fns';
import { range } from 'es-toolkit';

import { content, createCard, createLearner, createStat } from '@/dev/testing/fixtures';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import { toLocalDate } from '@/domain/calendar/local-date';
import type { DailyStat } from '@/domain/learner/daily-stat';
import type { Edits } from '@/domain/learner/learner';
import type { Card } from '@/domain/review/card';

import { findNewMilestones } from './find-new-milestones';

/** The learner already holds "First session". */
function findNewMilestoneIds({ milestones = [], ...edits }: Edits): string[] {
  const learner = createLearner({ ...edits, milestones: [{ id: 'first-session', achievedAt: 0 }, ...milestones] });
  return findNewMilestones(learner, content, TEST_START_TIME).map(({ id }) => id);
}

/** Each offset is a number of days before today. The daily goal is 20 XP. */
function createStats(dayOffsets: number[], xp = 20): DailyStat[] {
  return dayOffsets.map((dayOffset) => createStat(toLocalDate(subDays(TEST_START_TIME, dayOffset)), { xp }));
}

function createLevelOneCards(cardCount: number, intervalDays = 21): Card[] {
  return content
    .getWordIds(1)
    .slice(0, cardCount)
    .map((id) => createCard({ id, state: 'review', intervalDays }));
}

describe('streak milestones', () => {
  test.each([
    [6, []],
    [7, ['streak-7']],
    [29, ['streak-7']],
    [30, ['streak-7', 'streak-30']],
  ])('%i consecutive days award %j', (dayCount, expectedIds) => {
    expect(findNewMilestoneIds({ dailyStats: createStats(range(dayCount)) })).toEqual(expectedIds);
  });

  test('are not awarded for 7 days that a day below the goal interrupts', () => {
    const dailyStats = [...createStats([0, 1, 2, 4, 5, 6, 7]), ...createStats([3], 18)];

    expect(findNewMilestoneIds({ dailyStats })).toEqual([]);
  });

  test('are awarded for a streak that has since ended', () => {
    expect(findNewMilestoneIds({ dailyStats: createStats(range(10, 17)) })).toEqual(['streak-7']);
  });

  test('are awarded once', () => {
    const milestones = [{ id: 'streak-7', achievedAt: 0 }];

    expect(findNewMilestoneIds({ dailyStats: createStats(range(30)), milestones })).toEqual(['streak-30']);
  });
});

describe('mastery milestones', () => {
  test.each([
    [149, []],
    [150, ['mastery-1-50']],
    [299, ['mastery-1-50']],
    [300, ['mastery-1-50', 'mastery-1-100']],
  ])('%i mastered words of the 300 of HSK 1 award %j', (cardCount, expectedIds) => {
    expect(findNewMilestoneIds({ cards: createLevelOneCards(cardCount) })).toEqual(expectedIds);
  });

  test('are not awarded for intervals of 20 days', () => {
    expect(findNewMilestoneIds({ cards: createLevelOneCards(300, 20) })).toEqual([]);
  });

  test('are awarded once', () => {
    const milestones = [{ id: 'mastery-1-50', achievedAt: 0 }];

    expect(findNewMilestoneIds({ cards: createLevelOneCards(300), milestones })).toEqual(['mastery-1-100']);
  });
});
