import { countBy, uniqBy } from 'es-toolkit';

import { createKeyResponse } from '@/dev/testing/exercise-responses';
import { createLearner, createRuleContext } from '@/dev/testing/fixtures';
import { EMPTY_RESPONSE } from '@/domain/scoring/response';

import { getNextItemLevel, recommendLevel } from './placement-level';
import {
  answerPlacementItem,
  createPlacementResult,
  startPlacement,
  stopPlacementListening,
  type PlacementRun,
} from './placement-run';

/** `verdicts` has `+` for a correct answer and `-` for "I don't know". */
function playPlacement(verdicts: string, canListen = true): PlacementRun {
  const context = createRuleContext();
  return [...verdicts].reduce(
    (run, verdict) =>
      answerPlacementItem(
        run,
        verdict === '+' && run.exercise ? createKeyResponse(run.exercise) : EMPTY_RESPONSE,
        context,
      ),
    startPlacement(canListen, context),
  );
}

test.each([
  ['', 2],
  ['++', 3],
  ['--', 1],
  ['+-+-', 2],
  ['+++', 3],
  ['-++', 3],
  ['------++', 2],
  ['++++++++++++', 6],
])('after the answers "%s" the next item is of level %i', (verdicts, expectedLevel) => {
  expect(getNextItemLevel(playPlacement(verdicts).answers)).toBe(expectedLevel);
});

test.each([
  ['', 1],
  ['+', 2],
  ['++', 3],
  ['---------------', 1],
  ['++++--++--++--+', 4],
])('recommends from the answers "%s" level %i', (verdicts, expectedLevel) => {
  expect(recommendLevel(playPlacement(verdicts).answers)).toBe(expectedLevel);
});

test('ends after 15 items across the three skills', () => {
  const run = playPlacement('+'.repeat(15));

  expect(run.exercise).toBeUndefined();
  expect(countBy(run.answers, ({ section }) => section)).toEqual({ listening: 6, reading: 6, writing: 3 });
});

test('finds 15 different items at one level without audio', () => {
  const { answers } = playPlacement('+-+-+-+-+-+-+-+', false);

  expect(uniqBy(answers, ({ exerciseId }) => exerciseId)).toHaveLength(15);
  expect(answers.filter(({ section }) => section === 'listening')).toEqual([]);
});

test('replaces a listening item that cannot be heard without counting it', () => {
  const run = stopPlacementListening(playPlacement('+'), createRuleContext());

  expect(run.answers).toHaveLength(1);
  expect(run.exercise?.section).toBe('reading');
});

test('leaves a skill without an answer out of the result', () => {
  const result = createPlacementResult(playPlacement('+-+').answers, createRuleContext());

  expect(result.perSection).toEqual({ reading: { items: 2, correct: 2 }, listening: { items: 1, correct: 0 } });
});

test.each([
  ['a guest replaces', false, 'earlier'],
  ['a signed-in learner adds to', true, 'new'],
])('the retake of %s the earlier result', (_name, isSignedIn, expectedId) => {
  const learner = createLearner({ placements: [{ id: 'earlier', recommendedLevel: 3, perSection: {}, createdAt: 0 }] });

  const result = createPlacementResult([], createRuleContext({ learner, isSignedIn, createId: () => 'new' }));

  expect(result.id).toBe(expectedId);
});
