import { format } from 'date-fns';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { DELETION_DELAY_MS } from '@/domain/sync/user-document';
import { useLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

import { AccountRequestBanner } from './account-request-banner';
import { useAccountRequest } from './use-account-request';

export function formatDeletionDate(requestedAt: number): string {
  return format(requestedAt + DELETION_DELAY_MS, 'd\u00a0MMM\u00a0yyyy');
}

/** Shows the date of a pending deletion, with the way to cancel it. */
export function DeletionNotice() {
  const { accountStore } = useStores();
  const requestedAt = useLearner((learner) => learner.account.deletionRequestedAt);
  const { sendRequest, status } = useAccountRequest(() => accountStore.setDeletionRequested(false), true);
  if (requestedAt === null) {
    return null;
  }
  return (
    <View className="gap-3 rounded-card bg-danger-soft p-4">
      <View role="alert" className="flex-row gap-2.5">
        <Icon name="time-outline" size={22} color="danger" />
        <Text variant="bodyBold" color="danger" className="flex-1">
          Your account will be deleted on {formatDeletionDate(requestedAt)}.
        </Text>
      </View>
      <Button
        label="Keep my account"
        variant="secondary"
        onPress={sendRequest}
        isLoading={status === 'pending'}
        isDisabled={status === 'offline'}
      />
      <AccountRequestBanner status={status} />
    </View>
  );
}
