import { encodeTokens, type AnnotatedText } from '@/domain/content/annotated-text';
import type { LexiconEntry } from './lexicon';
import { joinSyllables, splitSyllables } from './pinyin';

/** A word, a punctuation mark or a run of other text. */
export type Segment = {
  text: string;
  /** The offset in the text without markup. */
  start: number;
  /** The entries that agree with the markup. */
  candidates: LexiconEntry[];
  entry?: LexiconEntry;
  /** One per character; absent while the reading is undecided. */
  syllables?: string[];
};

const CONTEXT_RADIUS = 8;
const NUMERAL_PATTERN = /^[零〇一二三四五六七八九十百千万亿两]+$/;

export function isNumeral(text = ''): boolean {
  return NUMERAL_PATTERN.test(text);
}

/** Tells whether a measure word is expected after `text`. */
export function isQuantifier(text = ''): boolean {
  return isNumeral(text) || /^([\d.]+|[几半每这那哪某各])$/.test(text);
}

export function hasPartOfSpeech(
  segment: Segment | undefined,
  partOfSpeech: LexiconEntry['partsOfSpeech'][number],
): boolean {
  const entries = segment?.entry ? [segment.entry] : (segment?.candidates ?? []);
  return entries.some((entry) => entry.partsOfSpeech.includes(partOfSpeech));
}

/** Returns the text around a segment with `#` in its place, for patterns to match. */
export function getContext({ text, start }: Segment, fullText: string): string {
  const end = start + text.length;
  return `${fullText.slice(Math.max(0, start - CONTEXT_RADIUS), start)}#${fullText.slice(end, end + CONTEXT_RADIUS)}`;
}

/** Keeps the entry's spelling for the entry's reading, and its spaces after a tone change (cóng bú). */
export function formatPinyin({ entry, syllables }: Segment): string | undefined {
  if (!syllables) {
    return undefined;
  }
  if (entry?.syllables.length !== syllables.length) {
    return joinSyllables(syllables);
  }
  if (entry.syllables.join() === syllables.join()) {
    return entry.pinyin;
  }
  const remainingSyllables = [...syllables];
  return entry.pinyin
    .split(' ')
    .map((word) => joinSyllables(remainingSyllables.splice(0, splitSyllables(word)?.length ?? 0)))
    .join(' ');
}

export function encodeSegments(segments: Segment[]): AnnotatedText {
  return encodeTokens(
    segments.map((segment) => ({ text: segment.text, pinyin: formatPinyin(segment), entryId: segment.entry?.id })),
  );
}

export function joinSegmentText(segments: Segment[]): string {
  return segments.map(({ text }) => text).join('');
}
