import { createContext, use } from 'react';

import type { Services } from '@/services/services';

import { createAudioPlayer, type AudioPlayer } from './audio-player';
import { createContentStore, type ContentStore } from './content-store';
import { openLearnerStore, type LearnerStore } from './learner-store';
import { createModalStore, type ModalStore } from './modal-store';
import { createSessionActions, type SessionActions } from './session-actions';

export type Stores = {
  learnerStore: LearnerStore;
  contentStore: ContentStore;
  modalStore: ModalStore;
  sessionActions: SessionActions;
  audioPlayer: AudioPlayer;
};

export async function openStores(services: Services): Promise<Stores> {
  const learnerStore = await openLearnerStore(services, null);
  const contentStore = createContentStore(services.bundledContent);
  return {
    learnerStore,
    contentStore,
    modalStore: createModalStore(),
    sessionActions: createSessionActions(services, learnerStore, contentStore),
    audioPlayer: createAudioPlayer(services),
  };
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) {
    throw new Error('useStores was called outside StoresContext');
  }
  return stores;
}
