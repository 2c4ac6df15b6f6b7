import * as fc from 'fast-check';

import { content, createCard, createLearner, createStat, getWord } from '@/dev/testing/fixtures';
import { listExercises } from '@/dev/testing/result-fixtures';
import { SessionDriver } from '@/dev/testing/session-driver';
import { sumStatsByDate } from '@/domain/learner/daily-stat';
import { getTodayTotal } from '@/domain/learner/today-stat';
import { sumXp } from '@/domain/progress/day-totals';
import { calculateStreak } from '@/domain/streak/calculate-streak';

import { advanceSession } from './advance-session';
import { markWordKnown, skipItem, stopListening } from './revise-items';
import type { SessionMode } from './session';
import { requiresAudio } from './session-items';
import { summarizeSession } from './summarize-session';

const EPISODE: SessionMode = { kind: 'episode' };
const ONE_QUESTION_RETRY: SessionMode = { kind: 'retry', wordIds: [getWord('朋友').id], exerciseIds: [] };
const LISTENING_DRILL: SessionMode = { kind: 'drill', level: 1, section: 'listening', type: 'L2' };

function startOneQuestion(): SessionDriver {
  const cards = [createCard({ id: getWord('朋友').id, state: 'relearning' })];
  return new SessionDriver(createLearner({ cards })).start(ONE_QUESTION_RETRY);
}

function getToday({ learner, now }: SessionDriver) {
  return getTodayTotal(learner, now);
}

describe('answering', () => {
  test('earns 10 XP for a correct answer', () => {
    expect(getToday(startOneQuestion().answer(true)).xp).toBe(10);
  });

  test('earns 2 XP for a wrong answer', () => {
    expect(getToday(startOneQuestion().answer(false)).xp).toBe(2);
  });

  test('records one answer per item', () => {
    expect(getToday(startOneQuestion().answer(true).answer(true)).items).toBe(1);
  });

  test('counts at most 2 minutes for an item', () => {
    expect(getToday(startOneQuestion().answer(true, 3_600_000)).minutes).toBe(2);
  });

  test('scores each question of a set as an item', () => {
    const driver = new SessionDriver().start({ kind: 'drill', level: 1, section: 'reading', type: 'R3' }).answer(true);

    expect(getToday(driver).sections.reading).toEqual({ items: 5, correct: 5 });
  });

  test('gives no XP for a composition before it is graded', () => {
    const driver = new SessionDriver().start({ kind: 'drill', level: 3, section: 'writing', type: 'W2' }).answer(true);

    expect(getToday(driver).xp).toBe(0);
  });

  test('brings each missed word back once at the end of the episode', () => {
    const { items } = new SessionDriver().start(EPISODE).finish(() => false).session;

    expect(items.slice(12).map((item) => item.kind)).toEqual(Array(5).fill('word-question'));
  });

  test('extends a streak of 3 to 4 with 30 answers at 00:28', () => {
    const dailyStats = ['2027-01-08', '2027-01-09', '2027-01-10'].map((date) => createStat(date, { xp: 20 }));
    const driver = new SessionDriver(createLearner({ dailyStats }), new Date('2027-01-11T00:28:00'));

    driver.start({ kind: 'retry', wordIds: content.getWordIds(1).slice(0, 30), exerciseIds: [] }).finish();

    expect(calculateStreak(sumStatsByDate(driver.learner.dailyStats.getAll()), '2027-01-11').current).toBe(4);
  });

  test('reports in the summary the XP that the day gained', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { minLength: 12, maxLength: 12 }), (answers) => {
        const { session, learner } = new SessionDriver().start(EPISODE).finish((index) => answers[index] ?? true);
        expect(summarizeSession(session, learner).xp).toBe(sumXp(sumStatsByDate(learner.dailyStats.getAll())));
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

describe('"I already know this word"', () => {
  test('makes a review card with an interval of 6 days', () => {
    const { learner } = new SessionDriver().start(EPISODE).apply(markWordKnown);

    expect(learner.cards.get(getWord('你好').id)).toMatchObject({ state: 'review', reps: 2, intervalDays: 6 });
  });

  test('replaces the card of a word that was never studied', () => {
    const driver = new SessionDriver(createLearner({ cards: [createCard({ state: 'new' })] }));

    const { learner } = driver.start(EPISODE).apply(markWordKnown);

    expect(learner.cards.get(getWord('你好').id)).toMatchObject({ state: 'review', intervalDays: 6 });
  });

  test('earns no XP', () => {
    expect(getToday(new SessionDriver().start(EPISODE).apply(markWordKnown)).xp).toBe(0);
  });

  test('brings the next new word', () => {
    const { items } = new SessionDriver().start(EPISODE).apply(markWordKnown).session;

    expect(items[0]).toEqual({ kind: 'word-introduction', wordId: content.getWordIds(1)[5] });
  });
});

describe('audio', () => {
  test('records nothing for a skipped item', () => {
    expect(getToday(new SessionDriver().start(LISTENING_DRILL).apply(skipItem)).items).toBe(0);
  });

  test('drops every remaining listening item when the learner cannot listen', () => {
    const driver = new SessionDriver().start(LISTENING_DRILL).answer(true).apply(advanceSession).apply(stopListening);

    expect(driver.session.items).toHaveLength(1);
  });

  test('keeps an item that is already answered', () => {
    const driver = new SessionDriver().start(LISTENING_DRILL).answer(true);
    const [answeredItem] = driver.session.items;

    expect(driver.apply(skipItem).session.items[0]).toBe(answeredItem);
  });

  test('asks an audio word question in writing when the learner cannot listen', () => {
    const { items } = new SessionDriver()
      .start({ kind: 'word', wordId: getWord('朋友').id })
      .apply(stopListening).session;

    expect(items.filter((item) => requiresAudio(item, content))).toEqual([]);
  });
});

describe('milestones', () => {
  test('awards the first session', () => {
    expect(startOneQuestion().finish().session.rewards?.milestones).toMatchObject([{ id: 'first-session' }]);
  });

  test('celebrates a milestone once', () => {
    const driver = startOneQuestion().finish().start(ONE_QUESTION_RETRY).finish();

    expect(driver.session.rewards?.milestones).toEqual([]);
  });
});

test('teaches a word without a card before a retry tests it', () => {
  const { items } = new SessionDriver().start(ONE_QUESTION_RETRY).session;

  expect(items.map((item) => item.kind)).toEqual(['word-introduction', 'word-question']);
});

describe('drills', () => {
  test('returns first to a composition that has a draft', () => {
    const exerciseId = listExercises(3, 'W2').findLast((exercise) => exercise.pool === 'drill')?.id ?? '';
    const driver = new SessionDriver(createLearner({ documents: { drafts: { [exerciseId]: '我' } } }));

    const { items } = driver.start({ kind: 'drill', level: 3, section: 'writing', type: 'W2' }).session;

    expect(items[0]).toEqual({ kind: 'exercise', exerciseId });
  });

  test('gives unseen exercises first', () => {
    const mode: SessionMode = { kind: 'drill', level: 3, section: 'listening', type: 'L2' };
    const driver = new SessionDriver().start(mode).finish();
    const seenItems = driver.session.items;

    const nextItems = driver.start(mode).session.items;

    expect(nextItems.filter((item) => seenItems.some((seen) => JSON.stringify(seen) === JSON.stringify(item)))).toEqual(
      [],
    );
  });
});
