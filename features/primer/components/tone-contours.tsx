import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/components/theme/theme';
import type { ToneNumber } from '@/domain/primer/tones';

/** The five pitch levels, from 5 at the top to 1 at the bottom. */
const STAFF_PATH = 'M0 6H40M0 13H40M0 20H40M0 27H40M0 34H40';

/** The pitch values are 55, 35, 214 and 51. */
const CONTOUR_PATHS: Record<ToneNumber, string> = {
  1: 'M5 6H35',
  2: 'M5 20Q22 20 35 6',
  3: 'M5 27Q20 46 35 13',
  4: 'M7 6Q22 12 33 34',
  5: 'M19 24H21',
};

/** Draws the pitch of each syllable. */
export function ToneContours({ tones, size = 40 }: { tones: ToneNumber[]; size?: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden className="flex-row gap-1">
      {tones.map((tone, index) => (
        <Svg key={index} width={size} height={size} viewBox="0 0 40 40">
          <Path d={STAFF_PATH} stroke={palette.textMuted} strokeOpacity={0.3} strokeWidth={0.7} />
          <Path d={CONTOUR_PATHS[tone]} stroke={palette.accent} strokeWidth={3.5} strokeLinecap="round" fill="none" />
        </Svg>
      ))}
    </View>
  );
}
