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

/** Stops as soon as `percent` is out of reach. `wordIds` are in path order, so it starts with the last. */
export function isMasteryReached({ cards }: Learner, wordIds: string[], percent: number): boolean {
  const maxUnmasteredCount = (wordIds.length * (100 - percent)) / 100;
  let unmasteredCount = 0;
  return [...wordIds].reverse().every((wordId) => {
    const card = cards.get(wordId);
    unmasteredCount += card && isCardMastered(card) ? 0 : 1;
    return unmasteredCount <= maxUnmasteredCount;
  });
}
