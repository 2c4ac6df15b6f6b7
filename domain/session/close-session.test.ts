import { range } from 'es-toolkit';

import { createLearner, createStat } from '@/dev/testing/fixtures';
import { SessionDriver } from '@/dev/testing/session-driver';

import { advanceSession, closeSession } from './advance-session';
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
