import { useEffect } from 'react';

import { useServices } from '@/services/services';
import { useIsOnline } from '@/stores/hooks/use-is-online';
import { useLearner } from '@/stores/hooks/use-learner';

import { setProfileSharing } from '../set-profile-sharing';

/** Sends the phone's time zone at launch and on reconnect, so that the share page follows a learner who travels. */
export function useShareTimeZone(): void {
  const { functions } = useServices();
  const hasLink = useLearner((learner) => learner.account.shareSlug !== null);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (hasLink && isOnline) {
      setProfileSharing(functions).catch((error) => console.warn('Updating the time zone of the link failed', error));
    }
  }, [functions, hasLink, isOnline]);
}
