import { createLearner, createRuleContext, createStat } from '@/dev/testing/fixtures';
import { createSitting, submitSitting } from '@/dev/testing/mock-fixtures';
import { SessionDriver } from '@/dev/testing/session-driver';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import { submitSection } from '@/domain/exam/mock-submission';
import { applyEdits, type Learner } from '@/domain/learner/learner';
import { closeSession, exitSession } from '@/domain/session/advance-session';
import type { SessionMode } from '@/domain/session/session';

import { awardGradeMilestones } from './award-milestones';

const CHECKPOINT: SessionMode = { kind: 'checkpoint', unitId: '1-checkpoint-1' };

/** Delivers the XP of a 7-day streak that ended long ago. */
function deliverStreak(learner: Learner): Learner {
  const dailyStats = [1, 2, 3, 4, 5, 6, 7].map((day) => createStat(`2026-10-0${day}`, { xp: 20 }));
  const gradedLearner = applyEdits(learner, { dailyStats }, TEST_START_TIME);
  return applyEdits(gradedLearner, awardGradeMilestones(gradedLearner, TEST_START_TIME), TEST_START_TIME);
}

function countStreakCelebrations({ session }: Learner): number | undefined {
  return session?.rewards?.milestones.filter(({ id }) => id === 'streak-7').length;
}

function finishCheckpoint(learner?: Learner): Learner {
  return new SessionDriver(learner).start(CHECKPOINT).finish().learner;
}

test('celebrates on the open summary, and not on the next', () => {
  const learner = deliverStreak(finishCheckpoint());

  expect([learner, finishCheckpoint(learner)].map(countStreakCelebrations)).toEqual([1, 0]);
});

test('celebrates on the open mock report', () => {
  const learner = deliverStreak(submitSitting(createSitting(1, ['reading'])));

  expect(learner.mockSitting?.phase).toMatchObject({ milestones: [{ id: 'streak-7' }] });
  expect(learner.uncelebratedMilestones).toEqual([]);
});

describe('without an open summary or report', () => {
  test('celebrates on the next summary only', () => {
    const learner = finishCheckpoint(deliverStreak(createLearner()));

    expect([learner, finishCheckpoint(learner)].map(countStreakCelebrations)).toEqual([1, 0]);
  });

  test('celebrates on the next mock report', () => {
    const context = createRuleContext({ learner: deliverStreak(createLearner()) });

    expect(submitSection(createSitting(1, ['reading']), context).documents).toMatchObject({
      mockSitting: { phase: { milestones: [{ id: 'streak-7' }] } },
      uncelebratedMilestones: [],
    });
  });

  test('celebrates at an early exit', () => {
    const driver = new SessionDriver(deliverStreak(createLearner())).start(CHECKPOINT).answer(true);

    expect(countStreakCelebrations(driver.apply(exitSession).learner)).toBe(1);
  });

  test('keeps the celebration when a session is closed without a screen', () => {
    const driver = new SessionDriver(deliverStreak(createLearner())).start(CHECKPOINT).answer(true);

    expect(driver.apply(closeSession).learner.uncelebratedMilestones).toMatchObject([{ id: 'streak-7' }]);
  });
});
