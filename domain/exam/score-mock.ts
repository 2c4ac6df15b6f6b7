import { mean, partition, sumBy } from 'es-toolkit';

import type { ExamSection } from '@/domain/content/exercise';
import type { Learner } from '@/domain/learner/learner';

import type { MockAnswer, MockResult } from './mock-result';
import { hasAnswer } from './mock-sitting';

/** No pass mark is published for HSK 3.0, so this is shown as a target. */
export const TARGET_SCORE = 60;

export type Grades = Pick<Learner, 'writingGrades'>;

/**
 * Returns the mean score of the questions from 0 to 100, or undefined when it cannot be estimated. An answer that
 * awaits its grade counts as the mean of the scored ones, so that a blank weighs no more than it will in the end.
 */
export function scoreMockAnswers(answers: MockAnswer[], { writingGrades }: Grades): number | undefined {
  const [givenAnswers, blankAnswers] = partition(
    answers,
    (answer) => hasAnswer(answer) || answer.verdicts.includes(true),
  );
  const givenScores = givenAnswers.flatMap(({ verdicts, gradedAttemptId }) =>
    gradedAttemptId === undefined
      ? verdicts.map((isCorrect) => (isCorrect ? 100 : 0))
      : [writingGrades.get(gradedAttemptId)?.score],
  );
  const knownScores = givenScores.filter((score) => score !== undefined);
  const blankCount = sumBy(blankAnswers, ({ verdicts }) => verdicts.length);
  if (knownScores.length === 0) {
    return blankCount > 0 && givenScores.length === 0 ? 0 : undefined;
  }
  return Math.round((mean(knownScores) * givenScores.length) / (givenScores.length + blankCount));
}

export function countUngradedAnswers({ answers }: MockResult, { writingGrades }: Grades): number {
  return answers.filter(
    ({ gradedAttemptId }) => gradedAttemptId !== undefined && writingGrades.get(gradedAttemptId)?.score === undefined,
  ).length;
}

export function scoreMockSections(result: MockResult, grades: Grades): { section: ExamSection; score?: number }[] {
  return result.sections.map(({ section }) => ({
    section,
    score: scoreMockAnswers(
      result.answers.filter((answer) => answer.section === section),
      grades,
    ),
  }));
}
