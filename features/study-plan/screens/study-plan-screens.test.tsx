import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchWithGuest, openTab, press, readStoredLearner } from '@/dev/testing/app-driver';
import { content } from '@/dev/testing/fixtures';
import type { TestServices } from '@/dev/testing/test-services';
import type { Settings } from '@/domain/learner/settings';

function createPlanSettings(examDate: string, acceptedOn = '2027-01-01'): Partial<Settings> {
  return { studyPlan: { examDate, level: 1, acceptedOn, remainingWordCount: 300 } };
}

describe('the study plan', () => {
  test('applies its pace and level only once it is accepted', async () => {
    const services = await launchWithGuest();
    await press(/Get a study plan/);
    await press(/^Level/);
    await press(/^HSK 4/, 'radio');
    await press('Choose exam date');
    await press('Next month');
    await press('Next month');
    await press('Monday 8 March 2027');
    expect(screen.getByLabelText('21 words a day')).toBeOnTheScreen();
    expect((await readStoredLearner(services)).settings.newWordsPerDay).toBe(5);

    await press('Start this plan');
    await press('Back');

    expect(await screen.findByRole('button', { name: '56 days to your exam, On track' })).toBeOnTheScreen();
    expect((await readStoredLearner(services)).settings).toMatchObject({ newWordsPerDay: 21, currentLevel: 4 });
  });

  test('says that a date is not realistic', async () => {
    await launchWithGuest();
    await press(/Get a study plan/);
    await press('Choose exam date');

    await press('Tuesday 12 January 2027');

    expect(screen.getByText(/you would meet only 60 of the 300 words left in HSK 1/)).toBeOnTheScreen();
  });

  test('is on track again after catching up', async () => {
    await launchWithGuest({ settings: createPlanSettings('2027-02-17') });
    await press('37 days to your exam, Behind');

    await press('Use 10 words a day');

    expect(screen.getByText('On track')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-11', /exam is today/, 'Your HSK 1 exam is today'],
    ['2027-01-04', /has passed/, /Your HSK 1 exam was set for Mon 4 Jan/],
    ['2032-01-11', '1,826 days to your exam, On track', 'HSK 1 · Sun 11 Jan 2032'],
  ])('has a screen for an exam on %s', async (examDate, cardName, text) => {
    await launchWithGuest({ settings: createPlanSettings(examDate) });

    await press(cardName);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('dates no checkpoint while it is paused', async () => {
    await launchWithGuest({ settings: { ...createPlanSettings('2027-06-17'), currentLevel: 2 } });

    await press(/days to your exam, Paused/);

    expect(screen.queryByText('Schedule')).toBeNull();
  });

  test('discards an unfinished edit when the screen is closed', async () => {
    await launchWithGuest({ settings: createPlanSettings('2027-02-17') });
    await press(/days to your exam/);
    await press('Change date or level');

    await openTab('Home');
    await press(/days to your exam/);

    expect(screen.getByText('37 days left')).toBeOnTheScreen();
  });
});

describe('the known-words check', () => {
  const units = content.getUnits(1).filter((unit) => !unit.isCheckpoint);

  async function openCheck(
    levelName: string | RegExp = 'HSK 1, 300 words to check, Your level',
  ): Promise<TestServices> {
    const services = await launchWithGuest();
    await press(/Get a study plan/);
    await press(/^Check the words you know/);
    await press(levelName);
    return services;
  }

  async function acceptUnits(unitCount: number): Promise<void> {
    for (let index = 0; index < unitCount; index += 1) {
      await waitFor(() => expect(screen.getByRole('button', { name: /^I know all/ })).toBeEnabled());
      await press(/^I know all/);
    }
  }

  async function readCardIds(services: TestServices): Promise<Set<string>> {
    return new Set((await readStoredLearner(services)).cards.getAll().map((card) => card.id));
  }

  function markFirstWordUnknown(): void {
    screen
      .getAllByRole('checkbox')
      .slice(0, 1)
      .forEach((tile) => fireEvent.press(tile));
  }

  test('accepts a whole unit with one press', async () => {
    const services = await openCheck();

    await acceptUnits(1);

    expect(await readCardIds(services)).toEqual(new Set(units[0]?.wordIds));
  });

  test('leaves a tapped word to the episodes', async () => {
    const services = await openCheck();

    markFirstWordUnknown();
    await press(/^I know the other/);

    expect(await readCardIds(services)).toEqual(new Set(units[0]?.wordIds.slice(1)));
  });

  test('skips a unit without saving anything', async () => {
    const services = await openCheck();

    await press('Skip this unit');

    expect(screen.getByRole('heading', { name: /^Unit 2 / })).toBeOnTheScreen();
    expect(await readCardIds(services)).toEqual(new Set());
  });

  test('accepts the rest of a level after three known units, except a tapped word', async () => {
    const services = await openCheck();
    await acceptUnits(3);
    markFirstWordUnknown();

    await press('Mark all');
    await press('Mark as known');

    expect(screen.getByLabelText('299 marked as known')).toBeOnTheScreen();
    expect((await readCardIds(services)).size).toBe(299);
  });

  test('does not offer to accept over 2,000 words at once', async () => {
    await openCheck(/^HSK 7/);

    await acceptUnits(3);

    expect(screen.queryByRole('button', { name: 'Mark all' })).toBeNull();
  });

  test('withdraws the offer to accept the rest after an unknown word', async () => {
    await openCheck();
    await acceptUnits(3);

    markFirstWordUnknown();
    await press(/^I know the other/);

    expect(screen.queryByRole('button', { name: 'Mark all' })).toBeNull();
  });
});

test('readiness says how to get an estimate', async () => {
  await launchWithGuest();
  await openTab('Practice');

  await press(/^Exam readiness/);

  expect(screen.getAllByText(/Answer 15 more new questions/)).toHaveLength(2);
});
