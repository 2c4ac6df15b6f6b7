import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { formatErrors } from './content-error';
import { CONTENT_DIRECTORY, readSourceFiles, type SourceFile } from './source/read-source-files';

const INPUT_HASH_FILE = 'input-hash.json';
const TOOLING_DIRECTORIES = ['scripts/content', 'domain/content', 'domain/exam', 'domain/writing', 'assets/fonts'];

function hashInputs(sourceFiles: SourceFile[]): string {
  const hash = createHash('sha256').update(JSON.stringify(sourceFiles)).update(readFileSync('package-lock.json'));
  for (const directory of TOOLING_DIRECTORIES) {
    const files = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((file) =>
      /\.(ts|ttf)$/.test(file),
    );
    for (const file of files.sort()) {
      hash.update(readFileSync(path.join(directory, file)));
    }
  }
  return hash.digest('hex');
}

async function buildContent(contentDirectory: string): Promise<void> {
  const outputDirectory = path.join(contentDirectory, 'generated');
  const sourceFiles = readSourceFiles(contentDirectory);
  const inputHash = hashInputs(sourceFiles);
  const inputHashPath = path.join(outputDirectory, INPUT_HASH_FILE);
  if (existsSync(inputHashPath) && readFileSync(inputHashPath, 'utf8') === JSON.stringify(inputHash)) {
    console.log(`${outputDirectory} is up to date`);
    return;
  }

  // These modules load large dictionaries, which an up-to-date build does not need.
  const { compileContent } = await import('./compile-content');
  const { createOutputFiles, writeOutputFiles } = await import('./write-output');
  const { content, errors } = compileContent(sourceFiles);
  if (errors.length > 0) {
    console.error(formatErrors(errors));
    process.exitCode = 1;
    return;
  }
  writeOutputFiles(outputDirectory, { ...createOutputFiles(content), [INPUT_HASH_FILE]: inputHash });
  for (const { level, words, grammar, exercises } of content.levels) {
    console.log(
      `Level ${level}: ${words.length} words, ${grammar.length} grammar entries, ${exercises.length} exercises`,
    );
  }
}

const { values } = parseArgs({ options: { source: { type: 'string', default: CONTENT_DIRECTORY } } });
void buildContent(values.source);
