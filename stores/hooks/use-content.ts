import { useStore } from 'zustand';

import type { Content } from '@/domain/content/content';
import { useStores } from '@/stores/stores';

export function useContent(): Content {
  return useStore(useStores().contentStore, (state) => state.content);
}
