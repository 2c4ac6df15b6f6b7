import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { STORED_SCHEMAS } from '@/domain/learner/collections';
import { settingsSchema, type Settings } from '@/domain/learner/settings';
import { mergeGuestInputSchema, type GuestChunk, pickGuestSettings } from '@/domain/sync/guest-merge';
import { mergeGuestRecord } from '@/domain/sync/merge-records';
import type { UserDocument } from '@/domain/sync/user-document';

import { firestore } from './admin';
import { defineCallable } from './callable';
import { findAuthUser, getUserReference, readActiveUser, stampRecord } from './user-data';

export const mergeGuest = defineCallable(mergeGuestInputSchema, async (uid, { uid: expectedUid, settings, chunk }) => {
  if (uid !== expectedUid) {
    throw new HttpsError('permission-denied', `The data is for user "${expectedUid}", but the caller is "${uid}"`);
  }
  if (settings) {
    await firestore.runTransaction((transaction) => mergeSettings(transaction, uid, settings));
  }
  return firestore.runTransaction(async (transaction) => {
    const { progressEpoch } = await readActiveUser(transaction, uid);
    // A chunk of an earlier epoch was reset together with the rest of the progress.
    if (chunk?.epoch === progressEpoch) {
      await mergeChunk(transaction, uid, chunk);
    }
    return { progressEpoch };
  });
});

/** Creates the user document, or fills in the settings of an existing one. */
async function mergeSettings(transaction: Transaction, uid: string, settings: Settings): Promise<void> {
  const reference = getUserReference(uid);
  const snapshot = await transaction.get(reference);
  const stamp = { updatedAt: Date.now(), syncedAt: FieldValue.serverTimestamp() };
  if (snapshot.exists) {
    const changes = pickGuestSettings(settingsSchema.parse(snapshot.data()), settings);
    if (Object.keys(changes).length > 0 && !snapshot.get('isErasing')) {
      transaction.update(reference, { ...changes, ...stamp });
    }
    return;
  }
  // Erasure deletes the Auth record before the user document, so this check keeps an erased account from returning.
  const authUser = await findAuthUser(uid);
  if (!authUser) {
    throw new HttpsError('failed-precondition', `User "${uid}" has no Auth record`);
  }
  const user: UserDocument = {
    ...settings,
    authId: uid,
    email: authUser.email ?? null,
    createdAt: Date.now(),
    progressEpoch: 0,
    deletionRequestedAt: null,
    isErasing: false,
    shareSlug: null,
  };
  transaction.create(reference, { ...user, ...stamp });
}

/** The receipt makes a repeat do nothing, so it cannot undo a review that followed the first merge. */
async function mergeChunk(transaction: Transaction, uid: string, chunk: GuestChunk): Promise<void> {
  const receiptReference = getUserReference(uid).collection('mergeReceipts').doc(chunk.id);
  if (chunk.records.length === 0 || (await transaction.get(receiptReference)).exists) {
    return;
  }
  const collection = getUserReference(uid).collection(chunk.collection);
  const snapshots = await transaction.getAll(...chunk.records.map((record) => collection.doc(record.id)));
  const accountDocuments = new Map(
    snapshots
      .filter((snapshot) => snapshot.get('epoch') === chunk.epoch)
      .map((snapshot) => [snapshot.id, snapshot.data()]),
  );
  for (const record of listChangedRecords(chunk, accountDocuments)) {
    transaction.set(collection.doc(record.id), stampRecord(record, chunk.epoch, record.updatedAt));
  }
  transaction.create(receiptReference, { epoch: chunk.epoch });
}

function listChangedRecords(
  chunk: GuestChunk,
  accountDocuments: Map<string, unknown>,
): { id: string; updatedAt: number }[] {
  if (chunk.collection === 'attempts') {
    return chunk.records.filter((attempt) => !accountDocuments.has(attempt.id));
  }
  return chunk.records.flatMap((guestRecord) => {
    const accountRecord = STORED_SCHEMAS[chunk.collection].safeParse(accountDocuments.get(guestRecord.id)).data;
    const mergedRecord = mergeGuestRecord(chunk.collection, accountRecord, guestRecord);
    return mergedRecord === accountRecord ? [] : [mergedRecord];
  });
}
