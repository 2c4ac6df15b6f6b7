import { isEqual, pick } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isGoalMet } from '@/domain/learner/daily-stat';
import { getTodayTotal } from '@/domain/learner/today-stat';
import { buildReminders } from '@/domain/reminder/build-reminders';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/stores';

/** A change to another setting, such as each typed letter of a name, must not replace a month of notifications. */
const REMINDER_SETTING_KEYS = ['reminderMinuteOfDay', 'dailyGoalXp', 'studyPlan'] as const;

/** Keeps the scheduled notifications in step with the learner. It subscribes to the store, so it causes no render. */
export function useReminderSchedule(): void {
  const { reminders, getNow } = useServices();
  const { learnerStore } = useStores();

  useEffect(() => {
    let scheduledInputs: unknown;

    function updateSchedule(isForced: boolean): void {
      const { learner } = learnerStore.getState();
      const { settings } = learner;
      const now = getNow();
      const today = settings.reminderMinuteOfDay === null ? undefined : getTodayTotal(learner, now);
      const inputs = today && [today.date, isGoalMet(today), pick(settings, REMINDER_SETTING_KEYS)];
      if (isForced || !isEqual(inputs, scheduledInputs)) {
        scheduledInputs = inputs;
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
