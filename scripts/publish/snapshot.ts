import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { LEVELS } from '@/domain/content/level';
import {
  getLevelPartition,
  LEVEL_COLLECTIONS,
  RECORD_SCHEMAS,
  SHARED_COLLECTIONS,
  SHARED_PARTITION,
  type ContentCollection,
  type ContentRecord,
} from '@/domain/content/publication';

export type SnapshotEntry = { partition: string; collection: ContentCollection; record: ContentRecord };

/** The output of one content build, with its records in order. */
export type Snapshot = { version: string; entries: SnapshotEntry[] };

export function readSnapshot(): Snapshot {
  function readJson(file: string): unknown {
    return JSON.parse(readFileSync(path.join('content/generated', file), 'utf8'));
  }

  function readEntries(partition: string, collection: ContentCollection, file: string): SnapshotEntry[] {
    const records = z.array(RECORD_SCHEMAS[collection]).parse(readJson(file));
    return records.map((record) => ({ partition, collection, record }));
  }

  const levelEntries = LEVELS.map(getLevelPartition).flatMap((partition) =>
    LEVEL_COLLECTIONS.flatMap((collection) => readEntries(partition, collection, `${partition}/${collection}.json`)),
  );
  const sharedEntries = SHARED_COLLECTIONS.flatMap((collection) =>
    readEntries(SHARED_PARTITION, collection, `${collection}.json`),
  );
  const { version } = z.object({ version: z.string() }).parse(readJson('manifest.json'));
  return { version, entries: [...levelEntries, ...sharedEntries] };
}

export function listRecords<Name extends ContentCollection>(
  snapshot: Snapshot,
  collection: Name,
): ContentRecord<Name>[] {
  return snapshot.entries
    .map(({ collection: name, record }) => (name === collection ? record : undefined))
    .filter((record): record is ContentRecord<Name> => record !== undefined);
}
