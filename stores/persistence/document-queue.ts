import { limitAsync } from 'es-toolkit';
import type { z } from 'zod';

import { mockSittingSchema, type MockSitting } from '@/domain/exam/mock-sitting';
import { sessionSchema, type Session } from '@/domain/session/session';
import type { KeyValueStorage } from '@/services/storage';
import { requireSaved, type LearnerStore } from '@/stores/learner-store';

import { readLists } from './read-values';
import { createStorageKeys } from './storage-keys';

/** A learner has one of each at a time. One that a guest's displaces at sign-in waits in a queue. */
type QueuedDocuments = { mockSitting: MockSitting; session: Session };
type QueueName = keyof QueuedDocuments;

const QUEUED_SCHEMAS: { [Name in QueueName]: z.ZodType<QueuedDocuments[Name]> } = {
  mockSitting: mockSittingSchema,
  session: sessionSchema,
};

export async function readQueue<Name extends QueueName>(
  storage: KeyValueStorage,
  accountId: string | null,
  name: Name,
): Promise<QueuedDocuments[Name][]> {
  const [queue = []] = await readLists(storage, [createStorageKeys(accountId).getQueueKey(name)], QUEUED_SCHEMAS[name]);
  return queue;
}

/** Appends `document`, or moves it to the end if it is already queued. */
export async function enqueueDocument<Name extends QueueName>(
  storage: KeyValueStorage,
  accountId: string,
  name: Name,
  document: QueuedDocuments[Name],
): Promise<void> {
  const key = createStorageKeys(accountId).getQueueKey(name);
  const queue = await readQueue(storage, accountId, name);
  await storage.setItem(key, JSON.stringify([...queue.filter(({ id }) => id !== document.id), document]));
}

/**
 * Restores queued documents now, and the next mock whenever the current one is closed. Restoring a session puts it on
 * screen, so it waits for a launch that resumes no running mock.
 */
export async function restoreQueuedDocuments(storage: KeyValueStorage, learnerStore: LearnerStore): Promise<void> {
  const restoreDocument = limitAsync(
    (name: QueueName, closedId?: string) =>
      dequeueDocument(storage, learnerStore, name, closedId).catch((error) =>
        console.warn(`Restoring a queued "${name}" failed`, error),
      ),
    1,
  );
  await restoreDocument('mockSitting');
  if (learnerStore.getState().learner.mockSitting?.phase.kind !== 'running') {
    await restoreDocument('session');
  }
  learnerStore.subscribe(({ learner }, previousState) => {
    if (!learner.mockSitting && previousState.learner.mockSitting) {
      void restoreDocument('mockSitting', previousState.learner.mockSitting.id);
    }
  });
}

/**
 * A document leaves the queue only after it is saved as the current one, so an interruption loses nothing. The one
 * with `closedId` is still queued if that removal failed, and must not be restored twice.
 */
async function dequeueDocument<Name extends QueueName>(
  storage: KeyValueStorage,
  learnerStore: LearnerStore,
  name: Name,
  closedId: string | undefined,
): Promise<void> {
  const key = createStorageKeys(learnerStore.accountId).getQueueKey(name);
  const queue = await readQueue(storage, learnerStore.accountId, name);
  const currentDocument = learnerStore.getState().learner[name];
  const nextDocument = currentDocument ?? queue.find(({ id }) => id !== closedId) ?? null;
  const remainingQueue = queue.filter(({ id }) => id !== nextDocument?.id && id !== closedId);
  if (remainingQueue.length === queue.length) {
    return;
  }
  learnerStore.commit({ documents: { [name]: nextDocument } });
  await requireSaved(learnerStore);
  if (!learnerStore.isClosed()) {
    await storage.setItem(key, JSON.stringify(remainingQueue));
  }
}
