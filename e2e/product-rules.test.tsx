import { act, fireEvent, screen } from '@testing-library/react-native';
import { addSeconds } from 'date-fns';
import { AppState, type AppStateStatus } from 'react-native';

import { launchSignedIn, launchWithGuest, press, readStoredLearner } from '@/dev/testing/app-driver';
import { content, getWord } from '@/dev/testing/fixtures';
import { createSitting } from '@/dev/testing/mock-fixtures';
import { answerCurrentItem } from '@/dev/testing/player-driver';
import { findDrillItem, launchEpisode, WORD_QUESTION } from '@/dev/testing/session-fixtures';
import { createTestServices, type TestServices } from '@/dev/testing/test-services';
import { createCompositionSession, getBundledComposition } from '@/dev/testing/writing-exercises';
import { listDrillPool } from '@/domain/exam/pick-exercises';
import { createExerciseItem } from '@/domain/session/session-items';
import type { Utterance } from '@/services/speech/speech-service';

function advanceClock(services: TestServices, seconds: number): void {
  services.setNow(addSeconds(services.getNow(), seconds));
}

describe('a word question', () => {
  // The mock keeps the listeners of earlier tests, whose apps are unmounted.
  beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

  async function emitAppState(state: AppStateStatus): Promise<void> {
    const subscriptions = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
    await act(async () => subscriptions.forEach(([, listener]) => listener(state)));
  }

  async function readEase(services: TestServices): Promise<number | undefined> {
    return (await readStoredLearner(services)).cards.get(getWord('朋友').id)?.ease;
  }

  test('counts no time in the background', async () => {
    const services = await launchEpisode([WORD_QUESTION]);
    await screen.findAllByRole('radio');
    advanceClock(services, 10);
    await emitAppState('background');
    advanceClock(services, 60);
    await emitAppState('active');
    advanceClock(services, 20);

    await press('朋友', 'radio');

    expect((await readStoredLearner(services)).dailyStats.getAll()).toMatchObject([{ minutes: 0.5 }]);
  });

  test('gets grade 4 without a hint, which keeps the ease at 2.5', async () => {
    const services = await launchEpisode([WORD_QUESTION], { pinyinDisplay: 'never' });

    await press('朋友', 'radio');

    expect(await readEase(services)).toBeCloseTo(2.5);
  });

  test('gets grade 3 after "Show pinyin", which lowers the ease to 2.36', async () => {
    const services = await launchEpisode([WORD_QUESTION], { pinyinDisplay: 'never' });

    await press('Show pinyin');
    await press('朋友', 'radio');

    expect(await readEase(services)).toBeCloseTo(2.36);
  });
});

describe('"Slow replay"', () => {
  test('is not offered before the answer', async () => {
    await launchEpisode([findDrillItem(4, 'L1')]);

    await screen.findByText(/^No plays left/);

    expect(screen.queryByRole('button', { name: 'Slow replay' })).toBeNull();
  });

  test('speaks at the slow rate after the answer, although no plays are left', async () => {
    const speak = jest.fn(async (_utterance: Utterance) => {});
    const services = createTestServices({ speech: { hasMandarinVoice: async () => true, speak } });
    await launchEpisode([findDrillItem(4, 'L1')], {}, services);
    await screen.findByText(/^No plays left/);
    await answerCurrentItem(services, true);
    speak.mockClear();

    await press('Slow replay');

    expect(speak.mock.calls[0]?.[0].rate).toBeCloseTo(0.616, 3);
  });
});

describe('the AI service notice', () => {
  test('precedes the submission of a signed-in learner', async () => {
    await launchSignedIn(createCompositionSession());

    expect(await screen.findByText('Your text is sent to an AI service for grading.')).toBeOnTheScreen();
  });

  test('tells a guest that the text is sent after sign-in', async () => {
    await launchWithGuest(createCompositionSession());

    expect(await screen.findByText(/until you sign in. It is then sent to an AI service/)).toBeOnTheScreen();
  });

  test("accompanies a mock's composition", async () => {
    await launchWithGuest({ documents: { mockSitting: createSitting(5, ['writing']) } });

    expect(await screen.findByText(/sent to an AI service for grading/)).toBeOnTheScreen();
  });

  test('is absent from a fill-in that is scored on the device', async () => {
    await launchEpisode([findDrillItem(3, 'W1')]);

    await screen.findByLabelText('Your answer');

    expect(screen.queryByText(/AI service/)).toBeNull();
  });
});

describe("a composition's required word", () => {
  const [requiredWord] = getBundledComposition().prompt.requiredWords;

  test.each([
    ['is marked as used when the text contains it', `我${requiredWord}了。`, 'used'],
    ['stays unused when the text lacks it', '我了。', 'not used yet'],
  ])('%s', async (_name, text, expectedStatus) => {
    await launchWithGuest(createCompositionSession());

    fireEvent.changeText(await screen.findByLabelText('Your answer'), text);

    expect(await screen.findByLabelText(`${requiredWord}, ${expectedStatus}`)).toBeOnTheScreen();
  });
});

describe('a level 3 fill-in', () => {
  const exercise = listDrillPool(content, 3).find((candidate) => candidate.interaction === 'character');
  const [character = ''] = exercise?.answer ?? [];
  const item = createExerciseItem(exercise?.id ?? '');

  test('hides its candidates until they are requested', async () => {
    await launchEpisode([item]);

    await screen.findByLabelText('Your answer');

    expect(screen.queryByRole('button', { name: character })).toBeNull();
  });

  test('can be answered without a keyboard through "Show choices"', async () => {
    const services = await launchEpisode([item]);

    await press(/Show choices$/);
    await press(character);
    await press('Check');

    expect((await readStoredLearner(services)).session?.outcomes).toMatchObject([{ verdicts: [true] }]);
  });
});
