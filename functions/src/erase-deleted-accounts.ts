import { onSchedule } from 'firebase-functions/scheduler';

import { eraseDueAccounts } from './erasure';

export const eraseDeletedAccounts = onSchedule({ schedule: 'every 1 hours', timeoutSeconds: 540 }, () =>
  eraseDueAccounts(new Date()),
);
