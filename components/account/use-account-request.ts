import { useState } from 'react';

import { useIsOnline } from '@/stores/hooks/use-is-online';

export type AccountRequestStatus = 'idle' | 'pending' | 'failed' | 'offline';

/** Runs a change to the account and reports its status, which is `offline` only when it `requiresNetwork`. */
export function useAccountRequest(request: () => Promise<void>, requiresNetwork: boolean) {
  const isOnline = useIsOnline();
  const [requestStatus, setRequestStatus] = useState<AccountRequestStatus>('idle');
  const status = requiresNetwork && !isOnline && requestStatus !== 'pending' ? 'offline' : requestStatus;

  async function sendRequest(): Promise<void> {
    setRequestStatus('pending');
    try {
      await request();
      setRequestStatus('idle');
    } catch (error) {
      console.warn('An account request failed', error);
      setRequestStatus('failed');
    }
  }

  return { sendRequest, status, clearError: () => setRequestStatus('idle') };
}
