import { pick, sortBy } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import type { Attempt } from '@/domain/learner/attempt';
import { addDailyStats, createDailyStat, type DailyStat } from '@/domain/learner/daily-stat';
import { updateExerciseResult, type ExerciseResult } from '@/domain/learner/exercise-result';
import type { Learner } from '@/domain/learner/learner';
import { sumAttempts } from '@/domain/scoring/record-answer';
import { createTextResponse } from '@/domain/scoring/response';
import { isCorrectScore } from '@/domain/scoring/xp';

import type { GradeRequest } from './grade-request';
import type { Assessment, WritingGrade } from './writing-grade';

/** The id is fixed, so the XP counts once however often it is delivered. */
export function getGradeStatId(attemptId: string): string {
  return `writing_${attemptId}`;
}

export function createSubmission(request: GradeRequest): Omit<WritingGrade, 'status'> {
  return {
    id: request.attemptId,
    ...pick(request, ['exerciseId', 'text', 'mode', 'durationMs', 'submittedAt', 'submittedOn']),
  };
}

/** Returns the records of a graded answer, all dated at its submission. */
export function createGradedRecords(
  request: GradeRequest,
  assessment: Assessment,
): { grade: WritingGrade; attempt: Attempt; dailyStat: DailyStat } {
  const { attemptId, submittedAt, submittedOn } = request;
  const { score } = assessment;
  const submission = createSubmission(request);
  const attempt: Attempt = {
    ...pick(submission, ['id', 'exerciseId', 'mode', 'durationMs']),
    section: 'writing',
    correct: isCorrectScore(score),
    score,
    createdAt: submittedAt,
  };
  const emptyStat = createDailyStat(getGradeStatId(attemptId), submittedOn, request.goalXp);
  return {
    grade: { ...submission, status: 'graded', ...assessment },
    attempt,
    dailyStat: addDailyStats(emptyStat, sumAttempts('writing', [attempt])),
  };
}

/**
 * Returns the exercise results that do not reflect `grades` yet. A grade counts at its submission time, so grades can
 * be applied in any order, on any device and repeatedly.
 */
export function listOutdatedResults(
  grades: readonly WritingGrade[],
  learner: Learner,
  content: Content,
): ExerciseResult[] {
  const updatedResults = new Map<string, ExerciseResult>();
  for (const { exerciseId, text, score, submittedAt } of sortBy(grades, ['submittedAt'])) {
    const result = updatedResults.get(exerciseId) ?? learner.exerciseResults.get(exerciseId);
    if (score === undefined || (result && submittedAt >= result.firstAnsweredAt && submittedAt <= result.answeredAt)) {
      continue;
    }
    const correctCount = Number(isCorrectScore(score));
    const exercise = content.findExercise(exerciseId);
    if (result && submittedAt < result.firstAnsweredAt) {
      updatedResults.set(exerciseId, { ...result, firstCorrectCount: correctCount, firstAnsweredAt: submittedAt });
    } else if (exercise) {
      const scoredExercise = { exercise, response: createTextResponse(text), correctCount };
      updatedResults.set(exerciseId, updateExerciseResult(result, scoredExercise, new Date(submittedAt)));
    }
  }
  return [...updatedResults.values()];
}
