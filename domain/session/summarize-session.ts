import { partition, sumBy, uniq } from 'es-toolkit';

import type { Tally } from '@/domain/learner/daily-stat';
import type { Learner } from '@/domain/learner/learner';
import { getAnswerXp, isCorrectScore } from '@/domain/scoring/xp';

import type { Outcome, Session } from './session';

export type SessionSummary = Tally & {
  xp: number;
  durationMs: number;
  ungradedCount: number;
  missedWordIds: string[];
  missedExerciseIds: string[];
};

/** An answer that awaits its grade counts toward accuracy by the key, but earns no XP yet. */
export function summarizeSession(session: Session, learner: Learner): SessionSummary {
  const results = session.outcomes.map((outcome) => resolveOutcome(outcome, learner));
  const [ungradedResults, finalResults] = partition(results, (result) => result.isUngraded);
  const verdicts = results.flatMap((result) => result.verdicts);
  const missedItems = results
    .filter((result) => result.verdicts.includes(false))
    .flatMap((result) => session.items[result.itemIndex] ?? []);
  return {
    items: verdicts.length,
    correct: verdicts.filter(Boolean).length,
    xp: sumBy(finalResults, (result) => sumBy(result.verdicts, getAnswerXp)) + (session.rewards?.bonusXp ?? 0),
    durationMs: sumBy(results, (result) => result.durationMs),
    ungradedCount: ungradedResults.length,
    missedWordIds: uniq(missedItems.flatMap((item) => (item.kind === 'word-question' ? item.wordId : []))),
    missedExerciseIds: uniq(missedItems.flatMap((item) => (item.kind === 'exercise' ? item.exerciseId : []))),
  };
}

/** Replaces the verdicts of `outcome` with the grader's, once it has scored the answer. */
function resolveOutcome(outcome: Outcome, learner: Learner): Outcome & { isUngraded: boolean } {
  const { gradedAttemptId } = outcome;
  const score = gradedAttemptId === undefined ? undefined : learner.writingGrades.get(gradedAttemptId)?.score;
  return score === undefined
    ? { ...outcome, isUngraded: gradedAttemptId !== undefined }
    : { ...outcome, verdicts: [isCorrectScore(score)], isUngraded: false };
}
