import { z } from 'zod';

import { partOfSpeechSchema } from '@/domain/content/word';

// Files are read with YAML's failsafe schema, in which every scalar is a string.
const text = z.string().trim().min(1, 'must not be empty');
const integer = z.coerce.number().int().nonnegative();
const character = text.length(1);
const slug = text.regex(/^[A-Za-z0-9]+(-[A-Za-z0-9]+)*$/, 'must be letters, digits and hyphens');

const exampleSchema = z.strictObject({ zh: text, en: text });
export type ExampleSource = z.infer<typeof exampleSchema>;

export const wordSourceSchema = z.strictObject({
  hanzi: text,
  sense: integer.optional(),
  pinyin: text,
  traditional: text.optional(),
  pos: z.array(partOfSpeechSchema).default([]),
  glosses: z.array(text).min(1),
  measureWord: text.optional(),
  examples: z.array(exampleSchema).default([]),
});
export type WordSource = z.infer<typeof wordSourceSchema>;

export const unitSourceSchema = z.strictObject({ title: text, emblem: character, words: z.array(z.unknown()) });

/** A reading, then the gloss, which YAML splits at each comma. */
export const glossarySourceSchema = z.array(text).min(2);

export const grammarSourceSchema = z.strictObject({
  pattern: text,
  title: text,
  unit: text,
  syllabusRows: z.array(integer).min(1),
  words: z.array(text).default([]),
  explanation: text,
  examples: z.array(exampleSchema).min(2),
  mistake: z.strictObject({ wrong: text, right: text, note: text }),
  practice: z
    .array(
      z.strictObject({ text, translation: text, answer: text, distractors: z.array(text).min(1), explanation: text }),
    )
    .min(2),
});
export type GrammarSource = z.infer<typeof grammarSourceSchema>;

const optionSchema = z.union([text, z.strictObject({ picture: text })], 'must be a text or { picture: … }');
export type OptionSource = z.infer<typeof optionSchema>;

const audioSchema = z.union([z.array(text).min(1), text.transform((lines) => lines.split('\n'))]);

export const exerciseHeaderSchema = z.object({ id: slug, type: text });

const choiceSchema = z.strictObject({
  ...exerciseHeaderSchema.shape,
  interaction: z.literal('choice'),
  audio: audioSchema.optional(),
  text: text.optional(),
  translation: text,
  questions: z
    .array(
      z.strictObject({
        text: text.optional(),
        translation: text.optional(),
        answer: optionSchema,
        distractors: z.array(optionSchema).min(1),
        explanation: text,
      }),
    )
    .min(1),
});
export type ChoiceSource = z.infer<typeof choiceSchema>;

const matchingPromptSchema = z.strictObject({
  audio: audioSchema.optional(),
  text: text.optional(),
  word: text.optional(),
  strokes: z.array(integer).optional(),
  translation: text.optional(),
  answer: optionSchema,
});
export type MatchingPromptSource = z.infer<typeof matchingPromptSchema>;

const matchingSchema = z.strictObject({
  ...exerciseHeaderSchema.shape,
  interaction: z.literal('matching'),
  text: text.optional(),
  translation: text.optional(),
  example: matchingPromptSchema.optional(),
  questions: z.array(matchingPromptSchema.extend({ explanation: text })).min(2),
  distractors: z.array(optionSchema).default([]),
});
export type MatchingSource = z.infer<typeof matchingSchema>;

const singlePromptSchema = z.strictObject({ ...exerciseHeaderSchema.shape, translation: text, explanation: text });

const paragraphOrderSchema = singlePromptSchema.extend({
  interaction: z.literal('paragraph-order'),
  paragraphs: z.array(text).min(2),
});
export type ParagraphOrderSource = z.infer<typeof paragraphOrderSchema>;

const sentenceOrderSchema = singlePromptSchema.extend({
  interaction: z.literal('sentence-order'),
  pieces: z.array(text).min(3),
  alternatives: z.array(text).default([]),
});
export type SentenceOrderSource = z.infer<typeof sentenceOrderSchema>;

const characterSchema = singlePromptSchema.extend({
  interaction: z.literal('character'),
  text,
  distractors: z.array(character).length(3),
});
export type CharacterSource = z.infer<typeof characterSchema>;

const compositionSchema = singlePromptSchema.extend({
  interaction: z.literal('composition'),
  task: text,
  topic: text.optional(),
  pictures: z.array(text).default([]),
  requiredWords: z.array(text).default([]),
  minLength: integer.optional(),
  modelAnswer: text,
});
export type CompositionSource = z.infer<typeof compositionSchema>;

/** `interaction` is derived from `type` and is not written in the file. */
export const exerciseSourceSchema = z.discriminatedUnion('interaction', [
  choiceSchema,
  matchingSchema,
  paragraphOrderSchema,
  sentenceOrderSchema,
  characterSchema,
  compositionSchema,
]);
export type ExerciseSource = z.infer<typeof exerciseSourceSchema>;
