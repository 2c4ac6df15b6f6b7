import { useState } from 'react';

export type AudioFailure = {
  /** The audio cannot play, so the question must not be answered. */
  isFailed: boolean;
  /** `clipIndex` defaults to 0, the only clip of most questions. */
  onFailedChange: (isFailed: boolean, clipIndex?: number) => void;
};

/** Follows the failure that a question's `ListeningCard` reports, and calls `onFailed` whenever one begins. */
export function useAudioFailure(onFailed?: (clipIndex: number) => void): AudioFailure {
  const [isFailed, setIsFailed] = useState(false);
  function onFailedChange(isNowFailed: boolean, clipIndex = 0): void {
    setIsFailed(isNowFailed);
    if (isNowFailed) {
      onFailed?.(clipIndex);
    }
  }
  return { isFailed, onFailedChange };
}
