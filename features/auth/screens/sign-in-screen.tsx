import { useStore } from 'zustand';

import { Page } from '@/components/layout/page';
import { PageHeader } from '@/components/layout/page-header';
import { EmptyState } from '@/components/ui/empty-state';
import { useStores } from '@/stores/stores';

import { SignInView } from '../components/sign-in-view';
import { useSignInScreen } from '../hooks/use-sign-in-screen';

export function SignInScreen() {
  const state = useSignInScreen();
  const user = useStore(useStores().accountStore, (account) => account.user);
  if (user) {
    return (
      <Page header={<PageHeader exit="close" onExit={state.close} />}>
        <EmptyState
          character="好"
          title="You're signed in"
          message="Take the placement test or choose a level to start studying."
          action={{ label: 'Continue', onPress: state.close }}
        />
      </Page>
    );
  }
  return <SignInView {...state} />;
}
