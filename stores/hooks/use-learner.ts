import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Learner } from '@/domain/learner/learner';
import type { Settings } from '@/domain/learner/settings';
import { useStores } from '@/stores/stores';

/** `selector` must return a stable value: a primitive, or a part of the learner. */
export function useLearner<Value>(selector: (learner: Learner) => Value): Value {
  return useStore(useStores().learnerStore, (state) => selector(state.learner));
}

export function useSettings(): Settings {
  return useLearner((learner) => learner.settings);
}

/**
 * The whole learner, for a screen of a tab. Tabs stay mounted, so it stops following changes while the screen is
 * hidden or covered: an answer in the player then costs no work in the screens behind it.
 */
export function useScreenLearner(): Learner {
  const { learnerStore, modalStore } = useStores();
  const isSessionOpen = useLearner((learner) => learner.session !== null);
  const isModalOpen = useStore(modalStore, (state) => state.route !== null);
  const isVisible = useIsFocused() && !isSessionOpen && !isModalOpen;
  return useSyncExternalStore(
    isVisible ? learnerStore.subscribe : skipSubscription,
    () => learnerStore.getState().learner,
  );
}

function skipSubscription(): () => void {
  return noop;
}
