import { groupBy, sortBy } from 'es-toolkit';

import { EXAM_SECTIONS, type ExamSection, type Exercise } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import { describeExerciseType } from '@/domain/exam/exercise-types';

import type { Mistake } from './list-mistakes';

const RETRY_EXERCISE_COUNT = 10;

type MistakeCategory = ExamSection | 'grammar';
export type MistakeGroup = { id: string; level: ExamLevel; title: string; mistakes: Mistake[] };

/** Groups by section, then by level and question type, with the largest group first. */
export function groupMistakes(mistakes: Mistake[]): { category: MistakeCategory; groups: MistakeGroup[] }[] {
  return [...EXAM_SECTIONS, 'grammar' as const].flatMap((category) => {
    const categoryMistakes = mistakes.filter(({ exercise }) => getCategory(exercise) === category);
    const groups = Object.entries(
      groupBy(categoryMistakes, ({ exercise }) => `${exercise.level}-${exercise.type}`),
    ).flatMap(([id, members]) => {
      const exercise = members[0]?.exercise;
      return exercise ? { id, level: exercise.level, title: getTypeTitle(exercise), mistakes: members } : [];
    });
    return groups.length > 0 ? { category, groups: sortBy(groups, [(group) => -group.mistakes.length, 'id']) } : [];
  });
}

/** Picks one round, with those first that have not been corrected yet. */
export function pickRetryExerciseIds(mistakes: Mistake[]): string[] {
  return sortBy(mistakes, [(mistake) => Number(mistake.isCorrected), 'date'])
    .slice(0, RETRY_EXERCISE_COUNT)
    .map(({ exercise }) => exercise.id);
}

function getCategory(exercise: Exercise): MistakeCategory {
  return exercise.pool === 'grammar' ? 'grammar' : exercise.section;
}

function getTypeTitle({ pool, level, type }: Exercise): string {
  return pool === 'grammar' ? 'Grammar practice' : describeExerciseType(level, type).title;
}
