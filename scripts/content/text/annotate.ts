import { uniq } from 'es-toolkit';

import type { ReportError } from '../content-error';
import { guessSyllables } from './dictionary';
import { getEntries } from './lexicon';
import { applyLocalizerTones } from './localizers';
import { isHanzi, parseMarkup, type MarkedText } from './markup';
import { mergeSegments } from './merge-segments';
import { findOverlaps } from './overlapping-words';
import type { Segment } from './segment';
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
  applyLocalizerTones(segments, marked, options.lexicon);
  return mergeSegments(segments, marked);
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
