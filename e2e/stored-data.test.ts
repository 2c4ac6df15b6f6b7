import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { createTestServices } from '@/dev/testing/test-services';
import { COLLECTION_NAMES } from '@/domain/learner/collections';
import { DOCUMENT_NAMES } from '@/domain/learner/documents';
import { getTable } from '@/domain/learner/learner';
import { openActiveLearner } from '@/stores/account/active-account';
import { openLearnerStore } from '@/stores/learner-store';
import { listAttemptPages, readAttempts } from '@/stores/persistence/attempt-storage';
import { createStorageKeys } from '@/stores/persistence/storage-keys';

import storedCelebrations from './fixtures/stored-celebrations-v1.json';
import storedValues from './fixtures/stored-data-v1.json';
import storedQueues from './fixtures/stored-queues-v1.json';

const STORED_ENTRIES: [string, unknown][] = Object.entries({ ...storedValues, ...storedCelebrations });

function createServices(entries = STORED_ENTRIES) {
  const values = new Map(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  return createTestServices({ storage: createMemoryStorage(values) });
}

function listStoredRecords(keyPrefix: string): { id: string }[] {
  return STORED_ENTRIES.filter(([key]) => key.startsWith(keyPrefix)).flatMap(([, value]) => value as { id: string }[]);
}

describe.each([
  { accountId: null, prefix: 'dengke/v1/guest/', attemptCount: 9 },
  { accountId: 'fixture-uid', prefix: 'dengke/v1/user-fixture-uid/', attemptCount: 41 },
])('format version 1 under $prefix', ({ accountId, prefix, attemptCount }) => {
  const openLearner = async () => (await openLearnerStore(createServices(), accountId)).getState().learner;

  test('finds every record by its id', async () => {
    const learner = await openLearner();

    for (const name of COLLECTION_NAMES) {
      const records = listStoredRecords(`${prefix}${name}/`);
      expect(records.map(({ id }) => getTable(learner, name).get(id))).toMatchObject(records);
    }
  });

  test('keeps every document', async () => {
    const storedDocuments = STORED_ENTRIES.filter(([key]) => DOCUMENT_NAMES.some((name) => key === prefix + name));

    expect(await openLearner()).toMatchObject(
      Object.fromEntries(storedDocuments.map(([key, value]) => [key.slice(prefix.length), value])),
    );
  });

  test('keeps every unsent attempt', async () => {
    const { storage } = createServices();

    const bucketKeys = (await listAttemptPages(storage, createStorageKeys(accountId))).flat();

    expect(await readAttempts(storage, bucketKeys)).toHaveLength(attemptCount);
  });
});

test('format version 1 opens as the account that was active', async () => {
  const { user } = await openActiveLearner(createServices());

  expect(user).toEqual({ uid: 'fixture-uid', email: 'learner@example.com' });
});

test.each(['mockSitting', 'session'] as const)('format version 1 restores a queued %s', async (name) => {
  const { learnerStore } = await openActiveLearner(createServices(Object.entries(storedQueues)));

  expect([learnerStore.getState().learner[name]]).toMatchObject(
    storedQueues[`dengke/v1/user-fixture-uid/queued/${name}`],
  );
});
