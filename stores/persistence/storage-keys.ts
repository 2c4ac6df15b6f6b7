import { millisecondsInMinute } from 'date-fns/constants';

import type { Attempt } from '@/domain/learner/attempt';
import type { CollectionName } from '@/domain/learner/collections';
import type { DocumentName } from '@/domain/learner/documents';

export const STORAGE_PREFIX = 'dengke/v1/';

export const ACTIVE_ACCOUNT_KEY = `${STORAGE_PREFIX}activeAccount`;
/** The address that the last sign-in link was sent to. */
export const LINK_EMAIL_KEY = `${STORAGE_PREFIX}linkEmail`;

/** Attempts are grouped by time, so an answer rewrites one small value however many are unsent. */
const ATTEMPT_BUCKET_MS = 10 * millisecondsInMinute;

export type StorageKeys = ReturnType<typeof createStorageKeys>;

/** `accountId` is the Firebase uid, or null for the guest. */
export function createStorageKeys(accountId: string | null) {
  const prefix = `${STORAGE_PREFIX}${accountId === null ? 'guest' : `user-${accountId}`}/`;
  const attemptPrefix = `${prefix}attempts/`;
  return {
    prefix,
    attemptPrefix,
    guestChunkPrefix: `${prefix}guestChunks/`,
    pendingCommit: `${prefix}pendingCommit`,
    getDocumentKey: (name: DocumentName) => `${prefix}${name}`,
    getQueueKey: (name: DocumentName) => `${prefix}queued/${name}`,
    getShardKey: (name: CollectionName, shardIndex: number) => `${prefix}${name}/${shardIndex}`,
    getAttemptKey: (attempt: Attempt) => `${attemptPrefix}${Math.floor(attempt.createdAt / ATTEMPT_BUCKET_MS)}`,
  };
}
