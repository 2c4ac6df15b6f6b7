import { useState } from 'react';

import { useServices } from '@/services/services';

const OFFLINE_MESSAGE = "You're offline. This needs a connection.";
const FAILURE_MESSAGE = "That didn't go through. Try again in a moment.";

/** Runs a change to the account, and reports its progress and its failure in the learner's words. */
export function useAccountRequest(request: () => Promise<void>, requiresNetwork: boolean) {
  const { network } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendRequest(): Promise<void> {
    if (requiresNetwork && !network.isOnline()) {
      setErrorMessage(OFFLINE_MESSAGE);
      return;
    }
    setErrorMessage(undefined);
    setIsPending(true);
    try {
      await request();
    } catch (error) {
      console.warn('An account request failed', error);
      setErrorMessage(FAILURE_MESSAGE);
    } finally {
      setIsPending(false);
    }
  }

  return { sendRequest, isPending, errorMessage, clearError: () => setErrorMessage(undefined) };
}
