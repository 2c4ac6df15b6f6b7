import { differenceInCalendarDays } from 'date-fns';
import { range } from 'es-toolkit';

import { createNewCard, type Card } from '@/domain/review/card';
import { scheduleReview } from '@/domain/review/schedule-review';

const ASSUMED_ACCURACY = 0.85;
const MAX_TRACKED_REPS = 6;

/** The interval that a pass gives, by the card's `reps`. */
const INTERVAL_DAYS = listIntervalDays();

/**
 * Returns the expected number of review questions on each day, from today, for the existing `cards` and for
 * `newWordCounts[day]` new words. A missed word is asked until it is right, and then starts again from one day.
 */
export function forecastReviews(cards: readonly Card[], newWordCounts: number[], now: Date): number[] {
  const dueCounts = newWordCounts.map(() => INTERVAL_DAYS.map(() => 0));

  function addDueCount(dayIndex: number, reps: number, count: number): void {
    const countsByReps = dueCounts[dayIndex];
    const trackedReps = Math.min(reps, MAX_TRACKED_REPS);
    if (countsByReps) {
      countsByReps[trackedReps] = (countsByReps[trackedReps] ?? 0) + count;
    }
  }

  for (const card of cards) {
    addDueCount(Math.max(0, differenceInCalendarDays(card.dueAt, now)), card.reps, 1);
  }
  return newWordCounts.map((newWordCount, dayIndex) => {
    addDueCount(dayIndex, 0, newWordCount);
    let cardCount = 0;
    for (const [reps, intervalDays] of INTERVAL_DAYS.entries()) {
      const count = dueCounts[dayIndex]?.[reps] ?? 0;
      addDueCount(dayIndex + intervalDays, reps + 1, count * ASSUMED_ACCURACY);
      addDueCount(dayIndex + 1, 1, count * (1 - ASSUMED_ACCURACY));
      cardCount += count;
    }
    // The first question on a new word is part of learning it.
    return cardCount / ASSUMED_ACCURACY - newWordCount;
  });
}

function listIntervalDays(): number[] {
  let card = createNewCard('', new Date(0));
  return range(MAX_TRACKED_REPS + 1).map(() => {
    card = scheduleReview(card, 4, new Date(card.dueAt));
    return Math.round(card.intervalDays);
  });
}
