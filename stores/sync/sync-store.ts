import { Mutex } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import type { LearnerStore } from '@/stores/learner-store';

import { sendGuestChunks } from './guest-transfer';
import { pullChanges } from './pull-changes';
import { pushChanges } from './push-changes';
import type { Invalidation, SyncContext, SyncServices } from './sync-context';

export type SyncStatus = 'synced' | 'waiting' | 'syncing' | 'failed';

export type SyncStore = StoreApi<{ status: SyncStatus }> & {
  /** Pulls, then pushes. It never rejects, and does nothing for a guest or without a network. */
  requestSync: () => Promise<void>;
  /** Like `requestSync`, but pulls only if the server refuses something. */
  requestPush: () => Promise<void>;
};

export function createSyncStore(
  services: SyncServices,
  learnerStore: LearnerStore,
  onInvalidated: (invalidation: Invalidation) => Promise<void>,
): SyncStore {
  const store = createStore<{ status: SyncStatus }>(() => ({ status: 'waiting' }));
  const mutex = new Mutex();
  let queuedRun: { shouldPull: boolean; completion: Promise<void> } | undefined;

  learnerStore.subscribe((state, previousState) => {
    if (state.unsentEditCount !== previousState.unsentEditCount && store.getState().status === 'synced') {
      store.setState({ status: 'waiting' });
    }
  });

  /** Requests that arrive during a run share the one run that follows it. */
  function queueRun(shouldPull: boolean): Promise<void> {
    queuedRun ??= { shouldPull, completion: mutex.acquire().then(runQueued) };
    queuedRun.shouldPull ||= shouldPull;
    return queuedRun.completion;
  }

  async function runQueued(): Promise<void> {
    const shouldPull = queuedRun?.shouldPull ?? true;
    queuedRun = undefined;
    const uid = learnerStore.accountId;
    try {
      if (uid !== null && services.network.isOnline() && !learnerStore.isClosed()) {
        await runSync({ services, learnerStore, uid }, shouldPull);
      }
    } catch (error) {
      if (!learnerStore.isClosed()) {
        console.warn(`Syncing account "${uid}" failed`, error);
        store.setState({ status: 'failed' });
      }
    } finally {
      mutex.release();
    }
  }

  async function runSync(context: SyncContext, shouldPull: boolean): Promise<void> {
    const { unsentEditCount } = learnerStore.getState();
    store.setState({ status: 'syncing' });
    const outcome = await syncLearner(context, shouldPull);
    if (outcome.kind === 'reset' || outcome.kind === 'erased') {
      await onInvalidated(outcome);
    } else if (outcome.kind === 'refused') {
      store.setState({ status: 'failed' });
    } else {
      store.setState({ status: learnerStore.getState().unsentEditCount === unsentEditCount ? 'synced' : 'waiting' });
    }
  }

  return { ...store, requestSync: () => queueRun(true), requestPush: () => queueRun(false) };
}

async function syncLearner(
  context: SyncContext,
  shouldPull: boolean,
): Promise<Invalidation | { kind: 'accepted' } | { kind: 'refused' }> {
  const isGuestSent = await sendGuestChunks(context);
  const invalidation = shouldPull ? await pullChanges(context) : undefined;
  if (invalidation) {
    return invalidation;
  }
  let isAccepted = await pushChanges({ ...context, isRetry: false });
  if (!isAccepted) {
    // A refusal usually means that another device wrote a newer version, or reset the account.
    const lateInvalidation = await pullChanges(context);
    if (lateInvalidation) {
      return lateInvalidation;
    }
    isAccepted = await pushChanges({ ...context, isRetry: true });
  }
  return { kind: isAccepted && isGuestSent ? 'accepted' : 'refused' };
}
