import { delay } from 'es-toolkit';
import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { APIUserAbortError } from 'openai';

import { exerciseSchema, type WritingExercise } from '@/domain/content/exercise';
import { isWritingExercise } from '@/domain/scoring/score-exercise';
import type { GradeReply, GradeRequest } from '@/domain/writing/grade-request';
import { assessAcceptedAnswer } from '@/domain/writing/rubric';

import { firestore } from '../admin';
import { acquireLock, readGradeState, releaseLock, saveGrade } from './grade-storage';
import { reviewAnswer, type ModelSettings } from './review-answer';

const POLL_INTERVAL_MS = 500;

/** Grades an attempt once. Every later or concurrent call for it returns the same grade. */
export async function gradeAttempt(uid: string, request: GradeRequest, settings: ModelSettings): Promise<GradeReply> {
  const [exercise] = await Promise.all([readExercise(request.exerciseId), assertOwnership(uid, request)]);
  const acceptedAssessment = assessAcceptedAnswer(exercise, request.text);
  if (acceptedAssessment) {
    return saveGrade(request, acceptedAssessment);
  }
  if (!(await acquireLock(request))) {
    return waitForGrade(request);
  }
  const assessment = await reviewAnswer(settings, exercise, request.text).catch(async (error: unknown) => {
    logError(`The model request for attempt "${request.attemptId}" failed: ${String(error)}`);
    await releaseLock(request);
    const code = error instanceof APIUserAbortError ? 'deadline-exceeded' : 'unavailable';
    throw new HttpsError(code, `The model returned no valid grade for attempt "${request.attemptId}"`);
  });
  return saveGrade(request, assessment);
}

async function readExercise(exerciseId: string): Promise<WritingExercise> {
  const snapshot = await firestore.collection('exercises').doc(exerciseId).get();
  const exercise = exerciseSchema.safeParse(snapshot.data()).data;
  if (!exercise || !isWritingExercise(exercise)) {
    throw new HttpsError('not-found', `exerciseId "${exerciseId}" is not a published writing exercise`);
  }
  return exercise;
}

async function assertOwnership(uid: string, request: GradeRequest): Promise<void> {
  const { docs } = await firestore.collectionGroup('writingGrades').where('id', '==', request.attemptId).select().get();
  const ownerIds = docs.map((snapshot) => snapshot.ref.parent.parent?.id);
  if (request.uid !== uid || (ownerIds.length > 0 && !ownerIds.includes(uid))) {
    throw new HttpsError('permission-denied', `attemptId "${request.attemptId}" belongs to another user`);
  }
}

async function waitForGrade(request: GradeRequest): Promise<GradeReply> {
  let state = await readGradeState(request);
  while (state.kind === 'locked') {
    await delay(POLL_INTERVAL_MS);
    state = await readGradeState(request);
  }
  if (state.kind === 'unlocked') {
    throw new HttpsError('unavailable', `The concurrent call for attempt "${request.attemptId}" produced no grade`);
  }
  return state.reply;
}
