import { useState } from 'react';

import type { ListeningControls } from './exercise-props';

/** Listening controls whose play counts last as long as the calling component. */
export function useListeningControls(onSkip: () => void): ListeningControls {
  const [playCounts, setPlayCounts] = useState<Record<number, number>>({});
  return {
    playCounts,
    onPlayed: (clipIndex) => setPlayCounts((counts) => ({ ...counts, [clipIndex]: (counts[clipIndex] ?? 0) + 1 })),
    onSkip,
  };
}
