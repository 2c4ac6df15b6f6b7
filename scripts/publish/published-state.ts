import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  contentCollectionSchema,
  contentVersionSchema,
  indexDocumentSchema,
  RECORDING_COLLECTION,
  RECORDING_INDEX_ID,
  recordingIndexSchema,
  VERSION_COLLECTION,
  VERSION_DOCUMENT_ID,
  type ContentVersion,
  type RecordingIndex,
} from '@/domain/content/publication';

/** The fields by which a later run tells whether a document changed. `contentHash` leaves out a recording's address. */
const documentStampSchema = z.object({
  contentHash: z.string().optional(),
  revision: z.number().default(0),
  audioUrl: z.string().optional(),
});
export type DocumentStamp = z.infer<typeof documentStampSchema>;

export type PublishedState = {
  version: ContentVersion;
  recordingIndex: RecordingIndex | undefined;
  /** Every document that publishing manages, by path, apart from the version document. */
  stamps: Map<string, DocumentStamp>;
};

export const VERSION_PATH = `${VERSION_COLLECTION}/${VERSION_DOCUMENT_ID}`;

const EMPTY_VERSION: ContentVersion = { revision: 0, snapshotRevisions: {}, indexRevisions: {} };

/** Reads the documents themselves rather than the indexes, so that it sees what an interrupted run wrote. */
export async function readPublishedState(firestore: Firestore): Promise<PublishedState> {
  const stamps = new Map<string, DocumentStamp>();
  for (const collection of [...contentCollectionSchema.options, RECORDING_COLLECTION, VERSION_COLLECTION]) {
    const snapshot = await firestore
      .collection(collection)
      .select(...documentStampSchema.keyof().options)
      .get();
    snapshot.forEach((document) => stamps.set(document.ref.path, documentStampSchema.parse(document.data())));
  }
  stamps.delete(VERSION_PATH);

  const versionData = (await firestore.doc(VERSION_PATH).get()).data();
  const indexData = (await firestore.collection(VERSION_COLLECTION).doc(RECORDING_INDEX_ID).get()).data();
  return {
    version: contentVersionSchema.parse(versionData ?? EMPTY_VERSION),
    recordingIndex: indexData && recordingIndexSchema.parse(JSON.parse(indexDocumentSchema.parse(indexData).json)),
    stamps,
  };
}
