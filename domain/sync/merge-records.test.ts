import { createCard, createStat } from '@/dev/testing/fixtures';

import { mergeGuestRecord, mergePulledRecord } from './merge-records';

const sentAt = (updatedAt: number) => ({ updatedAt });
const unsentAt = (updatedAt: number) => ({ updatedAt, isUnsent: true as const });

describe('mergePulledRecord', () => {
  test.each([
    ['an unsent and newer local card wins', unsentAt(11), 1],
    ['the remote card wins a tie', unsentAt(10), 2],
    ['the remote card wins over one that was sent', sentAt(11), 2],
  ])('%s', (_title, localFields, expectedReps) => {
    const local = { ...createCard({ reps: 1 }), ...localFields };

    expect(mergePulledRecord('cards', local, { ...createCard({ reps: 2 }), ...sentAt(10) })?.reps).toBe(expectedReps);
  });

  test('keeps a unit done with its best score and sitting count, and queues the result', () => {
    const local = { id: 'unit', status: 'done', bestScore: 90, sittingCount: 1, ...sentAt(5) } as const;
    const remote = { id: 'unit', status: 'available', bestScore: 50, sittingCount: 3, ...sentAt(9) } as const;

    expect(mergePulledRecord('unitProgress', local, remote)).toEqual({ ...local, sittingCount: 3, ...unsentAt(10) });
  });

  test('keeps the earliest date of a milestone', () => {
    const remote = { id: 'streak-7', achievedAt: 1, ...sentAt(1) };

    expect(mergePulledRecord('milestones', { id: 'streak-7', achievedAt: 7, ...unsentAt(7) }, remote)).toEqual(remote);
  });

  test('keeps one checkpoint bonus, on its earliest date', () => {
    const local = { ...createStat('2027-01-09', { id: 'checkpoint_a', xp: 50 }), ...unsentAt(1) };
    const remote = { ...local, date: '2027-01-11', isUnsent: undefined, ...sentAt(2) };

    expect(mergePulledRecord('dailyStats', local, remote)).toMatchObject({
      date: '2027-01-09',
      xp: 50,
      ...unsentAt(3),
    });
  });

  test('takes the latest answer of an exercise and keeps the first', () => {
    const result = { id: 'e', level: 1, section: 'reading', type: 't', questionCount: 1, mistake: null } as const;
    const local = { ...result, firstCorrectCount: 0, firstAnsweredAt: 1, correctCount: 0, answeredAt: 1, ...sentAt(1) };
    const remote = {
      ...result,
      firstCorrectCount: 1,
      firstAnsweredAt: 5,
      correctCount: 1,
      answeredAt: 5,
      ...sentAt(5),
    };

    expect(mergePulledRecord('exerciseResults', local, remote)).toMatchObject({
      firstCorrectCount: 0,
      correctCount: 1,
    });
  });

  test.each([
    ['graded', 'graded'],
    ['failed', 'pending'],
  ] as const)('a remote %s grade leaves a newer pending one %s', (remoteStatus, expectedStatus) => {
    const submission = { id: 'a', exerciseId: 'e', text: '好', mode: 'practice', durationMs: 1 } as const;
    const grade = { ...submission, submittedAt: 1, submittedOn: '2027-01-11' };
    const local = { ...grade, status: 'pending', ...unsentAt(9) } as const;
    const remote = { ...grade, status: remoteStatus, score: 80, ...sentAt(1) };

    expect(mergePulledRecord('writingGrades', local, remote)?.status).toBe(expectedStatus);
  });
});

describe('mergeGuestRecord', () => {
  test('keeps the account card when its interval is longer, although the guest reviewed later', () => {
    const account = { ...createCard({ intervalDays: 15 }), ...sentAt(1) };

    expect(mergeGuestRecord('cards', account, { ...createCard({ intervalDays: 6 }), ...sentAt(9) })).toBe(account);
  });

  test('takes a guest card with a longer interval, dated after the account card', () => {
    const account = { ...createCard({ intervalDays: 1 }), ...sentAt(9) };
    const guest = { ...createCard({ intervalDays: 6 }), ...sentAt(1) };

    expect(mergeGuestRecord('cards', account, guest)).toEqual({ ...guest, ...sentAt(10) });
  });
});
