import { addDays, subDays } from 'date-fns';
import { countBy } from 'es-toolkit';

import { content, createCard, createLearner, createStat } from '@/dev/testing/fixtures';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import { toLocalDate } from '@/domain/calendar/local-date';
import type { ExamSection } from '@/domain/content/exercise';
import type { MockResult } from '@/domain/exam/mock-result';
import type { Edits } from '@/domain/learner/learner';
import { DEFAULT_SETTINGS } from '@/domain/learner/settings';
import { createKnownCard } from '@/domain/review/schedule-review';

import { buildTimeline } from './build-timeline';
import { forecastReviews } from './forecast-reviews';
import { recordCheckedPage } from './known-words';
import { getPlanStatus } from './plan-status';
import { proposePlan } from './propose-plan';
import { scheduleMocks } from './schedule-mocks';
import type { StudyPlan } from './study-plan';

const NOW = TEST_START_TIME;
const PLAN: StudyPlan = { examDate: '2027-03-08', level: 4, acceptedOn: '2027-01-11', remainingWordCount: 1000 };

function createCandidate(edits: Edits = {}, newWordsPerDay = 21) {
  return createLearner({ ...edits, documents: { settings: { ...DEFAULT_SETTINGS, currentLevel: 4, newWordsPerDay } } });
}

function createKnownCards(count: number) {
  return content
    .getWordIds(4)
    .slice(0, count)
    .map((wordId) => createKnownCard(wordId, NOW));
}

function createMock(sections: ExamSection[]): MockResult {
  const sittings = sections.map((section) => ({ section, durationMs: 1 }));
  return {
    id: sections.join(),
    level: 4,
    paperId: '4-paper-1',
    finishedAt: NOW.getTime(),
    sections: sittings,
    answers: [],
  };
}

describe('proposePlan', () => {
  const propose = (examDate: string, edits?: Edits) =>
    proposePlan({ examDate, level: 4 }, createCandidate(edits), content, NOW);

  test('spreads 1,000 words over 56 days less a week of revision', () => {
    expect(propose('2027-03-08')).toMatchObject({ newWordsPerDay: 21, feasibility: { lastWordDate: '2027-02-27' } });
  });

  test('leaves out the words that are known', () => {
    expect(propose('2027-03-08', { cards: createKnownCards(510) }).newWordsPerDay).toBe(10);
  });

  test('calls 1,000 words in 10 days unrealistic and suggests a date', () => {
    expect(propose('2027-01-21')).toMatchObject({
      newWordsPerDay: 60,
      feasibility: { kind: 'unrealistic', reachableWordCount: 600, suggestedDate: '2027-02-27' },
    });
  });

  test('keeps the default pace for a date that is years away', () => {
    expect(propose('2032-01-11')).toMatchObject({
      newWordsPerDay: 5,
      feasibility: { kind: 'comfortable', lastWordDate: '2027-07-29' },
    });
  });

  test('keeps the pace the same after the words of today are learned', () => {
    const edits = { cards: createKnownCards(21), dailyStats: [createStat('2027-01-11', { newWordCount: 21 })] };

    expect(propose('2027-03-08', edits).newWordsPerDay).toBe(21);
  });
});

test('forecasts the repeats of missed new words, then their reviews', () => {
  expect(forecastReviews([], [85, 0, 0], NOW).map(Math.round)).toEqual([15, 100, 15]);
});

describe('getPlanStatus', () => {
  test.each([
    [0, 'on-track'],
    [56, 'exam-day'],
    [57, 'past'],
  ])('after %i days is %s', (dayCount, kind) => {
    expect(getPlanStatus(PLAN, createCandidate(), content, addDays(NOW, dayCount)).kind).toBe(kind);
  });

  test('is paused while another level is studied', () => {
    expect(getPlanStatus({ ...PLAN, level: 3 }, createCandidate(), content, NOW).kind).toBe('paused');
  });

  test('offers a higher pace after missed days', () => {
    const status = getPlanStatus(PLAN, createCandidate(), content, addDays(NOW, 9));

    expect(status).toMatchObject({ kind: 'behind', catchUpWordsPerDay: 25 });
  });

  test('is behind while more than a round of reviews is overdue', () => {
    const cards = content
      .getWordIds(1)
      .slice(0, 21)
      .map((id) => createCard({ id, dueAt: subDays(NOW, 1).getTime() }));

    expect(getPlanStatus(PLAN, createCandidate({ cards }), content, NOW)).toMatchObject({
      kind: 'behind',
      hasReviewBacklog: true,
    });
  });
});

describe('scheduleMocks', () => {
  const listOffsets = (plan: StudyPlan, edits?: Edits, now = NOW) =>
    scheduleMocks(plan, createCandidate(edits), now).map((mock) => mock.dayOffset);

  test('puts one paper a day into the last two days', () => {
    expect(listOffsets({ ...PLAN, examDate: '2027-01-13' })).toEqual([0, 1]);
  });

  test('moves missed papers to the next free days', () => {
    expect(listOffsets(PLAN, {}, addDays(NOW, 48))).toEqual([0, 1, 5]);
  });

  test('does not count a single section as a paper', () => {
    expect(listOffsets(PLAN, { mockResults: [createMock(['reading'])] })).toEqual([39, 46, 53]);
  });

  test('counts a paper whose sections were sat separately', () => {
    expect(listOffsets(PLAN, { mockResults: [createMock(['reading']), createMock(['listening', 'writing'])] })).toEqual(
      [46, 53],
    );
  });
});

test('dates no checkpoint at a pace of 0 words a day', () => {
  const learner = createCandidate({}, 0);
  const status = getPlanStatus(PLAN, learner, content, NOW);

  const entries = 'workload' in status ? buildTimeline(PLAN, status, learner, NOW) : [];

  expect(entries.map((entry) => entry.kind)).toEqual(['mock', 'mock', 'mock', 'exam']);
});

describe('recordCheckedPage', () => {
  const wordIds = content.getWordIds(3).slice(0, 70);

  test('spreads the first reviews of known words at 30 a day', () => {
    const { cards = [] } = recordCheckedPage(
      { level: 3, knownWordIds: wordIds, unknownWordIds: [] },
      createCandidate(),
      NOW,
    );

    expect(countBy(cards, (card) => toLocalDate(card.dueAt))).toEqual({
      '2027-01-17': 30,
      '2027-01-18': 30,
      '2027-01-19': 10,
    });
  });

  test('makes a gap in a lower level due now', () => {
    const page = { level: 3 as const, knownWordIds: [], unknownWordIds: wordIds.slice(0, 1) };

    expect(recordCheckedPage(page, createCandidate(), NOW).cards).toMatchObject([
      { state: 'new', dueAt: NOW.getTime() },
    ]);
  });

  test('leaves an unknown word of the current level to the episodes', () => {
    const page = { level: 4 as const, knownWordIds: [], unknownWordIds: content.getWordIds(4).slice(0, 1) };

    expect(recordCheckedPage(page, createCandidate(), NOW).cards).toEqual([]);
  });

  test('keeps an existing card', () => {
    const card = createCard({ intervalDays: 40 });
    const page = { level: 1 as const, knownWordIds: [card.id], unknownWordIds: [] };

    expect(recordCheckedPage(page, createCandidate({ cards: [card] }), NOW).cards).toEqual([]);
  });
});
