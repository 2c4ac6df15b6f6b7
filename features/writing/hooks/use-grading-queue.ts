import { useEffect } from 'react';

import { useServices } from '@/services/services';
import { useStores } from '@/stores/stores';

import { startGradingQueue } from '../grading-queue';

export function useGradingQueue(): void {
  const services = useServices();
  const stores = useStores();
  useEffect(() => startGradingQueue(services, stores), [services, stores]);
}
