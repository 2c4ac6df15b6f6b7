import { takeRightWhile, takeWhile } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import type { Unit } from '@/domain/content/unit';
import type { Word } from '@/domain/content/word';
import { pickSingleQuestions } from '@/domain/exam/pick-exercises';
import { createRandom, shuffle } from '@/domain/random/random';
import { buildWordQuestion } from '@/domain/review/word-question';
import type { SessionItem } from '@/domain/session/session';
import { buildGrammarPracticeItems, createExerciseItem, type BuildContext } from '@/domain/session/session-items';

export const CHECKPOINT_ITEM_COUNT = 10;
export const CHECKPOINT_PASS_COUNT = 8;

const GRAMMAR_ITEM_COUNT = 2;
const EXAM_ITEM_COUNT = 1;

/** Returns the units that `checkpoint` tests. */
export function listGroupUnits(checkpoint: Unit, content: Content): Unit[] {
  const earlierUnits = content.getUnits(checkpoint.level).filter((unit) => unit.order < checkpoint.order);
  return takeRightWhile(earlierUnits, (unit) => !unit.isCheckpoint);
}

/** Returns the units that passing `checkpoint` makes available; none for the last one of its level. */
export function listUnlockedUnits(checkpoint: Unit, content: Content): Unit[] {
  const laterUnits = content.getUnits(checkpoint.level).filter((unit) => unit.order > checkpoint.order);
  return takeWhile(laterUnits, (unit) => !unit.isCheckpoint);
}

export function buildCheckpoint(checkpoint: Unit, context: BuildContext): SessionItem[] {
  const { learner, content } = context;
  const words = listGroupWords(checkpoint, content);
  const grammarPool = listGroupUnits(checkpoint, content)
    .flatMap((unit) => unit.grammarIds)
    .flatMap((id) => buildGrammarPracticeItems(id, content));
  const sittingCount =
    (learner.unitProgress.get(checkpoint.id)?.sittingCount ?? 0) + (learner.abandonedSittingCounts[checkpoint.id] ?? 0);

  /** Each sitting takes the next `count` of one fixed shuffle, so a retry draws other items. */
  function drawForSitting<Item>(pool: Item[], count: number): Item[] {
    const shuffledPool = shuffle(pool, createRandom(checkpoint.id));
    const startIndex = (sittingCount * count) % Math.max(1, pool.length);
    return [...shuffledPool.slice(startIndex), ...shuffledPool.slice(0, startIndex)].slice(0, count);
  }

  const examItemFilter = { level: checkpoint.level, count: EXAM_ITEM_COUNT, taughtWordIds: words.map(({ id }) => id) };
  const exerciseItems = [
    ...drawForSitting(grammarPool, GRAMMAR_ITEM_COUNT),
    ...pickSingleQuestions(examItemFilter, context).map(({ id }) => createExerciseItem(id)),
  ];
  const wordItems = drawForSitting(words, CHECKPOINT_ITEM_COUNT - exerciseItems.length).map((word, index) =>
    buildWordQuestion(word, index, context),
  );
  return [...wordItems, ...exerciseItems];
}

/** Builds a silent question on a word of the group that `items` do not test yet. */
export function buildReplacementItem(checkpoint: Unit, items: SessionItem[], context: BuildContext): SessionItem[] {
  const testedWordIds = items.flatMap((item) => (item.kind === 'word-question' ? item.wordId : []));
  const untestedWords = listGroupWords(checkpoint, context.content).filter(({ id }) => !testedWordIds.includes(id));
  return shuffle(untestedWords, context.random)
    .slice(0, 1)
    .map((word) => buildWordQuestion(word, 0, context));
}

function listGroupWords(checkpoint: Unit, content: Content): Word[] {
  return listGroupUnits(checkpoint, content)
    .flatMap((unit) => unit.wordIds)
    .flatMap((wordId) => content.findWord(wordId) ?? []);
}
