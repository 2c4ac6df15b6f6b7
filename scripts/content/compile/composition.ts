import type { CompositionExercise } from '../../../domain/content/exercise';
import type { CompositionSource } from '../source/schemas';
import { removeMarkup } from '../text/markup';
import { compileExplanation, compileText, type ExerciseBody, type ExerciseContext } from './exercise-context';
import { checkPicture } from './pictures';

const MAX_ANSWER_LENGTH = 300;

export function compileComposition(source: CompositionSource, context: ExerciseContext): ExerciseBody<CompositionExercise> {
  const { task, topic, pictures, minLength } = source;
  const modelAnswer = removeMarkup(source.modelAnswer);
  const requiredWords = source.requiredWords.map(removeMarkup);
  if (modelAnswer.length < (minLength ?? 0) || modelAnswer.length > MAX_ANSWER_LENGTH) {
    context.report(`modelAnswer has ${modelAnswer.length} characters, expected ${minLength ?? 1}–${MAX_ANSWER_LENGTH}`);
  }
  for (const word of requiredWords.filter((requiredWord) => !modelAnswer.includes(requiredWord))) {
    context.report(`modelAnswer lacks the required word ${word}`);
  }
  for (const picture of pictures) {
    checkPicture(picture, context.report);
  }
  return {
    interaction: 'composition',
    questionCount: 1,
    prompt: {
      task,
      topic: topic && compileText(context, topic),
      pictures,
      requiredWords,
      minLength,
      modelAnswer: compileText(context, source.modelAnswer),
      explanation: compileExplanation(context, source.explanation),
    },
    answer: [modelAnswer],
  };
}
