import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/components/theme/theme';

import { Glyph } from './emblem';

const GUIDE_LINES_PATH = 'M0 0L100 100M100 0L0 100M50 0V100M0 50H100';
const CELL_GAP = 8;
/** The page margins and a card's padding. */
const HORIZONTAL_INSET = 76;

/** A square with the guide lines of Chinese writing paper (米字格). */
export function PracticeCell({ size, children }: { size: number; children: ReactNode }) {
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-xl border border-accent/20 bg-surface"
      style={{ width: size, height: size }}
    >
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="0 0 100 100">
        <Path
          d={GUIDE_LINES_PATH}
          stroke={usePalette().accent}
          strokeOpacity={0.2}
          strokeWidth={0.7}
          strokeDasharray="3 3"
        />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

/** A word with one cell per character, shrunk to fit the width of a card. */
export function PracticeGrid({ text, maxCellSize = 124 }: { text: string; maxCellSize?: number }) {
  const characters = [...text];
  const availableWidth = useWindowDimensions().width - HORIZONTAL_INSET - CELL_GAP * (characters.length - 1);
  const size = Math.min(maxCellSize, Math.floor(availableWidth / characters.length));
  return (
    <View
      accessible
      aria-label={text}
      accessibilityLanguage="zh-CN"
      className="flex-row justify-center"
      style={{ gap: CELL_GAP }}
    >
      {characters.map((character, index) => (
        <PracticeCell key={index} size={size}>
          <Glyph character={character} size={size * 0.72} color="text" />
        </PracticeCell>
      ))}
    </View>
  );
}
