import { createStore, type StoreApi } from 'zustand';

import type { ExamLevel } from '@/domain/content/level';

/** A full-screen flow that covers the tabs. An open study session is stored with the learner instead. */
export type ModalRoute =
  | { name: 'placement' }
  | { name: 'sign-in' }
  | { name: 'mock-exam'; level: ExamLevel }
  | { name: 'primer-lesson'; lessonId: string }
  | { name: 'tone-drill' };

export type ModalStore = StoreApi<{ route: ModalRoute | null }> & {
  open: (route: ModalRoute) => void;
  close: () => void;
};

export function createModalStore(): ModalStore {
  const store = createStore<{ route: ModalRoute | null }>(() => ({ route: null }));
  return { ...store, open: (route) => store.setState({ route }), close: () => store.setState({ route: null }) };
}
