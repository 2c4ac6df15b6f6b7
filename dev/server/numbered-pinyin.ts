import { ERHUA_SYLLABLE, splitSyllables, toNumberedSyllable } from '@/scripts/content/text/pinyin';

/** Converts words with tone marks to eSpeak NG's input. Digits and Latin letters pass through. */
export function toNumberedPinyin(words: string[]): string {
  return words.map((word) => splitSyllables(word)?.map(toSpokenSyllable).join(' ') || toSpokenText(word)).join(' ');
}

/** eSpeak NG reads `r5` as English. */
function toSpokenSyllable(syllable: string): string {
  return syllable === ERHUA_SYLLABLE ? 'er5' : toNumberedSyllable(syllable);
}

/** eSpeak NG pauses at ASCII punctuation only. */
function toSpokenText(text: string): string {
  return text
    .normalize('NFKC')
    .replaceAll('。', '.')
    .replaceAll('、', ',')
    .replace(/<\/?u>|[^a-z\d.,?!:%]/gi, '');
}
