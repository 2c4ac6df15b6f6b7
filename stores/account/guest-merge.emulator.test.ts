import { range } from 'es-toolkit';

import { createAccount, createUniqueEmail, joinAccount, openPhone, signIn, signUp } from '@/dev/testing/emulator-phone';
import { createCard, createStat } from '@/dev/testing/fixtures';
import { answerWord, getLearner, getStores, getTotalXp, listRemoteIds, syncPhones } from '@/dev/testing/phone-actions';
import { isGoalMet, sumStatsByDate } from '@/domain/learner/daily-stat';
import { DEFAULT_SETTINGS } from '@/domain/learner/settings';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('moves the settings, the placement and all progress into a new account', async () => {
  const phone = await openPhone();
  const email = createUniqueEmail();
  getStores(phone).learnerStore.changeSettings({ isOnboarded: true, currentLevel: 3 });
  getStores(phone).learnerStore.edit({
    placements: [{ id: 'p', recommendedLevel: 3, perSection: {}, createdAt: 1 }],
  });
  range(250).forEach((index) => answerWord(phone, `word-${index}`));

  await signUp(phone, email);
  await syncPhones(phone);

  const second = await joinAccount(email);
  expect(getTotalXp(second)).toBe(2_500);
  expect(getLearner(second).settings.currentLevel).toBe(3);
  expect(getLearner(second).placements.has('p')).toBe(true);
  expect(await listRemoteIds(second, 'attempts')).toHaveLength(250);
  expect([...phone.services.storage.values.keys()].filter((key) => key.includes('guest'))).toEqual([]);
});

test("adds XP, keeps the longer interval and keeps an existing account's settings", async () => {
  const createCards = (...intervals: number[]) =>
    intervals.map((intervalDays, index) => createCard({ id: `${index}`, intervalDays }));
  const first = await createAccount({
    settings: { currentLevel: 4 },
    cards: createCards(15, 1),
    dailyStats: [createStat('2027-01-11', { xp: 30 })],
  });
  const phone = await openPhone();
  getStores(phone).learnerStore.changeSettings({ isOnboarded: true, currentLevel: 2 });
  getStores(phone).learnerStore.edit({ cards: createCards(6, 6) });
  answerWord(phone, 'a');

  await signIn(phone, first.email);
  await syncPhones(phone, first);

  for (const device of [phone, first]) {
    const { cards, settings } = getLearner(device);
    expect([
      getTotalXp(device),
      settings.currentLevel,
      cards.get('0')?.intervalDays,
      cards.get('1')?.intervalDays,
    ]).toEqual([40, 4, 15, 6]);
  }
});

test("gives an account without a study plan the guest's, on every device", async () => {
  const studyPlan = { examDate: '2027-03-20', level: 1, acceptedOn: '2027-01-10', remainingWordCount: 300 } as const;
  const first = await createAccount();
  const phone = await openPhone();
  getStores(phone).learnerStore.changeSettings({ isOnboarded: true, studyPlan, newWordsPerDay: 8 });

  await signIn(phone, first.email);
  await syncPhones(phone, first);

  for (const device of [phone, first]) {
    expect(getLearner(device).settings).toMatchObject({ studyPlan, newWordsPerDay: 8 });
  }
});

test("meets today's goal with the account's lower one", async () => {
  const { email } = await createAccount({
    documents: {
      settings: { ...DEFAULT_SETTINGS, isOnboarded: true, dailyGoalXp: 10 },
      unsentSettingNames: ['isOnboarded', 'dailyGoalXp'],
    },
  });
  const phone = await openPhone();
  answerWord(phone, 'a');

  await signIn(phone, email);

  expect(isGoalMet(sumStatsByDate(getLearner(phone).dailyStats.getAll()).get('2027-01-11'))).toBe(true);
});

test('shows and keeps the progress while the upload fails, and sends it later', async () => {
  const phone = await openPhone();
  answerWord(phone, 'a');
  await signUp(phone);
  jest.spyOn(phone.services.functions, 'call').mockRejectedValueOnce(new Error('Outage'));

  await syncPhones(phone);
  expect([getStores(phone).syncStore.getState().status, getTotalXp(phone)]).toEqual(['failed', 10]);
  await syncPhones(phone);

  expect(await listRemoteIds(phone, 'cards')).toEqual(['a']);
});

test("keeps a review that is made while the upload fails over the guest's longer interval", async () => {
  const phone = await openPhone();
  getStores(phone).learnerStore.edit({ cards: [createCard({ id: 'a', intervalDays: 15, state: 'review' })] });
  await signUp(phone);
  jest.spyOn(phone.services.functions, 'call').mockRejectedValueOnce(new Error('Outage'));

  answerWord(phone, 'a', false);
  await syncPhones(phone, phone);

  expect(getLearner(phone).cards.get('a')).toMatchObject({ state: 'relearning', lapses: 1 });
  expect(getStores(phone).syncStore.getState().status).toBe('synced');
});

test('keeps an ungraded answer and a draft through the sign-in, a pull and a sign-out', async () => {
  const phone = await openPhone();
  const email = createUniqueEmail();
  const submission = { id: 'w', exerciseId: 'e', text: '你好', mode: 'practice', durationMs: 1 } as const;
  const writingGrades = [{ ...submission, submittedAt: 1, submittedOn: '2027-01-11', status: 'pending' as const }];
  getStores(phone).learnerStore.edit({ writingGrades, documents: { drafts: { e: '草稿' } } });

  await signUp(phone, email);
  await syncPhones(phone);
  await phone.accountStore.signOut();
  expect([getLearner(phone).writingGrades.has('w'), getLearner(phone).drafts]).toEqual([false, {}]);
  await signIn(phone, email);

  expect([getLearner(phone).writingGrades.get('w')?.status, getLearner(phone).drafts]).toEqual([
    'pending',
    { e: '草稿' },
  ]);
  expect(await listRemoteIds(phone, 'writingGrades')).toEqual([]);
});
