import type { ReminderService } from './reminder-service';

export const deviceReminders = {} as ReminderService;
