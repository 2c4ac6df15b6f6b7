import { createKeyResponse } from '@/dev/testing/exercise-responses';
import { content } from '@/dev/testing/fixtures';
import { getPlainText } from '@/domain/content/annotated-text';
import type { Exercise } from '@/domain/content/exercise';
import { EXAM_LEVELS } from '@/domain/content/level';

import { createSelectionResponse } from './response';
import { hasValidSelections } from './validate-selections';

function getExercise(interaction: Exercise['interaction']): Exercise {
  for (const level of EXAM_LEVELS) {
    const exercise = content.getExercises(level).find((candidate) => candidate.interaction === interaction);
    if (exercise) {
      return exercise;
    }
  }
  throw new Error(`No exercise has the interaction "${interaction}"`);
}

describe.each(['choice', 'matching', 'paragraph-order'] as const)('a %s exercise', (interaction) => {
  const exercise = getExercise(interaction);
  const { selections } = createKeyResponse(exercise);

  test.each([
    ['its key', selections, true],
    ['an unanswered question', [null, ...selections.slice(1)], true],
    ['a removed option', [20, ...selections.slice(1)], false],
    ['a removed question', [...selections, 0], false],
  ])('validates selections with %s', (_name, storedSelections, expected) => {
    expect(hasValidSelections(exercise, createSelectionResponse(storedSelections))).toBe(expected);
  });
});

test('accepts tiles only while they spell the stored sentence', () => {
  const exercise = getExercise('sentence-order');
  const text = 'pieces' in exercise.prompt ? getPlainText(exercise.prompt.pieces[0] ?? '') : '';

  expect([0, 1, 20].map((index) => hasValidSelections(exercise, { selections: [index], text }))).toEqual([
    true,
    false,
    false,
  ]);
});
