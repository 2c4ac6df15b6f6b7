import { View } from 'react-native';
import Animated, { Keyframe } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/theme';

import { Glyph } from './emblem';

const STAMP_ANIMATION = new Keyframe({
  0: { opacity: 0, transform: [{ scale: 1.7 }] },
  100: { opacity: 1, transform: [{ scale: 1 }] },
}).duration(MOTION_DURATION_MS);

/** The red seal that marks an achievement. */
export function Seal({ character, size = 48, rotation = -5 }: { character: string; size?: number; rotation?: number }) {
  return (
    <View
      aria-hidden
      className="bg-seal"
      style={{
        width: size,
        height: size,
        padding: size * 0.065,
        borderRadius: size * 0.2,
        transform: [{ rotate: `${rotation}deg` }],
      }}
    >
      <View
        className="flex-1 items-center justify-center border-on-seal"
        style={{ borderRadius: size * 0.14, borderWidth: Math.max(1, size * 0.02) }}
      >
        <Glyph character={character} size={size * 0.56} color="onSeal" />
      </View>
    </View>
  );
}

/** A large seal that stamps down on a halo when it appears. */
export function StampedSeal({ character }: { character: string }) {
  return (
    <View className="h-40 w-40 items-center justify-center self-center rounded-full bg-reward-soft">
      <Animated.View entering={STAMP_ANIMATION}>
        <Seal character={character} size={108} rotation={-7} />
      </Animated.View>
    </View>
  );
}
