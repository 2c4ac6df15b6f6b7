import { sumBy, uniq } from 'es-toolkit';
import type { z } from 'zod';

import type { ContentChanges, PartitionChanges } from '@/domain/content/content-changes';
import type { Level } from '@/domain/content/level';
import {
  contentCollectionSchema,
  contentVersionSchema,
  getLevelPartition,
  indexDocumentSchema,
  partitionIndexSchema,
  PARTITIONS,
  RECORD_SCHEMAS,
  RECORDING_INDEX_ID,
  recordingIndexSchema,
  VERSION_COLLECTION,
  VERSION_DOCUMENT_ID,
  type ContentCollection,
  type ContentRecord,
  type ContentVersion,
} from '@/domain/content/publication';
import type { RemoteContentService } from '@/services/content/remote-content';

/** Larger changes would take the storage that progress needs; they arrive with the next release instead. */
const MAX_CHANGES_BYTE_COUNT = 2_000_000;

/** Brings `storedChanges` up to the published revision, and calls `onStep` after each step that changed them. */
export async function downloadChanges(
  remote: RemoteContentService,
  storedChanges: ContentChanges,
  currentLevel: Level,
  onStep: (changes: ContentChanges) => Promise<void>,
): Promise<void> {
  const versionDocument = await fetchVersionDocument(remote, VERSION_DOCUMENT_ID);
  if (versionDocument === undefined) {
    return;
  }
  const version = contentVersionSchema.parse(versionDocument);
  let changes = storedChanges;

  async function commit(update: Partial<ContentChanges>): Promise<void> {
    changes = { ...changes, ...update };
    await onStep(changes);
  }

  const baseRevision = findBaseRevision(changes, version);
  if (baseRevision !== changes.baseRevision) {
    await commit({ baseRevision, partitions: {} });
  }

  const recordingRevision = version.indexRevisions[RECORDING_INDEX_ID];
  if (recordingRevision !== undefined && recordingRevision !== changes.recordings?.revision) {
    const index = await fetchIndex(remote, RECORDING_INDEX_ID, recordingIndexSchema);
    await commit({ recordings: { ...index, revision: recordingRevision } });
  }

  for (const partition of uniq([getLevelPartition(currentLevel), ...PARTITIONS])) {
    const revision = version.indexRevisions[partition] ?? 0;
    if (revision > (changes.partitions[partition]?.revision ?? baseRevision)) {
      const update = await downloadPartition(remote, partition, changes, baseRevision);
      if (update) {
        await commit({ partitions: { ...changes.partitions, [partition]: { ...update, revision } } });
      }
    }
  }
}

/** A snapshot that was never published counts as newer than what is published at its first check. */
function findBaseRevision({ snapshotVersion, baseRevision }: ContentChanges, version: ContentVersion): number {
  return version.snapshotRevisions[snapshotVersion] ?? Math.min(baseRevision ?? Infinity, version.revision);
}

async function downloadPartition(
  remote: RemoteContentService,
  partition: string,
  { partitions, recordings }: ContentChanges,
  baseRevision: number,
): Promise<Omit<PartitionChanges, 'revision'> | undefined> {
  const index = await fetchIndex(remote, partition, partitionIndexSchema);
  const byteCount = sumBy(Object.values(index).flat(), ([id, revision, recordByteCount]) =>
    revision > baseRevision ? recordByteCount : 2 * id.length,
  );
  const otherByteCount = sumBy(Object.entries(partitions), ([name, other]) =>
    name === partition ? 0 : other.byteCount,
  );
  if (otherByteCount + byteCount > MAX_CHANGES_BYTE_COUNT) {
    console.warn(`Skipped ${byteCount} bytes of changes to "${partition}": the limit is ${MAX_CHANGES_BYTE_COUNT}`);
    return undefined;
  }

  const previous = partitions[partition];
  const update: Omit<PartitionChanges, 'revision'> = { byteCount, ids: {}, records: {} };
  for (const collection of contentCollectionSchema.options) {
    const entries = index[collection];
    if (!entries) {
      continue;
    }
    const ids = entries.map(([id]) => id);
    const changedIds = entries
      .filter(([, revision]) => revision > (previous?.revision ?? baseRevision))
      .map(([id]) => id);
    const newRecords = await fetchRecords(remote, collection, changedIds);
    const records = [...(previous?.records[collection] ?? []), ...newRecords];
    const recordsById = new Map(records.map((record) => [record.id, removeIndexedAudio(record, recordings?.baseUrl)]));
    update.ids[collection] = ids;
    update.records = { ...update.records, [collection]: ids.flatMap((id) => recordsById.get(id) ?? []) };
  }
  return update;
}

async function fetchRecords(
  remote: RemoteContentService,
  collection: ContentCollection,
  ids: string[],
): Promise<ContentRecord[]> {
  const documents = await remote.fetchDocuments(collection, ids);
  return [...documents].flatMap(([id, data]) => {
    const result = RECORD_SCHEMAS[collection].safeParse(data);
    if (!result.success) {
      console.warn(`Skipped the invalid document "${collection}/${id}"`, result.error.message);
    }
    return result.data ?? [];
  });
}

/** The recording index supplies these addresses, so that a recording can be withdrawn without changing its record. */
function removeIndexedAudio(record: ContentRecord, baseUrl: string | undefined): ContentRecord {
  return baseUrl && 'audioUrl' in record && record.audioUrl?.startsWith(baseUrl)
    ? { ...record, audioUrl: undefined }
    : record;
}

async function fetchIndex<Index>(remote: RemoteContentService, id: string, schema: z.ZodType<Index>): Promise<Index> {
  const { json } = indexDocumentSchema.parse(await fetchVersionDocument(remote, id));
  return schema.parse(JSON.parse(json));
}

async function fetchVersionDocument(remote: RemoteContentService, id: string): Promise<unknown> {
  return (await remote.fetchDocuments(VERSION_COLLECTION, [id])).get(id);
}
