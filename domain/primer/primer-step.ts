import { FULL_TONES } from '@/domain/content/tone';

import { formatTones, parseTones, TONE_NAMES, type ToneNumber } from './tones';

/** A lone character must have one reading only: a synthetic voice cannot be told which one to use. */
export type PrimerWord = {
  hanzi: string;
  /** As it is written, with a space between syllables. */
  pinyin: string;
  gloss: string;
  /** Present where a tone change makes the word sound unlike `pinyin`. */
  spokenPinyin?: string;
};

export type PrimerExplanation = {
  kind: 'explanation';
  title: string;
  text: string;
  examples: { word: PrimerWord; note: string }[];
};

type PrimerOption = { label: string; /** Drawn as contours. */ tones?: ToneNumber[] };

export type PrimerQuestion = {
  kind: 'question';
  word: PrimerWord;
  /** Needs no audio. */
  prompt: string;
  /** Replaces `prompt` when the word can be played. */
  listeningPrompt?: string;
  options: PrimerOption[];
  answerIndex: number;
  explanation: string;
};

export type PrimerStep = PrimerExplanation | PrimerQuestion;

export function createWord(hanzi: string, pinyin: string, gloss: string, spokenPinyin?: string): PrimerWord {
  return { hanzi, pinyin, gloss, spokenPinyin };
}

/** `patterns` must include the tones of `word`. */
export function createToneQuestion(
  word: PrimerWord,
  patterns: ToneNumber[][] = FULL_TONES.map((tone) => [tone]),
): PrimerQuestion {
  const tones = parseTones(word.pinyin);
  const noun = tones.length === 1 ? 'tone' : 'tones';
  const options = patterns.map((pattern) => ({ label: formatTones(pattern), tones: pattern }));
  return {
    kind: 'question',
    word,
    prompt: `Which ${noun} does “${word.pinyin}” have?`,
    listeningPrompt: `Which ${noun} do you hear?`,
    options,
    answerIndex: options.findIndex((option) => option.label === formatTones(tones)),
    explanation: `It is ${tones.map((tone) => TONE_NAMES[tone].shape).join(', then ')}.`,
  };
}

/** The right one of `spellings` is how `word` is spoken. */
export function createSpellingQuestion(
  word: PrimerWord,
  spellings: string[],
  texts: Pick<PrimerQuestion, 'prompt' | 'listeningPrompt' | 'explanation'>,
): PrimerQuestion {
  return {
    kind: 'question',
    word,
    options: spellings.map((label) => ({ label })),
    answerIndex: spellings.indexOf(word.spokenPinyin ?? word.pinyin),
    ...texts,
  };
}
