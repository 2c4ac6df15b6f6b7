import { addDays } from 'date-fns';

import { content, createCard, createLearner, createStat, getWord } from '@/dev/testing/fixtures';
import { createResult } from '@/dev/testing/result-fixtures';
import { SessionDriver } from '@/dev/testing/session-driver';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import { EXAM_LEVELS } from '@/domain/content/level';
import { listDrillPool } from '@/domain/exam/pick-exercises';
import { DEFAULT_SETTINGS } from '@/domain/learner/settings';
import { advanceSession, closeSession } from '@/domain/session/advance-session';
import type { SessionItem } from '@/domain/session/session';

const EPISODE = { kind: 'episode' } as const;

function createDueCards(count: number) {
  return content
    .getWordIds(2)
    .slice(0, count)
    .map((id, index) =>
      createCard({ id, state: 'review', intervalDays: 1, dueAt: addDays(TEST_START_TIME, -index).getTime() }),
    );
}

function countKind(items: SessionItem[], kind: SessionItem['kind']): number {
  return items.filter((item) => item.kind === kind).length;
}

test('runs reviews, then new words taught before they are tested, then exam items', () => {
  const { items } = new SessionDriver(createLearner({ cards: createDueCards(1) })).start(EPISODE).session;

  expect(items.map((item) => item.kind)).toEqual([
    'word-question',
    ...[
      'word-introduction',
      'word-introduction',
      'word-introduction',
      'word-question',
      'word-question',
      'word-question',
    ],
    ...['word-introduction', 'word-introduction', 'word-question', 'word-question'],
    'exercise',
    'exercise',
  ]);
});

test('opens HSK 1 with 你好', () => {
  expect(new SessionDriver().start(EPISODE).session.items[0]).toMatchObject({ wordId: getWord('你好').id });
});

test('holds at most 20 reviews', () => {
  const { items } = new SessionDriver(createLearner({ cards: createDueCards(30) })).start(EPISODE).session;

  expect(items.findIndex((item) => item.kind === 'word-introduction')).toBe(20);
});

test('puts the most overdue review first', () => {
  const cards = createDueCards(30);

  const { items } = new SessionDriver(createLearner({ cards })).start(EPISODE).session;

  expect(items[0]).toMatchObject({ wordId: cards[29]?.id });
});

test('makes a further round on the same day reviews only', () => {
  const driver = new SessionDriver(createLearner({ cards: createDueCards(23) })).start(EPISODE).finish();

  expect(driver.start(EPISODE).session.items.map((item) => item.kind)).toEqual(Array(3).fill('word-question'));
});

test('counts the new words already learned today', () => {
  const learner = createLearner({ dailyStats: [createStat('2027-01-11', { newWordCount: 3 })] });

  expect(countKind(new SessionDriver(learner).start(EPISODE).session.items, 'word-introduction')).toBe(2);
});

test('ignores a card whose word was removed', () => {
  const learner = createLearner({ cards: [createCard({ id: '删除了-shan1' })] });

  expect(new SessionDriver(learner).start(EPISODE).session.items[0]?.kind).toBe('word-introduction');
});

test('takes no new word from a locked unit', () => {
  const checkpointIndex = content.getUnits(1).findIndex((unit) => unit.isCheckpoint);
  const firstGroupWordIds = content
    .getUnits(1)
    .slice(0, checkpointIndex)
    .flatMap((unit) => unit.wordIds);
  const cards = firstGroupWordIds.map((id) => createCard({ id, dueAt: Number.MAX_SAFE_INTEGER }));

  const { items } = new SessionDriver(createLearner({ cards })).start(EPISODE).session;

  expect(countKind(items, 'word-introduction')).toBe(0);
});

test.each([...EXAM_LEVELS, 7] as const)('draws two single drill questions at level %d', (currentLevel) => {
  const learner = createLearner({ documents: { settings: { ...DEFAULT_SETTINGS, currentLevel } } });

  const { items } = new SessionDriver(learner).start(EPISODE).session;

  const exercises = items.flatMap((item) => (item.kind === 'exercise' ? content.findExercise(item.exerciseId) : []));
  expect(exercises).toMatchObject(Array(2).fill({ pool: 'drill', questionCount: 1 }));
});

test("offers the day's new words after finishing an episode of the day before", () => {
  const driver = new SessionDriver().start(EPISODE);
  driver.now = addDays(TEST_START_TIME, 1);
  while (driver.session.items[driver.session.index]?.kind !== 'exercise') {
    driver.apply(advanceSession);
  }

  const { items } = driver.finish().start(EPISODE).session;

  expect(countKind(items, 'word-introduction')).toBe(5);
});

test('counts an episode that is closed on the verdict of its last item', () => {
  const driver = new SessionDriver().start(EPISODE);
  while (driver.session.index < driver.session.items.length - 1) {
    driver.answer(true).apply(advanceSession);
  }

  expect(driver.answer(true).apply(closeSession).start(EPISODE).session.items).toEqual([]);
});

test('teaches a due word that was never studied before it tests it', () => {
  const wordId = content.getWordIds(2)[0];
  const learner = createLearner({ cards: [createCard({ id: wordId, state: 'new' })] });

  const { items } = new SessionDriver(learner).start(EPISODE).session;

  expect(items.slice(0, 2)).toMatchObject([
    { kind: 'word-introduction', wordId },
    { kind: 'word-question', wordId },
  ]);
});

test('takes no exam item from level 1 writing, which the exam does not have', () => {
  const exerciseResults = listDrillPool(content, 1)
    .filter((exercise) => exercise.section !== 'writing')
    .map((exercise) => createResult(exercise, exercise.questionCount));

  const { items } = new SessionDriver(createLearner({ exerciseResults })).start(EPISODE).session;

  const exercises = items.flatMap((item) => (item.kind === 'exercise' ? content.findExercise(item.exerciseId) : []));
  expect(exercises.map((exercise) => exercise?.section === 'writing')).toEqual([false, false]);
});
