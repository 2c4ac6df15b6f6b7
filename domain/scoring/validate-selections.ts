import { getPlainText } from '@/domain/content/annotated-text';
import type { Exercise } from '@/domain/content/exercise';

import type { ItemResponse } from './response';

/** Returns whether the selections of a stored response still exist in `exercise`, which an update may have changed. */
export function hasValidSelections(exercise: Exercise, { selections, text }: ItemResponse): boolean {
  switch (exercise.interaction) {
    case 'choice':
      return areInRange(
        selections,
        exercise.prompt.questions.map(({ options }) => options.length),
      );
    case 'matching':
      return areInRange(
        selections,
        exercise.answer.map(() => exercise.prompt.options.length),
      );
    case 'paragraph-order':
      return areInRange(
        selections,
        exercise.answer.map(() => exercise.prompt.paragraphs.length),
      );
    case 'sentence-order':
      return selections.map((index) => getPlainText(exercise.prompt.pieces[index ?? -1] ?? '')).join('') === text;
    case 'character':
    case 'composition':
      return selections.length === 0;
  }
}

/** `optionCounts` has one entry per question. */
function areInRange(selections: ItemResponse['selections'], optionCounts: number[]): boolean {
  return selections.every((selection, index) => selection === null || selection < (optionCounts[index] ?? 0));
}
