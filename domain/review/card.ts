import { endOfDay } from 'date-fns';
import { z } from 'zod';

export const cardSchema = z.object({
  /** The id of the word. */
  id: z.string(),
  ease: z.number(),
  intervalDays: z.number(),
  reps: z.number(),
  lapses: z.number(),
  dueAt: z.number(),
  state: z.enum(['new', 'learning', 'review', 'relearning']),
});
export type Card = z.infer<typeof cardSchema>;

const DEFAULT_EASE = 2.5;
const MASTERED_INTERVAL_DAYS = 21;

export function createNewCard(wordId: string, now: Date): Card {
  return { id: wordId, ease: DEFAULT_EASE, intervalDays: 0, reps: 0, lapses: 0, dueAt: now.getTime(), state: 'new' };
}

/** Returns the due cards. One with an interval of a day or more is due from the start of the local day of `dueAt`. */
export function filterDueCards(cards: readonly Card[], now: Date): Card[] {
  const nowMs = now.getTime();
  const endOfTodayMs = endOfDay(now).getTime();
  return cards.filter((card) => card.dueAt <= (card.intervalDays >= 1 ? endOfTodayMs : nowMs));
}

export function isCardDue(card: Card, now: Date): boolean {
  return filterDueCards([card], now).length > 0;
}

export function isCardMastered(card: Card): boolean {
  return card.intervalDays >= MASTERED_INTERVAL_DAYS;
}
