import { groupBy, memoize, once } from 'es-toolkit';

import type { Exercise } from './exercise';
import type { GrammarPoint } from './grammar-point';
import { LEVELS, levelSchema, type Level } from './level';
import type { Icon } from './picture';
import type { Unit } from './unit';
import type { GlossaryEntry, Word } from './word';

/** Loads records on demand. Each loader is called at most once per level. */
export type ContentSource = {
  loadWordIds: (level: Level) => string[];
  loadWords: (level: Level) => Word[];
  loadGrammar: (level: Level) => GrammarPoint[];
  loadUnits: (level: Level) => Unit[];
  loadExercises: (level: Level) => Exercise[];
  loadGlossary: () => GlossaryEntry[];
  loadIcons: () => Icon[];
};

export type Content = ReturnType<typeof createContent>;

/** Indexes `source` lazily. A `find` function returns undefined for an id that an editor has removed. */
export function createContent(source: ContentSource) {
  const getWordIds = memoize(source.loadWordIds);
  const getWords = memoize(source.loadWords);
  const getGrammar = memoize(source.loadGrammar);
  const getUnits = memoize(source.loadUnits);
  const getExercises = memoize(source.loadExercises);
  const getWordLevels = once(() => {
    const wordLevels = new Map<string, Level>();
    LEVELS.forEach((level) => getWordIds(level).forEach((wordId) => wordLevels.set(wordId, level)));
    return wordLevels;
  });
  const getWordIdsByHanzi = once(() =>
    groupBy(
      LEVELS.flatMap((level) => getWordIds(level)),
      (wordId) => wordId.slice(0, wordId.indexOf('-')),
    ),
  );
  const getGlossaryIndex = once(() => indexById(source.loadGlossary()));
  const getIconIndex = once(() => indexById(source.loadIcons()));

  function findWordLevel(wordId: string): Level | undefined {
    return getWordLevels().get(wordId);
  }

  return {
    getWordIds,
    getWords,
    getGrammar,
    getUnits,
    getExercises,
    findWordLevel,
    findWord: createFinder(getWords, findWordLevel),
    findGrammarPoint: createFinder(getGrammar, parseLevelPrefix),
    findUnit: createFinder(getUnits, parseLevelPrefix),
    findExercise: createFinder(getExercises, parseLevelPrefix),
    findGlossaryEntry: (id: string) => getGlossaryIndex().get(id),
    findIcon: (name: string) => getIconIndex().get(name),
    /** Returns the ids of every word spelled `hanzi`, without loading any level. */
    findWordIdsByHanzi: (hanzi: string) => getWordIdsByHanzi()[hanzi] ?? [],
  };
}

function createFinder<Item extends { id: string }>(
  getItems: (level: Level) => Item[],
  findLevel: (id: string) => Level | undefined,
): (id: string) => Item | undefined {
  const getIndex = memoize((level: Level) => indexById(getItems(level)));
  return (id) => {
    const level = findLevel(id);
    return level && getIndex(level).get(id);
  };
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** The ids of units, grammar points and exercises start with their level. */
function parseLevelPrefix(id: string): Level | undefined {
  return levelSchema.safeParse(Number(id[0])).data;
}
