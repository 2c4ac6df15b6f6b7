import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { WritingExercise } from '@/domain/content/exercise';
import { isAcceptedAnswer } from '@/domain/scoring/score-exercise';

import type { Assessment, RubricLine } from './writing-grade';

export const criterionSchema = z.object({ name: z.string(), maxPoints: z.number(), description: z.string() });
export type Criterion = z.infer<typeof criterionSchema>;

/** The model's judgment of an answer: one mark per criterion, by the criterion's name. */
export type ModelReview = { marks: Record<string, { note: string; points: number }>; corrected: string };

/** Only the key awards these points, so a wrong ordering or fill-in answer stays below 60 whatever the model says. */
const KEY_POINTS = 50;
const FINAL_PUNCTUATION_PATTERN = /\p{P}+$/u;

/** What the model marks. */
export const CRITERIA: Record<WritingExercise['interaction'], Criterion[]> = {
  composition: [
    {
      name: 'Task',
      maxPoints: 30,
      description: 'Meets the task, uses the required words, is long enough, has substance and is coherent',
    },
    { name: 'Grammar', maxPoints: 30, description: 'Correct word order, particles and sentence patterns' },
    { name: 'Vocabulary', maxPoints: 20, description: 'Accurate word choice, with the range expected at this level' },
    { name: 'Characters', maxPoints: 20, description: 'No wrong characters, and correct punctuation' },
  ],
  'sentence-order': [
    { name: 'Word order', maxPoints: 30, description: 'How much of the order is right; name the rule that was missed' },
    { name: 'Words', maxPoints: 20, description: 'Uses every given piece once and adds nothing' },
  ],
  character: [
    { name: 'Meaning', maxPoints: 30, description: 'How well the written character fits; contrast it with the key' },
    { name: 'Sound', maxPoints: 20, description: 'Whether the written character has the given pinyin' },
  ],
};

/** Returns the full score when `text` is one of the exercise's accepted answers. */
export function assessAcceptedAnswer(exercise: WritingExercise, text: string): Assessment | undefined {
  if (!isAcceptedAnswer(exercise.answer, text)) {
    return undefined;
  }
  const line = { criterion: 'Answer', points: 100, maxPoints: 100, note: 'This matches an accepted answer.' };
  return createAssessment([line], text);
}

/** Scores an answer that is not an accepted one. */
export function assessReviewedAnswer(
  exercise: WritingExercise,
  text: string,
  { marks, corrected }: ModelReview,
): Assessment {
  const lines = CRITERIA[exercise.interaction].map(({ name, maxPoints }) => ({
    criterion: name,
    points: marks[name]?.points ?? 0,
    maxPoints,
    note: marks[name]?.note ?? '',
  }));
  if (exercise.interaction === 'composition') {
    return createAssessment(lines, corrected);
  }
  const keyLine = { criterion: 'Answer', points: 0, maxPoints: KEY_POINTS, note: 'This is not an accepted answer.' };
  const key = exercise.answer[0] ?? corrected;
  // The word tiles have no final punctuation, so leaving it out is not an error.
  const correctedText = FINAL_PUNCTUATION_PATTERN.test(text) ? key : key.replace(FINAL_PUNCTUATION_PATTERN, '');
  return createAssessment([keyLine, ...lines], correctedText);
}

function createAssessment(rubric: RubricLine[], corrected: string): Assessment {
  return { score: sumBy(rubric, (line) => line.points), rubric, corrected };
}
