import { Mutex } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { createContent, type Content, type ContentSource } from '@/domain/content/content';
import { applyContentChanges, type ContentChanges } from '@/domain/content/content-changes';
import type { Level } from '@/domain/content/level';
import { BUNDLED_VERSION } from '@/services/bundled-content';
import type { RemoteContentService } from '@/services/content/remote-content';
import type { KeyValueStorage } from '@/services/storage';

import { loadChanges, saveChanges } from './content-updates/changes-storage';
import { downloadChanges } from './content-updates/download-changes';

type ContentState = { content: Content; changes: ContentChanges };

export type ContentStore = StoreApi<ContentState> & {
  /** Applies the changes that an earlier launch downloaded. */
  restore: (storage: KeyValueStorage) => Promise<void>;
  /** Downloads and saves newer changes. `applyDownloaded` makes them visible. */
  download: (remote: RemoteContentService, storage: KeyValueStorage, currentLevel: Level) => Promise<void>;
  applyDownloaded: () => void;
};

export function createContentStore(source: ContentSource, snapshotVersion = BUNDLED_VERSION): ContentStore {
  let savedChanges: ContentChanges = { snapshotVersion, partitions: {} };
  const store = createStore<ContentState>(() => ({ content: createContent(source), changes: savedChanges }));
  const mutex = new Mutex();

  /** The bundled content keeps working whatever fails, so a failure is only logged. */
  async function runExclusively(operationName: string, operation: () => Promise<void>): Promise<void> {
    await mutex.acquire();
    try {
      await operation();
    } catch (error) {
      console.warn(`${operationName} content changes failed`, error);
    } finally {
      mutex.release();
    }
  }

  function applyDownloaded(): void {
    const { changes } = store.getState();
    const hasRecords = [changes, savedChanges].some(({ partitions }) => Object.keys(partitions).length > 0);
    // A new `content` discards every index built on the old one.
    if (changes.recordings !== savedChanges.recordings || (hasRecords && changes !== savedChanges)) {
      store.setState({ content: createContent(applyContentChanges(source, savedChanges)), changes: savedChanges });
    }
  }

  return {
    ...store,
    applyDownloaded,
    restore: (storage) =>
      runExclusively('Restoring', async () => {
        const changes = await loadChanges(storage);
        // After an app update, the recordings still apply but the changes to the old snapshot do not.
        savedChanges =
          changes?.snapshotVersion === snapshotVersion ? changes : { ...savedChanges, recordings: changes?.recordings };
        applyDownloaded();
      }),
    download: (remote, storage, currentLevel) =>
      runExclusively('Downloading', () =>
        downloadChanges(remote, savedChanges, currentLevel, async (changes) => {
          await saveChanges(storage, changes);
          savedChanges = changes;
        }),
      ),
  };
}
