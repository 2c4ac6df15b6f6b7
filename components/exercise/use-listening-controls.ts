import { useState } from 'react';

import { countPlay, type PlayCounts } from '@/domain/audio/play-counts';

import type { ListeningControls } from './exercise-props';
import { useAudioFailure } from './use-audio-failure';

/** Listening controls whose play counts last as long as the calling component. */
export function useListeningControls(onSkip: () => void): ListeningControls {
  const [playCounts, setPlayCounts] = useState<PlayCounts>({});
  const audioFailure = useAudioFailure();
  return {
    ...audioFailure,
    playCounts,
    onPlayed: (clipIndex) => setPlayCounts((counts) => countPlay(counts, clipIndex)),
    onSkip,
  };
}
