import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { uniq } from 'es-toolkit';

import { findIcon, listIconNames, listPictures } from './compile/pictures';
import { hashText } from './compile/shuffle';
import { readStrokeData } from './compile/strokes';
import type { Content } from './compile-content';

/** Returns the data of each generated file by its path. */
export function createOutputFiles({ levels, glossary }: Content): Record<string, unknown> {
  const pictures = levels.flatMap(({ exercises }) => exercises.flatMap(listPictures));
  const icons = uniq(pictures.flatMap(listIconNames))
    .sort()
    .flatMap((name) => findIcon(name) ?? []);
  const files: Record<string, unknown> = {
    'glossary.json': glossary,
    'icons.json': icons,
    'word-levels.json': Object.fromEntries(levels.map(({ level, words }) => [level, words.map(({ id }) => id)])),
    'manifest.json': {
      version: hashText(JSON.stringify([levels, glossary, icons])).slice(0, 16),
      wordCountByLevel: Object.fromEntries(levels.map(({ level, words }) => [level, words.length])),
    },
  };

  const drawnCharacters = new Set<string>();
  for (const { level, ...collections } of levels) {
    for (const [name, records] of Object.entries(collections)) {
      files[`level-${level}/${name}.json`] = records;
    }
    if (level !== 7) {
      const newCharacters = uniq(collections.words.flatMap(({ hanzi }) => [...hanzi])).filter(
        (character) => !drawnCharacters.has(character),
      );
      newCharacters.forEach((character) => drawnCharacters.add(character));
      files[`level-${level}/strokes.json`] = Object.fromEntries(
        newCharacters.map((character) => [character, readStrokeData(character)]),
      );
    }
  }
  return files;
}

/** Writes beside `outputDirectory` first, so that an interrupted build leaves no partial output. */
export function writeOutputFiles(outputDirectory: string, files: Record<string, unknown>): void {
  const temporaryDirectory = `${outputDirectory}.tmp`;
  rmSync(temporaryDirectory, { recursive: true, force: true });
  for (const [file, data] of Object.entries(files)) {
    const filePath = path.join(temporaryDirectory, file);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, JSON.stringify(data));
  }
  rmSync(outputDirectory, { recursive: true, force: true });
  renameSync(temporaryDirectory, outputDirectory);
}
