import { View } from 'react-native';

import { usePalette } from '@/components/theme/theme';
import { TONES, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; isLarge?: boolean; accessibilityLabel?: string };

export function Badge({ label, tone = 'primary', icon, isLarge, accessibilityLabel }: BadgeProps) {
  const { background, foreground } = TONES[tone];
  return (
    <View
      accessible
      aria-label={accessibilityLabel ?? label}
      className={`flex-row items-center gap-1 ${isLarge ? 'rounded-full px-3 py-[7px]' : 'rounded-lg px-2 py-0.5'}`}
      style={{ backgroundColor: usePalette()[background] }}
    >
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="captionBold" color={foreground} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}
