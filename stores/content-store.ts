import { createStore, type StoreApi } from 'zustand';

import { createContent, type Content, type ContentSource } from '@/domain/content/content';

export type ContentStore = StoreApi<{ content: Content }>;

export function createContentStore(source: ContentSource): ContentStore {
  return createStore(() => ({ content: createContent(source) }));
}
