import { screen } from '@testing-library/react-native';

import { findStoredSession, launchWithGuest, openTab, press } from '@/dev/testing/app-driver';
import { content, createCard, createStat, getWord } from '@/dev/testing/fixtures';
import { launchEpisode, WORD_QUESTION } from '@/dev/testing/session-fixtures';
import { PRIMER_LESSONS } from '@/domain/primer/primer-lessons';

test('rolls over at midnight while it is open', async () => {
  const services = await launchWithGuest({ dailyStats: [createStat('2027-01-11', { xp: 30 })] });

  services.setNow(new Date('2027-01-12T00:00:01'));

  expect(await screen.findByLabelText('Daily goal: 0 of 20 XP')).toBeOnTheScreen();
});

test('says how many reviews remain beyond the round', async () => {
  await launchWithGuest({
    cards: content
      .getWordIds(2)
      .slice(0, 27)
      .map((id) => createCard({ id })),
  });

  expect(screen.getByText(/7 more due after this round/)).toBeOnTheScreen();
});

test('names the weakest section with its accuracy', async () => {
  await launchWithGuest({
    dailyStats: [createStat('2027-01-10', { sections: { reading: { items: 12, correct: 7 } } })],
  });

  expect(
    screen.getByRole('button', { name: 'Weakest section, Reading, 58% correct in the last 30 days' }),
  ).toBeOnTheScreen();
});

test('returns from a detail screen when its tab is pressed again', async () => {
  await launchWithGuest();
  await press(/^Next on your path/);

  await openTab('Home');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('offers the pinyin primer to a beginner', async () => {
  await launchWithGuest();

  await press(/^New to Chinese/);

  expect(await screen.findByText('The four tones')).toBeOnTheScreen();
});

test.each([
  [1, 1],
  [4, 0],
])('offers the rest of the primer after %i lessons', async (doneCount, expectedCardCount) => {
  const doneLessons = PRIMER_LESSONS.slice(0, doneCount);
  await launchWithGuest({
    unitProgress: doneLessons.map(({ id }) => ({ id, status: 'done', bestScore: 0, sittingCount: 0 })),
  });

  expect(screen.queryAllByText(`${doneCount} of 4 lessons done`)).toHaveLength(expectedCardCount);
});

test('offers to continue a half-done episode', async () => {
  await launchEpisode([WORD_QUESTION, WORD_QUESTION]);
  await press('朋友', 'radio');

  await press('Close');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('explains an ended streak and names the best one', async () => {
  await launchWithGuest({ dailyStats: ['2027-01-08', '2027-01-09'].map((date) => createStat(date, { xp: 20 })) });

  expect(screen.getByText(/^Your streak ended, but your best of 2 days stays. Earn 20 XP today/)).toBeOnTheScreen();
});

test.each([
  ['a new learner', []],
  ['a running streak', [createStat('2027-01-10', { xp: 20 })]],
])('mentions no ended streak for %s', async (_name, dailyStats) => {
  await launchWithGuest({ dailyStats });

  expect(screen.queryByText('Welcome back')).toBeNull();
});

test('offers another round of the reviews that remain after the episode', async () => {
  const wordId = getWord('朋友').id;
  const services = await launchWithGuest({
    cards: [createCard({ id: wordId, state: 'review', reps: 1, intervalDays: 1 })],
    dailyStats: [createStat('2027-01-11', { episodeCount: 1 })],
  });

  await press('Another round');

  expect((await findStoredSession(services)).items).toMatchObject([{ kind: 'word-question', wordId }]);
});
