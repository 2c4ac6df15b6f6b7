import { subHours } from 'date-fns';
import { range } from 'es-toolkit';

import { createAccount, createPhone, joinAccount, type SignedInPhone } from '@/dev/testing/emulator-phone';
import { createCard, createStat } from '@/dev/testing/fixtures';
import { answerWord, getLearner, getTotalXp, syncPhones } from '@/dev/testing/phone-actions';
import { DEFAULT_SETTINGS } from '@/domain/learner/settings';

import { firestore } from './admin';
import { eraseDueAccounts } from './erasure';
import { findAuthUser, getUserReference } from './user-data';

const GUEST_CARD = { ...createCard({ id: 'a', intervalDays: 6 }), updatedAt: 1 };
const CHUNK = { id: 'chunk', epoch: 0, collection: 'cards', records: [GUEST_CARD] };

async function listCollectionNames(uid: string): Promise<string[]> {
  return (await getUserReference(uid).listCollections()).map((collection) => collection.id).sort();
}

async function createStudiedAccount(): Promise<SignedInPhone> {
  const phone = await createAccount();
  ['a', 'b'].forEach((wordId) => answerWord(phone, wordId));
  await syncPhones(phone);
  await getUserReference(phone.uid).collection('quotas').doc('today').set({ count: 1 });
  return phone;
}

describe('input checks', () => {
  let phone: SignedInPhone;
  beforeAll(async () => {
    phone = await createAccount();
  });

  describe.each(['mergeGuest', 'resetProgress', 'requestDeletion', 'cancelDeletion'])('%s', (name) => {
    test('refuses a guest', () =>
      expect(createPhone().functions.call(name, {})).rejects.toMatchObject({ code: 'functions/unauthenticated' }));

    test('refuses an unknown field', () =>
      expect(phone.services.functions.call(name, { role: 'admin' })).rejects.toMatchObject({
        code: 'functions/invalid-argument',
      }));
  });

  test.each([
    ['201 records', { chunk: { ...CHUNK, records: range(201).map(() => GUEST_CARD) } }],
    ['a path as an id', { chunk: { ...CHUNK, records: [{ ...GUEST_CARD, id: 'a/b/c' }] } }],
    ['grades', { chunk: { ...CHUNK, collection: 'writingGrades' } }],
    [
      'grader XP',
      {
        chunk: {
          ...CHUNK,
          collection: 'dailyStats',
          records: [{ ...createStat('2027-01-11', { id: 'writing_a' }), updatedAt: 1 }],
        },
      },
    ],
    ['an oversized name', { settings: { ...DEFAULT_SETTINGS, displayName: 'x'.repeat(81) } }],
    ['a plan among the settings', { settings: { ...DEFAULT_SETTINGS, plan: 'paid' } }],
  ])('mergeGuest refuses %s', (_title, input) =>
    expect(phone.services.functions.call('mergeGuest', { uid: phone.uid, ...input })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    }),
  );

  test('mergeGuest refuses data that is bound to another account', () =>
    expect(phone.services.functions.call('mergeGuest', { uid: 'other', chunk: CHUNK })).rejects.toMatchObject({
      code: 'functions/permission-denied',
    }));
});

describe('mergeGuest', () => {
  test('a repeated chunk does not undo a later lapse', async () => {
    const phone = await createAccount();
    const sendChunk = () => phone.services.functions.call('mergeGuest', { uid: phone.uid, chunk: CHUNK });
    await sendChunk();
    await syncPhones(phone);
    answerWord(phone, 'a', false);
    await syncPhones(phone);

    await sendChunk();
    await syncPhones(phone);

    expect(getLearner(phone).cards.get('a')?.state).toBe('relearning');
  });

  test('ignores a chunk from before a reset', async () => {
    const { accountStore, services, uid } = await createAccount();
    await accountStore.resetProgress();

    await services.functions.call('mergeGuest', { uid, chunk: CHUNK });

    expect(await listCollectionNames(uid)).toEqual([]);
  });
});

describe('resetProgress', () => {
  test('deletes the progress and keeps the quota', async () => {
    const { accountStore, uid } = await createStudiedAccount();

    await accountStore.resetProgress();

    expect(await listCollectionNames(uid)).toEqual(['quotas']);
  });

  test('a repeat keeps the epoch and the progress made since', async () => {
    const phone = await createStudiedAccount();
    await phone.accountStore.resetProgress();
    answerWord(phone, 'a');
    await syncPhones(phone);

    expect(await phone.services.functions.call('resetProgress', { expectedEpoch: 0 })).toEqual({ progressEpoch: 1 });
    expect(getTotalXp(await joinAccount(phone.email))).toBe(10);
  });
});

describe('erasure', () => {
  /** Backdates the request instead of advancing the clock, which would erase the accounts of other tests. */
  async function createDeletedAccount(hoursAgo: number): Promise<SignedInPhone> {
    const phone = await createStudiedAccount();
    await firestore.collection('shareSlugs').doc(phone.uid).set({ uid: phone.uid });
    await getUserReference(phone.uid).update({ deletionRequestedAt: subHours(new Date(), hoursAgo).getTime() });
    return phone;
  }

  async function listRemains(uid: string): Promise<string[]> {
    const documents = await firestore.getAll(getUserReference(uid), firestore.collection('shareSlugs').doc(uid));
    const collectionNames = documents.filter((document) => document.exists).map((document) => document.ref.parent.id);
    return [...((await findAuthUser(uid)) ? ['auth'] : []), ...collectionNames, ...(await listCollectionNames(uid))];
  }

  const EVERYTHING = ['auth', 'users', 'shareSlugs', 'attempts', 'cards', 'dailyStats', 'quotas', 'streak'];

  test('erases nothing at 6 days 23 hours', async () => {
    const { uid } = await createDeletedAccount(167);

    await eraseDueAccounts(new Date());

    expect(await listRemains(uid)).toEqual(EVERYTHING);
  });

  test('erases nothing after "Keep my account"', async () => {
    const { uid, accountStore } = await createDeletedAccount(168);
    await accountStore.setDeletionRequested(false);

    await eraseDueAccounts(new Date());

    expect(await listRemains(uid)).toEqual(EVERYTHING);
  });

  test('finishes an interrupted erasure on the next run', async () => {
    const { uid, accountStore } = await createDeletedAccount(168);
    jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(eraseDueAccounts(new Date())).rejects.toThrow('Erasing 1 of');
    await expect(accountStore.setDeletionRequested(false)).rejects.toMatchObject({
      code: 'functions/failed-precondition',
    });

    await eraseDueAccounts(new Date());

    expect(await listRemains(uid)).toEqual([]);
  });

  test('a token that outlives its account cannot create it again', async () => {
    const { services, uid } = await createDeletedAccount(168);
    await eraseDueAccounts(new Date());

    await expect(services.functions.call('mergeGuest', { uid, settings: DEFAULT_SETTINGS })).rejects.toMatchObject({
      code: 'functions/failed-precondition',
    });
    expect(await listRemains(uid)).toEqual([]);
  });

  test('a phone that pushes to an erased account becomes a clean guest', async () => {
    const phone = await createDeletedAccount(168);
    const { services, uid } = phone;
    await eraseDueAccounts(new Date());

    answerWord(phone, 'c');
    await phone.accountStore.getState().syncStore.requestPush();

    expect(await listRemains(uid)).toEqual([]);
    expect(phone.accountStore.getState()).toMatchObject({ user: null, notice: 'erased' });
    expect([...services.storage.values.keys()].filter((key) => key.includes(uid))).toEqual([]);
  });
});
