import { Pressable } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';

type IconButtonProps = { icon: IconName; label: string; onPress: () => void; color?: ColorName; className?: string };

export function IconButton({ icon, label, onPress, color = 'textMuted', className }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${className ?? ''}`}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
