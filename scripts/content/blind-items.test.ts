import { formatBlindItem, getBlindLabel, scoreBlindAnswers } from './blind-items';
import { createChoiceExercise } from './test-exercise';

const EXERCISE = createChoiceExercise('1-tea', ['水', '茶', '饭'], 1);
const LABEL = getBlindLabel(EXERCISE);

test('prints an item without its id, key, explanation and translation', () => {
  expect(formatBlindItem(EXERCISE)).toBe(`## ${LABEL}\n我喝茶\n1. A 水 | B 茶 | C 饭`);
});

test('prints the tags of an underlined span', () => {
  const exercise = { ...EXERCISE, prompt: { ...EXERCISE.prompt, text: '我~wǒ|<u>|喝~hē|茶~chá|</u>' } };

  expect(formatBlindItem(exercise)).toContain('我<u>喝茶</u>');
});

test('counts a matching answer', () => {
  expect(scoreBlindAnswers([EXERCISE], `${LABEL} b`)).toEqual({ itemCount: 1, agreedCount: 1, disagreements: [] });
});

test('lists a different answer with the key', () => {
  expect(scoreBlindAnswers([EXERCISE], `${LABEL} C`).disagreements).toEqual([
    { id: '1-tea', expected: 'B', actual: 'C' },
  ]);
});

test('lists a matching answer that has a note', () => {
  expect(scoreBlindAnswers([EXERCISE], `${LABEL} B # A fits too`)).toMatchObject({
    agreedCount: 1,
    disagreements: [{ id: '1-tea' }],
  });
});

test('counts a missing answer as a disagreement', () => {
  expect(scoreBlindAnswers([EXERCISE], '').disagreements).toHaveLength(1);
});
