import { chunk, delay } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Content } from '@/domain/content/content';
import { LEVELS } from '@/domain/content/level';
import { appendWords, createEmptyIndex, sortByRank, type SearchIndex } from '@/domain/dictionary/search-index';

/** Small enough to index within a frame. */
const BATCH_SIZE = 200;

type IndexState = { index: SearchIndex; isComplete: boolean };

/** Indexes the words between frames, lowest level first. The index can be searched while it grows. */
export function useSearchIndex(content: Content): IndexState {
  const [state, setState] = useState<IndexState>(() => ({ index: createEmptyIndex(), isComplete: false }));

  useEffect(() => {
    let isCanceled = false;
    async function buildIndex(): Promise<void> {
      const index = createEmptyIndex();
      for (const level of LEVELS) {
        for (const batch of chunk(sortByRank(content.getWords(level)), BATCH_SIZE)) {
          await delay(0);
          if (isCanceled) {
            return;
          }
          appendWords(index, batch);
        }
        // The copy has a new identity, which makes memoized searches run again.
        setState({ index: { ...index }, isComplete: level === LEVELS.at(-1) });
      }
    }
    void buildIndex();
    return () => {
      isCanceled = true;
    };
  }, [content]);

  return state;
}
