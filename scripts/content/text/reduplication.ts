import { getTone, NEUTRAL_TONE } from '@/domain/content/tone';
import { guessSyllables } from './dictionary';
import { getEntries, type Lexicon, type LexiconEntry } from './lexicon';
import { joinSyllables, removeTone } from './pinyin';

/** Returns the entries of the two-character word that `text` repeats: 高高兴兴, 散散步 or 喜不喜欢. */
export function findReduplicatedEntries(lexicon: Lexicon, text: string): LexiconEntry[] {
  if (text.length < 3) {
    return [];
  }
  const [firstCharacter, lastCharacter] = [text.charAt(0), text.charAt(text.length - 1)];
  if (firstCharacter === lastCharacter) {
    return [];
  }
  return getEntries(lexicon, firstCharacter + lastCharacter).flatMap((entry) => {
    const syllables = entry.kind === 'word' && getReduplicatedSyllables(text, entry);
    return syllables ? [{ ...entry, hanzi: text, syllables, pinyin: joinSyllables(syllables) }] : [];
  });
}

// The excluded characters mostly repeat by accident, as in 好好看看, 大学学习 and 得不得了.
function getReduplicatedSyllables(text: string, entry: LexiconEntry): string[] | undefined {
  const [first = '', second = ''] = entry.syllables;
  if (/^([^好])\1(.)\2$/.test(text)) {
    const [stressedSecond = second] = getTone(second) === NEUTRAL_TONE ? guessSyllables(text.slice(-1)) : [];
    return [first, first, stressedSecond, stressedSecond];
  }
  if (/^([^好上下学])\1.$/.test(text) && entry.partsOfSpeech[0] === 'verb') {
    return [first, removeTone(first), second];
  }
  if (/^([^得])不\1.$/.test(text)) {
    return [first, 'bu', first, second];
  }
  return undefined;
}
