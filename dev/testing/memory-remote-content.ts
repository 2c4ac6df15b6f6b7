import type { RemoteContentService } from '@/services/content/remote-content';

/** Serves `documents` by path, such as `words/好-hao3`. Without any, nothing has been published. */
export function createMemoryRemoteContent(documents: Record<string, unknown> = {}): RemoteContentService {
  return {
    fetchDocuments: async (collectionName, ids) =>
      new Map(
        ids
          .filter((id) => `${collectionName}/${id}` in documents)
          .map((id) => [id, documents[`${collectionName}/${id}`]]),
      ),
  };
}
