import type { ExamLevel } from '@/domain/content/level';

export type Range = [min: number, max: number];

/** One form that an exercise of a part can take. */
export type ExerciseFormat = {
  /** Exercises of this form in one paper. */
  count: number;
  questionCounts: number[];
  /** Hanzi in the stimulus: of each prompt in a matching set, and of each paragraph in an ordering task. */
  length?: Range;
  turnCount?: number;
  optionCount?: number;
  optionLength?: Range;
  hasExample?: boolean;
  hasPictureOptions?: boolean;
  hasBlanks?: boolean;
  pictureCount?: number;
  requiredWordCount?: number;
  minLength?: number;
};

type Details = Partial<ExerciseFormat>;

function createFormat(
  count: number,
  questionCount: number,
  length: Range,
  optionCount?: number,
  details?: Details,
): ExerciseFormat {
  return { count, questionCounts: [questionCount], length, optionCount, ...details };
}

function createComposition(count: number, details: Details): ExerciseFormat {
  return { count, questionCounts: [1], ...details };
}

/** A set of five with a worked example, then one without. */
function createTwoSets(length: Range, details?: Details): ExerciseFormat[] {
  return [createFormat(1, 5, length, 6, { ...details, hasExample: true }), createFormat(1, 5, length, 5, details)];
}

const PICTURE_SENTENCE = createComposition(5, { pictureCount: 1, requiredWordCount: 1 });

/** Rows read: exercises per paper, questions each, hanzi, options. */
export const PART_FORMATS: Record<ExamLevel, Record<string, ExerciseFormat[]>> = {
  1: {
    L1: [createFormat(5, 1, [3, 4], 3, { hasPictureOptions: true })],
    L2: [createFormat(5, 1, [4, 7], 3)],
    L3: [createFormat(1, 5, [8, 18], 6, { turnCount: 2, hasExample: true, hasPictureOptions: true })],
    L4: [createFormat(5, 1, [7, 14], 3)],
    R1: [createFormat(1, 5, [5, 12], 6, { hasExample: true, hasPictureOptions: true })],
    R2: [createFormat(1, 5, [3, 9], 6, { hasExample: true, optionLength: [1, 4] })],
    R3: [createFormat(1, 5, [6, 20], 6, { hasExample: true, hasBlanks: true })],
    R4: [createFormat(5, 1, [11, 16], 3)],
  },
  2: {
    L1: [createFormat(5, 1, [8, 12], 3, { hasPictureOptions: true })],
    L2: createTwoSets([12, 24], { turnCount: 2, hasPictureOptions: true }),
    L3: [createFormat(5, 1, [15, 22], 3, { turnCount: 2 }), createFormat(5, 1, [28, 45], 3, { turnCount: 4 })],
    R1: [createFormat(1, 5, [8, 12], 6, { hasExample: true, hasPictureOptions: true })],
    R2: [createFormat(1, 5, [5, 21], 6, { hasExample: true, hasBlanks: true })],
    R3: createTwoSets([6, 16], { optionLength: [5, 17] }),
    R4: [createFormat(5, 1, [19, 28], 3)],
    W1: [createFormat(1, 5, [2, 2], 6, { hasExample: true })],
    W2: [createFormat(5, 1, [8, 12])],
  },
  3: {
    L1: createTwoSets([18, 30], { turnCount: 2, hasPictureOptions: true }),
    L2: [createFormat(5, 1, [20, 28], 3, { turnCount: 2 }), createFormat(5, 1, [41, 58], 3, { turnCount: 4 })],
    L3: [createFormat(8, 1, [21, 38], 3), createFormat(1, 2, [81, 81], 3)],
    R1: createTwoSets([9, 20]),
    R2: [createFormat(2, 5, [11, 27], 6, { hasExample: true, hasBlanks: true })],
    R3: [createFormat(6, 1, [34, 53], 3), createFormat(2, 2, [78, 105], 3)],
    W1: [createFormat(5, 1, [10, 19])],
    W2: [PICTURE_SENTENCE],
  },
  4: {
    L1: [createFormat(7, 1, [31, 41], 4, { turnCount: 2 }), createFormat(7, 1, [38, 72], 4, { turnCount: 4 })],
    L2: [createFormat(5, 1, [46, 64], 4), createFormat(5, 2, [57, 89], 4), createFormat(1, 3, [145, 145], 4)],
    R1: [createFormat(2, 5, [16, 36], 6, { hasBlanks: true })],
    R2: [createFormat(8, 1, [48, 83], 4), createFormat(2, 2, [87, 95], 4), createFormat(1, 3, [169, 169], 4)],
    R3: [createFormat(1, 3, [94, 94], 3, { hasBlanks: true }), createFormat(1, 4, [159, 159], 4, { hasBlanks: true })],
    W1: [PICTURE_SENTENCE],
    W2: [createComposition(1, { minLength: 80 })],
  },
  5: {
    L1: [
      createFormat(10, 1, [54, 74], 4, { turnCount: 4 }),
      createFormat(4, 2, [133, 255], 4, { turnCount: 6, questionCounts: [2, 3] }),
    ],
    L2: [createFormat(2, 2, [133, 264], 4), createFormat(4, 3, [133, 264], 4)],
    R1: [
      createFormat(2, 3, [129, 208], 4, { hasBlanks: true }),
      createFormat(1, 4, [129, 208], 4, { hasBlanks: true }),
    ],
    R2: [createFormat(2, 5, [30, 72])],
    R3: [createFormat(1, 3, [283, 376], 4), createFormat(3, 4, [283, 376], 4)],
    W1: [createComposition(1, { pictureCount: 4, minLength: 100 })],
    W2: [createComposition(1, { minLength: 200 })],
  },
  6: {
    L1: [createFormat(8, 1, [63, 101], 4)],
    L2: [createFormat(4, 3, [211, 336], 4), createFormat(2, 4, [211, 336], 4)],
    L3: [createFormat(3, 4, [480, 537], 4)],
    R1: [createFormat(2, 5, [223, 227], 4, { hasBlanks: true })],
    R2: [createFormat(2, 5, [302, 306], 6, { hasBlanks: true })],
    R3: [createFormat(5, 4, [456, 610], 4)],
    W1: [createComposition(1, { minLength: 150 })],
    // The exam asks for at least 300 characters, which is the most that the app grades.
    W2: [createComposition(1, { minLength: 250 })],
  },
};
