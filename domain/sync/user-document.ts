import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { settingsSchema } from '@/domain/learner/settings';

export const DELETION_DELAY_DAYS = 7;
export const DELETION_DELAY_MS = DELETION_DELAY_DAYS * millisecondsInDay;

/** `users/{uid}`: the settings, which the owner writes, and the fields that only the server writes. */
export const userDocumentSchema = z.object({
  ...settingsSchema.shape,
  authId: z.string(),
  email: z.string().nullable(),
  createdAt: z.number(),
  /** Incremented by a reset. Progress documents of other epochs are neither read nor accepted. */
  progressEpoch: z.number(),
  deletionRequestedAt: z.number().nullable(),
  /** Set when erasure starts; it blocks every write. */
  isErasing: z.boolean(),
  shareSlug: z.string().nullable().default(null),
});
export type UserDocument = z.infer<typeof userDocumentSchema>;

/** The reply of `mergeGuest` and `resetProgress`. */
export const epochReplySchema = userDocumentSchema.pick({ progressEpoch: true });

/** The reply of `requestDeletion` and `cancelDeletion`. */
export const deletionReplySchema = userDocumentSchema.pick({ deletionRequestedAt: true });
