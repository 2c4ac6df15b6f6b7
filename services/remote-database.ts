import type { Settings } from '@/domain/learner/settings';
import type { Cursor } from '@/domain/sync/sync-state';
import type { UserDocument } from '@/domain/sync/user-document';

/** One subcollection of a user, in one epoch. */
type ProgressCollection = { uid: string; epoch: number; name: string };

/** A user's documents on the server. A write resolves to false when the rules refuse it; an outage rejects. */
export type RemoteDatabase = {
  readUser: (uid: string) => Promise<UserDocument | undefined>;
  /** Returns a recent time that the server's clock has already passed. */
  readServerTime: () => Promise<Date>;
  /** Reads the documents written after `cursor`, oldest first. The returned cursor is missing when there are none. */
  readPage: (
    request: ProgressCollection & { cursor: Cursor | undefined; pageSize: number },
  ) => Promise<{ documents: unknown[]; cursor?: Cursor }>;
  /** Writes all of `records` or none. */
  writeRecords: (request: ProgressCollection & { records: { id: string }[] }) => Promise<boolean>;
  writeSettings: (uid: string, settings: Partial<Settings>, now: Date) => Promise<boolean>;
};
