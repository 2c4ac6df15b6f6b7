import type { LexiconEntry } from './lexicon';
import type { Segment } from './segment';

const COMPLEMENTS = new Set([
  ...'懂完到起动下上清着住出开惯掉透通进及成',
  ...'清楚 明白 出来 出去 起来 下去 下来 上去 上来 进去 进来 过来 过去 回来 回去'.split(' '),
]);
const NON_ACTION_VERBS = new Set('是有要会能在该可肯敢愿没让叫像爱家天人头包');
const PERCEPTION_VERBS = new Set('看听望瞧找闻');
const DIRECTION_VERBS = new Set('回进出过上下起');

/** Adjectives that state a result after a one-character verb and 不 (睡不好), and a degree after 得 (睡得好). */
const RESULT_ADJECTIVES = new Set([...'好饱稳紧准远全', '干净']);
const ADJECTIVE_COMPLEMENTS = new Set(['过来', '下来', '起来']);
/** Combinations that the parts of speech do not predict: 注意不到 is a potential complement, and 使用不到一年 is not. */
const VERBS_BY_COMPLEMENT: Record<string, string[]> = {
  到: '接收 接触 注意 意识 感觉 感受 体会 享受 观察 想象 联系 轮 达'.split(' '),
  上: ['连接', '联系', '跟', '对', '轮'],
  下: ['弯'],
  住: ['闲'],
  会: ['学', '教'],
  大: ['长'],
  出: ['分', '叫'],
  出来: ['分', '叫'],
  清: ['分'],
  清楚: ['分'],
};

/** Tells whether verb + `infix` + `complement` has the form of 看不见 or 吃得完. */
export function isPotentialComplement(verbEntries: LexiconEntry[], infix: string, complement: string): boolean {
  if (infix !== '不' && infix !== '得') {
    return false;
  }
  return verbEntries.some(({ hanzi, partsOfSpeech }) => {
    const isActionVerb = partsOfSpeech.includes('verb') && !NON_ACTION_VERBS.has(hanzi);
    switch (complement) {
      case '见':
        return PERCEPTION_VERBS.has(hanzi);
      case '来':
      case '去':
        return DIRECTION_VERBS.has(hanzi);
      case '了':
        // 得了 after a longer word or an adjective is usually dé le.
        return infix === '不'
          ? isActionVerb || partsOfSpeech.includes('adjective')
          : isActionVerb && hanzi.length === 1;
      default:
        // After a longer verb, 不到 is often "less than" and 不清楚 "unclear".
        return (
          isActionVerb &&
          COMPLEMENTS.has(complement) &&
          (hanzi.length === 1 ? partsOfSpeech[0] === 'verb' : /[来去住]$/.test(complement))
        );
    }
  });
}

/**
 * Tells whether 不 between `verb` and `complement` is the infix of a potential complement. The readings are known at
 * this stage, so it accepts more combinations than `isPotentialComplement`, which guides the split.
 */
export function isNegativePotentialComplement(verb: Segment, complement: Segment): boolean {
  // `verb.entry` is 睡觉 in 睡不着觉, so the character's own entries decide.
  const entries = verb.candidates.filter(({ syllables }) => syllables.join() === verb.syllables?.join());
  const isShortVerb = entries.some(
    ({ hanzi, partsOfSpeech }) => hanzi.length === 1 && partsOfSpeech[0] === 'verb' && !NON_ACTION_VERBS.has(hanzi),
  );
  const isAdjective = entries.some(({ partsOfSpeech }) => partsOfSpeech[0] === 'adjective');
  return (
    isPotentialComplement(entries, '不', complement.text) ||
    (isShortVerb && RESULT_ADJECTIVES.has(complement.text)) ||
    (isAdjective && ADJECTIVE_COMPLEMENTS.has(complement.text)) ||
    (complement.text === '得' && complement.syllables?.[0] === 'de') ||
    (VERBS_BY_COMPLEMENT[complement.text] ?? []).includes(verb.text)
  );
}
