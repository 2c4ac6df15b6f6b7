import type { Page } from 'playwright-core';

import { createResult, getExercise } from '@/dev/testing/result-fixtures';
import type { Settings } from '@/domain/learner/settings';
import { PRIMER_LESSONS } from '@/domain/primer/primer-lessons';
import { openTab, press } from '@/scripts/browser/browser';

import { seedExperiencedLearner, seedNewLearner, type Scenario } from '../scenario';

function createPlanScenario(name: string, examDate: string, settings: Partial<Settings> = {}): Scenario {
  const studyPlan = { examDate, level: 3 as const, acceptedOn: '2027-01-02', remainingWordCount: 490 };
  return {
    seed: seedExperiencedLearner(seedNewLearner({ currentLevel: 3, newWordsPerDay: 12, studyPlan, ...settings })),
    async run(page, capture) {
      await page.getByRole('button', { name: /your exam/i }).scrollIntoViewIfNeeded();
      await capture(`${name}-home`);
      await press(page, /your exam/i);
      await capture(name);
    },
  };
}

async function openFromPractice(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'Practice');
  await press(page, name);
}

export const scenarios: Record<string, Scenario> = {
  'plan-form': {
    seed: seedNewLearner({ currentLevel: 4 }),
    async run(page, capture) {
      await press(page, /Get a study plan/);
      await capture('plan-empty');
      await press(page, 'Choose exam date');
      await capture('plan-date');
      await press(page, 'Tuesday 26 January 2027');
      await capture('plan-unrealistic');
      await press(page, /^Try /);
      await capture('plan-proposal');
      await press(page, /^Check the words you know/);
      await capture('known-levels');
      await press(page, /^HSK 3/);
      for (const index of [1, 5, 6]) {
        await page.getByRole('checkbox').nth(index).click();
      }
      await capture('known-page');
      await press(page, /^I know the other/);
      for (let index = 0; index < 3; index += 1) {
        await press(page, /^I know all/);
      }
      await capture('known-offer');
      await press(page, 'Mark all');
      await capture('known-confirm');
      await press(page, 'Mark as known');
      await capture('known-saved');
    },
  },
  'plan-on-track': createPlanScenario('plan-on-track', '2027-02-26'),
  'plan-behind': createPlanScenario('plan-behind', '2027-01-31'),
  'plan-paused': createPlanScenario('plan-paused', '2031-02-26', { currentLevel: 4 }),
  'plan-exam-day': createPlanScenario('plan-exam-day', '2027-01-16'),
  'plan-past': createPlanScenario('plan-past', '2027-01-09'),
  results: {
    seed: seedExperiencedLearner(),
    async run(page, capture) {
      await openFromPractice(page, /^Exam readiness/);
      await capture('readiness');
      await openFromPractice(page, /^My mistakes/);
      await capture('mistakes');
      await press(page, /^Short texts/);
      await capture('mistake-review');
      await press(page, 'Back');
      await press(page, /^Hard words/, 'radio');
      await capture('mistakes-words');
    },
  },
  'mistakes-corrected': {
    seed: seedNewLearner(
      { currentLevel: 4 },
      {
        exerciseResults: [
          { ...createResult(getExercise(4, 'L1'), 0), correctCount: 1 },
          createResult(getExercise(4, 'L2'), 0),
        ],
      },
    ),
    async run(page, capture) {
      await openFromPractice(page, /^My mistakes/);
      await capture('mistakes-corrected');
    },
  },
  'no-results': {
    seed: seedNewLearner({ currentLevel: 4 }),
    async run(page, capture) {
      await openFromPractice(page, /^Exam readiness/);
      await capture('readiness-empty');
      await openFromPractice(page, /^My mistakes/);
      await capture('mistakes-empty');
      await press(page, /^Hard words/, 'radio');
      await capture('mistakes-words-empty');
    },
  },
  reminder: {
    seed: seedNewLearner({ reminderMinuteOfDay: 19 * 60 }),
    async run(page, capture) {
      await openTab(page, 'Settings');
      await press(page, /^Daily reminder/);
      await capture('reminder-without-permission');
      await page.getByLabel('Remind me to study').click();
      await capture('reminder-off');
    },
  },
  'tone-drill': {
    seed: seedNewLearner(),
    async run(page, capture) {
      await openFromPractice(page, /^Tone drill/);
      await capture('tone-drill');
    },
  },
  primer: {
    seed: seedNewLearner({}, { unitProgress: [{ id: 'primer-tones', status: 'done', bestScore: 0, sittingCount: 0 }] }),
    async run(page, capture) {
      await press(page, /^Next on your path/);
      await press(page, /^Pinyin/);
      await capture('primer');
      await press(page, /^The four tones/);
      await capture('primer-explanation');
      await press(page, 'Got it');
      await capture('primer-question');
      for (let index = 0; index < 6; index += 1) {
        if (index === 4) {
          await press(page, 'Got it');
        }
        await press(page, /^4th/, 'radio');
        if (index === 5) {
          await capture('primer-wrong');
        }
        await press(page, 'Next');
      }
      await capture('primer-retry');
      await press(page, 'Try again');
      for (const step of PRIMER_LESSONS[0]?.steps ?? []) {
        if (step.kind === 'explanation') {
          await press(page, 'Got it');
        } else {
          await page.getByRole('radio').nth(step.answerIndex).click();
          await press(page, 'Next');
        }
      }
      await capture('primer-summary');
    },
  },
};
