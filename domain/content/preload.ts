import type { Content } from './content';
import { getExamLevel, LEVELS, type Level } from './level';

/** Returns the loads that an episode and the Practice tab need at `currentLevel`, one file each, the most likely first. */
export function listPreloadSteps(content: Content, currentLevel: Level): (() => unknown)[] {
  const wordLevels = LEVELS.filter((level) => level <= currentLevel).reverse();
  return [
    () => content.getExercises(getExamLevel(currentLevel)),
    ...wordLevels.map((level) => () => content.findWord(content.getWordIds(level)[0] ?? '')),
    () => content.findWordIdsByHanzi(''),
    // The count of mistakes covers earlier levels too.
    ...wordLevels.slice(1).map((level) => () => content.getExercises(level)),
  ];
}
