import { Text } from '@/components/ui/text';
import { formatMainGlosses } from '@/domain/content/main-glosses';
import type { Word } from '@/domain/content/word';

/** Every gloss, with the main ones in bold. */
export function GlossList({ glosses, className }: Pick<Word, 'glosses'> & { className?: string }) {
  const mainText = formatMainGlosses({ glosses });
  return (
    <Text variant="heading" className={className}>
      {mainText}
      <Text>{glosses.join('; ').slice(mainText.length)}</Text>
    </Text>
  );
}
