import { useEffect } from 'react';

import { listPreloadSteps } from '@/domain/content/preload';

import { useContent } from './use-content';
import { useLearner } from './use-learner';

const STEP_INTERVAL_MS = 150;

/** Loads the episode's content in steps after Home has appeared, so that neither launch nor "Start" waits for it. */
export function useContentPreload(): void {
  const content = useContent();
  const currentLevel = useLearner((learner) => learner.settings.currentLevel);
  useEffect(() => {
    const timers = listPreloadSteps(content, currentLevel).map((step, index) =>
      setTimeout(step, (index + 1) * STEP_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [content, currentLevel]);
}
