import { isEqual, pick } from 'es-toolkit';

import { COLLECTION_NAMES, STORED_SCHEMAS, type CollectionName } from '@/domain/learner/collections';
import { getTable } from '@/domain/learner/learner';
import { settingsSchema } from '@/domain/learner/settings';
import { mergePulledRecord } from '@/domain/sync/merge-records';
import { clampToSettled, type Cursor } from '@/domain/sync/sync-state';
import { PAGE_SIZES } from '@/domain/sync/synced-collections';
import type { UserDocument } from '@/domain/sync/user-document';
import { requireSaved, type LearnerStore } from '@/stores/learner-store';

import { assertOpen, type Invalidation, type SyncContext } from './sync-context';

/** Merges everything that is new on the server, unless the account was reset or erased. */
export async function pullChanges(context: SyncContext): Promise<Invalidation | undefined> {
  const { services, learnerStore, uid } = context;
  const { account, syncState } = learnerStore.getState().learner;
  const user = await services.remoteDatabase.readUser(uid);
  if (!user || user.isErasing) {
    return { kind: 'erased' };
  }
  if (user.progressEpoch !== syncState.epoch) {
    return { kind: 'reset', epoch: user.progressEpoch };
  }
  // A function call that changed `account` during the read knows better than the read does.
  applyUserDocument(learnerStore, user, learnerStore.getState().learner.account !== account);
  const serverTime = await services.remoteDatabase.readServerTime();
  // Every pull settles before a failure is reported, so that none overlaps the next sync.
  const results = await Promise.allSettled(COLLECTION_NAMES.map((name) => pullCollection(context, name, serverTime)));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  return undefined;
}

function applyUserDocument(learnerStore: LearnerStore, user: UserDocument, isAccountStale: boolean): void {
  const { settings, unsentSettingNames, account } = learnerStore.getState().learner;
  const documents = {
    settings: { ...settingsSchema.parse(user), ...pick(settings, unsentSettingNames) },
    account: isAccountStale ? account : pick(user, ['shareSlug', 'deletionRequestedAt']),
  };
  if (!isEqual(documents, { settings, account })) {
    learnerStore.commit({ documents });
  }
}

/** The stored cursor stops short of the commit window, so the next pull reads the most recent documents again. */
async function pullCollection(context: SyncContext, name: CollectionName, serverTime: Date): Promise<void> {
  const { services, learnerStore, uid } = context;
  const pageSize = PAGE_SIZES[name];
  const { epoch, cursors } = learnerStore.getState().learner.syncState;
  let cursor = cursors[name];
  let isLastPage = false;
  while (!isLastPage) {
    assertOpen(context);
    const page = await services.remoteDatabase.readPage({ uid, epoch, name, cursor, pageSize });
    if (page.cursor) {
      cursor = page.cursor;
      commitPage(learnerStore, name, page.documents, clampToSettled(cursor, serverTime));
      await requireSaved(learnerStore);
    }
    isLastPage = page.documents.length < pageSize;
  }
}

/** The records and their cursor are one commit, so a restart finds both or neither. */
function commitPage<Name extends CollectionName>(
  learnerStore: LearnerStore,
  name: Name,
  documents: unknown[],
  cursor: Cursor,
): void {
  const { learner } = learnerStore.getState();
  const changedRecords = documents.flatMap((document) => {
    const result = STORED_SCHEMAS[name].safeParse(document);
    if (!result.success) {
      console.warn(`Skipping an invalid document of "${name}"`, result.error.message);
      return [];
    }
    const local = getTable(learner, name).get(result.data.id);
    const merged = mergePulledRecord(name, local, result.data);
    return merged === local ? [] : [merged];
  });
  const syncState = { ...learner.syncState, cursors: { ...learner.syncState.cursors, [name]: cursor } };
  learnerStore.commit({ ...(changedRecords.length > 0 && { [name]: changedRecords }), documents: { syncState } });
}
