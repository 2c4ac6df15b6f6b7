import { uniq } from 'es-toolkit';

import { getTone, hasToneChange, NEUTRAL_TONE } from '@/domain/content/tone';
import { guessSyllables } from './dictionary';
import { getEntries, type LexiconEntry } from './lexicon';
import { isHanzi, type MarkedText } from './markup';
import { removeTone } from './pinyin';
import { isPotentialComplement } from './potential-complement';
import { getContext, hasPartOfSpeech, isQuantifier, type Segment } from './segment';
import { selectSense } from './select-sense';
import type { SplitOptions } from './split-words';

/** Words with several readings, of which one is far more common than the rest. */
const DEFAULT_PINYIN: Record<string, string> = {
  还: 'hái',
  好: 'hǎo',
  看: 'kàn',
  啊: 'a',
  着: 'zhe',
  头: 'tóu',
  中: 'zhōng',
  当: 'dāng',
  卡: 'kǎ',
  传: 'chuán',
  落: 'luò',
  圈: 'quān',
  折: 'zhé',
  涨: 'zhǎng',
  横: 'héng',
  挑: 'tiāo',
  冲: 'chōng',
  重: 'zhòng',
  应: 'yīng',
  地方: 'dìfang',
  结果: 'jiéguǒ',
  地道: 'dìdao',
};

/** Contexts in which a default is not safe (`#` is the word). */
const EXCEPTION_CONTEXTS: Record<string, RegExp> = {
  还: /#(?:给(?![我你他她].{2})|书|钱|款|清|回|了|[，。？！吗呢吧])|.#$/,
  着: /[睡猜吓]#|#[火凉]|[找点]#了/,
  中: /[猜射击打选看考]#|#了|#[奖毒暑]/,
  当: /#[成作做]|上.?#|把[^，。]+#/,
  卡: /#[住在]/,
  落: /#[在下]/,
  重: /#[做写来新建启读看修办开返拍考播]/,
  看: /#[门家]|#好?孩/,
  假: /[天个了请放休的周月年次婚产病事]#(?![的货话])/,
  差: /[温时落度]#(?![得不])/,
  教: /[道佛宗信]#/,
  应: /#[了声，。]|#.{0,5}(?:邀|[要请之]求)/,
};

/** Characters for which pinyin-pro's other readings are nearly always its own error. */
const UNDISPUTED_CHARACTERS = '一不的了着都大没更';

const DEGREE_WORD_PATTERN = /^(很|太|真|挺|比较|越来越|越|最|像|怎么样|厉害|不错|要命)$/;

const COMPLEMENT_SYLLABLES: Record<string, string> = { 了: 'liǎo', 着: 'zháo' };

/** Sets the reading and the entry of every segment for which they are certain. */
export function selectReadings(segments: Segment[], marked: MarkedText, options: SplitOptions): void {
  const guessedSyllables = guessSyllables(marked.text);
  segments.forEach((segment, index) => {
    if (!isHanzi(segment.text)) {
      return;
    }
    const headword = segment.candidates.find((entry) => entry.id === options.headwordId);
    const statedSyllable = segment.text.length === 1 ? marked.syllables.get(segment.start) : undefined;
    const syllables = statedSyllable
      ? [statedSyllable]
      : (headword?.syllables ??
        inferFromGrammar(segments, index) ??
        inferFromLexicon(segment, marked, guessedSyllables[segment.start], options));
    if (!syllables) {
      return;
    }
    const entries = segment.candidates.filter((entry) => entry.syllables.join() === syllables.join());
    segment.syllables = syllables;
    segment.entry =
      headword ??
      selectSense(entries, getContext(segment, marked.text), options.level) ??
      findEntryWithOtherTone(segment, options);
  });
}

/** Finds 上 shàng for the stated reading `shang`, and 一 yī for `yí`. */
function findEntryWithOtherTone({ text, syllables }: Segment, { lexicon }: SplitOptions): LexiconEntry | undefined {
  const pinyin = syllables?.join('') ?? '';
  return getEntries(lexicon, text).find((entry) => hasToneChange(text) || removeTone(entry.pinyin) === pinyin);
}

function inferFromGrammar(segments: Segment[], index: number): string[] | undefined {
  const getText = (offset: number) => segments[index + offset]?.text ?? '';
  const getCandidates = (offset: number) => segments[index + offset]?.candidates ?? [];
  const complementSyllable = COMPLEMENT_SYLLABLES[getText(0)];
  const hasStatedVerbInfix = getText(-1) === '得' && segments[index - 1]?.syllables?.[0] !== 'de';

  if (complementSyllable && !hasStatedVerbInfix && isPotentialComplement(getCandidates(-2), getText(-1), getText(0))) {
    return [complementSyllable];
  }
  const [previous, next] = [segments[index - 1], segments[index + 1]];
  const followsPredicate = /^(verb|adjective)$/.test(getCandidates(-1)[0]?.partsOfSpeech[0] ?? '');
  const precedesVerb = /^(verb|preposition)$/.test(getCandidates(1)[0]?.partsOfSpeech[0] ?? '');
  const startsDegreeComplement = followsPredicate && DEGREE_WORD_PATTERN.test(getText(1));
  if (getText(0) === '得' && (startsDegreeComplement || isPotentialComplement(getCandidates(-1), '得', getText(1)))) {
    return ['de'];
  }
  if (getText(0) === '地' && getText(-1).length > 1 && hasPartOfSpeech(previous, 'adjective') && precedesVerb) {
    return ['de'];
  }
  if (getText(0) === '只' && !isQuantifier(getText(-1)) && precedesVerb && !hasPartOfSpeech(next, 'noun')) {
    return ['zhǐ'];
  }
  if (getText(0) === '啊' && !isHanzi(getText(-1))) {
    return ['ā'];
  }
  // 这只 and 那只 also start "this only …".
  if (isQuantifier(getText(-1)) && !(getText(0) === '只' && '这那'.includes(getText(-1)))) {
    return getCandidates(0).find((entry) => entry.partsOfSpeech.includes('measure word'))?.syllables;
  }
  return undefined;
}

function inferFromLexicon(
  segment: Segment,
  marked: MarkedText,
  guessedSyllable: string | undefined,
  options: SplitOptions,
): string[] | undefined {
  const { text, candidates } = segment;
  if (candidates.length === 0) {
    const [syllable, ...otherSyllables] = listReadings(segment, options);
    return syllable && (otherSyllables.length === 0 || text === '儿') ? [syllable] : undefined;
  }
  const entry =
    candidates.find(({ pinyin }) => pinyin === DEFAULT_PINYIN[text]) ??
    (listReadings(segment, options).length === 1 ? candidates[0] : undefined);
  if (!entry || text.length > 1) {
    return entry?.syllables;
  }
  // pinyin-pro has evidence only where the context moves it away from its own default.
  const agreeingSyllables = [entry.syllables[0], removeTone(entry.pinyin), guessSyllables(text)[0]];
  const isDisputed = !UNDISPUTED_CHARACTERS.includes(text) && !agreeingSyllables.includes(guessedSyllable);
  return isDisputed || EXCEPTION_CONTEXTS[text]?.test(getContext(segment, marked.text)) ? undefined : entry.syllables;
}

/** Lists the readings that the lexicon offers for a segment. A second reading of one word (谁) does not count. */
export function listReadings({ text, candidates }: Segment, { lexicon }: SplitOptions): string[] {
  if (candidates.length === 0) {
    const syllables = [...(lexicon.characters.get(text)?.syllables ?? [])];
    const stressedSyllables = syllables.filter((syllable) => getTone(syllable) !== NEUTRAL_TONE);
    return stressedSyllables.length > 0 ? stressedSyllables : syllables;
  }
  const words = candidates.filter((entry) => entry.kind === 'word');
  const entries = (words.length > 0 ? words : candidates).filter(
    (entry, index, all) => all.findIndex(({ id }) => id === entry.id) === index,
  );
  return uniq(entries.map((entry) => entry.syllables.join(' ')));
}
