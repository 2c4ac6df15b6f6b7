import { createHash } from 'node:crypto';

import { range, sortBy } from 'es-toolkit';

const MAX_ATTEMPT_COUNT = 100;

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Returns the indexes below `count` in an order that depends only on `seed`, avoiding the orders that `isRejected`. */
export function shuffleIndexes(count: number, seed: string, isRejected?: (indexes: number[]) => boolean): number[] {
  let indexes: number[] = [];
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const keyedIndexes = range(count).map((index) => ({ index, key: hashText(`${seed}/${attempt}/${index}`) }));
    indexes = sortBy(keyedIndexes, ['key']).map(({ index }) => index);
    if (!isRejected?.(indexes)) {
      break;
    }
  }
  return indexes;
}

export function isAscending(indexes: number[]): boolean {
  return indexes.every((value, position) => position === 0 || value > (indexes[position - 1] ?? 0));
}
