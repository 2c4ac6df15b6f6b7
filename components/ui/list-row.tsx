import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { usePalette } from '@/components/theme/theme';
import type { ColorName } from '@/constants/theme';

import { Icon } from './icon';
import { Text } from './text';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Shown at the end of the row, such as a setting's current value. */
  value?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Spoken for `trailing` or `children`, which a pressable row hides from a screen reader. */
  statusText?: string;
  children?: ReactNode;
  onPress?: () => void;
};

/** A row of a `ListCard`. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, titleColor, leading, trailing, statusText, children, onPress } = props;
  const className = 'min-h-[54px] flex-row items-center gap-3 py-3';
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="bodyBold" color={titleColor} className="shrink">
            {title}
          </Text>
          {value && <Text color="textMuted">{value}</Text>}
        </View>
        {children}
        {subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );
  if (!onPress) {
    return <View className={className}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      aria-valuetext={statusText}
      onPress={() => onPress()}
      className={`${className} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}

type SwitchRowProps = { title: string; subtitle?: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          // The native `Switch` ignores `aria-label`.
          accessibilityLabel={title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={palette.onHero}
          trackColor={{ true: palette.primary, false: palette.textMuted }}
        />
      }
    />
  );
}
