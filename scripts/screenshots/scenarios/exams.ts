import { addMinutes, subDays } from 'date-fns';

import { createGuessResponse, createKeyResponse } from '@/dev/testing/exercise-responses';
import { createSitting, fillSitting, submitSitting } from '@/dev/testing/mock-fixtures';
import { EXAM_SECTIONS } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import { pauseSitting, type MockSitting } from '@/domain/exam/mock-sitting';
import { saveSitting } from '@/domain/exam/mock-submission';
import type { Edits } from '@/domain/learner/learner';
import { createRandom } from '@/domain/random/random';
import { openTab, press } from '@/scripts/browser/browser';

import { SCREENSHOT_TIME, seedExperiencedLearner, seedNewLearner, type Scenario } from '../scenario';

/** A whole paper with two answers in three right, started 9 minutes before `now`. */
function createAnsweredSitting(level: ExamLevel, now: Date, answeredItemCount = Infinity): MockSitting {
  const random = createRandom(`screenshot-${level}`);
  return fillSitting(createSitting(level, [...EXAM_SECTIONS], addMinutes(now, -9)), (exercise, itemIndex) => {
    const response = random() < 0.6 ? createKeyResponse(exercise) : createGuessResponse(exercise, random);
    return itemIndex < answeredItemCount ? response : undefined;
  });
}

function createHistorySeed(): Edits {
  const learners = ([3, 2] as const).map((level, index) => {
    const finishTime = subDays(SCREENSHOT_TIME, 2 + index * 9);
    return submitSitting(createAnsweredSitting(level, finishTime), finishTime);
  });
  return {
    mockResults: learners.flatMap((learner) => learner.mockResults.getAll()),
    writingGrades: learners.flatMap((learner) => learner.writingGrades.getAll()),
  };
}

export const scenarios: Record<string, Scenario> = {
  practice: {
    seed: seedExperiencedLearner(createHistorySeed()),
    async run(page, capture) {
      await openTab(page, 'Practice');
      await capture('practice');
      await press(page, /^Listening, /);
      await capture('practice-section');
      await press(page, 'Back');
      await press(page, /^Mock history/);
      await capture('mock-history');
      await press(page, /^HSK 3 · Paper 1/);
      await capture('mock-report');
      await press(page, /^Listening question 11,/);
      await capture('mock-review');
    },
  },
  'practice-new': {
    seed: seedNewLearner(),
    async run(page, capture) {
      await openTab(page, 'Practice');
      await capture('practice-new');
      await press(page, /^Writing, /);
      await capture('practice-extra-writing');
      await press(page, 'Back');
      await press(page, /^Mock history/);
      await capture('mock-history-empty');
      await press(page, 'Back');
      await press(page, /^Practice level/);
      await capture('practice-level');
      await press(page, /^HSK 7–9/, 'radio');
      await capture('practice-higher-band');
      await press(page, /^Timed mock/);
      await capture('mock-introduction');
    },
  },
  mock: {
    seed: seedNewLearner(
      { currentLevel: 3 },
      saveSitting(pauseSitting({ ...createAnsweredSitting(3, SCREENSHOT_TIME, 6), itemIndex: 5 }, SCREENSHOT_TIME)),
    ),
    async run(page, capture) {
      await openTab(page, 'Practice');
      await capture('practice-paused');
      await press(page, /^Resume your mock/);
      await capture('mock-paused');
      await press(page, 'Discard this mock');
      await capture('mock-discard');
      await press(page, 'Keep it');
      await press(page, 'Resume listening');
      await capture('mock-question');
      await press(page, 'Flag');
      await press(page, 'Close');
      await capture('mock-exit');
      await press(page, 'Keep going');
      await press(page, 'Answer sheet');
      await capture('mock-answer-sheet');
      await press(page, /^Can.t listen now/);
      await press(page, /^Question 21,/);
      await press(page, 'Flag');
      await capture('mock-skipped');
      await press(page, 'Answer sheet');
      await press(page, 'Submit listening');
      await capture('mock-section-break');
      await press(page, 'Start reading');
      await press(page, 'Answer sheet');
      await press(page, 'Submit reading');
      await press(page, 'Start writing');
      await press(page, 'Answer sheet');
      await press(page, /^Question 6,/);
      await page.getByRole('textbox').fill('我每天都很高兴。');
      await capture('mock-writing');
      await press(page, 'Answer sheet');
      await press(page, 'Submit writing');
      await capture('mock-finished');
      await press(page, /^Writing question 6,/);
      await capture('mock-review-writing');
    },
  },
  'mock-answers': {
    seed: seedNewLearner({}, saveSitting({ ...createAnsweredSitting(1, SCREENSHOT_TIME, 1), showsAnswers: true })),
    async run(page, capture) {
      await press(page, 'Check');
      await capture('mock-checked');
    },
  },
  'mock-set': {
    seed: seedNewLearner({}, saveSitting(createSitting(4, ['reading'], SCREENSHOT_TIME))),
    async run(page, capture) {
      await press(page, 'Answer sheet');
      await press(page, /^Question 6,/);
      await page.getByRole('dialog').getByRole('radio').first().click();
      await capture('mock-set');
    },
  },
  'mock-no-voice': {
    seed: seedNewLearner(
      {},
      saveSitting(pauseSitting(createSitting(1, ['listening'], SCREENSHOT_TIME), SCREENSHOT_TIME)),
    ),
    async run(page, capture) {
      // The stand-in voice leaves speech to a browser that has a Mandarin voice at launch.
      await page.addInitScript("speechSynthesis.getVoices = () => [{ lang: 'zh-CN', name: '', voiceURI: '' }]");
      await page.reload();
      await openTab(page, 'Practice');
      await press(page, /^Resume your mock/);
      await page.evaluate("speechSynthesis.getVoices = () => [{ lang: 'en-US', name: '', voiceURI: '' }]; undefined");
      await press(page, 'Resume listening');
      await page.getByText('No Mandarin voice on this phone').waitFor();
      await capture('mock-no-voice');
    },
  },
  'mock-too-long': {
    seed: seedNewLearner({}, saveSitting(createSitting(5, ['writing'], SCREENSHOT_TIME))),
    async run(page, capture) {
      await capture('mock-essay');
      await page.getByRole('textbox').fill('我每天都很高兴。'.repeat(40));
      await capture('mock-too-long');
      await press(page, 'Answer sheet');
      await capture('mock-too-long-sheet');
    },
  },
  placement: {
    async run(page, capture) {
      await press(page, 'Take placement test');
      await capture('placement-introduction');
      await press(page, 'Start the test');
      await press(page, 'Close');
      await capture('placement-exit');
      await press(page, 'Keep going');
      for (let number = 1; number <= 15; number += 1) {
        if ([1, 2, 5].includes(number)) {
          await capture(`placement-question-${number}`);
        }
        await press(page, "I don't know");
      }
      await capture('placement-result');
      await press(page, 'Choose another level');
      await capture('placement-level');
    },
  },
};
