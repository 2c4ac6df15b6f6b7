import { at, range, uniq } from 'es-toolkit';

import type { ParagraphOrderExercise, SentenceOrderExercise } from '@/domain/content/exercise';
import type { ParagraphOrderSource, SentenceOrderSource } from '../source/schemas';
import { removeMarkup, removePunctuation } from '../text/markup';
import { encodeSegments, joinSegmentText } from '../text/segment';
import {
  compileExplanation,
  compileText,
  segmentText,
  type ExerciseBody,
  type ExerciseContext,
} from './exercise-context';
import { isAscending, shuffleIndexes } from './shuffle';

export function compileParagraphOrder(
  source: ParagraphOrderSource,
  context: ExerciseContext,
): ExerciseBody<ParagraphOrderExercise> {
  const order = shuffleIndexes(source.paragraphs.length, context.id, isAscending);
  return {
    interaction: 'paragraph-order',
    questionCount: order.length,
    prompt: {
      paragraphs: at(source.paragraphs, order).map((paragraph) => compileText(context, paragraph)),
      explanation: compileExplanation(context, source.explanation),
    },
    answer: range(order.length).map((position) => order.indexOf(position)),
  };
}

export function compileSentenceOrder(
  source: SentenceOrderSource,
  context: ExerciseContext,
): ExerciseBody<SentenceOrderExercise> {
  const segments = segmentText(context, source.pieces.join('|'));
  const pieceTexts = source.pieces.map(removeMarkup);
  const pieces = pieceTexts.map((pieceText, index) => {
    const start = pieceTexts.slice(0, index).join('').length;
    const isLast = index === pieceTexts.length - 1;
    const end = start + (isLast ? pieceText.replace(/[。？！]+$/, '') : pieceText).length;
    return segments.filter((segment) => segment.start >= start && segment.start < end);
  });
  if (pieces.some((piece) => piece.length === 0)) {
    context.report('a piece has no word; attach the final punctuation to the last word');
  }

  const pieceLetters = pieceTexts.map(removePunctuation);
  const answer = uniq([joinSegmentText(segments), ...source.alternatives.map(removeMarkup)]);
  for (const sentence of answer.filter((text) => !isArrangement(removePunctuation(text), pieceLetters))) {
    context.report(`alternative "${sentence}" is not an arrangement of the pieces`);
  }
  const order = shuffleIndexes(pieces.length, context.id, (indexes) =>
    answer.map(removePunctuation).includes(at(pieceLetters, indexes).join('')),
  );
  return {
    interaction: 'sentence-order',
    questionCount: 1,
    prompt: {
      pieces: at(pieces, order).map(encodeSegments),
      modelAnswer: encodeSegments(segments),
      explanation: compileExplanation(context, source.explanation),
    },
    answer,
  };
}

function isArrangement(sentence: string, pieces: string[]): boolean {
  if (pieces.length === 0) {
    return sentence === '';
  }
  return pieces.some(
    (piece, index) =>
      sentence.startsWith(piece) &&
      isArrangement(
        sentence.slice(piece.length),
        pieces.filter((_, otherIndex) => otherIndex !== index),
      ),
  );
}
