import { Mutex } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { changeSettings } from '@/domain/learner/change-settings';
import {
  applyChanges,
  mergeBatches,
  stampEdits,
  type Changes,
  type Edits,
  type Learner,
} from '@/domain/learner/learner';
import type { Settings } from '@/domain/learner/settings';
import { requiresPush } from '@/domain/sync/synced-collections';
import type { Services } from '@/services/services';

import { removeAttempts } from './persistence/attempt-storage';
import { loadLearner, loadPendingCommit, saveChanges } from './persistence/learner-storage';
import { createStorageKeys } from './persistence/storage-keys';

type LearnerState = {
  learner: Learner;
  /** True from a failed storage write until a later one succeeds. The changes stay in memory meanwhile. */
  hasSaveFailed: boolean;
  /** Counts the edits that left something to push. */
  unsentEditCount: number;
};

export type LearnerStore = StoreApi<LearnerState> & {
  /** The Firebase uid, or null for the guest. */
  accountId: string | null;
  /** Applies the learner's own edits at once, marks them unsent and saves them in the background. */
  edit: (edits: Edits) => void;
  /** Applies records that already carry their sync fields, and saves them in the background. */
  commit: (changes: Changes) => void;
  changeSettings: (settings: Partial<Settings>) => void;
  /** Saves every change made so far, and resolves to whether that succeeded. */
  flush: () => Promise<boolean>;
  /** Removes acknowledged attempts from the buckets at `bucketKeys`. */
  pruneAttempts: (bucketKeys: string[], attemptIds: string[]) => Promise<void>;
  /** Saves what is unsaved and ignores every later change, so that a late result cannot reach another learner. */
  close: () => Promise<void>;
  isClosed: () => boolean;
};

export async function openLearnerStore(
  { storage, getNow, createId }: Pick<Services, 'storage' | 'getNow' | 'createId'>,
  accountId: string | null,
): Promise<LearnerStore> {
  const keys = createStorageKeys(accountId);
  const storedLearner = await loadLearner(storage, keys);
  const store = createStore<LearnerState>(() => ({ learner: storedLearner, hasSaveFailed: false, unsentEditCount: 0 }));
  const writeMutex = new Mutex();
  let unsavedChanges: Changes | undefined;
  let isClosed = false;

  async function flush(): Promise<boolean> {
    await writeMutex.acquire();
    const changes = unsavedChanges;
    unsavedChanges = undefined;
    try {
      if (changes) {
        await saveChanges(storage, keys, changes);
      }
      setSaveFailed(false);
      return true;
    } catch (error) {
      console.warn(`Saving under "${keys.prefix}" failed`, error);
      unsavedChanges = mergeBatches(changes ?? {}, unsavedChanges ?? {});
      setSaveFailed(true);
      return false;
    } finally {
      writeMutex.release();
    }
  }

  function setSaveFailed(hasSaveFailed: boolean): void {
    if (store.getState().hasSaveFailed !== hasSaveFailed) {
      store.setState({ hasSaveFailed });
    }
  }

  function commit(changes: Changes, isUnsentEdit = false): void {
    if (isClosed) {
      return;
    }
    unsavedChanges = mergeBatches(unsavedChanges ?? {}, changes);
    store.setState(({ learner, unsentEditCount }) => ({
      learner: applyChanges(learner, changes),
      unsentEditCount: unsentEditCount + Number(isUnsentEdit),
    }));
    void flush();
  }

  function edit(edits: Edits): void {
    commit(stampEdits(store.getState().learner, edits, getNow()), requiresPush(edits));
  }

  async function pruneAttempts(bucketKeys: string[], attemptIds: string[]): Promise<void> {
    await writeMutex.acquire();
    try {
      if (!isClosed) {
        await removeAttempts(storage, bucketKeys, attemptIds);
      }
    } finally {
      writeMutex.release();
    }
  }

  async function close(): Promise<void> {
    isClosed = true;
    await flush();
    unsavedChanges = undefined;
  }

  const pendingCommit = await loadPendingCommit(storage, keys);
  if (pendingCommit) {
    commit(pendingCommit);
  }
  if (store.getState().learner.replicaId === '') {
    commit({ documents: { replicaId: createId() } });
  }

  return {
    ...store,
    accountId,
    edit,
    commit: (changes) => commit(changes),
    flush,
    pruneAttempts,
    close,
    isClosed: () => isClosed,
    changeSettings: (settings) => edit(changeSettings(store.getState().learner, settings, getNow())),
  };
}

/** Like `flush`, for a caller that must not continue while changes exist only in memory. */
export async function requireSaved(learnerStore: LearnerStore): Promise<void> {
  if (!(await learnerStore.flush())) {
    throw new Error(`Saving the changes of account "${learnerStore.accountId ?? 'guest'}" failed`);
  }
}
