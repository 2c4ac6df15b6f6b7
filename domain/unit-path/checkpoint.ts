import { takeRightWhile } from 'es-toolkit';

import { toLocalDate } from '@/domain/calendar/local-date';
import type { Content } from '@/domain/content/content';
import { getExamLevel } from '@/domain/content/level';
import type { Unit } from '@/domain/content/unit';
import { pickSingleQuestions } from '@/domain/exam/pick-exercises';
import { createDailyStat } from '@/domain/learner/daily-stat';
import type { Edits, Learner } from '@/domain/learner/learner';
import { createRandom, shuffle } from '@/domain/random/random';
import { buildWordQuestion } from '@/domain/review/word-question';
import { CHECKPOINT_BONUS_XP } from '@/domain/scoring/xp';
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

export function buildCheckpoint(checkpoint: Unit, context: BuildContext): SessionItem[] {
  const { learner, content } = context;
  const units = listGroupUnits(checkpoint, content);
  const wordIds = units.flatMap((unit) => unit.wordIds);
  const grammarPool = units.flatMap((unit) => unit.grammarIds).flatMap((id) => buildGrammarPracticeItems(id, content));
  const sittingCount = learner.unitProgress.get(checkpoint.id)?.sittingCount ?? 0;

  /** Each sitting takes the next `count` of one fixed shuffle, so a retry draws other items. */
  function drawForSitting<Item>(pool: Item[], count: number): Item[] {
    const shuffledPool = shuffle(pool, createRandom(checkpoint.id));
    const startIndex = (sittingCount * count) % Math.max(1, pool.length);
    return [...shuffledPool.slice(startIndex), ...shuffledPool.slice(0, startIndex)].slice(0, count);
  }

  const isWordMet = (wordId: string) =>
    wordIds.includes(wordId) || learner.cards.has(wordId) || (content.findWordLevel(wordId) ?? 0) < checkpoint.level;
  const level = getExamLevel(checkpoint.level);
  const exerciseItems = [
    ...drawForSitting(grammarPool, GRAMMAR_ITEM_COUNT),
    ...pickSingleQuestions({ level, count: EXAM_ITEM_COUNT, isWordMet }, context).map(({ id }) =>
      createExerciseItem(id),
    ),
  ];
  const wordItems = drawForSitting(wordIds, CHECKPOINT_ITEM_COUNT - exerciseItems.length)
    .flatMap((wordId) => content.findWord(wordId) ?? [])
    .map((word, index) => buildWordQuestion(word, index, context));
  return [...wordItems, ...exerciseItems];
}

/** Builds a silent question on a word of the group that `items` do not test yet. */
export function buildReplacementItem(checkpoint: Unit, items: SessionItem[], context: BuildContext): SessionItem[] {
  const testedWordIds = items.flatMap((item) => (item.kind === 'word-question' ? item.wordId : []));
  const untestedWords = listGroupUnits(checkpoint, context.content)
    .flatMap((unit) => unit.wordIds)
    .filter((wordId) => !testedWordIds.includes(wordId))
    .flatMap((wordId) => context.content.findWord(wordId) ?? []);
  return shuffle(untestedWords, context.random)
    .slice(0, 1)
    .map((word) => buildWordQuestion(word, 0, context));
}

/** Records a sitting. The bonus has a fixed id, so passing on two devices still earns it once. */
export function recordCheckpoint(learner: Learner, unitId: string, correctCount: number, now: Date): Edits {
  const previousProgress = learner.unitProgress.get(unitId);
  const wasPassed = previousProgress?.status === 'done';
  const isPassed = correctCount >= CHECKPOINT_PASS_COUNT;
  const bonus = createDailyStat(`checkpoint_${unitId}`, toLocalDate(now), learner.settings.dailyGoalXp);
  return {
    unitProgress: [
      {
        id: unitId,
        status: wasPassed || isPassed ? 'done' : 'available',
        bestScore: Math.max(previousProgress?.bestScore ?? 0, (100 * correctCount) / CHECKPOINT_ITEM_COUNT),
        sittingCount: (previousProgress?.sittingCount ?? 0) + 1,
      },
    ],
    dailyStats: isPassed && !wasPassed ? [{ ...bonus, xp: CHECKPOINT_BONUS_XP }] : [],
  };
}
