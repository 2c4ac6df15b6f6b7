import { content, createCard, createLearner, createStat } from '@/dev/testing/fixtures';

import { measureMilestones } from './measure-milestones';

const NOW = new Date('2027-01-11T12:00:00');

test('counts the current streak and not an earlier, longer one', () => {
  const dailyStats = ['04', '05', '06', '10', '11'].map((day) => createStat(`2027-01-${day}`, { xp: 80 }));

  const progressById = measureMilestones(createLearner({ dailyStats }), content, NOW);

  expect(progressById.get('streak-7')).toEqual({ count: 2, targetCount: 7 });
});

test.each([
  ['mastery-1-50', { count: 150, targetCount: 150 }],
  ['mastery-1-100', { count: 160, targetCount: 300 }],
  ['mastery-2-50', { count: 0, targetCount: 100 }],
])('measures %s with 160 mastered words of HSK 1 as %j', (id, expected) => {
  const cards = content
    .getWordIds(1)
    .map((wordId, index) => createCard({ id: wordId, intervalDays: index < 160 ? 30 : 1 }));

  expect(measureMilestones(createLearner({ cards }), content, NOW).get(id)).toEqual(expected);
});
