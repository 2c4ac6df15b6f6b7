import type { Lexicon } from './lexicon';
import { isHanzi, type MarkedText } from './markup';
import { removeTone } from './pinyin';
import { getContext, hasPartOfSpeech, isQuantifier, type Segment } from './segment';

/** Words that are nouns before 上, although the syllabus lists another part of speech first. */
const IRREGULAR_NOUNS = new Set([...'画镇面台场页本角单', '管理', '学习']);

/** Contexts in which 上 or 里 (`#`) keeps its tone after a noun. */
const FULL_TONE_CONTEXTS: Record<string, RegExp[]> = {
  上: [
    // A verb: after a time word, before its object, or before 了 and an object.
    /(?:[今明昨去每][天年]|现在|时候|同时)#/,
    /#(?:[大中小]学|[初高]中|夜校|幼儿园|.年级|下班|[车船山楼台场天前](?![很太多少]))/,
    /#了(?![吗吧呢啊])\p{Script=Han}/u,
    // "Previous" and "as many as".
    /#(?:个?(?:周|月|星期|学期)|次|[百千万亿](?!分))/,
    // Words that dictionaries print with the full tone (楼上, 海上, 左上, 上方).
    /[楼海天左右中]#|#方(?![便法式])/,
    // The complement of 盖, and the verb after a localizer (在楼上上课).
    /[盖上]#/,
  ],
  里: [/#外/, /(?:多少|[十百千万][多余来])#/],
};

/** Gives 上 and 里 the neutral tone as localizers (桌子上, 家里), unless the markup states their reading. */
export function applyLocalizerTones(segments: Segment[], marked: MarkedText, lexicon: Lexicon): void {
  segments.forEach((segment, index) => {
    const fullToneContexts = FULL_TONE_CONTEXTS[segment.text];
    const previous = segments[index - 1];
    // The entry of a split verb's half (上了两节课) has a longer spelling.
    const isWholeWord = segment.entry?.hanzi === segment.text;
    if (!fullToneContexts || !previous || !isWholeWord || marked.syllables.has(segment.start)) {
      return;
    }
    const context = getContext(segment, marked.text);
    const followsNoun = segment.text === '上' ? isNounBeforeShang(previous, lexicon) : isNounBeforeLi(previous);
    if (followsNoun && !fullToneContexts.some((pattern) => pattern.test(context))) {
      segment.syllables = segment.syllables?.map(removeTone);
    }
  });
}

/** After a one-character word that is mainly a verb, 上 is a complement (带上, 关上). */
function isNounBeforeShang(segment: Segment, lexicon: Lexicon): boolean {
  const { text, entry } = segment;
  if (entry && entry.kind !== 'word') {
    // A glossary entry has no part of speech, but the gloss of a verb is an infinitive.
    return lexicon.glossary.some(({ id, gloss }) => id === entry.id && !gloss.startsWith('to '));
  }
  return (
    IRREGULAR_NOUNS.has(text) ||
    (text.length > 1 ? hasPartOfSpeech(segment, 'noun') : entry?.partsOfSpeech[0] === 'noun')
  );
}

/** 里 is a localizer everywhere but after a number (十里) or a preposition (往里). */
function isNounBeforeLi(segment: Segment): boolean {
  return isHanzi(segment.text) && !isQuantifier(segment.text) && !hasPartOfSpeech(segment, 'preposition');
}
