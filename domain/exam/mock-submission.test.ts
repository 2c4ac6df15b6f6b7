import { addMinutes } from 'date-fns';

import { createKeyResponse } from '@/dev/testing/exercise-responses';
import { content, createLearner, createRuleContext } from '@/dev/testing/fixtures';
import { createSitting, fillSitting, submitSitting, withdrawItem } from '@/dev/testing/mock-fixtures';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import { EXAM_SECTIONS } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import { applyEdits, type Learner } from '@/domain/learner/learner';
import { getTodayTotal } from '@/domain/learner/today-stat';
import { createSelectionResponse, createTextResponse } from '@/domain/scoring/response';

import { skipRemainingListening } from './mock-audio';
import { buildMockReport, type MockReport } from './mock-report';
import { checkCurrentItem, submitSection } from './mock-submission';

function getReport(learner: Learner): MockReport {
  const [result] = learner.mockResults.getAll();
  if (!result) {
    throw new Error('learner.mockResults is empty');
  }
  return buildMockReport(result, learner, content);
}

test('scores the key of a whole paper 300 of 300, with 10 XP a question', () => {
  const learner = submitSitting(fillSitting(createSitting(2, [...EXAM_SECTIONS]), createKeyResponse));

  expect(getReport(learner)).toMatchObject({ total: { score: 300, maxScore: 300 }, weakestPart: undefined });
  expect(getTodayTotal(learner, TEST_START_TIME)).toMatchObject({ items: 60, xp: 600 });
});

test('scores a blank paper 0 and gives nothing for it', () => {
  const learner = submitSitting(createSitting(5, [...EXAM_SECTIONS]));

  expect(getReport(learner).total).toEqual({ score: 0, maxScore: 300 });
  expect(
    [learner.dailyStats, learner.milestones, learner.writingGrades].flatMap((table) => table.getAll().length),
  ).toEqual([0, 0, 0]);
});

test('gives no XP for the blank questions of a partly answered set', () => {
  const sitting = fillSitting(createSitting(1, ['reading']), (exercise) =>
    exercise.type === 'R3' ? createSelectionResponse(createKeyResponse(exercise).selections.slice(0, 1)) : undefined,
  );

  expect(getTodayTotal(submitSitting(sitting), TEST_START_TIME)).toMatchObject({ items: 1, xp: 10 });
});

test('pauses before the next section with its full time', () => {
  const context = createRuleContext({ now: addMinutes(TEST_START_TIME, 10) });

  const edits = submitSection(createSitting(2, [...EXAM_SECTIONS]), context);

  expect(edits.mockResults).toBeUndefined();
  expect(edits.documents?.mockSitting).toMatchObject({
    section: 'reading',
    phase: { kind: 'paused', remainingMs: 1_500_000 },
    submittedSections: [{ section: 'listening', durationMs: 600_000 }],
  });
});

test('caps the time used at the limit when the deadline passed long ago', () => {
  const learner = submitSitting(createSitting(2, ['listening']), addMinutes(TEST_START_TIME, 900));

  expect(getReport(learner).sections[0]?.durationMs).toBe(1_020_000);
});

test('records a checked item once', () => {
  const sitting = fillSitting(createSitting(1, ['listening']), createKeyResponse);
  const learner = applyEdits(createLearner(), checkCurrentItem(sitting, createRuleContext()), TEST_START_TIME);

  const edits = submitSection(learner.mockSitting ?? sitting, createRuleContext({ learner }));

  expect(edits.attempts).toHaveLength(19);
  expect(edits.dailyStats?.[0]?.xp).toBe(200);
});

test('leaves skipped listening out of the score', () => {
  const sitting = fillSitting(createSitting(1, ['listening', 'reading']), (exercise) =>
    exercise.section === 'reading' ? createKeyResponse(exercise) : undefined,
  );

  const report = getReport(submitSitting(skipRemainingListening(sitting)));

  expect(report).toMatchObject({ total: { score: 100, maxScore: 100 }, skippedCount: 20 });
});

test('names the part with the lowest score', () => {
  const sitting = fillSitting(createSitting(1, ['reading']), (exercise) =>
    exercise.type === 'R3' ? undefined : createKeyResponse(exercise),
  );

  expect(getReport(submitSitting(sitting))).toMatchObject({
    total: { score: 75 },
    weakestPart: { section: 'reading', type: 'R3', score: 0 },
  });
});

test('counts the blank questions of each section, without those skipped for audio', () => {
  const sitting = fillSitting(createSitting(1, ['listening', 'reading']), (exercise) =>
    exercise.type === 'R3' ? createSelectionResponse(createKeyResponse(exercise).selections.slice(0, 2)) : undefined,
  );

  const { sections } = getReport(submitSitting(skipRemainingListening(sitting)));

  expect(sections.map(({ blankCount }) => blankCount)).toEqual([0, 18]);
});

test('scores compositions only once their grades arrive', () => {
  const learner = submitSitting(fillSitting(createSitting(5, ['writing']), createKeyResponse));
  const writingGrades = learner.writingGrades
    .getAll()
    .map((grade, index) => ({ ...grade, status: 'graded' as const, score: index === 0 ? 50 : 80 }));

  const gradedLearner = applyEdits(learner, { writingGrades }, TEST_START_TIME);

  expect(getReport(learner)).toMatchObject({ total: undefined, ungradedCount: 2 });
  expect(getReport(gradedLearner)).toMatchObject({ total: { score: 65 }, ungradedCount: 0 });
});

test('sends fill-in answers of a signed-in learner to the grader', () => {
  const learner = submitSitting(fillSitting(createSitting(2, ['writing']), createKeyResponse), TEST_START_TIME, true);

  expect(learner.writingGrades.getAll()).toHaveLength(5);
});

describe('a text over the limit', () => {
  function submitText(level: ExamLevel, length: number): Learner {
    return submitSitting(fillSitting(createSitting(level, ['writing']), () => createTextResponse('好'.repeat(length))));
  }

  test('goes to the grader with its first 300 characters', () => {
    expect(submitText(5, 310).writingGrades.getAll()[0]?.text).toHaveLength(300);
  });

  test.each([
    [310, 310],
    [50_000, 1_000],
  ])('of %d characters keeps %d in the result', (length, expectedLength) => {
    expect(getReport(submitText(5, length)).result.answers[0]?.response.text).toHaveLength(expectedLength);
  });

  test('is stored as a mistake within the length that the server accepts', () => {
    const results = submitText(2, 5_000).exerciseResults.getAll();

    expect(results.find((result) => result.type === 'W2')?.mistake?.response.text).toHaveLength(1_000);
  });
});

test('leaves an exercise that was removed from the bank out of the score', () => {
  const sitting = fillSitting(createSitting(1, ['listening']), createKeyResponse);

  expect(getReport(submitSitting(withdrawItem(sitting, 0)))).toMatchObject({
    total: { score: 100 },
    skippedCount: 0,
    withdrawnCount: 1,
  });
});

test('counts and numbers every question of a withdrawn set', () => {
  const sitting = createSitting(1, ['reading']);
  const setIndex = sitting.items.findIndex(({ questionCount }) => questionCount === 5);

  const report = getReport(submitSitting(withdrawItem(sitting, setIndex)));

  expect(report.withdrawnCount).toBe(5);
  expect(report.sections[0]?.questions.at(-1)?.number).toBe(20);
});
