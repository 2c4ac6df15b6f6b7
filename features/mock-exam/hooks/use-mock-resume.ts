import { useEffect } from 'react';

import { useStores } from '@/stores/stores';

/** Reopens a mock that was on screen when the app was killed. A paused one waits on the Practice tab. */
export function useMockResume(): void {
  const { learnerStore, modalStore } = useStores();
  useEffect(() => {
    const sitting = learnerStore.getState().learner.mockSitting;
    if (sitting && sitting.phase.kind !== 'paused') {
      modalStore.open({ name: 'mock-exam', level: sitting.level });
    }
  }, [learnerStore, modalStore]);
}
