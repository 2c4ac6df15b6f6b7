import { subHours } from 'date-fns';
import { noop } from 'es-toolkit';

import { createFlawedAnswer } from '@/dev/grader/sample-answers';
import { ASSESSMENT, createWritingGrade } from '@/dev/grader/writing-fixtures';
import { content } from '@/dev/testing/fixtures';
import { createCompositionSession, getBundledComposition } from '@/dev/testing/writing-exercises';
import { getPlainText } from '@/domain/content/annotated-text';
import { createExerciseItem } from '@/domain/session/session-items';
import { assessReviewedAnswer } from '@/domain/writing/rubric';
import type { WritingGrade } from '@/domain/writing/writing-grade';
import { openTab, press } from '@/scripts/browser/browser';

import { routeServer, signInFromSettings } from '../routed-account';
import { createSessionSeed, SCREENSHOT_TIME, seedNewLearner, type Scenario } from '../scenario';

function createWrongOrdering(): Partial<WritingGrade> {
  const exercise = content.getExercises(3).find((candidate) => candidate.interaction === 'sentence-order');
  if (!exercise) {
    throw new Error('Level 3 has no sentence-order exercise');
  }
  const marks = {
    'Word order': { points: 12, note: 'Find the verb first, then place the other words around it.' },
    Words: { points: 20, note: 'You used every piece once.' },
  };
  const text = createFlawedAnswer(exercise);
  const assessment = assessReviewedAnswer(exercise, text, { marks, corrected: '' });
  return { exerciseId: exercise.id, text, status: 'graded', ...assessment };
}

function createHistory(): WritingGrade[] {
  const variants: Partial<WritingGrade>[] = [
    { status: 'graded', ...ASSESSMENT },
    { text: '她骑得很快。', status: 'failed', failureReason: 'timeout' },
    createWrongOrdering(),
    { text: '我不会骑自行车。', status: 'failed', failureReason: 'quota', mode: 'mock' },
    { text: '妹妹正在学骑车。' },
  ];
  return variants.map((fields, index) => {
    const submittedAt = subHours(SCREENSHOT_TIME, 1 + index * 9).getTime();
    return createWritingGrade({ id: `${index}`, exerciseId: getBundledComposition().id, submittedAt, ...fields });
  });
}

function createEssayScenario(): Scenario {
  const exercise = content.getExercises(6).find((candidate) => candidate.interaction === 'composition');
  if (!exercise) {
    throw new Error('Level 6 has no composition');
  }
  const modelAnswer = getPlainText(exercise.prompt.modelAnswer);
  return {
    seed: seedNewLearner({ currentLevel: 6 }, createSessionSeed([createExerciseItem(exercise.id)])),
    async run(page, capture) {
      await capture('essay');
      await page.getByLabel('Your answer').fill(modelAnswer.repeat(2));
      await press(page, 'Submit');
      await capture('essay-too-long');
    },
  };
}

export const scenarios: Record<string, Scenario> = {
  history: {
    seed: seedNewLearner({ currentLevel: 3 }, { writingGrades: createHistory() }),
    async run(page, capture) {
      await openTab(page, 'Practice');
      await press(page, /^Writing history/);
      await capture('history');
      const rowNames = { graded: /78 \/ 100/, failed: /她骑得很快/, ordering: /32 \/ 100/, quota: /我不会骑/ };
      for (const [name, rowName] of Object.entries(rowNames)) {
        await press(page, rowName);
        await capture(name);
        await press(page, 'Back');
      }
    },
  },
  'signed-in': {
    seed: seedNewLearner({ currentLevel: 3 }),
    async run(page, capture) {
      await routeServer(page);
      // The grading request is never answered.
      await page.route(/gradeWriting/, noop);
      await openTab(page, 'Settings');
      await signInFromSettings(page);
      await openTab(page, 'Practice');
      await press(page, /^Writing, /);
      await press(page, /Picture sentence/);
      await page.getByRole('textbox').fill(createWritingGrade().text);
      await capture('composition');
      await press(page, 'Submit');
      await page.getByText(/^Grading now/).waitFor();
      await capture('grading');
      await page.context().setOffline(true);
      await page.getByText(/when you are back online/).waitFor();
      await capture('pending-offline');
      await press(page, 'Close');
      await press(page, 'Back');
      await press(page, /^Writing history/);
      await capture('history-offline');
    },
  },
  essay: createEssayScenario(),
  empty: {
    seed: seedNewLearner(),
    async run(page, capture) {
      await openTab(page, 'Practice');
      await press(page, /^Writing history/);
      await capture('history-empty');
    },
  },
  guest: {
    seed: seedNewLearner({ currentLevel: 3 }, createCompositionSession()),
    async run(page, capture) {
      await page.getByLabel('Your answer').fill(createWritingGrade().text);
      await press(page, 'Submit');
      await capture('pending-guest');
    },
  },
};
