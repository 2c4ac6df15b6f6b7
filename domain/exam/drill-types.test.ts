import { createKeyResponse } from '@/dev/testing/exercise-responses';
import { content, createLearner } from '@/dev/testing/fixtures';
import { createSitting, fillSitting, submitSitting } from '@/dev/testing/mock-fixtures';
import { EXAM_SECTIONS } from '@/domain/content/exercise';
import { EXAM_LEVELS } from '@/domain/content/level';

import { listDrillTypes, summarizeDrillTypes } from './drill-types';

test('offers only extra practice for level 1 writing', () => {
  expect(listDrillTypes(1, 'writing')).toMatchObject([
    { id: 'sentence-order', isExamPart: false },
    { id: 'character-fill', isExamPart: false },
  ]);
});

test.each(EXAM_LEVELS)('has exercises for every listed type of level %i', (level) => {
  const summaries = EXAM_SECTIONS.flatMap((section) =>
    summarizeDrillTypes({ level, section }, createLearner(), content),
  );

  expect(summaries.filter((summary) => summary.exerciseCount === 0)).toEqual([]);
});

test('counts mock answers toward the accuracy of their type and level, but not as seen drills', () => {
  const sitting = fillSitting(createSitting(1, ['reading']), (exercise) =>
    exercise.type === 'R1' ? createKeyResponse(exercise) : undefined,
  );
  const learner = submitSitting(sitting);

  const [firstType, secondType] = summarizeDrillTypes({ level: 1, section: 'reading' }, learner, content);

  expect(firstType).toMatchObject({ accuracy: 1, seenCount: 0 });
  expect(secondType?.accuracy).toBeUndefined();
  expect(summarizeDrillTypes({ level: 2, section: 'reading' }, learner, content)[0]?.accuracy).toBeUndefined();
});
