import { ActivityIndicator, Pressable } from 'react-native';

import { usePalette } from '@/components/theme/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const BUTTON_STYLES = {
  primary: { className: 'min-h-[54px] bg-primary', color: 'onPrimary' },
  secondary: { className: 'min-h-[54px] border border-border bg-surface', color: 'text' },
  reward: { className: 'min-h-[54px] bg-reward', color: 'onReward' },
  danger: { className: 'min-h-[54px] bg-danger-soft', color: 'danger' },
  plain: { className: 'min-h-11', color: 'primary' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_STYLES;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
};

export function Button({ label, onPress, variant = 'primary', icon, isDisabled, isLoading, className }: ButtonProps) {
  const palette = usePalette();
  const { className: variantClassName, color } = BUTTON_STYLES[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control px-5 py-2 active:opacity-75 ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className ?? ''}`}
    >
      {isLoading ? <ActivityIndicator color={palette[color]} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="heading" color={color} className="shrink text-center" style={{ fontSize: 16 }}>
        {label}
      </Text>
    </Pressable>
  );
}
