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
import type { Services } from '@/services/services';

import { loadLearner, loadPendingCommit, saveChanges } from './persistence/learner-storage';
import { createStorageKeys } from './persistence/storage-keys';

export type LearnerState = {
  learner: Learner;
  /** True from a failed storage write until a later one succeeds. The changes stay in memory meanwhile. */
  hasSaveFailed: boolean;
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
};

export async function openLearnerStore(
  { storage, getNow, createId }: Pick<Services, 'storage' | 'getNow' | 'createId'>,
  accountId: string | null,
): Promise<LearnerStore> {
  const keys = createStorageKeys(accountId);
  const storedLearner = await loadLearner(storage, keys);
  const store = createStore<LearnerState>(() => ({ learner: storedLearner, hasSaveFailed: false }));
  const writeMutex = new Mutex();
  let unsavedChanges: Changes | undefined;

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

  function commit(changes: Changes): void {
    unsavedChanges = mergeBatches(unsavedChanges ?? {}, changes);
    store.setState({ learner: applyChanges(store.getState().learner, changes) });
    void flush();
  }

  function edit(edits: Edits): void {
    commit(stampEdits(store.getState().learner, edits, getNow()));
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
    commit,
    flush,
    changeSettings: (settings) => edit(changeSettings(store.getState().learner, settings, getNow())),
  };
}
