import type { Level } from '@/domain/content/level';
import { getEntries, MAX_LEVEL, type LexiconEntry } from './lexicon';
import type { MarkedText } from './markup';
import { hasPartOfSpeech, isQuantifier, type Segment } from './segment';
import type { SplitOptions } from './split-words';

const MAX_GAP_LENGTH = 5;
const DIRECTION_PATTERN = /^[上下出]$/;
/** 话 is a noun of its own in 他说的话. */
const NON_OBJECT_PATTERN = /^[上下出人话]$/;
/** Objects that the syllabus lists as adjectives or verbs. */
const IRREGULAR_OBJECT_PATTERN = /^[忙假试]$/;
const INSERTED_WORD_PATTERN = /^(了|过|着|完|好|不|的|大|什么|一下|一会儿|小时|分钟|[我你他她]们?)$/;

/** Links both halves of a separable verb (睡了一觉, 请三天假) to the verb, and gives them its reading. */
export function linkSplitVerbs(segments: Segment[], marked: MarkedText, options: SplitOptions): void {
  segments.forEach((first, firstIndex) => {
    // 上 in 关上了门 completes the verb before it.
    const isComplement =
      DIRECTION_PATTERN.test(first.text) &&
      segments[firstIndex - 1]?.text.length === 1 &&
      hasPartOfSpeech(segments[firstIndex - 1], 'verb');
    if (first.text.length > 1 || isComplement) {
      return;
    }
    const following = segments.slice(firstIndex + 1, firstIndex + MAX_GAP_LENGTH + 2);
    const gapLength = following.findIndex((segment) => !canSeparateVerb(segment));
    const second = following[gapLength];
    if (gapLength < 1 || second?.text.length !== 1 || NON_OBJECT_PATTERN.test(second.text)) {
      return;
    }
    // 上一班 is "the previous shift", and 下一课 "the next lesson".
    if (/^[上下]一$/.test(marked.text.slice(first.start, second.start))) {
      return;
    }
    const halves = [first, second];
    const verb = getEntries(options.lexicon, first.text + second.text).find((entry) =>
      isSplitVerb(entry, halves, marked, options),
    );
    if (verb) {
      halves.forEach((half, index) => Object.assign(half, { entry: verb, syllables: [verb.syllables[index]] }));
    }
  });
}

function canSeparateVerb(segment: Segment): boolean {
  const isMeasureWord = segment.candidates[0]?.partsOfSpeech[0] === 'measure word' || /^[天年]$/.test(segment.text);
  return INSERTED_WORD_PATTERN.test(segment.text) || isQuantifier(segment.text) || isMeasureWord;
}

/** Returns `MAX_LEVEL` for a glossary entry, so that adding 觉 to the glossary does not unlink 睡了一觉. */
function getSyllabusLevel(segment: Segment | undefined): Level {
  return segment?.entry?.kind === 'word' ? segment.entry.level : MAX_LEVEL;
}

function isSplitVerb(entry: LexiconEntry, halves: Segment[], marked: MarkedText, options: SplitOptions): boolean {
  const agreesWithMarkup = halves.every(
    ({ start }, index) => (marked.syllables.get(start) ?? entry.syllables[index]) === entry.syllables[index],
  );
  const hasHeadword = halves.some((half) => half.entry && half.entry.id === options.headwordId);
  const highestHalfLevel = Math.max(...halves.map(getSyllabusLevel));
  // An object that is a word of its own at the level must be a noun, or 吃了再走 would be a split verb too.
  const object = halves[1];
  const hasObject =
    hasPartOfSpeech(object, 'noun') ||
    getSyllabusLevel(object) > options.level ||
    IRREGULAR_OBJECT_PATTERN.test(object?.text ?? '');
  return (
    entry.partsOfSpeech.includes('verb') &&
    entry.level <= Math.max(options.level, highestHalfLevel) &&
    agreesWithMarkup &&
    hasObject &&
    !hasHeadword
  );
}
