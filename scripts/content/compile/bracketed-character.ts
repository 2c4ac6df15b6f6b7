import type { ReportError } from '../content-error';
import { removeMarkup } from '../text/markup';

type BracketedText = { source: string; character: string; offset: number };

/** Parses `喝[茶]` into the source without brackets, the bracketed character and its offset in the plain text. */
export function parseBracketedCharacter(text: string, report: ReportError): BracketedText {
  const [, before, character = '', reading = '', after] =
    /^([^[\]]*)\[(\p{Script=Han})(\{[^{}]*\})?\]([^[\]]*)$/u.exec(text) ?? [];
  if (before === undefined) {
    report(`"${text}" must have exactly one character in square brackets`);
    return { source: text, character, offset: 0 };
  }
  return { source: before + character + reading + after, character, offset: removeMarkup(before).length };
}
