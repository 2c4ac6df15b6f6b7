import { range } from 'es-toolkit';

import { ASSESSMENT, createWritingGrade } from '@/dev/grader/writing-fixtures';
import { createStat } from '@/dev/testing/fixtures';
import { MEMORY_USER, signInWithoutServer } from '@/dev/testing/memory-account';
import { createTestServices } from '@/dev/testing/test-services';
import { createContentStore } from '@/stores/content-store';
import { openLearnerStore } from '@/stores/learner-store';
import { createSyncStore } from '@/stores/sync/sync-store';

import { startGradingQueue } from './grading-queue';

const REPLY = {
  grade: { ...createWritingGrade({ status: 'graded', ...ASSESSMENT }), updatedAt: 1 },
  dailyStat: { ...createStat('2027-01-11', { id: 'writing_attempt', xp: 10 }), updatedAt: 1 },
};

/** Starts a queue whose calls stay open until the test settles them. */
async function startQueue(accountId: string | null = MEMORY_USER.uid, grades = [createWritingGrade()]) {
  const calls: { resolve: (reply: unknown) => void; reject: (error: unknown) => void }[] = [];
  const functions = { call: () => new Promise((resolve, reject) => calls.push({ resolve, reject })) };
  const services = await signInWithoutServer(createTestServices({ functions }));
  const learnerStore = await openLearnerStore(services, accountId);
  const syncStore = createSyncStore(services, learnerStore, async () => {});
  learnerStore.edit({ writingGrades: grades });
  startGradingQueue(services, { learnerStore, syncStore, contentStore: createContentStore(services.bundledContent) });

  async function getStateAfter(durationMs: number) {
    await jest.advanceTimersByTimeAsync(durationMs);
    const { writingGrades, dailyStats } = learnerStore.getState().learner;
    return { ...writingGrades.get('attempt'), statXps: dailyStats.getAll().map((stat) => stat.xp) };
  }

  return { calls, services, learnerStore, syncStore, getStateAfter };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('fails an answer after 20 seconds, with no XP', async () => {
  const { getStateAfter } = await startQueue();

  expect(await getStateAfter(19_999)).toMatchObject({ status: 'pending' });
  expect(await getStateAfter(1)).toMatchObject({ status: 'failed', failureReason: 'timeout', statXps: [] });
});

test('gives the XP of a late reply once, although the retry returns it too', async () => {
  const { calls, learnerStore, getStateAfter } = await startQueue();
  await getStateAfter(20_000);
  learnerStore.edit({ writingGrades: [createWritingGrade()] });

  calls[0]?.resolve(REPLY);
  expect(await getStateAfter(0)).toMatchObject({ status: 'graded', statXps: [10] });
  calls[1]?.resolve(REPLY);

  expect(await getStateAfter(0)).toMatchObject({ status: 'graded', statXps: [10] });
  expect(calls).toHaveLength(2);
});

describe('a grade that completes a 7-day streak', () => {
  const dailyStats = range(5, 12).map((day) =>
    createStat(`2027-01-${String(day).padStart(2, '0')}`, { xp: day === 11 ? 10 : 20 }),
  );

  test('awards the milestone with the reply', async () => {
    const { calls, learnerStore, getStateAfter } = await startQueue();
    learnerStore.edit({ dailyStats });

    calls[0]?.resolve(REPLY);
    await getStateAfter(0);

    expect(learnerStore.getState().learner.milestones.getAll()).toMatchObject([{ id: 'streak-7' }]);
  });

  test('awards the milestone at the end of the sync that delivers it', async () => {
    const { learnerStore, syncStore } = await startQueue();
    learnerStore.edit({ dailyStats });

    learnerStore.commit({ writingGrades: [REPLY.grade], dailyStats: [REPLY.dailyStat] });
    await syncStore.requestSync();

    expect(learnerStore.getState().learner.milestones.getAll()).toMatchObject([{ id: 'streak-7' }]);
  });
});

test('keeps a grade that a pull delivered when the request then times out', async () => {
  const { learnerStore, getStateAfter } = await startQueue();

  learnerStore.commit({ writingGrades: [REPLY.grade] });

  expect(await getStateAfter(20_000)).toMatchObject({ status: 'graded' });
});

test('resends an answer whose request lost the network', async () => {
  const { calls, services, getStateAfter } = await startQueue();

  services.setOnline(false);
  calls[0]?.reject(new Error('Network request failed'));
  expect(await getStateAfter(0)).toMatchObject({ status: 'pending' });
  services.setOnline(true);

  expect(calls).toHaveLength(2);
});

test('fails an answer whose reply is invalid', async () => {
  const { calls, getStateAfter } = await startQueue();

  calls[0]?.resolve({ ...REPLY, grade: { score: 100 } });

  expect(await getStateAfter(0)).toMatchObject({ status: 'failed', failureReason: 'error', statXps: [] });
});

test('sends three answers at a time', async () => {
  const grades = range(5).map((index) => createWritingGrade({ id: `attempt-${index}` }));
  const { calls, getStateAfter } = await startQueue(MEMORY_USER.uid, grades);
  expect(calls).toHaveLength(3);

  await getStateAfter(20_000);

  expect(calls).toHaveLength(5);
});

test("does not send a guest's answer", async () => {
  expect((await startQueue(null)).calls).toEqual([]);
});
