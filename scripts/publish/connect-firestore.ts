import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/** Connects to the emulator when `FIRESTORE_EMULATOR_HOST` is set, and else with Application Default Credentials. */
export function connectFirestore(projectId: string): Firestore {
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  firestore.settings({ ignoreUndefinedProperties: true });
  return firestore;
}
