import { lookUpDefinitions, splitWithJieba } from './dictionary';
import type { MarkedText } from './markup';
import type { Segment } from './segment';
import type { SplitOptions } from './split-words';

/** Against a word of a lower level, jieba is usually the one that is wrong. */
const MIN_DOUBTFUL_LEVEL = 4;

type Overlap = { word: string; otherWord: string };

/**
 * Finds words that may be an accident of the split, like 人选 in 年轻人选的: jieba sees a dictionary word there that
 * overlaps the word and that the lexicon lacks.
 */
export function findOverlaps(
  segments: Segment[],
  marked: MarkedText,
  { lexicon, headwordId }: SplitOptions,
): Overlap[] {
  const overlaps: Overlap[] = [];
  let end = 0;
  for (const otherWord of splitWithJieba(marked.text)) {
    const start = end;
    end += otherWord.length;
    if (otherWord.length === 1 || lexicon.entriesByHanzi.has(otherWord)) {
      continue;
    }
    const overlapped = segments.find((segment) => {
      const segmentEnd = segment.start + segment.text.length;
      const crossesStart = segment.start < start && start < segmentEnd && segmentEnd < end;
      const crossesEnd = start < segment.start && segment.start < end && end < segmentEnd;
      const isStated =
        marked.boundaries.has(crossesStart ? segmentEnd : segment.start) || marked.spanStarts.has(segmentEnd);
      const { entry } = segment;
      const isDoubtful = entry?.kind === 'word' && entry.level >= MIN_DOUBTFUL_LEVEL && entry.id !== headwordId;
      return (crossesStart || crossesEnd) && !isStated && isDoubtful;
    });
    if (overlapped && lookUpDefinitions(otherWord).length > 0) {
      overlaps.push({ word: overlapped.text, otherWord });
    }
  }
  return overlaps;
}
