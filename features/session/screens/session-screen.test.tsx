import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, launchWithGuest, press, readStoredLearner } from '@/dev/testing/app-driver';
import { content, getWord } from '@/dev/testing/fixtures';
import { answerCurrentItem, finishSession } from '@/dev/testing/player-driver';
import { createTestServices, type TestServices } from '@/dev/testing/test-services';
import type { ExamLevel } from '@/domain/content/level';
import { listDrillPool } from '@/domain/exam/pick-exercises';
import type { Settings } from '@/domain/learner/settings';
import type { SessionItem } from '@/domain/session/session';
import { createExerciseItem } from '@/domain/session/session-items';
import type { Utterance } from '@/services/speech/speech-service';

const QUESTION: SessionItem = {
  kind: 'word-question',
  wordId: getWord('朋友').id,
  form: 'meaning-to-hanzi',
  optionWordIds: ['朋友', '苹果', '医院', '电影'].map((hanzi) => getWord(hanzi).id),
};

function findDrillItem(level: ExamLevel, type: string): SessionItem {
  return createExerciseItem(listDrillPool(content, level).find((exercise) => exercise.type === type)?.id ?? '');
}

function launchEpisode(items: SessionItem[], settings: Partial<Settings> = {}, services?: TestServices) {
  const session = { id: 'test', mode: { kind: 'episode' as const }, items, index: 0, outcomes: [], canListen: true };
  return launchWithGuest({ settings, documents: { session } }, services);
}

async function restart(services: TestServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

async function answerAndWait(hanzi: string, waitMs: number): Promise<void> {
  // React's scheduler would wait forever for a fake immediate that is dropped with the fake clock.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await launchEpisode([QUESTION, QUESTION], { autoAdvance: true });
  fireEvent.press(screen.getByRole('radio', { name: hanzi }));
  await act(async () => jest.advanceTimersByTime(waitMs));
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('shows the verdict at once', async () => {
  await launchEpisode([QUESTION]);

  await press('苹果', 'radio');

  expect(screen.getByText('Not quite')).toBeOnTheScreen();
});

test('records one attempt for a double tap', async () => {
  const services = await launchEpisode([QUESTION]);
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
  const services = await launchEpisode([QUESTION, QUESTION, QUESTION]);
  await press('朋友', 'radio');
  await press('Next');

  await restart(services);

  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});

test('sums up XP and accuracy', async () => {
  const services = await launchEpisode([QUESTION, QUESTION]);

  await finishSession(services, (answerCount) => answerCount === 0);

  expect(screen.getAllByLabelText(/^(\+12 XP|50% accuracy)$/)).toHaveLength(2);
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

  test('waits after a wrong answer', async () => {
    await answerAndWait('苹果', 5_000);

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });
});

describe('lookup', () => {
  test('adds a tapped word of an answered question to the reviews', async () => {
    const services = await launchEpisode([QUESTION]);
    await press('朋友', 'radio');

    fireEvent.press(screen.getByText('医院'));
    await press('Add to reviews');

    expect((await readStoredLearner(services)).cards.has(getWord('医院').id)).toBe(true);
  });

  test('is off while the question is unanswered', async () => {
    await launchEpisode([QUESTION]);

    await act(async () => fireEvent.press(screen.getByText('医院')));

    expect(screen.queryByText('Look up')).toBeNull();
  });
});

describe('listening', () => {
  test('allows two plays before the answer at level 1', async () => {
    await launchEpisode([findDrillItem(1, 'L2')]);
    await screen.findByText(/^1 play left/);

    await press('Play audio');

    expect(screen.getByRole('button', { name: 'Play audio' })).toBeDisabled();
  });

  test('speaks a dialogue with two speakers and then its question', async () => {
    const utterances: Utterance[] = [];
    const speech = {
      hasMandarinVoice: async () => true,
      speak: async (utterance: Utterance) => void utterances.push(utterance),
    };

    await launchEpisode([findDrillItem(4, 'L1')], {}, createTestServices({ speech }));
    await screen.findByText(/^No plays left/);

    expect(new Set(utterances.map(({ speaker }) => speaker))).toEqual(new Set(['man', 'woman', 'narrator']));
  });

  test('shows the transcript after the answer', async () => {
    const services = await launchEpisode([findDrillItem(1, 'L2')]);

    await answerCurrentItem(services, true);

    expect(screen.getByText('Transcript')).toBeOnTheScreen();
  });

  test('skips an item without penalty on a phone with no Mandarin voice', async () => {
    const speech = { hasMandarinVoice: async () => false, speak: jest.fn() };
    const services = await launchEpisode([findDrillItem(1, 'L2'), QUESTION], {}, createTestServices({ speech }));

    await press('Skip without penalty');

    expect((await readStoredLearner(services)).session?.items).toEqual([QUESTION]);
  });

  test('says that a recording is unavailable offline', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = createTestServices({
      recordings: { play: () => Promise.reject(new Error('offline')), cache: async () => {} },
    });
    const { loadExercises } = services.bundledContent;
    services.bundledContent = {
      ...services.bundledContent,
      loadExercises: (level) =>
        loadExercises(level).map((exercise) => ({ ...exercise, audioUrl: 'https://audio.example/1.mp3' })),
    };

    await launchEpisode([findDrillItem(1, 'L2')], {}, services);

    expect(await screen.findByText('Audio unavailable offline')).toBeOnTheScreen();
  });
});

test('fills the field with a tapped candidate at level 1', async () => {
  const exercise = listDrillPool(content, 1).find((candidate) => candidate.interaction === 'character');
  const [character = ''] = exercise?.answer ?? [];
  await launchEpisode([createExerciseItem(exercise?.id ?? '')]);

  await press(character);

  expect(screen.getByDisplayValue(character)).toBeOnTheScreen();
});

test('lists a missed exam item in the summary', async () => {
  const services = await launchEpisode([findDrillItem(1, 'L2')]);

  await finishSession(services, () => false);

  expect(screen.getByText('1 item saved in My mistakes')).toBeOnTheScreen();
});

describe('a composition', () => {
  test('keeps its draft across a restart', async () => {
    const services = await launchEpisode([findDrillItem(3, 'W2')]);
    await act(async () => fireEvent.changeText(screen.getByLabelText('Your answer'), '我喜欢'));

    await restart(services);

    expect(screen.getByDisplayValue('我喜欢')).toBeOnTheScreen();
  });

  test('is refused at 301 characters', async () => {
    await launchEpisode([findDrillItem(3, 'W2')]);
    fireEvent.changeText(screen.getByLabelText('Your answer'), '好'.repeat(301));

    await press('Submit');

    expect(screen.getByText('That is 301 characters. Shorten it to 300 or fewer.')).toBeOnTheScreen();
  });
});

test('shows an error when storage is full', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await launchEpisode([QUESTION]);
  services.storage.remainingWriteCount = 0;

  await press('朋友', 'radio');

  expect(await screen.findAllByText(/^Your latest changes aren't saved yet/)).not.toHaveLength(0);
});

test('lets the learner pass an item that a content update removed', async () => {
  await launchEpisode([createExerciseItem('1-removed'), QUESTION]);

  await press('Next');

  expect(screen.getByText('How do you say it?')).toBeOnTheScreen();
});

test('keeps the recorded answers after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = await launchEpisode([QUESTION, findDrillItem(1, 'L1')]);
  jest.spyOn(services.bundledContent, 'loadIcons').mockImplementation(() => {
    throw new Error('icons.json is unreadable');
  });
  await press('朋友', 'radio');
  await press('Next');

  await press('Try again');

  expect(screen.getByLabelText('Total: 10 XP')).toBeOnTheScreen();
});
