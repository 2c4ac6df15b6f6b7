import { screen } from '@testing-library/react-native';

import { launchWithGuest, openTab, press } from '@/dev/testing/app-driver';
import { content, createCard, createStat } from '@/dev/testing/fixtures';

const PRACTICE = { items: 10, correct: 8, xp: 84, minutes: 4 };

test('asks for more practice while only one week has answers', async () => {
  await launchWithGuest({ dailyStats: [createStat('2027-01-11', PRACTICE)] });

  await openTab('Progress');

  expect(screen.getByText('Practice a few days to see a trend')).toBeOnTheScreen();
  expect(screen.getByText('The line starts in your second week of practice.')).toBeOnTheScreen();
});

test('charts two weeks without the empty week between them', async () => {
  await launchWithGuest({
    dailyStats: [createStat('2026-12-31', { ...PRACTICE, correct: 6 }), createStat('2027-01-11', PRACTICE)],
  });

  await openTab('Progress');

  expect(screen.getByLabelText('Accuracy by week: 28 Dec 60%, 11 Jan 80%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Up 20 points')).toBeOnTheScreen();
});

test('does not round 299 of 300 mastered words up to 100%', async () => {
  await launchWithGuest({
    cards: content.getWordIds(1).map((id, index) => createCard({ id, intervalDays: index === 0 ? 1 : 30 })),
  });

  await openTab('Progress');

  expect(screen.getByLabelText('HSK 1: 99%, 299 of 300 · 1 learning')).toBeOnTheScreen();
});

test('lists the last 30 days one by one', async () => {
  await launchWithGuest({ dailyStats: [createStat('2027-01-09', PRACTICE)] });
  await openTab('Progress');

  await press(/Day by day$/);

  expect(screen.getByText('10 items · 80% correct · 4 min')).toBeOnTheScreen();
  expect(screen.getAllByText('No practice')).toHaveLength(29);
});

test('lists earned milestones and those still to earn at any level', async () => {
  await launchWithGuest({ milestones: [{ id: 'first-session', achievedAt: Date.parse('2027-01-02T12:00:00') }] });
  await openTab('Progress');

  await press('Milestones, 1 earned');
  await press('HSK 2');

  expect(screen.getByText('Earned 2 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('HSK 2 checkpoint 1')).toBeOnTheScreen();
  expect(screen.getByText('0 / 100')).toBeOnTheScreen();
});
