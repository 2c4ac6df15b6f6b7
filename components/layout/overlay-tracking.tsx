import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';

/** Exceeds UIKit's dismissal animation, whose end an unmounted `Modal` does not report. */
const DISMISSAL_DURATION_MS = 450;

const createOverlayStore = () => createStore(() => ({ overlayCount: 0 }));

const OverlayContext = createContext(createOverlayStore());

/** Counts the sheets and other `Modal`s, apart from the full-screen flow, that iOS is presenting or dismissing. */
export function OverlayTracker({ children }: { children: ReactNode }) {
  const [store] = useState(createOverlayStore);
  return <OverlayContext value={store}>{children}</OverlayContext>;
}

/** Call from a component whose `Modal` is open while it is mounted. */
export function useTrackedOverlay(): void {
  const store = use(OverlayContext);
  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return undefined;
    }
    const addToCount = (delta: number) =>
      store.setState(({ overlayCount }) => ({ overlayCount: overlayCount + delta }));
    addToCount(1);
    return () => void setTimeout(() => addToCount(-1), DISMISSAL_DURATION_MS);
  }, [store]);
}

/**
 * Returns `isOpen`, but defers each change until no overlay is presented. UIKit ignores a presentation beside an
 * overlay, and applies a dismissal under one to the overlay instead, which leaves the `Modal` on screen for good.
 */
export function useDeferredPresentation(isOpen: boolean): boolean {
  const [isPresented, setIsPresented] = useState(isOpen);
  const shouldChange = useStore(use(OverlayContext), (state) => isPresented !== isOpen && state.overlayCount === 0);
  if (shouldChange) {
    setIsPresented(isOpen);
  }
  return isPresented;
}
