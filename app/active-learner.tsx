import { useStore, type StoreApi } from 'zustand';

import { OverlayTracker } from '@/components/layout/overlay-tracking';
import { AccountNoticeBanner } from '@/features/auth/components/account-notice-banner';
import { useAuthEvents } from '@/features/auth/hooks/use-auth-events';
import { useSyncSchedule } from '@/stores/hooks/use-sync-schedule';
import { StoresContext, type Stores } from '@/stores/stores';

import { ErrorBoundary } from './error-boundary';
import { LearnerApp } from './learner-app';
import { RecoveryScreen } from './recovery-screen';

/** Mounts the app afresh for each learner, so that no screen's state crosses accounts or survives a reset. */
export function ActiveLearner({ currentStores }: { currentStores: StoreApi<Stores> }) {
  const stores = useStore(currentStores);
  const hasOpenFailed = useStore(stores.accountStore, (state) => state.hasOpenFailed);
  useAuthEvents(stores);
  useSyncSchedule(stores);
  if (hasOpenFailed) {
    return <RecoveryScreen onRetry={stores.accountStore.reopen} />;
  }
  return (
    <StoresContext value={stores}>
      <OverlayTracker>
        <ErrorBoundary key={stores.learnerStore.getState().learner.replicaId} stores={stores}>
          <LearnerApp />
          <AccountNoticeBanner />
        </ErrorBoundary>
      </OverlayTracker>
    </StoresContext>
  );
}
