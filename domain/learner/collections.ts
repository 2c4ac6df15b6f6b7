import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { mockResultSchema } from '@/domain/exam/mock-result';
import { placementResultSchema } from '@/domain/placement/placement-result';
import { milestoneSchema } from '@/domain/progress/milestone';
import { cardSchema } from '@/domain/review/card';
import { unitProgressSchema } from '@/domain/unit-path/unit-progress';
import { writingGradeSchema } from '@/domain/writing/writing-grade';

import { dailyStatSchema } from './daily-stat';
import { exerciseResultSchema } from './exercise-result';

/** What a stored record carries beside its own fields. */
const syncFieldsSchema = z.object({
  updatedAt: z.number(),
  /** The write queue: set until the server has acknowledged this version. */
  isUnsent: z.literal(true).optional(),
});
export type Stored<Item> = Item & z.infer<typeof syncFieldsSchema>;

/** The collections that are held in memory. Changing a `shardCount` requires a storage migration. */
export const COLLECTIONS = {
  cards: { schema: cardSchema, shardCount: 128 },
  dailyStats: { schema: dailyStatSchema, shardCount: 64 },
  exerciseResults: { schema: exerciseResultSchema, shardCount: 32 },
  mockResults: { schema: mockResultSchema, shardCount: 16 },
  writingGrades: { schema: writingGradeSchema, shardCount: 64 },
  placements: { schema: placementResultSchema, shardCount: 1 },
  unitProgress: { schema: unitProgressSchema, shardCount: 4 },
  milestones: { schema: milestoneSchema, shardCount: 1 },
};

export type CollectionName = keyof typeof COLLECTIONS;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof COLLECTIONS)[Name]['schema']>;
export type StoredRecord<Name extends CollectionName> = Stored<RecordOf<Name>>;

export const STORED_SCHEMAS = mapValues(COLLECTIONS, ({ schema }) =>
  z.object({ ...schema.shape, ...syncFieldsSchema.shape }),
) as Record<CollectionName, z.ZodType> as { [Name in CollectionName]: z.ZodType<StoredRecord<Name>> };

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];
