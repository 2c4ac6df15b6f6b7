import { differenceInCalendarDays } from 'date-fns';

import { isCardDue, isCardMastered, type Card } from '@/domain/review/card';
import { formatCount } from '@/domain/text/format';

export type ReviewState = { stage: 'unseen' | 'added' | 'learning' | 'mastered'; description: string };

export function describeReviewState(card: Card | undefined, now: Date): ReviewState {
  if (!card) {
    return { stage: 'unseen', description: 'Practice it to start its reviews' };
  }
  if (card.state === 'new') {
    return { stage: 'added', description: 'Waiting for its first review' };
  }
  return { stage: isCardMastered(card) ? 'mastered' : 'learning', description: describeDueDate(card, now) };
}

function describeDueDate(card: Card, now: Date): string {
  if (isCardDue(card, now)) {
    return 'Due for review now';
  }
  const dayCount = differenceInCalendarDays(card.dueAt, now);
  if (dayCount === 0) {
    return 'Next review later today';
  }
  return dayCount === 1 ? 'Next review tomorrow' : `Next review in ${formatCount(dayCount, 'day')}`;
}
