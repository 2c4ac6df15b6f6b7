import { at } from 'es-toolkit';

import type { MatchingExercise, MatchingStimulus } from '@/domain/content/exercise';
import type { MatchingPromptSource, MatchingSource } from '../source/schemas';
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
import { compilePartialWord } from './partial-word';
import { isAscending, shuffleIndexes } from './shuffle';

export function compileMatching(source: MatchingSource, context: ExerciseContext): ExerciseBody<MatchingExercise> {
  checkStimuli(source, context);
  const prompts = source.example ? [...source.questions, source.example] : source.questions;
  const optionSources = [...prompts.map(({ answer }) => answer), ...source.distractors];
  checkOptions(optionSources, context.report);

  const findAnswer = (indexes: number[]) => source.questions.map((_, index) => indexes.indexOf(index));
  const order = shuffleIndexes(optionSources.length, context.id, (indexes) => isAscending(findAnswer(indexes)));
  const hasComponentOptions = prompts.some(({ word }) => word);

  const text = source.text && compileText(context, source.text);
  const options = at(optionSources, order).map((option) =>
    hasComponentOptions && typeof option === 'string' ? { text: option } : compileOption(context, option),
  );
  const example = source.example && {
    ...compileStimulus(source.example, context),
    optionIndex: order.indexOf(source.questions.length),
  };
  const questions = source.questions.map((question) => ({
    ...compileStimulus(question, context),
    explanation: compileExplanation(context, question.explanation),
  }));
  return {
    interaction: 'matching',
    questionCount: questions.length,
    prompt: { text, example, questions, options },
    answer: findAnswer(order),
  };
}

function compileStimulus(source: MatchingPromptSource, context: ExerciseContext): MatchingStimulus {
  const { audio, text, word, strokes, answer, translation } = source;
  return {
    audio: audio && compileAudio(context, audio),
    text: text && compileText(context, text),
    partialWord:
      word && typeof answer === 'string'
        ? compilePartialWord({ word, component: answer, strokes }, context)
        : undefined,
    translation,
  };
}

function checkStimuli({ text, translation, example, questions }: MatchingSource, { report }: ExerciseContext): void {
  if (text) {
    if (countBlanks(text) !== questions.length) {
      report(`text has ${countBlanks(text)} blank(s) for ${questions.length} questions`);
    }
    if (!translation) {
      report('translation: missing field');
    }
    return;
  }
  const namedPrompts = [
    ...questions.map((prompt, index) => ({ name: `questions[${index}]`, prompt })),
    ...(example ? [{ name: 'example', prompt: example }] : []),
  ];
  for (const { name, prompt } of namedPrompts) {
    if ([prompt.audio, prompt.text, prompt.word].filter(Boolean).length !== 1) {
      report(`${name}: exactly one of audio, text and word is required`);
    }
    if (!prompt.translation) {
      report(`${name}.translation: missing field`);
    }
  }
}
