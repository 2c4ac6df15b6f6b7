import type { LexiconEntry } from './lexicon';

const COMPLEMENTS = new Set([
  ...'懂完到起动下上清着住出开惯掉透通进及成',
  ...'清楚 明白 出来 出去 起来 下去 下来 上去 上来 进去 进来 过来 过去 回来 回去'.split(' '),
]);
const NON_ACTION_VERBS = new Set('是有要会能在该可肯敢愿没让叫像爱家天人头包');
const PERCEPTION_VERBS = new Set('看听望瞧找闻');
const DIRECTION_VERBS = new Set('回进出过上下起');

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
