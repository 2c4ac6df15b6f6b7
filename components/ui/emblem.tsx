import { View } from 'react-native';

import { usePalette } from '@/components/theme/theme';
import { TONES, type ColorName, type Tone } from '@/constants/theme';

import { Text } from './text';

/** One character on a tinted tile, which identifies a section or a unit. */
export function Emblem({ character, tone = 'primary', size = 46 }: { character: string; tone?: Tone; size?: number }) {
  const { background, foreground } = TONES[tone];
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: usePalette()[background] }}
    >
      <Glyph character={character} size={size * 0.52} color={foreground} />
    </View>
  );
}

/**
 * A serif character at a fixed size, for use inside a shape. iOS draws text off center on a line that is shorter than
 * the font's own 1.44 em, so the margin trims the box instead.
 */
export function Glyph({ character, size, color }: { character: string; size: number; color: ColorName }) {
  return (
    <Text
      variant="headword"
      color={color}
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.5, marginVertical: size * -0.1 }}
    >
      {character}
    </Text>
  );
}
