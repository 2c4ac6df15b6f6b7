import type { Services } from '@/services/services';
import type { LearnerStore } from '@/stores/learner-store';

export type SyncServices = Pick<
  Services,
  'storage' | 'remoteDatabase' | 'functions' | 'network' | 'getNow' | 'createId'
>;

/** What one sync works on: the store of one account in one epoch. */
export type SyncContext = { services: SyncServices; learnerStore: LearnerStore; uid: string };

/** Why the local copy can no longer be synced. */
export type Invalidation = { kind: 'reset'; epoch: number } | { kind: 'erased' };

/** Stops a sync whose learner has signed out or been reset meanwhile. */
export function assertOpen({ learnerStore, uid }: SyncContext): void {
  if (learnerStore.isClosed()) {
    throw new Error(`The store of account "${uid}" was closed during a sync`);
  }
}
