import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';

/** Returns a function that gives the milliseconds since mount, without the time spent in the background. */
export function useStopwatch(): () => number {
  const { getNow } = useServices();
  const stopwatch = useRef<{ elapsedMs: number; resumedAt?: number }>({ elapsedMs: 0 });

  useEffect(() => {
    stopwatch.current.resumedAt = getNow().getTime();
    const subscription = AppState.addEventListener('change', (state) => {
      const now = getNow().getTime();
      stopwatch.current = {
        elapsedMs: getElapsedMs(stopwatch.current, now),
        resumedAt: state === 'active' ? now : undefined,
      };
    });
    return () => subscription.remove();
  }, [getNow]);

  return () => getElapsedMs(stopwatch.current, getNow().getTime());
}

function getElapsedMs({ elapsedMs, resumedAt }: { elapsedMs: number; resumedAt?: number }, now: number): number {
  return elapsedMs + Math.max(0, now - (resumedAt ?? now));
}
