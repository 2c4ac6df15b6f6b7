import { meanBy, uniq } from 'es-toolkit';

import { createGuessResponse, createKeyResponse } from '@/dev/testing/exercise-responses';
import { measurePlacementAccuracy, simulatePlacements } from '@/dev/testing/simulate-placement';

test.each([
  ['with', true],
  ['without', false],
])('places 70%% of simulated learners exactly and 95%% within one level, %s audio', (_name, canListen) => {
  const accuracies = measurePlacementAccuracy(canListen);

  expect(meanBy(accuracies, ({ exactShare }) => exactShare)).toBeGreaterThanOrEqual(0.7);
  expect(meanBy(accuracies, ({ withinOneShare }) => withinOneShare)).toBeGreaterThanOrEqual(0.95);
});

test('places at least 80% of random guessers at level 1', () => {
  const levels = simulatePlacements(createGuessResponse, 'guesser');

  expect(meanBy(levels, (level) => Number(level === 1))).toBeGreaterThanOrEqual(0.8);
});

test('places every perfect learner at level 6', () => {
  expect(uniq(simulatePlacements(createKeyResponse, 'perfect'))).toEqual([6]);
});
