import { createTextClip, type AudioClip } from '@/domain/audio/audio-clip';
import { encodeTokens } from '@/domain/content/annotated-text';
import type { PrimerWord } from '@/domain/primer/primer-step';

export function createPrimerClip({ hanzi, pinyin, spokenPinyin }: PrimerWord): AudioClip {
  return createTextClip(encodeTokens([{ text: hanzi, pinyin: spokenPinyin ?? pinyin }]));
}
