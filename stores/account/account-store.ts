import { limitAsync } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { NO_PLAN_SETTINGS } from '@/domain/learner/settings';
import { deletionReplySchema, epochReplySchema } from '@/domain/sync/user-document';
import type { AuthUser, Credentials } from '@/services/auth/auth-service';
import type { Services } from '@/services/services';
import { requireSaved } from '@/stores/learner-store';
import { clearLearner, clearProgress } from '@/stores/persistence/clear-storage';
import { createStorageKeys, LINK_EMAIL_KEY } from '@/stores/persistence/storage-keys';
import type { Invalidation, SyncServices } from '@/stores/sync/sync-context';
import { createSyncStore, type SyncStore } from '@/stores/sync/sync-store';

import { downloadAccount, openActiveLearner, saveActiveAccount, type ActiveLearner } from './active-account';

export type AccountNotice = 'signed-in' | 'signed-out' | 'expired' | 'erased' | 'reset' | 'reset-elsewhere';

type AccountState = ActiveLearner & {
  syncStore: SyncStore;
  /** What to tell the learner about the last change of account or epoch. */
  notice: AccountNotice | null;
  /** A sign-in link that opened the app and has not been used yet. */
  signInLink: string | null;
  /** True when storage failed while the learner was being replaced; `reopen` tries again. */
  hasOpenFailed: boolean;
};

/** The credentials were accepted, but the account's data could not be loaded. The learner is still the guest. */
class AccountLoadError extends Error {
  readonly code = 'account/load-failed';
}

export type AccountStore = StoreApi<AccountState> & {
  signIn: (credentials: Credentials) => Promise<void>;
  /** Unsent changes stay on the device for the account's next sign-in. */
  signOut: () => Promise<void>;
  resetProgress: () => Promise<void>;
  setDeletionRequested: (isRequested: boolean) => Promise<void>;
  /** Makes the active learner follow the Firebase session, when that has expired or outlived an interrupted sign-in. */
  followAuthUser: () => Promise<void>;
  reopen: () => Promise<void>;
  dismissNotice: () => void;
};

/** Owns the learner store and the sync store, and replaces both whenever the account or its epoch changes. */
export async function openAccountStore(services: SyncServices & Pick<Services, 'auth'>): Promise<AccountStore> {
  const { auth, storage, functions, remoteDatabase } = services;
  const runExclusively = limitAsync((action: () => Promise<void>) => action(), 1);
  const firstLearner = await openLearner();
  const store = createStore<AccountState>(() => ({
    ...firstLearner,
    notice: null,
    signInLink: null,
    hasOpenFailed: false,
  }));

  async function openLearner(): Promise<ActiveLearner & { syncStore: SyncStore }> {
    const { user, learnerStore } = await openActiveLearner(services);
    const syncStore = createSyncStore(services, learnerStore, (invalidation) =>
      runExclusively(async () => (learnerStore.isClosed() ? undefined : discardLocalCopy(invalidation))),
    );
    return { user, learnerStore, syncStore };
  }

  /** Closes the learner, lets `changeStorage` run undisturbed, and opens whoever is active afterwards. */
  async function replaceLearner(notice: AccountNotice | null, changeStorage?: () => Promise<void>): Promise<void> {
    try {
      await store.getState().learnerStore.close();
      await changeStorage?.();
      store.setState({ ...(await openLearner()), notice, signInLink: null, hasOpenFailed: false });
    } catch (error) {
      console.warn('Replacing the active learner failed', error);
      store.setState({ hasOpenFailed: true });
    }
  }

  async function enterAccount(user: AuthUser): Promise<void> {
    const guestStore = store.getState().learnerStore;
    let wasReset: boolean;
    try {
      wasReset = await downloadAccount(services, user.uid, guestStore.getState().learner.settings);
      await requireSaved(guestStore);
    } catch (error) {
      await auth.signOut();
      throw new AccountLoadError(`Loading account "${user.uid}" failed`, { cause: error });
    }
    await replaceLearner(wasReset ? 'reset-elsewhere' : 'signed-in', async () => {
      await storage.removeItem(LINK_EMAIL_KEY);
      await saveActiveAccount(storage, { user, guestTransferStep: 'copy' });
    });
  }

  function discardLocalCopy(invalidation: Invalidation): Promise<void> {
    const keys = createStorageKeys(store.getState().learnerStore.accountId);
    if (invalidation.kind === 'reset') {
      return replaceLearner('reset-elsewhere', () => clearProgress(storage, keys, invalidation.epoch));
    }
    return replaceLearner('erased', async () => {
      await clearLearner(storage, keys);
      await auth.signOut();
      await saveActiveAccount(storage, null);
    });
  }

  async function signIn(credentials: Credentials): Promise<void> {
    // A second request that waited for the first has nothing left to do.
    if (store.getState().user === null) {
      await enterAccount(await auth.signIn(credentials));
    }
  }

  async function signOut(): Promise<void> {
    await requireSaved(store.getState().learnerStore);
    await auth.signOut();
    await replaceLearner('signed-out', () => saveActiveAccount(storage, null));
  }

  async function followAuthUser(): Promise<void> {
    const authUser = await auth.getUser();
    const { user } = store.getState();
    if (user && user.uid !== authUser?.uid) {
      await replaceLearner('expired', () => saveActiveAccount(storage, null));
    }
    if (authUser && store.getState().user === null) {
      await enterAccount(authUser).catch((error) => console.warn('Resuming an interrupted sign-in failed', error));
    }
  }

  async function resetProgress(): Promise<void> {
    const uid = store.getState().learnerStore.accountId;
    const epoch = uid === null ? 0 : await resetRemoteProgress(uid);
    await replaceLearner('reset', () => clearProgress(storage, createStorageKeys(uid), epoch));
    const { learnerStore } = store.getState();
    // The plan measures progress that is now gone. Its removal reaches other devices like any setting.
    if (learnerStore.getState().learner.settings.studyPlan) {
      learnerStore.changeSettings(NO_PLAN_SETTINGS);
    }
  }

  /** The device's own epoch may be behind, and the server would take a request with it for a repeat. */
  async function resetRemoteProgress(uid: string): Promise<number> {
    const expectedEpoch = (await remoteDatabase.readUser(uid))?.progressEpoch;
    return epochReplySchema.parse(await functions.call('resetProgress', { expectedEpoch })).progressEpoch;
  }

  async function setDeletionRequested(isRequested: boolean): Promise<void> {
    const { learnerStore } = store.getState();
    const reply = deletionReplySchema.parse(
      await functions.call(isRequested ? 'requestDeletion' : 'cancelDeletion', {}),
    );
    learnerStore.commit({ documents: { account: { ...learnerStore.getState().learner.account, ...reply } } });
  }

  return {
    ...store,
    signIn: (credentials) => runExclusively(() => signIn(credentials)),
    signOut: () => runExclusively(signOut),
    resetProgress: () => runExclusively(resetProgress),
    setDeletionRequested,
    followAuthUser: () => runExclusively(followAuthUser),
    reopen: () => runExclusively(() => replaceLearner(null).then(followAuthUser)),
    dismissNotice: () => store.setState({ notice: null }),
  };
}
