import type { Firestore } from 'firebase/firestore/lite';

export type RemoteContentService = object;

export function createRemoteContent(_firestore: Firestore): RemoteContentService {
  return {};
}
