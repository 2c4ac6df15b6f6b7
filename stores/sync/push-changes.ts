import { chunk, isEqual, omit, pick } from 'es-toolkit';

import { toLocalDate } from '@/domain/calendar/local-date';
import type { Stored } from '@/domain/learner/collections';
import { sumStatsByDate } from '@/domain/learner/daily-stat';
import { calculateStreak } from '@/domain/streak/calculate-streak';
import {
  getBatchSize,
  MAX_WRITE_COUNT,
  PUSHED_COLLECTION_NAMES,
  type PushedCollectionName,
} from '@/domain/sync/synced-collections';
import { requireSaved } from '@/stores/learner-store';
import { listAttemptPages, readAttempts } from '@/stores/persistence/attempt-storage';
import { createStorageKeys } from '@/stores/persistence/storage-keys';

import { assertOpen, type SyncContext } from './sync-context';

/** `isRetry` sends the documents of a refused batch one by one, so that one refusal blocks nothing else. */
type PushContext = SyncContext & { isRetry: boolean };
type SentRecord = { id: string; updatedAt: number };

/** Sends everything that is unsent, and resolves to whether the server accepted all of it. */
export async function pushChanges(context: PushContext): Promise<boolean> {
  const results = [await pushSettings(context)];
  for (const name of PUSHED_COLLECTION_NAMES) {
    results.push(await pushCollection(context, name));
  }
  results.push(await pushAttempts(context), await pushStreak(context));
  return results.every(Boolean);
}

async function pushSettings(context: PushContext): Promise<boolean> {
  const { services, learnerStore, uid } = context;
  const { settings: sentSettings, unsentSettingNames: sentNames } = learnerStore.getState().learner;
  if (sentNames.length === 0) {
    return true;
  }
  const isAccepted = await services.remoteDatabase.writeSettings(uid, pick(sentSettings, sentNames), services.getNow());
  if (isAccepted) {
    const { settings, unsentSettingNames } = learnerStore.getState().learner;
    const remainingNames = unsentSettingNames.filter(
      (name) => !sentNames.includes(name) || !isEqual(settings[name], sentSettings[name]),
    );
    learnerStore.commit({ documents: { unsentSettingNames: remainingNames } });
  }
  return isAccepted;
}

async function pushCollection(context: PushContext, name: PushedCollectionName): Promise<boolean> {
  const { learnerStore } = context;
  const records: readonly Stored<{ id: string }>[] = learnerStore.getState().learner[name].getAll();
  const unsentRecords = records.filter((record) => record.isUnsent).map((record) => omit(record, ['isUnsent']));
  let acceptedCount = 0;
  for (const batch of chunk(unsentRecords, getBatchSize(name))) {
    // The server must never hold a version that a restart would forget: the next edit would overwrite it.
    await requireSaved(learnerStore);
    const acceptedRecords = await writeBatch(context, name, batch);
    const table = learnerStore.getState().learner[name];
    learnerStore.commit({
      [name]: acceptedRecords.filter(({ id, updatedAt }) => table.get(id)?.updatedAt === updatedAt),
    });
    acceptedCount += acceptedRecords.length;
  }
  return acceptedCount === unsentRecords.length;
}

async function pushAttempts(context: PushContext): Promise<boolean> {
  const { services, learnerStore, uid } = context;
  await requireSaved(learnerStore);
  let isAllAccepted = true;
  for (const bucketKeys of await listAttemptPages(services.storage, createStorageKeys(uid))) {
    const attempts = await readAttempts(services.storage, bucketKeys);
    const acceptedIds: string[] = [];
    for (const batch of chunk(attempts, MAX_WRITE_COUNT)) {
      acceptedIds.push(...(await writeBatch(context, 'attempts', batch)).map((attempt) => attempt.id));
    }
    await learnerStore.pruneAttempts(bucketKeys, acceptedIds);
    isAllAccepted &&= acceptedIds.length === attempts.length;
  }
  return isAllAccepted;
}

async function pushStreak(context: PushContext): Promise<boolean> {
  const { services, learnerStore } = context;
  const now = services.getNow();
  const { dailyStats, syncState } = learnerStore.getState().learner;
  const streak = calculateStreak(sumStatsByDate(dailyStats.getAll()), toLocalDate(now));
  if (isEqual(streak, syncState.pushedStreak)) {
    return true;
  }
  const [acceptedRecord] = await writeBatch(context, 'streak', [
    { ...streak, id: 'current', updatedAt: now.getTime() },
  ]);
  if (acceptedRecord) {
    learnerStore.commit({ documents: { syncState: { ...syncState, pushedStreak: streak } } });
  }
  return acceptedRecord !== undefined;
}

/** Returns the records that the server accepted. */
async function writeBatch<Item extends SentRecord>(
  context: PushContext,
  name: string,
  records: Item[],
): Promise<Item[]> {
  const { services, learnerStore, uid, isRetry } = context;
  assertOpen(context);
  const { epoch } = learnerStore.getState().learner.syncState;
  if (await services.remoteDatabase.writeRecords({ uid, epoch, name, records })) {
    return records;
  }
  const acceptedRecords: Item[] = [];
  if (isRetry && records.length > 1) {
    for (const record of records) {
      acceptedRecords.push(...(await writeBatch(context, name, [record])));
    }
  }
  return acceptedRecords;
}
