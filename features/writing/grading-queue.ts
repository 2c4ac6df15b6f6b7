import { sortBy, TimeoutError, withTimeout } from 'es-toolkit';

import { awardGradeMilestones } from '@/domain/progress/award-milestones';
import { createGradeRequest, gradeReplySchema } from '@/domain/writing/grade-request';
import { listOutdatedResults } from '@/domain/writing/record-grade';
import type { FailureReason, WritingGrade } from '@/domain/writing/writing-grade';
import { getErrorCode } from '@/services/error-code';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/stores';

const GRADING_TIMEOUT_MS = 20_000;
const MAX_CONCURRENT_REQUEST_COUNT = 3;

const FAILURE_REASONS_BY_CODE: Record<string, FailureReason> = {
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'quota',
  'functions/not-found': 'unknown-exercise',
};

/** Sends a signed-in learner's pending answers whenever there is a network. Returns the function that stops it. */
export function startGradingQueue(
  { network, functions, getNow }: Pick<Services, 'network' | 'functions' | 'getNow'>,
  { learnerStore, syncStore, contentStore }: Pick<Stores, 'learnerStore' | 'syncStore' | 'contentStore'>,
): () => void {
  const uid = learnerStore.accountId;
  const activeAttemptIds = new Set<string>();
  const getLearner = () => learnerStore.getState().learner;
  let syncedGrades = getLearner().writingGrades;
  let isStopped = false;

  function sendPendingAnswers(): void {
    if (uid === null || isStopped || learnerStore.isClosed() || !network.isOnline()) {
      return;
    }
    const waitingGrades = getLearner()
      .writingGrades.getAll()
      .filter((grade) => grade.status === 'pending' && !activeAttemptIds.has(grade.id));
    const freeSlotCount = MAX_CONCURRENT_REQUEST_COUNT - activeAttemptIds.size;
    for (const grade of sortBy(waitingGrades, ['submittedAt']).slice(0, freeSlotCount)) {
      void sendAnswer(grade, uid);
    }
  }

  async function sendAnswer(grade: WritingGrade, accountId: string): Promise<void> {
    activeAttemptIds.add(grade.id);
    try {
      // The timeout does not cancel the request, so a late reply still replaces the failure.
      await withTimeout(() => requestGrade(grade, accountId), GRADING_TIMEOUT_MS);
    } catch (error) {
      console.warn(`Grading attempt "${grade.id}" failed`, error);
      markFailed(grade.id, error);
    }
    activeAttemptIds.delete(grade.id);
    sendPendingAnswers();
  }

  async function requestGrade(pendingGrade: WritingGrade, accountId: string): Promise<void> {
    const reply = await functions.call('gradeWriting', createGradeRequest(pendingGrade, getLearner(), accountId));
    const { grade, dailyStat } = gradeReplySchema.parse(reply);
    learnerStore.commit({ writingGrades: [grade], dailyStats: [dailyStat] });
    updateExerciseResults([grade]);
    awardMilestones();
  }

  /** An answer whose request lost the network stays pending, and one that a pull has graded stays graded. */
  function markFailed(attemptId: string, error: unknown): void {
    const grade = getLearner().writingGrades.get(attemptId);
    if (grade?.status === 'pending' && network.isOnline()) {
      learnerStore.edit({ writingGrades: [{ ...grade, status: 'failed', failureReason: getFailureReason(error) }] });
    }
  }

  function updateExerciseResults(grades: readonly WritingGrade[]): void {
    const exerciseResults = listOutdatedResults(grades, getLearner(), contentStore.getState().content);
    if (exerciseResults.length > 0) {
      learnerStore.edit({ exerciseResults });
    }
  }

  function awardMilestones(): void {
    const edits = awardGradeMilestones(getLearner(), getNow());
    if (edits.milestones) {
      learnerStore.edit(edits);
    }
  }

  const subscriptions = [
    network.subscribe(sendPendingAnswers),
    learnerStore.subscribe((state, previousState) => {
      if (state.learner.writingGrades !== previousState.learner.writingGrades) {
        sendPendingAnswers();
      }
    }),
    // Pulled grades wait for the end of the sync, which also brings another device's results and milestones.
    syncStore.subscribe(({ status }, previousState) => {
      if (previousState.status === 'syncing' && status !== 'failed') {
        const { writingGrades } = getLearner();
        updateExerciseResults(writingGrades.getAll());
        if (writingGrades !== syncedGrades) {
          syncedGrades = writingGrades;
          awardMilestones();
        }
      }
    }),
  ];
  sendPendingAnswers();
  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

function getFailureReason(error: unknown): FailureReason {
  return error instanceof TimeoutError ? 'timeout' : (FAILURE_REASONS_BY_CODE[getErrorCode(error) ?? ''] ?? 'error');
}
