import { groupBy, maxBy, sortBy } from 'es-toolkit';

import { toLocalDate, type LocalDate } from '@/domain/calendar/local-date';
import type { Content } from '@/domain/content/content';
import type { Exercise } from '@/domain/content/exercise';
import type { ExerciseResult } from '@/domain/learner/exercise-result';
import type { Learner } from '@/domain/learner/learner';
import { createTextResponse, type ItemResponse } from '@/domain/scoring/response';
import { isCorrectScore } from '@/domain/scoring/xp';
import type { WritingGrade } from '@/domain/writing/writing-grade';

type Answer = {
  exerciseId: string;
  date: LocalDate;
  time: number;
  /** Absent from a correct answer. */
  miss?: { response: ItemResponse; gradedAttemptId?: string };
};

export type Mistake = {
  exercise: Exercise;
  date: LocalDate;
  response: ItemResponse;
  gradedAttemptId?: string;
  /** Answered correctly on the day of the mistake, which does not remove it. */
  isCorrected: boolean;
};

/** Returns the missed exercises, oldest first, whether the key or the grader scored them. */
export function listMistakes(learner: Learner, content: Content): Mistake[] {
  const answers = [
    ...learner.writingGrades.getAll().flatMap(listGradedAnswers),
    ...learner.exerciseResults.getAll().flatMap(listKeyedAnswers),
  ];
  const mistakes = Object.values(groupBy(answers, (answer) => answer.exerciseId)).flatMap((exerciseAnswers) => {
    const missedAnswer = maxBy(
      exerciseAnswers.filter((answer) => answer.miss),
      (answer) => answer.time,
    );
    if (!missedAnswer?.miss) {
      return [];
    }
    const { exerciseId, date, time, miss } = missedAnswer;
    const corrections = exerciseAnswers.filter((answer) => !answer.miss && answer.time >= time);
    const exercise = corrections.some((answer) => answer.date > date) ? undefined : content.findExercise(exerciseId);
    return exercise ? { exercise, date, ...miss, isCorrected: corrections.length > 0 } : [];
  });
  return sortBy(mistakes, ['date']);
}

function listKeyedAnswers({ id, mistake, answeredAt, correctCount, questionCount }: ExerciseResult): Answer[] {
  const answer = { exerciseId: id, date: toLocalDate(answeredAt), time: answeredAt };
  return [
    ...(mistake ? [{ ...answer, date: mistake.date, miss: { response: mistake.response } }] : []),
    ...(correctCount === questionCount ? [answer] : []),
  ];
}

function listGradedAnswers({ id, exerciseId, text, score, submittedOn, submittedAt }: WritingGrade): Answer[] {
  if (score === undefined) {
    return [];
  }
  const miss = isCorrectScore(score) ? undefined : { response: createTextResponse(text), gradedAttemptId: id };
  return [{ exerciseId, date: submittedOn, time: submittedAt, miss }];
}
