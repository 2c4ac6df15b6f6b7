import { useState } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

import { AccountActionSheet, type AccountAction } from './account-action-sheet';
import { DeletionNotice } from './deletion-notice';

/** The rows that sign out, reset and delete, below the notice of a pending deletion. A guest can only reset. */
export function AccountActions() {
  const isSignedIn = useStores().learnerStore.accountId !== null;
  const isDeletionPending = useLearner((learner) => learner.account.deletionRequestedAt !== null);
  const [action, setAction] = useState<AccountAction>();
  return (
    <>
      <DeletionNotice />
      <ListCard>
        {isSignedIn && <ListRow title="Sign out" onPress={() => setAction('sign-out')} />}
        {isSignedIn && !isDeletionPending && (
          <ListRow title="Delete account" titleColor="danger" onPress={() => setAction('delete')} />
        )}
        <ListRow
          title={isSignedIn ? 'Reset my progress instead' : 'Reset my progress'}
          subtitle={isSignedIn ? 'Start over and keep your account.' : 'Start over and keep your settings.'}
          onPress={() => setAction('reset')}
        />
      </ListCard>
      {action && <AccountActionSheet action={action} onChangeAction={setAction} />}
    </>
  );
}
