import { useStore } from 'zustand';

import { useStores } from '@/stores/stores';

/** Returns the attribution of the published recordings, or undefined when there are none. */
export function useRecordingCredit(): string | undefined {
  return useStore(useStores().contentStore, (state) => state.changes.recordings?.credit);
}
