import { chunk, withTimeout } from 'es-toolkit';
import { collection, documentId, getDocs, query, where, type Firestore } from 'firebase/firestore/lite';

export type RemoteContentService = {
  /** Returns the data of each document that exists, by id. Rejects when Firestore is unreachable. */
  fetchDocuments: (collectionName: string, ids: string[]) => Promise<Map<string, unknown>>;
};

/** Firestore's limit on the values of an `in` filter. */
const MAX_QUERY_ID_COUNT = 30;
const QUERY_TIMEOUT_MS = 30_000;

export function createRemoteContent(firestore: Firestore): RemoteContentService {
  return {
    async fetchDocuments(collectionName, ids) {
      const documents = new Map<string, unknown>();
      for (const queryIds of chunk(ids, MAX_QUERY_ID_COUNT)) {
        const idQuery = query(collection(firestore, collectionName), where(documentId(), 'in', queryIds));
        const snapshot = await withTimeout(() => getDocs(idQuery), QUERY_TIMEOUT_MS);
        snapshot.forEach((document) => documents.set(document.id, document.data()));
      }
      return documents;
    },
  };
}
