import { DELETION_DELAY_MS } from '@/domain/sync/user-document';

import { auth, firestore } from './admin';
import { findAuthUser, getUserReference } from './user-data';

/** Erases every account whose deletion was requested at least 7 days before `now`. One failure stops no other. */
export async function eraseDueAccounts(now: Date): Promise<void> {
  const cutoff = now.getTime() - DELETION_DELAY_MS;
  const dueUsers = await firestore.collection('users').where('deletionRequestedAt', '<=', cutoff).select().get();
  const errors: unknown[] = [];
  for (const { id } of dueUsers.docs) {
    await eraseAccount(id, cutoff).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Erasing ${errors.length} of ${dueUsers.size} accounts failed`);
  }
}

/** The user document goes last, so the next run finds an interrupted erasure and finishes it. */
async function eraseAccount(uid: string, cutoff: number): Promise<void> {
  if (!(await blockWrites(uid, cutoff))) {
    return;
  }
  if (await findAuthUser(uid)) {
    await auth.deleteUser(uid);
  }
  const slugs = await firestore.collection('shareSlugs').where('uid', '==', uid).get();
  await Promise.all(slugs.docs.map((slug) => slug.ref.delete()));
  for (const collection of await getUserReference(uid).listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  await getUserReference(uid).delete();
}

/** Resolves to false when the learner has canceled the deletion since the query. */
function blockWrites(uid: string, cutoff: number): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const requestedAt: unknown = (await transaction.get(getUserReference(uid))).get('deletionRequestedAt');
    const isDue = typeof requestedAt === 'number' && requestedAt <= cutoff;
    if (isDue) {
      transaction.update(getUserReference(uid), { isErasing: true });
    }
    return isDue;
  });
}
