import type { ExamSection, Exercise } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import { getBlueprint } from '@/domain/exam/blueprint';

type ExerciseType = { id: string; section: ExamSection; interaction: Exercise['interaction'] };

const WRITING_DRILL_TYPES: ExerciseType[] = [
  { id: 'sentence-order', section: 'writing', interaction: 'sentence-order' },
  { id: 'character-fill', section: 'writing', interaction: 'character' },
];

const PLACEMENT_TYPES: ExerciseType[] = [
  { id: 'listening', section: 'listening', interaction: 'choice' },
  { id: 'reading', section: 'reading', interaction: 'choice' },
  ...WRITING_DRILL_TYPES,
];

export function listExerciseTypes(level: ExamLevel, pool: Exercise['pool']): ExerciseType[] {
  if (pool === 'placement') {
    return PLACEMENT_TYPES;
  }
  const partTypes = getBlueprint(level).sections.flatMap(({ section, parts }) =>
    parts.map(({ id, interaction }) => ({ id, section, interaction })),
  );
  return pool === 'drill' ? [...partTypes, ...WRITING_DRILL_TYPES] : partTypes;
}
