import { withTimeout } from 'es-toolkit';
import type { Auth } from 'firebase/auth';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import type { Cursor } from '@/domain/sync/sync-state';
import { userDocumentSchema } from '@/domain/sync/user-document';
import { getErrorCode } from '@/services/error-code';
import type { RemoteDatabase } from '@/services/remote-database';

const REQUEST_TIMEOUT_MS = 30_000;

export function createFirestoreDatabase(firestore: Firestore, auth: Auth): RemoteDatabase {
  return {
    readUser: async (uid) => {
      const snapshot = await limitDuration(getDoc(doc(firestore, 'users', uid)));
      return snapshot.exists() ? userDocumentSchema.parse(snapshot.data()) : undefined;
    },
    // Firestore Lite exposes no read time. The issue time of a new ID token costs no read and ignores the device clock.
    readServerTime: async () => {
      if (!auth.currentUser) {
        throw new Error('readServerTime requires a signed-in user');
      }
      return new Date((await auth.currentUser.getIdTokenResult(true)).issuedAtTime);
    },
    readPage: async ({ uid, epoch, name, cursor, pageSize }) => {
      const pageQuery = query(
        collection(firestore, 'users', uid, name),
        where('epoch', '==', epoch),
        orderBy('syncedAt'),
        orderBy(documentId()),
        ...(cursor ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)] : []),
        limit(pageSize),
      );
      const { docs } = await limitDuration(getDocs(pageQuery));
      const lastSnapshot = docs.at(-1);
      return { documents: docs.map((snapshot) => snapshot.data()), cursor: lastSnapshot && toCursor(lastSnapshot) };
    },
    writeRecords: ({ uid, epoch, name, records }) => {
      const batch = writeBatch(firestore);
      for (const record of records) {
        batch.set(doc(firestore, 'users', uid, name, record.id), { ...record, epoch, syncedAt: serverTimestamp() });
      }
      return confirmWrite(batch.commit());
    },
    writeSettings: (uid, settings, now) =>
      confirmWrite(
        updateDoc(doc(firestore, 'users', uid), { ...settings, updatedAt: now.getTime(), syncedAt: serverTimestamp() }),
      ),
  };
}

function toCursor(snapshot: QueryDocumentSnapshot): Cursor {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('syncedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

async function confirmWrite(write: Promise<void>): Promise<boolean> {
  try {
    await limitDuration(write);
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

/** Firestore Lite has no timeout of its own. */
function limitDuration<Result>(request: Promise<Result>): Promise<Result> {
  return withTimeout(() => request, REQUEST_TIMEOUT_MS);
}
