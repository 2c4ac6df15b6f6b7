import type { Exercise, WritingExercise } from '@/domain/content/exercise';

import type { ItemResponse } from './response';

export function isWritingExercise(exercise: Exercise): exercise is WritingExercise {
  return ['sentence-order', 'character', 'composition'].includes(exercise.interaction);
}

/** Returns whether each question of `exercise` is answered as the key says. */
export function scoreExercise(exercise: Exercise, response: ItemResponse): boolean[] {
  if (isWritingExercise(exercise)) {
    return [isAcceptedAnswer(exercise.answer, response.text)];
  }
  return exercise.answer.map((optionIndex, questionIndex) => response.selections[questionIndex] === optionIndex);
}

/** Compares without regard to spaces, punctuation, case and character width. */
export function isAcceptedAnswer(acceptedAnswers: string[], text: string): boolean {
  const normalizedText = normalizeAnswer(text);
  return acceptedAnswers.some((acceptedAnswer) => normalizeAnswer(acceptedAnswer) === normalizedText);
}

export function countAnsweredQuestions(exercise: Exercise, response: ItemResponse): number {
  if (isWritingExercise(exercise)) {
    return response.text.trim() === '' ? 0 : 1;
  }
  return response.selections.filter((selection) => selection !== null).length;
}

function normalizeAnswer(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
