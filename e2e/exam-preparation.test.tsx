import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findStoredSession, launchWithGuest, openTab, press } from '@/dev/testing/app-driver';
import { createCard, createStat } from '@/dev/testing/fixtures';
import { createResult, getExercise } from '@/dev/testing/result-fixtures';
import { createTestServices } from '@/dev/testing/test-services';
import type { Reminder } from '@/domain/reminder/build-reminders';

test('My mistakes says which words qualify while it lists none', async () => {
  await launchWithGuest({ cards: [createCard({ lapses: 2 })] });
  await openTab('Practice');

  await press(/^My mistakes/);

  expect(screen.getByRole('radio', { name: 'Hard words · 0' })).toBeOnTheScreen();
  expect(screen.getByText(/words that you missed 3 times or more/)).toBeOnTheScreen();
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

  expect((await findStoredSession(services)).items).toEqual([{ kind: 'exercise', exerciseId: exercise.id }]);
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
