import { z } from 'zod';

import { firestore } from './admin';
import { defineCallable } from './callable';
import { getUserReference, readActiveUser } from './user-data';

export const cancelDeletion = defineCallable(z.strictObject({}), (uid) =>
  firestore.runTransaction(async (transaction) => {
    await readActiveUser(transaction, uid);
    transaction.update(getUserReference(uid), { deletionRequestedAt: null });
    return { deletionRequestedAt: null };
  }),
);
