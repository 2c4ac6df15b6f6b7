import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { formatDeletionDate } from '@/components/account/deletion-notice';
import { SignInRow } from '@/components/account/sign-in-row';
import { SyncRow } from '@/components/account/sync-row';
import { ListCard } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useLearner, useSettings } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

export function AccountCard() {
  const navigation = useNavigation();
  const user = useStore(useStores().accountStore, (state) => state.user);
  const { displayName } = useSettings();
  const requestedAt = useLearner((learner) => learner.account.deletionRequestedAt);
  const deletionText = requestedAt === null ? undefined : `To be deleted on ${formatDeletionDate(requestedAt)}`;
  return (
    <ListCard label="Account">
      {user ? (
        <ListRow
          title={displayName || 'Your account'}
          statusText={[user.email, deletionText].filter(Boolean).join(', ')}
          leading={<Emblem character="我" />}
          onPress={() => navigation.navigate('Account')}
        >
          {user.email && (
            <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
              {user.email}
            </Text>
          )}
          {deletionText && (
            <Text variant="captionBold" color="danger">
              {deletionText}
            </Text>
          )}
        </ListRow>
      ) : (
        <SignInRow />
      )}
      {user && <SyncRow />}
    </ListCard>
  );
}
