import { createStat } from '@/dev/testing/fixtures';
import type { Level } from '@/domain/content/level';
import { sumStatsByDate, type DailyStat } from '@/domain/learner/daily-stat';

import { findWeakestSection } from './weakest-section';

const NOW = new Date('2027-01-31T09:00:00');

function findSection(sections: DailyStat['sections'], level: Level = 3, date = '2027-01-30') {
  return findWeakestSection(sumStatsByDate([createStat(date, { sections })]), level, NOW).section;
}

test('picks the lowest accuracy', () => {
  expect(findSection({ listening: { items: 10, correct: 9 }, reading: { items: 20, correct: 10 } })).toBe('reading');
});

test('leaves out a section with fewer than 10 attempts', () => {
  expect(findSection({ listening: { items: 9, correct: 0 }, reading: { items: 10, correct: 9 } })).toBe('reading');
});

test('picks the least practiced section when none has 10 attempts', () => {
  expect(findSection({ listening: { items: 3, correct: 0 }, reading: { items: 2, correct: 2 } })).toBe('writing');
});

test('never picks writing at level 1, whose exam has none', () => {
  expect(findSection({ listening: { items: 3, correct: 3 }, writing: { items: 10, correct: 0 } }, 1)).toBe('reading');
});

test('ignores attempts from more than 30 days ago', () => {
  expect(findSection({ reading: { items: 10, correct: 0 } }, 3, '2027-01-01')).toBe('listening');
});
