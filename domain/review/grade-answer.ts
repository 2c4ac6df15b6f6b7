import type { Card } from './card';
import type { Grade } from './schedule-review';

const SLOW_ANSWER_MS = 15_000;
const FAST_ANSWER_MS = 3_000;

export type WordAnswer = { isCorrect: boolean; isHintUsed: boolean; durationMs: number };

export function gradeAnswer(card: Card, { isCorrect, isHintUsed, durationMs }: WordAnswer): Grade {
  if (!isCorrect) {
    return 1;
  }
  if (isHintUsed || durationMs > SLOW_ANSWER_MS) {
    return 3;
  }
  return card.state === 'review' && durationMs <= FAST_ANSWER_MS ? 5 : 4;
}
