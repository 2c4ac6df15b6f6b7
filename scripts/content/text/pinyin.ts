import { getTone, TONE_MARKS } from '@/domain/content/tone';

/** A syllable is lower-case pinyin with its tone mark. Erhua is the syllable `r`, so each hanzi has one syllable. */
export const ERHUA_SYLLABLE = 'r';

const TONE_MARK_PATTERN = new RegExp(`[${TONE_MARKS.join('')}]`, 'g');
const MAX_SYLLABLE_LENGTH = 6;
const SYLLABLE_PATTERN =
  /^(?:(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])(?:a(?:i|o|ng?)?|e(?:i|ng?)?|o(?:u|ng)?|i(?:a(?:o|ng?)?|e|u|ng?|ong)?|u(?:a(?:i|ng?)?|e|o|i|n)?|üe?)|a(?:i|o|ng?)?|e(?:i|r|ng?)?|ou?)$/;

export function removeTone(pinyin: string): string {
  return pinyin.normalize('NFD').replace(TONE_MARK_PATTERN, '').normalize('NFC');
}

export function applyTone(syllable: string, tone: number): string {
  const mark = TONE_MARKS[tone - 1] ?? '';
  return removeTone(syllable)
    .replace(/[ae]|o(?=u)|[iouü](?![aeiouü])|^n(?=g$)/, (letter) => letter + mark)
    .normalize('NFC');
}

/** `xí` gives `xi2`, and `lǜ` gives `lv4`. */
export function toNumberedSyllable(syllable: string): string {
  return removeTone(syllable).replace('ü', 'v') + getTone(syllable);
}

function isValidSyllable(syllable: string, isFirst: boolean): boolean {
  const letters = removeTone(syllable);
  const hasValidMark = applyTone(letters, getTone(syllable)) === syllable;
  // Inside a word, a syllable that starts with a vowel follows an apostrophe.
  const hasValidLetters = SYLLABLE_PATTERN.test(letters) && (isFirst || !/^[aeo]/.test(letters));
  return hasValidMark && (hasValidLetters || letters === (isFirst ? 'ng' : ERHUA_SYLLABLE));
}

function splitUnseparatedSyllables(pinyin: string, isFirst: boolean): string[] | undefined {
  if (pinyin === '') {
    return [];
  }
  for (let length = Math.min(MAX_SYLLABLE_LENGTH, pinyin.length); length > 0; length--) {
    const syllable = pinyin.slice(0, length);
    const rest = isValidSyllable(syllable, isFirst) && splitUnseparatedSyllables(pinyin.slice(length), false);
    if (rest) {
      return [syllable, ...rest];
    }
  }
  return undefined;
}

/** Returns undefined when `pinyin` has an invalid syllable or a misplaced tone mark. */
export function splitSyllables(pinyin: string): string[] | undefined {
  const groups = pinyin
    .toLowerCase()
    .split(/[\s'’·,，-]+/)
    .map((group) => splitUnseparatedSyllables(group, true));
  return groups.every((group) => group !== undefined) ? groups.flat() : undefined;
}

export function joinSyllables(syllables: string[]): string {
  return syllables
    .map((syllable, index) => (index > 0 && /^[aeo]/.test(removeTone(syllable)) ? `'${syllable}` : syllable))
    .join('');
}
