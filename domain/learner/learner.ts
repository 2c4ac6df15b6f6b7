import { mapValues } from 'es-toolkit';

import type { Attempt } from './attempt';
import { COLLECTION_NAMES, COLLECTIONS, type CollectionName, type RecordOf, type Stored } from './collections';
import { documentsSchema, type LearnerDocuments } from './documents';
import { RecordTable } from './record-table';

type Tables = { [Name in CollectionName]: RecordTable<Stored<RecordOf<Name>>> };

/** Everything that is known about one learner. Attempts are only appended to storage, and are not held here. */
export type Learner = Tables & LearnerDocuments;

/** What a rule wants written: records to add or replace, attempts to append and documents to replace. */
export type Edits = { [Name in CollectionName]?: RecordOf<Name>[] } & {
  attempts?: Attempt[];
  documents?: Partial<LearnerDocuments>;
};

/** Edits with their sync fields, as they are stored. */
export type Changes = { [Name in CollectionName]?: Stored<RecordOf<Name>>[] } & {
  attempts?: Attempt[];
  documents?: Partial<LearnerDocuments>;
};

/** The values that a rule would otherwise have to take from the outside world. */
export type RuleContext = { now: Date; createId: () => string };

export function createEmptyLearner(replicaId: string): Learner {
  const tables = mapValues(COLLECTIONS, ({ shardCount }) =>
    RecordTable.fromShards<never>(Array.from({ length: shardCount }, () => [])),
  );
  return { ...tables, ...documentsSchema.parse({ replicaId }) };
}

/** Marks edited records as unsent, with an `updatedAt` above the previous one even when the clock is behind. */
export function stampEdits(learner: Learner, edits: Edits, now: Date): Changes {
  const stampedRecords = COLLECTION_NAMES.filter((name) => edits[name]).map((name) => [
    name,
    edits[name]?.map((record) => ({
      ...record,
      updatedAt: Math.max(now.getTime(), (learner[name].get(record.id)?.updatedAt ?? 0) + 1),
      isUnsent: true,
    })),
  ]);
  return { ...edits, ...Object.fromEntries(stampedRecords) };
}

export function applyChanges(learner: Learner, changes: Changes): Learner {
  const changedTables = COLLECTION_NAMES.filter((name) => changes[name]).map((name) => {
    const table: RecordTable<{ id: string }> = learner[name];
    return [name, table.withItems(changes[name] ?? [])];
  });
  return { ...learner, ...Object.fromEntries(changedTables), ...changes.documents };
}

/** Indexes the learner by a generic collection name without losing the record type. */
export function getTable<Name extends CollectionName>(tables: Tables, name: Name): Tables[Name] {
  return tables[name];
}

export function applyEdits(learner: Learner, edits: Edits, now: Date): Learner {
  return applyChanges(learner, stampEdits(learner, edits, now));
}

/** Combines batches. Where several hold a record or a document, the last one wins. */
export function mergeBatches<Batch extends Edits>(firstBatch: Batch, ...laterBatches: Batch[]): Batch {
  return laterBatches.reduce(mergeBatchPair, firstBatch);
}

function mergeBatchPair<Batch extends Edits>(earlier: Batch, later: Batch): Batch {
  const mergedRecords = [...COLLECTION_NAMES, 'attempts' as const]
    .filter((name) => earlier[name] && later[name])
    .map((name) => [name, replaceById(earlier[name] ?? [], later[name] ?? [])]);
  return {
    ...earlier,
    ...later,
    ...Object.fromEntries(mergedRecords),
    documents: { ...earlier.documents, ...later.documents },
  };
}

/** Returns `items` with `replacements` added, or put in the position of the item with the same id. */
export function replaceById(items: { id: string }[], replacements: { id: string }[]): { id: string }[] {
  return [...new Map([...items, ...replacements].map((item) => [item.id, item])).values()];
}
