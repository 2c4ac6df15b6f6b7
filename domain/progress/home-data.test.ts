import { addDays } from 'date-fns';

import { content } from '@/dev/testing/fixtures';
import { SessionDriver } from '@/dev/testing/session-driver';
import { buildHomeData } from '@/domain/progress/home-data';
import { advanceSession, closeSession } from '@/domain/session/advance-session';

function answerFirstQuestion(): SessionDriver {
  const driver = new SessionDriver().start({ kind: 'episode' });
  while (driver.session.items[driver.session.index]?.kind !== 'word-question') {
    driver.apply(advanceSession);
  }
  return driver.answer(true).apply(closeSession);
}

test('counts an episode as started after one answer', () => {
  const { learner, now } = answerFirstQuestion();

  expect(buildHomeData(learner, content, now).isEpisodeStarted).toBe(true);
});

test('does not count an episode that was closed without an answer', () => {
  const { learner, now } = new SessionDriver().start({ kind: 'episode' }).apply(closeSession);

  expect(buildHomeData(learner, content, now).isEpisodeStarted).toBe(false);
});

test('does not count the answers of the day before', () => {
  const { learner, now } = answerFirstQuestion();

  expect(buildHomeData(learner, content, addDays(now, 1)).isEpisodeStarted).toBe(false);
});

test('does not count a checkpoint that changed no card', () => {
  const { learner, now } = new SessionDriver().start({ kind: 'checkpoint', unitId: '1-checkpoint-1' }).finish();

  expect(buildHomeData(learner, content, now).isEpisodeStarted).toBe(false);
});
