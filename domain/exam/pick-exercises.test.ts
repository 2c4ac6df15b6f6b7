import { content, createLearner, createRuleContext } from '@/dev/testing/fixtures';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import { updateExerciseResult } from '@/domain/learner/exercise-result';
import { EMPTY_RESPONSE } from '@/domain/scoring/response';

import { pickDrillExercises, pickSingleQuestions } from './pick-exercises';

function createResults(pool: 'drill' | 'paper', answeredAt: Date) {
  return content
    .getExercises(1)
    .filter((exercise) => exercise.pool === pool && exercise.type === 'L2')
    .map((exercise) =>
      updateExerciseResult(undefined, { exercise, response: EMPTY_RESPONSE, correctCount: 1 }, answeredAt),
    );
}

function listPools(exerciseResults: ReturnType<typeof createResults>): Set<string> {
  const context = createRuleContext({ learner: createLearner({ exerciseResults }) });
  return new Set(pickDrillExercises({ level: 1, section: 'listening', type: 'L2' }, context).map(({ pool }) => pool));
}

test('repeats drills before it uses a paper that was not taken', () => {
  expect(listPools(createResults('drill', TEST_START_TIME))).toEqual(new Set(['drill']));
});

test('reuses the items of a paper that was taken longer ago than the drills', () => {
  const results = [...createResults('drill', TEST_START_TIME), ...createResults('paper', new Date('2026-12-01'))];

  expect(listPools(results)).toEqual(new Set(['paper']));
});

test('ends a mixed HSK 4 writing drill with its one composition', () => {
  const exercises = pickDrillExercises({ level: 4, section: 'writing' }, createRuleContext());

  expect(exercises.map(({ interaction }) => interaction === 'composition')).toEqual([
    false,
    false,
    false,
    false,
    false,
    true,
  ]);
});

test('takes the parts of the exam before extra practice', () => {
  const exercises = pickDrillExercises({ level: 2, section: 'writing' }, createRuleContext());

  expect(exercises.filter(({ type }) => !type.startsWith('W'))).toEqual([]);
});

test('takes the two exam items of an episode from different sections', () => {
  const exercises = pickSingleQuestions({ level: 4, count: 2, taughtWordIds: [] }, createRuleContext());

  expect(exercises.map(({ section }) => section).sort()).toEqual(['listening', 'reading']);
});

test.each([5, 6, 7] as const)(
  'takes no extra practice for an episode of level %i while exam items are unseen',
  (level) => {
    const exercises = pickSingleQuestions({ level, count: 2, taughtWordIds: [] }, createRuleContext());

    expect(exercises.map(({ type }) => type)).toEqual(['L1', 'L1']);
  },
);

test('falls back to extra practice for an episode of level 5 without audio', () => {
  const context = { ...createRuleContext(), canListen: false };

  const exercises = pickSingleQuestions({ level: 5, count: 2, taughtWordIds: [] }, context);

  expect(exercises.map(({ section }) => section)).toEqual(['writing', 'writing']);
});
