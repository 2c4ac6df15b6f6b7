import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { Word } from '@/domain/content/word';
import { findGrammarLinks } from '@/domain/dictionary/word-links';
import { useContent } from '@/stores/hooks/use-content';

export function GrammarLinks({ word, onOpenGrammar }: { word: Word; onOpenGrammar: (grammarId: string) => void }) {
  const grammarPoints = findGrammarLinks(word, useContent());
  if (grammarPoints.length === 0) {
    return null;
  }
  return (
    <ListCard label="Grammar">
      {grammarPoints.map(({ id, title, pattern }) => (
        <ListRow key={id} title={title} subtitle={pattern} onPress={() => onOpenGrammar(id)} />
      ))}
    </ListCard>
  );
}
