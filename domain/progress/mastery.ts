import { groupBy } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import { LEVELS, type Level } from '@/domain/content/level';
import type { Learner } from '@/domain/learner/learner';
import { isCardMastered } from '@/domain/review/card';

type Mastery = { level: Level; wordCount: number; masteredCount: number; learningCount: number };

/** Returns the mastery of each level, in order, from one pass over the cards. */
export function listMasteries(learner: Learner, content: Content): Mastery[] {
  const cardsByLevel = groupBy(learner.cards.getAll(), (card) => content.findWordLevel(card.id) ?? 0);
  return LEVELS.map((level) => {
    const cards = cardsByLevel[level] ?? [];
    const masteredCount = cards.filter(isCardMastered).length;
    return {
      level,
      wordCount: content.getWordIds(level).length,
      masteredCount,
      learningCount: cards.length - masteredCount,
    };
  });
}

/** Returns whether `percent` of `wordIds`, which are in path order, are mastered. */
export function isMasteryReached({ cards }: Learner, wordIds: string[], percent: number): boolean {
  const maxUnmasteredCount = (wordIds.length * (100 - percent)) / 100;
  let unmasteredCount = 0;
  // The last words are mastered last, so a backward scan exceeds the limit soonest.
  for (let index = wordIds.length - 1; index >= 0; index -= 1) {
    const card = cards.get(wordIds[index] ?? '');
    if (!card || !isCardMastered(card)) {
      unmasteredCount += 1;
    }
    if (unmasteredCount > maxUnmasteredCount) {
      return false;
    }
  }
  return true;
}
