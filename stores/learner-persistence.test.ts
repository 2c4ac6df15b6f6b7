import { range } from 'es-toolkit';

import { createCard, createStat } from '@/dev/testing/fixtures';
import { createTestServices } from '@/dev/testing/test-services';
import type { Edits } from '@/domain/learner/learner';

import { openLearnerStore } from './learner-store';

const ANSWER_EDITS: Edits = {
  cards: [createCard({ id: 'second' })],
  dailyStats: [createStat('2027-01-11', { xp: 10 })],
};

async function openStoreWithOneCard() {
  const services = createTestServices();
  const store = await openLearnerStore(services, null);
  store.edit({ cards: [createCard({ id: 'first' })] });
  await store.flush();
  return { services, store, reopen: async () => (await openLearnerStore(services, null)).getState().learner };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('keeps an edit across a restart, marked unsent', async () => {
  const { reopen } = await openStoreWithOneCard();

  expect((await reopen()).cards.get('first')?.isUnsent).toBe(true);
});

test('shows no guest record to an account', async () => {
  const { services } = await openStoreWithOneCard();

  expect((await openLearnerStore(services, 'uid')).getState().learner.cards.getAll()).toEqual([]);
});

test('raises updatedAt even when the clock is behind', async () => {
  const { services, store } = await openStoreWithOneCard();
  services.setNow(new Date('2020-01-01T00:00:00'));

  store.edit({ cards: [createCard({ id: 'first' })] });

  expect(store.getState().learner.cards.get('first')?.updatedAt).toBe(new Date('2027-01-11T09:00:00.001').getTime());
});

test.each(range(4))('stores an answer whole or not at all when storage fails after %d writes', async (writeCount) => {
  const { services, store, reopen } = await openStoreWithOneCard();
  services.storage.remainingWriteCount = writeCount;
  store.edit(ANSWER_EDITS);
  await store.flush();
  services.storage.remainingWriteCount = Infinity;

  const learner = await reopen();

  const expectedCounts = writeCount === 0 ? [1, 0] : [2, 1];
  expect([learner.cards.getAll().length, learner.dailyStats.getAll().length]).toEqual(expectedCounts);
});

test('saves the failed changes once storage has room again', async () => {
  const { services, store, reopen } = await openStoreWithOneCard();
  services.storage.remainingWriteCount = 0;
  store.edit(ANSWER_EDITS);
  await store.flush();
  services.storage.remainingWriteCount = Infinity;

  await store.flush();

  expect((await reopen()).cards.has('second')).toBe(true);
});

test('sets a value that fails to parse aside', async () => {
  const { services, reopen } = await openStoreWithOneCard();
  services.storage.values.set('dengke/v1/guest/cards/5', '[{"id":');

  await reopen();

  expect([...services.storage.values].filter(([key]) => key.includes('.invalid-'))).toEqual([
    [expect.any(String), '[{"id":'],
  ]);
});
