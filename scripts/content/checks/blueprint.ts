import { groupBy, sumBy } from 'es-toolkit';

import type { ExamLevel } from '@/domain/content/level';
import { getBlueprint, type BlueprintSection } from '@/domain/exam/blueprint';
import { createReporter, type ContentError, type ReportError } from '../content-error';
import type { ParsedExercise } from '../source/parse-sources';
import { countHanzi } from '../text/markup';
import { measureExercise, type Stimulus } from './measure-exercise';
import { PART_FORMATS, type ExerciseFormat, type Range } from './part-formats';

const LENGTH_TOLERANCE = 0.15;

/** Checks each exercise against the format of its part, and each paper's sections against the blueprint. */
export function checkBlueprint(level: ExamLevel, exercises: ParsedExercise[], errors: ContentError[]): void {
  for (const exercise of exercises) {
    checkExerciseFormat(exercise, createReporter(errors, exercise));
  }
  const paperExercises = exercises.filter(({ pool }) => pool === 'paper');
  for (const [file, fileExercises] of Object.entries(groupBy(paperExercises, (exercise) => exercise.file))) {
    const section = getBlueprint(level).sections.find((candidate) => file.endsWith(`/${candidate.section}.yaml`));
    if (section) {
      checkPaperSection(level, section, fileExercises, createReporter(errors, { file }));
    } else {
      errors.push({ file, cause: `level ${level} has no such section` });
    }
  }
}

function describeFormat({ questionCounts, turnCount, optionCount, hasExample }: ExerciseFormat): string {
  const details = [
    turnCount && `${turnCount} turns`,
    optionCount && `${optionCount} options`,
    hasExample && 'an example',
  ];
  return [`${questionCounts.join(' or ')} question(s)`, ...details].filter(Boolean).join(', ');
}

function findFormat({ level, source }: ParsedExercise): ExerciseFormat | undefined {
  const { questionCount, stimuli, optionLists } = measureExercise(source);
  return PART_FORMATS[level][source.type]?.find(
    (format) =>
      format.questionCounts.includes(questionCount) &&
      optionLists.every((options) => options.length === format.optionCount) &&
      stimuli.every(({ turnCount }) => !format.turnCount || turnCount === format.turnCount) &&
      Boolean(format.hasExample) === ('example' in source && source.example !== undefined),
  );
}

function checkExerciseFormat(exercise: ParsedExercise, report: ReportError): void {
  const { level, section, pool, source } = exercise;
  const { questionCount, stimuli, optionLists } = measureExercise(source);
  if (stimuli.some(({ turnCount }) => (turnCount !== undefined) !== (section === 'listening'))) {
    report(section === 'listening' ? 'a listening exercise needs audio' : 'only a listening exercise has audio');
  }
  if (pool === 'placement' && questionCount !== 1) {
    report(`a placement item has 1 question, not ${questionCount}`);
  }
  const formats = PART_FORMATS[level][source.type];
  const format = findFormat(exercise);
  if (!format) {
    if (formats) {
      report(`${source.type} must have ${formats.map(describeFormat).join('; or ')}`);
    }
    return;
  }

  for (const stimulus of stimuli) {
    checkLength(stimulus, format.length, report);
    if (format.hasBlanks && !stimulus.text.includes('____')) {
      report(`"${stimulus.text.slice(0, 12)}" has no blank`);
    }
  }
  for (const option of optionLists.flat()) {
    if ((typeof option !== 'string') !== Boolean(format.hasPictureOptions)) {
      report(`${source.type} must have ${format.hasPictureOptions ? 'picture' : 'text'} options`);
    } else if (typeof option === 'string') {
      const hanziCount = countHanzi(option);
      checkLength({ text: option, hanziCount, filledHanziCount: hanziCount }, format.optionLength, report);
    }
  }
  if (source.interaction === 'composition') {
    const comparisons = [
      ['pictures', source.pictures.length, format.pictureCount],
      ['requiredWords', source.requiredWords.length, format.requiredWordCount],
      ['minLength', source.minLength, format.minLength],
    ] as const;
    for (const [field, actual, expected] of comparisons) {
      if (expected !== undefined && actual !== expected) {
        report(`${field}: expected ${expected}, found ${actual ?? 'none'}`);
      }
    }
  }
}

/** The blueprint does not say whether a length includes the blanks, so either count may be in range. */
function checkLength(
  { text, hanziCount, filledHanziCount }: Stimulus,
  range: Range | undefined,
  report: ReportError,
): void {
  if (!range) {
    return;
  }
  const min = Math.floor(range[0] * (1 - LENGTH_TOLERANCE));
  const max = Math.ceil(range[1] * (1 + LENGTH_TOLERANCE));
  if (filledHanziCount < min || hanziCount > max) {
    const count = filledHanziCount < min ? filledHanziCount : hanziCount;
    report(`"${text.slice(0, 12).replaceAll('\n', ' ')}…" has ${count} hanzi, expected ${min}–${max}`);
  }
}

function checkPaperSection(
  level: ExamLevel,
  { parts }: BlueprintSection,
  exercises: ParsedExercise[],
  report: ReportError,
): void {
  const partIndexes = exercises.map(({ source }) => parts.findIndex(({ id }) => id === source.type));
  if (partIndexes.some((partIndex, position) => partIndex < (partIndexes[position - 1] ?? 0))) {
    report(`the exercises must be of the parts ${parts.map(({ id }) => id).join(', ')}, in that order`);
  }
  for (const part of parts) {
    const partExercises = exercises.filter(({ source }) => source.type === part.id);
    const itemCount = sumBy(partExercises, ({ source }) => measureExercise(source).questionCount);
    if (itemCount !== part.itemCount) {
      report(`${part.id} has ${itemCount} items, expected ${part.itemCount}`);
    }
    for (const format of PART_FORMATS[level][part.id] ?? []) {
      const count = partExercises.filter((exercise) => findFormat(exercise) === format).length;
      if (count !== format.count) {
        report(`${part.id} has ${count} exercise(s) with ${describeFormat(format)}, expected ${format.count}`);
      }
    }
  }
}
