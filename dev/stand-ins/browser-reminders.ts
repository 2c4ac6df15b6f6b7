import type { ReminderService } from '@/services/reminders/reminder-service';

export const browserReminders = {} as ReminderService;
