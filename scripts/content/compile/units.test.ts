import { range } from 'es-toolkit';

import { createPath } from './units';

function createUnits(count: number) {
  return range(count).map((index) => ({
    id: `1-unit-${index}`,
    title: 'Unit',
    emblem: '字',
    wordIds: [],
    grammarIds: [],
  }));
}

test('puts a checkpoint after every 3 or 4 units and at the end', () => {
  const path = createPath(1, createUnits(10));

  expect(path.map(({ isCheckpoint }) => (isCheckpoint ? 'C' : 'u')).join('')).toBe('uuuuCuuuCuuuC');
});

test('numbers checkpoints separately from units', () => {
  const path = createPath(1, createUnits(6));

  expect(path.map(({ number }) => number)).toEqual([1, 2, 3, 1, 4, 5, 6, 2]);
});
