import { z } from 'zod';

import type { ContentSource } from './content';
import type { Level } from './level';
import {
  applyRecording,
  contentCollectionSchema,
  getLevelPartition,
  RECORD_SCHEMAS,
  recordingIndexSchema,
  SHARED_PARTITION,
  type ContentCollection,
  type ContentRecord,
} from './publication';

const partitionChangesSchema = z.object({
  revision: z.number().int(),
  /** The size of `records` and `ids`. */
  byteCount: z.number().int(),
  /** Every published id in order. A bundled record that is not listed was removed. */
  ids: z.partialRecord(contentCollectionSchema, z.array(z.string())),
  /** The records that differ from the bundled ones. */
  records: z
    .object({
      words: z.array(RECORD_SCHEMAS.words),
      grammar: z.array(RECORD_SCHEMAS.grammar),
      units: z.array(RECORD_SCHEMAS.units),
      exercises: z.array(RECORD_SCHEMAS.exercises),
      glossary: z.array(RECORD_SCHEMAS.glossary),
      icons: z.array(RECORD_SCHEMAS.icons),
    })
    .partial(),
});
export type PartitionChanges = z.infer<typeof partitionChangesSchema>;

/** What editors have published since the snapshot that the app bundles. */
export const contentChangesSchema = z.object({
  snapshotVersion: z.string(),
  /** The revision that the snapshot is equal to or newer than; absent until the first check. */
  baseRevision: z.number().int().optional(),
  partitions: z.record(z.string(), partitionChangesSchema),
  recordings: recordingIndexSchema.extend({ revision: z.number().int() }).optional(),
});
export type ContentChanges = z.infer<typeof contentChangesSchema>;

type RecordLists = { [Name in ContentCollection]?: ContentRecord<Name>[] };

export function applyContentChanges(source: ContentSource, { partitions, recordings }: ContentChanges): ContentSource {
  function merge<Name extends ContentCollection>(
    partition: string,
    collection: Name,
    bundledRecords: ContentRecord<Name>[],
  ): ContentRecord<Name>[] {
    const changes = partitions[partition];
    const ids = changes?.ids[collection];
    if (!changes || !ids) {
      return bundledRecords;
    }
    const changedRecords: RecordLists = changes.records;
    const records = [...bundledRecords, ...(changedRecords[collection] ?? [])];
    const recordsById = new Map(records.map((record) => [record.id, record]));
    return ids.map((id) => recordsById.get(id)).filter((record) => record !== undefined);
  }

  function addRecordings<Item extends { id: string }>(records: Item[]): Item[] {
    return recordings ? records.map((record) => applyRecording(record, recordings)) : records;
  }

  function loadWordIds(level: Level): string[] {
    const changes = partitions[getLevelPartition(level)];
    if (!changes?.ids.words) {
      return source.loadWordIds(level);
    }
    // A new word whose document was invalid is listed but has no record.
    const knownIds = new Set([...source.loadWordIds(level), ...(changes.records.words ?? []).map(({ id }) => id)]);
    return changes.ids.words.filter((id) => knownIds.has(id));
  }

  return {
    ...source,
    loadWordIds,
    loadWords: (level) => addRecordings(merge(getLevelPartition(level), 'words', source.loadWords(level))),
    loadGrammar: (level) => merge(getLevelPartition(level), 'grammar', source.loadGrammar(level)),
    loadUnits: (level) => merge(getLevelPartition(level), 'units', source.loadUnits(level)),
    loadExercises: (level) => addRecordings(merge(getLevelPartition(level), 'exercises', source.loadExercises(level))),
    loadGlossary: () => merge(SHARED_PARTITION, 'glossary', source.loadGlossary()),
    loadIcons: () => merge(SHARED_PARTITION, 'icons', source.loadIcons()),
  };
}
