import { useState } from 'react';
import { useStore } from 'zustand';

import { AccountActions } from '@/components/account/account-actions';
import { SignInRow } from '@/components/account/sign-in-row';
import { SyncRow } from '@/components/account/sync-row';
import { DetailPage } from '@/components/layout/detail-page';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useSettings } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

import { DisplayNameSheet } from '../components/display-name-sheet';
import { formatBreakableEmail } from '../format-breakable-email';

export function AccountScreen() {
  const user = useStore(useStores().accountStore, (state) => state.user);
  const { displayName } = useSettings();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <DetailPage title="Account">
      <ListCard>
        <ListRow
          title="Display name"
          value={displayName || 'Not set'}
          subtitle="Shown when you share your progress."
          onPress={() => setIsEditingName(true)}
        />
        {user?.email && <ListRow title="Email" subtitle={formatBreakableEmail(user.email)} />}
        {user ? <SyncRow /> : <SignInRow />}
      </ListCard>
      <AccountActions />
      {isEditingName && <DisplayNameSheet onClose={() => setIsEditingName(false)} />}
    </DetailPage>
  );
}
