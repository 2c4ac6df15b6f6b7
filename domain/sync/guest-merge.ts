import { z } from 'zod';

import { attemptSchema } from '@/domain/learner/attempt';
import { COLLECTIONS } from '@/domain/learner/collections';
import { MAX_DISPLAY_NAME_LENGTH, settingsSchema, type Settings } from '@/domain/learner/settings';

import { MAX_WRITE_COUNT } from './synced-collections';

const MAX_RECORD_LENGTH = 4_000;
const MAX_MOCK_RESULT_LENGTH = 100_000;
const MAX_CHUNK_LENGTH = 450_000;

/** A Firestore document id. Ids that start with `writing_` belong to the grader. */
const documentIdSchema = z.string().regex(/^(?!writing_|__|\.)[^/]{1,128}$/);

function createChunkSchema<Name extends string, Shape extends z.ZodRawShape>(
  collection: Name,
  { shape }: z.ZodObject<Shape>,
  maxRecordLength = MAX_RECORD_LENGTH,
) {
  const recordSchema = z
    .strictObject({ ...shape, id: documentIdSchema, updatedAt: z.number().nonnegative() })
    .refine(...limitJsonLength(maxRecordLength));
  return z.strictObject({
    /** Names the chunk's receipt. */
    id: documentIdSchema,
    epoch: z.number().int().nonnegative(),
    collection: z.literal(collection),
    records: z
      .array(recordSchema)
      .max(MAX_WRITE_COUNT)
      .refine(...limitJsonLength(MAX_CHUNK_LENGTH)),
  });
}

function limitJsonLength(maxLength: number): [check: (value: unknown) => boolean, message: string] {
  return [(value) => JSON.stringify(value).length <= maxLength, `Too big: expected at most ${maxLength} characters`];
}

/** A part of a guest's progress, bound to one epoch of one account. */
const guestChunkSchema = z.discriminatedUnion('collection', [
  createChunkSchema('attempts', attemptSchema),
  createChunkSchema('cards', COLLECTIONS.cards.schema),
  createChunkSchema('dailyStats', COLLECTIONS.dailyStats.schema),
  createChunkSchema('exerciseResults', COLLECTIONS.exerciseResults.schema),
  createChunkSchema('milestones', COLLECTIONS.milestones.schema),
  createChunkSchema('mockResults', COLLECTIONS.mockResults.schema, MAX_MOCK_RESULT_LENGTH),
  createChunkSchema('placements', COLLECTIONS.placements.schema),
  createChunkSchema('unitProgress', COLLECTIONS.unitProgress.schema),
]);
export type GuestChunk = z.infer<typeof guestChunkSchema>;

/** The first call of a sign-in carries the guest's settings, and each later one a chunk. */
export const mergeGuestInputSchema = z.strictObject({
  /** The account that the device means. A call that is still under way when another account signs in is refused. */
  uid: z.string().max(128),
  // A character can take two UTF-16 units.
  settings: z
    .strictObject({ ...settingsSchema.shape, displayName: z.string().max(2 * MAX_DISPLAY_NAME_LENGTH) })
    .optional(),
  chunk: guestChunkSchema.optional(),
});

/** The account's settings win once it has chosen a level, except that it takes a plan or a reminder that it lacks. */
export function pickGuestSettings(account: Settings, guest: Settings): Partial<Settings> {
  if (!account.isOnboarded) {
    return guest.isOnboarded ? guest : {};
  }
  const isMissing = (name: 'studyPlan' | 'reminderMinuteOfDay') => account[name] === null && guest[name] !== null;
  return {
    ...(isMissing('studyPlan') && { studyPlan: guest.studyPlan, newWordsPerDay: guest.newWordsPerDay }),
    ...(isMissing('reminderMinuteOfDay') && { reminderMinuteOfDay: guest.reminderMinuteOfDay }),
  };
}
