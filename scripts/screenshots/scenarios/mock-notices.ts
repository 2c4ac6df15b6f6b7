import { createKeyResponse } from '@/dev/testing/exercise-responses';
import { createSitting, fillSitting, submitSitting, withdrawItem } from '@/dev/testing/mock-fixtures';
import { EXAM_SECTIONS } from '@/domain/content/exercise';
import { pauseSitting } from '@/domain/exam/mock-sitting';
import { saveSitting } from '@/domain/exam/mock-submission';
import type { Edits } from '@/domain/learner/learner';
import { openTab, press } from '@/scripts/browser/browser';

import { routeServer, signInFromSettings } from '../routed-account';
import { SCREENSHOT_TIME, seedNewLearner, type Scenario } from '../scenario';

function createUngradedReportSeed(): Edits {
  const sitting = fillSitting(createSitting(4, [...EXAM_SECTIONS], SCREENSHOT_TIME), (exercise, itemIndex) =>
    exercise.section === 'writing' || itemIndex % 4 !== 0 ? createKeyResponse(exercise) : undefined,
  );
  const { mockResults, writingGrades } = submitSitting(sitting, SCREENSHOT_TIME);
  return { mockResults: [...mockResults.getAll()], writingGrades: [...writingGrades.getAll()] };
}

export const scenarios: Record<string, Scenario> = {
  'failed-grades': {
    seed: seedNewLearner({ currentLevel: 4 }, createUngradedReportSeed()),
    async run(page, capture) {
      await routeServer(page);
      await page.route(/gradeWriting/, (route) =>
        route.fulfill({ status: 503, json: { error: { status: 'UNAVAILABLE' } } }),
      );
      await openTab(page, 'Settings');
      await signInFromSettings(page);
      await page.getByText("You're signed in").waitFor({ state: 'hidden' });
      await openTab(page, 'Practice');
      await press(page, /^Mock history/);
      await press(page, /^HSK 4 · Paper 1/);
      await page.getByText('6 written answers could not be graded.').waitFor();
      await capture('failed-grades');
      await press(page, /^Writing question 1,/);
      await capture('failed-grade-review');
    },
  },
  withdrawn: {
    seed: seedNewLearner({}, saveSitting(withdrawItem(createSitting(4, ['listening'], SCREENSHOT_TIME), 0))),
    async run(page, capture) {
      await capture('withdrawn-item');
      await press(page, 'Answer sheet');
      await capture('withdrawn-answer-sheet');
      await press(page, 'Submit listening');
      await capture('withdrawn-report');
      await press(page, /^Listening question 1,/);
      await capture('withdrawn-review');
    },
  },
  queued: {
    seed: seedNewLearner(
      {},
      saveSitting(pauseSitting(createSitting(3, ['reading'], SCREENSHOT_TIME), SCREENSHOT_TIME)),
    ),
    async run(page, capture) {
      await routeServer(page);
      await openTab(page, 'Settings');
      await signInFromSettings(page);
      await openTab(page, 'Settings');
      await press(page, 'Sign out');
      await page.getByRole('button', { name: 'Cancel' }).waitFor();
      await press(page, /^Sign out/);
      await press(page, 'Choose level');
      await press(page, 'Start at HSK 1');
      await openTab(page, 'Practice');
      await press(page, /^Timed mock/);
      await press(page, /^Start · /);
      await page.getByRole('timer').waitFor();
      await press(page, 'Close');
      await press(page, 'Save and exit');
      await openTab(page, 'Settings');
      await signInFromSettings(page);
      await openTab(page, 'Practice');
      await press(page, /^Resume your mock/);
      await page.getByText(/^Your earlier mock/).waitFor();
      await capture('queued-mock');
    },
  },
};
