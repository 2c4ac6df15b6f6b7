import type { CompositionExercise } from '@/domain/content/exercise';
import { MAX_WRITING_LENGTH } from '@/domain/writing/writing-text';
import type { CompositionSource } from '../source/schemas';
import { removeMarkup } from '../text/markup';
import { compileExplanation, compileText, type ExerciseBody, type ExerciseContext } from './exercise-context';
import { checkPicture } from './pictures';

export function compileComposition(
  source: CompositionSource,
  context: ExerciseContext,
): ExerciseBody<CompositionExercise> {
  const { task, topic, pictures, minLength } = source;
  const modelAnswer = removeMarkup(source.modelAnswer);
  const requiredWords = source.requiredWords.map(removeMarkup);
  if (modelAnswer.length < (minLength ?? 0) || modelAnswer.length > MAX_WRITING_LENGTH) {
    context.report(
      `modelAnswer has ${modelAnswer.length} characters, expected ${minLength ?? 1}–${MAX_WRITING_LENGTH}`,
    );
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
