import type { ExamLevel } from '@/domain/content/level';

import { getBlueprint } from './blueprint';

export type ExerciseTypeDescription = { id: string; title: string; task: string; tip: string };

/** Writing drills that every level has, beside the parts of its exam. */
export const EXTRA_WRITING_TYPES: ExerciseTypeDescription[] = [
  {
    id: 'sentence-order',
    title: 'Word order',
    task: 'Put the words in order to make a sentence',
    tip: 'Find the verb first. Time and place go before it.',
  },
  {
    id: 'character-fill',
    title: 'Missing character',
    task: 'Write the character for the pinyin',
    tip: 'Read the whole sentence: the neighboring character usually completes a word.',
  },
];

/** Grammar practice and placement items belong to no part of the exam. */
const GENERAL_TYPE = { title: 'Choose the answer', task: 'Pick the option that fits best', tip: '' };

export function describeExerciseType(level: ExamLevel, type: string): ExerciseTypeDescription {
  const parts = getBlueprint(level).sections.flatMap((section) => section.parts);
  return [...parts, ...EXTRA_WRITING_TYPES].find(({ id }) => id === type) ?? { id: type, ...GENERAL_TYPE };
}
