import { noop, uniq } from 'es-toolkit';

import { BLANK, encodeTokens, LINE_BREAK, type AnnotatedText } from '@/domain/content/annotated-text';
import type { ReportError } from '../content-error';
import { guessSyllables } from './dictionary';
import { getEntries } from './lexicon';
import { isHanzi, parseMarkup, type MarkedText } from './markup';
import { mergeSegments } from './merge-segments';
import { findOverlaps } from './overlapping-words';
import { formatPinyin, type Segment } from './segment';
import { listReadings, selectReadings } from './select-readings';
import { linkSplitVerbs } from './split-verbs';
import { splitWords, type SplitOptions } from './split-words';
import { applyToneChanges } from './tone-changes';
import { findUnknownWords, formatGlossaryLine } from './unknown-words';

const EXCERPT_RADIUS = 5;

/** Splits a Chinese text into words. A word that is unknown or ambiguous is reported and has no reading. */
export function annotateChinese(source: string, options: SplitOptions, report: ReportError): Segment[] {
  const marked = parseMarkup(source, report);
  const segments = splitWords(marked, options);
  selectReadings(segments, marked, options);
  linkSplitVerbs(segments, marked, options);

  const unknownWords = findUnknownWords(segments, marked, options);
  const unknownSegments = new Set(unknownWords.flatMap((word) => word.segments));
  for (const word of unknownWords) {
    const split = word.segments.map(({ text }) => text).join('|');
    report(
      `unknown word ${word.text}; add "${formatGlossaryLine(word)}" to the glossary, or write ${split} if it is no word`,
    );
  }
  for (const { word, otherWord } of findOverlaps(segments, marked, options)) {
    report(`${word} overlaps ${otherWord}; mark the word boundary with |`);
  }
  for (const segment of segments) {
    if (unknownSegments.has(segment)) {
      Object.assign(segment, { entry: undefined, syllables: undefined });
    } else if (isHanzi(segment.text)) {
      checkSegment(segment, marked, options, report);
    }
  }
  applyToneChanges(segments, marked);
  return mergeSegments(segments, marked.boundaries);
}

function checkSegment(segment: Segment, marked: MarkedText, options: SplitOptions, report: ReportError): void {
  const { text, start } = segment;
  const end = start + text.length;
  const excerpt = marked.text.slice(Math.max(0, start - EXCERPT_RADIUS), end + EXCERPT_RADIUS).replaceAll('\n', ' ');
  if (marked.senses.has(end) && segment.candidates.length === 0) {
    report(`${text} has no sense ${marked.senses.get(end)} in "${excerpt}"`);
  } else if (
    !options.lexicon.characters.has(text) &&
    getEntries(options.lexicon, text).length === 0 &&
    text.length === 1
  ) {
    report(`unknown word ${text} in "${excerpt}"; add it, or the word that contains it, to the glossary`);
  } else if (!segment.syllables) {
    const readings = listReadings(segment, options);
    const guessedReading = guessSyllables(marked.text).slice(start, end).join(' ');
    const choices = uniq([...readings, guessedReading]).map((reading) => `${text}{${reading}}`);
    report(`state the reading of ${text} in "${excerpt}", such as ${choices.join(' or ')}`);
  }
}

/**
 * Annotates the Chinese inside an English text and reports nothing.
 * A quotation from `context` keeps the words that it has there, and an uncertain word has no pinyin.
 */
export function annotateMixed(source: string, options: SplitOptions, context: Segment[]): Segment[] {
  const parts = source.split(/((?:\p{Script=Han}(?:\{[^{}]*\})?(?:\|(?=\p{Script=Han}))?)+|____|\n)/u);
  return parts.filter(Boolean).flatMap((part) => {
    if (part === BLANK || part === LINE_BREAK || !isHanzi(part.charAt(0))) {
      return [{ text: part.replaceAll('|', '/').replaceAll('~', '～'), start: 0, candidates: [] }];
    }
    return (
      findQuotation(part, context) ??
      annotateChinese(part, options, noop).map((segment) => completeSegment(segment, context))
    );
  });
}

function findQuotation(text: string, context: Segment[]): Segment[] | undefined {
  // Alone, these are cited in their dictionary tone.
  if (text === '一' || text === '不') {
    return undefined;
  }
  const quotations = context.flatMap((_, startIndex) => {
    let quotedText = '';
    let endIndex = startIndex;
    while (endIndex < context.length && quotedText.length < text.length && text.startsWith(quotedText)) {
      quotedText += context[endIndex++]?.text;
    }
    return quotedText === text ? [context.slice(startIndex, endIndex)] : [];
  });
  const readings = uniq(quotations.map((segments) => segments.map(formatPinyin).join()));
  return readings.length === 1 ? quotations[0] : undefined;
}

function completeSegment(segment: Segment, context: Segment[]): Segment {
  return segment.syllables ? segment : (findQuotation(segment.text, context)?.[0] ?? segment);
}

export function encodeSegments(segments: Segment[]): AnnotatedText {
  return encodeTokens(
    segments.map((segment) => ({ text: segment.text, pinyin: formatPinyin(segment), entryId: segment.entry?.id })),
  );
}

export function joinSegmentText(segments: Segment[]): string {
  return segments.map(({ text }) => text).join('');
}
