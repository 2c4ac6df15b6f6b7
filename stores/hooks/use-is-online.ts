import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/services';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
