import type { NetworkService } from '@/services/network';
import type { LearnerStore } from '@/stores/learner-store';

import type { SyncStore } from './sync-store';

const PUSH_DELAY_MS = 1_000;
/** Answers that follow one another are pushed together, which saves rewriting the day's statistic for each. */
const PUSH_DELAY_WHILE_ANSWERING_MS = 20_000;
const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Syncs now and on reconnect, pushes after edits, and retries with backoff. Returns the function that stops it. */
export function startSyncSchedule(
  network: NetworkService,
  learnerStore: LearnerStore,
  syncStore: SyncStore,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let wasOnline = network.isOnline();

  function schedulePush(): void {
    if (syncStore.getState().status === 'waiting') {
      const isAnswering = learnerStore.getState().learner.session !== null;
      clearTimeout(timer);
      timer = setTimeout(syncStore.requestPush, isAnswering ? PUSH_DELAY_WHILE_ANSWERING_MS : PUSH_DELAY_MS);
    }
  }

  function handleStatusChange(): void {
    const { status } = syncStore.getState();
    clearTimeout(timer);
    if (status === 'failed') {
      timer = setTimeout(syncStore.requestSync, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    } else if (status !== 'syncing') {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      schedulePush();
    }
  }

  function handleNetworkChange(): void {
    if (network.isOnline() && !wasOnline) {
      void syncStore.requestSync();
    }
    wasOnline = network.isOnline();
  }

  const subscriptions = [
    learnerStore.subscribe(schedulePush),
    syncStore.subscribe(handleStatusChange),
    network.subscribe(handleNetworkChange),
  ];
  void syncStore.requestSync();
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
