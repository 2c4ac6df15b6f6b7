import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/components/theme/theme';

const FAR_HILLS_PATH = 'M0 140C30 125 45 62 75 62S115 125 143 125 205 8 236 8s50 97 80 97 45-42 74-45V220H0Z';
const NEAR_HILLS_PATH = 'M0 178c40-5 62-50 98-50s70 47 105 47 62-55 95-55 60 35 92 42V220H0Z';

/** The dark card that holds a tab's main action. A tab has at most one. */
export function HeroCard({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <View className="overflow-hidden rounded-hero bg-hero">
      <View className="absolute inset-x-0 bottom-0 h-3/5 opacity-40">
        <Hills />
      </View>
      <View className={`gap-3 p-5 ${className ?? ''}`}>{children}</View>
    </View>
  );
}

/** Fills its parent. */
export function Hills() {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 390 220"
      preserveAspectRatio="none"
    >
      <Path d={FAR_HILLS_PATH} fill={palette.hill} />
      <Path d={NEAR_HILLS_PATH} fill={palette.onHeroMuted} opacity={0.12} />
    </Svg>
  );
}
