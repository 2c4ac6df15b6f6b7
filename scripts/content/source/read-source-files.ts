import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** `path` is relative to the content directory and uses forward slashes. */
export type SourceFile = { path: string; text: string };

export const CONTENT_DIRECTORY = 'content';

export function readSourceFiles(contentDirectory: string): SourceFile[] {
  return readdirSync(contentDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.ya?ml$/.test(filePath))
    .map((filePath) => filePath.split(path.sep).join('/'))
    .sort((left, right) => left.localeCompare(right, 'en', { numeric: true }))
    .map((filePath) => ({ path: filePath, text: readFileSync(path.join(contentDirectory, filePath), 'utf8') }));
}
