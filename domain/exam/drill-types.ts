import { sumBy } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import type { ExamSection } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import { calculateAccuracy, sumTallies } from '@/domain/learner/daily-stat';
import type { Learner } from '@/domain/learner/learner';

import { findBlueprintSection } from './blueprint-section';
import { EXTRA_WRITING_TYPES, type ExerciseTypeDescription } from './exercise-types';
import { listDrillCandidates } from './pick-exercises';

export type DrillType = ExerciseTypeDescription & { isExamPart: boolean };
export type DrillTypeSummary = DrillType & {
  accuracy: number | undefined;
  questionCount: number;
  seenQuestionCount: number;
};

export function listDrillTypes(level: ExamLevel, section: ExamSection): DrillType[] {
  const parts = findBlueprintSection(level, section)?.parts ?? [];
  const extraTypes = section === 'writing' ? EXTRA_WRITING_TYPES : [];
  return [
    ...parts.map((part) => ({ ...part, isExamPart: true })),
    ...extraTypes.map((type) => ({ ...type, isExamPart: false })),
  ];
}

/** The accuracy is that of the latest answer to each exercise of the type, in drills and mocks. */
export function summarizeDrillTypes(
  { level, section }: { level: ExamLevel; section: ExamSection },
  learner: Learner,
  content: Content,
): DrillTypeSummary[] {
  const results = learner.exerciseResults.getAll().filter((result) => result.level === level);
  const submittedIds = new Set(learner.writingGrades.getAll().map((grade) => grade.exerciseId));
  return listDrillTypes(level, section).map((type) => {
    const exercises = listDrillCandidates({ level, section, type: type.id }, learner, content);
    const seenExercises = exercises.filter(({ id }) => learner.exerciseResults.has(id) || submittedIds.has(id));
    const tallies = results
      .filter((result) => result.type === type.id)
      .map((result) => ({ items: result.questionCount, correct: result.correctCount }));
    return {
      ...type,
      accuracy: calculateAccuracy(sumTallies(tallies)),
      questionCount: sumBy(exercises, (exercise) => exercise.questionCount),
      seenQuestionCount: sumBy(seenExercises, (exercise) => exercise.questionCount),
    };
  });
}
