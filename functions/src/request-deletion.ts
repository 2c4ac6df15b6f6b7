import { z } from 'zod';

import { firestore } from './admin';
import { defineCallable } from './callable';
import { getUserReference, readActiveUser } from './user-data';

/** A repeated request keeps the first date. */
export const requestDeletion = defineCallable(z.strictObject({}), (uid) =>
  firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(transaction, uid);
    const deletionRequestedAt = user.deletionRequestedAt ?? Date.now();
    transaction.update(getUserReference(uid), { deletionRequestedAt });
    return { deletionRequestedAt };
  }),
);
