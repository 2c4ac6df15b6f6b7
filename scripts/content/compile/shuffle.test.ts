import { range } from 'es-toolkit';

import { isAscending, shuffleIndexes } from './shuffle';

test('gives the same order for the same seed', () => {
  expect(shuffleIndexes(6, '3-late')).toEqual(shuffleIndexes(6, '3-late'));
});

test('spreads an index evenly over the positions', () => {
  const positions = range(2000).map((seed) => shuffleIndexes(4, `id-${seed}`).indexOf(0));

  for (const position of range(4)) {
    expect(positions.filter((value) => value === position).length / 2000).toBeCloseTo(0.25, 1);
  }
});

test('never returns a rejected order', () => {
  const orders = range(200).map((seed) => shuffleIndexes(3, `id-${seed}`, isAscending));

  expect(orders).not.toContainEqual([0, 1, 2]);
});
