import { startTransition, useEffect, useState } from 'react';

/** After launch and the content preload. */
const PRELOAD_DELAY_MS = 2_000;

/** Turns true once, in an interruptible render, when the tabs that are not shown yet should mount. */
export function useTabPreload(): boolean {
  const [shouldPreload, setShouldPreload] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setShouldPreload(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return shouldPreload;
}
