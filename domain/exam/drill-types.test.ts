import { createKeyResponse } from '@/dev/testing/exercise-responses';
import { content, createLearner } from '@/dev/testing/fixtures';
import { createSitting, fillSitting, submitSitting } from '@/dev/testing/mock-fixtures';
import { EXAM_SECTIONS } from '@/domain/content/exercise';
import { EXAM_LEVELS, type ExamLevel } from '@/domain/content/level';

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

  expect(summaries.filter((summary) => summary.questionCount === 0)).toEqual([]);
});

describe('after a level 1 mock with only reading part 1 answered', () => {
  const learner = submitSitting(
    fillSitting(createSitting(1, ['reading']), (exercise) =>
      exercise.type === 'R1' ? createKeyResponse(exercise) : undefined,
    ),
  );
  const summarizeReading = (level: ExamLevel) => summarizeDrillTypes({ level, section: 'reading' }, learner, content);

  test('counts the answers toward the accuracy of their type alone', () => {
    expect(summarizeReading(1).map(({ accuracy }) => accuracy)).toEqual([1, undefined, undefined, undefined]);
  });

  test('counts each question of the answered set as seen', () => {
    expect(summarizeReading(1).map(({ seenQuestionCount }) => seenQuestionCount)).toEqual([5, 0, 0, 0]);
  });

  test('leaves the same type of another level without an accuracy', () => {
    expect(summarizeReading(2)[0]?.accuracy).toBeUndefined();
  });
});
