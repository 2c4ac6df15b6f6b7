import { mean } from 'es-toolkit';

import type { ExamSection } from '@/domain/content/exercise';
import type { Learner } from '@/domain/learner/learner';

import type { MockAnswer, MockResult } from './mock-result';

/** No pass mark is published for HSK 3.0, so this is shown as a target. */
export const TARGET_SCORE = 60;

export type Grades = Pick<Learner, 'writingGrades'>;

/** Returns the mean score of the questions from 0 to 100, or undefined when none is scored. */
export function scoreMockAnswers(answers: MockAnswer[], { writingGrades }: Grades): number | undefined {
  const scores = answers.flatMap(({ verdicts, gradedAttemptId }) =>
    gradedAttemptId === undefined
      ? verdicts.map((isCorrect) => (isCorrect ? 100 : 0))
      : (writingGrades.get(gradedAttemptId)?.score ?? []),
  );
  return scores.length === 0 ? undefined : Math.round(mean(scores));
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
