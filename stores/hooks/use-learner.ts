import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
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
  const navigation = useNavigation();
  const [learner, setLearner] = useState(() => learnerStore.getState().learner);

  useEffect(() => {
    let wasVisible = true;
    function updateIfVisible(): void {
      const currentLearner = learnerStore.getState().learner;
      const isVisible =
        navigation.isFocused() && currentLearner.session === null && modalStore.getState().route === null;
      if (isVisible && wasVisible) {
        setLearner(currentLearner);
      } else if (isVisible) {
        // The tap that shows the screen again is answered before the screen catches up.
        startTransition(() => setLearner(currentLearner));
      }
      wasVisible = isVisible;
    }
    updateIfVisible();
    const removers = [
      learnerStore.subscribe(updateIfVisible),
      modalStore.subscribe(updateIfVisible),
      navigation.addListener('focus', updateIfVisible),
    ];
    return () => removers.forEach((removeListener) => removeListener());
  }, [learnerStore, modalStore, navigation]);

  return learner;
}
