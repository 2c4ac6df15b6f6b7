import { uniq } from 'es-toolkit';

import type { AnnotatedText } from '@/domain/content/annotated-text';
import type { Exercise, Option, SpeechLine } from '@/domain/content/exercise';
import type { ReportError } from '../content-error';
import type { OptionSource } from '../source/schemas';
import { annotateChinese } from '../text/annotate';
import { annotateMixed } from '../text/annotate-mixed';
import { removeMarkup } from '../text/markup';
import { encodeSegments, type Segment } from '../text/segment';
import type { SplitOptions } from '../text/split-words';
import { checkPunctuation } from './example';
import { checkPicture } from './pictures';

/** The state of compiling one exercise. */
export type ExerciseContext = {
  id: string;
  options: SplitOptions;
  report: ReportError;
  /** Every segment of the stimulus and the options so far. */
  segments: Segment[];
};

/** The fields of an exercise that depend on its interaction. */
export type ExerciseBody<T extends Exercise> = Pick<T, 'interaction' | 'prompt' | 'answer' | 'questionCount'>;

const SPEAKER_PATTERN = /^([男女]2?)：\s*/;
const SPEAKERS: Record<string, SpeechLine['speaker']> = {
  男: 'man',
  女: 'woman',
  男2: 'second-man',
  女2: 'second-woman',
};

export function segmentText(context: ExerciseContext, source: string): Segment[] {
  const segments = annotateChinese(source, context.options, context.report);
  checkPunctuation(segments, context.report);
  context.segments.push(...segments, { text: '\n', start: 0, candidates: [] });
  return segments;
}

export function compileText(context: ExerciseContext, source: string): AnnotatedText {
  return encodeSegments(segmentText(context, source));
}

/** Call it after the stimulus and the options, whose readings it reuses. */
export function compileExplanation(context: ExerciseContext, source: string): AnnotatedText {
  return encodeSegments(annotateMixed(source, context.options, context.segments));
}

export function compileAudio(context: ExerciseContext, lines: string[]): SpeechLine[] {
  return lines.map((line) => ({
    speaker: SPEAKERS[SPEAKER_PATTERN.exec(line)?.[1] ?? ''] ?? 'narrator',
    text: compileText(context, line.replace(SPEAKER_PATTERN, '')),
  }));
}

export function compileOption(context: ExerciseContext, source: OptionSource): Option {
  if (typeof source === 'string') {
    return { text: compileText(context, source) };
  }
  checkPicture(source.picture, context.report);
  return source;
}

export function checkOptions(sources: OptionSource[], report: ReportError): void {
  const labels = sources.map((source) => (typeof source === 'string' ? removeMarkup(source) : source.picture));
  if (uniq(labels).length < labels.length) {
    report(`duplicate option among ${labels.join(', ')}`);
  }
  if (uniq(sources.map((source) => typeof source)).length > 1) {
    report('the options mix texts and pictures');
  }
}

export function countBlanks(text = ''): number {
  return text.match(/____/g)?.length ?? 0;
}
