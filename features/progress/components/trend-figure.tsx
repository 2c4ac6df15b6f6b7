import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { formatCount, formatPercent } from '@/domain/text/format';

/** The last of `shares` as a large percentage, with its change from the one before. */
export function TrendFigure({ shares, caption }: { shares: number[]; caption: string }) {
  const [latestPercent = 0, previousPercent = latestPercent] = shares
    .slice(-2)
    .reverse()
    .map((share) => Math.round(share * 100));
  const change = latestPercent - previousPercent;
  const changeText = formatCount(Math.abs(change), 'point');
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="flex-row items-center gap-2">
        <Text variant="display">{formatPercent(shares.at(-1))}</Text>
        {change !== 0 && (
          <Badge
            label={changeText}
            accessibilityLabel={`${change > 0 ? 'Up' : 'Down'} ${changeText}`}
            icon={change > 0 ? 'caret-up' : 'caret-down'}
            tone={change > 0 ? 'primary' : 'accent'}
          />
        )}
      </View>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </View>
  );
}
