import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { AccountActions } from '@/components/account/account-actions';
import { DeletionNotice } from '@/components/account/deletion-notice';
import { SignInRow } from '@/components/account/sign-in-row';
import { SyncRow } from '@/components/account/sync-row';
import { ListCard } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { ListRow } from '@/components/ui/list-row';
import { useSettings } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

export function AccountSection() {
  const navigation = useNavigation();
  const user = useStore(useStores().accountStore, (state) => state.user);
  const { displayName } = useSettings();
  return (
    <>
      <ListCard label="Account">
        {user ? (
          <ListRow
            title={displayName || 'Your account'}
            subtitle={user.email ?? undefined}
            leading={<Emblem character="我" />}
            onPress={() => navigation.navigate('Account')}
          />
        ) : (
          <SignInRow />
        )}
        {user && <SyncRow />}
      </ListCard>
      <DeletionNotice />
      <AccountActions />
    </>
  );
}
