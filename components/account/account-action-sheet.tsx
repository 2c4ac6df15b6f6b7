import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { DELETION_DELAY_DAYS } from '@/domain/sync/user-document';
import { useIsOnline } from '@/stores/hooks/use-is-online';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

import { AccountRequestBanner } from './account-request-banner';
import { formatDeletionDate } from './deletion-notice';
import { useAccountRequest } from './use-account-request';

export type AccountAction = 'sign-out' | 'reset' | 'delete';

/** `onChangeAction(undefined)` closes the sheet. */
type AccountActionSheetProps = { action: AccountAction; onChangeAction: (action: AccountAction | undefined) => void };

/** Names what an action loses, and stays open until the action has succeeded. */
export function AccountActionSheet({ action, onChangeAction }: AccountActionSheetProps) {
  const now = useNow();
  const isOnline = useIsOnline();
  const { accountStore, learnerStore, syncStore } = useStores();
  const isSynced = useStore(syncStore, (state) => state.status === 'synced');
  const isSignedIn = learnerStore.accountId !== null;
  const close = () => onChangeAction(undefined);
  const { title, message, confirmLabel, request } = {
    'sign-out': {
      title: 'Sign out?',
      message: isSynced
        ? 'Your progress is backed up. This phone goes back to a new guest until you sign in again.'
        : 'Some changes may not be backed up yet. They stay on this phone and are sent when you sign in here again.',
      confirmLabel: 'Sign out',
      request: accountStore.signOut,
    },
    reset: {
      title: 'Reset your progress?',
      message: `Your streak, XP, word reviews, path, study plan, milestones, writing and mock results are erased ${isSignedIn ? 'on all your devices. Your account and settings stay' : 'from this phone. Your settings stay'}. This can't be undone.`,
      confirmLabel: 'Reset progress',
      request: accountStore.resetProgress,
    },
    delete: {
      title: 'Delete your account?',
      message: `Your account, your profile link and all your progress are erased for good on ${formatDeletionDate(now.getTime())}. You have ${DELETION_DELAY_DAYS} days to change your mind.`,
      confirmLabel: 'Delete account',
      request: () => accountStore.setDeletionRequested(true).then(close),
    },
  }[action];
  const { sendRequest, status, clearError } = useAccountRequest(request, isSignedIn && action !== 'sign-out');
  const isPending = status === 'pending';
  return (
    <Sheet title={title} onClose={close}>
      <Text color="textMuted">{message}</Text>
      {action === 'sign-out' && !isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message="You're offline. You can't get back to your progress until you reconnect and sign in."
        />
      )}
      <AccountRequestBanner status={status} />
      <Button
        label={confirmLabel}
        variant={action === 'sign-out' ? 'primary' : 'danger'}
        onPress={sendRequest}
        isLoading={isPending}
        isDisabled={status === 'offline'}
      />
      {action === 'delete' && (
        <Button
          label="Reset my progress instead"
          variant="secondary"
          isDisabled={isPending}
          onPress={() => {
            clearError();
            onChangeAction('reset');
          }}
        />
      )}
      <Button
        label="Cancel"
        variant={action === 'delete' ? 'plain' : 'secondary'}
        isDisabled={isPending}
        onPress={close}
      />
    </Sheet>
  );
}
