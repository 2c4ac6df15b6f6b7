import { isEqual, omit } from 'es-toolkit';

import type { CollectionName, RecordOf, Stored, StoredRecord } from '@/domain/learner/collections';

type Combiner<Item> = (winner: Item, loser: Item) => Item;

/** What a record keeps from the version that lost a conflict. `firestore.rules` refuses writes that undo these. */
const COMBINERS: { [Name in CollectionName]?: Combiner<StoredRecord<Name>> } = {
  // Only a checkpoint bonus has one id on several dates.
  dailyStats: (winner, loser) => (loser.date < winner.date ? loser : winner),
  exerciseResults: (winner, loser) =>
    loser.firstAnsweredAt < winner.firstAnsweredAt
      ? { ...winner, firstAnsweredAt: loser.firstAnsweredAt, firstCorrectCount: loser.firstCorrectCount }
      : winner,
  milestones: (winner, loser) => ({ ...winner, achievedAt: Math.min(winner.achievedAt, loser.achievedAt) }),
  unitProgress: (winner, loser) => ({
    ...winner,
    status: loser.status === 'done' ? 'done' : winner.status,
    bestScore: Math.max(winner.bestScore, loser.bestScore),
    sittingCount: Math.max(winner.sittingCount, loser.sittingCount),
  }),
};

/** Returns the record that the device holds after it has pulled `remote`: `local` itself when nothing changes. */
export function mergePulledRecord<Name extends CollectionName>(
  name: Name,
  local: StoredRecord<Name> | undefined,
  remote: StoredRecord<Name>,
): StoredRecord<Name> | undefined {
  if (name === 'writingGrades') {
    return 'status' in remote && remote.status === 'graded' && !isEqual(local, remote) ? remote : local;
  }
  if (!local) {
    return remote;
  }
  const isLocalNewer = local.isUnsent === true && local.updatedAt > remote.updatedAt;
  const merged = isLocalNewer ? combineRecords(name, local, remote) : combineRecords(name, remote, local);
  if (isLocalNewer && hasSameContent(merged, local)) {
    return local;
  }
  if (hasSameContent(merged, remote)) {
    return isEqual(local, remote) ? local : remote;
  }
  return { ...merged, updatedAt: Math.max(local.updatedAt, remote.updatedAt) + 1, isUnsent: true };
}

/**
 * Returns the account's record after a guest's has joined it: `account` itself when nothing changes. The server and
 * the device both apply it, so the device can show the result before the server has it.
 */
export function mergeGuestRecord<Name extends CollectionName>(
  name: Name,
  account: StoredRecord<Name> | undefined,
  guest: StoredRecord<Name>,
): StoredRecord<Name> {
  if (!account) {
    return guest;
  }
  const merged = isGuestPreferred(account, guest)
    ? combineRecords(name, guest, account)
    : combineRecords(name, account, guest);
  if (hasSameContent(merged, account)) {
    return account;
  }
  const updatedAt = Math.max(account.updatedAt + 1, guest.updatedAt);
  return { ...merged, updatedAt, ...(account.isUnsent && { isUnsent: true }) };
}

/** Of two cards the one with the longer interval stays, and of any other records the later one. */
function isGuestPreferred(account: Stored<RecordOf<CollectionName>>, guest: Stored<RecordOf<CollectionName>>): boolean {
  return 'intervalDays' in account && 'intervalDays' in guest
    ? guest.intervalDays > account.intervalDays
    : guest.updatedAt > account.updatedAt;
}

function combineRecords<Name extends CollectionName>(
  name: Name,
  winner: StoredRecord<Name>,
  loser: StoredRecord<Name>,
) {
  return COMBINERS[name]?.(winner, loser) ?? winner;
}

function hasSameContent(first: Stored<object>, second: Stored<object>): boolean {
  return isEqual(omit(first, ['updatedAt', 'isUnsent']), omit(second, ['updatedAt', 'isUnsent']));
}
