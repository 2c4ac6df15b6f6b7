import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/services';

import { openAccountStore, type AccountStore } from './account/account-store';
import { createAudioPlayer, type AudioPlayer } from './audio-player';
import { createContentStore, type ContentStore } from './content-store';
import type { LearnerStore } from './learner-store';
import { createModalStore, type ModalStore } from './modal-store';
import { createSessionActions, type SessionActions } from './session-actions';
import type { SyncStore } from './sync/sync-store';

export type Stores = {
  accountStore: AccountStore;
  learnerStore: LearnerStore;
  syncStore: SyncStore;
  contentStore: ContentStore;
  modalStore: ModalStore;
  sessionActions: SessionActions;
  audioPlayer: AudioPlayer;
};

export async function openStores(services: Services): Promise<Stores> {
  const accountStore = await openAccountStore(services);
  const contentStore = createContentStore(services.bundledContent);
  await contentStore.restore(services.storage);
  return createLearnerStores(services, { accountStore, contentStore, audioPlayer: createAudioPlayer(services) });
}

/** Holds the current stores: those of one learner are replaced whenever the account or its epoch changes. */
export function trackStores(services: Services, stores: Stores): StoreApi<Stores> {
  const currentStores = createStore(() => stores);
  stores.accountStore.subscribe((state, previousState) => {
    if (state.learnerStore !== previousState.learnerStore) {
      currentStores.setState(createLearnerStores(services, stores));
    }
  });
  return currentStores;
}

function createLearnerStores(
  services: Services,
  sharedStores: Pick<Stores, 'accountStore' | 'contentStore' | 'audioPlayer'>,
): Stores {
  const { learnerStore, syncStore } = sharedStores.accountStore.getState();
  const sessionActions = createSessionActions(services, learnerStore, sharedStores.contentStore);
  return { ...sharedStores, learnerStore, syncStore, sessionActions, modalStore: createModalStore() };
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) {
    throw new Error('useStores was called outside StoresContext');
  }
  return stores;
}
