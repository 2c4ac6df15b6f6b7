import { parseArgs } from 'node:util';

import { compileContent } from './compile-content';
import { formatErrors } from './content-error';
import { CONTENT_DIRECTORY, readSourceFiles } from './source/read-source-files';
import { createSelection } from './source/selection';

const { values, positionals } = parseArgs({
  options: { source: { type: 'string', default: CONTENT_DIRECTORY } },
  allowPositionals: true,
});
const selection = createSelection(positionals.length > 0 ? positionals : [values.source], values.source);
const { errors } = compileContent(readSourceFiles(values.source), selection.levels);
const selectedErrors = errors.filter(({ file }) => selection.includesFile(file));

console.log(formatErrors(selectedErrors));
process.exitCode = selectedErrors.length > 0 ? 1 : 0;
