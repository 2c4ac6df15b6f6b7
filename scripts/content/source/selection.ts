import { existsSync } from 'node:fs';
import path from 'node:path';

import { LEVELS, type Level } from '@/domain/content/level';

type Selection = { levels: Level[]; includesFile: (file: string) => boolean };

/** Resolves command-line files and directories to the source files and the levels that they cover. */
export function createSelection(inputPaths: string[], contentDirectory: string): Selection {
  const selectedPaths = inputPaths.map((inputPath) => {
    const relativePath = path.relative(contentDirectory, inputPath).split(path.sep).join('/');
    if (!existsSync(inputPath) || relativePath.startsWith('..')) {
      console.error(`"${inputPath}" is not a file or directory in ${contentDirectory}`);
      process.exit(1);
    }
    return relativePath;
  });
  return {
    levels: LEVELS.filter((level) =>
      selectedPaths.some((selected) => selected === '' || selected.startsWith(`level-${level}`)),
    ),
    includesFile: (file) => selectedPaths.some((selected) => selected === '' || `${file}/`.startsWith(`${selected}/`)),
  };
}
