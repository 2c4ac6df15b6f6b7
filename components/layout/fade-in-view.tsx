import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const FADE_DURATION_MS = 120;

/** Fills its parent. Reanimated's `entering` would restore the initial frame if the keyboard resized it meanwhile. */
export function FadeInView({ children }: { children: ReactNode }) {
  const isReducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isReducedMotion ? 1 : 0));
  useEffect(() => {
    if (!isReducedMotion) {
      Animated.timing(opacity, {
        toValue: 1,
        duration: FADE_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    }
  }, [isReducedMotion, opacity]);
  return <Animated.View style={{ flex: 1, opacity }}>{children}</Animated.View>;
}
