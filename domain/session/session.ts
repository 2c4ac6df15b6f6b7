import { z } from 'zod';

import { playCountsSchema } from '@/domain/audio/play-counts';
import { localDateSchema } from '@/domain/calendar/local-date';
import { examSectionSchema } from '@/domain/content/exercise';
import { examLevelSchema } from '@/domain/content/level';
import type { AttemptMode } from '@/domain/learner/attempt';
import { celebratedMilestoneSchema } from '@/domain/progress/milestone';
import { wordQuestionSchema } from '@/domain/review/word-question';
import { responseSchema } from '@/domain/scoring/response';

/** What to study. `buildSession` turns a mode into items. */
const sessionModeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('episode') }),
  z.object({ kind: z.literal('lesson'), unitId: z.string() }),
  z.object({ kind: z.literal('checkpoint'), unitId: z.string() }),
  z.object({ kind: z.literal('word'), wordId: z.string() }),
  z.object({ kind: z.literal('grammar'), grammarId: z.string() }),
  z.object({
    kind: z.literal('drill'),
    level: examLevelSchema,
    section: examSectionSchema,
    type: z.string().optional(),
  }),
  z.object({ kind: z.literal('retry'), wordIds: z.array(z.string()), exerciseIds: z.array(z.string()) }),
]);
export type SessionMode = z.infer<typeof sessionModeSchema>;

const sessionItemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('word-introduction'), wordId: z.string() }),
  z.object({ kind: z.literal('grammar-introduction'), grammarId: z.string() }),
  wordQuestionSchema,
  z.object({ kind: z.literal('exercise'), exerciseId: z.string() }),
]);
export type SessionItem = z.infer<typeof sessionItemSchema>;

const outcomeSchema = z.object({
  itemIndex: z.number(),
  response: responseSchema,
  /** One per question, against the key; empty for a composition. The grade of `gradedAttemptId` overrides it. */
  verdicts: z.array(z.boolean()),
  gradedAttemptId: z.string().optional(),
  durationMs: z.number(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

const openExerciseSchema = z.object({
  exerciseId: z.string(),
  /** Tapped options or tiles. Typed text is in the learner's `drafts`, which outlive the session. */
  response: responseSchema.optional(),
  playCounts: playCountsSchema,
});
export type OpenExercise = z.infer<typeof openExerciseSchema>;

export const sessionSchema = z.object({
  id: z.string(),
  mode: sessionModeSchema,
  /** The day that an episode was planned for. Other modes have none. */
  episodeDate: localDateSchema.optional(),
  items: z.array(sessionItemSchema),
  /** The position in `items`; it equals their count once the session is finished. */
  index: z.number(),
  outcomes: z.array(outcomeSchema),
  canListen: z.boolean(),
  /** The progress on the unanswered exercise. Read it with `getOpenExercise`. */
  openExercise: openExerciseSchema.optional(),
  /** What finishing or leaving the session earned. */
  rewards: z
    .object({
      bonusXp: z.number(),
      milestones: z.array(celebratedMilestoneSchema),
    })
    .optional(),
});
export type Session = z.infer<typeof sessionSchema>;

export function findCurrentOutcome(session: Session): Outcome | undefined {
  return session.outcomes.find((outcome) => outcome.itemIndex === session.index);
}

export function isLastItemAnswered(session: Session): boolean {
  return session.index === session.items.length - 1 && findCurrentOutcome(session) !== undefined;
}

export function getAttemptMode({ kind }: SessionMode): AttemptMode {
  return kind === 'episode' || kind === 'checkpoint' ? kind : 'practice';
}

export function supportsAutoAdvance({ kind }: SessionMode): boolean {
  return kind === 'episode' || kind === 'checkpoint';
}
