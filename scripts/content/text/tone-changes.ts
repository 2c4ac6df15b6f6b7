import { getTone } from '@/domain/content/tone';
import { isHanzi, type MarkedText } from './markup';
import { isNegativePotentialComplement } from './potential-complement';
import { getContext, hasPartOfSpeech, isNumeral, type Segment } from './segment';

/** Contexts in which 一 (`#`) is an ordinal, a date or a digit and keeps its first tone. */
const FIRST_TONE_CONTEXTS = [
  /[第初]#/,
  /[零〇二三四五六七八九十]#(?![百千万亿])/,
  /[百千万]#(?![百千万])/,
  /#[零〇一二三四五六七八九十]/,
  /(?:星期|周|礼拜)#(?![次节到个天])|(?<!每个?)(?:星期|周)#到/,
  /#(?:月|楼|年级|级|等奖|是|点[钟半])/,
  /(?<![大小])#号/,
  /月#日|(?:午|凌晨|夜里)#点|分之#|[高大]#(?:的|新|学|时|那)/,
];

/** Applies the tone changes of 一 and 不 where the markup states no reading, and the stated reading elsewhere. */
export function applyToneChanges(segments: Segment[], marked: MarkedText): void {
  // Right to left, because in 不一般 or 一不小心 the following tone may itself have changed.
  for (const [index, segment] of [...segments.entries()].reverse()) {
    segment.syllables = segment.syllables?.map(
      (syllable, offset) => marked.syllables.get(segment.start + offset) ?? syllable,
    );
    const next = segments[index + 1];
    const lastOffset = segment.start + segment.text.length - 1;
    if (!segment.syllables || !next || !isHanzi(next.text) || marked.syllables.has(lastOffset)) {
      continue;
    }
    if (segment.text === '一') {
      segment.syllables = [selectYiSyllable(segments[index - 1], segment, next, marked.text)];
    } else if (segment.text === '不') {
      segment.syllables = [selectBuSyllable(segments[index - 1], next)];
    } else if (segment.text.endsWith('不') && segment.text !== '要不' && startsWithFourthTone(next)) {
      segment.syllables = [...segment.syllables.slice(0, -1), 'bú'];
    }
  }
}

function startsWithFourthTone({ text, syllables, candidates }: Segment): boolean {
  return text.startsWith('个') || getTone((syllables ?? candidates[0]?.syllables)?.[0] ?? '') === 4;
}

function selectYiSyllable(previous: Segment | undefined, segment: Segment, next: Segment, text: string): string {
  const context = getContext(segment, text);
  if (FIRST_TONE_CONTEXTS.some((pattern) => pattern.test(context))) {
    return 'yī';
  }
  if (previous?.text === next.text && hasPartOfSpeech(next, 'verb') && !isNumeral(text.charAt(previous.start - 1))) {
    return 'yi';
  }
  return startsWithFourthTone(next) ? 'yí' : 'yì';
}

function selectBuSyllable(previous: Segment | undefined, next: Segment): string {
  if (previous && (previous.text === next.text || isNegativePotentialComplement(previous, next))) {
    return 'bu';
  }
  return startsWithFourthTone(next) ? 'bú' : 'bù';
}
