import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/stores/hooks/use-is-online';
import { useStores } from '@/stores/stores';

/** A guest's answers never leave the phone, so only a signed-in learner sees it. */
export function OfflineBanner() {
  const isOnline = useIsOnline();
  const isGuest = useStores().learnerStore.accountId === null;
  if (isOnline || isGuest) {
    return null;
  }
  return <Banner icon="cloud-offline-outline" message="Offline. Your answers are saved here." />;
}
