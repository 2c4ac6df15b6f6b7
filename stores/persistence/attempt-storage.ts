import { chunk } from 'es-toolkit';

import { attemptSchema, type Attempt } from '@/domain/learner/attempt';
import type { KeyValueStorage } from '@/services/storage';

import { listKeys, readLists } from './read-values';
import type { StorageKeys } from './storage-keys';

const BUCKETS_PER_PAGE = 10;

/** Groups the keys of the stored attempts, so that a year of them is never in memory at once. */
export async function listAttemptPages(storage: KeyValueStorage, keys: StorageKeys): Promise<string[][]> {
  return chunk(await listKeys(storage, keys.attemptPrefix), BUCKETS_PER_PAGE);
}

/** Returns the attempts as they are sent. An attempt never changes, so its `updatedAt` is its `createdAt`. */
export async function readAttempts(
  storage: KeyValueStorage,
  bucketKeys: string[],
): Promise<(Attempt & { updatedAt: number })[]> {
  const buckets = await readLists(storage, bucketKeys, attemptSchema);
  return buckets.flat().map((attempt) => ({ ...attempt, updatedAt: attempt.createdAt }));
}

export async function removeAttempts(
  storage: KeyValueStorage,
  bucketKeys: string[],
  attemptIds: string[],
): Promise<void> {
  const removedIds = new Set(attemptIds);
  const buckets = await readLists(storage, bucketKeys, attemptSchema);
  for (const [index, key] of bucketKeys.entries()) {
    const remainingAttempts = buckets[index]?.filter((attempt) => !removedIds.has(attempt.id)) ?? [];
    await (remainingAttempts.length > 0
      ? storage.setItem(key, JSON.stringify(remainingAttempts))
      : storage.removeItem(key));
  }
}
