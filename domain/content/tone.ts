export const FULL_TONES = [1, 2, 3, 4] as const;
export const NEUTRAL_TONE = 5;

/** The combining macron, acute, caron and grave, in the order of `FULL_TONES`. */
export const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];

/** Returns the tone of a syllable that is written with its tone mark. */
export function getTone(syllable: string): (typeof FULL_TONES)[number] | typeof NEUTRAL_TONE {
  const decomposed = syllable.normalize('NFD');
  return FULL_TONES[TONE_MARKS.findIndex((mark) => decomposed.includes(mark))] ?? NEUTRAL_TONE;
}

/** The tone of 一 and 不 depends on the next syllable. */
export function hasToneChange(character: string): boolean {
  return character === '一' || character === '不';
}
