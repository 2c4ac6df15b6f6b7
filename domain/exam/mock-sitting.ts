import { clamp } from 'es-toolkit';
import { z } from 'zod';

import { playCountsSchema } from '@/domain/audio/play-counts';
import { examSectionSchema } from '@/domain/content/exercise';
import { examLevelSchema } from '@/domain/content/level';
import { celebratedMilestoneSchema } from '@/domain/progress/milestone';
import { hasQuestionAnswer, responseSchema } from '@/domain/scoring/response';

import { getTimeLimitMs } from './blueprint-section';
import { mockResultSchema } from './mock-result';

const mockItemSchema = z.object({
  exerciseId: z.string(),
  section: examSectionSchema,
  /** The blueprint part. */
  type: z.string(),
  questionCount: z.number(),
  response: responseSchema,
  playCounts: playCountsSchema,
  durationMs: z.number(),
  isFlagged: z.boolean(),
  /** Skipped for audio, and so left out of the score. */
  isSkipped: z.boolean(),
  /** The clip that failed last, until it plays. */
  failedClipIndex: z.number().optional(),
  /** Present once the response is recorded, which locks it. */
  outcome: z.object({ verdicts: z.array(z.boolean()), gradedAttemptId: z.string().optional() }).optional(),
});
export type MockItem = z.infer<typeof mockItemSchema>;

const mockPhaseSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('running'), deadline: z.number() }),
  /** After "Save and exit", and between two sections. */
  z.object({ kind: z.literal('paused'), remainingMs: z.number() }),
  /** Lasts until the report is closed. */
  z.object({
    kind: z.literal('finished'),
    milestones: z.array(celebratedMilestoneSchema),
  }),
]);

export const mockSittingSchema = z.object({
  /** Becomes the id of the result. */
  id: z.string(),
  level: examLevelSchema,
  paperId: z.string(),
  showsAnswers: z.boolean(),
  /** The exercises of every chosen section, in exam order. */
  items: z.array(mockItemSchema),
  itemIndex: z.number(),
  /** The section that is being sat, or is next. */
  section: examSectionSchema,
  submittedSections: mockResultSchema.shape.sections,
  phase: mockPhaseSchema,
});
export type MockSitting = z.infer<typeof mockSittingSchema>;

/** Never exceeds the section's limit, even when the device clock was set back. */
export function getRemainingMs({ phase, level, section }: MockSitting, now: Date): number {
  if (phase.kind === 'running') {
    return clamp(phase.deadline - now.getTime(), 0, getTimeLimitMs(level, section));
  }
  return phase.kind === 'paused' ? phase.remainingMs : 0;
}

export function pauseSitting(sitting: MockSitting, now: Date): MockSitting {
  return { ...sitting, phase: { kind: 'paused', remainingMs: getRemainingMs(sitting, now) } };
}

export function resumeSitting(sitting: MockSitting, now: Date): MockSitting {
  return { ...sitting, phase: { kind: 'running', deadline: now.getTime() + getRemainingMs(sitting, now) } };
}

/** Ignores an `itemIndex` outside the current section. */
export function moveToItem(sitting: MockSitting, itemIndex: number): MockSitting {
  return sitting.items[itemIndex]?.section === sitting.section ? { ...sitting, itemIndex } : sitting;
}

/** Leaves a recorded item unchanged. */
export function updateItem(
  sitting: MockSitting,
  itemIndex: number,
  getChanges: (item: MockItem) => Partial<MockItem>,
): MockSitting {
  const items = sitting.items.map((item, index) =>
    index === itemIndex && !item.outcome ? { ...item, ...getChanges(item) } : item,
  );
  return { ...sitting, items };
}

export function isQuestionAnswered({ response }: MockItem, questionIndex: number): boolean {
  return hasQuestionAnswer(response, questionIndex);
}

export function hasAnswer({ response }: Pick<MockItem, 'response'>): boolean {
  return response.text.trim() !== '' || response.selections.some((selection) => selection !== null);
}
