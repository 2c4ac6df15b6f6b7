import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isGoalMet } from '@/domain/learner/daily-stat';
import type { Settings } from '@/domain/learner/settings';
import { getTodayTotal } from '@/domain/learner/today-stat';
import { buildReminders } from '@/domain/reminder/build-reminders';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/stores';

/** Keeps the scheduled notifications in step with the learner. It subscribes to the store, so it causes no render. */
export function useReminderSchedule(): void {
  const { reminders, getNow } = useServices();
  const { learnerStore } = useStores();

  useEffect(() => {
    let scheduledSettings: Settings | undefined;
    let scheduledDay: { date: string; isGoalMet: boolean } | undefined;

    function updateSchedule(isForced: boolean): void {
      const { learner } = learnerStore.getState();
      const { settings } = learner;
      const now = getNow();
      const today = settings.reminderMinuteOfDay === null ? undefined : getTodayTotal(learner, now);
      const day = today && { date: today.date, isGoalMet: isGoalMet(today) };
      if (isForced || settings !== scheduledSettings || !isEqual(day, scheduledDay)) {
        scheduledSettings = settings;
        scheduledDay = day;
        reminders
          .schedule(buildReminders(settings, isGoalMet(today), now))
          .catch((error) => console.warn('Scheduling the reminders failed', error));
      }
    }

    updateSchedule(true);
    const unsubscribe = learnerStore.subscribe(() => updateSchedule(false));
    // The permission and the time zone can change while the app is in the background.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && updateSchedule(true));
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [getNow, learnerStore, reminders]);
}
