import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';
import type { Stores } from '@/stores/stores';
import { startSyncSchedule } from '@/stores/sync/sync-schedule';

/** Keeps a signed-in learner in sync while the app is mounted. */
export function useSyncSchedule({ learnerStore, syncStore }: Stores): void {
  const { network } = useServices();
  useEffect(() => {
    if (learnerStore.accountId === null) {
      return undefined;
    }
    const stopSchedule = startSyncSchedule(network, learnerStore, syncStore);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void syncStore.requestSync();
      } else if (state === 'background' && syncStore.getState().status !== 'synced') {
        void syncStore.requestPush();
      }
    });
    return () => {
      stopSchedule();
      subscription.remove();
    };
  }, [network, learnerStore, syncStore]);
}
