import { z } from 'zod';

import { annotatedTextSchema } from './annotated-text';
import { levelSchema } from './level';

export const partOfSpeechSchema = z.enum([
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'number',
  'measure word',
  'quantity',
  'preposition',
  'conjunction',
  'particle',
  'interjection',
  'onomatopoeia',
  'prefix',
  'suffix',
  'phrase',
]);

export const exampleSchema = z.object({
  zh: z.string(),
  py: z.string(),
  en: z.string(),
  tokens: annotatedTextSchema,
});
export type Example = z.infer<typeof exampleSchema>;

export const wordSchema = z.object({
  /** Hanzi, numbered pinyin and the syllabus's sense number where it has one: `习惯-xi2guan4`, `花-hua1-2`. */
  id: z.string(),
  /** The full spelling, with any optional part: 没有 for 没（有）. */
  hanzi: z.string(),
  pinyin: z.string(),
  /** Lower case, without tones, spaces or apostrophes; ü is written v. */
  pinyinPlain: z.string(),
  /** Space-separated syllables with tone numbers, 5 for the neutral tone and `r5` for erhua: `yi4 dian3 r5`. */
  pinyinNumbered: z.string(),
  /** The spelling without the optional part, or a second reading. */
  variant: z.object({ hanzi: z.string(), pinyin: z.string(), pinyinNumbered: z.string() }).optional(),
  traditional: z.string(),
  partsOfSpeech: z.array(partOfSpeechSchema),
  glosses: z.array(z.string()).min(1),
  measureWord: z.string().optional(),
  level: levelSchema,
  /** Occurrences in a reference corpus; only the order matters. */
  frequency: z.number(),
  audioUrl: z.string().optional(),
  examples: z.array(exampleSchema),
});
export type Word = z.infer<typeof wordSchema>;

/** A name or a word outside the syllabus. It can be looked up but has no review card. */
export const glossaryEntrySchema = z.object({
  id: z.string(),
  hanzi: z.string(),
  pinyin: z.string(),
  gloss: z.string(),
});
export type GlossaryEntry = z.infer<typeof glossaryEntrySchema>;
