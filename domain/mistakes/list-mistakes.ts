import { sortBy } from 'es-toolkit';

import type { LocalDate } from '@/domain/calendar/local-date';
import type { Content } from '@/domain/content/content';
import type { Exercise } from '@/domain/content/exercise';
import type { Learner } from '@/domain/learner/learner';
import type { ItemResponse } from '@/domain/scoring/response';

export type Mistake = {
  exercise: Exercise;
  date: LocalDate;
  response: ItemResponse;
  /** Present where the grader scored the answer. */
  gradedAttemptId: string | undefined;
  /** Answered correctly on the day of the mistake, which does not remove it. */
  isCorrected: boolean;
};

/** Returns the missed exercises, oldest first. */
export function listMistakes({ exerciseResults, writingGrades }: Learner, content: Content): Mistake[] {
  const gradedAttemptIds = new Map(
    writingGrades
      .getAll()
      .filter((grade) => grade.status === 'graded')
      .map(({ id, exerciseId, text }) => [`${exerciseId} ${text}`, id]),
  );
  const mistakes = exerciseResults.getAll().flatMap(({ id, mistake, correctCount, questionCount }) => {
    const exercise = mistake && content.findExercise(id);
    if (!mistake || !exercise) {
      return [];
    }
    const gradedAttemptId = gradedAttemptIds.get(`${id} ${mistake.response.text}`);
    return { exercise, ...mistake, gradedAttemptId, isCorrected: correctCount === questionCount };
  });
  return sortBy(mistakes, ['date']);
}
