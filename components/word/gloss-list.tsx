import { Text } from '@/components/ui/text';
import { formatMainGlosses } from '@/domain/content/main-glosses';
import type { Word } from '@/domain/content/word';

/** Every gloss, with the main ones in bold and the others on a new line. */
export function GlossList({ glosses, className }: Pick<Word, 'glosses'> & { className?: string }) {
  const mainText = formatMainGlosses({ glosses });
  const otherText = glosses.join('; ').slice(mainText.length).replace('; ', ';\n');
  return (
    <Text variant="heading" className={className}>
      {mainText}
      <Text color="textMuted">{otherText}</Text>
    </Text>
  );
}
