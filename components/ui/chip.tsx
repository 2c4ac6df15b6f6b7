import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
};

/** A small action or filter. Its touch target is taller than the pill. */
export function Chip({ label, onPress, isSelected, icon, accessibilityLabel }: ChipProps) {
  const color = isSelected ? 'background' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-2 ${isSelected ? 'bg-text' : 'bg-surface-muted'}`}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="captionBold" color={color}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
