import { format } from 'date-fns';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/learner/settings';

import { buildReminders } from './build-reminders';

const SETTINGS: Settings = { ...DEFAULT_SETTINGS, reminderMinuteOfDay: 19 * 60 + 30 };
const MORNING = new Date('2027-03-27T09:00:00');

function listTimes(isTodayGoalMet: boolean, now: Date): string[] {
  return buildReminders(SETTINGS, isTodayGoalMet, now).map(({ time }) => format(time, 'MM-dd HH:mm'));
}

test('schedules nothing by default', () => {
  expect(buildReminders(DEFAULT_SETTINGS, false, MORNING)).toEqual([]);
});

test('keeps the wall-clock time across a clock change', () => {
  expect(listTimes(false, MORNING).slice(0, 3)).toEqual(['03-27 19:30', '03-28 19:30', '03-29 19:30']);
});

test('skips a day whose goal is met', () => {
  expect(listTimes(true, MORNING)[0]).toBe('03-28 19:30');
});

test('starts tomorrow once the time has passed', () => {
  expect(listTimes(false, new Date('2027-03-27T19:30:00'))[0]).toBe('03-28 19:30');
});

test('counts down to the exam until its day', () => {
  const studyPlan = { examDate: '2027-03-29', level: 4 as const, acceptedOn: '2027-01-11', remainingWordCount: 0 };

  const titles = buildReminders({ ...SETTINGS, studyPlan }, false, MORNING).map(({ title }) => title);

  expect(titles.slice(0, 3)).toEqual([
    '2 days to your HSK 4 exam',
    '1 day to your HSK 4 exam',
    'Time for some Chinese',
  ]);
});
