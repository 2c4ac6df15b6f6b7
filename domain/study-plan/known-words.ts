import { addDays, differenceInCalendarDays } from 'date-fns';
import { countBy } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import type { Level } from '@/domain/content/level';
import type { Unit } from '@/domain/content/unit';
import type { Edits, Learner } from '@/domain/learner/learner';
import { createNewCard, type Card } from '@/domain/review/card';
import { createKnownCard } from '@/domain/review/schedule-review';
import { listRemainingWordIds } from '@/domain/unit-path/build-path';

/** Without a limit, a level that is checked in one sitting would all fall due on one day. */
const MAX_DUE_COUNT_PER_DAY = 30;

type CheckedPage = { level: Level; knownWordIds: string[]; unknownWordIds: string[] };
type UncheckedUnit = { unit: Unit; wordIds: string[] };

/** Returns the level's units that have words without a card, with those words, in teaching order. */
export function listUncheckedUnits(level: Level, learner: Learner, content: Content): UncheckedUnit[] {
  return content
    .getUnits(level)
    .map((unit) => ({ unit, wordIds: listRemainingWordIds(unit, learner, content) }))
    .filter(({ wordIds }) => wordIds.length > 0);
}

/** Episodes teach only the current level, so an unknown word of a lower level goes straight into the reviews. */
export function isGapLevel(level: Level, learner: Learner): boolean {
  return level < learner.settings.currentLevel;
}

/** Earns no XP, and leaves every existing card as it is. */
export function recordCheckedPage(page: CheckedPage, learner: Learner, now: Date): Edits {
  const isWithoutCard = (wordId: string) => !learner.cards.has(wordId);
  const knownCards = page.knownWordIds.filter(isWithoutCard).map((wordId) => createKnownCard(wordId, now));
  const gapWordIds = isGapLevel(page.level, learner) ? page.unknownWordIds.filter(isWithoutCard) : [];
  return {
    cards: [...spreadDueDates(knownCards, learner, now), ...gapWordIds.map((wordId) => createNewCard(wordId, now))],
  };
}

function spreadDueDates(cards: Card[], learner: Learner, now: Date): Card[] {
  const getDayOffset = (card: Card) => differenceInCalendarDays(card.dueAt, now);
  const dueCounts: Record<number, number | undefined> = countBy(learner.cards.getAll(), getDayOffset);
  return cards.map((card) => {
    let dayOffset = getDayOffset(card);
    while ((dueCounts[dayOffset] ?? 0) >= MAX_DUE_COUNT_PER_DAY) {
      dayOffset += 1;
    }
    dueCounts[dayOffset] = (dueCounts[dayOffset] ?? 0) + 1;
    return { ...card, dueAt: addDays(now, dayOffset).getTime() };
  });
}
