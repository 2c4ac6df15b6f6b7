import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { ColorName } from '@/constants/theme';
import { useIsOnline } from '@/stores/hooks/use-is-online';
import { useStores } from '@/stores/stores';
import type { SyncStatus } from '@/stores/sync/sync-store';

const STATES: Record<SyncStatus | 'offline', { title: string; subtitle: string; icon: IconName; color: ColorName }> = {
  synced: { title: 'Synced', subtitle: 'Everything is backed up.', icon: 'cloud-done-outline', color: 'success' },
  syncing: { title: 'Syncing…', subtitle: 'You can keep studying.', icon: 'sync-outline', color: 'primary' },
  waiting: {
    title: 'Changes waiting',
    subtitle: "They'll be sent in a moment.",
    icon: 'cloud-upload-outline',
    color: 'primary',
  },
  offline: {
    title: 'Offline',
    subtitle: 'Your answers are saved here and sync when you reconnect.',
    icon: 'cloud-offline-outline',
    color: 'textMuted',
  },
  failed: {
    title: 'Sync failed',
    subtitle: 'Your answers are saved on this phone.',
    icon: 'alert-circle-outline',
    color: 'danger',
  },
};

export function SyncRow() {
  const { syncStore } = useStores();
  const syncStatus = useStore(syncStore, (state) => state.status);
  const status = useIsOnline() ? syncStatus : 'offline';
  const { title, subtitle, icon, color } = STATES[status];
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<Icon name={icon} size={24} color={color} />}
      trailing={
        status === 'failed' && (
          <Button label="Retry" variant="plain" className="-mr-4" onPress={syncStore.requestSync} />
        )
      }
    />
  );
}
