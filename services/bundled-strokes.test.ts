import { content } from '@/dev/testing/fixtures';
import { EXAM_LEVELS } from '@/domain/content/level';

import { hasStrokeData, loadStrokeData } from './bundled-strokes';

test('has strokes for every character of levels 1–6', () => {
  const characters = new Set(
    EXAM_LEVELS.flatMap((level) => content.getWords(level)).flatMap(({ hanzi }) => [...hanzi]),
  );

  expect([...characters].filter((character) => loadStrokeData(character).strokes.length === 0)).toEqual([]);
});

test('reports a character outside levels 1–6', () => {
  expect(hasStrokeData('龘')).toBe(false);
  expect(() => loadStrokeData('龘')).toThrow('No stroke data is bundled for character "龘"');
});
