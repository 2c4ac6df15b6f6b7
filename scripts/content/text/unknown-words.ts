import { maxBy } from 'es-toolkit';

import { getTone, hasToneChange, NEUTRAL_TONE } from '@/domain/content/tone';
import { getFrequency, lookUpDefinitions, type Definition } from './dictionary';
import { MAX_LEVEL } from './lexicon';
import { isHanzi, type MarkedText } from './markup';
import { joinSyllables, removeTone } from './pinyin';
import { isNumeral, isQuantifier, type Segment } from './segment';
import type { SplitOptions } from './split-words';

/** A word of CC-CEDICT that the lexicon lacks, and the segments that it was split into. */
type UnknownWord = { text: string; segments: Segment[]; definition: Definition };

const MAX_SEGMENT_COUNT = 4;
const MIN_NAME_FREQUENCY = 200;
const IDIOM_LENGTH = 4;

/** Finds the dictionary words whose split would mislead. Transparent splits such as 河|水 are accepted. */
export function findUnknownWords(segments: Segment[], marked: MarkedText, options: SplitOptions): UnknownWord[] {
  const unknownWords: UnknownWord[] = [];
  for (let index = 0; index < segments.length; index++) {
    const word = findUnknownWordAt(segments, index, marked, options);
    const rival = word && findUnknownWordAt(segments, index + word.segments.length - 1, marked, options);
    if (word && !(rival && getFrequency(rival.text) > getFrequency(word.text))) {
      unknownWords.push(word);
      index += word.segments.length - 1;
    }
  }
  return unknownWords;
}

export function formatGlossaryLine({ text, definition }: UnknownWord): string {
  const pinyin = joinSyllables(definition.syllables);
  return `${text}: [${definition.isName ? pinyin.charAt(0).toUpperCase() + pinyin.slice(1) : pinyin}, <gloss>]`;
}

function findUnknownWordAt(
  segments: Segment[],
  index: number,
  marked: MarkedText,
  options: SplitOptions,
): UnknownWord | undefined {
  for (let count = Math.min(MAX_SEGMENT_COUNT, segments.length - index); count > 1; count--) {
    const parts = segments.slice(index, index + count);
    const text = parts.map((part) => part.text).join('');
    if (getFrequency(text) === 0 || !isHanzi(text) || !canFormUnknownWord(parts, marked, options)) {
      continue;
    }
    const definitions = lookUpDefinitions(text);
    const definition = maxBy(definitions, ({ isName }) => (isName ? 0 : 1));
    if (definition && isMisleadingSplit(text, parts, definitions, marked, options)) {
      return { text, segments: parts, definition };
    }
  }
  return undefined;
}

function canFormUnknownWord(parts: Segment[], marked: MarkedText, { lexicon, headwordId }: SplitOptions): boolean {
  return (
    !lexicon.entriesByHanzi.has(parts.map((part) => part.text).join('')) &&
    !/^[儿都]$/.test(parts.at(-1)?.text ?? '') &&
    parts.slice(1).every((part) => !marked.boundaries.has(part.start)) &&
    parts.every(({ entry }) => !entry || (entry.id !== headwordId && entry.kind !== 'name'))
  );
}

function isMisleadingSplit(
  text: string,
  parts: Segment[],
  definitions: Definition[],
  marked: MarkedText,
  { level }: SplitOptions,
): boolean {
  const hasUnfamiliarCharacter = parts.some(({ text: partText, start, candidates, entry }) => {
    const partLevel = (entry ?? candidates[0])?.level;
    const isUnlisted = partLevel === undefined && !marked.syllables.has(start) && !/[了着]/.test(partText);
    return partText.length === 1 && (isUnlisted || (partLevel ?? 0) > Math.min(level, MAX_LEVEL - 1));
  });
  const isDate = isNumeral(parts[0]?.text) || /^(星期|周|礼拜)/.test(text);
  const isName =
    !isDate && definitions.every((definition) => definition.isName) && getFrequency(text) >= MIN_NAME_FREQUENCY;
  const isIdiom =
    text.length === IDIOM_LENGTH && parts.length > 2 && definitions.some(({ meaning }) => meaning.includes('idiom'));
  const hasOtherReading =
    !isQuantifier(parts[0]?.text) &&
    parts.every(({ start, text: partText }) => !marked.syllables.has(start) && !/[的了着得地还]/.test(partText)) &&
    definitions.every((definition) => contradictsReading(text, parts, definition));
  return hasUnfamiliarCharacter || isName || isIdiom || hasOtherReading;
}

function contradictsReading(text: string, parts: Segment[], definition: Definition): boolean {
  const syllables = parts.flatMap((part) => part.syllables ?? Array.from<undefined>({ length: part.text.length }));
  return syllables.some((syllable, index) => {
    const expected = definition.syllables[index] ?? '';
    if (!syllable || hasToneChange(text.charAt(index))) {
      return false;
    }
    const hasNeutralTone = [syllable, expected].some((compared) => getTone(compared) === NEUTRAL_TONE);
    return hasNeutralTone ? removeTone(syllable) !== removeTone(expected) : syllable !== expected;
  });
}
