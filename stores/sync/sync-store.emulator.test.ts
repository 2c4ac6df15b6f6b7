import { createAccount, joinAccount, type SignedInPhone } from '@/dev/testing/emulator-phone';
import { createCard, createStat } from '@/dev/testing/fixtures';
import { answerWord, getLearner, getTotalXp, listRemoteIds, syncPhones } from '@/dev/testing/phone-actions';

async function createTwoPhones(): Promise<[SignedInPhone, SignedInPhone]> {
  const first = await createAccount();
  return [first, await joinAccount(first.email)];
}

const getStores = (phone: SignedInPhone) => phone.accountStore.getState();
const getStatus = (phone: SignedInPhone) => getStores(phone).syncStore.getState().status;

test('two offline phones earn 30 and 20 XP on one day, and both end at 50 with every review', async () => {
  const [first, second] = await createTwoPhones();
  ['a', 'b', 'c'].forEach((wordId) => answerWord(first, wordId));
  ['d', 'e'].forEach((wordId) => answerWord(second, wordId));

  await syncPhones(first, second, first);

  expect([first, second].map(getTotalXp)).toEqual([50, 50]);
  expect([first, second].map((phone) => getLearner(phone).cards.getAll().length)).toEqual([5, 5]);
  expect(await listRemoteIds(first, 'attempts')).toHaveLength(5);
  expect(await listRemoteIds(first, 'streak')).toEqual(['current']);
});

test('keeps settings that two phones changed in different fields', async () => {
  const [first, second] = await createTwoPhones();
  getStores(first).learnerStore.changeSettings({ theme: 'dark' });
  getStores(second).learnerStore.changeSettings({ reminderMinuteOfDay: 480 });

  await syncPhones(first, second, first);

  expect(getLearner(first).settings).toMatchObject({ theme: 'dark', reminderMinuteOfDay: 480 });
  expect(getLearner(second).settings).toEqual(getLearner(first).settings);
});

test('counts a checkpoint passed on two phones once, on the earlier date, even without a pull', async () => {
  const [first, second] = await createTwoPhones();
  second.services.setNow(new Date('2027-01-12T09:00:00'));
  getStores(first).learnerStore.edit({ dailyStats: [createStat('2027-01-11', { id: 'checkpoint_a', xp: 50 })] });
  getStores(second).learnerStore.edit({ dailyStats: [createStat('2027-01-12', { id: 'checkpoint_a', xp: 50 })] });

  await getStores(first).syncStore.requestPush();
  await getStores(second).syncStore.requestPush();

  expect(getLearner(second).dailyStats.getAll()).toMatchObject([{ date: '2027-01-11', xp: 50 }]);
  expect(getStatus(second)).toBe('synced');
});

test('a refused document blocks no other, and stays queued', async () => {
  const phone = await createAccount();

  getStores(phone).learnerStore.edit({ cards: [createCard({ id: 'valid' }), createCard({ id: 'invalid', ease: 0 })] });
  await syncPhones(phone);

  expect(await listRemoteIds(phone, 'cards')).toEqual(['valid']);
  expect(getLearner(phone).cards.get('invalid')?.isUnsent).toBe(true);
  expect(getStatus(phone)).toBe('failed');
});

test('a review that is made while its card is being sent stays queued', async () => {
  const phone = await createAccount();
  const { writeRecords } = phone.services.remoteDatabase;
  jest.spyOn(phone.services.remoteDatabase, 'writeRecords').mockImplementationOnce((request) => {
    answerWord(phone, 'a', false);
    return writeRecords(request);
  });

  answerWord(phone, 'a');
  await syncPhones(phone);

  expect(getLearner(phone).cards.get('a')).toMatchObject({ lapses: 1, isUnsent: true });
  expect(getStatus(phone)).toBe('waiting');
});

test('removes attempts from the phone once the server has them', async () => {
  const phone = await createAccount();

  answerWord(phone, 'a');
  await syncPhones(phone);

  expect([...phone.services.storage.values.keys()].filter((key) => key.includes('/attempts/'))).toEqual([]);
});

test.each(['requestSync', 'requestPush'] as const)(
  '%s brings nothing back from a phone that missed a reset',
  async (request) => {
    const [first, second] = await createTwoPhones();
    answerWord(first, 'a');
    await syncPhones(first, second);
    answerWord(second, 'b');

    await first.accountStore.resetProgress();
    await getStores(second).syncStore[request]();
    await syncPhones(second, first);

    expect([first, second].map(getTotalXp)).toEqual([0, 0]);
    expect(getStores(second).notice).toBe('reset-elsewhere');
    expect(getLearner(second).settings.isOnboarded).toBe(true);
    expect(await listRemoteIds(first, 'attempts')).toEqual([]);
  },
);
