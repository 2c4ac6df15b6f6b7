import { act, fireEvent, screen } from '@testing-library/react-native';
import { addMinutes, addSeconds } from 'date-fns';

import {
  findStoredSession,
  launchWithGuest,
  openTab,
  press,
  readStoredLearner,
  restartApp,
} from '@/dev/testing/app-driver';
import { createKeyResponse } from '@/dev/testing/exercise-responses';
import { createSitting, fillSitting } from '@/dev/testing/mock-fixtures';
import { createTestServices, TEST_START_TIME, type TestServices } from '@/dev/testing/test-services';
import { skipRemainingListening } from '@/domain/exam/mock-audio';
import type { SpeechService } from '@/services/speech/speech-service';

async function openIntroduction(): Promise<TestServices> {
  const services = await launchWithGuest();
  await openTab('Practice');
  await press(/^Timed mock/);
  return services;
}

/** Opens a listening mock whose audio never ends, and lets `seconds` pass. */
async function playFirstClip(seconds: number): Promise<TestServices> {
  const speech: SpeechService = {
    hasMandarinVoice: async () => true,
    speak: (_utterance, signal) => new Promise((resolve) => signal.addEventListener('abort', () => resolve())),
  };
  const services = await launchWithGuest(
    { documents: { mockSitting: createSitting(1, ['listening']) } },
    createTestServices({ speech }),
  );
  await screen.findByText(/^Playing/);
  services.setNow(addSeconds(TEST_START_TIME, seconds));
  return services;
}

test('reopens a running mock after a restart with its answers, flags, play counts and deadline', async () => {
  const services = await openIntroduction();
  await press('Start · 32 min');
  await press('Play audio');
  await press(/./, 'radio');
  await press('Flag');

  services.setNow(addMinutes(TEST_START_TIME, 5));
  await restartApp(services);

  expect(await screen.findByText(/^No plays left/)).toBeOnTheScreen();
  expect(screen.getByText('7:00')).toBeOnTheScreen();
  await press('Answer sheet');
  expect(screen.getByLabelText('Question 1, answered, flagged')).toBeOnTheScreen();
});

test('stops the clock on "Save and exit" and resumes from the Practice tab', async () => {
  const services = await openIntroduction();
  await press('Reading', 'radio');
  await press('Start · 20 min');
  services.setNow(addMinutes(TEST_START_TIME, 5));
  await press('Close');
  await press('Save and exit');

  services.setNow(addMinutes(TEST_START_TIME, 300));
  await press('Resume your mock, HSK 1 · Reading · 15:00 left');
  await press('Resume reading');

  expect(screen.getByText('15:00')).toBeOnTheScreen();
});

test('submits each section at zero, then keeps the report with its explanations', async () => {
  const mockSitting = fillSitting(createSitting(1, ['listening', 'reading']), (exercise) =>
    exercise.type === 'R4' ? undefined : createKeyResponse(exercise),
  );
  const services = await launchWithGuest({ documents: { mockSitting } });

  services.setNow(addMinutes(TEST_START_TIME, 12));
  expect(await screen.findByText('Time is up for listening')).toBeOnTheScreen();
  await press('Start reading');
  services.setNow(addMinutes(TEST_START_TIME, 32));

  expect(await screen.findByLabelText('Estimated score: 175 of 200')).toBeOnTheScreen();
  await press('Done');
  await openTab('Practice');
  expect(screen.getByText(/Last score 175 of 200/)).toBeOnTheScreen();
  await press(/^Mock history/);
  await press(/^HSK 1 · Paper 1/);
  await press('Reading question 16, wrong');
  expect(screen.getByText('Explanation')).toBeOnTheScreen();
  await press('Back');
  await press(/^Drill "Short texts"/);
  expect((await findStoredSession(services)).mode).toMatchObject({ kind: 'drill', level: 1, type: 'R4' });
});

test('shows a verdict at once with "Show answers as I go"', async () => {
  await openIntroduction();
  await act(async () => fireEvent(screen.getByLabelText('Show answers as I go'), 'valueChange', true));
  await press('Start · 32 min');

  await press(/./, 'radio');
  await press('Check');

  expect(screen.getByText(/^(Correct|Not quite)$/)).toBeOnTheScreen();
  expect(screen.getByText('Transcript')).toBeOnTheScreen();
});

test('shows listening as not scored on a phone without a Mandarin voice', async () => {
  await launchWithGuest(
    { documents: { mockSitting: createSitting(1, ['listening']) } },
    createTestServices({ speech: { hasMandarinVoice: async () => false, speak: async () => {} } }),
  );

  await press('Skip without penalty');
  await press('Answer sheet');
  await press("Can't listen now: skip the rest");
  await press('Submit listening');

  expect(screen.getByText('20 questions skipped, and left out of the score.')).toBeOnTheScreen();
});

test('keeps a text over 300 characters and refuses to submit it', async () => {
  await launchWithGuest({ documents: { mockSitting: createSitting(5, ['writing']) } });

  const answerField = await screen.findByLabelText('Your answer');
  await act(async () => fireEvent.changeText(answerField, '好'.repeat(301)));
  await press('Answer sheet');

  expect(screen.getByText(/^Answer 1 is over 300 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit writing' })).toBeDisabled();
});

test('drills a question type of HSK 6 for band 7–9, and says so', async () => {
  const services = await launchWithGuest();
  await openTab('Practice');
  expect(screen.getByText('Extra practice · 2 question types')).toBeOnTheScreen();

  await press('Practice level: HSK 1');
  await press(/^HSK 7–9/, 'radio');
  expect(screen.getByText('HSK 7–9 uses the drills and mocks of HSK 6.')).toBeOnTheScreen();
  await press(/^Listening, 3 question types/);
  await press(/^Part 3, Interviews/);
  await screen.findByLabelText('Session progress');

  const { session, settings } = await readStoredLearner(services);
  expect(session?.mode).toEqual({ kind: 'drill', level: 6, section: 'listening', type: 'L3' });
  expect(settings.currentLevel).toBe(1);
});

test.each([
  [2, {}],
  [3, { 0: 1 }],
])('after leaving a question %i seconds into its audio, its play counts are %j', async (seconds, expectedCounts) => {
  const services = await playFirstClip(seconds);

  await press('Next');

  expect((await readStoredLearner(services)).mockSitting?.items[0]?.playCounts).toEqual(expectedCounts);
});

test('counts a play that "Save and exit" stops', async () => {
  const services = await playFirstClip(3);

  await press('Close');
  await press('Save and exit');

  expect((await readStoredLearner(services)).mockSitting?.items[0]?.playCounts).toEqual({ 0: 1 });
});

test('plays no audio by itself on a question that was skipped', async () => {
  await launchWithGuest({ documents: { mockSitting: skipRemainingListening(createSitting(1, ['listening'])) } });

  expect(await screen.findByText(/^2 plays left/)).toBeOnTheScreen();
});

test('numbers the questions of a set as the answer sheet does', async () => {
  await launchWithGuest({ documents: { mockSitting: createSitting(1, ['reading']) } });

  await press('Next');

  expect(screen.getByRole('tab', { name: 'Question 6' })).toBeOnTheScreen();
});

test('grows the essay field to the height of its text', async () => {
  await launchWithGuest({ documents: { mockSitting: createSitting(5, ['writing']) } });
  const answerField = await screen.findByLabelText('Your answer');

  fireEvent(answerField, 'contentSizeChange', { nativeEvent: { contentSize: { width: 348, height: 600 } } });

  expect(answerField).toHaveStyle({ minHeight: 602 });
});
