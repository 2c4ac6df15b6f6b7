import { screen } from '@testing-library/react-native';

import { launchWithGuest, press } from '@/dev/testing/app-driver';
import { createCard, createStat } from '@/dev/testing/fixtures';
import { answerCurrentItem, finishSession } from '@/dev/testing/player-driver';
import { scheduleReview } from '@/domain/review/schedule-review';

const NOW = new Date('2027-01-11T09:00:00');

function createGoalDays(dates: string[]) {
  return dates.map((date) => createStat(date, { xp: 20 }));
}

test('acceptance 2: a new card answered with grade 4 is due tomorrow, with an interval of 1 day', () => {
  const card = scheduleReview(createCard(), 4, NOW);

  expect(card).toMatchObject({ intervalDays: 1, dueAt: new Date('2027-01-12T09:00:00').getTime() });
});

test('acceptance 3: a card with ease 1.3 answered with grade 0 keeps its ease and lapses', () => {
  const card = scheduleReview(createCard({ ease: 1.3, state: 'review', lapses: 2 }), 0, NOW);

  expect(card).toMatchObject({ ease: 1.3, state: 'relearning', lapses: 3 });
});

test('acceptance 4: earning the daily goal of 20 XP extends a streak of 3 to 4', async () => {
  const services = await launchWithGuest({
    dailyStats: createGoalDays(['2027-01-08', '2027-01-09', '2027-01-10']),
    settings: { newWordsPerDay: 0 },
  });

  await press('Start');
  await answerCurrentItem(services, true);
  await press('Next');
  await answerCurrentItem(services, true);
  await press('Next');
  await press('Done');

  expect(screen.getByLabelText('Streak: 4 days')).toBeOnTheScreen();
});

test('acceptance 5: a streak of 5 that was last active two days ago shows 0', async () => {
  await launchWithGuest({
    dailyStats: createGoalDays(['2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08', '2027-01-09']),
  });

  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
});

test('offers the words of the first episode as reviews on the next day, without a network', async () => {
  const services = await launchWithGuest();
  services.setOnline(false);
  await press('Start');
  await finishSession(services);
  await press('Done');

  services.setNow(new Date('2027-01-12T07:30:00'));

  expect(await screen.findByText('5 reviews · 5 new · 2 exam items')).toBeOnTheScreen();
});
