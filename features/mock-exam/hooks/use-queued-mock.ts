import { useEffect, useState } from 'react';

import type { MockSitting } from '@/domain/exam/mock-sitting';
import { useServices } from '@/services/services';
import { readQueue } from '@/stores/persistence/document-queue';
import { useStores } from '@/stores/stores';

/** Returns the mock that a sign-in queued, and that becomes current when the one with `currentSittingId` is closed. */
export function useQueuedMock(currentSittingId: string): MockSitting | undefined {
  const { storage } = useServices();
  const { accountId } = useStores().learnerStore;
  const [queue, setQueue] = useState<MockSitting[]>([]);
  useEffect(() => {
    readQueue(storage, accountId, 'mockSitting').then(setQueue, (error) =>
      console.warn('Reading the "mockSitting" queue failed', error),
    );
  }, [accountId, storage]);
  // A restored mock stays in the stored queue until it is saved as the current one.
  return queue.find(({ id }) => id !== currentSittingId);
}
