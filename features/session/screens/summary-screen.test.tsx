import { screen, within } from '@testing-library/react-native';

import { launchWithGuest, press } from '@/dev/testing/app-driver';
import { finishSession } from '@/dev/testing/player-driver';
import { findDrillItem, launchEpisode, WORD_QUESTION } from '@/dev/testing/session-fixtures';

test('sums up XP and accuracy', async () => {
  const services = await launchEpisode([WORD_QUESTION, WORD_QUESTION]);

  await finishSession(services, (answerCount) => answerCount === 0);

  expect(screen.getAllByLabelText(/^(\+12 XP|50% accuracy)$/)).toHaveLength(2);
});

test('lists a missed exam item in the summary', async () => {
  const services = await launchEpisode([findDrillItem(1, 'L2')]);

  await finishSession(services, () => false);

  expect(screen.getByText('1 item saved in My mistakes')).toBeOnTheScreen();
});

test('retries the missed words', async () => {
  await finishSession(await launchEpisode([WORD_QUESTION, WORD_QUESTION]), () => false);

  await press('Retry my mistakes');

  expect(screen.getByText('1 / 1')).toBeOnTheScreen();
});

describe('a passed checkpoint', () => {
  async function passCheckpoint(): Promise<void> {
    const services = await launchWithGuest();
    await press(/^Next on your path/);
    await press(/^Checkpoint 1,/);
    await press('Take checkpoint 1');
    await finishSession(services);
  }

  test('names the units that it unlocks', async () => {
    await passCheckpoint();

    expect(screen.getByText(/50 bonus XP and unlocks units 5 to \d\.$/)).toBeOnTheScreen();
  });

  test('continues to the path, which marks the unlocked units', async () => {
    await passCheckpoint();

    await press('See your path');

    expect(within(screen.getByRole('button', { name: /^Unit 5 / })).getByText('Unlocked')).toBeOnTheScreen();
  });

  test('marks no unit on a later visit to the path', async () => {
    await passCheckpoint();
    await press('See your path');
    await press('Back');

    await press(/^Next on your path/);

    expect(screen.queryByText('Unlocked')).toBeNull();
  });

  test('leaves Home directly beneath that path', async () => {
    await passCheckpoint();
    await press('See your path');

    await press('Back');

    expect(screen.getByRole('heading', { name: "Today's episode" })).toBeOnTheScreen();
  });
});
