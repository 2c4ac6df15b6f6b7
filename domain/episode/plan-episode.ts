import type { Content } from '@/domain/content/content';
import type { Learner } from '@/domain/learner/learner';
import { getTodayTotal } from '@/domain/learner/today-stat';
import { filterDueCards } from '@/domain/review/card';
import { listNewWordIds, type PathStep } from '@/domain/unit-path/build-path';

const MAX_REVIEW_COUNT = 20;
export const EPISODE_EXAM_ITEM_COUNT = 2;

export const ESTIMATED_SECONDS = { review: 10, newWord: 35, examItem: 40 };

export type EpisodePlan = {
  /** Most overdue first. */
  reviewWordIds: string[];
  /** All due reviews, including those left for further rounds. */
  dueCount: number;
  newWordIds: string[];
  examItemCount: number;
  /** True once today's episode is finished; further rounds are reviews only. */
  isFurtherRound: boolean;
};

/** Says what the next episode holds, without loading any level's words or exercises. */
export function planEpisode(learner: Learner, content: Content, path: PathStep[], now: Date): EpisodePlan {
  const today = getTodayTotal(learner, now);
  const isFurtherRound = today.episodeCount > 0;
  const dueCards = filterDueCards(learner.cards.getAll(), now)
    .filter((card) => content.findWordLevel(card.id) !== undefined)
    .sort((first, second) => first.dueAt - second.dueAt);
  const newWordCount = isFurtherRound ? 0 : Math.max(0, learner.settings.newWordsPerDay - today.newWordCount);
  return {
    reviewWordIds: dueCards.slice(0, MAX_REVIEW_COUNT).map((card) => card.id),
    dueCount: dueCards.length,
    newWordIds: listNewWordIds(path).slice(0, newWordCount),
    examItemCount: isFurtherRound ? 0 : EPISODE_EXAM_ITEM_COUNT,
    isFurtherRound,
  };
}

export function estimateEpisodeMinutes({ reviewWordIds, newWordIds, examItemCount }: EpisodePlan): number {
  const seconds =
    reviewWordIds.length * ESTIMATED_SECONDS.review +
    newWordIds.length * ESTIMATED_SECONDS.newWord +
    examItemCount * ESTIMATED_SECONDS.examItem;
  return Math.ceil(seconds / 60);
}
