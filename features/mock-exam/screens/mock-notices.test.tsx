import { screen } from '@testing-library/react-native';

import { launchSignedIn, launchWithGuest, openTab, press } from '@/dev/testing/app-driver';
import { createKeyResponse } from '@/dev/testing/exercise-responses';
import { MEMORY_USER, signInWithoutServer } from '@/dev/testing/memory-account';
import { createSitting, fillSitting, submitSitting, withdrawItem } from '@/dev/testing/mock-fixtures';
import { createTestServices, TEST_START_TIME } from '@/dev/testing/test-services';
import { pauseSitting } from '@/domain/exam/mock-sitting';
import { saveSitting } from '@/domain/exam/mock-submission';
import { createSelectionResponse, createTextResponse } from '@/domain/scoring/response';
import { enqueueDocument } from '@/stores/persistence/document-queue';

async function launchWithUngradedReport(): Promise<void> {
  const learner = submitSitting(fillSitting(createSitting(5, ['writing']), () => createTextResponse('我很好。')));
  await launchWithGuest({
    mockResults: [...learner.mockResults.getAll()],
    writingGrades: [...learner.writingGrades.getAll()],
    documents: { mockSitting: learner.mockSitting },
  });
}

test('names the queued mock on the paused one, until the queued mock is restored', async () => {
  const services = await signInWithoutServer(createTestServices());
  const queuedSitting = pauseSitting({ ...createSitting(3, ['reading']), id: 'queued' }, TEST_START_TIME);
  await enqueueDocument(services.storage, MEMORY_USER.uid, 'mockSitting', queuedSitting);
  await launchSignedIn(saveSitting(pauseSitting(createSitting(1, ['reading']), TEST_START_TIME)), services);
  await openTab('Practice');

  await press(/^Resume your mock, HSK 1/);
  expect(await screen.findByText(/^Your earlier mock, HSK 3 · Paper 1,/)).toBeOnTheScreen();

  await press('Discard this mock');
  await press('Discard');
  expect(await screen.findByRole('heading', { name: 'HSK 3 · Paper 1' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Your earlier mock/)).toBeNull();
});

test('shows a withdrawn item as not scored in the player, the answer sheet and the report', async () => {
  await launchWithGuest(saveSitting(withdrawItem(createSitting(4, ['listening']), 0)));

  expect(await screen.findByText('This item is left out of your score.')).toBeOnTheScreen();
  await press('Answer sheet');
  expect(screen.getByLabelText('Question 1, not scored')).toBeOnTheScreen();
  await press('Submit listening');
  expect(screen.getByText('1 question withdrawn from this paper, and left out of the score.')).toBeOnTheScreen();
  expect(screen.getByText(/31 left blank/)).toBeOnTheScreen();
});

test('disables the options of an item whose audio fails, and does not score it when it is left', async () => {
  const speech = { hasMandarinVoice: async () => false, speak: async () => {} };
  await launchWithGuest(saveSitting(createSitting(1, ['listening'])), createTestServices({ speech }));
  await screen.findByText('No Mandarin voice on this phone');
  expect(screen.queryAllByRole('radio', { disabled: false })).toHaveLength(0);

  await press('Next');
  await press('Answer sheet');

  expect(screen.getByLabelText('Question 1, not scored')).toBeOnTheScreen();
});

test('says that an answer is not scored while its audio fails, and scores it after a retry', async () => {
  const speech = { hasMandarinVoice: jest.fn().mockResolvedValue(false), speak: async () => {} };
  const sitting = fillSitting(createSitting(1, ['listening']), () => createSelectionResponse([0]));
  await launchWithGuest(saveSitting(sitting), createTestServices({ speech }));
  expect(await screen.findByText('Not scored until the audio plays.')).toBeOnTheScreen();

  speech.hasMandarinVoice.mockResolvedValue(true);
  await press('Try again');
  await screen.findByText(/^1 play left/);
  await press('Answer sheet');

  expect(screen.getByLabelText('Question 1, answered')).toBeOnTheScreen();
});

test('calls the total a score so far while writing is ungraded', async () => {
  const learner = submitSitting(fillSitting(createSitting(4, ['reading', 'writing']), createKeyResponse));

  await launchWithGuest({ mockResults: [...learner.mockResults.getAll()], ...saveSitting(learner.mockSitting) });

  expect(await screen.findByText('Score so far')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'On target' })).toBeOnTheScreen();
});

test('leads a guest from a report with ungraded writing to sign-in', async () => {
  await launchWithUngradedReport();

  await press('Sign in');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('returns to the report when sign-in is canceled', async () => {
  await launchWithUngradedReport();
  await press('Sign in');

  await press('Close');

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('says in the history that a mock still awaits grades', async () => {
  await launchWithUngradedReport();
  await press('Done');
  await openTab('Practice');

  await press(/^Mock history/);

  expect(await screen.findByText('2 answers not graded yet')).toBeOnTheScreen();
});

test('says in the introduction that the speaking test is not covered', async () => {
  await launchWithGuest({ settings: { currentLevel: 3 } });
  await openTab('Practice');

  await press(/^Timed mock/);

  expect(await screen.findByText('Dengke does not cover the speaking test.')).toBeOnTheScreen();
});
