/** `file` is relative to the content directory, and names a directory when the error concerns a whole collection. */
export type SourceLocation = { file: string; entry?: string };
export type ContentError = SourceLocation & { cause: string };

export type ReportError = (cause: string) => void;

export function createReporter(errors: ContentError[], { file, entry }: SourceLocation): ReportError {
  return (cause) => errors.push({ file, entry, cause });
}

export function formatErrors(errors: ContentError[]): string {
  const lines = errors.map(({ file, entry, cause }) => [file, entry, cause].filter(Boolean).join(': '));
  const uniqueLines = [...new Set(lines)].sort();
  return [...uniqueLines, `${uniqueLines.length} error(s)`].join('\n');
}
