import type { UserRecord } from 'firebase-admin/auth';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { userDocumentSchema, type UserDocument } from '@/domain/sync/user-document';

import { auth, firestore } from './admin';

export function getUserReference(uid: string): DocumentReference {
  return firestore.collection('users').doc(uid);
}

export async function findAuthUser(uid: string): Promise<UserRecord | undefined> {
  return (await auth.getUsers([{ uid }])).users[0];
}

/** Rejects with `failed-precondition` when the account is erased or being erased, since an ID token outlives it. */
export async function readActiveUser(transaction: Transaction, uid: string): Promise<UserDocument> {
  const snapshot = await transaction.get(getUserReference(uid));
  if (!snapshot.exists || snapshot.get('isErasing')) {
    throw new HttpsError('failed-precondition', `User "${uid}" has no active account`);
  }
  return userDocumentSchema.parse(snapshot.data());
}

/** Adds the fields by which devices pull a progress document. `epoch` is the user's `progressEpoch`. */
export function stampRecord<Item extends { id: string }>(record: Item, epoch: number, updatedAt: number) {
  return { ...record, epoch, updatedAt, syncedAt: FieldValue.serverTimestamp() };
}
