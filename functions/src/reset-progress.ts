import type { CollectionReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { COLLECTION_NAMES } from '@/domain/learner/collections';
import { MAX_WRITE_COUNT } from '@/domain/sync/synced-collections';

import { firestore } from './admin';
import { defineCallable } from './callable';
import { getUserReference, readActiveUser } from './user-data';

const PROGRESS_COLLECTION_NAMES = [...COLLECTION_NAMES, 'attempts', 'streak', 'mergeReceipts'];

/** A repeat finds another epoch than `expectedEpoch`, and only finishes the deletion. */
export const resetProgress = defineCallable(
  z.strictObject({ expectedEpoch: z.number().int().nonnegative() }),
  async (uid, { expectedEpoch }) => {
    const userReference = getUserReference(uid);
    const progressEpoch = await firestore.runTransaction(async (transaction) => {
      const user = await readActiveUser(transaction, uid);
      if (user.progressEpoch !== expectedEpoch) {
        return user.progressEpoch;
      }
      transaction.update(userReference, { progressEpoch: expectedEpoch + 1 });
      return expectedEpoch + 1;
    });
    await Promise.all(
      PROGRESS_COLLECTION_NAMES.map((name) => deleteOlderEpochs(userReference.collection(name), progressEpoch)),
    );
    return { progressEpoch };
  },
  { timeoutSeconds: 300 },
);

/** Each page is a transaction, so a document that a device rewrites in the new epoch meanwhile is kept. */
async function deleteOlderEpochs(collection: CollectionReference, epoch: number): Promise<void> {
  const pageQuery = collection.where('epoch', '<', epoch).select().limit(MAX_WRITE_COUNT);
  let deletedCount: number;
  do {
    deletedCount = await firestore.runTransaction(async (transaction) => {
      const page = await transaction.get(pageQuery);
      page.forEach((snapshot) => transaction.delete(snapshot.ref));
      return page.size;
    });
  } while (deletedCount === MAX_WRITE_COUNT);
}
