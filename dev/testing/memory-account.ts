import type { AuthService, AuthUser } from '@/services/auth/auth-service';
import type { RemoteDatabase } from '@/services/remote-database';
import type { Services } from '@/services/services';
import { saveActiveAccount } from '@/stores/account/active-account';
import { loadLearner } from '@/stores/persistence/learner-storage';
import { createStorageKeys } from '@/stores/persistence/storage-keys';

export const MEMORY_USER: AuthUser = { uid: 'memory-user', email: 'mei@example.com' };

function rejectRequest(): Promise<never> {
  return Promise.reject(Object.assign(new Error('No server answers'), { code: 'auth/network-request-failed' }));
}

/** Holds the session of `user`, and can start no other. */
export function createMemoryAuth(user: AuthUser | null = null): AuthService {
  let currentUser = user;
  return {
    getUser: async () => currentUser,
    subscribe: () => () => {},
    signIn: rejectRequest,
    signOut: async () => {
      currentUser = null;
    },
    sendSignInLink: rejectRequest,
    sendPasswordReset: rejectRequest,
    isSignInLink: () => false,
  };
}

export function createUnreachableDatabase(): RemoteDatabase {
  return {
    readUser: rejectRequest,
    readServerTime: rejectRequest,
    readPage: rejectRequest,
    writeRecords: rejectRequest,
    writeSettings: rejectRequest,
  };
}

/**
 * Makes `MEMORY_USER` the signed-in learner at the next launch. The returned services have a database that accepts
 * every write and has nothing new.
 */
export async function signInWithoutServer<Base extends Services>(services: Base): Promise<Base> {
  await saveActiveAccount(services.storage, { user: MEMORY_USER, guestTransferStep: 'done' });
  const remoteDatabase: RemoteDatabase = {
    readUser: async (uid) => {
      const { settings, account, syncState } = await loadLearner(services.storage, createStorageKeys(uid));
      const { email } = MEMORY_USER;
      return {
        ...settings,
        ...account,
        authId: uid,
        email,
        createdAt: 0,
        progressEpoch: syncState.epoch,
        isErasing: false,
      };
    },
    readServerTime: async () => services.getNow(),
    readPage: async () => ({ documents: [] }),
    writeRecords: async () => true,
    writeSettings: async () => true,
  };
  return { ...services, auth: createMemoryAuth(MEMORY_USER), remoteDatabase };
}
