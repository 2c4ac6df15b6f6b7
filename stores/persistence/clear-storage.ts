import { createSyncState } from '@/domain/sync/sync-state';
import type { KeyValueStorage } from '@/services/storage';

import type { StorageKeys } from './storage-keys';

const DOCUMENTS_KEPT_AT_RESET = ['settings', 'unsentSettingNames', 'account', 'syncState'] as const;

/** Removes everything that is stored for a learner whose store is closed. */
export async function clearLearner(
  storage: KeyValueStorage,
  keys: StorageKeys,
  keptKeys: string[] = [],
): Promise<void> {
  const allKeys = await storage.getAllKeys();
  const removedKeys = allKeys.filter((key) => key.startsWith(keys.prefix) && !keptKeys.includes(key));
  if (removedKeys.length > 0) {
    await storage.multiRemove(removedKeys);
  }
}

/**
 * Removes the progress and the queue of a learner whose store is closed, and keeps the settings. `epoch` is written
 * last, so after an interruption the next sync finds the old one and clears again.
 */
export async function clearProgress(storage: KeyValueStorage, keys: StorageKeys, epoch: number): Promise<void> {
  await clearLearner(storage, keys, DOCUMENTS_KEPT_AT_RESET.map(keys.getDocumentKey));
  await storage.setItem(keys.getDocumentKey('syncState'), JSON.stringify(createSyncState(epoch)));
}
