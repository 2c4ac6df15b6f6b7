import { COLLECTION_NAMES, type CollectionName } from '@/domain/learner/collections';
import type { Edits } from '@/domain/learner/learner';

export type PushedCollectionName = Exclude<CollectionName, 'writingGrades'>;

/** Only the server writes `writingGrades`. */
export const PUSHED_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  (name): name is PushedCollectionName => name !== 'writingGrades',
);

/** The most documents in one batch or transaction. */
export const MAX_WRITE_COUNT = 200;

/** Records per page, sized so that one page of every collection fits a stored value of 500 KB. */
export const PAGE_SIZES: Record<CollectionName, number> = {
  cards: 1000,
  dailyStats: 150,
  exerciseResults: 150,
  mockResults: 4,
  writingGrades: 20,
  placements: 20,
  unitProgress: 150,
  milestones: 150,
};

export function getBatchSize(name: CollectionName): number {
  return Math.min(MAX_WRITE_COUNT, PAGE_SIZES[name]);
}

export function requiresPush(edits: Edits): boolean {
  const lists = [
    ...PUSHED_COLLECTION_NAMES.map((name) => edits[name]),
    edits.attempts,
    edits.documents?.unsentSettingNames,
  ];
  return lists.some((list) => list !== undefined && list.length > 0);
}
