import { createContext, use, useLayoutEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** The views that the enclosing `PageBody` keeps visible, each with its priority. */
export const KeptViewsContext = createContext<Map<View, number> | null>(null);

/**
 * Returns the ref of a view that the page scrolls to when a footer grows over it. Where several views do not fit
 * together, the highest `priority` stays visible. An undefined `priority` turns this off.
 */
export function useKeepInView(priority: number | undefined): RefObject<View | null> {
  const keptViews = use(KeptViewsContext);
  const viewRef = useRef<View>(null);
  useLayoutEffect(() => {
    const view = viewRef.current;
    if (!view || priority === undefined) {
      return undefined;
    }
    keptViews?.set(view, priority);
    return () => void keptViews?.delete(view);
  }, [keptViews, priority]);
  return viewRef;
}
