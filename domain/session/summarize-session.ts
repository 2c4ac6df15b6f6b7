import { sumBy, uniq } from 'es-toolkit';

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

export function summarizeSession(session: Session, learner: Learner): SessionSummary {
  const verdicts = session.outcomes.flatMap((outcome) => getVerdicts(outcome, learner));
  const missedItems = session.outcomes
    .filter((outcome) => getVerdicts(outcome, learner).includes(false))
    .flatMap((outcome) => session.items[outcome.itemIndex] ?? []);
  return {
    items: verdicts.length,
    correct: verdicts.filter(Boolean).length,
    xp: sumBy(verdicts, getAnswerXp) + (session.rewards?.bonusXp ?? 0),
    durationMs: sumBy(session.outcomes, (outcome) => outcome.durationMs),
    ungradedCount: session.outcomes.filter((outcome) => getVerdicts(outcome, learner).length === 0).length,
    missedWordIds: uniq(missedItems.flatMap((item) => (item.kind === 'word-question' ? item.wordId : []))),
    missedExerciseIds: uniq(missedItems.flatMap((item) => (item.kind === 'exercise' ? item.exerciseId : []))),
  };
}

/** Returns one verdict per question, or none while the grader has not scored the answer. */
function getVerdicts(outcome: Outcome, learner: Pick<Learner, 'writingGrades'>): boolean[] {
  if (outcome.gradedAttemptId === undefined) {
    return outcome.verdicts;
  }
  const score = learner.writingGrades.get(outcome.gradedAttemptId)?.score;
  return score === undefined ? [] : [isCorrectScore(score)];
}
