import { createStore, type StoreApi } from 'zustand';

import type { ExamLevel } from '@/domain/content/level';

/** A full-screen flow that covers the tabs. An open study session is stored with the learner instead. */
export type ModalRoute =
  | { name: 'placement' }
  | { name: 'sign-in' }
  | { name: 'mock-exam'; level: ExamLevel }
  | { name: 'primer-lesson'; lessonId: string }
  | { name: 'tone-drill' };

type ModalState = {
  route: ModalRoute | null;
  /** The mock report that sign-in has replaced, which shows again when sign-in is canceled. */
  returnRoute: ModalRoute | null;
};

export type ModalStore = StoreApi<ModalState> & {
  open: (route: ModalRoute) => void;
  close: () => void;
};

export function createModalStore(): ModalStore {
  const store = createStore<ModalState>(() => ({ route: null, returnRoute: null }));
  return {
    ...store,
    open: (route) =>
      store.setState(({ route: openRoute, returnRoute }) => {
        const coveredRoute = returnRoute ?? openRoute;
        return {
          route,
          returnRoute: route.name === 'sign-in' && coveredRoute?.name === 'mock-exam' ? coveredRoute : null,
        };
      }),
    close: () => store.setState(({ returnRoute }) => ({ route: returnRoute, returnRoute: null })),
  };
}
