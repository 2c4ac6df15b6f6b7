import { range } from 'es-toolkit';

import { createChoiceExercise } from '../test-exercise';
import { checkAnswerBalance } from './answer-balance';

function listErrors(getAnswerIndex: (index: number) => number, answerText: string): string[] {
  const exercises = range(90).map((index) => {
    const answerIndex = getAnswerIndex(index);
    const optionTexts = range(3).map((position) => (position === answerIndex ? answerText : '水'));
    return createChoiceExercise(`1-item-${index}`, optionTexts, answerIndex);
  });
  const causes: string[] = [];
  checkAnswerBalance(exercises, (cause) => causes.push(cause));
  return causes;
}

test('accepts evenly spread answers of equal length', () => {
  expect(listErrors((index) => index % 3, '茶')).toEqual([]);
});

test('reports answers that are always the longest option', () => {
  expect(listErrors((index) => index % 3, '热茶')).toEqual([
    expect.stringContaining('the longest option scores 100.0%'),
  ]);
});

test('reports answers that keep to one position', () => {
  expect(listErrors(() => 1, '茶')).toContainEqual(expect.stringMatching(/option 2 .* scores 100\.0%/));
});
