import { z } from 'zod';

import { annotatedTextSchema } from './annotated-text';
import { examLevelSchema } from './level';

export const EXAM_SECTIONS = ['listening', 'reading', 'writing'] as const;
export const examSectionSchema = z.enum(EXAM_SECTIONS);
export type ExamSection = z.infer<typeof examSectionSchema>;

export const speechLineSchema = z.object({
  speaker: z.enum(['narrator', 'man', 'woman', 'second-man', 'second-woman']),
  text: annotatedTextSchema,
});
export type SpeechLine = z.infer<typeof speechLineSchema>;

/** A scene in the notation that `parsePicture` reads. */
const pictureSchema = z.string();

const optionSchema = z.union([z.object({ text: annotatedTextSchema }), z.object({ picture: pictureSchema })]);
export type Option = z.infer<typeof optionSchema>;

/** A word with one component of one character removed. */
const partialWordSchema = z.object({
  hanzi: z.string(),
  pinyin: z.string(),
  characterIndex: z.number().int(),
  /** SVG paths of the remaining strokes, in the 1024-unit coordinates of hanzi-writer-data. */
  strokePaths: z.array(z.string()),
});
export type PartialWord = z.infer<typeof partialWordSchema>;

const matchingStimulusSchema = z.object({
  audio: z.array(speechLineSchema).optional(),
  text: annotatedTextSchema.optional(),
  partialWord: partialWordSchema.optional(),
  translation: z.string().optional(),
});
export type MatchingStimulus = z.infer<typeof matchingStimulusSchema>;

const baseExerciseSchema = z.object({
  id: z.string(),
  level: examLevelSchema,
  section: examSectionSchema,
  /** A blueprint part such as `L1`, or `sentence-order`, `character-fill`, `grammar`, `listening`, `reading`. */
  type: z.string(),
  pool: z.enum(['drill', 'paper', 'placement', 'grammar']),
  /** `3-paper-1`; present when `pool` is `paper`. */
  paperId: z.string().optional(),
  /** The position in its source file. */
  order: z.number().int(),
  questionCount: z.number().int(),
  /** The distinct syllabus words of the stimulus and the options. */
  wordIds: z.array(z.string()),
  audioUrl: z.string().optional(),
  /** The explanations of all questions as plain text. */
  explanation: z.string(),
  /** Absent where each question has its own stimulus. */
  translation: z.string().optional(),
});

const choiceExerciseSchema = baseExerciseSchema.extend({
  interaction: z.literal('choice'),
  prompt: z.object({
    audio: z.array(speechLineSchema).optional(),
    text: annotatedTextSchema.optional(),
    questions: z.array(
      z.object({
        text: annotatedTextSchema.optional(),
        translation: z.string().optional(),
        options: z.array(optionSchema),
        explanation: annotatedTextSchema,
      }),
    ),
  }),
  /** The index of the right option of each question. */
  answer: z.array(z.number().int()),
});

const matchingExerciseSchema = baseExerciseSchema.extend({
  interaction: z.literal('matching'),
  prompt: z.object({
    /** A passage with one blank per question. */
    text: annotatedTextSchema.optional(),
    example: matchingStimulusSchema.extend({ optionIndex: z.number().int() }).optional(),
    questions: z.array(matchingStimulusSchema.extend({ explanation: annotatedTextSchema })),
    options: z.array(optionSchema),
  }),
  /** The index of the right option of each question. */
  answer: z.array(z.number().int()),
});

const paragraphOrderExerciseSchema = baseExerciseSchema.extend({
  interaction: z.literal('paragraph-order'),
  prompt: z.object({ paragraphs: z.array(annotatedTextSchema), explanation: annotatedTextSchema }),
  /** The index in `paragraphs` of the paragraph that belongs at each position. */
  answer: z.array(z.number().int()),
});

const sentenceOrderExerciseSchema = baseExerciseSchema.extend({
  interaction: z.literal('sentence-order'),
  prompt: z.object({
    /** Shuffled, without the sentence's final punctuation. */
    pieces: z.array(annotatedTextSchema),
    modelAnswer: annotatedTextSchema,
    explanation: annotatedTextSchema,
  }),
  /** Every accepted sentence. */
  answer: z.array(z.string()),
});

const characterExerciseSchema = baseExerciseSchema.extend({
  interaction: z.literal('character'),
  prompt: z.object({
    /** The sentence with a blank token, whose pinyin is that of the missing character. */
    text: annotatedTextSchema,
    candidates: z.array(z.string()),
    modelAnswer: annotatedTextSchema,
    explanation: annotatedTextSchema,
  }),
  /** Every accepted character. */
  answer: z.array(z.string()),
});

const compositionExerciseSchema = baseExerciseSchema.extend({
  interaction: z.literal('composition'),
  prompt: z.object({
    task: z.string(),
    topic: annotatedTextSchema.optional(),
    pictures: z.array(pictureSchema),
    requiredWords: z.array(z.string()),
    minLength: z.number().int().optional(),
    modelAnswer: annotatedTextSchema,
    explanation: annotatedTextSchema,
  }),
  /** The model answer as plain text. */
  answer: z.array(z.string()),
});

export const exerciseSchema = z.discriminatedUnion('interaction', [
  choiceExerciseSchema,
  matchingExerciseSchema,
  paragraphOrderExerciseSchema,
  sentenceOrderExerciseSchema,
  characterExerciseSchema,
  compositionExerciseSchema,
]);

export type Exercise = z.infer<typeof exerciseSchema>;
export type ChoiceExercise = z.infer<typeof choiceExerciseSchema>;
export type MatchingExercise = z.infer<typeof matchingExerciseSchema>;
export type ParagraphOrderExercise = z.infer<typeof paragraphOrderExerciseSchema>;
export type SentenceOrderExercise = z.infer<typeof sentenceOrderExerciseSchema>;
export type CharacterExercise = z.infer<typeof characterExerciseSchema>;
export type CompositionExercise = z.infer<typeof compositionExerciseSchema>;
export type WritingExercise = SentenceOrderExercise | CharacterExercise | CompositionExercise;
