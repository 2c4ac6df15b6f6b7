import { View } from 'react-native';

import { Text } from '@/components/ui/text';

type MeterRowProps = {
  title: string;
  detail: string;
  value: string;
  /** From 0 to 1. */
  share: number;
  /** Drawn in a lighter color after `share`. */
  secondaryShare?: number;
};

export function MeterRow({ title, detail, value, share, secondaryShare = 0 }: MeterRowProps) {
  return (
    <View accessible aria-label={`${title}: ${value}, ${detail}`} className="gap-1.5 py-0.5">
      <View className="flex-row items-baseline gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="captionBold">{title}</Text>
          <Text variant="caption" color="textMuted" className="shrink">
            {detail}
          </Text>
        </View>
        <Text variant="captionBold">{value}</Text>
      </View>
      <View className="h-2 flex-row overflow-hidden rounded-full bg-surface-muted">
        <View className="bg-primary" style={{ width: `${share * 100}%` }} />
        <View className="bg-primary/30" style={{ width: `${secondaryShare * 100}%` }} />
      </View>
    </View>
  );
}
