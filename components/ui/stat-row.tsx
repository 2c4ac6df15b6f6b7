import { View } from 'react-native';

import { Text } from './text';

export function StatRow({ stats }: { stats: { value: string; label: string }[] }) {
  return (
    <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-2">
      {stats.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} className="items-center">
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
