import { delay } from 'es-toolkit';

import { createSession } from '@/dev/testing/fixtures';
import { MEMORY_USER } from '@/dev/testing/memory-account';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { createSitting, fillSitting } from '@/dev/testing/mock-fixtures';
import { createTestServices, TEST_START_TIME, type TestServices } from '@/dev/testing/test-services';
import { pauseSitting, type MockSitting } from '@/domain/exam/mock-sitting';
import { saveSitting } from '@/domain/exam/mock-submission';
import type { LearnerDocuments } from '@/domain/learner/documents';
import type { Edits } from '@/domain/learner/learner';
import { createMilestones, FIRST_SESSION_MILESTONE } from '@/domain/progress/milestone';
import { createSelectionResponse } from '@/domain/scoring/response';
import type { Session } from '@/domain/session/session';
import { openActiveLearner, saveActiveAccount } from '@/stores/account/active-account';
import { openLearnerStore, type LearnerStore } from '@/stores/learner-store';

type Documents = Partial<LearnerDocuments>;

function createPausedSitting(id: string, optionIndex: number): MockSitting {
  const sitting = fillSitting(createSitting(1, ['reading']), () => createSelectionResponse([optionIndex]));
  return pauseSitting({ ...sitting, id }, TEST_START_TIME);
}

function createCheckpointSession(id: string): Session {
  const outcome = { itemIndex: 0, response: createSelectionResponse([0]), verdicts: [true], durationMs: 1 };
  const items = ['a', 'b'].map((exerciseId) => ({ kind: 'exercise' as const, exerciseId }));
  return createSession(items, { id, mode: { kind: 'checkpoint', unitId: 'unit' }, index: 1, outcomes: [outcome] });
}

/** Stores both learners as a sign-in leaves them just before the transfer. */
async function prepareTransferEdits(account: Edits, guest: Edits): Promise<TestServices> {
  const services = createTestServices();
  for (const accountId of [MEMORY_USER.uid, null]) {
    const learnerStore = await openLearnerStore(services, accountId);
    learnerStore.edit(accountId === null ? guest : account);
    await learnerStore.close();
  }
  await saveActiveAccount(services.storage, { user: MEMORY_USER, guestTransferStep: 'copy' });
  return services;
}

function prepareTransfer(account: Documents, guest: Documents): Promise<TestServices> {
  return prepareTransferEdits({ documents: account }, { documents: guest });
}

const launchLearner = async (services: TestServices) => (await openActiveLearner(services)).learnerStore;

/** Closes each mock that becomes current, and returns them in that order. */
async function closeAllSittings(learnerStore: LearnerStore): Promise<MockSitting[]> {
  const { mockSitting } = learnerStore.getState().learner;
  if (!mockSitting) {
    return [];
  }
  learnerStore.edit(saveSitting(null));
  await delay(0);
  return [mockSitting, ...(await closeAllSittings(learnerStore))];
}

const ACCOUNT_SITTING = createPausedSitting('account', 0);
const GUEST_SITTING = createPausedSitting('guest', 1);

describe('a paused mock', () => {
  test("of the account follows the guest's, with its answers", async () => {
    const services = await prepareTransfer({ mockSitting: ACCOUNT_SITTING }, { mockSitting: GUEST_SITTING });

    expect(await closeAllSittings(await launchLearner(services))).toEqual([GUEST_SITTING, ACCOUNT_SITTING]);
    expect(await closeAllSittings(await launchLearner(services))).toEqual([]);
  });

  test('of the account stays current when the guest has none', async () => {
    const services = await prepareTransfer({ mockSitting: ACCOUNT_SITTING }, {});

    expect(await closeAllSittings(await launchLearner(services))).toEqual([ACCOUNT_SITTING]);
  });

  test('is hidden from the guest while it is queued', async () => {
    const services = await prepareTransfer({ mockSitting: ACCOUNT_SITTING }, { mockSitting: GUEST_SITTING });
    await (await launchLearner(services)).close();
    await saveActiveAccount(services.storage, null);

    expect(await closeAllSittings(await launchLearner(services))).toEqual([]);
  });

  test('is kept exactly once, whichever storage write a restart interrupts', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const prepared = await prepareTransfer({ mockSitting: ACCOUNT_SITTING }, { mockSitting: GUEST_SITTING });

    for (let writeCount = 0; writeCount < 30; writeCount += 1) {
      const storage = createMemoryStorage(new Map(prepared.storage.values));
      storage.remainingWriteCount = writeCount;
      const learnerStore = await launchLearner({ ...prepared, storage }).catch(() => undefined);
      learnerStore?.edit(saveSitting(null));
      await delay(0);

      const sittings = await closeAllSittings(
        await launchLearner({ ...prepared, storage: createMemoryStorage(storage.values) }),
      );
      expect(sittings.filter(({ id }) => id === 'account')).toEqual([ACCOUNT_SITTING]);
    }
  });
});

test('a running mock of the account is paused while it is queued', async () => {
  const mockSitting = { ...createSitting(1, ['reading']), id: 'account' };
  const services = await prepareTransfer({ mockSitting }, { mockSitting: GUEST_SITTING });

  const sittings = await closeAllSittings(await launchLearner(services));

  expect(sittings.map(({ phase }) => phase.kind)).toEqual(['paused', 'paused']);
});

test("the account's open session resumes at the first launch after the guest's is closed", async () => {
  const services = await prepareTransfer(
    { session: createCheckpointSession('account') },
    { session: createCheckpointSession('guest') },
  );
  const learnerStore = await launchLearner(services);
  expect(learnerStore.getState().learner.session?.id).toBe('guest');

  learnerStore.edit({ documents: { session: null } });
  await learnerStore.close();

  expect((await launchLearner(services)).getState().learner.session).toEqual(createCheckpointSession('account'));
});

test.each([
  ['differ', '我喜欢茶。', '他在北京。', '我喜欢茶。\n\n他在北京。'],
  ["include the guest's empty one", '我喜欢茶。', '', '我喜欢茶。'],
  ["include a guest's that continues the account's", '我喜欢', '我喜欢茶。', '我喜欢茶。'],
])('keeps all the text of two drafts of one task that %s', async (_title, accountText, guestText, expectedText) => {
  const services = await prepareTransfer(
    { drafts: { a: accountText, b: '一' } },
    { drafts: { a: guestText, c: '二' } },
  );

  expect((await launchLearner(services)).getState().learner.drafts).toEqual({ a: expectedText, b: '一', c: '二' });
});

test('keeps the higher count of abandoned checkpoint sittings, so that shown items are not drawn again', async () => {
  const services = await prepareTransfer(
    { abandonedSittingCounts: { a: 2 } },
    { abandonedSittingCounts: { a: 1, b: 1 } },
  );

  expect((await launchLearner(services)).getState().learner.abandonedSittingCounts).toEqual({ a: 2, b: 1 });
});

describe('an uncelebrated milestone', () => {
  const celebratedEdits = { milestones: createMilestones([FIRST_SESSION_MILESTONE], TEST_START_TIME) };
  const uncelebratedEdits = { ...celebratedEdits, documents: { uncelebratedMilestones: [FIRST_SESSION_MILESTONE] } };

  test.each([
    ['of the guest is kept', {}, uncelebratedEdits, 1],
    ['of the account is kept', uncelebratedEdits, {}, 1],
    ['of both is kept once', uncelebratedEdits, uncelebratedEdits, 1],
    ['that the account has celebrated is dropped', celebratedEdits, uncelebratedEdits, 0],
    ['that the guest has celebrated is dropped', uncelebratedEdits, celebratedEdits, 0],
  ])('%s', async (_title, accountEdits, guestEdits, expectedCount) => {
    const learnerStore = await launchLearner(await prepareTransferEdits(accountEdits, guestEdits));

    expect(learnerStore.getState().learner.uncelebratedMilestones).toHaveLength(expectedCount);
  });

  test('of the guest survives an interruption after any write', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const prepared = await prepareTransferEdits({}, uncelebratedEdits);

    for (let writeCount = 0; writeCount < 15; writeCount += 1) {
      const storage = createMemoryStorage(new Map(prepared.storage.values));
      storage.remainingWriteCount = writeCount;
      await launchLearner({ ...prepared, storage }).catch(() => undefined);

      const learnerStore = await launchLearner({ ...prepared, storage: createMemoryStorage(storage.values) });
      expect(learnerStore.getState().learner.uncelebratedMilestones).toHaveLength(1);
    }
  });
});
