import type { Reminder } from '@/domain/reminder/build-reminders';

export type ReminderService = {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt where it still can, and resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  /** Replaces every scheduled local notification. */
  schedule: (reminders: Reminder[]) => Promise<void>;
};
