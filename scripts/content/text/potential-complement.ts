import type { LexiconEntry } from './lexicon';

const COMPLEMENTS = new Set([
  ...'见懂完到了起动下上清着住出开惯掉透通进及成',
  ...'清楚 明白 出来 出去 起来 下去 下来 上去 上来 进去 进来 过来 过去 回来 回去'.split(' '),
]);
const NON_ACTION_VERBS = new Set('是有要会能在该可肯敢愿没让叫像爱家点天人头');

/** Tells whether verb + `infix` + `complement` has the form of 看不见 or 吃得完. */
export function isPotentialComplement(verbEntries: LexiconEntry[], infix: string, complement: string): boolean {
  if ((infix !== '不' && infix !== '得') || !COMPLEMENTS.has(complement)) {
    return false;
  }
  return verbEntries.some(({ hanzi, partsOfSpeech }) => {
    if (complement === '了') {
      // 得了 after a longer word or an adjective is usually dé le.
      const canPrecede = partsOfSpeech.includes('verb') || (infix === '不' && partsOfSpeech.includes('adjective'));
      return canPrecede && !NON_ACTION_VERBS.has(hanzi) && (infix === '不' || hanzi.length === 1);
    }
    return hanzi.length === 1 && partsOfSpeech[0] === 'verb' && !NON_ACTION_VERBS.has(hanzi);
  });
}
