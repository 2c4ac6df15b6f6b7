import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/services/services';
import type { Stores } from '@/stores/stores';

/** Follows the Firebase session, and opens the sign-in screen when a guest arrives through an email link. */
export function useAuthEvents({ accountStore, modalStore }: Stores): void {
  const { auth, subscribeToLinks } = useServices();
  const signInLink = useStore(accountStore, (state) => state.signInLink);

  useEffect(
    () =>
      auth.subscribe(() => {
        void accountStore.followAuthUser();
      }),
    [auth, accountStore],
  );

  useEffect(
    () =>
      subscribeToLinks((url) => {
        if (auth.isSignInLink(url) && accountStore.getState().user === null) {
          accountStore.setState({ signInLink: url });
        }
      }),
    [auth, subscribeToLinks, accountStore],
  );

  useEffect(() => {
    if (signInLink !== null) {
      modalStore.open({ name: 'sign-in' });
    }
  }, [signInLink, modalStore]);
}
