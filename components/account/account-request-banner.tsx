import { Banner } from '@/components/ui/banner';

import type { AccountRequestStatus } from './use-account-request';

export function AccountRequestBanner({ status }: { status: AccountRequestStatus }) {
  if (status === 'offline') {
    return <Banner icon="cloud-offline-outline" message="You're offline. This needs a connection." />;
  }
  if (status === 'failed') {
    return <Banner tone="danger" icon="alert-circle" message="That didn't go through. Try again in a moment." />;
  }
  return null;
}
