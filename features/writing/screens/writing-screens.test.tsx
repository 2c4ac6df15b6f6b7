import { act, fireEvent, screen } from '@testing-library/react-native';

import { ASSESSMENT, createWritingGrade } from '@/dev/grader/writing-fixtures';
import { launchSignedIn, launchWithGuest, openTab, press, readStoredLearner } from '@/dev/testing/app-driver';
import { content } from '@/dev/testing/fixtures';
import { signInWithoutServer } from '@/dev/testing/memory-account';
import { createTestServices } from '@/dev/testing/test-services';
import { createCompositionSession, getBundledComposition } from '@/dev/testing/writing-exercises';
import type { WritingGrade } from '@/domain/writing/writing-grade';

const exerciseId = getBundledComposition().id;
const GRADED_ANSWER = createWritingGrade({ id: 'graded', exerciseId, status: 'graded', ...ASSESSMENT });

/** Opens the history of a signed-in learner whose daily quota is used up. */
async function openHistory(writingGrades: WritingGrade[]): Promise<void> {
  const functions = { call: () => Promise.reject({ code: 'functions/resource-exhausted' }) };
  await launchSignedIn({ writingGrades }, await signInWithoutServer(createTestServices({ functions })));
  await openTab('Practice');
  await press(/^Writing history/);
}

test('rejects 301 characters before sending and keeps them, then accepts 300', async () => {
  const services = await launchWithGuest(createCompositionSession());

  fireEvent.changeText(screen.getByLabelText('Your answer'), '𠮷'.repeat(301));
  await press('Submit');
  expect(screen.getByText('That is 301 characters. Shorten it to 300 or fewer.')).toBeOnTheScreen();
  expect((await readStoredLearner(services)).drafts).toEqual({ [exerciseId]: '𠮷'.repeat(301) });
  fireEvent.changeText(screen.getByLabelText('Your answer'), '𠮷'.repeat(300));
  await press('Submit');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('shows a guest the model answer and leads to sign-in', async () => {
  await launchWithGuest(createCompositionSession());
  fireEvent.changeText(screen.getByLabelText('Your answer'), '我很好。');
  await press('Submit');
  expect(await screen.findByText('Model answer')).toBeOnTheScreen();

  await press('End session and sign in');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('offers an offline guest no sign-in, which would only end the session', async () => {
  const services = await launchWithGuest(createCompositionSession());
  await act(async () => services.setOnline(false));
  fireEvent.changeText(screen.getByLabelText('Your answer'), '我很好。');

  await press('Submit');

  expect(await screen.findByText('Model answer')).toBeOnTheScreen();
  expect(screen.queryByText('End session and sign in')).toBeNull();
});

test('says what to do when the history is empty', async () => {
  await openHistory([]);

  expect(await screen.findByRole('button', { name: 'Practice writing' })).toBeOnTheScreen();
});

test('opens a graded answer with its score and correction', async () => {
  await openHistory([GRADED_ANSWER]);

  await press(/78 \/ 100/);

  expect(await screen.findByLabelText('Score: 78 out of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Add 跟朋友\. Remove 跟朋友\. Remove 的\. Add 得\./)).toBeOnTheScreen();
});

test('revises an answer from its earlier text', async () => {
  await openHistory([GRADED_ANSWER]);
  await press(/78 \/ 100/);

  await press('Revise and submit again');

  expect(await screen.findByDisplayValue(GRADED_ANSWER.text)).toBeOnTheScreen();
});

test('finds an answer that the quota refused, and says when to retry', async () => {
  await openHistory([GRADED_ANSWER, createWritingGrade({ exerciseId })]);

  await press('Not graded (1)', 'radio');
  expect(screen.queryByRole('button', { name: /78 \/ 100/ })).toBeNull();
  await press(/Daily limit reached/);

  expect(await screen.findByText(/You get 60 AI grades a day, renewed at 1:00 AM/)).toBeOnTheScreen();
});

test('confirms an ungraded fill-in that matches the answer key', async () => {
  const exercise = content.getExercises(3).find((candidate) => candidate.interaction === 'character');
  await openHistory([createWritingGrade({ exerciseId: exercise?.id, text: exercise?.answer[0], status: 'failed' })]);

  await press(/Grading failed/);

  expect(await screen.findByText('Correct. Your XP comes with the grade.')).toBeOnTheScreen();
});
