import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { at } from 'es-toolkit';
import { z } from 'zod';

import type { Exercise } from '@/domain/content/exercise';
import { EXAM_LEVELS, examLevelSchema } from '@/domain/content/level';
import { formatBlindItem, scoreBlindAnswers } from './blind-items';
import { shuffleIndexes } from './compile/shuffle';
import { compileContent } from './compile-content';
import { CONTENT_DIRECTORY, readSourceFiles } from './source/read-source-files';

const INSTRUCTIONS = `Write one line per exercise: its label, then one letter per question (or the paragraphs' letters in order), the
sentence, or the character. Separate several correct sentences or characters with "/". Add "# reason" if it is ambiguous.`;

const argumentsSchema = z.object({
  level: z.array(z.coerce.number().pipe(examLevelSchema)).default([...EXAM_LEVELS]),
  pool: z.array(z.enum(['drill', 'paper', 'placement', 'grammar'])).default(['drill', 'paper', 'placement']),
  sample: z.coerce.number().int().positive().optional(),
  seed: z.string().default('1'),
  answers: z.string().optional(),
});

/** Takes whole exercises until they have `itemCount` scored answers. */
function sampleExercises(exercises: Exercise[], itemCount: number, seed: string): Exercise[] {
  let sampledItemCount = 0;
  return at(exercises, shuffleIndexes(exercises.length, seed)).filter(({ questionCount }) => {
    sampledItemCount += questionCount;
    return sampledItemCount - questionCount < itemCount;
  });
}

const { values } = parseArgs({
  options: {
    level: { type: 'string', multiple: true },
    pool: { type: 'string', multiple: true },
    sample: { type: 'string' },
    seed: { type: 'string' },
    answers: { type: 'string' },
  },
});
const parsedArguments = argumentsSchema.safeParse(values);
if (!parsedArguments.success) {
  console.error(z.prettifyError(parsedArguments.error));
  process.exit(1);
}
const { level: levels, pool: pools, sample, seed, answers } = parsedArguments.data;

const { content } = compileContent(readSourceFiles(CONTENT_DIRECTORY), levels);
const objectiveExercises = content.levels
  .flatMap(({ exercises }) => exercises)
  .filter(({ interaction, pool }) => interaction !== 'composition' && pools.includes(pool));
const exercises = sample ? sampleExercises(objectiveExercises, sample, seed) : objectiveExercises;

if (answers) {
  const { itemCount, agreedCount, disagreements } = scoreBlindAnswers(exercises, readFileSync(answers, 'utf8'));
  for (const { id, expected, actual } of disagreements) {
    console.log(`${id}: key ${expected}, answer ${actual}`);
  }
  console.log(`${agreedCount} of ${itemCount} items agree`);
} else {
  console.log([INSTRUCTIONS, ...exercises.map(formatBlindItem)].join('\n\n'));
}
