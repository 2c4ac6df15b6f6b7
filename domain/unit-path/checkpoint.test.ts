import { content } from '@/dev/testing/fixtures';
import { SessionDriver } from '@/dev/testing/session-driver';
import { LEVELS } from '@/domain/content/level';
import { closeSession } from '@/domain/session/advance-session';
import { stopListening } from '@/domain/session/revise-items';
import type { SessionMode } from '@/domain/session/session';

function createCheckpointMode(unitId: string): SessionMode {
  return { kind: 'checkpoint', unitId };
}

function listWordIds({ session }: SessionDriver): string[] {
  return session.items.flatMap((item) => (item.kind === 'word-question' ? item.wordId : []));
}

test('gives every checkpoint 10 items', () => {
  const checkpoints = LEVELS.flatMap((level) => content.getUnits(level)).filter((unit) => unit.isCheckpoint);

  const itemCounts = checkpoints.map(
    ({ id }) => new SessionDriver().start(createCheckpointMode(id)).session.items.length,
  );

  expect(new Set(itemCounts)).toEqual(new Set([10]));
});

test('still scores 10 items without audio', () => {
  const driver = new SessionDriver().start(createCheckpointMode('5-checkpoint-1')).apply(stopListening).finish();

  expect(driver.session.outcomes).toHaveLength(10);
});

test('draws other words for a retry', () => {
  const driver = new SessionDriver().start(createCheckpointMode('1-checkpoint-1')).finish(() => false);
  const firstWordIds = listWordIds(driver);

  const retryWordIds = listWordIds(driver.start(createCheckpointMode('1-checkpoint-1')));

  expect(retryWordIds.filter((wordId) => firstWordIds.includes(wordId))).toEqual([]);
});

test('creates no card for a word that was never taught', () => {
  expect(new SessionDriver().start(createCheckpointMode('1-checkpoint-1')).finish().learner.cards.getAll()).toEqual([]);
});

test('stays passed after a later failed sitting', () => {
  const mode = createCheckpointMode('1-checkpoint-1');

  const { learner } = new SessionDriver()
    .start(mode)
    .finish()
    .start(mode)
    .finish(() => false);

  expect(learner.unitProgress.get('1-checkpoint-1')).toMatchObject({ status: 'done', bestScore: 100 });
});

test('draws other words after a sitting that was left', () => {
  const driver = new SessionDriver().start(createCheckpointMode('1-checkpoint-1')).answer(false);
  const firstWordIds = listWordIds(driver);

  const retryWordIds = listWordIds(driver.apply(closeSession).start(createCheckpointMode('1-checkpoint-1')));

  expect(retryWordIds.filter((wordId) => firstWordIds.includes(wordId))).toEqual([]);
});

test('counts a finished sitting once when its summary is closed', () => {
  const { learner } = new SessionDriver().start(createCheckpointMode('1-checkpoint-1')).finish().apply(closeSession);

  expect(learner.unitProgress.get('1-checkpoint-1')?.sittingCount).toBe(1);
});
