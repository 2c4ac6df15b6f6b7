import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePalette } from '@/components/theme/theme';
import { MOTION_DURATION_MS, type ColorName } from '@/constants/theme';

type ProgressBarProps = { /** From 0 to 1. */ progress: number; label: string; color?: ColorName; className?: string };

export function ProgressBar({ progress, label, color = 'primary', className }: ProgressBarProps) {
  const percent = clamp(Math.round(progress * 100), 0, 100);
  const animatedStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percent}%`, { duration: MOTION_DURATION_MS }) }),
    [percent],
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-2 overflow-hidden rounded-full bg-surface-muted ${className ?? ''}`}
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 4, backgroundColor: usePalette()[color] }, animatedStyle]}
      />
    </View>
  );
}
