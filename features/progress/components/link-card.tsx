import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card, SectionLabel } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

type LinkCardProps = { label: string; linkLabel: string; onPress: () => void; children: ReactNode };

/** A card whose heading leads to the details. Only the heading is a button, so a screen reader reaches the figures. */
export function LinkCard({ label, linkLabel, onPress, children }: LinkCardProps) {
  return (
    <Card className="pt-0.5">
      <Pressable
        role="button"
        aria-label={`${label}, ${linkLabel}`}
        onPress={() => onPress()}
        className="-mb-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 py-3 active:opacity-60"
      >
        <SectionLabel>{label}</SectionLabel>
        <View className="flex-row items-center gap-0.5">
          <Text variant="captionBold" color="primary">
            {linkLabel}
          </Text>
          <Icon name="chevron-forward" size={15} color="primary" />
        </View>
      </Pressable>
      {children}
    </Card>
  );
}
