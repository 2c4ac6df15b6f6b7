import { createContext, use, useEffect, type RefObject } from 'react';

/** Holds the function that the open modal calls when Android's back button is pressed. */
export const BackHandlerContext = createContext<RefObject<(() => void) | null> | null>(null);

/** Makes Android's back button call `handler` instead of closing the modal, while the component is mounted. */
export function useBackHandler(handler: () => void): void {
  const handlerRef = use(BackHandlerContext);
  useEffect(() => {
    if (!handlerRef) {
      return undefined;
    }
    handlerRef.current = handler;
    return () => {
      handlerRef.current = null;
    };
  }, [handler, handlerRef]);
}
