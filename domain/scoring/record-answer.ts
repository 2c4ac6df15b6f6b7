import { millisecondsInMinute } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';

import { toLocalDate } from '@/domain/calendar/local-date';
import type { Exercise } from '@/domain/content/exercise';
import type { Attempt, AttemptMode, Section } from '@/domain/learner/attempt';
import type { DailyStat } from '@/domain/learner/daily-stat';
import { updateExerciseResult } from '@/domain/learner/exercise-result';
import type { Edits, Learner, RuleContext } from '@/domain/learner/learner';
import { addToTodayStat } from '@/domain/learner/today-stat';
import { createNewCard } from '@/domain/review/card';
import { gradeAnswer, type WordAnswer } from '@/domain/review/grade-answer';
import { scheduleReview } from '@/domain/review/schedule-review';
import { MAX_WRITING_LENGTH } from '@/domain/writing/writing-text';

import { hasQuestionAnswer, truncateResponse, type ItemResponse } from './response';
import { isWritingExercise, scoreExercise } from './score-exercise';
import { getAnswerXp } from './xp';

const MAX_ITEM_DURATION_MS = 2 * millisecondsInMinute;
const MAX_COMPOSITION_DURATION_MS = 45 * millisecondsInMinute;

type ExerciseAnswer = { exercise: Exercise; response: ItemResponse; mode: AttemptMode; durationMs: number };

/** Turns a vocabulary answer into its attempt, card and daily statistic. A checkpoint creates no card. */
export function recordWordAnswer(
  learner: Learner,
  answer: WordAnswer & { wordId: string; mode: AttemptMode },
  context: RuleContext,
): Edits {
  const { wordId, mode, isCorrect } = answer;
  const existingCard = learner.cards.get(wordId);
  const card = existingCard ?? createNewCard(wordId, context.now);
  const nextCard = scheduleReview(card, gradeAnswer(card, answer), context.now);
  const isCardChanged = nextCard !== card && (existingCard !== undefined || mode !== 'checkpoint');
  const durationMs = Math.min(answer.durationMs, MAX_ITEM_DURATION_MS);
  const attempts = [createAttempt({ wordId, section: 'vocabulary', correct: isCorrect, durationMs, mode }, context)];
  const newWordCount = isCardChanged && !existingCard ? 1 : 0;
  return {
    attempts,
    cards: isCardChanged ? [nextCard] : [],
    dailyStats: [addToTodayStat(learner, { ...sumAttempts('vocabulary', attempts), newWordCount }, context.now)],
  };
}

/** Scores an exercise against its key, with one attempt per question. Placement answers count toward nothing. */
export function recordExerciseAnswer(learner: Learner, answer: ExerciseAnswer, context: RuleContext): Edits {
  const { exercise, response, mode } = answer;
  const section = exercise.pool === 'grammar' ? 'vocabulary' : exercise.section;
  const durationMs = capQuestionDuration(answer);
  const attempts = scoreExercise(exercise, response)
    // A question that a mock leaves blank costs its points, but must not earn XP.
    .filter((_verdict, questionIndex) => mode !== 'mock' || hasQuestionAnswer(response, questionIndex))
    .map((correct) => createAttempt({ exerciseId: exercise.id, section, correct, durationMs, mode }, context));
  if (mode === 'placement') {
    return { attempts };
  }
  const correctCount = attempts.filter((attempt) => attempt.correct).length;
  const previousResult = learner.exerciseResults.get(exercise.id);
  return {
    attempts,
    exerciseResults: [updateExerciseResult(previousResult, { exercise, response, correctCount }, context.now)],
    dailyStats: [addToTodayStat(learner, sumAttempts(section, attempts), context.now)],
  };
}

/** A composition always goes to the grader; ordering and fill-in go when it can be used. */
export function requiresGrader(exercise: Exercise, mode: AttemptMode, isSignedIn: boolean): boolean {
  if (exercise.interaction === 'composition') {
    return true;
  }
  return isWritingExercise(exercise) && isSignedIn && mode !== 'placement' && mode !== 'checkpoint';
}

/** Queues a written answer for the grader, which gives its attempt and XP. */
export function recordPendingWriting(learner: Learner, attemptId: string, answer: ExerciseAnswer, now: Date): Edits {
  return {
    // Stores today's goal, which may have changed by the time the answer is sent.
    dailyStats: [addToTodayStat(learner, {}, now)],
    writingGrades: [
      {
        id: attemptId,
        exerciseId: answer.exercise.id,
        // A mock's timer can submit a text that is longer than the grader accepts.
        text: truncateResponse(answer.response, MAX_WRITING_LENGTH).text,
        mode: answer.mode,
        durationMs: capQuestionDuration(answer),
        submittedAt: now.getTime(),
        submittedOn: toLocalDate(now),
        status: 'pending',
      },
    ],
  };
}

export function sumAttempts(section: Section, attempts: Pick<Attempt, 'correct' | 'durationMs'>[]): Partial<DailyStat> {
  const tally = { items: attempts.length, correct: attempts.filter((attempt) => attempt.correct).length };
  return {
    ...tally,
    xp: sumBy(attempts, (attempt) => getAnswerXp(attempt.correct)),
    minutes: sumBy(attempts, (attempt) => attempt.durationMs) / millisecondsInMinute,
    sections: { [section]: tally },
  };
}

function capQuestionDuration({ exercise, durationMs }: ExerciseAnswer): number {
  const maxDurationMs = exercise.interaction === 'composition' ? MAX_COMPOSITION_DURATION_MS : MAX_ITEM_DURATION_MS;
  return Math.round(Math.min(durationMs / exercise.questionCount, maxDurationMs));
}

function createAttempt(fields: Omit<Attempt, 'id' | 'score' | 'createdAt'>, { now, createId }: RuleContext): Attempt {
  return { ...fields, id: createId(), score: fields.correct ? 100 : 0, createdAt: now.getTime() };
}
