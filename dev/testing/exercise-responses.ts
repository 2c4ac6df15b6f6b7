import { range } from 'es-toolkit';

import { getPlainText } from '@/domain/content/annotated-text';
import type { Exercise } from '@/domain/content/exercise';
import { shuffle, type Random } from '@/domain/random/random';
import { createSelectionResponse, createTextResponse, type ItemResponse } from '@/domain/scoring/response';
import { isWritingExercise } from '@/domain/scoring/score-exercise';

export function createExerciseResponse(exercise: Exercise, isCorrect: boolean): ItemResponse {
  if (isWritingExercise(exercise)) {
    return createTextResponse(isCorrect ? (exercise.answer[0] ?? '') : '错错');
  }
  return createSelectionResponse(exercise.answer.map((key) => (isCorrect ? key : Number(key === 0))));
}

export function createKeyResponse(exercise: Exercise): ItemResponse {
  return createExerciseResponse(exercise, true);
}

/** A uniformly random choice among the options, tiles or candidates that the renderer offers. */
export function createGuessResponse(exercise: Exercise, random: Random): ItemResponse {
  switch (exercise.interaction) {
    case 'choice':
      return createSelectionResponse(
        exercise.prompt.questions.map(({ options }) => Math.floor(random() * options.length)),
      );
    case 'matching':
      return createSelectionResponse(shuffle(exercise.answer, random));
    case 'paragraph-order':
      return createSelectionResponse(shuffle(range(exercise.questionCount), random));
    case 'sentence-order':
      return createTextResponse(shuffle(exercise.prompt.pieces, random).map(getPlainText).join(''));
    case 'character':
      return createTextResponse(shuffle(exercise.prompt.candidates, random)[0] ?? '');
    case 'composition':
      return createTextResponse('我今天很高兴。');
  }
}
