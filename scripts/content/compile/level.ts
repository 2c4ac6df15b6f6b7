import type { Exercise } from '@/domain/content/exercise';
import type { GrammarPoint } from '@/domain/content/grammar-point';
import type { Level } from '@/domain/content/level';
import type { Unit } from '@/domain/content/unit';
import type { Word } from '@/domain/content/word';
import { checkAnswerBalance } from '../checks/answer-balance';
import { checkBlueprint } from '../checks/blueprint';
import { checkExampleDuplicates, checkStimulusDuplicates, reportDuplicates } from '../checks/duplicates';
import { GRAMMAR_ROW_COUNTS } from '../checks/quotas';
import { createReporter, type ContentError } from '../content-error';
import type { ParsedGrammar, ParsedUnit, Sources } from '../source/parse-sources';
import type { Lexicon } from '../text/lexicon';
import { compileExercise } from './exercise';
import { compileGrammar } from './grammar';
import { createPath } from './units';
import { compileWord } from './word';

export type LevelContent = {
  level: Level;
  words: Word[];
  grammar: GrammarPoint[];
  units: Unit[];
  exercises: Exercise[];
};

const MIN_UNIT_WORD_COUNT = 15;
const MAX_UNIT_WORD_COUNT = 25;

export function compileLevel(level: Level, sources: Sources, lexicon: Lexicon, errors: ContentError[]): LevelContent {
  const units = sources.units.filter((unit) => unit.level === level);
  const grammar = sortByPathOrder(
    sources.grammar.filter((entry) => entry.level === level),
    units,
  );
  const exercises = sources.exercises.filter((exercise) => exercise.level === level);

  const compiledUnits = units.map((unit) => ({ ...unit, words: compileUnitWords(unit, lexicon, errors) }));
  const compiledGrammar = grammar.map((entry) => ({ ...entry, ...compileGrammar(entry, lexicon, errors) }));
  const compiledExercises = [
    ...exercises.map((parsed) => ({
      ...parsed,
      exercise: compileExercise(parsed, lexicon, createReporter(errors, parsed)),
    })),
    ...compiledGrammar.flatMap(({ file, exercises: practice }) => practice.map((exercise) => ({ file, exercise }))),
  ];
  const path = createPath(
    level,
    compiledUnits.map(({ slug, title, emblem, words }) => ({
      id: `${level}-${slug}`,
      title,
      emblem,
      wordIds: words.map(({ id }) => id),
      grammarIds: compiledGrammar.filter(({ source }) => source.unit === slug).map(({ point }) => point.id),
    })),
  );
  const content = {
    level,
    words: compiledUnits.flatMap(({ words }) => words),
    grammar: compiledGrammar.map(({ point }) => point),
    units: path,
    exercises: compiledExercises.map(({ exercise }) => exercise),
  };

  reportDuplicates(
    'id',
    units.map(({ file, slug }) => ({ file, key: slug })),
    errors,
  );
  reportDuplicates(
    'id',
    compiledExercises.map((compiled) => ({ ...compiled, key: compiled.exercise.id })),
    errors,
  );
  checkExampleDuplicates(units, errors);
  checkStimulusDuplicates(exercises, errors);
  checkGrammarReferences(grammar, units, errors);
  checkAnswerBalance(content.exercises, createReporter(errors, { file: `level-${level}/exercises` }));
  if (level !== 7) {
    checkBlueprint(level, exercises, errors);
  }
  return content;
}

function sortByPathOrder(grammar: ParsedGrammar[], units: ParsedUnit[]): ParsedGrammar[] {
  const getUnitIndex = ({ source }: ParsedGrammar) => units.findIndex(({ slug }) => slug === source.unit);
  const getFirstRow = ({ source }: ParsedGrammar) => Math.min(...source.syllabusRows);
  return [...grammar].sort(
    (left, right) => getUnitIndex(left) - getUnitIndex(right) || getFirstRow(left) - getFirstRow(right),
  );
}

function compileUnitWords({ file, words }: ParsedUnit, lexicon: Lexicon, errors: ContentError[]): Word[] {
  if (words.length < MIN_UNIT_WORD_COUNT || words.length > MAX_UNIT_WORD_COUNT) {
    errors.push({
      file,
      cause: `the unit has ${words.length} valid words, expected ${MIN_UNIT_WORD_COUNT}–${MAX_UNIT_WORD_COUNT}`,
    });
  }
  return words.flatMap((word) => {
    const headword = lexicon.headwords.get(word);
    return headword ? [compileWord(word, headword, lexicon, createReporter(errors, word))] : [];
  });
}

function checkGrammarReferences(grammar: ParsedGrammar[], units: ParsedUnit[], errors: ContentError[]): void {
  for (const { file, level, source } of grammar) {
    if (!units.some(({ slug }) => slug === source.unit)) {
      errors.push({ file, entry: 'unit', cause: `level ${level} has no unit "${source.unit}"` });
    }
    for (const row of source.syllabusRows.filter((number) => number < 1 || number > GRAMMAR_ROW_COUNTS[level])) {
      errors.push({ file, entry: 'syllabusRows', cause: `row ${row} is outside 1–${GRAMMAR_ROW_COUNTS[level]}` });
    }
  }
}
