import { countBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { Operation } from './plan-publication';

/** A commit holds at most 10 MiB, and a recording up to 1 MB. */
const MAX_BATCH_OPERATION_COUNT = 400;
const MAX_BATCH_BYTE_COUNT = 4_000_000;

/** Commits one batch after another, which keeps the order of `operations`. */
export async function runOperations(
  firestore: Firestore,
  operations: Operation[],
  onProgress?: (doneCount: number) => void,
): Promise<void> {
  let doneCount = 0;
  for (const batchOperations of splitIntoBatches(operations)) {
    const batch = firestore.batch();
    for (const { path, data } of batchOperations) {
      if (data) {
        batch.set(firestore.doc(path), data);
      } else {
        batch.delete(firestore.doc(path));
      }
    }
    await batch.commit();
    doneCount += batchOperations.length;
    onProgress?.(doneCount);
  }
}

/** Returns lines such as `words: write 3`. */
export function summarizeOperations(operations: Operation[]): string[] {
  const counts = countBy(operations, ({ path, data }) => `${path.split('/')[0]}: ${data ? 'write' : 'delete'}`);
  return Object.entries(counts).map(([label, count]) => `${label} ${count}`);
}

function splitIntoBatches(operations: Operation[]): Operation[][] {
  const batches: Operation[][] = [];
  let byteCount = 0;
  for (const operation of operations) {
    const batch = batches.at(-1);
    const operationByteCount = measureData(operation.data ?? {});
    byteCount += operationByteCount;
    if (batch && batch.length < MAX_BATCH_OPERATION_COUNT && byteCount <= MAX_BATCH_BYTE_COUNT) {
      batch.push(operation);
    } else {
      batches.push([operation]);
      byteCount = operationByteCount;
    }
  }
  return batches;
}

function measureData(data: object): number {
  return 'audio' in data && Buffer.isBuffer(data.audio) ? data.audio.length : Buffer.byteLength(JSON.stringify(data));
}
