import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const strokeDataSchema = z.object({
  strokes: z.array(z.string()),
  medians: z.array(z.array(z.array(z.number()))),
  radStrokes: z.array(z.number()).optional(),
});
type StrokeData = z.infer<typeof strokeDataSchema>;

const DATA_DIRECTORY = path.dirname(require.resolve('hanzi-writer-data/package.json'));

export function readStrokeData(character: string): StrokeData | undefined {
  const filePath = path.join(DATA_DIRECTORY, `${character}.json`);
  return existsSync(filePath) ? strokeDataSchema.parse(JSON.parse(readFileSync(filePath, 'utf8'))) : undefined;
}

/** Returns the SVG paths of `character` without the strokes at `removedIndexes`, by default those of its radical. */
export function listRemainingStrokes(character: string, removedIndexes?: number[]): string[] {
  const strokeData = readStrokeData(character);
  return (strokeData?.strokes ?? []).filter((_, index) => !(removedIndexes ?? strokeData?.radStrokes)?.includes(index));
}
