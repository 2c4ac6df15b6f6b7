import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import {
  DAILY_MODEL_REQUEST_LIMIT,
  gradeReplySchema,
  type GradeReply,
  type GradeRequest,
} from '@/domain/writing/grade-request';
import { createGradedRecords, createSubmission, getGradeStatId } from '@/domain/writing/record-grade';
import type { Assessment } from '@/domain/writing/writing-grade';

import { firestore } from '../admin';
import { getUserReference, readActiveUser, stampRecord } from '../user-data';
import { MODEL_TIMEOUT_MS } from './review-answer';

/** A lock outlasts the model request, and expires so that a crashed instance does not block the attempt. */
const LOCK_DURATION_MS = 2 * MODEL_TIMEOUT_MS;

const quotaSchema = z.object({ date: z.string(), requestCount: z.number() });

type GradeState = { kind: 'graded'; reply: GradeReply } | { kind: 'locked' } | { kind: 'unlocked' };

export function readGradeState(request: GradeRequest): Promise<GradeState> {
  return firestore.runTransaction((transaction) => readState(transaction, request), { readOnly: true });
}

/** Takes the attempt's lock and one request of the quota. Resolves to false when the attempt is graded or locked. */
export function acquireLock(request: GradeRequest): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    if ((await readState(transaction, request)).kind !== 'unlocked') {
      return false;
    }
    await consumeQuota(transaction, request.uid);
    const lock = { ...createSubmission(request), status: 'pending', lockExpiresAt: Date.now() + LOCK_DURATION_MS };
    transaction.set(getReferences(request).grade, stampRecord(lock, request.epoch, Date.now()));
    return true;
  });
}

export function releaseLock(request: GradeRequest): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    if ((await readState(transaction, request)).kind === 'locked') {
      const grade = { ...createSubmission(request), status: 'failed' };
      transaction.set(getReferences(request).grade, stampRecord(grade, request.epoch, Date.now()));
    }
  });
}

/** Writes the grade, the attempt and its XP together, unless the attempt already has a grade. */
export function saveGrade(request: GradeRequest, assessment: Assessment): Promise<GradeReply> {
  return firestore.runTransaction(async (transaction) => {
    const state = await readState(transaction, request);
    if (state.kind === 'graded') {
      return state.reply;
    }
    const references = getReferences(request);
    const records = createGradedRecords(request, assessment);
    const updatedAt = Date.now();
    for (const name of ['grade', 'attempt', 'dailyStat'] as const) {
      transaction.set(references[name], stampRecord(records[name], request.epoch, updatedAt));
    }
    return { grade: { ...records.grade, updatedAt }, dailyStat: { ...records.dailyStat, updatedAt } };
  });
}

/** Rejects when the account was erased or reset after the answer was written. */
async function readState(transaction: Transaction, request: GradeRequest): Promise<GradeState> {
  const { progressEpoch } = await readActiveUser(transaction, request.uid);
  if (progressEpoch !== request.epoch) {
    throw new HttpsError('failed-precondition', `epoch ${request.epoch} is not the current epoch ${progressEpoch}`);
  }
  const references = getReferences(request);
  const grade = await transaction.get(references.grade);
  if (grade.get('epoch') !== progressEpoch) {
    return { kind: 'unlocked' };
  }
  if (grade.get('status') === 'graded') {
    const dailyStat = await transaction.get(references.dailyStat);
    return { kind: 'graded', reply: gradeReplySchema.parse({ grade: grade.data(), dailyStat: dailyStat.data() }) };
  }
  return { kind: grade.get('lockExpiresAt') > Date.now() ? 'locked' : 'unlocked' };
}

/** The day is the server's, in UTC, because the caller chooses its own date. */
async function consumeQuota(transaction: Transaction, uid: string): Promise<void> {
  const reference = getUserReference(uid).collection('quotas').doc('grading');
  const quota = quotaSchema.safeParse((await transaction.get(reference)).data()).data;
  const date = new Date().toISOString().slice(0, 'yyyy-MM-dd'.length);
  const requestCount = quota?.date === date ? quota.requestCount : 0;
  if (requestCount >= DAILY_MODEL_REQUEST_LIMIT) {
    throw new HttpsError('resource-exhausted', `All ${DAILY_MODEL_REQUEST_LIMIT} model requests of ${date} are used`);
  }
  transaction.set(reference, { date, requestCount: requestCount + 1 });
}

function getReferences({ uid, attemptId }: GradeRequest): Record<'grade' | 'attempt' | 'dailyStat', DocumentReference> {
  const user = getUserReference(uid);
  return {
    grade: user.collection('writingGrades').doc(attemptId),
    attempt: user.collection('attempts').doc(attemptId),
    dailyStat: user.collection('dailyStats').doc(getGradeStatId(attemptId)),
  };
}
