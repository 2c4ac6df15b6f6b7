import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchWithGuest, openTab, press, readStoredLearner } from '@/dev/testing/app-driver';
import { content, createCard, createStat } from '@/dev/testing/fixtures';
import { createResult, getExercise } from '@/dev/testing/result-fixtures';
import { createTestServices, type TestServices } from '@/dev/testing/test-services';
import type { Settings } from '@/domain/learner/settings';
import type { Reminder } from '@/domain/reminder/build-reminders';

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

    expect(screen.getByText(/you would meet only 60 of the 300 HSK 1 words/)).toBeOnTheScreen();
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

test('My mistakes says which words qualify while it lists none', async () => {
  await launchWithGuest({ cards: [createCard({ lapses: 2 })] });
  await openTab('Practice');

  await press(/^My mistakes/);

  expect(screen.getByRole('radio', { name: 'Hard words · 0' })).toBeOnTheScreen();
  expect(screen.getByText(/words that you missed 3 times or more/)).toBeOnTheScreen();
});

test('readiness says how to get an estimate', async () => {
  await launchWithGuest();
  await openTab('Practice');

  await press(/^Exam readiness/);

  expect(screen.getAllByText(/Answer 15 more new questions/)).toHaveLength(2);
});

test('a mistake shows its explanation and can be retried', async () => {
  const exercise = getExercise(1, 'R4');
  const services = await launchWithGuest({ exerciseResults: [createResult(exercise, 0)] });
  await openTab('Practice');
  await press(/^My mistakes/);
  await press(/HSK 1 · 1 item$/);
  expect(screen.getByRole('radio', { name: /, wrong$/ })).toBeOnTheScreen();
  expect(screen.getByText('Explanation')).toBeOnTheScreen();

  await press('Retry this item');

  expect((await readStoredLearner(services)).session?.items).toEqual([{ kind: 'exercise', exerciseId: exercise.id }]);
});

test('My mistakes keeps its list mounted under a review', async () => {
  await launchWithGuest({ exerciseResults: [createResult(getExercise(1, 'R4'), 0)] });
  await openTab('Practice');
  await press(/^My mistakes/);

  await press(/HSK 1 · 1 item$/);

  expect(screen.getByText('Exam items · 1', { includeHiddenElements: true })).not.toBeVisible();
});

test('My mistakes counts the items that were corrected on the same day', async () => {
  await launchWithGuest({ exerciseResults: [{ ...createResult(getExercise(1, 'R4'), 0), correctCount: 1 }] });
  await openTab('Practice');

  await press(/^My mistakes/);

  expect(await screen.findByText(/1 corrected, to confirm on a later day$/)).toBeOnTheScreen();
});

describe('the daily reminder', () => {
  function createReminderServices(isGranted: boolean) {
    const system = { promptCount: 0, scheduled: [] as Reminder[] };
    const reminders = {
      hasPermission: async () => isGranted && system.promptCount > 0,
      requestPermission: async () => {
        system.promptCount += 1;
        return isGranted;
      },
      schedule: async (scheduled: Reminder[]) => void Object.assign(system, { scheduled }),
    };
    return { system, services: createTestServices({ reminders }) };
  }

  async function openReminder(): Promise<void> {
    await openTab('Settings');
    await press(/^Daily reminder/);
  }

  const turnOn = () => act(async () => fireEvent(screen.getByLabelText('Remind me to study'), 'valueChange', true));

  test('asks for permission only when it is turned on', async () => {
    const { system, services } = createReminderServices(true);
    await launchWithGuest({}, services);
    await openReminder();
    await press('1 hour later');
    expect(system).toEqual({ promptCount: 0, scheduled: [] });

    await turnOn();

    expect(system.promptCount).toBe(1);
    expect(system.scheduled[0]?.time).toEqual(new Date('2027-01-11T20:00:00'));
  });

  test('stays off and says what to do when permission is refused', async () => {
    const { system, services } = createReminderServices(false);
    await launchWithGuest({}, services);
    await openReminder();

    await turnOn();

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(system.scheduled).toEqual([]);
  });

  test('is not scheduled again when an unrelated setting changes', async () => {
    const { system, services } = createReminderServices(true);
    await launchWithGuest({ settings: { reminderMinuteOfDay: 1140 } }, services);
    const firstSchedule = system.scheduled;
    await openTab('Settings');

    await press('Dark', 'radio');

    expect(system.scheduled).toBe(firstSchedule);
  });

  test("is withdrawn for today by the answer that meets today's goal", async () => {
    const { system, services } = createReminderServices(true);
    const exerciseResults = [createResult(getExercise(1, 'R4'), 0)];
    const dailyStats = [createStat('2027-01-11', { xp: 18 })];
    await launchWithGuest({ settings: { reminderMinuteOfDay: 1140 }, dailyStats, exerciseResults }, services);
    expect(system.scheduled[0]?.time).toEqual(new Date('2027-01-11T19:00:00'));
    await openTab('Practice');
    await press(/^My mistakes/);
    await press('Retry 1 item');

    await press(/./, 'radio');

    await waitFor(() => expect(system.scheduled[0]?.time).toEqual(new Date('2027-01-12T19:00:00')));
  });
});

describe('the primer', () => {
  test('finishes a lesson without a voice, and earns no XP', async () => {
    const speech = { hasMandarinVoice: async () => false, speak: async () => {} };
    const services = await launchWithGuest({}, createTestServices({ speech }));
    await press(/^Next on your path/);
    await press(/^Pinyin/);
    await press('Start: The four tones');
    expect(await screen.findByText(/No Mandarin voice on this phone/)).toBeOnTheScreen();

    for (const answers of [
      ['1st tone', '4th tone', '2nd tone', '1st tone'],
      ['4th + neutral', '1st + 2nd'],
    ]) {
      await press('Got it');
      for (const answer of answers) {
        expect(screen.getByText(/^Which tones? does “.+” have\?$/)).toBeOnTheScreen();
        await press(answer, 'radio');
        await press('Next');
      }
    }

    expect(screen.getByText('5 of 6 correct')).toBeOnTheScreen();
    const learner = await readStoredLearner(services);
    expect(learner.unitProgress.get('primer-tones')).toMatchObject({ status: 'done', sittingCount: 0 });
    expect(learner.dailyStats.getAll()).toEqual([]);
  });

  async function failToneLesson(): Promise<TestServices> {
    const services = await launchWithGuest();
    await press(/^Next on your path/);
    await press(/^Pinyin/);
    await press('Start: The four tones');
    for (const questionCount of [4, 2]) {
      await press('Got it');
      for (let index = 0; index < questionCount; index += 1) {
        await press(/^4th/, 'radio');
        await press('Next');
      }
    }
    return services;
  }

  test('does not count a lesson as done after a weak result', async () => {
    const services = await failToneLesson();

    expect(screen.queryByText('Lesson complete')).toBeNull();
    expect((await readStoredLearner(services)).unitProgress.has('primer-tones')).toBe(false);
  });

  test('offers a lesson again after a weak result', async () => {
    await failToneLesson();

    await press('Try again');

    expect(screen.getByText('One syllable, four words')).toBeOnTheScreen();
  });

  test('plays the word of a tone question', async () => {
    const speech = { hasMandarinVoice: async () => true, speak: jest.fn(async () => {}) };
    await launchWithGuest({ settings: { currentLevel: 5 } }, createTestServices({ speech }));
    await openTab('Practice');

    await press(/^Tone drill/);

    expect(screen.getByText('Which tone do you hear?')).toBeOnTheScreen();
    await waitFor(() => expect(speech.speak).toHaveBeenCalledTimes(1));
  });
});
