import { DEFAULT_SETTINGS, type Settings } from '@/domain/learner/settings';

import { pickGuestSettings } from './guest-merge';

const ACCOUNT: Settings = { ...DEFAULT_SETTINGS, isOnboarded: true, currentLevel: 4 };

test("takes the guest's reminder when the account has none", () => {
  const guest: Settings = { ...ACCOUNT, currentLevel: 2, reminderMinuteOfDay: 0 };

  expect(pickGuestSettings(ACCOUNT, guest)).toEqual({ reminderMinuteOfDay: 0 });
});

test("keeps the account's own study plan", () => {
  const studyPlan = { examDate: '2027-03-20', level: 4, acceptedOn: '2027-01-10', remainingWordCount: 900 } as const;
  const guest: Settings = { ...ACCOUNT, studyPlan: { ...studyPlan, examDate: '2027-05-15' }, newWordsPerDay: 8 };

  expect(pickGuestSettings({ ...ACCOUNT, studyPlan }, guest)).toEqual({});
});
