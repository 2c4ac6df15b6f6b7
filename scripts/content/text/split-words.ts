import { sumBy } from 'es-toolkit';

import type { Level } from '@/domain/content/level';
import { hasToneChange } from '@/domain/content/tone';
import { getFrequency } from './dictionary';
import { getEntries, MAX_LEVEL, type Lexicon, type LexiconEntry } from './lexicon';
import { isHanzi, type MarkedText } from './markup';
import { removeTone } from './pinyin';
import { isPotentialComplement } from './potential-complement';
import { findReduplicatedEntries } from './reduplication';
import { getContext, hasPartOfSpeech, isQuantifier, type Segment } from './segment';

export type SplitOptions = {
  lexicon: Lexicon;
  level: Level;
  /** The word that an example illustrates. It decides the split, the reading and the sense. */
  headwordId?: string;
};

type Path = { cost: number; segments: Segment[] };

// A cost is a negative natural logarithm of a probability.
const CORPUS_SIZE = 60_000_000;
/** The corpus is written Chinese, which undercounts the words of the first levels. */
const MIN_FREQUENCY_BY_LEVEL: Record<Level, number> = { 1: 5000, 2: 3000, 3: 1000, 4: 500, 5: 300, 6: 300, 7: 300 };
const UNLISTED_CHARACTER_COST = 16;
const ABOVE_LEVEL_COST = 3;
const UNLIKELY_WORD_COST = 8;
const MEASURE_WORD_BONUS = 3.5;
const POTENTIAL_COMPLEMENT_BONUS = 4;
const HEADWORD_BONUS = 12;
const STATED_SPAN_BONUS = 30;
const MAX_WORD_LENGTH = 8;

const RUN_PATTERN = /____|<\/?u>|\p{Script=Han}+|[A-Za-z\d]+(?:[.:]\d+)*%?|……|——|[^]/gu;

/** Words whose characters are usually two words, except in the context that the pattern matches (`#` is the word). */
const CONTEXT_BY_AMBIGUOUS_WORD: Record<string, RegExp> = {
  才能: /[的有种和出]#|#[的，。、]/,
  的话: /(?<![我你他她您们说讲妈爸师生])#[，,]/,
  得了: /#[，。！吧]/,
  得到: /(?<![看听找买做想办吃收见])#/,
  不见: /(?<![看听])#/,
  人为: /#(?:的|地|因素|造成|破坏|干)/,
  一行: /#人/,
  大都: /(?<![很最多太长])#/,
  好在: /(?:^|[，。！？；])#/,
  过去: /(?<![听见说想读学吃])#/,
  着手: /(?:开始|[已经就便先再要面处，])#/,
  有的: /(?:^|[^\p{Script=Han}]|[是而但现到中还])#|#(?:人|时候|地方)/u,
  天上: /(?<![每今明昨那这当一两三几])#/,
  看好: /#(?!孩)/,
  着眼: /#[于点在]/,
  来说: /[对拿][^，。]+#(?![说去]|[一两几][说下句遍])|(?<![我你您他她们谁说])#[，：]|^#$/,
  问好: /[向跟替代][^，。]+#(?!不)|^#$/,
};

/** Words that are an accident where their first character belongs to a number, as 十分 is in 三点十分. */
const NUMBER_CONTINUATIONS: [word: RegExp, context: RegExp][] = [
  [/^[一二三四五六七八九十百千万两]/, /[第十百千零]#/],
  [/^[十百千万]/, /[一二三四五六七八九两几]#|[\d一二三四五六七八九十两]点#/],
  [/^一下$/, /(?:星期|周)#/],
  [/^遍地$|^(.)\1.$/, /[一遍]#/],
];

/** Splits the text along the cheapest path through the lexicon. */
export function splitWords(marked: MarkedText, options: SplitOptions): Segment[] {
  return [...marked.text.matchAll(RUN_PATTERN)].flatMap(({ 0: text, index: start }) =>
    isHanzi(text) ? splitHanziRun(marked, start, start + text.length, options) : [{ text, start, candidates: [] }],
  );
}

function splitHanziRun(marked: MarkedText, runStart: number, runEnd: number, options: SplitOptions): Segment[] {
  // The cheapest path is kept per last segment, because a segment's cost depends on the segments before it.
  const pathsByEnd = new Map<number, Path[]>([[runStart, [{ cost: 0, segments: [] }]]]);
  for (let start = runStart; start < runEnd; start++) {
    for (const segment of listSegmentsAt(marked, start, runEnd, options.lexicon)) {
      const segmentCost = calculateSegmentCost(segment, marked, options);
      const paths = (pathsByEnd.get(start) ?? []).map(({ cost, segments }) => ({
        cost: cost + segmentCost - calculateContextBonus(segments, segment),
        segments: [...segments, segment],
      }));
      const end = start + segment.text.length;
      pathsByEnd.set(end, [...(pathsByEnd.get(end) ?? []), findCheapestPath(paths)]);
    }
  }
  return findCheapestPath(pathsByEnd.get(runEnd) ?? []).segments;
}

function findCheapestPath(paths: Path[]): Path {
  return paths.reduce((cheapest, path) => (path.cost < cheapest.cost ? path : cheapest));
}

function listSegmentsAt(marked: MarkedText, start: number, runEnd: number, lexicon: Lexicon): Segment[] {
  const segments: Segment[] = [];
  for (let end = start + 1; end <= Math.min(runEnd, start + MAX_WORD_LENGTH); end++) {
    const text = marked.text.slice(start, end);
    const entries = lexicon.entriesByHanzi.has(text)
      ? getEntries(lexicon, text)
      : findReduplicatedEntries(lexicon, text);
    const candidates = entries.filter((entry) => agreesWithMarkup(entry, start, marked));
    if (candidates.length > 0 || text.length === 1) {
      segments.push({ text, start, candidates });
    }
    if (marked.boundaries.has(end) || marked.senses.has(end)) {
      break;
    }
  }
  return segments;
}

function agreesWithMarkup(entry: LexiconEntry, start: number, marked: MarkedText): boolean {
  const sense = marked.senses.get(start + entry.hanzi.length);
  return (
    (sense === undefined || sense === entry.sense) &&
    entry.syllables.every((syllable, index) => {
      const statedSyllable = marked.syllables.get(start + index) ?? syllable;
      return hasToneChange(entry.hanzi.charAt(index))
        ? removeTone(statedSyllable) === removeTone(syllable)
        : statedSyllable === syllable;
    })
  );
}

function calculateSegmentCost(segment: Segment, marked: MarkedText, { level, headwordId }: SplitOptions): number {
  const { text, start, candidates } = segment;
  if (candidates.length === 0) {
    return UNLISTED_CHARACTER_COST;
  }
  const end = start + text.length;
  const isHeadword = candidates.some((entry) => entry.id === headwordId);
  const adjustments: [boolean, number][] = [
    [candidates.every((entry) => entry.level > level), ABOVE_LEVEL_COST],
    [isUnlikelyWord(segment, marked.text), UNLIKELY_WORD_COST],
    [isHeadword && marked.text.indexOf(text) === marked.text.lastIndexOf(text), -HEADWORD_BONUS],
    [isHeadword && text.length > 1, -HEADWORD_BONUS],
    [text.length > 1 && marked.spanStarts.get(end) === start, -STATED_SPAN_BONUS],
  ];
  const minFrequency = MIN_FREQUENCY_BY_LEVEL[candidates[0]?.kind === 'word' ? candidates[0].level : MAX_LEVEL];
  const frequencyCost = Math.log(CORPUS_SIZE / Math.max(getFrequency(text), minFrequency));
  return frequencyCost + sumBy(adjustments, ([applies, cost]) => (applies ? cost : 0));
}

function isUnlikelyWord(segment: Segment, fullText: string): boolean {
  if (segment.text.length === 1) {
    return false;
  }
  const context = getContext(segment, fullText);
  // 要不要 asks a question and does not contain 不要.
  if (segment.text.startsWith('不') && context.includes(`${segment.text.slice(1)}#`)) {
    return true;
  }
  const requiredContext = CONTEXT_BY_AMBIGUOUS_WORD[segment.text];
  return requiredContext
    ? !requiredContext.test(context)
    : NUMBER_CONTINUATIONS.some(([word, numberContext]) => word.test(segment.text) && numberContext.test(context));
}

function calculateContextBonus(previousSegments: Segment[], segment: Segment): number {
  const previous = previousSegments.at(-1);
  if (!previous) {
    return 0;
  }
  if (isQuantifier(previous.text) && hasPartOfSpeech(segment, 'measure word')) {
    return segment.text === '个' ? MEASURE_WORD_BONUS : MEASURE_WORD_BONUS / 2;
  }
  const verbEntries = previousSegments.at(-2)?.candidates ?? [];
  return isPotentialComplement(verbEntries, previous.text, segment.text) ? POTENTIAL_COMPLEMENT_BONUS : 0;
}
