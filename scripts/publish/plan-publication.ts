import { isEqual, mapValues } from 'es-toolkit';

import {
  applyRecording,
  LEVEL_COLLECTIONS,
  PARTITIONS,
  RECORDING_COLLECTION,
  RECORDING_INDEX_ID,
  SHARED_COLLECTIONS,
  SHARED_PARTITION,
  VERSION_COLLECTION,
  type ContentVersion,
  type RecordingIndex,
} from '@/domain/content/publication';

import { hashData } from './hash-data';
import { VERSION_PATH, type PublishedState } from './published-state';
import type { RecordingSet } from './read-recordings';
import type { Snapshot } from './snapshot';

/** Without `data`, the document is deleted. */
export type Operation = { path: string; data?: object };

/**
 * Returns the operations in the order that keeps installs consistent wherever a run stops: recordings, records,
 * indexes, the version document that announces them, and only then deletions.
 * Without `recordings`, the published ones stay.
 */
export function planPublication(snapshot: Snapshot, published: PublishedState, recordings?: RecordingSet): Operation[] {
  const nextRevision = published.version.revision + 1;
  const recordingIndex = recordings?.index ?? removeOrphanedRecordings(published.recordingIndex, snapshot);
  const writes: Operation[] = [];
  const stalePaths = new Set(published.stamps.keys());

  /** Returns the revision that last changed `content`. */
  function planDocument(path: string, content: string, data: object): number {
    const stamp = published.stamps.get(path);
    const contentHash = hashData(content);
    const isUnchanged = stamp?.contentHash === contentHash;
    const revision = isUnchanged ? stamp.revision : nextRevision;
    if (!isUnchanged || stamp.audioUrl !== ('audioUrl' in data ? data.audioUrl : undefined)) {
      writes.push({ path, data: { ...data, contentHash, revision } });
    }
    stalePaths.delete(path);
    return revision;
  }

  for (const recordingId of Object.values(recordingIndex?.recordingIds ?? {})) {
    stalePaths.delete(`${RECORDING_COLLECTION}/${recordingId}`);
  }
  for (const [recordingId, audio] of recordings?.audioById ?? []) {
    planDocument(`${RECORDING_COLLECTION}/${recordingId}`, recordingId, { audio });
  }

  const indexes: Record<string, unknown> = recordingIndex ? { [RECORDING_INDEX_ID]: recordingIndex } : {};
  for (const partition of PARTITIONS) {
    const collections = partition === SHARED_PARTITION ? SHARED_COLLECTIONS : LEVEL_COLLECTIONS;
    const lists = collections.map((collection) => [
      collection,
      snapshot.entries
        .filter((entry) => entry.partition === partition && entry.collection === collection)
        .map(({ record }) => {
          const json = JSON.stringify(record);
          const hasAudio = collection === 'words' || collection === 'exercises';
          const data = hasAudio ? applyRecording(record, recordingIndex) : record;
          return [record.id, planDocument(`${collection}/${record.id}`, json, data), Buffer.byteLength(json)];
        }),
    ]);
    indexes[partition] = Object.fromEntries(lists);
  }

  const indexRevisions = mapValues(indexes, (index, id) => {
    const json = JSON.stringify(index);
    return planDocument(`${VERSION_COLLECTION}/${id}`, json, { json });
  });

  const { revision, snapshotRevisions } = published.version;
  if (snapshotRevisions[snapshot.version] !== revision || !isEqual(indexRevisions, published.version.indexRevisions)) {
    const version: ContentVersion = {
      revision: nextRevision,
      snapshotRevisions: { ...snapshotRevisions, [snapshot.version]: nextRevision },
      indexRevisions,
    };
    writes.push({ path: VERSION_PATH, data: version });
  }
  return [...writes, ...[...stalePaths].map((path) => ({ path }))];
}

function removeOrphanedRecordings(index: RecordingIndex | undefined, snapshot: Snapshot): RecordingIndex | undefined {
  if (!index) {
    return undefined;
  }
  const recordIds = new Set(snapshot.entries.map(({ record }) => record.id));
  const entries = Object.entries(index.recordingIds).filter(([recordId]) => recordIds.has(recordId));
  return { ...index, recordingIds: Object.fromEntries(entries) };
}
