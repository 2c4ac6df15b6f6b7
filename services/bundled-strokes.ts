import { EXAM_LEVELS, type ExamLevel } from '@/domain/content/level';

import { bundledContent } from './bundled-content';

/** The format of hanzi-writer-data: an outline and a median line for each stroke. */
type StrokeData = { strokes: string[]; medians: number[][][]; radStrokes?: number[] };

/** Metro evaluates a required file on first use; an import would load 5 MB of strokes at launch. */
const SHARDS: Record<ExamLevel, () => Record<string, StrokeData | undefined>> = {
  1: () => require('@/content/generated/level-1/strokes.json'),
  2: () => require('@/content/generated/level-2/strokes.json'),
  3: () => require('@/content/generated/level-3/strokes.json'),
  4: () => require('@/content/generated/level-4/strokes.json'),
  5: () => require('@/content/generated/level-5/strokes.json'),
  6: () => require('@/content/generated/level-6/strokes.json'),
};

/** True for the characters of levels 1–6. Loads no shard. */
export function hasStrokeData(character: string): boolean {
  return findShardLevel(character) !== undefined;
}

export function loadStrokeData(character: string): StrokeData {
  const level = findShardLevel(character);
  const strokeData = level && SHARDS[level]()[character];
  if (!strokeData) {
    throw new Error(`No stroke data is bundled for character "${character}"`);
  }
  return strokeData;
}

/** A character is in the shard of the first level that uses it, and a word's id starts with its hanzi. */
function findShardLevel(character: string): ExamLevel | undefined {
  return EXAM_LEVELS.find((level) => bundledContent.loadWordIds(level).some((wordId) => wordId.includes(character)));
}
