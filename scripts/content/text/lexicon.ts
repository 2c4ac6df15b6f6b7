import type { Level } from '@/domain/content/level';
import type { GlossaryEntry, Word } from '@/domain/content/word';
import { createReporter, type ContentError, type ReportError } from '../content-error';
import type { ParsedGlossaryEntry, ParsedWord } from '../source/parse-sources';
import { isPossibleReading } from './dictionary';
import { ERHUA_SYLLABLE, splitSyllables, toNumberedSyllable } from './pinyin';

export type Spelling = { hanzi: string; pinyin: string; syllables: string[] };

/** One spelling of a word or a glossary entry. */
export type LexiconEntry = Spelling & {
  id: string;
  kind: 'word' | 'compound' | 'name';
  /** For a compound, the level by which all its characters have occurred. A name has level 1. */
  level: Level;
  sense?: number;
  partsOfSpeech: Word['partsOfSpeech'];
};

export type Headword = { entry: LexiconEntry; variant?: Spelling };

export type Lexicon = {
  /** Syllabus words come first, in order of level. */
  entriesByHanzi: Map<string, LexiconEntry[]>;
  /** The lowest level and the readings that each character has in syllabus words. */
  characters: Map<string, { level: Level; syllables: Set<string> }>;
  headwords: Map<ParsedWord, Headword>;
  glossary: GlossaryEntry[];
};

export const MAX_LEVEL: Level = 7;

export function createLexicon(words: ParsedWord[], glossary: ParsedGlossaryEntry[], errors: ContentError[]): Lexicon {
  const lexicon: Lexicon = { entriesByHanzi: new Map(), characters: new Map(), headwords: new Map(), glossary: [] };
  for (const word of [...words].sort((left, right) => left.level - right.level)) {
    addWord(lexicon, word, createReporter(errors, word));
  }
  for (const { entry, variant } of lexicon.headwords.values()) {
    addErhualessSpelling(lexicon, entry);
    if (variant) {
      addErhualessSpelling(lexicon, { ...entry, ...variant });
    }
  }
  for (const entry of glossary) {
    addGlossaryEntry(lexicon, entry, createReporter(errors, entry));
  }
  return lexicon;
}

export function getEntries(lexicon: Lexicon, hanzi: string): LexiconEntry[] {
  return lexicon.entriesByHanzi.get(hanzi) ?? [];
}

export function getCharacterLevel(lexicon: Lexicon, text: string): Level {
  return [...text]
    .map((character) => lexicon.characters.get(character)?.level ?? MAX_LEVEL)
    .reduce((highest, level) => (level > highest ? level : highest), 1);
}

function addEntry(lexicon: Lexicon, entry: LexiconEntry): void {
  lexicon.entriesByHanzi.set(entry.hanzi, [...getEntries(lexicon, entry.hanzi), entry]);
}

function parseSpelling(hanzi: string, pinyin: string, report: ReportError): Spelling | undefined {
  const syllables = splitSyllables(pinyin);
  if (!syllables) {
    report(`pinyin "${pinyin}" has an invalid syllable or a bad tone mark`);
    return undefined;
  }
  if (syllables.length !== hanzi.length) {
    report(`pinyin "${pinyin}" has ${syllables.length} syllable(s) for the ${hanzi.length} character(s) of ${hanzi}`);
    return undefined;
  }
  syllables.forEach((syllable, index) => {
    if (!isPossibleReading(hanzi.charAt(index), syllable)) {
      report(`pinyin "${pinyin}": ${hanzi.charAt(index)} has no reading "${syllable}"`);
    }
  });
  return { hanzi, pinyin, syllables };
}

function addWord(lexicon: Lexicon, word: ParsedWord, report: ReportError): void {
  const { hanzi, pinyin, sense, pos } = word.source;
  const [firstPinyin = '', secondPinyin] = pinyin.split('/');
  const includeOptionalPart = (text: string) => text.replace(/[（）()]/g, '');
  const removeOptionalPart = (text: string) => text.replace(/[（(].*?[）)]/g, '');

  const spelling = parseSpelling(includeOptionalPart(hanzi), includeOptionalPart(firstPinyin), report);
  if (!spelling) {
    return;
  }
  const id = [spelling.hanzi, spelling.syllables.map(toNumberedSyllable).join(''), sense].filter(Boolean).join('-');
  const duplicate = getEntries(lexicon, spelling.hanzi).find((entry) => entry.id === id);
  if (duplicate) {
    report(`duplicate id "${id}", also at level ${duplicate.level}`);
    return;
  }

  const entry: LexiconEntry = { ...spelling, id, kind: 'word', level: word.level, sense, partsOfSpeech: pos };
  const variant =
    secondPinyin || spelling.hanzi !== hanzi
      ? parseSpelling(removeOptionalPart(hanzi), secondPinyin ?? removeOptionalPart(firstPinyin), report)
      : undefined;
  lexicon.headwords.set(word, { entry, variant });
  addEntry(lexicon, entry);
  if (variant) {
    addEntry(lexicon, { ...entry, ...variant });
  }
  spelling.syllables.forEach((syllable, index) => {
    const character = spelling.hanzi.charAt(index);
    const usage = lexicon.characters.get(character) ?? { level: word.level, syllables: new Set<string>() };
    usage.syllables.add(syllable);
    lexicon.characters.set(character, usage);
  });
}

/** Adds 面条 for 面条儿. 一点 and 一块 are left out, since they are also a number and a measure word. */
function addErhualessSpelling(lexicon: Lexicon, entry: LexiconEntry): void {
  const hanzi = entry.hanzi.slice(0, -1);
  const hasErhua = entry.syllables.at(-1) === ERHUA_SYLLABLE;
  if (hasErhua && hanzi.length > 1 && !hanzi.startsWith('一') && !lexicon.entriesByHanzi.has(hanzi)) {
    addEntry(lexicon, { ...entry, hanzi, pinyin: entry.pinyin.slice(0, -1), syllables: entry.syllables.slice(0, -1) });
  }
}

function addGlossaryEntry(lexicon: Lexicon, { hanzi, pinyin, gloss }: ParsedGlossaryEntry, report: ReportError): void {
  const spelling = parseSpelling(hanzi, pinyin, report);
  if (!spelling) {
    return;
  }
  const id = `g-${hanzi}`;
  const isName = pinyin !== pinyin.toLowerCase();
  const hasSameReading = (entry: LexiconEntry) => entry.syllables.join() === spelling.syllables.join();
  const entries = getEntries(lexicon, hanzi);
  const duplicate = entries.find((entry) => entry.id === id);
  if (duplicate) {
    if (!hasSameReading(duplicate)) {
      report(`reading "${pinyin}" conflicts with "${duplicate.pinyin}" in another glossary file`);
    }
    return;
  }
  if (!isName && entries.some(hasSameReading)) {
    report('already a syllabus word; remove it from the glossary');
    return;
  }
  const level = isName ? 1 : getCharacterLevel(lexicon, hanzi);
  addEntry(lexicon, { ...spelling, id, kind: isName ? 'name' : 'compound', level, partsOfSpeech: [] });
  lexicon.glossary.push({ id, hanzi, pinyin, gloss });
}
