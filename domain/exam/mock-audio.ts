import { countPlay } from '@/domain/audio/play-counts';
import { findUnansweredIndex } from '@/domain/scoring/response';

import { hasAnswer, type MockItem, type MockSitting } from './mock-sitting';

/** An item whose audio fails is left out of the score, unless the learner has already heard and answered it. */
export function recordItemFailure(item: MockItem, clipIndex: number): Partial<MockItem> {
  const isHeard = Object.keys(item.playCounts).length > 0;
  const isAnswered = findUnansweredIndex(item.response, item.questionCount) === undefined;
  return { failedClipIndex: clipIndex, isSkipped: item.isSkipped || !(isHeard && isAnswered) };
}

/** Counts a play. If the clip had failed before, the item is scored again. */
export function recordItemPlay(item: MockItem, clipIndex: number): Partial<MockItem> {
  const playCounts = countPlay(item.playCounts, clipIndex);
  return clipIndex === item.failedClipIndex
    ? { playCounts, failedClipIndex: undefined, isSkipped: false }
    : { playCounts };
}

/** "Can't listen now": leaves every listening item without an answer out of the score, even one whose retry is playing. */
export function skipRemainingListening(sitting: MockSitting): MockSitting {
  const items = sitting.items.map((item) =>
    item.section === 'listening' && !hasAnswer(item) ? { ...item, isSkipped: true, failedClipIndex: undefined } : item,
  );
  return { ...sitting, items };
}
