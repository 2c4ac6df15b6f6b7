import { MONTHS_OF_HISTORY, simulateLearner } from '@/dev/seed/simulate-learner';
import { createContent } from '@/domain/content/content';
import type { Services } from '@/services/services';
import { openActiveLearner } from '@/stores/account/active-account';
import { openLearnerStore, requireSaved } from '@/stores/learner-store';
import { clearLearner } from '@/stores/persistence/clear-storage';
import { createStorageKeys } from '@/stores/persistence/storage-keys';

export async function loadHistory(services: Services): Promise<void> {
  if ((await openActiveLearner(services)).user) {
    throw new Error('Sign out first. Signing in afterward merges the history into the account.');
  }
  await clearLearner(services.storage, createStorageKeys(null));
  const learnerStore = await openLearnerStore(services, null);
  learnerStore.edit(simulateLearner(MONTHS_OF_HISTORY, createContent(services.bundledContent), services.getNow()));
  await requireSaved(learnerStore);
}

export async function eraseDevice({ auth, storage }: Services): Promise<void> {
  await auth.signOut();
  await storage.multiRemove([...(await storage.getAllKeys())]);
}
