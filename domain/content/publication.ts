import { z } from 'zod';

import { exerciseSchema } from './exercise';
import { grammarPointSchema } from './grammar-point';
import { LEVELS, type Level } from './level';
import { iconSchema } from './picture';
import { unitSchema } from './unit';
import { glossaryEntrySchema, wordSchema } from './word';

/** The schema of each published Firestore collection. */
export const RECORD_SCHEMAS = {
  words: wordSchema,
  grammar: grammarPointSchema,
  units: unitSchema,
  exercises: exerciseSchema,
  glossary: glossaryEntrySchema,
  icons: iconSchema,
};
export type ContentCollection = keyof typeof RECORD_SCHEMAS;
export type ContentRecord<Name extends ContentCollection = ContentCollection> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;

export const LEVEL_COLLECTIONS = ['words', 'grammar', 'units', 'exercises'] as const;
export const SHARED_COLLECTIONS = ['glossary', 'icons'] as const;
export const contentCollectionSchema = z.enum([...LEVEL_COLLECTIONS, ...SHARED_COLLECTIONS]);

/** Holds the version document, one index per partition and the recording index. */
export const VERSION_COLLECTION = 'contentVersions';
export const VERSION_DOCUMENT_ID = 'current';
export const RECORDING_INDEX_ID = 'recordings';

/** Holds the audio, for the server only. An id is a hash of the audio and its file extension. */
export const RECORDING_COLLECTION = 'recordings';
export const RECORDING_ID_PATTERN = /^[0-9a-f]{16}\.(mp3|m4a|wav)$/;

/** A partition is the set of records that an install updates at once: one level, or those that all levels share. */
export const SHARED_PARTITION = 'shared';
export const PARTITIONS = [SHARED_PARTITION, ...LEVELS.map(getLevelPartition)];

export function getLevelPartition(level: Level): string {
  return `level-${level}`;
}

/** A revision counts the publications that changed something, from 1. */
const revisionSchema = z.number().int();

export const contentVersionSchema = z.object({
  revision: revisionSchema,
  /** The latest revision that published each build, by the `version` of the build's manifest. */
  snapshotRevisions: z.record(z.string(), revisionSchema),
  /** The revision that last changed each index document. */
  indexRevisions: z.record(z.string(), revisionSchema),
});
export type ContentVersion = z.infer<typeof contentVersionSchema>;

/** An index is stored as one JSON string, because Firestore's encoding of a long list is several times larger. */
export const indexDocumentSchema = z.object({ json: z.string() });

/** Every record of a partition in order, as its id, the revision that last changed it and its size in bytes. */
export const partitionIndexSchema = z.partialRecord(
  contentCollectionSchema,
  z.array(z.tuple([z.string(), revisionSchema, z.number().int()])),
);

/** Lets an install derive `audioUrl` without downloading the records that have a recording. */
export const recordingIndexSchema = z.object({
  baseUrl: z.string(),
  credit: z.string().optional(),
  /** The recording's id by the id of its word or exercise. */
  recordingIds: z.record(z.string(), z.string()),
});
export type RecordingIndex = z.infer<typeof recordingIndexSchema>;

export function applyRecording<Item extends { id: string }>(record: Item, index: RecordingIndex | undefined): Item {
  const recordingId = index?.recordingIds[record.id];
  return index && recordingId ? { ...record, audioUrl: `${index.baseUrl}/${recordingId}` } : record;
}
