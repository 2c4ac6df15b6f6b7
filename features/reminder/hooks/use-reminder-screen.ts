import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { isGoalMet } from '@/domain/learner/daily-stat';
import { getTodayTotal } from '@/domain/learner/today-stat';
import { buildReminders, describeReminder } from '@/domain/reminder/build-reminders';
import { useServices } from '@/services/services';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

const DEFAULT_MINUTE_OF_DAY = 19 * 60;

/** `missing` can still be asked for; `refused` was asked for, so only the system's settings can change it. */
type Permission = 'granted' | 'missing' | 'refused';

export type ReminderScreenState = ReturnType<typeof useReminderScreen>;

export function useReminderScreen() {
  const { reminders } = useServices();
  const { changeSettings } = useStores().learnerStore;
  const learner = useScreenLearner();
  const now = useNow();
  const { settings } = learner;
  const isOn = settings.reminderMinuteOfDay !== null;
  const [draftMinuteOfDay, setDraftMinuteOfDay] = useState(DEFAULT_MINUTE_OF_DAY);
  const [permission, setPermission] = useState<Permission>('granted');
  const minuteOfDay = settings.reminderMinuteOfDay ?? draftMinuteOfDay;
  const isTodayGoalMet = isGoalMet(getTodayTotal(learner, now));
  const [nextReminder] = buildReminders(settings, isTodayGoalMet, now);

  useFocusEffect(
    useCallback(() => {
      const checkPermission = () =>
        reminders.hasPermission().then(
          (isGranted) =>
            setPermission((previous) => (isGranted ? 'granted' : previous === 'refused' ? previous : 'missing')),
          (error) => console.warn('Reading the notification permission failed', error),
        );
      void checkPermission();
      const subscription = AppState.addEventListener('change', checkPermission);
      return () => subscription.remove();
    }, [reminders]),
  );

  async function turnOn(): Promise<void> {
    const isGranted = await reminders.requestPermission().catch((error) => {
      console.warn('Requesting the notification permission failed', error);
      return false;
    });
    setPermission(isGranted ? 'granted' : 'refused');
    if (isGranted) {
      changeSettings({ reminderMinuteOfDay: minuteOfDay });
    }
  }

  function turnOff(): void {
    setDraftMinuteOfDay(minuteOfDay);
    changeSettings({ reminderMinuteOfDay: null });
  }

  return {
    now,
    isOn,
    permission,
    minuteOfDay,
    isTodayGoalMet,
    nextTime: permission === 'granted' ? nextReminder?.time : undefined,
    preview: nextReminder ?? describeReminder(settings, now),
    turnOn,
    turnOff,
    changeTime: (value: number) => (isOn ? changeSettings({ reminderMinuteOfDay: value }) : setDraftMinuteOfDay(value)),
  };
}
