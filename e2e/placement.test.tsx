import { screen, within } from '@testing-library/react-native';
import { addSeconds } from 'date-fns';
import { Modal } from 'react-native';

import { launchApp, launchWithGuest, openTab, press, readStoredLearner } from '@/dev/testing/app-driver';
import { createTestServices, TEST_START_TIME, type TestServices } from '@/dev/testing/test-services';

async function startTest(services: TestServices): Promise<void> {
  await launchApp(services);
  await press('Take placement test');
  await press('Start the test');
}

/** The onboarding screen stays mounted behind the modal, where the learner cannot see it. */
function getVisibleScreen() {
  return within(screen.UNSAFE_getByType(Modal));
}

test('acceptance 1: a guest gets a placement level within 4 minutes and no sign-in prompt', async () => {
  const services = createTestServices();
  await startTest(services);

  for (let number = 1; number <= 15; number += 1) {
    expect(screen.getByText(`Question ${number} of 15`)).toBeOnTheScreen();
    expect(getVisibleScreen().queryByText(/sign in/i)).toBeNull();
    services.setNow(addSeconds(services.getNow(), 11));
    if (screen.queryAllByRole('radio').length > 0) {
      await press(/./, 'radio');
      await press('Next');
    } else {
      await press("I don't know");
    }
  }

  expect(screen.getByText('Recommended level')).toBeOnTheScreen();
  expect(getVisibleScreen().queryByText(/sign in/i)).toBeNull();
  await press(/^Start at HSK [1-6]$/);
  expect(await screen.findByText("Today's episode")).toBeOnTheScreen();
  const { placements, settings, dailyStats } = await readStoredLearner(services);
  expect(placements.getAll()).toMatchObject([{ recommendedLevel: settings.currentLevel }]);
  expect(dailyStats.getAll()).toEqual([]);
});

test('acceptance 1: the result appears after 3 minutes on a phone without a Mandarin voice', async () => {
  const services = createTestServices({ speech: { hasMandarinVoice: async () => false, speak: async () => {} } });
  await startTest(services);
  await press("I don't know");
  await press("I don't know");

  services.setNow(addSeconds(TEST_START_TIME, 180));

  expect(await screen.findByText('0 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Start at HSK 1')).toBeOnTheScreen();
  expect(screen.getAllByText('Not measured')).toHaveLength(2);
});

test('accepts no answer to a placement item whose audio fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const speech = { hasMandarinVoice: async () => true, speak: () => Promise.reject(new Error('Synthesis failed')) };
  await startTest(createTestServices({ speech }));

  await press("I don't know");

  expect(await screen.findByText('No Mandarin voice on this phone')).toBeOnTheScreen();
  expect(getVisibleScreen().queryAllByRole('radio', { disabled: false })).toHaveLength(0);
  expect(screen.getByRole('button', { name: "I don't know" })).toBeDisabled();
});

describe('a placement retake from Settings', () => {
  /** Lets the test time out without an answer, which recommends level 1. */
  async function retakePlacement(): Promise<TestServices> {
    const services = await launchWithGuest({
      settings: { currentLevel: 4 },
      placements: [{ id: 'first', recommendedLevel: 4, perSection: {}, createdAt: TEST_START_TIME.getTime() - 1 }],
    });
    await openTab('Settings');
    await press(/^Placement test/);
    await press('Start the test');
    services.setNow(addSeconds(TEST_START_TIME, 180));
    await screen.findByText('Recommended level');
    return services;
  }

  test("replaces a guest's earlier result", async () => {
    const services = await retakePlacement();

    expect((await readStoredLearner(services)).placements.getAll()).toMatchObject([{ recommendedLevel: 1 }]);
  });

  test.each([
    ['Start at HSK 1', 1],
    ['Close', 4],
  ])('ended with "%s" leaves a level 4 learner at level %i', async (buttonName, expectedLevel) => {
    const services = await retakePlacement();

    await press(buttonName);

    expect((await readStoredLearner(services)).settings.currentLevel).toBe(expectedLevel);
  });
});
