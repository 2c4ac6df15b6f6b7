import type { ReportError } from '../content-error';
import { isPossibleReading } from './dictionary';
import { splitSyllables } from './pinyin';

/** A text without its markup. Every number is an offset in `text`. */
export type MarkedText = {
  text: string;
  boundaries: Set<number>;
  /** The stated reading of the character at an offset. */
  syllables: Map<number, string>;
  /** The start of each span with a stated reading, by its end. */
  spanStarts: Map<number, number>;
  /** The stated sense of the word that ends at an offset. */
  senses: Map<number, number>;
};

const MARKUP_PATTERN = /(\||(?<=\p{Script=Han})\{[^{}]*\})/u;

export function isHanzi(text: string): boolean {
  return /^\p{Script=Han}+$/u.test(text);
}

export function countHanzi(text: string): number {
  return text.match(/\p{Script=Han}/gu)?.length ?? 0;
}

export function removePunctuation(text: string): string {
  return text.replace(/[\p{P}\s]/gu, '');
}

export function removeSpeakerLabels(text: string): string {
  return text.replace(/^[男女]2?：/gm, '');
}

export function removeMarkup(source: string): string {
  return source
    .split(MARKUP_PATTERN)
    .filter((_, index) => index % 2 === 0)
    .join('');
}

export function parseMarkup(source: string, report: ReportError): MarkedText {
  const marked: MarkedText = {
    text: '',
    boundaries: new Set(),
    syllables: new Map(),
    spanStarts: new Map(),
    senses: new Map(),
  };
  source.split(MARKUP_PATTERN).forEach((part, index) => {
    if (index % 2 === 0) {
      marked.text += part.replaceAll('~', '～');
    } else if (part === '|') {
      marked.boundaries.add(marked.text.length);
    } else if (/^\{\d\}$/.test(part)) {
      marked.senses.set(marked.text.length, Number(part.charAt(1)));
    } else {
      addReading(marked, part.slice(1, -1), report);
    }
  });
  if (/[{}]/.test(marked.text)) {
    report(`a brace does not follow a Chinese word in "${source}"`);
  }
  return marked;
}

function addReading(marked: MarkedText, pinyin: string, report: ReportError): void {
  const syllables = splitSyllables(pinyin);
  if (!syllables?.length) {
    report(`reading {${pinyin}} has an invalid syllable or a bad tone mark`);
    return;
  }
  const start = marked.text.length - syllables.length;
  if (!syllables.every((syllable, index) => isPossibleReading(marked.text.charAt(start + index), syllable))) {
    report(`{${pinyin}} is not a reading of ${marked.text.slice(-syllables.length)}`);
    return;
  }
  syllables.forEach((syllable, index) => marked.syllables.set(start + index, syllable));
  marked.spanStarts.set(marked.text.length, start);
}
