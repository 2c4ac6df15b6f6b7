import { range, sortBy, uniqBy } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import type { ExamLevel } from '@/domain/content/level';
import type { MockResult } from '@/domain/exam/mock-result';
import { hasAnswer } from '@/domain/exam/mock-sitting';
import type { Learner } from '@/domain/learner/learner';

/** Below this share of answered items a mock section counts as abandoned, and its blanks say nothing. */
const MIN_ANSWERED_SHARE = 0.5;

export type FirstAttempt = {
  exerciseId: string;
  type: string;
  answeredAt: number;
  /** One per question, from 0 to 1. */
  scores: number[];
};

/** Returns the first attempt at each exercise of the level, newest first. A repeat measures memory of the item. */
export function listFirstAttempts(level: ExamLevel, learner: Learner, content: Content): FirstAttempt[] {
  const keyedAttempts = learner.exerciseResults
    .getAll()
    .filter((result) => result.level === level)
    .map(({ id, type, firstAnsweredAt, questionCount, firstCorrectCount }) => ({
      exerciseId: id,
      type,
      answeredAt: firstAnsweredAt,
      scores: range(questionCount).map((index) => Number(index < firstCorrectCount)),
    }));
  const gradedAttempts = learner.writingGrades.getAll().flatMap(({ exerciseId, submittedAt, score }) => {
    const exercise = exerciseId.startsWith(`${level}-`) ? content.findExercise(exerciseId) : undefined;
    return exercise && score !== undefined
      ? { exerciseId, type: exercise.type, answeredAt: submittedAt, scores: [score / 100] }
      : [];
  });
  const blankAttempts = learner.mockResults
    .getAll()
    .filter((result) => result.level === level)
    .flatMap(listBlankAttempts);
  const attempts = sortBy([...gradedAttempts, ...keyedAttempts, ...blankAttempts], ['answeredAt']);
  return uniqBy(attempts, (attempt) => attempt.exerciseId).reverse();
}

/** An item that the clock left blank has no exercise result, but costs points in the exam. */
function listBlankAttempts({ sections, answers, finishedAt }: MockResult): FirstAttempt[] {
  return sections.flatMap(({ section }) => {
    const sectionAnswers = answers.filter((answer) => answer.section === section);
    const isAbandoned = sectionAnswers.filter(hasAnswer).length < sectionAnswers.length * MIN_ANSWERED_SHARE;
    return sectionAnswers
      .filter((answer) => !isAbandoned && !hasAnswer(answer) && answer.verdicts.length > 0)
      .map(({ exerciseId, type, verdicts }) => ({
        exerciseId,
        type,
        answeredAt: finishedAt,
        scores: verdicts.map(Number),
      }));
  });
}
