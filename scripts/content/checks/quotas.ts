import { range, sumBy } from 'es-toolkit';

import { EXAM_SECTIONS, type Exercise } from '@/domain/content/exercise';
import type { ExamLevel, Level } from '@/domain/content/level';
import { getBlueprint } from '@/domain/exam/blueprint';
import type { LevelContent } from '../compile/level';
import { createReporter, type ContentError, type ReportError } from '../content-error';

const WORD_COUNTS: Record<Level, number> = { 1: 300, 2: 200, 3: 500, 4: 1000, 5: 1600, 6: 1800, 7: 5600 };
export const GRAMMAR_ROW_COUNTS: Record<ExamLevel, number> = { 1: 70, 2: 78, 3: 96, 4: 95, 5: 70, 6: 50 };
const PAPER_COUNT = 3;
const DRILL_PAPER_COUNT = 2;
const MIN_OBJECTIVE_DRILL_COUNT = 10;
const MIN_COMPOSITION_DRILL_COUNT = 6;
const MIN_WRITING_DRILL_COUNT = 40;
const MIN_PLACEMENT_COUNT = 18;

/** Checks that a level covers the syllabus and has a full question bank. */
export function checkQuotas({ level, words, grammar, exercises }: LevelContent, errors: ContentError[]): void {
  const createDirectoryReporter = (name: string) => createReporter(errors, { file: `level-${level}/${name}` });
  if (words.length !== WORD_COUNTS[level]) {
    createDirectoryReporter('units')(`the level has ${words.length} words, expected ${WORD_COUNTS[level]}`);
  }
  if (level === 7) {
    return;
  }
  const coveredRows = new Set(grammar.flatMap(({ syllabusRows }) => syllabusRows));
  const missingRows = range(1, GRAMMAR_ROW_COUNTS[level] + 1).filter((row) => !coveredRows.has(row));
  if (missingRows.length > 0) {
    createDirectoryReporter('grammar')(`no entry covers the syllabus rows ${missingRows.join(', ')}`);
  }
  checkQuestionBank(level, exercises, createDirectoryReporter('exercises'));
}

function checkQuestionBank(level: ExamLevel, exercises: Exercise[], report: ReportError): void {
  const requireItems = (name: string, minCount: number, isIncluded: (exercise: Exercise) => boolean) => {
    const count = sumBy(exercises.filter(isIncluded), ({ questionCount }) => questionCount);
    if (count < minCount) {
      report(`${name} has ${count} items, expected at least ${minCount}`);
    }
  };
  const requireDrills = (type: string, minCount: number) =>
    requireItems(`drill type ${type}`, minCount, (exercise) => exercise.pool === 'drill' && exercise.type === type);

  for (const { section, parts } of getBlueprint(level).sections) {
    for (const paperId of range(1, PAPER_COUNT + 1).map((number) => `${level}-paper-${number}`)) {
      const itemCount = sumBy(parts, (part) => part.itemCount);
      requireItems(
        `${paperId} ${section}`,
        itemCount,
        (exercise) => exercise.paperId === paperId && exercise.section === section,
      );
    }
    for (const { id, itemCount, interaction } of parts) {
      const minCount = interaction === 'composition' ? MIN_COMPOSITION_DRILL_COUNT : MIN_OBJECTIVE_DRILL_COUNT;
      requireDrills(id, Math.max(minCount, itemCount * DRILL_PAPER_COUNT));
    }
  }
  requireDrills('sentence-order', MIN_WRITING_DRILL_COUNT);
  requireDrills('character-fill', MIN_WRITING_DRILL_COUNT);
  requireItems('placement', MIN_PLACEMENT_COUNT, ({ pool }) => pool === 'placement');
  for (const section of EXAM_SECTIONS) {
    requireItems(
      `placement ${section}`,
      1,
      (exercise) => exercise.pool === 'placement' && exercise.section === section,
    );
  }
}
