import type { Content } from '@/domain/content/content';
import type { GrammarPoint } from '@/domain/content/grammar-point';
import { LEVELS } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';

export function findGrammarLinks(word: Word, content: Content): GrammarPoint[] {
  return LEVELS.flatMap((level) => content.getGrammar(level)).filter(({ wordIds }) => wordIds.includes(word.id));
}

/** Returns the other words that have `character`, lowest level first. An id starts with its hanzi, so no level is loaded. */
export function findRelatedWordIds(word: Word, character: string, content: Content): string[] {
  return LEVELS.flatMap((level) => content.getWordIds(level).filter((id) => id.includes(character) && id !== word.id));
}
