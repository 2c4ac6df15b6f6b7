import type { Unit } from '@/domain/content/unit';
import { shuffle } from '@/domain/random/random';
import type { SessionItem } from '@/domain/session/session';
import {
  buildGrammarPracticeItems,
  buildNewWordItems,
  buildReviewItems,
  type BuildContext,
} from '@/domain/session/session-items';

import { isGrammarPracticed, listRemainingWordIds } from './build-path';

const LESSON_WORD_COUNT = 6;
const REVISION_WORD_COUNT = 10;

/** Teaches the unit's next words and its next grammar. A finished unit is revised instead. */
export function buildLesson(unit: Unit, context: BuildContext): SessionItem[] {
  const { learner, content, random } = context;
  const wordIds = listRemainingWordIds(unit, learner, content).slice(0, LESSON_WORD_COUNT);
  const grammarCount = wordIds.length > 0 ? 1 : 3;
  const grammarIds = unit.grammarIds.filter((id) => !isGrammarPracticed(learner, content, id)).slice(0, grammarCount);
  if (wordIds.length + grammarIds.length === 0) {
    return buildReviewItems(shuffle(unit.wordIds, random).slice(0, REVISION_WORD_COUNT), context);
  }
  return [
    ...buildNewWordItems(wordIds, context),
    ...grammarIds.flatMap((grammarId): SessionItem[] => [
      { kind: 'grammar-introduction', grammarId },
      ...buildGrammarPracticeItems(grammarId, content),
    ]),
  ];
}
