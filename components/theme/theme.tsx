import { mapValues } from 'es-toolkit';
import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

const THEME_VARIABLES = mapValues(PALETTES, (palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, toRgbChannels(hex)]))),
);

/** Defines the color variables behind the class names. Every native window, a modal included, needs its own. */
export function ThemeRoot({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" style={THEME_VARIABLES[use(ColorSchemeContext)]}>
      {children}
    </View>
  );
}

/** For the properties that a class name cannot set, such as an icon's color or an SVG fill. */
export function usePalette(): Palette {
  return PALETTES[use(ColorSchemeContext)];
}

function toRgbChannels(hex: string): string {
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(' ');
}
