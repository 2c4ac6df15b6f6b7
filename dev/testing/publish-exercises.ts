import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, setDoc } from 'firebase/firestore/lite';

import { createEmulatorConfiguration } from '@/dev/stand-ins/emulator-clients';
import type { Exercise } from '@/domain/content/exercise';
import { emulators } from '@/firebase.json';

import { EMULATOR_HOST } from './emulator-phone';

/** Puts `exercises` where the grader reads them. The Admin SDK does not load under the native Jest presets. */
export async function publishExercises(exercises: Exercise[]): Promise<void> {
  const firestore = getFirestore(initializeApp(createEmulatorConfiguration(EMULATOR_HOST).firebase, randomUUID()));
  connectFirestoreEmulator(firestore, EMULATOR_HOST, emulators.firestore.port, { mockUserToken: 'owner' });
  await Promise.all(exercises.map((exercise) => setDoc(doc(firestore, 'exercises', exercise.id), exercise)));
}
