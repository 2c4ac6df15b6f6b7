import { chunk, partition } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import type { Exercise } from '@/domain/content/exercise';
import type { Learner } from '@/domain/learner/learner';
import { shuffle } from '@/domain/random/random';
import { buildWordQuestion, type QuestionContext } from '@/domain/review/word-question';

import type { SessionItem } from './session';

/** Few enough words to hold in mind between their introduction and their first question. */
const INTRODUCTION_BATCH_SIZE = 3;

export type BuildContext = QuestionContext & { learner: Learner; now: Date };

/** A word that the check of known words put into the reviews has a card, but was never taught. */
export function isWordStudied(learner: Learner, wordId: string): boolean {
  return (learner.cards.get(wordId)?.state ?? 'new') !== 'new';
}

/** Asks the studied words, then teaches and asks the others. */
export function buildReviewItems(wordIds: string[], context: BuildContext): SessionItem[] {
  const [studiedWordIds, newWordIds] = partition(wordIds, (wordId) => isWordStudied(context.learner, wordId));
  return [...buildQuestionItems(studiedWordIds, context), ...buildNewWordItems(newWordIds, context)];
}

/** Builds one question per word, in the form that its card has matured to. Removed words are left out. */
export function buildQuestionItems(wordIds: string[], context: BuildContext): SessionItem[] {
  return wordIds.flatMap((wordId) => {
    const word = context.content.findWord(wordId);
    return word ? buildWordQuestion(word, context.learner.cards.get(wordId)?.reps ?? 0, context) : [];
  });
}

export function buildNewWordItems(wordIds: string[], context: BuildContext): SessionItem[] {
  return chunk(wordIds, INTRODUCTION_BATCH_SIZE).flatMap((batch) => [
    ...batch.map((wordId): SessionItem => ({ kind: 'word-introduction', wordId })),
    ...buildQuestionItems(shuffle(batch, context.random), context),
  ]);
}

export function buildGrammarPracticeItems(grammarId: string, content: Content): SessionItem[] {
  return (content.findGrammarPoint(grammarId)?.exerciseIds ?? []).map(createExerciseItem);
}

export function createExerciseItem(exerciseId: string): SessionItem {
  return { kind: 'exercise', exerciseId };
}

export function isExercisePlayable(exercise: Exercise, canListen: boolean): boolean {
  return canListen || exercise.section !== 'listening';
}

export function requiresAudio(item: SessionItem, content: Content): boolean {
  if (item.kind === 'exercise') {
    return content.findExercise(item.exerciseId)?.section === 'listening';
  }
  return item.kind === 'word-question' && item.form === 'audio-to-word';
}
