import { useEffect, useState } from 'react';

import { mockSittingSchema, type MockSitting } from '@/domain/exam/mock-sitting';
import { useServices } from '@/services/services';
import { readLists } from '@/stores/persistence/read-values';
import { createStorageKeys } from '@/stores/persistence/storage-keys';
import { useStores } from '@/stores/stores';

/** Returns the mock that a sign-in queued, and that becomes current when the one with `currentSittingId` is closed. */
export function useQueuedMock(currentSittingId: string): MockSitting | undefined {
  const { storage } = useServices();
  const { accountId } = useStores().learnerStore;
  const [queue, setQueue] = useState<MockSitting[]>([]);
  useEffect(() => {
    const key = createStorageKeys(accountId).getQueueKey('mockSitting');
    readLists(storage, [key], mockSittingSchema).then(
      ([sittings = []]) => setQueue(sittings),
      (error) => console.warn(`Reading the queue "${key}" failed`, error),
    );
  }, [accountId, storage]);
  // A restored mock stays in the stored queue until it is saved as the current one.
  return queue.find(({ id }) => id !== currentSittingId);
}
