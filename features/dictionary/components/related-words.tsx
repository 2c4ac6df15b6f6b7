import { useMemo, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { WordRow } from '@/components/word/word-row';
import type { Word } from '@/domain/content/word';
import { findRelatedWordIds } from '@/domain/dictionary/word-links';
import { useContent } from '@/stores/hooks/use-content';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 20;

type RelatedWordsProps = { word: Word; character: string; onOpenWord: (wordId: string) => void };

export function RelatedWords({ word, character, onOpenWord }: RelatedWordsProps) {
  const content = useContent();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const wordIds = useMemo(() => findRelatedWordIds(word, character, content), [word, character, content]);
  if (wordIds.length === 0) {
    return null;
  }
  return (
    <ListCard label={`Words with ${character}`}>
      {wordIds
        .slice(0, rowCount)
        .flatMap((wordId) => content.findWord(wordId) ?? [])
        .map((relatedWord) => (
          <WordRow key={relatedWord.id} word={relatedWord} onPress={() => onOpenWord(relatedWord.id)} />
        ))}
      {wordIds.length > rowCount && (
        <Button
          label={`Show ${Math.min(PAGE_SIZE, wordIds.length - rowCount)} more with ${character}`}
          variant="plain"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
