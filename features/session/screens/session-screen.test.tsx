import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { launchWithGuest, press, readStoredLearner, restartApp } from '@/dev/testing/app-driver';
import { content, createSession, createStat } from '@/dev/testing/fixtures';
import { findDrillItem, launchEpisode, WORD_QUESTION } from '@/dev/testing/session-fixtures';
import { listDrillPool } from '@/domain/exam/pick-exercises';
import type { Edits } from '@/domain/learner/learner';
import { EMPTY_RESPONSE } from '@/domain/scoring/response';
import type { SessionItem } from '@/domain/session/session';
import { createExerciseItem } from '@/domain/session/session-items';

async function answerAndWait(hanzi: string, waitMs: number): Promise<void> {
  // React's scheduler would wait forever for a fake immediate that is dropped with the fake clock.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await launchEpisode([WORD_QUESTION, WORD_QUESTION], { autoAdvance: true });
  fireEvent.press(screen.getByRole('radio', { name: hanzi }));
  await act(async () => jest.advanceTimersByTime(waitMs));
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('shows the verdict at once', async () => {
  await launchEpisode([WORD_QUESTION]);

  await press('苹果', 'radio');

  expect(screen.getByText('Not quite')).toBeOnTheScreen();
});

test('records one attempt for a double tap', async () => {
  const services = await launchEpisode([WORD_QUESTION]);
  const option = screen.getByRole('radio', { name: '朋友' });

  await act(async () => {
    fireEvent.press(option);
    fireEvent.press(option);
  });

  expect((await readStoredLearner(services)).dailyStats.getAll()).toMatchObject([{ items: 1 }]);
});

test.each([
  [100, true],
  [300, false],
])('captures a touch on the footer %i ms after it appears: %s', async (elapsedMs, expectedCapture) => {
  await answerAndWait('苹果', elapsedMs);

  expect(fireEvent(screen.getByText('Next'), 'startShouldSetResponderCapture')).toBe(expectedCapture);
});

test('resumes an interrupted episode after a restart', async () => {
  const services = await launchEpisode([WORD_QUESTION, WORD_QUESTION, WORD_QUESTION]);
  await press('朋友', 'radio');
  await press('Next');

  await restartApp(services);

  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});

describe('auto-advance', () => {
  test('moves on 1.5 seconds after a correct answer', async () => {
    await answerAndWait('朋友', 1_500);

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  test('does not move on sooner', async () => {
    await answerAndWait('朋友', 1_499);

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  test('is canceled by a touch on an option after the answer', async () => {
    await answerAndWait('朋友', 500);

    fireEvent(screen.getByText('医院'), 'touchStart');
    await act(async () => jest.advanceTimersByTime(5_000));

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  test('moves on after a correct fill-in that went to the grader', async () => {
    const exercise = listDrillPool(content, 1).find(({ interaction }) => interaction === 'character');
    const outcome = {
      itemIndex: 0,
      response: EMPTY_RESPONSE,
      verdicts: [true],
      gradedAttemptId: 'attempt',
      durationMs: 1,
    };
    const items = [createExerciseItem(exercise?.id ?? ''), WORD_QUESTION];
    const session = createSession(items, { outcomes: [outcome] });

    await launchWithGuest({ settings: { autoAdvance: true }, documents: { session } });

    expect(await screen.findByText('2 / 2', {}, { timeout: 5_000 })).toBeOnTheScreen();
  });

  test('waits after a wrong answer', async () => {
    await answerAndWait('苹果', 5_000);

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  async function launchCheckpoint(items: SessionItem[], edits: Edits = {}) {
    const session = createSession(items, { mode: { kind: 'checkpoint', unitId: '1-checkpoint-1' } });
    return launchWithGuest({ ...edits, documents: { session } });
  }

  test('a checkpoint on its last verdict shows the result', async () => {
    await launchCheckpoint([WORD_QUESTION]);
    await press('朋友', 'radio');

    await press('Close');

    expect(screen.getByText(/^1 of 10 correct/)).toBeOnTheScreen();
  });

  test('the first episode on its last verdict shows the milestone that it earns', async () => {
    await launchEpisode([WORD_QUESTION]);
    await press('朋友', 'radio');

    await press('Close');

    expect(screen.getByRole('heading', { name: 'First session' })).toBeOnTheScreen();
  });

  test('an unfinished session shows a new streak milestone, also after a restart, and stores it', async () => {
    const dailyStats = range(4, 11).map((day) => createStat(`2027-01-${String(day).padStart(2, '0')}`, { xp: 20 }));
    const services = await launchCheckpoint([WORD_QUESTION, WORD_QUESTION], { dailyStats });
    await press('朋友', 'radio');
    await press('Close');

    await press('Leave');
    expect(screen.getByText('7-day streak')).toBeOnTheScreen();
    await restartApp(services);
    expect(await screen.findByText('7-day streak')).toBeOnTheScreen();
    await press('Done');

    expect((await readStoredLearner(services)).milestones.has('streak-7')).toBe(true);
  });
});

test('shows an error when storage is full', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await launchEpisode([WORD_QUESTION]);
  services.storage.remainingWriteCount = 0;

  await press('朋友', 'radio');

  expect(await screen.findAllByText(/^Your latest changes aren't saved yet/)).not.toHaveLength(0);
});

test('lets the learner pass an item that a content update removed', async () => {
  await launchEpisode([createExerciseItem('1-removed'), WORD_QUESTION]);

  await press('Next');

  expect(screen.getByText('How do you say it?')).toBeOnTheScreen();
});

test('keeps the recorded answers after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = await launchEpisode([WORD_QUESTION, findDrillItem(1, 'L1')]);
  jest.spyOn(services.bundledContent, 'loadIcons').mockImplementation(() => {
    throw new Error('icons.json is unreadable');
  });
  await press('朋友', 'radio');
  await press('Next');

  await press('Try again');

  expect(screen.getByLabelText('Total: 10 XP')).toBeOnTheScreen();
});
