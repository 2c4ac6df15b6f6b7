import { addDays, set } from 'date-fns';
import { range } from 'es-toolkit';

import { formatLevel } from '@/domain/content/level';
import type { Settings } from '@/domain/learner/settings';
import { countDaysLeft } from '@/domain/study-plan/study-plan';
import { formatCount } from '@/domain/text/format';

/** A repeating notification cannot skip a day, so each day has its own. iOS keeps at most 64. */
const SCHEDULED_DAY_COUNT = 30;

export type Reminder = { time: Date; title: string; body: string };

/** Returns the notifications of the coming days, without today's once its goal is met or its time has passed. */
export function buildReminders(settings: Settings, isTodayGoalMet: boolean, now: Date): Reminder[] {
  const { reminderMinuteOfDay } = settings;
  if (reminderMinuteOfDay === null) {
    return [];
  }
  return range(isTodayGoalMet ? 1 : 0, SCHEDULED_DAY_COUNT)
    .map((dayOffset) => setMinuteOfDay(addDays(now, dayOffset), reminderMinuteOfDay))
    .filter((time) => time > now)
    .map((time) => ({ time, ...describeReminder(settings, time) }));
}

/** Sets the wall-clock time, which a change to daylight saving time does not shift. */
export function setMinuteOfDay(day: Date, minuteOfDay: number): Date {
  return set(day, { hours: 0, minutes: minuteOfDay, seconds: 0, milliseconds: 0 });
}

export function describeReminder({ studyPlan, dailyGoalXp }: Settings, time: Date): Omit<Reminder, 'time'> {
  const daysLeft = studyPlan ? countDaysLeft(studyPlan.examDate, time) : 0;
  return {
    title:
      studyPlan && daysLeft > 0
        ? `${formatCount(daysLeft, 'day')} to your ${formatLevel(studyPlan.level)} exam`
        : 'Time for some Chinese',
    body: `Today's episode is ready. Earn ${dailyGoalXp} XP to meet your goal.`,
  };
}
