import { encodeTokens, type AnnotatedText } from '@/domain/content/annotated-text';
import type { ChoiceExercise, MatchingExercise, SpeechLine } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';
import { getBlueprint } from '@/domain/exam/blueprint';

/** A recording, or the lines that the phone's voice speaks when there is none. */
export type AudioClip = { audioUrl?: string; lines: SpeechLine[]; speechRate: number };

/** The approximate speed of a phone's Mandarin voice at rate 1. */
const NORMAL_HANZI_PER_MINUTE = 250;
const STUDY_SPEECH_RATE = 0.85;

export function createWordClip(word: Pick<Word, 'hanzi' | 'pinyin' | 'audioUrl'>): AudioClip {
  return { ...createTextClip(encodeTokens([{ text: word.hanzi, pinyin: word.pinyin }])), audioUrl: word.audioUrl };
}

export function createTextClip(text: AnnotatedText): AudioClip {
  return { lines: [{ speaker: 'narrator', text }], speechRate: STUDY_SPEECH_RATE };
}

/** The stimulus, followed by its spoken questions. */
export function createChoiceClip({ prompt, level, audioUrl }: ChoiceExercise): AudioClip {
  const questionLines = prompt.questions.flatMap(({ text }): SpeechLine[] =>
    text ? [{ speaker: 'narrator', text }] : [],
  );
  return { ...createExamClip([...(prompt.audio ?? []), ...questionLines], level), audioUrl };
}

/** A recording of a matching exercise holds all its prompts; without one, each prompt is spoken on its own. */
export function createMatchingClip({ prompt, level, audioUrl }: MatchingExercise, questionIndex: number): AudioClip {
  return { ...createExamClip(prompt.questions[questionIndex]?.audio ?? [], level), audioUrl };
}

function createExamClip(lines: SpeechLine[], level: ExamLevel): AudioClip {
  return { lines, speechRate: getBlueprint(level).hanziPerMinute / NORMAL_HANZI_PER_MINUTE };
}
