import type { Word } from './word';

const MAIN_GLOSS_COUNT = 3;

/** Joins the first `MAIN_GLOSS_COUNT` glosses. If none of them satisfies `isMatch`, appends the first gloss that does. */
export function formatMainGlosses({ glosses }: Pick<Word, 'glosses'>, isMatch?: (gloss: string) => boolean): string {
  const matchIndex = isMatch ? glosses.findIndex(isMatch) : -1;
  return glosses.filter((_, index) => index < MAIN_GLOSS_COUNT || index === matchIndex).join('; ');
}
