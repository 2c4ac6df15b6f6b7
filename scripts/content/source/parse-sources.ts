import { isPlainObject } from 'es-toolkit';
import { parseDocument } from 'yaml';
import { z } from 'zod';

import type { ExamSection, Exercise } from '@/domain/content/exercise';
import { examLevelSchema, levelSchema, type ExamLevel, type Level } from '@/domain/content/level';
import { createReporter, type ContentError, type ReportError, type SourceLocation } from '../content-error';
import { listExerciseTypes } from './exercise-types';
import type { SourceFile } from './read-source-files';
import {
  exerciseHeaderSchema,
  exerciseSourceSchema,
  glossarySourceSchema,
  grammarSourceSchema,
  unitSourceSchema,
  wordSourceSchema,
  type ExerciseSource,
  type GrammarSource,
  type WordSource,
} from './schemas';

export type ParsedWord = SourceLocation & { level: Level; source: WordSource };
export type ParsedUnit = SourceLocation & {
  level: Level;
  slug: string;
  title: string;
  emblem: string;
  words: ParsedWord[];
};
export type ParsedGlossaryEntry = SourceLocation & { hanzi: string; pinyin: string; gloss: string };
export type ParsedGrammar = SourceLocation & { level: ExamLevel; slug: string; source: GrammarSource };
export type ParsedExercise = SourceLocation & {
  level: ExamLevel;
  section: ExamSection;
  pool: Exercise['pool'];
  paperId?: string;
  order: number;
  source: ExerciseSource;
};

export type Sources = {
  glossary: ParsedGlossaryEntry[];
  units: ParsedUnit[];
  grammar: ParsedGrammar[];
  exercises: ParsedExercise[];
};

type ParsedFile = { file: string; data: unknown };

const GLOSSARY_PATH = /^glossary\/[\w-]+\.yaml$/;
const UNIT_PATH = /^level-([1-7])\/units\/\d+-([a-z0-9-]+)\.yaml$/;
const GRAMMAR_PATH = /^level-([1-6])\/grammar\/([a-z0-9-]+)\.yaml$/;
const EXERCISE_PATH =
  /^level-([1-6])\/exercises\/(?:(paper-\d+)\/(?:listening|reading|writing)|(drills)\/[\w-]+|placement)\.yaml$/;

/** Validates the shape of every file. An invalid entry is reported and left out. */
export function parseSources(files: SourceFile[], errors: ContentError[]): Sources {
  const parsedFiles = files.flatMap((file) => parseYaml(file, errors));
  return {
    glossary: parsedFiles.flatMap((file) => parseGlossary(file, errors)),
    units: parsedFiles.flatMap((file) => parseUnit(file, errors)),
    grammar: parsedFiles.flatMap((file) => parseGrammar(file, errors)),
    exercises: parsedFiles.flatMap((file) => parseExercises(file, errors)),
  };
}

function parseYaml({ path: file, text }: SourceFile, errors: ContentError[]): ParsedFile[] {
  const report = createReporter(errors, { file });
  if (![GLOSSARY_PATH, UNIT_PATH, GRAMMAR_PATH, EXERCISE_PATH].some((pattern) => pattern.test(file))) {
    report('the path matches no source file layout in docs/content.md');
    return [];
  }
  const normalizedText = text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const document = parseDocument(normalizedText.normalize('NFC'), { schema: 'failsafe' });
  for (const error of document.errors) {
    report(`invalid YAML: ${error.message.split('\n')[0]?.replace(/:$/, '')}`);
  }
  if (document.errors.length > 0) {
    return [];
  }
  try {
    return [{ file, data: document.toJS() }];
  } catch (error) {
    report(`invalid YAML: ${String(error)}`);
    return [];
  }
}

function validateShape<T>(schema: z.ZodType<T>, data: unknown, report: ReportError): T | undefined {
  const result = schema.safeParse(data, {
    error: (issue) => (issue.input === undefined ? 'missing field' : undefined),
  });
  for (const issue of result.error?.issues ?? []) {
    report([z.core.toDotPath(issue.path), issue.message].filter(Boolean).join(': '));
  }
  return result.data;
}

function getEntryName(data: unknown, field: string, index: number): string {
  const name: unknown = isPlainObject(data) ? data[field] : undefined;
  return typeof name === 'string' ? name : `entry ${index + 1}`;
}

function parseGlossary({ file, data }: ParsedFile, errors: ContentError[]): ParsedGlossaryEntry[] {
  if (!GLOSSARY_PATH.test(file)) {
    return [];
  }
  const entries = validateShape(z.record(z.string(), z.unknown()), data || {}, createReporter(errors, { file }));
  return Object.entries(entries ?? {}).flatMap(([hanzi, value]) => {
    const location = { file, entry: hanzi };
    const [pinyin, ...glossParts] = validateShape(glossarySourceSchema, value, createReporter(errors, location)) ?? [];
    return pinyin ? [{ ...location, hanzi, pinyin, gloss: glossParts.join(', ') }] : [];
  });
}

function parseUnit({ file, data }: ParsedFile, errors: ContentError[]): ParsedUnit[] {
  const [, levelText, slug] = UNIT_PATH.exec(file) ?? [];
  const unit = slug && validateShape(unitSourceSchema, data, createReporter(errors, { file }));
  if (!unit) {
    return [];
  }
  const level = levelSchema.parse(Number(levelText));
  const words = unit.words.flatMap((wordData, index) => {
    const location = { file, entry: getEntryName(wordData, 'hanzi', index) };
    const source = validateShape(wordSourceSchema, wordData, createReporter(errors, location));
    return source ? [{ ...location, level, source }] : [];
  });
  return [{ ...unit, file, level, slug, words }];
}

function parseGrammar({ file, data }: ParsedFile, errors: ContentError[]): ParsedGrammar[] {
  const [, levelText, slug] = GRAMMAR_PATH.exec(file) ?? [];
  const source = slug && validateShape(grammarSourceSchema, data, createReporter(errors, { file }));
  return source ? [{ file, level: examLevelSchema.parse(Number(levelText)), slug, source }] : [];
}

function parseExercises({ file, data }: ParsedFile, errors: ContentError[]): ParsedExercise[] {
  const [, levelText, paperName, drillDirectory] = EXERCISE_PATH.exec(file) ?? [];
  if (!levelText) {
    return [];
  }
  const level = examLevelSchema.parse(Number(levelText));
  const pool = paperName ? 'paper' : drillDirectory ? 'drill' : 'placement';
  const paperId = paperName && `${level}-${paperName}`;
  const types = listExerciseTypes(level, pool);
  const entries = validateShape(z.array(z.unknown()), data, createReporter(errors, { file })) ?? [];

  return entries.flatMap((entryData, order) => {
    const location = { file, entry: getEntryName(entryData, 'id', order) };
    const report = createReporter(errors, location);
    const fields = validateShape(exerciseHeaderSchema.loose(), entryData, report);
    if (!fields) {
      return [];
    }
    const type = types.find(({ id }) => id === fields.type);
    if (!type) {
      report(`type "${fields.type}" is not one of ${types.map(({ id }) => id).join(', ')}`);
      return [];
    }
    const source = validateShape(exerciseSourceSchema, { ...fields, interaction: type.interaction }, report);
    return source ? [{ ...location, level, section: type.section, pool, paperId, order, source }] : [];
  });
}
