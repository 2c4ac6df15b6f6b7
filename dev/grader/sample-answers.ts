import { getPlainText } from '@/domain/content/annotated-text';
import type { WritingExercise } from '@/domain/content/exercise';
import { MAX_WRITING_LENGTH } from '@/domain/writing/writing-text';

type SampleAnswer = { label: string; text: string };

/** Three errors that the stand-in model corrects. */
const FLAWED_SENTENCE = '我们二个人玩的很高兴';

/** Answers to `exercise` for a machine without a Chinese keyboard. */
export function listSampleAnswers(exercise: WritingExercise): SampleAnswer[] {
  return [
    { label: 'With mistakes', text: createFlawedAnswer(exercise) },
    { label: 'Model answer', text: exercise.answer[0] ?? '' },
    { label: 'Off topic', text: '熊猫爱吃竹子。' },
    { label: 'Too long', text: '好'.repeat(MAX_WRITING_LENGTH + 1) },
  ];
}

export function createFlawedAnswer(exercise: WritingExercise): string {
  switch (exercise.interaction) {
    case 'sentence-order':
      return exercise.prompt.pieces.map(getPlainText).join('');
    case 'character':
      return exercise.prompt.candidates.find((candidate) => !exercise.answer.includes(candidate)) ?? '错';
    case 'composition':
      return `${exercise.answer[0]?.slice(0, MAX_WRITING_LENGTH - FLAWED_SENTENCE.length)}${FLAWED_SENTENCE}`;
  }
}
