import type { ReminderService } from '@/services/reminders/reminder-service';

let timer: ReturnType<typeof setTimeout> | undefined;

/** Shows the next reminder through the browser's Notification API, for as long as the tab stays open. */
export const browserReminders: ReminderService = {
  hasPermission: async () => Notification.permission === 'granted',
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  async schedule([reminder]) {
    clearTimeout(timer);
    if (reminder && Notification.permission === 'granted') {
      const { time, title, body } = reminder;
      timer = setTimeout(() => new Notification(title, { body }), time.getTime() - Date.now());
    }
  },
};
