import { at } from 'es-toolkit';

import type { ChoiceExercise } from '@/domain/content/exercise';
import type { ChoiceSource } from '../source/schemas';
import {
  checkOptions,
  compileAudio,
  compileExplanation,
  compileOption,
  compileText,
  countBlanks,
  type ExerciseBody,
  type ExerciseContext,
} from './exercise-context';
import { shuffleIndexes } from './shuffle';

export function compileChoice(source: ChoiceSource, context: ExerciseContext): ExerciseBody<ChoiceExercise> {
  if (!source.audio === !source.text) {
    context.report('exactly one of audio and text is required');
  }
  const blankCount = countBlanks(source.text);
  if (blankCount > 0 && source.questions.length > 1 && blankCount !== source.questions.length) {
    context.report(`text has ${blankCount} blank(s) for ${source.questions.length} questions`);
  }
  const audio = source.audio && compileAudio(context, source.audio);
  const text = source.text && compileText(context, source.text);

  const questions = source.questions.map((question, questionIndex) => {
    if (question.text && !question.translation) {
      context.report(`questions[${questionIndex}].translation: missing field`);
    }
    const optionSources = [question.answer, ...question.distractors];
    checkOptions(optionSources, context.report);
    const order = shuffleIndexes(optionSources.length, `${context.id}/${questionIndex}`);
    return {
      answerIndex: order.indexOf(0),
      prompt: {
        text: question.text && compileText(context, question.text),
        translation: question.translation,
        options: at(optionSources, order).map((option) => compileOption(context, option)),
        explanation: compileExplanation(context, question.explanation),
      },
    };
  });
  return {
    interaction: 'choice',
    questionCount: questions.length,
    prompt: { audio, text, questions: questions.map(({ prompt }) => prompt) },
    answer: questions.map(({ answerIndex }) => answerIndex),
  };
}
