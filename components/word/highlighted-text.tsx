import { Text, type AppTextProps } from '@/components/ui/text';
import { MAX_FONT_SCALE } from '@/constants/theme';
import type { TextRange } from '@/domain/dictionary/highlight-match';

type HighlightedTextProps = Omit<AppTextProps, 'children'> & { text: string; ranges?: TextRange[] };

/** `ranges` must be in order and must not overlap. */
export function HighlightedText({
  text,
  ranges = [],
  variant,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  ...props
}: HighlightedTextProps) {
  const fontProps = { variant, maxFontSizeMultiplier };
  const parts = ranges.flatMap(({ start, end }, index) => [
    text.slice(ranges[index - 1]?.end ?? 0, start),
    <Text key={start} color="accent" {...fontProps}>
      {text.slice(start, end)}
    </Text>,
  ]);
  return (
    <Text {...fontProps} {...props}>
      {ranges.length === 0 ? text : [...parts, text.slice(ranges.at(-1)?.end)]}
    </Text>
  );
}
