import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '@/components/theme/theme';
import type { ColorName } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({ name, size = 20, color = 'text' }: { name: IconName; size?: number; color?: ColorName }) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
