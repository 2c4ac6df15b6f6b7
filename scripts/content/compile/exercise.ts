import { uniq } from 'es-toolkit';

import type { Exercise } from '@/domain/content/exercise';
import { checkVocabulary } from '../checks/vocabulary';
import type { ReportError } from '../content-error';
import type { ParsedExercise } from '../source/parse-sources';
import type { ExerciseSource } from '../source/schemas';
import type { Lexicon } from '../text/lexicon';
import { removeMarkup } from '../text/markup';
import { compileCharacter } from './character';
import { compileChoice } from './choice';
import { compileComposition } from './composition';
import type { ExerciseContext } from './exercise-context';
import { compileMatching } from './matching';
import { compileParagraphOrder, compileSentenceOrder } from './ordering';

/** Words that occur in `exemptText` may be above the exercise's level. */
export function compileExercise(
  { level, section, pool, paperId, order, source }: ParsedExercise,
  lexicon: Lexicon,
  report: ReportError,
  exemptText?: string,
): Exercise {
  const context: ExerciseContext = { id: `${level}-${source.id}`, options: { lexicon, level }, report, segments: [] };
  const body = compileBody(source, context);
  checkVocabulary(context.segments, context.options, report, exemptText);
  const explanations =
    'questions' in source ? source.questions.map(({ explanation }) => explanation) : [source.explanation];
  return {
    id: context.id,
    level,
    section,
    type: source.type,
    pool,
    paperId,
    order,
    wordIds: uniq(context.segments.flatMap(({ entry }) => (entry?.kind === 'word' ? [entry.id] : []))),
    explanation: removeMarkup(explanations.join('\n')),
    translation: source.translation,
    ...body,
  };
}

function compileBody(source: ExerciseSource, context: ExerciseContext) {
  switch (source.interaction) {
    case 'choice':
      return compileChoice(source, context);
    case 'matching':
      return compileMatching(source, context);
    case 'paragraph-order':
      return compileParagraphOrder(source, context);
    case 'sentence-order':
      return compileSentenceOrder(source, context);
    case 'character':
      return compileCharacter(source, context);
    case 'composition':
      return compileComposition(source, context);
  }
}
