import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { pick } from 'es-toolkit';
import { z } from 'zod';

import { localDateSchema, toDayNumber } from '@/domain/calendar/local-date';
import { attemptModeSchema } from '@/domain/learner/attempt';
import { STORED_SCHEMAS } from '@/domain/learner/collections';
import type { Learner } from '@/domain/learner/learner';
import { settingsSchema } from '@/domain/learner/settings';

import type { WritingGrade } from './writing-grade';
import { findWritingError, MAX_WRITING_LENGTH } from './writing-text';

/** Model requests per user and UTC day. */
export const DAILY_MODEL_REQUEST_LIMIT = 60;

const documentIdSchema = z.string().regex(/^[a-z\d][\w-]{0,99}$/i);

/** The input of `gradeWriting`. */
export const gradeRequestSchema = z
  .strictObject({
    attemptId: documentIdSchema,
    text: z
      .string()
      .trim()
      .refine((text) => findWritingError(text) === undefined, `Expected 1 to ${MAX_WRITING_LENGTH} code points`),
    exerciseId: documentIdSchema,
    mode: attemptModeSchema.exclude(['placement']),
    durationMs: z.number().min(0).max(millisecondsInHour),
    submittedAt: z.int().nonnegative(),
    submittedOn: localDateSchema,
    /** The daily goal in force on `submittedOn`. */
    goalXp: settingsSchema.shape.dailyGoalXp,
    /** The account and the progress epoch that the answer was written in. */
    uid: z.string().max(128),
    epoch: z.int().nonnegative(),
  })
  .refine(
    ({ submittedAt, submittedOn }) =>
      Math.abs(toDayNumber(submittedOn) - Math.floor(submittedAt / millisecondsInDay)) <= 1,
    'Expected submittedOn to be the date of submittedAt in some time zone',
  );
export type GradeRequest = z.infer<typeof gradeRequestSchema>;

/** The reply of `gradeWriting`: the same two records that a pull delivers. */
export const gradeReplySchema = z.object({
  grade: STORED_SCHEMAS.writingGrades.refine((grade) => grade.status === 'graded'),
  dailyStat: STORED_SCHEMAS.dailyStats,
});
export type GradeReply = z.infer<typeof gradeReplySchema>;

export function createGradeRequest(grade: WritingGrade, learner: Learner, uid: string) {
  const goalsXp = learner.dailyStats
    .getAll()
    .filter((stat) => stat.date === grade.submittedOn)
    .map((stat) => stat.goalXp);
  return {
    ...pick(grade, ['text', 'exerciseId', 'mode', 'durationMs', 'submittedAt', 'submittedOn']),
    attemptId: grade.id,
    goalXp: goalsXp.length > 0 ? Math.min(...goalsXp) : learner.settings.dailyGoalXp,
    uid,
    epoch: learner.syncState.epoch,
  };
}
