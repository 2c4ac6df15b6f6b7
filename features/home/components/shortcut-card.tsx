import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';

type ShortcutCardProps = {
  emblem: string;
  tone: Tone;
  label: string;
  title: string;
  subtitle?: string;
  onPress: () => void;
  children?: ReactNode;
};

export function ShortcutCard({ emblem, tone, label, title, subtitle, onPress, children }: ShortcutCardProps) {
  return (
    <PressableCard
      accessibilityLabel={[label, title, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <Emblem character={emblem} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text variant="heading">{title}</Text>
        {subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </PressableCard>
  );
}
