import type { Level } from '../../../domain/content/level';
import type { LexiconEntry } from './lexicon';
import { hasPartOfSpeech, isQuantifier, type Segment } from './segment';

const TITLE_PATTERN = /^(老师|先生|女士|小姐|经理|医生|大夫|教授|校长|师傅|阿姨|叔叔|爷爷|奶奶|同学|律师|主任|博士|总)$/;
const VERB_FOLLOWER_PATTERN = /^(了|着|过|在|起来|得|不|钱|时间)$/;

/** Chooses among entries with the same spelling and reading, such as the verb and the noun 花. */
export function selectSense(
  entries: LexiconEntry[],
  segments: Segment[],
  index: number,
  level: Level,
): LexiconEntry | undefined {
  if (entries.length < 2) {
    return entries[0];
  }
  const name = entries.find((entry) => entry.kind === 'name');
  if (name && isSurnamePosition(segments[index - 1], segments[index + 1])) {
    return name;
  }
  const inLevelEntries = entries.filter((entry) => entry.kind === 'word' && entry.level <= level);
  const expectedEntries = listExpectedPartsOfSpeech(segments, index).flatMap((partOfSpeech) =>
    inLevelEntries.filter((entry) => entry.partsOfSpeech[0] === partOfSpeech),
  );
  return expectedEntries[0] ?? inLevelEntries[0] ?? name ?? entries[0];
}

function isSurnamePosition(previous: Segment | undefined, next: Segment | undefined): boolean {
  return !isQuantifier(previous?.text) && (/^[姓老小]$/.test(previous?.text ?? '') || TITLE_PATTERN.test(next?.text ?? ''));
}

function listExpectedPartsOfSpeech(segments: Segment[], index: number): LexiconEntry['partsOfSpeech'] {
  const [previous, current, next] = [segments[index - 1], segments[index], segments[index + 1]];
  if (current?.text === '等' && segments.slice(Math.max(0, index - 5), index).some(({ text }) => text === '、')) {
    return ['particle'];
  }
  if (current?.text === '会') {
    return /^(个|的|场|次|完)$/.test(previous?.text ?? '') && !hasPartOfSpeech(next, 'verb') ? ['noun'] : ['verb'];
  }
  if (current?.text === '过去') {
    return next?.text === '的' || !hasPartOfSpeech(previous, 'verb') && next?.text !== '了' ? ['noun'] : ['verb'];
  }
  if (isQuantifier(previous?.text)) {
    return ['measure word', 'number', 'noun'];
  }
  if (previous?.text === '的' || hasPartOfSpeech(previous, 'measure word')) {
    return ['noun'];
  }
  if (VERB_FOLLOWER_PATTERN.test(next?.text ?? '') && current?.text !== '别') {
    return ['verb'];
  }
  return current?.text === '花' && !hasPartOfSpeech(previous, 'adverb') && !isQuantifier(next?.text) ? ['noun'] : [];
}
