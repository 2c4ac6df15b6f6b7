import { orderBy } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import type { Learner } from '@/domain/learner/learner';
import { isCardMastered, type Card } from '@/domain/review/card';

export const MIN_LAPSE_COUNT = 3;

/** Returns the cards that keep lapsing, worst first. A card leaves the list once it is mastered. */
export function listLapsingCards(learner: Learner, content: Content): Card[] {
  const cards = learner.cards
    .getAll()
    .filter((card) => card.lapses >= MIN_LAPSE_COUNT && !isCardMastered(card) && content.findWordLevel(card.id));
  return orderBy(cards, ['lapses', 'intervalDays'], ['desc', 'asc']);
}
