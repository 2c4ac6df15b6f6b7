import type { Attempt } from '@/domain/learner/attempt';
import type { RecordOf } from '@/domain/learner/collections';
import type { Streak } from '@/domain/streak/calculate-streak';
import type { PushedCollectionName } from '@/domain/sync/synced-collections';

type Records = { [Name in PushedCollectionName]: Required<RecordOf<Name>> } & {
  attempts: Required<Attempt>;
  streak: Streak & { id: string };
};

const DATE = '2027-01-11';
const TALLY = { items: 2, correct: 1 };
const RESPONSE = { selections: [0, null], text: '' };

/** One record per collection that devices write. The type demands every field, so a new one must pass the rules too. */
export const VALID_RECORDS: Records = {
  attempts: {
    id: 'a',
    exerciseId: 'e',
    wordId: 'w',
    section: 'reading',
    correct: true,
    score: 100,
    durationMs: 900,
    mode: 'mock',
    createdAt: 5,
  },
  cards: { id: '你好-ni3hao3', ease: 2.5, intervalDays: 0.007, reps: 0, lapses: 1, dueAt: 5, state: 'relearning' },
  dailyStats: {
    id: `${DATE}_replica`,
    date: DATE,
    xp: 12,
    ...TALLY,
    minutes: 0.5,
    goalXp: 20,
    newWordCount: 1,
    episodeCount: 0,
    sections: { listening: TALLY, reading: TALLY, writing: TALLY, vocabulary: TALLY },
  },
  exerciseResults: {
    id: 'e',
    level: 1,
    section: 'reading',
    type: 'cloze',
    questionCount: 2,
    firstCorrectCount: 0,
    firstAnsweredAt: 5,
    correctCount: 1,
    answeredAt: 6,
    mistake: { date: DATE, response: RESPONSE },
  },
  milestones: { id: 'streak-7', achievedAt: 5 },
  mockResults: {
    id: 'm',
    level: 1,
    paperId: 'p',
    finishedAt: 5,
    sections: [{ section: 'reading', durationMs: 900 }],
    answers: [{ exerciseId: 'e', section: 'reading', type: 'cloze', response: RESPONSE, verdicts: [true, false] }],
  },
  placements: { id: 'p', recommendedLevel: 3, perSection: { reading: TALLY }, createdAt: 5 },
  streak: { id: 'current', current: 1, longest: 2, lastActiveDate: DATE },
  unitProgress: { id: 'u', status: 'done', bestScore: 80, sittingCount: 2 },
};
