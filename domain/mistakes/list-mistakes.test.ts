import { addDays, addHours } from 'date-fns';

import { content, createCard, createLearner, getWord } from '@/dev/testing/fixtures';
import { createGrade, createResult, getExercise, listExercises } from '@/dev/testing/result-fixtures';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import type { Edits } from '@/domain/learner/learner';
import { listOutdatedResults } from '@/domain/writing/record-grade';

import { groupMistakes } from './group-mistakes';
import { listLapsingCards } from './lapsing-words';
import { listMistakes } from './list-mistakes';

const CHOICE = getExercise(4, 'L1');
const WORD_ORDER = getExercise(4, 'sentence-order');
const LATER_TODAY = addHours(TEST_START_TIME, 1);
const TOMORROW = addDays(TEST_START_TIME, 1);

function listMistakesAfter(edits: Edits) {
  return listMistakes(createLearner(edits), content);
}

test('keeps a mistake that is corrected on the same day', () => {
  const exerciseResults = [createResult(CHOICE, 1, LATER_TODAY, createResult(CHOICE, 0))];

  expect(listMistakesAfter({ exerciseResults })).toMatchObject([{ date: '2027-01-11', isCorrected: true }]);
});

test('drops a mistake that is corrected on a later day', () => {
  expect(listMistakesAfter({ exerciseResults: [createResult(CHOICE, 1, TOMORROW, createResult(CHOICE, 0))] })).toEqual(
    [],
  );
});

test('links a written answer to its grade', () => {
  const writingGrades = [{ ...createGrade(WORD_ORDER, 59), id: 'attempt' }];
  const exerciseResults = listOutdatedResults(writingGrades, createLearner(), content);

  expect(listMistakesAfter({ writingGrades, exerciseResults })).toMatchObject([
    { response: { text: '我很好' }, gradedAttemptId: 'attempt' },
  ]);
});

test('does not list a withdrawn exercise', () => {
  expect(listMistakesAfter({ exerciseResults: [{ ...createResult(CHOICE, 0), id: '4-withdrawn' }] })).toEqual([]);
});

test('groups by section and type, largest first', () => {
  const exercises = [getExercise(4, 'grammar'), CHOICE, ...listExercises(4, 'L2').slice(0, 2)];

  const categories = groupMistakes(
    listMistakesAfter({ exerciseResults: exercises.map((exercise) => createResult(exercise, 0)) }),
  );

  expect(categories).toMatchObject([
    { category: 'listening', groups: [{ id: '4-L2' }, { id: '4-L1' }] },
    { category: 'grammar', groups: [{ title: 'Grammar practice' }] },
  ]);
});

test('lists the words with 3 lapses that are not mastered, worst first', () => {
  const cards = [
    createCard({ id: getWord('书').id, lapses: 2 }),
    createCard({ id: getWord('茶').id, lapses: 3 }),
    createCard({ id: getWord('水').id, lapses: 5 }),
    createCard({ id: getWord('人').id, lapses: 9, intervalDays: 21 }),
  ];

  expect(listLapsingCards(createLearner({ cards }), content).map((card) => card.lapses)).toEqual([5, 3]);
});
