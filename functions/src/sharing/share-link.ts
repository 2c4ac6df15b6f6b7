import { randomBytes } from 'node:crypto';

import { z } from 'zod';

import { createShareProfile, type ProfileSharingRequest, type ShareProfile } from '@/domain/sharing/share-profile';
import { getZonedDate } from '@/domain/sharing/zoned-date';
import { userDocumentSchema } from '@/domain/sync/user-document';

import { firestore } from '../admin';
import { getUserReference, readActiveUser } from '../user-data';
import { readCurrentStreak, readTotalXp } from './read-totals';

const SLUG_BYTE_COUNT = 10;
const SLUG_PATTERN = /^[0-9a-f]{20}$/;

const slugDocumentSchema = z.object({ uid: z.string(), timeZone: z.string().optional() });

const slugs = firestore.collection('shareSlugs');

/** Creates, keeps or revokes the user's slug. A revoked slug is never issued again. */
export function updateShareLink(
  uid: string,
  { isEnabled, timeZone }: ProfileSharingRequest,
): Promise<{ shareSlug: string | null }> {
  return firestore.runTransaction(async (transaction) => {
    const previousSlug = (await readActiveUser(transaction, uid)).shareSlug;
    const hasLink = isEnabled ?? previousSlug !== null;
    const shareSlug = hasLink ? (previousSlug ?? randomBytes(SLUG_BYTE_COUNT).toString('hex')) : null;
    if (shareSlug !== null) {
      transaction.set(slugs.doc(shareSlug), { uid, timeZone });
    } else if (previousSlug !== null) {
      transaction.delete(slugs.doc(previousSlug));
    }
    transaction.update(getUserReference(uid), { shareSlug });
    return { shareSlug };
  });
}

/** Returns undefined for a slug that is malformed, unknown or revoked, or whose account is erased. */
export async function findShareProfile(slug: string, now: Date): Promise<ShareProfile | undefined> {
  const slugSnapshot = SLUG_PATTERN.test(slug) ? await slugs.doc(slug).get() : undefined;
  if (!slugSnapshot?.exists) {
    return undefined;
  }
  const { uid, timeZone } = slugDocumentSchema.parse(slugSnapshot.data());
  const userSnapshot = await getUserReference(uid).get();
  const user = userSnapshot.exists ? userDocumentSchema.parse(userSnapshot.data()) : undefined;
  if (user?.shareSlug !== slug || user.isErasing) {
    return undefined;
  }
  const [streak, xp] = await Promise.all([
    readCurrentStreak(uid, user.progressEpoch, getZonedDate(now, timeZone)),
    readTotalXp(uid, user.progressEpoch),
  ]);
  return createShareProfile(user, streak, xp);
}
