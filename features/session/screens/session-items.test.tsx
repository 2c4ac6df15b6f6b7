import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchWithGuest, press, readStoredLearner, restartApp } from '@/dev/testing/app-driver';
import { content, createSession, getWord } from '@/dev/testing/fixtures';
import { answerCurrentItem } from '@/dev/testing/player-driver';
import { findDrillItem, launchEpisode, WORD_QUESTION } from '@/dev/testing/session-fixtures';
import { createTestServices } from '@/dev/testing/test-services';
import { listDrillPool } from '@/domain/exam/pick-exercises';
import { createSelectionResponse } from '@/domain/scoring/response';
import { createExerciseItem } from '@/domain/session/session-items';
import type { Utterance } from '@/services/speech/speech-service';

afterEach(() => jest.restoreAllMocks());

describe('lookup', () => {
  test('adds a tapped word of an answered question to the reviews', async () => {
    const services = await launchEpisode([WORD_QUESTION]);
    await press('朋友', 'radio');

    fireEvent.press(screen.getByText('医院'));
    await press('Add to reviews');

    expect((await readStoredLearner(services)).cards.has(getWord('医院').id)).toBe(true);
  });

  test('is off while the question is unanswered', async () => {
    await launchEpisode([WORD_QUESTION]);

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

  test('does not renew the plays at a restart', async () => {
    const services = await launchEpisode([findDrillItem(1, 'L2')]);
    await screen.findByText(/^1 play left/);
    await press('Play audio');

    await restartApp(services);

    expect(screen.getByText(/^No plays left/)).toBeOnTheScreen();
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
    const services = await launchEpisode([findDrillItem(1, 'L2'), WORD_QUESTION], {}, createTestServices({ speech }));

    await press('Skip without penalty');

    expect((await readStoredLearner(services)).session?.items).toEqual([WORD_QUESTION]);
  });

  test.each([
    ['choice exercise', findDrillItem(1, 'L2')],
    ['matching set', findDrillItem(1, 'L3')],
    ['word question', { ...WORD_QUESTION, form: 'audio-to-word' as const }],
  ])('disables the options of a %s until its audio plays', async (_name, item) => {
    const speech = { hasMandarinVoice: jest.fn().mockResolvedValue(false), speak: async () => {} };
    await launchEpisode([item], {}, createTestServices({ speech }));
    await screen.findByText('No Mandarin voice on this phone');
    expect(screen.queryAllByRole('radio', { disabled: false })).toHaveLength(0);

    speech.hasMandarinVoice.mockResolvedValue(true);
    await press('Try again');

    expect(screen.queryAllByRole('radio', { disabled: true })).toHaveLength(0);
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

test('keeps the tapped tiles across a restart', async () => {
  const services = await launchEpisode([findDrillItem(1, 'sentence-order')]);
  await press(/^Add /);

  await restartApp(services);

  expect(screen.getAllByRole('button', { name: /^Remove / })).toHaveLength(1);
});

test('keeps a partly answered set across a restart', async () => {
  const services = await launchEpisode([findDrillItem(6, 'R3')]);
  await press(/./, 'radio');

  await restartApp(services);

  expect(screen.getByText('1 of 4 answered')).toBeOnTheScreen();
});

test('discards stored selections that a content update has outdated', async () => {
  const exerciseId = listDrillPool(content, 6).find(({ type }) => type === 'R3')?.id ?? '';
  const openExercise = { exerciseId, response: createSelectionResponse([0, 0, 0, 0, 0]), playCounts: {} };

  await launchWithGuest({ documents: { session: createSession([createExerciseItem(exerciseId)], { openExercise }) } });

  expect(screen.getByText(/ of 4 answered$/)).toHaveTextContent('0 of 4 answered');
});

test('teaches a word with its first three glosses, and lists all in a lookup', async () => {
  const { id, glosses } = getWord('开');
  await launchEpisode([{ kind: 'word-introduction', wordId: id }]);
  expect(screen.getByText('to open; to turn on; to drive')).toBeOnTheScreen();

  await act(async () =>
    screen
      .getAllByText('开')
      .slice(-1)
      .forEach((token) => fireEvent.press(token)),
  );

  expect(await screen.findByText(glosses.join('; '))).toBeOnTheScreen();
});

describe('a typed sentence', () => {
  async function typeSentence() {
    const services = await launchEpisode([findDrillItem(1, 'sentence-order')]);
    await press('Type instead');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Your answer'), '我喜欢'));
    return services;
  }

  test('keeps its draft across a restart', async () => {
    await restartApp(await typeSentence());

    expect(screen.getByDisplayValue('我喜欢')).toBeOnTheScreen();
  });

  test('has no draft once it is checked', async () => {
    const services = await typeSentence();

    await press('Check');

    expect((await readStoredLearner(services)).drafts).toEqual({});
  });
});

describe('a composition', () => {
  test('keeps its draft across a restart', async () => {
    const services = await launchEpisode([findDrillItem(3, 'W2')]);
    await act(async () => fireEvent.changeText(screen.getByLabelText('Your answer'), '我喜欢'));

    await restartApp(services);

    expect(screen.getByDisplayValue('我喜欢')).toBeOnTheScreen();
  });

  test('is refused at 301 characters', async () => {
    await launchEpisode([findDrillItem(3, 'W2')]);
    fireEvent.changeText(screen.getByLabelText('Your answer'), '好'.repeat(301));

    await press('Submit');

    expect(screen.getByText('That is 301 characters. Shorten it to 300 or fewer.')).toBeOnTheScreen();
  });
});
