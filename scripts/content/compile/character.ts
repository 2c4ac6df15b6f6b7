import { at } from 'es-toolkit';

import { BLANK } from '@/domain/content/annotated-text';
import type { CharacterExercise } from '@/domain/content/exercise';
import type { CharacterSource } from '../source/schemas';
import { encodeSegments, type Segment } from '../text/segment';
import { parseBracketedCharacter } from './bracketed-character';
import {
  checkOptions,
  compileExplanation,
  segmentText,
  type ExerciseBody,
  type ExerciseContext,
} from './exercise-context';
import { shuffleIndexes } from './shuffle';

export function compileCharacter(source: CharacterSource, context: ExerciseContext): ExerciseBody<CharacterExercise> {
  const { source: sentence, character, offset } = parseBracketedCharacter(source.text, context.report);
  const segments = segmentText(context, sentence);
  const candidates = [character, ...source.distractors];
  checkOptions(candidates, context.report);
  return {
    interaction: 'character',
    questionCount: 1,
    prompt: {
      text: encodeSegments(segments.flatMap((segment) => replaceWithBlank(segment, offset))),
      candidates: at(candidates, shuffleIndexes(candidates.length, context.id)),
      modelAnswer: encodeSegments(segments),
      explanation: compileExplanation(context, source.explanation),
    },
    answer: [character],
  };
}

/** The rest of the word loses its entry, which would give the answer away. */
function replaceWithBlank(segment: Segment, offset: number): Segment[] {
  const index = offset - segment.start;
  if (index < 0 || index >= segment.text.length) {
    return [segment];
  }
  const sliceSegment = (start: number, end?: number): Segment => ({
    text: segment.text.slice(start, end),
    start: segment.start + start,
    candidates: [],
    syllables: segment.syllables?.slice(start, end),
  });
  const blank = { ...sliceSegment(index, index + 1), text: BLANK };
  return [sliceSegment(0, index), blank, sliceSegment(index + 1)].filter(({ text }) => text !== '');
}
