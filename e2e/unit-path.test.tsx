import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { launchWithGuest, press } from '@/dev/testing/app-driver';
import { content } from '@/dev/testing/fixtures';
import { answerCurrentItem, finishSession } from '@/dev/testing/player-driver';
import type { Unit } from '@/domain/content/unit';
import type { UnitProgress } from '@/domain/unit-path/unit-progress';

const CHECKPOINTS = content.getUnits(1).filter((unit) => unit.isCheckpoint);
const SECOND_GROUP_UNIT = `Unit ${content.getUnits(1).findIndex((unit) => unit.isCheckpoint) + 1}`;

function markDone(units: Unit[]): UnitProgress[] {
  return units.map(({ id }) => ({ id, status: 'done', bestScore: 80, sittingCount: 1 }));
}

async function openStep(name: string): Promise<void> {
  await press(/^(Next on your|Your) path/);
  await press(new RegExp(`^${name}\\b`));
}

async function returnToPath(): Promise<void> {
  await press('Done');
  await press('Back');
}

test('acceptance 9: 8 of 10 in a checkpoint makes the next unit available and adds 50 XP', async () => {
  const services = await launchWithGuest();
  await openStep('Checkpoint 1');

  await press('Take checkpoint 1');
  await finishSession(services, (answerCount) => answerCount < 8);

  expect(screen.getByText('Checkpoint passed')).toBeOnTheScreen();
  await returnToPath();
  expect(screen.getByLabelText(new RegExp(`^${SECOND_GROUP_UNIT} .*, available,`))).toBeOnTheScreen();
  expect(screen.getByText('Passed with 8 of 10')).toBeOnTheScreen();
  await press('Back');
  // 8 × 10 and 2 × 2 for the answers, and the bonus.
  expect(screen.getByLabelText('Total: 134 XP')).toBeOnTheScreen();
});

test('unlocks nothing with 7 of 10', async () => {
  const services = await launchWithGuest();
  await openStep('Checkpoint 1');

  await press('Take checkpoint 1');
  await finishSession(services, (answerCount) => answerCount < 7);

  expect(screen.getByLabelText('+76 XP')).toBeOnTheScreen();
  await returnToPath();
  expect(screen.getByLabelText(new RegExp(`^${SECOND_GROUP_UNIT} .*, locked,`))).toBeOnTheScreen();
  expect(screen.getByText('Best 7 of 10 · pass with 8')).toBeOnTheScreen();
});

test('returns to the checkpoint from one of its units', async () => {
  await launchWithGuest();
  await openStep('Checkpoint 1');
  await press(/^Unit 2 /);

  await press('Back');

  expect(screen.getByRole('button', { name: 'Take checkpoint 1' })).toBeOnTheScreen();
});

test('leads from a passed checkpoint to the unit that it unlocked', async () => {
  await launchWithGuest({ unitProgress: markDone(CHECKPOINTS.slice(0, 1)) });
  await openStep('Checkpoint 1');

  await press(/^Go to unit/);

  expect(screen.getByRole('heading', { name: `HSK 1 ${SECOND_GROUP_UNIT.toLowerCase()}` })).toBeOnTheScreen();
});

test('adds no bonus for a second pass', async () => {
  const services = await launchWithGuest({ unitProgress: markDone(CHECKPOINTS.slice(0, 1)) });
  await openStep('Checkpoint 1');

  await press('Take it again');
  await finishSession(services);
  await returnToPath();
  await press('Back');

  expect(screen.getByLabelText('Total: 100 XP')).toBeOnTheScreen();
});

test('advances by itself after a correct checkpoint answer when auto-advance is on', async () => {
  const services = await launchWithGuest({ settings: { autoAdvance: true } });
  await openStep('Checkpoint 1');
  await press('Take checkpoint 1');

  await answerCurrentItem(services, true);

  await waitForElementToBeRemoved(() => screen.getByText('Next'));
  expect(await screen.findAllByRole('radio', { checked: false })).toHaveLength(4);
});

test('says what unlocks a locked unit, and offers that checkpoint instead of a lesson', async () => {
  await launchWithGuest();

  await openStep(SECOND_GROUP_UNIT);

  expect(screen.getByText('Pass checkpoint 1 to unlock')).toBeOnTheScreen();
  expect(screen.getByText('Take checkpoint 1')).toBeOnTheScreen();
  expect(screen.queryByText('Start lesson')).toBeNull();
});

test('counts the words of a finished lesson on its unit', async () => {
  const services = await launchWithGuest();
  await openStep('Unit 1');

  await press('Start lesson');
  await finishSession(services);
  await press('Done');

  expect(screen.getByText(/^6 of \d+ words/)).toBeOnTheScreen();
});

test('offers the next level after the last checkpoint', async () => {
  const services = await launchWithGuest({ unitProgress: markDone(content.getUnits(1).slice(0, -1)) });
  await press(/^Next on your path/);

  await press(/^Take checkpoint/);
  await finishSession(services);
  await press('Start HSK 2');

  expect(screen.getByText('HSK 2 path')).toBeOnTheScreen();
  expect(screen.queryByText('Pinyin and tones')).toBeNull();
});
