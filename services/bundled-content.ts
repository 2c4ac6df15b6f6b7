import manifest from '@/content/generated/manifest.json';
import type { ContentSource } from '@/domain/content/content';
import type { Level } from '@/domain/content/level';

type LevelFiles = Record<'words' | 'grammar' | 'units' | 'exercises', () => never[]>;

/** Metro evaluates a required file on first use; an import would load every level at launch. */
const LEVEL_FILES: Record<Level, LevelFiles> = {
  1: {
    words: () => require('@/content/generated/level-1/words.json'),
    grammar: () => require('@/content/generated/level-1/grammar.json'),
    units: () => require('@/content/generated/level-1/units.json'),
    exercises: () => require('@/content/generated/level-1/exercises.json'),
  },
  2: {
    words: () => require('@/content/generated/level-2/words.json'),
    grammar: () => require('@/content/generated/level-2/grammar.json'),
    units: () => require('@/content/generated/level-2/units.json'),
    exercises: () => require('@/content/generated/level-2/exercises.json'),
  },
  3: {
    words: () => require('@/content/generated/level-3/words.json'),
    grammar: () => require('@/content/generated/level-3/grammar.json'),
    units: () => require('@/content/generated/level-3/units.json'),
    exercises: () => require('@/content/generated/level-3/exercises.json'),
  },
  4: {
    words: () => require('@/content/generated/level-4/words.json'),
    grammar: () => require('@/content/generated/level-4/grammar.json'),
    units: () => require('@/content/generated/level-4/units.json'),
    exercises: () => require('@/content/generated/level-4/exercises.json'),
  },
  5: {
    words: () => require('@/content/generated/level-5/words.json'),
    grammar: () => require('@/content/generated/level-5/grammar.json'),
    units: () => require('@/content/generated/level-5/units.json'),
    exercises: () => require('@/content/generated/level-5/exercises.json'),
  },
  6: {
    words: () => require('@/content/generated/level-6/words.json'),
    grammar: () => require('@/content/generated/level-6/grammar.json'),
    units: () => require('@/content/generated/level-6/units.json'),
    exercises: () => require('@/content/generated/level-6/exercises.json'),
  },
  7: {
    words: () => require('@/content/generated/level-7/words.json'),
    grammar: () => require('@/content/generated/level-7/grammar.json'),
    units: () => require('@/content/generated/level-7/units.json'),
    exercises: () => require('@/content/generated/level-7/exercises.json'),
  },
};

/** Identifies the snapshot, so that the app can tell which publications came after it. */
export const BUNDLED_VERSION = manifest.version;

/** The snapshot that `npm run content:build` wrote. The build has validated it. */
export const bundledContent: ContentSource = {
  loadWordIds: (level) => require('@/content/generated/word-levels.json')[level],
  loadWords: (level) => LEVEL_FILES[level].words(),
  loadGrammar: (level) => LEVEL_FILES[level].grammar(),
  loadUnits: (level) => LEVEL_FILES[level].units(),
  loadExercises: (level) => LEVEL_FILES[level].exercises(),
  loadGlossary: () => require('@/content/generated/glossary.json'),
  loadIcons: () => require('@/content/generated/icons.json'),
};
