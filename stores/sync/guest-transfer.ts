import { chunk, omit } from 'es-toolkit';
import { z } from 'zod';

import { pauseSitting } from '@/domain/exam/mock-sitting';
import { COLLECTION_NAMES, type CollectionName, type StoredRecord } from '@/domain/learner/collections';
import { getTable, type Learner } from '@/domain/learner/learner';
import { addToTodayStat, getTodayTotal } from '@/domain/learner/today-stat';
import { mergeGuestDocuments } from '@/domain/sync/merge-documents';
import { mergeGuestRecord } from '@/domain/sync/merge-records';
import { getBatchSize, MAX_WRITE_COUNT } from '@/domain/sync/synced-collections';
import { getErrorCode } from '@/services/error-code';
import { openLearnerStore, requireSaved, type LearnerStore } from '@/stores/learner-store';
import { listAttemptPages, readAttempts } from '@/stores/persistence/attempt-storage';
import { enqueueDocument } from '@/stores/persistence/document-queue';
import { listKeys, readValue } from '@/stores/persistence/read-values';
import { createStorageKeys } from '@/stores/persistence/storage-keys';

import { assertOpen, type SyncContext } from './sync-context';

/** An invalid chunk must not block the sync, and neither must an erased account, which the pull then discovers. */
const REFUSAL_CODES = ['functions/invalid-argument', 'functions/failed-precondition'];

/** The server validates the records. */
const storedChunkSchema = z.looseObject({ id: z.string() });

/**
 * Binds the guest's progress to the account and its epoch: stores it as chunks for `mergeGuest`, and merges it into
 * the account's local copy. Repeating it while the guest is unchanged has no further effect.
 */
export async function copyGuestToAccount(context: SyncContext): Promise<void> {
  const { services, learnerStore, uid } = context;
  const { storage } = services;
  const guestStore = await openLearnerStore(services, null);
  await requireSaved(guestStore);
  const guest = guestStore.getState().learner;
  const { syncState } = learnerStore.getState().learner;
  let chunkCount = 0;

  async function storeChunk(collection: string, records: object[]): Promise<void> {
    chunkCount += 1;
    const id = `${guest.replicaId}_${String(chunkCount).padStart(5, '0')}`;
    const key = `${createStorageKeys(uid).guestChunkPrefix}${id}`;
    await storage.setItem(key, JSON.stringify({ id, epoch: syncState.epoch, collection, records }));
  }

  await enqueueDisplacedDocuments(context, guest);
  learnerStore.commit({ documents: mergeGuestDocuments(learnerStore.getState().learner, guest) });
  for (const name of COLLECTION_NAMES) {
    for (const records of paginateRecords(guest, name)) {
      // An ungraded answer reaches the server through the grader instead.
      if (name !== 'writingGrades') {
        await storeChunk(name, records);
      }
      commitGuestRecords(learnerStore, name, records);
      await requireSaved(learnerStore);
    }
  }
  for (const bucketKeys of await listAttemptPages(storage, createStorageKeys(null))) {
    for (const attempts of chunk(await readAttempts(storage, bucketKeys), MAX_WRITE_COUNT)) {
      await storeChunk('attempts', attempts);
    }
  }
  if (getTodayTotal(guest, services.getNow()).xp > 0) {
    // The account's goal is in force for the rest of the guest's day.
    learnerStore.edit({ dailyStats: [addToTodayStat(learnerStore.getState().learner, {}, services.getNow())] });
  }
  await requireSaved(learnerStore);
}

/**
 * Sends the stored chunks, and removes each only after the server has it. Resolves to whether all were accepted. An
 * outage rejects and so stops the sync: a review that was pushed before its chunk would lose to the guest's older card.
 */
export async function sendGuestChunks(context: SyncContext): Promise<boolean> {
  const { services, uid } = context;
  let isAllSent = true;
  for (const key of await listKeys(services.storage, createStorageKeys(uid).guestChunkPrefix)) {
    assertOpen(context);
    const storedChunk = await readValue(services.storage, key, storedChunkSchema);
    try {
      await services.functions.call('mergeGuest', { uid, ...(storedChunk && { chunk: storedChunk }) });
      await services.storage.removeItem(key);
    } catch (error) {
      if (!REFUSAL_CODES.some((code) => code === getErrorCode(error))) {
        throw error;
      }
      console.warn(`The server refused the guest chunk "${key}"`, error);
      isAllSent = false;
    }
  }
  return isAllSent;
}

/** Queues the account's unfinished mock and session where the guest's are about to replace them. */
async function enqueueDisplacedDocuments({ services, learnerStore, uid }: SyncContext, guest: Learner): Promise<void> {
  const { mockSitting, session } = learnerStore.getState().learner;
  const isDisplaced = (id: string, replacement: { id: string } | null) => replacement !== null && replacement.id !== id;
  if (mockSitting && mockSitting.phase.kind !== 'finished' && isDisplaced(mockSitting.id, guest.mockSitting)) {
    await enqueueDocument(services.storage, uid, 'mockSitting', pauseSitting(mockSitting, services.getNow()));
  }
  if (session && !session.rewards && isDisplaced(session.id, guest.session)) {
    await enqueueDocument(services.storage, uid, 'session', session);
  }
}

function paginateRecords(guest: Learner, name: CollectionName): StoredRecord<CollectionName>[][] {
  const records = guest[name].getAll().map((record) => omit(record, ['isUnsent']) as typeof record);
  return chunk(records, getBatchSize(name));
}

function commitGuestRecords<Name extends CollectionName>(
  learnerStore: LearnerStore,
  name: Name,
  records: StoredRecord<Name>[],
): void {
  const table = getTable(learnerStore.getState().learner, name);
  learnerStore.commit({ [name]: records.map((record) => mergeGuestRecord(name, table.get(record.id), record)) });
}
