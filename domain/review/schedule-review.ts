import { addDays, addMinutes } from 'date-fns';
import { round } from 'es-toolkit';

import { createNewCard, isCardDue, type Card } from './card';

export type Grade = 0 | 1 | 2 | 3 | 4 | 5;

const MIN_PASSING_GRADE = 3;
const MIN_EASE = 1.3;
const FIRST_INTERVAL_DAYS = 1;
const SECOND_INTERVAL_DAYS = 6;
const MAX_INTERVAL_DAYS = 36_500;
const LAPSE_INTERVAL_MINUTES = 10;
const MINUTES_PER_DAY = 24 * 60;

/** Returns the card after a review by SM-2. A pass on a review card that is not due changes nothing. */
export function scheduleReview(card: Card, grade: Grade, now: Date): Card {
  const ease = calculateEase(card.ease, grade);
  if (grade < MIN_PASSING_GRADE) {
    return {
      ...card,
      ease,
      intervalDays: LAPSE_INTERVAL_MINUTES / MINUTES_PER_DAY,
      reps: 0,
      lapses: card.lapses + 1,
      dueAt: addMinutes(now, LAPSE_INTERVAL_MINUTES).getTime(),
      state: 'relearning',
    };
  }
  if (card.state === 'review' && !isCardDue(card, now)) {
    return card;
  }
  const intervalDays = calculateIntervalDays(card);
  const dueAt = addDays(now, Math.round(intervalDays)).getTime();
  return { ...card, ease, intervalDays, reps: card.reps + 1, dueAt, state: 'review' };
}

/** Creates the card of a word that the learner says they already know. */
export function createKnownCard(wordId: string, now: Date): Card {
  return {
    ...createNewCard(wordId, now),
    intervalDays: SECOND_INTERVAL_DAYS,
    reps: 2,
    dueAt: addDays(now, SECOND_INTERVAL_DAYS).getTime(),
    state: 'review',
  };
}

function calculateEase(ease: number, grade: Grade): number {
  const change = 0.1 - (5 - grade) * (0.08 + (5 - grade) * 0.02);
  return Math.max(MIN_EASE, round(ease + change, 2));
}

function calculateIntervalDays(card: Card): number {
  if (card.reps === 0) {
    return FIRST_INTERVAL_DAYS;
  }
  if (card.reps === 1) {
    return SECOND_INTERVAL_DAYS;
  }
  return Math.min(MAX_INTERVAL_DAYS, round(card.intervalDays * card.ease, 4));
}
