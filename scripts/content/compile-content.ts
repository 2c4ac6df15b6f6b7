import { LEVELS, type Level } from '@/domain/content/level';
import type { GlossaryEntry } from '@/domain/content/word';
import { checkGlyphs } from './checks/glyphs';
import { checkQuotas } from './checks/quotas';
import { compileLevel, type LevelContent } from './compile/level';
import { createReporter, type ContentError } from './content-error';
import { parseSources } from './source/parse-sources';
import type { SourceFile } from './source/read-source-files';
import { createLexicon } from './text/lexicon';

export type Content = { levels: LevelContent[]; glossary: GlossaryEntry[] };

/** Compiles `levels` against the words of all `files`. The content is complete only when there are no errors. */
export function compileContent(
  files: SourceFile[],
  levels: readonly Level[] = LEVELS,
): { content: Content; errors: ContentError[] } {
  const errors: ContentError[] = [];
  const sources = parseSources(files, errors);
  const lexicon = createLexicon(
    sources.units.flatMap(({ words }) => words),
    sources.glossary,
    errors,
  );
  const levelContents = levels.map((level) => compileLevel(level, sources, lexicon, errors));
  for (const levelContent of levelContents) {
    checkQuotas(levelContent, errors);
  }
  for (const { path: file, text } of files) {
    checkGlyphs(text, createReporter(errors, { file }));
  }
  return { content: { levels: levelContents, glossary: lexicon.glossary }, errors };
}
