import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` in an interruptible render after the frame in which it mounts itself, so that the tap that opens
 * them is answered first. Later updates of `children` are not deferred.
 */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
