import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';

import { createEmulatorClients, createEmulatorConfiguration } from '@/dev/stand-ins/emulator-clients';
import type { Edits } from '@/domain/learner/learner';
import type { Settings } from '@/domain/learner/settings';
import { createFirebaseServices, type FirebaseClients } from '@/services/firebase/firebase-services';
import { openAccountStore, type AccountStore } from '@/stores/account/account-store';

import type { OpenPhone } from './phone-actions';
import { createTestServices, type TestServices } from './test-services';

export const EMULATOR_HOST = '127.0.0.1';
export const TEST_PASSWORD = 'correct-horse';

// The SDK logs each refused write in full, and tests provoke many.
setLogLevel('error');

/** One simulated phone with the real Firebase services. Opening its stores again is a restart. */
export type Phone = TestServices & { firebaseClients: FirebaseClients };
export type SignedInPhone = { services: Phone; accountStore: AccountStore; uid: string; email: string };
export type AccountSeed = Edits & { settings?: Partial<Settings> };

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createPhone(overrides: Partial<TestServices> = {}): Phone {
  const firebaseClients = createEmulatorClients(EMULATOR_HOST, inMemoryPersistence, randomUUID());
  const firebaseServices = createFirebaseServices(createEmulatorConfiguration(EMULATOR_HOST), firebaseClients);
  return { ...createTestServices({ ...firebaseServices, ...overrides }), firebaseClients };
}

/** Creates an onboarded account on a new phone, and syncs the records of `seed` to it. */
export async function createAccount(
  { settings, ...edits }: AccountSeed = {},
  services = createPhone(),
): Promise<SignedInPhone> {
  const phone = await openSignedInPhone('new-password', createUniqueEmail(), services);
  const { learnerStore, syncStore } = phone.accountStore.getState();
  learnerStore.changeSettings({ isOnboarded: true, ...settings });
  learnerStore.edit(edits);
  await syncStore.requestPush();
  await learnerStore.flush();
  return phone;
}

/** Signs in to an account of `createAccount`, by default on another phone. */
export function joinAccount(email: string, services = createPhone()): Promise<SignedInPhone> {
  return openSignedInPhone('password', email, services);
}

async function openSignedInPhone(
  method: 'password' | 'new-password',
  email: string,
  services: Phone,
): Promise<SignedInPhone> {
  const accountStore = await openAccountStore(services);
  await accountStore.signIn({ method, email, password: TEST_PASSWORD });
  const uid = accountStore.getState().user?.uid;
  if (!uid) {
    throw new Error(`Signing in as "${email}" left the guest active`);
  }
  return { services, accountStore, uid, email };
}

/** Opens the stores of `services` without signing in: a fresh guest, or whoever was active before a restart. */
export async function openPhone(services = createPhone()): Promise<Pick<SignedInPhone, 'services' | 'accountStore'>> {
  return { services, accountStore: await openAccountStore(services) };
}

export function signIn({ accountStore }: OpenPhone, email: string): Promise<void> {
  return accountStore.signIn({ method: 'password', email, password: TEST_PASSWORD });
}

export function signUp({ accountStore }: OpenPhone, email = createUniqueEmail()): Promise<void> {
  return accountStore.signIn({ method: 'new-password', email, password: TEST_PASSWORD });
}
