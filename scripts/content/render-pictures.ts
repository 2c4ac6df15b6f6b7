import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import { noop } from 'es-toolkit';

import { parseBracketedCharacter } from './compile/bracketed-character';
import { listRemainingStrokes } from './compile/strokes';
import { drawContactSheet, type Cell } from './contact-sheet';
import { formatErrors, type ContentError } from './content-error';
import { parseSources } from './source/parse-sources';
import { CONTENT_DIRECTORY, readSourceFiles } from './source/read-source-files';
import type { ExerciseSource, MatchingPromptSource, OptionSource } from './source/schemas';
import { createSelection } from './source/selection';
import { removeMarkup, removeSpeakerLabels } from './text/markup';

function getLabel({ audio, text }: { audio?: string[]; text?: string }): string {
  return removeMarkup(audio?.map(removeSpeakerLabels).join('') ?? text ?? '');
}

function createOptionCells(option: OptionSource, label = ''): Cell[] {
  return typeof option === 'string' ? [] : [{ ...option, label, isAnswer: label !== '' }];
}

function createPromptCells(prompt: MatchingPromptSource): Cell[] {
  if (!prompt.word) {
    return createOptionCells(prompt.answer, getLabel(prompt));
  }
  const { character } = parseBracketedCharacter(prompt.word, noop);
  return [
    { strokePaths: listRemainingStrokes(character, prompt.strokes), label: `${prompt.word} ${String(prompt.answer)}` },
  ];
}

function listCells(source: ExerciseSource): Cell[] {
  switch (source.interaction) {
    case 'choice':
      return source.questions.flatMap(({ answer, distractors }) => [
        ...createOptionCells(answer, getLabel(source)),
        ...distractors.flatMap((option) => createOptionCells(option)),
      ]);
    case 'matching':
      return [
        ...[...(source.example ? [source.example] : []), ...source.questions].flatMap(createPromptCells),
        ...source.distractors.flatMap((option) => createOptionCells(option)),
      ];
    case 'composition':
      return source.pictures.map((picture) => ({ picture, label: source.requiredWords.join(' ') }));
    default:
      return [];
  }
}

const inputPaths = process.argv.slice(2);
const outputPath = inputPaths.pop();
if (!outputPath?.endsWith('.png') || inputPaths.length === 0) {
  console.error('Usage: npm run content:pictures -- FILE_OR_DIRECTORY... OUTPUT.png');
  process.exit(1);
}

const selection = createSelection(inputPaths, CONTENT_DIRECTORY);
const errors: ContentError[] = [];
const { exercises } = parseSources(
  readSourceFiles(CONTENT_DIRECTORY).filter((file) => selection.includesFile(file.path)),
  errors,
);
const rows = exercises
  .map(({ source }) => ({ title: source.id, cells: listCells(source) }))
  .filter(({ cells }) => cells.length > 0);
if (errors.length > 0) {
  console.error(formatErrors(errors));
}
if (rows.length > 0) {
  const font = { fontFiles: ['assets/fonts/NotoSansSC-Regular.ttf'], loadSystemFonts: false };
  writeFileSync(outputPath, new Resvg(drawContactSheet(rows), { background: 'white', font }).render().asPng());
}
console.log(`${rows.length} exercise(s) with pictures`);
