import { noop, uniq } from 'es-toolkit';

import type { Exercise } from '@/domain/content/exercise';
import type { GrammarPoint } from '@/domain/content/grammar-point';
import { checkVocabulary } from '../checks/vocabulary';
import { createReporter, type ContentError, type ReportError } from '../content-error';
import type { ParsedExercise, ParsedGrammar } from '../source/parse-sources';
import { annotateChinese } from '../text/annotate';
import { annotateMixed } from '../text/annotate-mixed';
import { getEntries } from '../text/lexicon';
import type { Lexicon } from '../text/lexicon';
import { removeMarkup } from '../text/markup';
import { encodeSegments, type Segment } from '../text/segment';
import type { SplitOptions } from '../text/split-words';
import { checkPunctuation, createExample } from './example';
import { compileExercise } from './exercise';

type CompiledGrammar = { point: GrammarPoint; exercises: Exercise[] };

export function compileGrammar(grammar: ParsedGrammar, lexicon: Lexicon, errors: ContentError[]): CompiledGrammar {
  const { file, level, slug, source } = grammar;
  const options = { lexicon, level };
  // The syllabus teaches some patterns before it lists their words.
  const taughtText = [source.pattern, source.title, ...source.words].join(' ');
  const context: Segment[] = [];
  const segmentSentence = (sentence: string, entry: string) => {
    const report = createReporter(errors, { file, entry });
    const segments = annotateChinese(sentence, options, report);
    checkPunctuation(segments, report);
    checkVocabulary(segments, options, report, taughtText);
    context.push(...segments);
    return segments;
  };

  const examples = source.examples.map(({ zh, en }, index) =>
    createExample(segmentSentence(zh, `examples[${index}]`), en),
  );
  const right = encodeSegments(segmentSentence(source.mistake.right, 'mistake.right'));
  const exercises = listPracticeExercises(grammar).map((exercise) =>
    compileExercise(exercise, lexicon, createReporter(errors, exercise), taughtText),
  );
  const reportWordError = createReporter(errors, { file, entry: 'words' });
  const point = {
    id: `${level}-${slug}`,
    level,
    pattern: removeMarkup(source.pattern),
    title: removeMarkup(source.title),
    explanation: removeMarkup(source.explanation),
    explanationTokens: encodeSegments(annotateMixed(source.explanation, options, context)),
    examples,
    mistake: {
      wrong: removeMarkup(source.mistake.wrong),
      right,
      note: encodeSegments(annotateMixed(source.mistake.note, options, context)),
    },
    wordIds: uniq(source.words.flatMap((word) => findWordId(word, context, options, reportWordError) ?? [])),
    exerciseIds: exercises.map(({ id }) => id),
    syllabusRows: source.syllabusRows,
  };
  return { point, exercises };
}

function listPracticeExercises({ file, level, slug, source }: ParsedGrammar): ParsedExercise[] {
  return source.practice.map(({ text, translation, ...question }, order) => ({
    file,
    entry: `practice[${order}]`,
    level,
    section: 'reading',
    pool: 'grammar',
    order,
    source: {
      id: `${slug}-${order + 1}`,
      type: 'grammar',
      interaction: 'choice',
      text,
      translation,
      questions: [question],
    },
  }));
}

/** Without markup, a homograph is the entry that the examples use. */
function findWordId(word: string, context: Segment[], options: SplitOptions, report: ReportError): string | undefined {
  const hanzi = removeMarkup(word).replace(/[（）]/g, '');
  const entries = getEntries(options.lexicon, hanzi).filter(({ kind }) => kind === 'word');
  const segments =
    hanzi.length < removeMarkup(word).length || hanzi === word ? context : annotateChinese(word, options, noop);
  const usedEntry = entries.find(({ id }) => segments.some(({ entry }) => entry?.id === id));
  if (entries.length === 0) {
    report(`${word} is not a syllabus word`);
  }
  return (usedEntry ?? entries[0])?.id;
}
