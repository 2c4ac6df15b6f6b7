import { screen, waitFor } from '@testing-library/react-native';

import { launchWithGuest, openTab, press, readStoredLearner } from '@/dev/testing/app-driver';
import { createTestServices, type TestServices } from '@/dev/testing/test-services';

async function startToneLesson(services = createTestServices()): Promise<TestServices> {
  await launchWithGuest({}, services);
  await press(/^Next on your path/);
  await press(/^Pinyin/);
  await press('Start: The four tones');
  return services;
}

test('finishes a lesson without a voice, and earns no XP', async () => {
  const speech = { hasMandarinVoice: async () => false, speak: async () => {} };
  const services = await startToneLesson(createTestServices({ speech }));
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
  const services = await startToneLesson();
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
