import { addDays, subDays } from 'date-fns';
import { range } from 'es-toolkit';

import { toLocalDate } from '@/domain/calendar/local-date';
import type { Content } from '@/domain/content/content';
import { EXAM_SECTIONS } from '@/domain/content/exercise';
import { getExamLevel, LEVELS, type Level } from '@/domain/content/level';
import { listDrillPool } from '@/domain/exam/pick-exercises';
import type { Section } from '@/domain/learner/attempt';
import { addDailyStats, createDailyStat, type DailyStat } from '@/domain/learner/daily-stat';
import { updateExerciseResult, type ExerciseResult } from '@/domain/learner/exercise-result';
import { applyEdits, createEmptyLearner, type Edits } from '@/domain/learner/learner';
import { DEFAULT_SETTINGS } from '@/domain/learner/settings';
import { findNewMilestones } from '@/domain/progress/find-new-milestones';
import { createRandom, type Random } from '@/domain/random/random';
import { createNewCard, type Card } from '@/domain/review/card';
import { sumAttempts } from '@/domain/scoring/record-answer';
import { createSelectionResponse, createTextResponse } from '@/domain/scoring/response';
import { isWritingExercise } from '@/domain/scoring/score-exercise';

export type History = { cardCount: number; dayCount: number };

/** An HSK 3 learner with a few months behind them. */
export const MONTHS_OF_HISTORY: History = { cardCount: 630, dayCount: 110 };

const STREAK_DAY_COUNT = 12;
const SECTION_ACCURACIES: Record<Section, number> = { vocabulary: 0.82, listening: 0.55, reading: 0.78, writing: 0.68 };

/** Generates the records of a learner who studied in path order until yesterday. The result depends only on the arguments. */
export function simulateLearner({ cardCount, dayCount }: History, content: Content, now: Date): Edits {
  const random = createRandom(`${cardCount}-${dayCount}`);
  const wordIds = LEVELS.flatMap((level) => content.getWordIds(level)).slice(0, cardCount);
  const currentLevel = content.findWordLevel(wordIds.at(-1) ?? '') ?? 1;
  const studiedLevels = LEVELS.filter((level) => level <= currentLevel);
  const edits: Edits = {
    cards: wordIds.map((wordId, index) => simulateCard(wordId, dayCount * (1 - index / cardCount), now, random)),
    dailyStats: range(1, dayCount + 1)
      .filter((age) => age <= STREAK_DAY_COUNT || (age > STREAK_DAY_COUNT + 1 && random() < 0.8))
      .map((age) => simulateDay(subDays(now, age), 0.15 * (1 - age / dayCount), random)),
    exerciseResults: studiedLevels
      .filter((level) => level === getExamLevel(level))
      .flatMap((level) => simulateResults(level, content, now, random)),
    unitProgress: listFinishedUnits(studiedLevels, new Set(wordIds), content).map(({ id, isCheckpoint }) => ({
      id,
      status: 'done',
      bestScore: isCheckpoint ? 90 : 0,
      sittingCount: isCheckpoint ? 1 : 0,
    })),
    documents: { settings: { ...DEFAULT_SETTINGS, isOnboarded: true, currentLevel } },
  };
  const milestones = findNewMilestones(applyEdits(createEmptyLearner('seed'), edits, now), content, now);
  return {
    ...edits,
    milestones: milestones.map(({ id }) => ({ id, achievedAt: subDays(now, random() * dayCount).getTime() })),
  };
}

function simulateCard(wordId: string, ageDays: number, now: Date, random: Random): Card {
  const intervalDays = Math.max(1, Math.round(ageDays * (0.2 + 0.6 * random())));
  return {
    ...createNewCard(wordId, now),
    intervalDays,
    reps: 1 + Math.floor(Math.log2(intervalDays)),
    lapses: Math.floor(random() ** 12 * 5),
    dueAt: addDays(now, Math.floor(random() * (intervalDays + 4))).getTime(),
    state: 'review',
  };
}

function simulateDay(day: Date, accuracyGain: number, random: Random): DailyStat {
  const date = toLocalDate(day);
  const simulateSection = (section: Section, itemCount: number) =>
    sumAttempts(
      section,
      range(itemCount).map(() => ({
        correct: random() < SECTION_ACCURACIES[section] + accuracyGain,
        durationMs: 18_000,
      })),
    );
  return [
    simulateSection('vocabulary', 12 + Math.floor(random() * 14)),
    ...EXAM_SECTIONS.map((section) => simulateSection(section, Math.floor(random() * 6))),
    { episodeCount: 1, newWordCount: 5 },
  ].reduce<DailyStat>(addDailyStats, createDailyStat(`${date}_seed`, date, DEFAULT_SETTINGS.dailyGoalXp));
}

function simulateResults(level: Level, content: Content, now: Date, random: Random): ExerciseResult[] {
  return listDrillPool(content, getExamLevel(level))
    .filter((exercise) => exercise.interaction !== 'composition' && random() < 0.4)
    .map((exercise) => {
      const verdicts = range(exercise.questionCount).map(() => random() < SECTION_ACCURACIES[exercise.section] + 0.15);
      const response = isWritingExercise(exercise)
        ? createTextResponse(verdicts[0] ? (exercise.answer[0] ?? '') : '的')
        : createSelectionResponse(exercise.answer.map((key, index) => (verdicts[index] ? key : Number(key === 0))));
      const correctCount = verdicts.filter(Boolean).length;
      return updateExerciseResult(undefined, { exercise, response, correctCount }, subDays(now, 1 + random() * 25));
    });
}

function listFinishedUnits(levels: Level[], learnedWordIds: Set<string>, content: Content) {
  const units = levels.flatMap((level) => content.getUnits(level));
  const firstOpenIndex = units.findIndex((unit) => !unit.wordIds.every((wordId) => learnedWordIds.has(wordId)));
  return firstOpenIndex === -1 ? units : units.slice(0, firstOpenIndex);
}
