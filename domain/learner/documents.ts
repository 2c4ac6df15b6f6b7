import { z } from 'zod';

import { mockSittingSchema } from '@/domain/exam/mock-sitting';
import { celebratedMilestoneSchema } from '@/domain/progress/milestone';
import { sessionSchema } from '@/domain/session/session';
import { createSyncState, syncStateSchema } from '@/domain/sync/sync-state';

import { DEFAULT_SETTINGS, settingsSchema } from './settings';

/** Single values that are stored with a learner's records, each under its own key. */
export const documentsSchema = z.object({
  /** Identifies this local copy of the progress; the store assigns it when it is empty. */
  replicaId: z.string().default(''),
  settings: settingsSchema.default(DEFAULT_SETTINGS),
  /** The settings that changed since the server last acknowledged them. */
  unsentSettingNames: z.array(settingsSchema.keyof()).default([]),
  /** The open study session, which resumes at the next launch. */
  session: sessionSchema.nullable().default(null),
  /** By checkpoint id, the sittings that were left unscored on this device. */
  abandonedSittingCounts: z.record(z.string(), z.number()).default({}),
  /** The mock exam in progress, running or paused. */
  mockSitting: mockSittingSchema.nullable().default(null),
  /** Milestones that were awarded on this device while no screen could show them. */
  uncelebratedMilestones: z.array(celebratedMilestoneSchema).default([]),
  /** The last known values of the user document's server-written fields. */
  account: z
    .object({ shareSlug: z.string().nullable(), deletionRequestedAt: z.number().nullable() })
    .default({ shareSlug: null, deletionRequestedAt: null }),
  syncState: syncStateSchema.default(createSyncState(0)),
  /** Unsubmitted written answers by exercise id. */
  drafts: z.record(z.string(), z.string()).default({}),
});
export type LearnerDocuments = z.infer<typeof documentsSchema>;
export type DocumentName = keyof LearnerDocuments;

export const DOCUMENT_NAMES = documentsSchema.keyof().options;
