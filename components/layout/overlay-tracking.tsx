import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';

/** Exceeds UIKit's dismissal animation, whose end an unmounted `Modal` does not report. */
const DISMISSAL_DURATION_MS = 450;

/** A flow is the full-screen `Modal` above the tabs. An overlay is a sheet or any other `Modal`. */
type ModalCounts = { flowCount: number; overlayCount: number };

const createCountStore = () => createStore<ModalCounts>(() => ({ flowCount: 0, overlayCount: 0 }));

const CountContext = createContext(createCountStore());

/** Counts the `Modal`s that iOS is presenting or dismissing. */
export function OverlayTracker({ children }: { children: ReactNode }) {
  const [store] = useState(createCountStore);
  return <CountContext value={store}>{children}</CountContext>;
}

/** Call from a component whose `Modal` is open while it is mounted. */
export function useTrackedOverlay(): void {
  useTrackedModal('overlayCount', true);
}

/**
 * Returns `isOpen`, but defers each change until iOS can apply it. UIKit ignores a presentation beside another modal,
 * and applies a dismissal under an overlay to the overlay instead, which leaves the flow on screen for good.
 */
export function useDeferredPresentation(isOpen: boolean): boolean {
  const [isPresented, setIsPresented] = useState(false);
  const shouldChange = useStore(
    use(CountContext),
    ({ flowCount, overlayCount }) => isPresented !== isOpen && overlayCount === 0 && (isPresented || flowCount === 0),
  );
  if (shouldChange) {
    setIsPresented(isOpen);
  }
  useTrackedModal('flowCount', isPresented);
  return isPresented;
}

function useTrackedModal(countName: keyof ModalCounts, isPresented: boolean): void {
  const store = use(CountContext);
  useEffect(() => {
    if (Platform.OS !== 'ios' || !isPresented) {
      return undefined;
    }
    const addToCount = (delta: number) => store.setState((counts) => ({ [countName]: counts[countName] + delta }));
    addToCount(1);
    return () => void setTimeout(() => addToCount(-1), DISMISSAL_DURATION_MS);
  }, [countName, isPresented, store]);
}
