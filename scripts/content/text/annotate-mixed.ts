import { noop, uniq } from 'es-toolkit';

import { BLANK, LINE_BREAK } from '@/domain/content/annotated-text';
import { hasToneChange } from '@/domain/content/tone';
import { annotateChinese } from './annotate';
import { isHanzi } from './markup';
import { formatPinyin, type Segment } from './segment';
import type { SplitOptions } from './split-words';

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
  // Alone, 一 and 不 are cited in their dictionary tone.
  if (hasToneChange(text)) {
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
