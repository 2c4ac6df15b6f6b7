import { createLearner, createStat } from '@/dev/testing/fixtures';

import { changeSettings } from './change-settings';
import { applyEdits, type Learner } from './learner';
import { getTodayTotal } from './today-stat';

const NOW = new Date('2027-01-11T09:00:00');

function changeGoal(learner: Learner, dailyGoalXp: 10 | 20 | 50): Learner {
  return applyEdits(learner, changeSettings(learner, { dailyGoalXp }, NOW), NOW);
}

test('keeps the lower goal for the day on which the goal is raised', () => {
  expect(getTodayTotal(changeGoal(createLearner(), 50), NOW).goalXp).toBe(20);
});

test('applies a lowered goal at once', () => {
  expect(getTodayTotal(changeGoal(createLearner(), 10), NOW).goalXp).toBe(10);
});

test('leaves the goal of an earlier day unchanged', () => {
  const learner = changeGoal(createLearner({ dailyStats: [createStat('2027-01-10', { id: 'yesterday' })] }), 10);

  expect(learner.dailyStats.get('yesterday')?.goalXp).toBe(20);
});
