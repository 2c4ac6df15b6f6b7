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

/** Appends `document`, or moves it to the end if it is already queued. */
export async function enqueueDocument<Name extends QueueName>(
  storage: KeyValueStorage,
  accountId: string,
  name: Name,
  document: QueuedDocuments[Name],
): Promise<void> {
  const key = createStorageKeys(accountId).getQueueKey(name);
  const [queue = []] = await readLists(storage, [key], QUEUED_SCHEMAS[name]);
  await storage.setItem(key, JSON.stringify([...queue.filter(({ id }) => id !== document.id), document]));
}

/**
 * Restores queued documents now, and the next mock whenever the current one is closed. A session waits for a launch,
 * because restoring one puts it on screen.
 */
export async function restoreQueuedDocuments(storage: KeyValueStorage, learnerStore: LearnerStore): Promise<void> {
  const restoreDocument = limitAsync(
    (name: QueueName) =>
      dequeueDocument(storage, learnerStore, name).catch((error) =>
        console.warn(`Restoring a queued "${name}" failed`, error),
      ),
    1,
  );
  await restoreDocument('mockSitting');
  await restoreDocument('session');
  learnerStore.subscribe(({ learner }, previousState) => {
    if (!learner.mockSitting && previousState.learner.mockSitting) {
      void restoreDocument('mockSitting');
    }
  });
}

/** A document leaves the queue only after it is saved as the current one, so an interruption loses nothing. */
async function dequeueDocument<Name extends QueueName>(
  storage: KeyValueStorage,
  learnerStore: LearnerStore,
  name: Name,
): Promise<void> {
  const key = createStorageKeys(learnerStore.accountId).getQueueKey(name);
  const [queue = []] = await readLists(storage, [key], QUEUED_SCHEMAS[name]);
  const currentDocument = learnerStore.getState().learner[name];
  const nextDocument = currentDocument ?? queue[0];
  const remainingQueue = queue.filter(({ id }) => id !== nextDocument?.id);
  if (remainingQueue.length === queue.length) {
    return;
  }
  learnerStore.commit({ documents: { [name]: nextDocument } });
  await requireSaved(learnerStore);
  if (!learnerStore.isClosed()) {
    await storage.setItem(key, JSON.stringify(remainingQueue));
  }
}
