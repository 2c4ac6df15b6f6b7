import { range } from 'es-toolkit';

import { content, createCard, createLearner, createStat } from '@/dev/testing/fixtures';
import { SessionDriver } from '@/dev/testing/session-driver';

import { advanceSession, closeSession, exitSession } from './advance-session';
import type { SessionMode } from './session';

const CHECKPOINT: SessionMode = { kind: 'checkpoint', unitId: '1-checkpoint-1' };

function answerQuestions(driver: SessionDriver, answerCount: number): SessionDriver {
  range(answerCount - 1).forEach(() => driver.answer(true).apply(advanceSession));
  return driver.answer(true);
}

function listMilestoneIds({ learner }: SessionDriver): string[] {
  return learner.milestones.getAll().map(({ id }) => id);
}

test('scores a checkpoint that is closed on its last verdict', () => {
  const { learner } = answerQuestions(new SessionDriver().start(CHECKPOINT), 10).apply(closeSession);

  expect(learner.unitProgress.get('1-checkpoint-1')).toMatchObject({ status: 'done', bestScore: 100, sittingCount: 1 });
  expect(learner.session).toBeNull();
});

test('awards the first session when it is closed on its last verdict', () => {
  const driver = answerQuestions(new SessionDriver().start(CHECKPOINT), 10).apply(closeSession);

  expect(listMilestoneIds(driver)).toContain('first-session');
});

test('awards no milestone for an unfinished first session', () => {
  const driver = answerQuestions(new SessionDriver().start(CHECKPOINT), 9).apply(closeSession);

  expect(listMilestoneIds(driver)).toEqual([]);
});

test('awards a streak milestone that an unfinished session reached', () => {
  const dailyStats = ['05', '06', '07', '08', '09', '10'].map((day) => createStat(`2027-01-${day}`, { xp: 20 }));
  const driver = new SessionDriver(createLearner({ dailyStats })).start(CHECKPOINT);

  answerQuestions(driver, 2).apply(closeSession);

  expect(listMilestoneIds(driver)).toEqual(['streak-7']);
});

describe('a learner with 149 mastered words of HSK 1', () => {
  const wordIds = content.getWordIds(1);

  /** Answers the first of two due words correctly; its interval becomes 2.5 times `intervalDays`. */
  function answerDueWord(intervalDays: number, masteredCount = 149): SessionDriver {
    const dueWordIds = wordIds.slice(-2);
    const cards = [
      ...wordIds.slice(0, masteredCount).map((id) => createCard({ id, state: 'review', intervalDays: 21 })),
      ...dueWordIds.map((id) => createCard({ id, state: 'review', reps: 2, intervalDays })),
    ];
    const driver = new SessionDriver(createLearner({ cards }));
    return driver.start({ kind: 'retry', wordIds: dueWordIds, exerciseIds: [] }).answer(true);
  }

  test('is shown the milestone of the 150th at an early exit, and leaves at the second exit', () => {
    const driver = answerDueWord(15).apply(exitSession);

    expect(driver.session.rewards?.milestones).toMatchObject([{ id: 'mastery-1-50' }]);
    expect(listMilestoneIds(driver)).toEqual(['mastery-1-50']);
    expect(driver.apply(exitSession).learner.session).toBeNull();
  });

  test('leaves at once, without a pass over the cards, when no word was mastered', () => {
    const driver = answerDueWord(6);
    const getAllCards = jest.spyOn(driver.learner.cards, 'getAll');

    expect(driver.apply(exitSession).learner.session).toBeNull();
    expect(getAllCards).not.toHaveBeenCalled();
  });

  test('gets the milestone of a synced 150th when a session is finished', () => {
    expect(listMilestoneIds(answerDueWord(6, 150).finish())).toContain('mastery-1-50');
  });
});
