import type { MarkedText } from './markup';
import { ERHUA_SYLLABLE, removeTone } from './pinyin';
import { hasPartOfSpeech, type Segment } from './segment';

const NON_REPEATING_VERBS = new Set('是有在要会能到给上下对画生');

/** Joins erhua (花儿) and a repeated character (看看, 慢慢) to the word before it, unless the markup separates them. */
export function mergeSegments(segments: Segment[], marked: MarkedText): Segment[] {
  const mergedSegments: Segment[] = [];
  for (const segment of segments) {
    const previous = mergedSegments.at(-1);
    const isSeparate =
      marked.boundaries.has(segment.start) || (segment.text === '儿' && marked.syllables.get(segment.start) === 'ér');
    const syllable = previous && !isSeparate && getAppendedSyllable(previous, segment, marked, mergedSegments.at(-2));
    if (syllable && previous.syllables) {
      previous.text += segment.text;
      previous.syllables = [...previous.syllables, syllable];
    } else {
      mergedSegments.push({ ...segment });
    }
  }
  return mergedSegments;
}

function getAppendedSyllable(
  previous: Segment,
  segment: Segment,
  marked: MarkedText,
  segmentBefore?: Segment,
): string | undefined {
  if (segment.text === '儿') {
    return ERHUA_SYLLABLE;
  }
  const [syllable] = previous.syllables ?? [];
  if (!syllable || segment.text.length > 1 || segment.text !== previous.text || NON_REPEATING_VERBS.has(segment.text)) {
    return undefined;
  }
  // 数数 is shǔ shù.
  if (segment.syllables && segment.syllables[0] !== syllable && segment.syllables[0] !== removeTone(syllable)) {
    return undefined;
  }
  const statedSyllable = marked.syllables.get(segment.start);
  if (previous.entry?.partsOfSpeech[0] === 'verb' && segmentBefore?.text !== '一') {
    return statedSyllable ?? removeTone(syllable);
  }
  const canReduplicate = hasPartOfSpeech(previous, 'adjective') || hasPartOfSpeech(previous, 'measure word');
  return canReduplicate ? (statedSyllable ?? syllable) : undefined;
}
