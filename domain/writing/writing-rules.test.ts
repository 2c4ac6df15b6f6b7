import * as fc from 'fast-check';

import {
  ASSESSMENT,
  CHARACTER_FILL,
  COMPOSITION,
  createWritingGrade,
  SENTENCE_ORDER,
} from '@/dev/grader/writing-fixtures';
import { content, createLearner, createStat } from '@/dev/testing/fixtures';
import { SessionDriver } from '@/dev/testing/session-driver';
import { createCompositionSession, getBundledComposition } from '@/dev/testing/writing-exercises';

import { countFixes, diffCorrection } from './correction';
import { createGradeRequest } from './grade-request';
import { listOutdatedResults } from './record-grade';
import { assessAcceptedAnswer, assessReviewedAnswer, CRITERIA } from './rubric';
import { findWritingError } from './writing-text';

describe('text limits', () => {
  test.each(['好', '𠮷'])('accepts 300 of %s', (character) => {
    expect(findWritingError(character.repeat(300))).toBeUndefined();
  });

  test.each(['好', '𠮷'])('rejects 301 of %s', (character) => {
    expect(findWritingError(character.repeat(301))).toBe('That is 301 characters. Shorten it to 300 or fewer.');
  });

  test('rejects whitespace alone', () => {
    expect(findWritingError(' \n\u3000')).toBe('Write your answer first.');
  });
});

describe('rubric', () => {
  test.each([
    ['composition', COMPOSITION, 100],
    ['ordering', SENTENCE_ORDER, 50],
    ['fill-in', CHARACTER_FILL, 50],
  ])('scores a %s with full marks from the model', (_name, exercise, expectedScore) => {
    const marks = CRITERIA[exercise.interaction].map(({ name, maxPoints }) => [
      name,
      { note: 'Ok', points: maxPoints },
    ]);

    const { score } = assessReviewedAnswer(exercise, '错', { marks: Object.fromEntries(marks), corrected: '好' });

    expect(score).toBe(expectedScore);
  });

  test.each([
    ['请关上把空调。', '请把空调关上。'],
    ['请关上把空调', '请把空调关上'],
  ])('corrects the ordering answer %s to the key %s', (text, expectedText) => {
    expect(assessReviewedAnswer(SENTENCE_ORDER, text, { marks: {}, corrected: '好' }).corrected).toBe(expectedText);
  });

  test('gives 100 to an accepted answer with other spaces and punctuation', () => {
    expect(assessAcceptedAnswer(SENTENCE_ORDER, '请 把空调关上!')?.score).toBe(100);
  });
});

describe('correction', () => {
  test('counts a move and a replacement as two fixes', () => {
    expect(countFixes(diffCorrection(createWritingGrade().text, ASSESSMENT.corrected))).toBe(2);
  });

  test('does not split a surrogate pair', () => {
    expect(diffCorrection('𠮷', '𠮟')).toEqual([
      { kind: 'removed', text: '𠮷' },
      { kind: 'added', text: '𠮟' },
    ]);
  });

  test('preserves both texts', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'我你好𠮷。\n') });
    const property = fc.property(textArbitrary, textArbitrary, (text, corrected) => {
      const joinWithout = (kind: string) =>
        diffCorrection(text, corrected)
          .flatMap((segment) => (segment.kind === kind ? [] : segment.text))
          .join('');
      expect([joinWithout('added'), joinWithout('removed')]).toEqual([text, corrected]);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('exercise results', () => {
  const exerciseId = getBundledComposition().id;
  const wrongGrade = createWritingGrade({ id: 'a', exerciseId, status: 'graded', score: 59, submittedAt: 1_000 });
  const revisedGrade = createWritingGrade({ id: 'b', exerciseId, status: 'graded', score: 60, submittedAt: 2_000 });

  test('ignores an answer without a score', () => {
    expect(listOutdatedResults([createWritingGrade({ exerciseId })], createLearner(), content)).toEqual([]);
  });

  test('applies a grade once', () => {
    const exerciseResults = listOutdatedResults([wrongGrade], createLearner(), content);

    expect(exerciseResults).toMatchObject([{ correctCount: 0, mistake: { response: { text: wrongGrade.text } } }]);
    expect(listOutdatedResults([wrongGrade], createLearner({ exerciseResults }), content)).toEqual([]);
  });

  test('keeps the order of submission when the first answer is graded last', () => {
    const learner = createLearner({ exerciseResults: listOutdatedResults([revisedGrade], createLearner(), content) });

    expect(listOutdatedResults([wrongGrade], learner, content)).toMatchObject([
      { firstCorrectCount: 0, firstAnsweredAt: 1_000, correctCount: 1, answeredAt: 2_000 },
    ]);
  });
});

test('sends the goal of the day of submission, not the current one', () => {
  const learner = createLearner({ dailyStats: [createStat('2027-01-11', { goalXp: 50 })] });

  expect(createGradeRequest(createWritingGrade(), learner, 'uid').goalXp).toBe(50);
});

test('sends the goal of a day whose only work is the answer', () => {
  const { learner } = new SessionDriver(createLearner(createCompositionSession())).answer(true);
  const laterLearner = { ...learner, settings: { ...learner.settings, dailyGoalXp: 10 as const } };

  const requests = learner.writingGrades.getAll().map((grade) => createGradeRequest(grade, laterLearner, 'uid'));

  expect(requests).toMatchObject([{ goalXp: 20 }]);
});
