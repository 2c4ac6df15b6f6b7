import type { SpeechLine } from '@/domain/content/exercise';

export type Utterance = {
  text: string;
  /** The reading with tone marks, one string per word. */
  pinyin: string[];
  speaker: SpeechLine['speaker'];
  /** 1 is the voice's normal speed. */
  rate: number;
};

export type SpeechService = {
  hasMandarinVoice: () => Promise<boolean>;
  /** Resolves when the utterance has ended or `signal` has aborted it. */
  speak: (utterance: Utterance, signal: AbortSignal) => Promise<void>;
};
