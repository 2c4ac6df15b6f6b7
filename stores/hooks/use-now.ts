import { startOfMinute } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';

const POLL_INTERVAL_MS = 1_000;

/** Returns the current time, and renders again when the minute changes. */
export function useNow(): Date {
  // The React Compiler would cache the first result of `getNow`.
  'use no memo';
  const { getNow } = useServices();
  useSyncExternalStore(subscribeToClock, () => startOfMinute(getNow()).getTime());
  return getNow();
}

export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
