import { getTone } from '@/domain/content/tone';

/** 5 is the neutral tone. */
export type ToneNumber = 1 | 2 | 3 | 4 | 5;

export const TONE_NAMES: Record<ToneNumber, { ordinal: string; shape: string }> = {
  1: { ordinal: '1st', shape: 'high and level' },
  2: { ordinal: '2nd', shape: 'rising' },
  3: { ordinal: '3rd', shape: 'low and dipping' },
  4: { ordinal: '4th', shape: 'falling' },
  5: { ordinal: 'neutral', shape: 'short and light' },
};

/** `pinyin` has a space between its syllables. */
export function parseTones(pinyin: string): ToneNumber[] {
  return pinyin.split(' ').map(getTone);
}

/** "2nd tone", or "3rd + 1st" for several syllables. */
export function formatTones(tones: ToneNumber[]): string {
  const text = tones.map((tone) => TONE_NAMES[tone].ordinal).join(' + ');
  return tones.length === 1 ? `${text} tone` : text;
}
