/** 5 is the neutral tone. */
export type ToneNumber = 1 | 2 | 3 | 4 | 5;

export const FULL_TONES = [1, 2, 3, 4] as const;

export const TONE_NAMES: Record<ToneNumber, { ordinal: string; shape: string }> = {
  1: { ordinal: '1st', shape: 'high and level' },
  2: { ordinal: '2nd', shape: 'rising' },
  3: { ordinal: '3rd', shape: 'low and dipping' },
  4: { ordinal: '4th', shape: 'falling' },
  5: { ordinal: 'neutral', shape: 'short and light' },
};

/** The combining macron, acute, caron and grave. */
const TONE_MARKS = { 1: '\u0304', 2: '\u0301', 3: '\u030c', 4: '\u0300' };

/** `pinyin` has a space between its syllables. */
export function parseTones(pinyin: string): ToneNumber[] {
  return pinyin
    .normalize('NFD')
    .split(' ')
    .map((syllable) => FULL_TONES.find((tone) => syllable.includes(TONE_MARKS[tone])) ?? 5);
}

/** "2nd tone", or "3rd + 1st" for several syllables. */
export function formatTones(tones: ToneNumber[]): string {
  const text = tones.map((tone) => TONE_NAMES[tone].ordinal).join(' + ');
  return tones.length === 1 ? `${text} tone` : text;
}
