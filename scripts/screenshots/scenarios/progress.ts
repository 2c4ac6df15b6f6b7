import { subDays } from 'date-fns';
import { range } from 'es-toolkit';
import type { Page } from 'playwright-core';

import { content } from '@/dev/testing/fixtures';
import type { Unit } from '@/domain/content/unit';
import type { MockResult } from '@/domain/exam/mock-result';
import { EMPTY_RESPONSE } from '@/domain/scoring/response';
import type { UnitProgress } from '@/domain/unit-path/unit-progress';
import { openTab, press } from '@/scripts/browser/browser';

import { SCREENSHOT_TIME, seedExperiencedLearner, seedNewLearner, type Scenario } from '../scenario';

const MOCK_RESULTS = [9, 11, 10, 14].map((correctCount, index): MockResult => ({
  id: `mock-${index}`,
  level: 3,
  paperId: '3-paper-1',
  finishedAt: subDays(SCREENSHOT_TIME, 40 - 12 * index).getTime(),
  sections: [{ section: 'reading', durationMs: 1_500_000 }],
  answers: [
    {
      exerciseId: '',
      section: 'reading',
      type: 'R1',
      response: EMPTY_RESPONSE,
      verdicts: range(20).map((questionIndex) => questionIndex < correctCount),
    },
  ],
}));

const CARD_NAMES = {
  markup: '<img src=x onerror=alert(1)>"&',
  long: 'Maximiliana Wolfeschlegelsteinhausen III',
  chinese: '欧阳小明'.repeat(10),
  'too-long': 'W'.repeat(41),
};

function markDone(units: readonly Unit[]): UnitProgress[] {
  return units.map(({ id }) => ({ id, status: 'done', bestScore: 90, sittingCount: 1 }));
}

function openPath(page: Page): Promise<void> {
  return press(page, /^(Next on your|Your) path/);
}

export const scenarios: Record<string, Scenario> = {
  path: {
    seed: seedExperiencedLearner(),
    async run(page, capture) {
      await openPath(page);
      await capture('path');
      await press(page, /^Unit 8 /);
      await capture('unit');
    },
  },
  'new-path': {
    seed: seedNewLearner(),
    async run(page, capture) {
      await openPath(page);
      await capture('path-new');
      await press(page, /^Checkpoint 1,/);
      await capture('checkpoint');
      await press(page, 'Back');
      await press(page, /^Unit 5 /);
      await capture('unit-locked');
    },
  },
  'passed-checkpoint': {
    seed: seedNewLearner({}, { unitProgress: markDone(content.getUnits(1).slice(0, 5)) }),
    async run(page, capture) {
      await openPath(page);
      await press(page, /^Checkpoint 1,/);
      await capture('checkpoint-passed');
    },
  },
  'finished-path': {
    seed: seedNewLearner({ currentLevel: 6 }, { unitProgress: markDone(content.getUnits(6)) }),
    async run(page, capture) {
      await openPath(page);
      await capture('path-finished');
    },
  },
  progress: {
    seed: seedExperiencedLearner({ mockResults: MOCK_RESULTS }),
    async run(page, capture) {
      await openTab(page, 'Progress');
      await capture('progress');
      await press(page, /Day by day$/);
      await capture('daily-activity');
      await press(page, 'Back');
      await press(page, /^Milestones/);
      await capture('milestones');
    },
  },
  'new-progress': {
    seed: seedNewLearner(),
    async run(page, capture) {
      await openTab(page, 'Progress');
      await capture('progress-new');
      await press(page, /Day by day$/);
      await capture('daily-activity-empty');
    },
  },
  share: {
    seed: seedExperiencedLearner(),
    async run(page, capture) {
      await openTab(page, 'Progress');
      await press(page, 'Share');
      await capture('share');
      for (const [kind, name] of Object.entries(CARD_NAMES)) {
        await page.getByRole('textbox', { name: 'Your name on the card' }).fill(name);
        await capture(`share-${kind}-name`);
      }
    },
  },
  settings: {
    seed: seedNewLearner({
      newWordsPerDay: 13,
      reminderMinuteOfDay: 1170,
      studyPlan: { examDate: '2027-03-20', level: 1, acceptedOn: '2027-01-16', remainingWordCount: 300 },
    }),
    async run(page, capture) {
      await openTab(page, 'Settings');
      await capture('settings');
      await press(page, /^Level/);
      await capture('settings-level');
      await press(page, 'Close');
      await press(page, /^About Dengke/);
      await capture('about');
    },
  },
};
