import { delay } from 'es-toolkit';

import { createSession } from '@/dev/testing/fixtures';
import { MEMORY_USER, signInWithoutServer } from '@/dev/testing/memory-account';
import { createSitting } from '@/dev/testing/mock-fixtures';
import { createTestServices, TEST_START_TIME, type TestServices } from '@/dev/testing/test-services';
import { pauseSitting } from '@/domain/exam/mock-sitting';
import { saveSitting } from '@/domain/exam/mock-submission';
import type { LearnerDocuments } from '@/domain/learner/documents';
import { openAccountStore } from '@/stores/account/account-store';
import { openActiveLearner } from '@/stores/account/active-account';
import { openLearnerStore } from '@/stores/learner-store';

import { enqueueDocument } from './document-queue';

const RUNNING_SITTING = createSitting(1, ['reading']);
const PAUSED_SITTING = pauseSitting(RUNNING_SITTING, TEST_START_TIME);

/** Stores a signed-in learner with `documents`, one queued mock and one queued session. */
async function prepareQueues(documents: Partial<LearnerDocuments>): Promise<TestServices> {
  const services = await signInWithoutServer(createTestServices());
  const learnerStore = await openLearnerStore(services, MEMORY_USER.uid);
  learnerStore.edit({ documents });
  await learnerStore.close();
  await enqueueDocument(services.storage, MEMORY_USER.uid, 'mockSitting', { ...PAUSED_SITTING, id: 'queued' });
  await enqueueDocument(services.storage, MEMORY_USER.uid, 'session', createSession([], { id: 'queued' }));
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('keeps a session queued at a launch that resumes a running mock', async () => {
  const { learnerStore } = await openActiveLearner(await prepareQueues({ mockSitting: RUNNING_SITTING }));

  expect(learnerStore.getState().learner.session).toBeNull();
});

test('does not restore a mock again after a failed write left it in the queue', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await prepareQueues({});
  const { setItem } = services.storage;
  const failingSetItem = jest
    .spyOn(services.storage, 'setItem')
    .mockImplementation((key, value) =>
      key.includes('/queued/') ? Promise.reject(new Error('The disk is full')) : setItem(key, value),
    );
  const { learnerStore } = await openActiveLearner(services);
  failingSetItem.mockRestore();

  learnerStore.edit(saveSitting(null));
  await delay(0);

  expect(learnerStore.getState().learner.mockSitting).toBeNull();
});

describe('both queues', () => {
  async function openAccount() {
    const services = await prepareQueues({ mockSitting: PAUSED_SITTING, session: createSession([]) });
    const listRemainingKeys = () => [...services.storage.values.keys()].filter((key) => key.includes('/queued/'));
    return { services, accountStore: await openAccountStore(services), listRemainingKeys };
  }

  test('are removed by a reset on this device', async () => {
    const { services, accountStore, listRemainingKeys } = await openAccount();
    jest.spyOn(services.functions, 'call').mockResolvedValue({ progressEpoch: 1 });

    await accountStore.resetProgress();

    expect(listRemainingKeys()).toEqual([]);
  });

  test.each([
    ['a reset on another device', { progressEpoch: 1 }],
    ['an erasure', { isErasing: true }],
  ])('are removed by %s', async (_name, userFields) => {
    const { services, accountStore, listRemainingKeys } = await openAccount();
    const user = await services.remoteDatabase.readUser(MEMORY_USER.uid);
    jest.spyOn(services.remoteDatabase, 'readUser').mockResolvedValue(user && { ...user, ...userFields });

    await accountStore.getState().syncStore.requestSync();

    expect(listRemainingKeys()).toEqual([]);
  });

  test("stay with the account's copy at sign-out", async () => {
    const { accountStore, listRemainingKeys } = await openAccount();

    await accountStore.signOut();

    expect(listRemainingKeys()).toEqual([
      'dengke/v1/user-memory-user/queued/mockSitting',
      'dengke/v1/user-memory-user/queued/session',
    ]);
  });
});
