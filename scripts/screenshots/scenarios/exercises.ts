import type { Page } from 'playwright-core';

import { content } from '@/dev/testing/fixtures';
import type { Exercise } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import { listDrillPool } from '@/domain/exam/pick-exercises';
import { createExerciseItem } from '@/domain/session/session-items';
import { press } from '@/scripts/browser/browser';

import { createSessionSeed, seedNewLearner, type Scenario } from '../scenario';

/** One exercise of each layout. */
const SAMPLES: [name: string, level: ExamLevel, type: string][] = [
  ['picture-choice', 1, 'L1'],
  ['picture-matching', 1, 'L3'],
  ['word-bank', 1, 'R3'],
  ['character-choices', 1, 'character-fill'],
  ['missing-component', 2, 'W1'],
  ['dialogue', 3, 'L2'],
  ['sentence-pairs', 3, 'R1'],
  ['character', 3, 'W1'],
  ['sentence-order', 3, 'sentence-order'],
  ['clause-insertion', 4, 'R3'],
  ['cloze', 5, 'R1'],
  ['paragraph-order', 5, 'R2'],
  ['passage', 6, 'R3'],
];

/** Answers with the options in their printed order, which is right for some questions and wrong for others. */
async function answerInOrder(page: Page, exercise: Exercise): Promise<void> {
  const dialog = page.getByRole('dialog');
  if (exercise.interaction === 'character') {
    await page.getByLabel('Your answer').fill('的');
  } else if (exercise.interaction === 'sentence-order') {
    for (let index = 0; index < exercise.prompt.pieces.length; index += 1) {
      await dialog.getByRole('button', { name: /^Add / }).nth(index).click();
    }
  } else {
    for (let index = 0; index < exercise.questionCount; index += 1) {
      const option =
        exercise.interaction === 'choice'
          ? dialog.getByRole('radiogroup').nth(index).getByRole('radio').first()
          : dialog.getByRole('radio', { name: /(?<!e\.g\.)$/ }).nth(index);
      await option.click();
    }
  }
  if (exercise.interaction !== 'choice' || exercise.questionCount > 1) {
    await press(page, 'Check');
  }
}

function createScenario(name: string, level: ExamLevel, type: string): Scenario {
  const exercise = listDrillPool(content, level).find((candidate) => candidate.type === type);
  if (!exercise) {
    throw new Error(`Level ${level} has no drill of type "${type}"`);
  }
  return {
    seed: seedNewLearner({ currentLevel: level }, createSessionSeed([createExerciseItem(exercise.id)])),
    async run(page, capture) {
      await capture(name);
      if (name === 'passage') {
        await press(page, 'Show text');
        await capture('passage-sheet');
        await press(page, 'Close');
        await capture('passage-questions');
      }
      if (name === 'sentence-order') {
        await press(page, 'Type instead');
        await capture('sentence-order-typed');
        await press(page, 'Clear and use the tiles');
      }
      await answerInOrder(page, exercise);
      await capture(`${name}-answered`);
    },
  };
}

export const scenarios = Object.fromEntries(SAMPLES.map((sample) => [sample[0], createScenario(...sample)]));
