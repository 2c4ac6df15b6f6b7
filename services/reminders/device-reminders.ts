import { Mutex } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderService } from './reminder-service';

const CHANNEL_ID = 'daily-reminder';

/** Two interleaved replacements would leave the notifications of both. */
const scheduleMutex = new Mutex();

/** Local notifications only: no push token is ever requested. */
export const deviceReminders: ReminderService = {
  hasPermission,

  async requestPermission() {
    // Android 13 shows its prompt only once the app has a channel.
    await createChannel();
    const permission = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return permission.granted;
  },

  async schedule(reminders) {
    await scheduleMutex.acquire();
    try {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (reminders.length === 0 || !(await hasPermission())) {
        return;
      }
      await createChannel();
      for (const { time, title, body } of reminders) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body, sound: true },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
        });
      }
    } finally {
      scheduleMutex.release();
    }
  },
};

async function hasPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Daily reminder',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}
