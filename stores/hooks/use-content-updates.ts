import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { getExamLevel } from '@/domain/content/level';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/stores';

import { useContent } from './use-content';
import { useIsOnline } from './use-is-online';
import { useLearner } from './use-learner';

/** Listing the recordings loads the level's words and exercises, which Home must not wait for. */
const RECORDING_CACHE_DELAY_MS = 1_500;

/** Keeps the published content and the current level's recordings on the phone. */
export function useContentUpdates(): void {
  const { remoteContent, storage, recordings } = useServices();
  const { contentStore, modalStore } = useStores();
  const content = useContent();
  const isOnline = useIsOnline();
  const level = useLearner((learner) => learner.settings.currentLevel);
  const isSessionOpen = useLearner((learner) => learner.session !== null);
  const isModalOpen = useStore(modalStore, (state) => state.route !== null);
  // A question must not change while the learner answers it.
  const canUpdate = isOnline && !isSessionOpen && !isModalOpen;

  useEffect(() => {
    if (!canUpdate) {
      return;
    }
    let isActive = true;
    async function update(): Promise<void> {
      await contentStore.download(remoteContent, storage, level);
      if (isActive) {
        contentStore.applyDownloaded();
      }
    }
    void update();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void update());
    return () => {
      isActive = false;
      subscription.remove();
    };
  }, [canUpdate, contentStore, remoteContent, storage, level]);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const controller = new AbortController();
    const timer = setTimeout(() => {
      const records = [...content.getWords(level), ...content.getExercises(getExamLevel(level))];
      const urls = records.flatMap(({ audioUrl }) => audioUrl ?? []);
      void recordings.cache(urls, controller.signal);
    }, RECORDING_CACHE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isOnline, content, recordings, level]);
}
