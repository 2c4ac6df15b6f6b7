import { z } from 'zod';

import type { Settings } from '@/domain/learner/settings';
import { syncStateSchema } from '@/domain/sync/sync-state';
import { epochReplySchema } from '@/domain/sync/user-document';
import type { AuthUser } from '@/services/auth/auth-service';
import type { KeyValueStorage } from '@/services/storage';
import { openLearnerStore, requireSaved, type LearnerStore } from '@/stores/learner-store';
import { clearLearner, clearProgress } from '@/stores/persistence/clear-storage';
import { restoreQueuedDocuments } from '@/stores/persistence/document-queue';
import { readValue } from '@/stores/persistence/read-values';
import { ACTIVE_ACCOUNT_KEY, createStorageKeys } from '@/stores/persistence/storage-keys';
import { copyGuestToAccount } from '@/stores/sync/guest-transfer';
import { pullChanges } from '@/stores/sync/pull-changes';
import type { SyncServices } from '@/stores/sync/sync-context';

/** Whose data the app shows. It is stored apart from the Firebase session, which can take a minute to restore. */
const activeAccountSchema = z.object({
  user: z.object({ uid: z.string(), email: z.string().nullable() }),
  /** The next step of moving the guest's data to this account, so that a restart resumes it. */
  guestTransferStep: z.enum(['copy', 'clear', 'done']),
});
type ActiveAccount = z.infer<typeof activeAccountSchema>;

export type ActiveLearner = { user: AuthUser | null; learnerStore: LearnerStore };

/** Null makes the guest active. */
export function saveActiveAccount(storage: KeyValueStorage, account: ActiveAccount | null): Promise<void> {
  return account
    ? storage.setItem(ACTIVE_ACCOUNT_KEY, JSON.stringify(account))
    : storage.removeItem(ACTIVE_ACCOUNT_KEY);
}

/** Opens the store of the active account, or the guest's, without the network. */
export async function openActiveLearner(services: SyncServices): Promise<ActiveLearner> {
  const { storage } = services;
  const account = await readValue(storage, ACTIVE_ACCOUNT_KEY, activeAccountSchema);
  const learnerStore = await openLearnerStore(services, account?.user.uid ?? null);
  if (account?.guestTransferStep === 'copy') {
    await copyGuestToAccount({ services, learnerStore, uid: account.user.uid });
    await saveActiveAccount(storage, { ...account, guestTransferStep: 'clear' });
  }
  if (account && account.guestTransferStep !== 'done') {
    await clearLearner(storage, createStorageKeys(null));
    await saveActiveAccount(storage, { ...account, guestTransferStep: 'done' });
  }
  if (account) {
    await restoreQueuedDocuments(storage, learnerStore);
  }
  return { user: account?.user ?? null, learnerStore };
}

/**
 * Creates the user document if there is none, and brings the account's local copy up to date. It leaves the guest
 * untouched, so a failure costs nothing. Resolves to whether a reset elsewhere discarded an earlier local copy.
 */
export async function downloadAccount(services: SyncServices, uid: string, guestSettings: Settings): Promise<boolean> {
  const keys = createStorageKeys(uid);
  const reply = await services.functions.call('mergeGuest', { uid, settings: guestSettings });
  const { progressEpoch } = epochReplySchema.parse(reply);
  const syncState = await readValue(services.storage, keys.getDocumentKey('syncState'), syncStateSchema);
  if ((syncState?.epoch ?? 0) !== progressEpoch) {
    await clearProgress(services.storage, keys, progressEpoch);
  }
  const learnerStore = await openLearnerStore(services, uid);
  try {
    const invalidation = await pullChanges({ services, learnerStore, uid });
    if (invalidation) {
      throw new Error(`Account "${uid}" was ${invalidation.kind} during the sign-in`);
    }
    await requireSaved(learnerStore);
  } finally {
    await learnerStore.close();
  }
  return syncState !== undefined && syncState.epoch !== progressEpoch;
}
