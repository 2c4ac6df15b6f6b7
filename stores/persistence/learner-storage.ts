import { groupBy, range } from 'es-toolkit';
import { z } from 'zod';

import { attemptSchema } from '@/domain/learner/attempt';
import { COLLECTION_NAMES, COLLECTIONS, STORED_SCHEMAS } from '@/domain/learner/collections';
import { DOCUMENT_NAMES, documentsSchema } from '@/domain/learner/documents';
import { createEmptyLearner, replaceById, type Changes, type Learner } from '@/domain/learner/learner';
import { getShardIndex, RecordTable } from '@/domain/learner/record-table';
import type { KeyValueStorage } from '@/services/storage';

import { readLists, readValue } from './read-values';
import type { StorageKeys } from './storage-keys';

type StorageEntry = [key: string, value: string];
type Identified = { id: string };

/** The records of a pending commit are validated like any others, when their shards are read. */
const pendingCommitSchema = z.custom<Changes>((value) => z.record(z.string(), z.unknown()).safeParse(value).success);

/** Reads everything but the attempts. */
export async function loadLearner(storage: KeyValueStorage, keys: StorageKeys): Promise<Learner> {
  const tables = await Promise.all(
    COLLECTION_NAMES.map(async (name) => {
      const shardKeys = range(COLLECTIONS[name].shardCount).map((shardIndex) => keys.getShardKey(name, shardIndex));
      return [name, RecordTable.fromShards(await readLists<Identified>(storage, shardKeys, STORED_SCHEMAS[name]))];
    }),
  );
  const documents = await Promise.all(
    DOCUMENT_NAMES.map(async (name) => [
      name,
      await readValue<unknown>(storage, keys.getDocumentKey(name), documentsSchema.shape[name]),
    ]),
  );
  return {
    ...createEmptyLearner(''),
    ...Object.fromEntries(tables),
    ...documentsSchema.parse(Object.fromEntries(documents)),
  };
}

/** Returns the commit that was being written when the app last stopped, if any. */
export function loadPendingCommit(storage: KeyValueStorage, keys: StorageKeys): Promise<Changes | undefined> {
  return readValue(storage, keys.pendingCommit, pendingCommitSchema);
}

/** Writes `changes` to one key before it writes their shards, so that an interruption applies all or none. */
export async function saveChanges(storage: KeyValueStorage, keys: StorageKeys, changes: Changes): Promise<void> {
  await storage.setItem(keys.pendingCommit, JSON.stringify(changes));
  const entries = await mergeIntoLists(storage, changes.attempts ?? [], keys.getAttemptKey, attemptSchema);
  for (const name of COLLECTION_NAMES) {
    const getKey = ({ id }: Identified) => keys.getShardKey(name, getShardIndex(id, COLLECTIONS[name].shardCount));
    entries.push(...(await mergeIntoLists<Identified>(storage, changes[name] ?? [], getKey, STORED_SCHEMAS[name])));
  }
  for (const name of DOCUMENT_NAMES) {
    if (changes.documents?.[name] !== undefined) {
      entries.push([keys.getDocumentKey(name), JSON.stringify(changes.documents[name])]);
    }
  }
  if (entries.length > 0) {
    await storage.multiSet(entries);
  }
  await storage.removeItem(keys.pendingCommit);
}

async function mergeIntoLists<Item extends Identified>(
  storage: KeyValueStorage,
  items: Item[],
  getKey: (item: Item) => string,
  schema: z.ZodType<Item>,
): Promise<StorageEntry[]> {
  if (items.length === 0) {
    return [];
  }
  const itemsByKey = groupBy(items, getKey);
  const listKeys = Object.keys(itemsByKey);
  const storedLists = await readLists(storage, listKeys, schema);
  return listKeys.map((key, index) => [
    key,
    JSON.stringify(replaceById(storedLists[index] ?? [], itemsByKey[key] ?? [])),
  ]);
}
