import type { Content } from '@/domain/content/content';
import type { Level } from '@/domain/content/level';
import type { Learner } from '@/domain/learner/learner';
import { isCardMastered } from '@/domain/review/card';

type Mastery = { level: Level; wordCount: number; masteredCount: number; learningCount: number };

export function calculateMastery(learner: Learner, content: Content, level: Level): Mastery {
  const wordIds = content.getWordIdSet(level);
  const cards = learner.cards.getAll().filter((card) => wordIds.has(card.id));
  const masteredCount = cards.filter(isCardMastered).length;
  return { level, wordCount: wordIds.size, masteredCount, learningCount: cards.length - masteredCount };
}
