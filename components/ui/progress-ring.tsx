import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '@/components/theme/theme';
import type { ColorName } from '@/constants/theme';

const RING_THICKNESS = 7;

type ProgressRingProps = {
  /** From 0 to 1. */
  progress: number;
  label: string;
  children: ReactNode;
  size?: number;
  color?: ColorName;
  trackColor?: ColorName;
};

export function ProgressRing({
  progress,
  label,
  children,
  size = 80,
  color = 'primary',
  trackColor = 'surfaceMuted',
}: ProgressRingProps) {
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label={label} style={{ width: size, height: size }}>
      {/* `Circle` does not redraw its `unfilledColor` track after an animated `progress` drops from 1. */}
      <View
        className="absolute inset-0 rounded-full"
        style={{ borderWidth: RING_THICKNESS, borderColor: palette[trackColor] }}
      />
      <Circle
        animated={!useReducedMotion()}
        progress={Math.min(1, progress)}
        size={size}
        thickness={RING_THICKNESS}
        borderWidth={0}
        fill="none"
        strokeCap={progress > 0 ? 'round' : 'butt'}
        color={palette[color]}
      />
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
