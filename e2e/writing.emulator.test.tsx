import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setModelMode, type ModelMode } from '@/dev/grader/model-api';
import { createWritingGrade } from '@/dev/grader/writing-fixtures';
import { launchWithAccount } from '@/dev/testing/account-driver';
import { launchApp, launchWithGuest, openTab, press, readStoredLearner, restartApp } from '@/dev/testing/app-driver';
import { createAccount, createPhone, EMULATOR_HOST, joinAccount, TEST_PASSWORD } from '@/dev/testing/emulator-phone';
import { createKeyResponse } from '@/dev/testing/exercise-responses';
import { content } from '@/dev/testing/fixtures';
import { createSitting, fillSitting, submitSitting } from '@/dev/testing/mock-fixtures';
import { getLearner, getTotalXp, syncPhones } from '@/dev/testing/phone-actions';
import { publishExercises } from '@/dev/testing/publish-exercises';
import { createCompositionSession, getBundledComposition } from '@/dev/testing/writing-exercises';
import type { Services } from '@/services/services';

/** Longer than the 20 seconds after which the app gives up. */
const GRADE_WAIT = { timeout: 25_000 };
const EXERCISE = getBundledComposition();

beforeAll(() => publishExercises([EXERCISE]));

/** A correct answer that differs from the model answer, and from that of any other test. */
function createAnswerText(): string {
  return `${EXERCISE.answer[0]}${randomUUID()}`;
}

async function submitAnswer(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Your answer'), text);
  await press('Submit');
}

async function readStatXps(services: Services, uid: string): Promise<number[]> {
  return (await readStoredLearner(services, uid)).dailyStats.getAll().flatMap((stat) => stat.xp || []);
}

test('acceptance 8: an answer submitted offline is pending, also after a restart, and is graded on reconnect', async () => {
  const { services, uid } = await launchWithAccount(createCompositionSession());
  await act(async () => services.setOnline(false));

  await submitAnswer(createAnswerText());
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  await restartApp(services);
  expect(await screen.findByText(/will be graded when you are back online/)).toBeOnTheScreen();
  await act(async () => services.setOnline(true));

  expect(await screen.findByLabelText('Score: 100 out of 100', {}, GRADE_WAIT)).toBeOnTheScreen();
  expect(screen.getByLabelText('Grammar: 30 of 30 points')).toBeOnTheScreen();
  expect(await readStatXps(services, uid)).toEqual([10]);
});

test.each<ModelMode>(['slow', 'rate-limited', 'failing', 'refusing', 'malformed', 'out-of-range'])(
  'a model in mode %s gives a failed grade, no XP and a Retry that works',
  async (mode) => {
    const text = createAnswerText();
    await setModelMode(EMULATOR_HOST, { mode, text });
    const { services, uid } = await launchWithAccount(createCompositionSession());

    await submitAnswer(text);
    expect(await screen.findByText('Grading failed', {}, GRADE_WAIT)).toBeOnTheScreen();
    expect(await readStatXps(services, uid)).toEqual([]);
    await setModelMode(EMULATOR_HOST, { mode: 'normal', text });
    await press('Retry');

    expect(await screen.findByLabelText('+10 XP', {}, GRADE_WAIT)).toBeOnTheScreen();
    expect(await readStatXps(services, uid)).toEqual([10]);
  },
);

test('a grade whose reply was lost arrives by pull, and counts once on each of two phones', async () => {
  const phone = createPhone();
  const { call } = phone.functions;
  phone.functions = {
    call: async (name, input) => {
      const reply = await call(name, input);
      return name === 'gradeWriting' ? Promise.reject(new Error('The reply was lost')) : reply;
    },
  };
  const { services, uid, email } = await launchWithAccount(createCompositionSession(), phone);
  await submitAnswer(createAnswerText());
  await screen.findByText('Grading failed', {}, GRADE_WAIT);

  await restartApp(services);

  expect(await screen.findByLabelText('+10 XP')).toBeOnTheScreen();
  await waitFor(async () => {
    expect((await readStoredLearner(services, uid)).exerciseResults.getAll()).toMatchObject([{ correctCount: 1 }]);
  });
  const secondPhone = await joinAccount(email);
  await syncPhones(secondPhone);
  expect([await readStatXps(services, uid), getTotalXp(secondPhone)]).toEqual([[10], 10]);
  expect(getLearner(secondPhone).writingGrades.getAll()).toMatchObject([{ score: 100 }]);
});

test("a guest's composition is graded after sign-in", async () => {
  const { email } = await createAccount();
  const grade = createWritingGrade({ id: randomUUID(), exerciseId: EXERCISE.id, text: createAnswerText() });
  await launchWithGuest({ writingGrades: [grade] }, createPhone());
  await openTab('Practice');
  await press(/^Writing history/);

  await press('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  await press('Sign in');

  expect(await screen.findByLabelText('Total: 10 XP', {}, GRADE_WAIT)).toBeOnTheScreen();
});

test('a mock report gets its writing score when the grades arrive', async () => {
  const sitting = fillSitting(createSitting(5, ['writing']), createKeyResponse);
  await publishExercises(sitting.items.flatMap((item) => content.findExercise(item.exerciseId) ?? []));
  const { mockResults, writingGrades } = submitSitting(sitting);
  const phone = await createAccount({
    mockResults: [...mockResults.getAll()],
    writingGrades: [...writingGrades.getAll()],
  });
  await phone.accountStore.getState().learnerStore.close();
  phone.services.setOnline(false);
  await launchApp(phone.services);
  await openTab('Practice');
  await press(/^Mock history/);
  await press(/^HSK 5/);
  expect(await screen.findAllByText('Not scored')).not.toHaveLength(0);

  await act(async () => phone.services.setOnline(true));

  await waitFor(() => expect(screen.queryAllByText('Not scored')).toHaveLength(0), GRADE_WAIT);
});
